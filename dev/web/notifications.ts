import type { Notifications } from '@naranhi/app/src/lib/ports/notifications';
import { element } from './dom';
import { switches, type StoredNotification } from './switches';
import { requestPermission } from './systemScreens';

const TICK_MS = 1000;
/** As on iOS, which keeps the soonest and drops the rest without a word. */
const SYSTEM_LIMIT = 64;

/** A scheduler that outlives a reload, and shows each notification as a banner to click. */
export function createNotificationStandIn(): Notifications {
  const { pendingNotifications: pending, shownNotifications: shown, unheardTap } = switches;
  const tray = element('div', { className: 'system-tray', ariaLive: 'polite' });
  let listener: ((productId: string | null) => void) | undefined;

  function deliverTap(): void {
    const tap = unheardTap.get();
    if (!tap || !listener) return;
    unheardTap.set(null);
    listener(tap.productId);
  }

  function banner(notification: StoredNotification): HTMLElement {
    function onclick(): void {
      show(shown.get().filter(({ id }) => id !== notification.id));
      unheardTap.set({ productId: notification.productId });
      deliverTap();
    }
    const title = element('strong', {}, notification.title);
    return element('button', { onclick }, title, notification.body);
  }

  function show(notifications: StoredNotification[]): void {
    shown.set(notifications);
    tray.replaceChildren(...notifications.map(banner));
  }

  function fireDue(): void {
    const now = Date.now();
    const isDue = ({ fireAt }: StoredNotification): boolean => Date.parse(fireAt) <= now;
    const waiting = pending.get();
    if (!waiting.some(isDue)) return;
    pending.set(waiting.filter((notification) => !isDue(notification)));
    show([...shown.get(), ...waiting.filter(isDue)]);
  }

  const pendingExcept = (id: string): StoredNotification[] =>
    pending.get().filter((notification) => notification.id !== id);

  document.body.append(tray);
  tray.append(...shown.get().map(banner));
  setInterval(fireDue, TICK_MS);

  return {
    prepare: async () => undefined,
    permission: async () => switches.permission.get(),
    requestPermission,
    pendingIds: async () => pending.get().map(({ id }) => id),
    async schedule(notification) {
      const added = { ...notification, fireAt: notification.fireAt.toISOString() };
      const all = [...pendingExcept(added.id), added];
      pending.set(all.sort((a, b) => a.fireAt.localeCompare(b.fireAt)).slice(0, SYSTEM_LIMIT));
    },
    cancel: async (id) => pending.set(pendingExcept(id)),
    async clear() {
      pending.set([]);
      unheardTap.set(null);
      show([]);
    },
    onTap(next) {
      listener = next;
      deliverTap();
      return () => {
        listener = undefined;
      };
    },
  };
}
