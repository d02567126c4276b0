import { createRequire } from 'node:module';
import { LANGUAGES, type Language } from '@naranhi/core/lib/language';
import type { TFunction } from 'i18next';

// The app workspace is CommonJS to Node, which cannot import its named exports.
const { translator } = createRequire(import.meta.url)('../../../app/src/lib/i18n');

export type CopyValues = Record<string, string | number>;

export function getTranslator(language: Language): TFunction {
  return translator(language);
}

function buildCopyPattern(key: string, values?: CopyValues) {
  const alternatives = LANGUAGES.map((language) =>
    getTranslator(language)(key, values)
      .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
      .replace(/\s+/g, '\\s+'),
  );
  return `(${alternatives.join('|')})`;
}

/** Matches the app's text for the copy `key` in any language. */
export function matchCopy(key: string, values?: CopyValues) {
  return new RegExp(`^${buildCopyPattern(key, values)}$`);
}

/** Matches a string that starts with the app's text for the copy `key` in any language. */
export function matchCopyPrefix(key: string, values?: CopyValues) {
  return new RegExp(`^${buildCopyPattern(key, values)}`);
}

export function formatWon(amount: number, language: Language = 'ko') {
  const digits = amount.toLocaleString('en-US');
  return language === 'ko' ? `${digits}원` : `₩${digits}`;
}

/** The text expected for a monthly premium, where `null` is an undisclosed one. */
export function formatPremium(amount: number | null, language: Language) {
  return amount === null
    ? getTranslator(language)('price.notDisclosed')
    : formatWon(amount, language);
}
