import { LANGUAGES } from '@naranhi/core/lib/language';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as StoreReview from 'expo-store-review';
import { openBrowserAsync } from 'expo-web-browser';
import { AppState, Share } from 'react-native';
import type { Device } from '../lib/ports/device';

export const device: Device = {
  async openPage(url) {
    await openBrowserAsync(url);
  },
  openSettings: () => openSettings(),
  async share(message) {
    await Share.share({ message });
  },
  async requestReview() {
    if (await StoreReview.isAvailableAsync()) await StoreReview.requestReview();
  },
  newId: () => randomUUID(),
  language() {
    const [first] = getLocales().flatMap(({ languageCode }) =>
      LANGUAGES.filter((language) => language === languageCode),
    );
    return first ?? 'en';
  },
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
