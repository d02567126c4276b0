import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { ServicesContext } from './context';
import type { Services } from './createServices';

interface Props {
  services: Services;
  children: ReactNode;
}

/** Shows its children once stored data is loaded, and keeps the services running meanwhile. */
export function ServicesProvider({ services, children }: Props): ReactNode {
  const [loaded, setLoaded] = useState(false);
  const [failure, setFailure] = useState<Error>();

  useEffect(() => {
    services.storage.load().then(
      () => setLoaded(true),
      (cause) => setFailure(new Error('Could not read local storage', { cause })),
    );
  }, [services]);

  useEffect(() => (loaded ? services.start() : undefined), [loaded, services]);

  // Carrying on with empty stores would cancel the notifications of reminders that still exist.
  if (failure) throw failure;
  if (!loaded) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
