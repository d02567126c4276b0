import { MAIN_CONTRACT } from '@naranhi/core/lib/contract/policy';
import type { Language } from '@naranhi/core/lib/language';
import { translator } from './i18n';

/** A rider's name stays Korean, as the policy prints it. */
export function partLabel(part: string, language: Language): string {
  return part === MAIN_CONTRACT ? translator(language)('policy.mainContract') : part;
}
