import { nextOccurrence, type StoredReminder } from './reminders';

// The system's own repeating triggers have no start date and mishandle the 29th to the 31st,
// so each occurrence is scheduled by its date.

/** iOS keeps 64 pending notifications and drops the rest. */
const MAX_PENDING = 60;

export interface Occurrence {
  id: string;
  reminder: StoredReminder;
  fireAt: Date;
}

function following(reminder: StoredReminder, after: Date): Occurrence[] {
  const fireAt = nextOccurrence(reminder, after);
  return fireAt ? [{ id: `${reminder.id}@${fireAt.getTime()}`, reminder, fireAt }] : [];
}

function soonestFirst(a: Occurrence, b: Occurrence): number {
  return a.fireAt.getTime() - b.fireAt.getTime();
}

/**
 * Every reminder gets its next occurrence. The places left go to repeats in date order, so all
 * of them keep firing until the same, latest possible day if the app is never opened again.
 */
export function planOccurrences(reminders: readonly StoredReminder[], now: Date): Occurrence[] {
  const plan = reminders
    .filter(({ cancelled }) => !cancelled)
    .flatMap((reminder) => following(reminder, now))
    .sort(soonestFirst)
    .slice(0, MAX_PENDING);

  const waiting = plan.flatMap(({ reminder, fireAt }) => following(reminder, fireAt));
  while (plan.length < MAX_PENDING) {
    const next = waiting.sort(soonestFirst).shift();
    if (!next) break;
    plan.push(next);
    waiting.push(...following(next.reminder, next.fireAt));
  }
  return plan;
}

/** Android may deliver late. A notification that is due must be left to arrive, not cancelled. */
export function isOnItsWay(id: string, reminders: readonly StoredReminder[], now: Date): boolean {
  const [reminderId, time] = id.split('@');
  const reminder = reminders.find((candidate) => candidate.id === reminderId);
  if (!reminder || reminder.cancelled || Number(time) > now.getTime()) return false;
  return following(reminder, new Date(Number(time) - 1))[0]?.id === id;
}
