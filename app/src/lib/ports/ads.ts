import type { Language } from '@naranhi/core/lib/language';

export interface Banner {
  text: Record<Language, string>;
  /** The screen that a tap opens. */
  destination: 'ReminderForm' | 'Wizard';
}

export interface Ads {
  /** Rejects when there is nothing to show. */
  loadBanner(): Promise<Banner>;
}
