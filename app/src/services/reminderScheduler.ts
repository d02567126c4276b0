import { createStore, type StoreApi } from 'zustand';
import { reminders as reminderCopy } from '../lib/copy/reminders';
import type { NotificationPermission } from '../lib/ports/notifications';
import type { Plugins } from '../lib/ports/plugins';
import { isOnItsWay, planOccurrences, type Occurrence } from '../lib/reminderPlan';
import type { StoredReminder } from '../lib/reminders';
import { createQueue } from '../utils/queue';
import type { PreferencesService } from './preferences';

/** A timer of more than 24 days overflows and fires at once. */
const LONGEST_WAIT_MS = 24 * 60 * 60 * 1000;

export interface ScheduleStatus {
  /** When the clock was last read, which is at least whenever a reminder falls due. */
  now: Date;
  /** Null until the system has been asked. */
  permission: NotificationPermission | null;
  /** The system refused the last attempt to schedule. */
  failed: boolean;
}

export interface ReminderScheduler {
  status: StoreApi<ScheduleStatus>;
  askPermission(): Promise<boolean>;
  /** Makes the pending notifications match the reminders. A failure shows in `status`. */
  sync(): Promise<void>;
  /** Removes every notification, pending or on show. */
  clear(): Promise<void>;
  /** Keeps in sync, until the returned function is called. */
  start(): () => void;
}

export function createReminderScheduler(
  { notifications, device }: Pick<Plugins, 'notifications' | 'device'>,
  preferences: PreferencesService,
  listReminders: () => StoredReminder[],
): ReminderScheduler {
  const status = createStore<ScheduleStatus>(() => ({
    now: new Date(),
    permission: null,
    failed: false,
  }));
  const inTurn = createQueue();
  // What this launch has scheduled, by id. Android drops a force-stopped app's alarms but still
  // lists them as pending, so each launch schedules everything once more.
  const scheduled = new Map<string, string>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running = false;

  function copy(): Record<'channel' | 'title' | 'body', string> {
    return reminderCopy[preferences.language()].notification;
  }

  async function apply(plan: Occurrence[], reminders: StoredReminder[], now: Date): Promise<void> {
    const pending = await notifications.pendingIds();
    for (const id of pending) {
      const wanted = plan.some((occurrence) => occurrence.id === id);
      if (!wanted && !isOnItsWay(id, reminders, now)) await notifications.cancel(id);
    }

    const permission = await notifications.permission();
    status.setState({ permission });
    if (permission !== 'granted' || plan.length === 0) return;

    const { channel, title, body } = copy();
    await notifications.prepare(channel);
    for (const { id, fireAt, reminder } of plan) {
      const notification = { id, fireAt, title, body, productId: reminder.productId };
      const content = JSON.stringify(notification);
      if (pending.includes(id) && scheduled.get(id) === content) continue;
      await notifications.schedule(notification);
      scheduled.set(id, content);
    }
  }

  function wakeFor(next: Occurrence | undefined): void {
    clearTimeout(timer);
    if (!running || !next) return;
    timer = setTimeout(sync, Math.min(next.fireAt.getTime() - Date.now(), LONGEST_WAIT_MS));
  }

  function sync(): Promise<void> {
    return inTurn(async () => {
      const now = new Date();
      const reminders = listReminders();
      const plan = planOccurrences(reminders, now);
      status.setState({ now });
      wakeFor(plan[0]);
      try {
        await apply(plan, reminders, now);
        status.setState({ failed: false });
      } catch {
        status.setState({ failed: true });
      }
    });
  }

  return {
    status,
    sync,
    clear: () => inTurn(() => notifications.clear()),
    async askPermission() {
      await notifications.prepare(copy().channel);
      const permission = await notifications.requestPermission();
      status.setState({ permission });
      return permission === 'granted';
    },
    start() {
      running = true;
      const stopOnForeground = device.onForeground(sync);
      const stopOnLanguage = preferences.store.subscribe((now, before) => {
        if (now.language !== before.language) void sync();
      });
      void sync();
      return () => {
        running = false;
        clearTimeout(timer);
        stopOnForeground();
        stopOnLanguage();
      };
    },
  };
}
