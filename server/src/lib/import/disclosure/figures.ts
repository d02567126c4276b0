import {
  MAX_MONTHLY_PREMIUM_KRW,
  type Gender,
  type Period,
  type ReferencePremium,
} from '@naranhi/core/lib/catalog';
import type { Quote } from '@naranhi/core/lib/price';
import { cleanLine } from '@naranhi/core/utils/text';
import { parseWon } from '../amount';
import type { Download, LeftOutReason } from '../batch';
import { FileError } from '../fileError';
import { cellText, type Block, type Row } from './grid';

export type Money = Pick<ReferencePremium, 'amount' | 'currency'>;

/** A premium as disclosed, before it is known whether it is anybody's monthly premium. */
export interface Figure extends ReferencePremium {
  gender: Gender;
  /** The price of one part of a product whose parts are priced apart. */
  partial?: boolean;
}

interface SortedFigures {
  premiums: Quote[];
  referencePremiums: ReferencePremium[];
  leftOut: Download['leftOut'];
}

const DOLLARS = /^(\d[\d,]{0,12}(?:\.\d{1,2})?) ?(?:USD|달러)$/i;

/** Null for a cell with no number, of which the site still prints the unit. */
export function readPremiumCell(file: string, row: Row, column: number): Money | null {
  const text = cleanLine(cellText(row, column));
  if (/^-? ?(?:원|USD)?$/.test(text)) return null;

  const dollars = DOLLARS.exec(text)?.[1];
  if (dollars) return { amount: Number(dollars.replaceAll(',', '')), currency: 'USD' };
  const won = parseWon(text);
  if (won === null || won > MAX_MONTHLY_PREMIUM_KRW) {
    const problem = `"${text.slice(0, 40)}" is not a premium in won or dollars.`;
    throw new FileError(file, problem, row.number);
  }
  return { amount: won, currency: 'KRW' };
}

/** States a payment period in years where that is exact: 전기납 over 20년만기 is 20 years. */
export function splitPayment(
  payment: Period | null,
  term: Period | null,
): { paymentPeriodYears: number | null; payment: Period | null } {
  const paid = payment?.kind === 'wholeTerm' ? term : payment;
  return paid?.kind === 'years'
    ? { paymentPeriodYears: paid.value, payment: null }
    : { paymentPeriodYears: null, payment };
}

function asQuote(figure: Figure): Quote | LeftOutReason {
  const { amount, currency, cycle, age, partial, ...rest } = figure;
  if (amount === 0) return 'zero';
  if (currency !== 'KRW') return 'notWon';
  if (cycle !== 'monthly') return cycle ?? 'unknownCycle';
  if (age === null) return 'unknownAge';
  return partial ? 'conflicting' : { ...rest, age, monthlyPremiumKrw: amount };
}

/** A premium is above zero, in won, monthly and for a known age. Any other is for reference. */
export function sortFigures(block: Block, figures: Figure[]): SortedFigures {
  const sorted: SortedFigures = { premiums: [], referencePremiums: [], leftOut: [] };
  for (const figure of figures) {
    const outcome = asQuote(figure);
    if (typeof outcome !== 'string') {
      sorted.premiums.push(outcome);
      continue;
    }
    const { partial, ...reference } = figure;
    if (outcome !== 'zero') sorted.referencePremiums.push(reference);
    sorted.leftOut.push({
      productName: block.name,
      row: block.rows[0].number,
      gender: figure.gender,
      reason: outcome,
    });
  }
  return sorted;
}
