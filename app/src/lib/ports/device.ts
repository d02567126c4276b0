import type { Language } from '@naranhi/core/lib/language';

/** The small things that the operating system does for the app. */
export interface Device {
  /** Opens the in-app browser on exactly this address. */
  openPage(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  share(text: string): Promise<void>;
  requestReview(): Promise<void>;
  /** A random UUID. */
  newId(): string;
  /** The supported language that best fits the system's. */
  language(): Language;
  /** Reports each return to the foreground, until the returned function is called. */
  onForeground(listener: () => void): () => void;
}
