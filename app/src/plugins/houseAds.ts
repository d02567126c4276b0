import { ads } from '../lib/copy/ads';
import type { Ads, Banner } from '../lib/ports/ads';

/** Takes turns between the app's own features. It never names a financial product. */
export function createHouseAds(): Ads {
  let shown = 0;
  return {
    async loadBanner(): Promise<Banner> {
      const destination = shown++ % 2 === 0 ? 'ReminderForm' : 'Wizard';
      return { destination, text: { ko: ads.ko[destination], en: ads.en[destination] } };
    },
  };
}
