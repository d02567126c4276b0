import {
  GENDERS,
  type Gender,
  type Period,
  type PremiumRow,
  type ReferencePremium,
  type RefundType,
  type SalesChannel,
} from '@naranhi/core/lib/catalog';
import type { Edition, Offer } from './offers';
import { createRandom } from './random';

/** The age that the associations quote for. */
const STANDARD_AGE = 40;
const END_OF_LIFE = 110;
const REFUND_FACTORS: Record<RefundType, number> = {
  pure: 1,
  standard: 1.06,
  lowSurrender: 0.82,
  maturity: 2.7,
};
const CHANNEL_FACTORS: Record<SalesChannel, number> = {
  online: 0.9,
  bank: 0.97,
  phone: 1,
  other: 1,
  agent: 1.07,
};

export function gendersOf({ plan }: Offer): Gender[] {
  return plan.gender ? [plan.gender] : [...GENDERS];
}

export function paymentPeriodsOf({ plan }: Offer, { term }: Edition): number[] {
  return plan.paymentYears ?? [yearsCovered(term, 0)];
}

function yearsCovered(term: Period, age: number): number {
  if (term.kind === 'years') return term.value;
  return (term.kind === 'toAge' ? term.value : END_OF_LIFE) - age;
}

/** 보험가격지수. The premiums are built on it, so the two agree. */
export function priceIndexOf(offer: Offer, edition: Edition, gender: Gender): number {
  const spread = createRandom(`${offer.key} ${gender}`).int(-90, 90) / 10;
  const index = (offer.insurer.priceLevel + spread) * CHANNEL_FACTORS[edition.channel];
  return Math.round(index * 10) / 10;
}

/** The insurer's whole price list, of which it may disclose only part. */
function priceList(offer: Offer, edition: Edition): PremiumRow[] {
  const { ages, price, paymentYears, terms } = offer.plan;
  const rows: PremiumRow[] = [];
  for (const gender of gendersOf(offer)) {
    const base =
      price.at40 * REFUND_FACTORS[offer.refundType] * (priceIndexOf(offer, edition, gender) / 100);
    for (let age = ages[0]; age <= ages[1]; age++) {
      const covered = yearsCovered(edition.term, age);
      const byAge = (1 + price.growth / 100) ** (age - STANDARD_AGE);
      // The gap between the genders widens with age.
      const byGender = gender === 'M' ? (price.male / 100) ** ((age + 10) / 50) : 1;
      const byTerm = (covered / yearsCovered(terms[0]!, age)) ** 0.55;
      for (const years of paymentPeriodsOf(offer, edition).filter((each) => each <= covered)) {
        const byPeriod = paymentYears ? (20 / years) ** 0.82 : 1;
        rows.push({
          productId: edition.id,
          gender,
          age,
          paymentPeriodYears: years,
          monthlyPremiumKrw: Math.round((base * byAge * byGender * byTerm * byPeriod) / 10) * 10,
        });
      }
    }
  }
  return rows;
}

function asReference(row: PremiumRow, kind: 'yearly' | 'single' | 'dollar'): ReferencePremium {
  const { gender, age, paymentPeriodYears, monthlyPremiumKrw: monthly } = row;
  const figure = { gender, age, paymentPeriodYears, currency: 'KRW' } as const;
  switch (kind) {
    case 'yearly':
      return { ...figure, cycle: 'yearly', amount: Math.round(monthly * 1.17) * 10 };
    case 'single':
      return { ...figure, cycle: 'single', amount: monthly * 260, paymentPeriodYears: null };
    case 'dollar':
      return { ...figure, cycle: 'monthly', amount: monthly / 1000, currency: 'USD' };
  }
}

export function disclosedPrices(
  offer: Offer,
  edition: Edition,
): { premiums: PremiumRow[]; referencePremiums: ReferencePremium[] } {
  const { disclosure, plan } = offer;
  const rows = disclosure === 'none' ? [] : priceList(offer, edition);
  if (disclosure === 'everyAge' || disclosure === 'none') {
    return { premiums: rows, referencePremiums: [] };
  }

  const quotedAge = Math.min(Math.max(STANDARD_AGE, plan.ages[0]), plan.ages[1]);
  const quoted = gendersOf(offer).flatMap(
    (gender) => rows.findLast((row) => row.gender === gender && row.age === quotedAge) ?? [],
  );
  return disclosure === 'oneAge' || disclosure === 'sparse'
    ? { premiums: quoted, referencePremiums: [] }
    : { premiums: [], referencePremiums: quoted.map((row) => asReference(row, disclosure)) };
}
