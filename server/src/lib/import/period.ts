import { MAX_PAYMENT_YEARS, type Period } from '@naranhi/core/lib/catalog';
import { fold } from '@naranhi/core/utils/text';

const COUNTED = /^만?(\d{1,3})(년|세)?(?:만기|납입|납기|납|갱신|까지)?$/;

/** Reads text that is one term or payment period: `20년납`, `20`, `80세만기`, `전기납`, `종신`, `일시납`. */
export function parsePeriod(text: string): Period | null {
  const word = fold(text);
  if (/^종신(?:만기|납)?$/.test(word)) return { kind: 'life' };
  if (/^전기납입?$/.test(word)) return { kind: 'wholeTerm' };
  if (/^일시납입?$/.test(word)) return { kind: 'single' };

  const match = COUNTED.exec(word);
  const value = Number(match?.[1]);
  if (!match || value < 1 || value > MAX_PAYMENT_YEARS) return null;
  return { kind: match[2] === '세' ? 'toAge' : 'years', value };
}
