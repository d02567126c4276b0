import type { QueryClient } from '@tanstack/react-query';
import type { Pdf } from '../lib/ports/pdf';
import type { RemindersService } from './reminders';
import type { Storage } from './storage';

interface Parts {
  storage: Storage;
  queryClient: QueryClient;
  reminders: RemindersService;
  pdf: Pdf;
}

/**
 * Leaves the app as it was installed. Storage goes last because wiping it returns the user to
 * onboarding, and an earlier step that fails must leave them where they can try again.
 */
export async function deleteAll({ storage, queryClient, reminders, pdf }: Parts): Promise<void> {
  try {
    await pdf.clearCache();
    await reminders.scheduler.clear();
    // In one tick, so that no reply on its way can be stored after the wipe.
    await Promise.all([queryClient.cancelQueries(), storage.wipe()]);
    queryClient.clear();
  } finally {
    // Reminders that outlived a failure get their notifications back.
    await reminders.scheduler.sync();
  }
}
