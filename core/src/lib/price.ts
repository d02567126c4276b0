import { z } from 'zod';
import {
  MAX_PAYMENT_YEARS,
  premiumBasisSchema,
  referencePremiumSchema,
  type Gender,
  type Period,
  type PremiumRow,
  type Product,
  type ReferencePremium,
} from './catalog';

/** What one person is shown for one product. */
export const priceSchema = z.object({
  /** Null when no monthly premium is disclosed for this exact age and gender. */
  monthlyPremiumKrw: z.int().nullable(),
  /** With `basis`, describes the premium, or else the reference figure. */
  paymentPeriodYears: z.int().nullable(),
  basis: premiumBasisSchema,
  /** Another payment period that fits the budget, when the premium shown does not. */
  withinBudget: z
    .object({ paymentPeriodYears: z.int().nullable(), monthlyPremiumKrw: z.int() })
    .nullable(),
  /** The nearest disclosed figure, when there is no premium. */
  reference: referencePremiumSchema.nullable(),
});
export type Price = z.infer<typeof priceSchema>;

export interface PriceRequest {
  age?: number | null;
  gender?: Gender | null;
  paymentPeriodYears?: number | null;
  maxPremiumKrw?: number | null;
}

/** With no age given, figures are shown for the one that the associations quote for. */
export const REFERENCE_AGE = 40;

export type Quote = Omit<PremiumRow, 'productId'>;
type Figure = Pick<ReferencePremium, 'gender' | 'age' | 'paymentPeriodYears'>;

/** The lowest rank is shown: the chosen period, else the shortest, else an unstated one. */
export function periodRank(years: number | null, chosen: number | null | undefined): number {
  if (years === null) return MAX_PAYMENT_YEARS + 1;
  return years === chosen ? 0 : years;
}

/** Orders figures by the person's own gender, then the nearest age (younger first), then period. */
function getDistance(figure: Figure, request: PriceRequest): number {
  const age = request.age ?? REFERENCE_AGE;
  const otherGender = figure.gender && request.gender && figure.gender !== request.gender ? 1 : 0;
  const years = figure.age === null ? 999 : Math.abs(figure.age - age) * 2 + +(figure.age > age);
  const period = periodRank(figure.paymentPeriodYears, request.paymentPeriodYears);
  return otherGender * 1e6 + years * 1e3 + period;
}

function findNearest<T extends Figure>(
  figures: readonly T[],
  request: PriceRequest,
): T | undefined {
  let nearest: T | undefined;
  for (const figure of figures) {
    if (!nearest || getDistance(figure, request) < getDistance(nearest, request)) nearest = figure;
  }
  return nearest;
}

function asReference(quote: Quote): ReferencePremium {
  return {
    gender: quote.gender,
    age: quote.age,
    amount: quote.monthlyPremiumKrw,
    currency: 'KRW',
    cycle: 'monthly',
    paymentPeriodYears: quote.paymentPeriodYears,
    basis: quote.basis,
  };
}

/** Chooses the premium that every screen shows. Nothing is interpolated or rescaled. */
export function choosePrice(
  product: Pick<Product, 'basis' | 'referencePremiums'>,
  quotes: readonly Quote[],
  request: PriceRequest,
): Price {
  const own = quotes.filter(({ age, gender }) => age === request.age && gender === request.gender);
  const shown = findNearest(own, request);

  if (!shown) {
    const reference = findNearest(
      [...quotes.map(asReference), ...product.referencePremiums],
      request,
    );
    return {
      monthlyPremiumKrw: null,
      paymentPeriodYears: reference?.paymentPeriodYears ?? null,
      basis: reference?.basis ?? product.basis,
      withinBudget: null,
      reference: reference ?? null,
    };
  }

  const budget = request.maxPremiumKrw ?? Infinity;
  const fitting = findNearest(
    own.filter((quote) => quote.monthlyPremiumKrw <= budget),
    request,
  );
  return {
    monthlyPremiumKrw: shown.monthlyPremiumKrw,
    paymentPeriodYears: shown.paymentPeriodYears,
    basis: shown.basis ?? product.basis,
    withinBudget:
      fitting && fitting !== shown
        ? {
            paymentPeriodYears: fitting.paymentPeriodYears,
            monthlyPremiumKrw: fitting.monthlyPremiumKrw,
          }
        : null,
    reference: null,
  };
}

function yearsIn(period: Period | null, age: number): number | null {
  if (period?.kind === 'years') return period.value;
  if (period?.kind === 'toAge' && period.value > age) return period.value - age;
  return null;
}

/** Known only where the premium never changes and the source says how long it is paid. */
export function totalPaid(
  product: Pick<Product, 'renewalType'>,
  price: Price,
  age: number,
): { years: number; amountKrw: number } | null {
  if (product.renewalType !== 'nonRenewable' || price.monthlyPremiumKrw === null) return null;
  const { payment, term } = price.basis;
  const years =
    price.paymentPeriodYears ?? yearsIn(payment?.kind === 'wholeTerm' ? term : payment, age);
  return years === null ? null : { years, amountKrw: price.monthlyPremiumKrw * 12 * years };
}
