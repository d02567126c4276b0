import type {
  DatedNotification,
  NotificationPermission,
} from '@naranhi/app/src/lib/ports/notifications';

export type StoredNotification = Omit<DatedNotification, 'fireAt'> & { fireAt: string };

interface Switch<T> {
  get(): T;
  set(value: T): void;
}

function stored<T>(name: string, fallback: T): Switch<T> {
  const key = `dev.${name}`;
  return {
    get: () => (JSON.parse(localStorage.getItem(key) ?? 'null') as T | null) ?? fallback,
    set: (value) => localStorage.setItem(key, JSON.stringify(value)),
  };
}

/** The pretend phone's state, as JSON in localStorage, where a test or the console can reach it. */
export const switches = {
  textScale: stored('textScale', 1),
  adsFail: stored('adsFail', false),
  permission: stored<NotificationPermission>('permission', 'undetermined'),
  pendingNotifications: stored<StoredNotification[]>('pendingNotifications', []),
  shownNotifications: stored<StoredNotification[]>('shownNotifications', []),
  /** A tap that the app has not heard of yet. Set before a load, it is a cold start. */
  unheardTap: stored<Pick<StoredNotification, 'productId'> | null>('unheardTap', null),
  sharedText: stored<string | null>('sharedText', null),
  reviewRequests: stored('reviewRequests', 0),
};
