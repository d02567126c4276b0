import { z } from 'zod';
import type { Device } from '../lib/ports/device';
import { StorageFailure } from '../lib/storageEntry';
import type { Storage } from './storage';

const ASK_AFTER = 3;

const schema = z.object({ comparison: z.int(), reminder: z.int(), asked: z.boolean() });

export interface ReviewService {
  /** Asks for a store review once, on the third of either kind. Never rejects. */
  record(event: 'comparison' | 'reminder'): Promise<void>;
}

export function createReview(storage: Storage, device: Device): ReviewService {
  const { update } = storage.value(
    { name: 'review', version: 1, schema },
    { comparison: 0, reminder: 0, asked: false },
  );
  return {
    async record(event) {
      let due = false;
      try {
        await update((counts) => {
          if (counts.asked) return counts;
          const count = counts[event] + 1;
          due = count >= ASK_AFTER;
          return { ...counts, [event]: count, asked: due };
        });
        if (due) await device.requestReview();
      } catch (error) {
        // The store may decline to show its prompt, which is no failure for the user.
        if (error instanceof StorageFailure) storage.reportBackgroundFailure();
      }
    },
  };
}
