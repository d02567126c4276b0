import { cleanLine, countCharacters } from '@naranhi/core/utils/text';
import { z } from 'zod';
import { addMonths } from '../utils/calendar';
import { nextOccurrence, REPEATS, type StoredReminder } from './reminders';

export const MAX_NOTE_LENGTH = 200;
const DEFAULT_HOUR = 9;

/** A picker can hand back the seconds of the moment it was opened. */
function toWholeMinute(date: Date): Date {
  return new Date(new Date(date).setSeconds(0, 0));
}

export const reminderFormSchema = z.object({
  productId: z.string().nullable(),
  fireAt: z
    .date()
    .transform(toWholeMinute)
    .refine((date) => date.getTime() > Date.now()),
  repeat: z.enum(REPEATS),
  note: z
    .string()
    .transform((text) => text.split('\n').map(cleanLine).join('\n').trim())
    .refine((text) => countCharacters(text) <= MAX_NOTE_LENGTH),
});
export type ReminderFormValues = z.infer<typeof reminderFormSchema>;

export function tomorrowMorning(now: Date): Date {
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1, DEFAULT_HOUR);
}

const SHORTCUT_DISTANCES = {
  week: { months: 0, days: 7 },
  month: { months: 1, days: 0 },
  year: { months: 12, days: 0 },
};
type Shortcut = keyof typeof SHORTCUT_DISTANCES;
export const SHORTCUTS = Object.keys(SHORTCUT_DISTANCES) as Shortcut[];

/** The day that a shortcut names, counted from now, at the time of day already chosen. */
export function applyShortcut(shortcut: Shortcut, chosen: Date, now: Date): Date {
  const { months, days } = SHORTCUT_DISTANCES[shortcut];
  const date = addMonths(now, months);
  date.setDate(date.getDate() + days);
  date.setHours(chosen.getHours(), chosen.getMinutes(), 0, 0);
  return date;
}

/** The two occurrences after `first`, which show how a repeat treats the ends of months. */
export function previewRepeats(
  schedule: Pick<StoredReminder, 'startsAt' | 'repeat'>,
  first: Date,
): Date[] {
  const second = nextOccurrence(schedule, first);
  const third = second && nextOccurrence(schedule, second);
  return third ? [second, third] : [];
}
