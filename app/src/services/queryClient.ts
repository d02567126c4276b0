import { QueryClient } from '@tanstack/react-query';

const FRESH_FOR_MS = 60_000;

/**
 * Retries would stretch the 15 s timeout past a minute. The default network mode would hold a
 * question asked offline and send it unasked on reconnecting, spending one of the day's three.
 */
export function createQueryClient(): QueryClient {
  const once = { retry: false, networkMode: 'always' } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...once, staleTime: FRESH_FOR_MS, refetchOnWindowFocus: false },
      mutations: once,
    },
  });
}
