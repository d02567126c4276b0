import type { Gender } from '@naranhi/core/lib/catalog';
import type { LeftOutReason } from './batch';

export interface LeftOutPremium {
  file: string;
  row: number;
  productName: string;
  gender: Gender;
  reason: LeftOutReason;
}

/** What the steps of an import want the operator to know. */
export interface Findings {
  leftOut: LeftOutPremium[];
  notes: string[];
}

export function counted(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

/** `a, b, c and 7 more`. */
export function firstFew(names: string[], shown = 3): string {
  const rest = names.length - shown;
  return names.slice(0, shown).join(', ') + (rest > 0 ? ` and ${rest} more` : '');
}
