import type { Gender, Period, RefundType, UnderwritingType } from '@naranhi/core/lib/catalog';
import type { SpecificCoverage } from '@naranhi/core/lib/taxonomy';
import type { SampleInsurer } from './insurers';

/** Sums in 만원, or the wording of a benefit that is no fixed sum. The first is the sum insured. */
export type Amounts = Partial<Record<SpecificCoverage, number | string>>;

/** A kind of product on the market, of which each insurer may sell its own edition. */
export interface Plan {
  key: string;
  names: string[];
  /** Sold by both sectors unless given. */
  sector?: SampleInsurer['sector'];
  ages: [min: number, max: number];
  gender?: Gender;
  underwriting?: UnderwritingType;
  main: Amounts;
  riders?: Amounts;
  /** A renewable plan's term is its renewal cycle. */
  renewable?: true;
  terms: Period[];
  /** Paid over the whole term unless given. */
  paymentYears?: number[];
  refunds: RefundType[];
  price: {
    /** Won a month for a woman of 40, on the first term, paid over 20 years or the whole term. */
    at40: number;
    /** Percent more for each year of age. */
    growth: number;
    /** A man's price against a woman's, in percent. */
    male: number;
  };
}

export const years = (value: number): Period => ({ kind: 'years', value });
export const toAge = (value: number): Period => ({ kind: 'toAge', value });

type Contract = Pick<Plan, 'renewable' | 'terms' | 'paymentYears' | 'refunds'>;

export const LEVEL: Contract = {
  terms: [toAge(80), toAge(90), toAge(100)],
  paymentYears: [10, 20, 30],
  refunds: ['pure', 'lowSurrender', 'lowSurrender', 'standard', 'maturity'],
};

export function renewedEvery(cycle: number): Contract {
  return { renewable: true, terms: [years(cycle)], refunds: ['pure'] };
}
