import type { Language } from '@naranhi/core/lib/language';
import { createInstance, type TFunction } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { phrasebook, type Phrasebook } from './copy/phrasebook';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Phrasebook<'ko'> };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'ko',
  fallbackLng: false,
  initAsync: false,
  resources: { ko: { translation: phrasebook('ko') }, en: { translation: phrasebook('en') } },
  // React draws strings as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
});

/** For code outside React. Screens use `useTranslation`. */
export function translator(language: Language): TFunction {
  return i18n.getFixedT(language);
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
