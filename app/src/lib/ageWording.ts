import type { Language } from '@naranhi/core/lib/language';
import type { Age } from './age';
import { formatDate } from './format';
import { translator } from './i18n';

/** 나이 35세 or 보험나이 35세. */
export function formatAge({ kind, years }: Age, language: Language): string {
  return translator(language)(`settings.profile.age.${kind}`, { years });
}

/** When an insurance age next rises. Any other age has no such day. */
export function formatNextRise(age: Age | null, language: Language): string | undefined {
  if (age?.kind !== 'insurance') return undefined;
  const date = formatDate(age.risesOn, language);
  return translator(language)('settings.profile.rises', { date, years: age.years + 1 });
}
