import { GENDERS, type Gender, type ProductDetail } from '@naranhi/core/lib/catalog';
import { choosePrice, type Price, type PriceRequest } from '@naranhi/core/lib/price';

/** What a premium buys and how long it is paid. Only premiums on equal terms form a series. */
export type Terms = Pick<Price, 'paymentPeriodYears' | 'basis'>;

export interface PremiumPoint extends Terms {
  age: number;
  gender: Gender;
  amountKrw: number;
}

export interface BandCell extends Terms {
  lowKrw: number;
  highKrw: number;
}

export interface AgeBand {
  fromAge: number;
  toAge: number;
  cells: Partial<Record<Gender, BandCell>>;
}

function termsKey({ paymentPeriodYears, basis }: Terms): string {
  const periods = [basis.term, basis.payment].map((period) =>
    period && 'value' in period ? period.kind + period.value : period?.kind,
  );
  return [
    paymentPeriodYears,
    basis.sumInsuredKrw,
    basis.sumInsuredText,
    basis.scope,
    periods,
  ].join();
}

export function sameTerms(a: Terms | undefined, b: Terms | undefined): boolean {
  return a && b ? termsKey(a) === termsKey(b) : a === b;
}

/** The payment periods in which this person's premium is disclosed, shortest first. */
export function quotedPeriods({ premiums }: ProductDetail, person: PriceRequest): number[] {
  const periods = premiums
    .filter(({ age, gender }) => age === person.age && gender === person.gender)
    .flatMap((row) => row.paymentPeriodYears ?? []);
  return [...new Set(periods)].sort((a, b) => a - b);
}

/** The premium that each disclosed age and gender would be shown, youngest first. */
export function premiumPoints(
  { product, premiums }: ProductDetail,
  period: number | null,
): PremiumPoint[] {
  const ages = [...new Set(premiums.map((row) => row.age))].sort((a, b) => a - b);
  return ages.flatMap((age) => {
    const quotes = premiums.filter((row) => row.age === age);
    return GENDERS.flatMap((gender) => {
      const price = choosePrice(product, quotes, { age, gender, paymentPeriodYears: period });
      const { monthlyPremiumKrw: amountKrw, paymentPeriodYears, basis } = price;
      return amountKrw === null ? [] : { age, gender, amountKrw, paymentPeriodYears, basis };
    });
  });
}

function singleAgeBands(points: readonly PremiumPoint[]): AgeBand[] {
  const bands = new Map<number, AgeBand>();
  for (const { age, gender, amountKrw, ...terms } of points) {
    const band = bands.get(age) ?? { fromAge: age, toAge: age, cells: {} };
    band.cells[gender] = { ...terms, lowKrw: amountKrw, highKrw: amountKrw };
    bands.set(age, band);
  }
  return [...bands.values()];
}

function continues(band: AgeBand, next: AgeBand): boolean {
  return (
    next.fromAge === band.toAge + 1 &&
    next.fromAge % 10 !== 0 &&
    GENDERS.every((gender) => sameTerms(band.cells[gender], next.cells[gender]))
  );
}

/**
 * Decades, cut short wherever an age is undisclosed or the terms change, so that a band's range
 * holds for every age in it.
 */
export function ageBands(points: readonly PremiumPoint[]): AgeBand[] {
  const bands: AgeBand[] = [];
  for (const next of singleAgeBands(points)) {
    const band = bands.at(-1);
    if (!band || !continues(band, next)) {
      bands.push(next);
      continue;
    }
    band.toAge = next.toAge;
    for (const gender of GENDERS) {
      const [cell, added] = [band.cells[gender], next.cells[gender]];
      if (!cell || !added) continue;
      cell.lowKrw = Math.min(cell.lowKrw, added.lowKrw);
      cell.highKrw = Math.max(cell.highKrw, added.highKrw);
    }
  }
  return bands;
}
