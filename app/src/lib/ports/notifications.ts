export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface DatedNotification {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
  /** Handed back on a tap, and never shown. */
  productId: string | null;
}

/** Local notifications. Each `on…` returns a function that stops listening. */
export interface Notifications {
  /** Names the Android channel, which must exist before asking or scheduling. */
  prepare(channelName: string): Promise<void>;
  permission(): Promise<NotificationPermission>;
  /** Prompts if the system still allows it, and otherwise gives the standing answer. */
  requestPermission(): Promise<NotificationPermission>;
  pendingIds(): Promise<string[]>;
  /** Replaces a pending notification of the same id. */
  schedule(notification: DatedNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels the pending ones and removes those on show. */
  clear(): Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  onTap(listener: (productId: string | null) => void): () => void;
}
