import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Notifications } from '../lib/ports/notifications';
import type { Plugins } from '../lib/ports/plugins';
import {
  reminderAt,
  storedReminderSchema,
  type Reminder,
  type StoredReminder,
} from '../lib/reminders';
import { useServices } from './context';
import type { PreferencesService } from './preferences';
import {
  createReminderScheduler,
  type ReminderScheduler,
  type ScheduleStatus,
} from './reminderScheduler';
import type { Storage, StoredCollection, Undo } from './storage';

/** Unless it is `scheduled`, the reminder was stored as cancelled. */
export type ScheduleOutcome = 'scheduled' | 'switchedOff' | 'denied' | 'failed';

export interface RemindersService {
  store: StoredCollection<StoredReminder>['store'];
  scheduler: ReminderScheduler;
  onTap: Notifications['onTap'];
  ofProduct(productId: string): StoredReminder[];
  /** Creates or replaces a reminder, asking for permission if that is still open. */
  save(reminder: Omit<StoredReminder, 'cancelled'>): Promise<ScheduleOutcome>;
  switchOn(id: string): Promise<ScheduleOutcome>;
  switchOff(id: string): Promise<ScheduleOutcome>;
  remove(ids: readonly string[]): Promise<Undo>;
}

export function createReminders(
  plugins: Pick<Plugins, 'notifications' | 'device'>,
  storage: Storage,
  preferences: PreferencesService,
): RemindersService {
  const entries = storage.collection({
    name: 'reminder',
    version: 1,
    schema: storedReminderSchema,
  });
  const list = (): StoredReminder[] => [...entries.store.getState().values()];
  const scheduler = createReminderScheduler(plugins, preferences, list);

  async function switchOff(id: string): Promise<ScheduleOutcome> {
    await entries.update(id, (reminder) => ({ ...reminder, cancelled: true }));
    await scheduler.sync();
    return 'switchedOff';
  }

  async function save(reminder: Omit<StoredReminder, 'cancelled'>): Promise<ScheduleOutcome> {
    const wiped = storage.watchForWipe();
    const allowed = await scheduler.askPermission();
    if (!wiped()) await entries.put(reminder.id, { ...reminder, cancelled: !allowed });
    await scheduler.sync();
    if (!allowed) return 'denied';
    if (!scheduler.status.getState().failed) return 'scheduled';
    await switchOff(reminder.id);
    return 'failed';
  }

  return {
    store: entries.store,
    scheduler,
    onTap: (listener) => plugins.notifications.onTap(listener),
    ofProduct: (productId) => list().filter((reminder) => reminder.productId === productId),
    save,
    async switchOn(id) {
      const reminder = entries.store.getState().get(id);
      return reminder ? save(reminder) : 'failed';
    },
    switchOff,
    async remove(ids) {
      const wiped = storage.watchForWipe();
      const removed = list().filter(({ id }) => ids.includes(id));
      await Promise.all(removed.map(({ id }) => entries.remove(id))).finally(scheduler.sync);
      return async () => {
        if (wiped()) return;
        const writes = removed.map((reminder) => entries.put(reminder.id, reminder));
        await Promise.all(writes).finally(scheduler.sync);
      };
    },
  };
}

export function useScheduleStatus(): ScheduleStatus {
  return useStore(useServices().reminders.scheduler.status);
}

/** Soonest first. */
export function useReminders(): Reminder[] {
  const entries = useStore(useServices().reminders.store);
  const { now } = useScheduleStatus();
  return useMemo(
    () =>
      [...entries.values()]
        .map((stored) => reminderAt(stored, now))
        .sort((a, b) => a.fireAt.getTime() - b.fireAt.getTime()),
    [entries, now],
  );
}
