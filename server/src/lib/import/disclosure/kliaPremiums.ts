import { GENDERS, type Gender, type PremiumBasis } from '@naranhi/core/lib/catalog';
import { cleanLine } from '@naranhi/core/utils/text';
import { parseWon } from '../amount';
import { splitPayment, type Figure, type Money } from './figures';
import type { NoteFacts } from './kliaNote';
import { sole } from './prose';

/** A row of the main contract. Each repeats the premium of the part that it belongs to. */
export interface PricedRow {
  benefit: string;
  sumInsured: string;
  premium: Record<Gender, Money | null>;
}

type SumInsured = Pick<PremiumBasis, 'sumInsuredKrw' | 'sumInsuredText'>;

/** A premium that steps up or down while it is paid. */
const STEPPED = /체[감증]납입|보험료체[감증]|제\d(?:보험료)?납(?:입기간|기)/;

/** Drops the unit that the site appends to a sum that already has one. */
function sumWording(cell: string): string {
  return cleanLine(cell).replace(/(?<=\D) (?:원|USD)$/, '');
}

function sumInsured(rows: PricedRow[], notedKrw: number | null): SumInsured {
  const wording = [...new Set(rows.map((row) => sumWording(row.sumInsured)))].join(' / ');
  const won = sole(rows.map((row) => parseWon(row.sumInsured)));
  if (won === 0 || wording === '') return { sumInsuredKrw: notedKrw, sumInsuredText: null };
  if (won === null) return { sumInsuredKrw: null, sumInsuredText: wording };
  if (notedKrw === null || notedKrw === won) return { sumInsuredKrw: won, sumInsuredText: null };
  // 10,000원 beside 10,000만원 has only lost its 만.
  const larger = Math.max(won, notedKrw);
  if (larger === Math.min(won, notedKrw) * 10_000) {
    return { sumInsuredKrw: larger, sumInsuredText: null };
  }
  // The source contradicts itself, and neither sum is known to be the right one.
  const noted = `${(notedKrw / 10_000).toLocaleString('en-US')}만원`;
  return { sumInsuredKrw: null, sumInsuredText: `${wording} (특이사항에는 ${noted})` };
}

/** One row for each different premium above zero that a gender is quoted. */
function distinctPrices(rows: PricedRow[], gender: Gender): { row: PricedRow; count: number }[] {
  const byAmount = new Map<number, { row: PricedRow; count: number }>();
  for (const row of rows) {
    const amount = row.premium[gender]?.amount;
    if (!amount) continue;
    const seen = byAmount.get(amount) ?? { row, count: 0 };
    byAmount.set(amount, { row: seen.row, count: seen.count + 1 });
  }
  return [...byAmount.values()];
}

/** The rows whose premiums count: one as a rule, several where parts are priced apart. */
function pricedRows(rows: PricedRow[], gender: Gender): PricedRow[] {
  const prices = distinctPrices(rows, gender);
  if (prices.length === 0) return rows.filter((row) => row.premium[gender]).slice(0, 1);

  // One row at odds with three or more, while the other gender has one price, is a typing slip.
  const repeated = prices.find(({ count }) => count >= 3);
  const slip =
    prices.length === 2 &&
    prices.some(({ count }) => count === 1) &&
    distinctPrices(rows, gender === 'F' ? 'M' : 'F').length === 1;
  return repeated && slip ? [repeated.row] : prices.map(({ row }) => row);
}

/** The main contract's figures and what they buy. Rows are never added up. */
export function readMainPremiums(
  rows: PricedRow[],
  facts: NoteFacts,
  productName: string,
): { basis: PremiumBasis; figures: Figure[] } {
  // With a period, a stepped premium would be multiplied into a total that nobody pays.
  const stepped = STEPPED.test(productName + facts.basisText);
  const { payment, paymentPeriodYears } = splitPayment(stepped ? null : facts.payment, facts.term);
  const shared = { term: facts.term, payment, scope: 'mainContract' } as const;

  const figures = GENDERS.flatMap((gender) => {
    const priced = pricedRows(rows, gender);
    return priced.flatMap((row): Figure[] => {
      const money = row.premium[gender];
      if (!money) return [];
      const age = facts.quotedAges[gender];
      const figure = { ...money, gender, age, cycle: facts.cycle, paymentPeriodYears };
      if (priced.length === 1) return [figure];

      const sumInsuredText = `${sumWording(row.sumInsured)} (${cleanLine(row.benefit)})`;
      const basis = { ...shared, sumInsuredKrw: null, sumInsuredText };
      return [{ ...figure, basis, partial: true }];
    });
  });
  return { basis: { ...sumInsured(rows, facts.sumInsuredKrw), ...shared }, figures };
}
