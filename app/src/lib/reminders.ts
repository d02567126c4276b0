import { z } from 'zod';
import { addMonths, completedMonths } from '../utils/calendar';

export const REPEATS = ['none', 'monthly', 'yearly'] as const;

export const storedReminderSchema = z.object({
  id: z.string(),
  productId: z.string().nullable(),
  productName: z.string().nullable(),
  /** The time first chosen. Repeats count from it, so 31 January survives a short February. */
  startsAt: z.iso.datetime(),
  repeat: z.enum(REPEATS),
  note: z.string(),
  cancelled: z.boolean(),
});
export type StoredReminder = z.infer<typeof storedReminderSchema>;

export interface Reminder extends StoredReminder {
  /** The next time it is due, or the last if it never will be again. */
  fireAt: Date;
  state: 'scheduled' | 'fired' | 'cancelled';
}

/** The first time that a reminder is due after an instant, if it ever is. */
export function nextOccurrence(
  { startsAt, repeat }: Pick<StoredReminder, 'startsAt' | 'repeat'>,
  after: Date,
): Date | null {
  const start = new Date(startsAt);
  if (start > after) return start;
  if (repeat === 'none') return null;
  const step = repeat === 'monthly' ? 1 : 12;
  return addMonths(start, (Math.floor(completedMonths(start, after) / step) + 1) * step);
}

/** A closed app is not told that a notification fired, so the clock decides the state. */
export function reminderAt(stored: StoredReminder, now: Date): Reminder {
  const next = nextOccurrence(stored, now);
  const fireAt = next ?? new Date(stored.startsAt);
  if (stored.cancelled) return { ...stored, fireAt, state: 'cancelled' };
  return { ...stored, fireAt, state: next ? 'scheduled' : 'fired' };
}

/** An edit that leaves the time and repeat alone keeps the day from which repeats count. */
export function startOf(
  { fireAt, repeat }: Pick<Reminder, 'fireAt' | 'repeat'>,
  edited: Reminder | undefined,
): string {
  const unchanged = edited?.fireAt.getTime() === fireAt.getTime() && edited.repeat === repeat;
  return unchanged ? edited.startsAt : fireAt.toISOString();
}
