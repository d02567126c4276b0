import { MAX_PAYMENT_YEARS, UNKNOWN_BASIS, type PremiumBasis } from '@naranhi/core/lib/catalog';
import { resolveInsurer } from '@naranhi/core/lib/insurers';
import type { Quote } from '@naranhi/core/lib/price';
import type { Benefit, LeftOutReason, ProductFields } from '../batch';
import { tagBenefit } from '../disclosure/benefitTags';
import { deriveProductId } from '../productId';
import { refuse } from './cells';
import {
  COVERAGES,
  findCoverageType,
  PREMIUMS,
  PRODUCTS,
  statedBasis,
  type CoverageCells,
  type PremiumCells,
  type ProductCells,
} from './columns';
import type { Table } from './table';

export function missing(table: Table, field: string): never {
  return refuse(`${field} (${table.titleOf(field)}) is missing`);
}

function insurerOf(cells: ProductCells): Pick<ProductFields, 'insurerId' | 'insurerName'> {
  const insurer = resolveInsurer(cells.insurerName ?? missing(PRODUCTS, 'insurerName'));
  if (cells.insurerId?.includes(',')) refuse('insurerId must not hold a comma');
  return { ...insurer, insurerId: cells.insurerId ?? insurer.insurerId };
}

export function getProductId(cells: ProductCells): string {
  if (cells.id === '.' || cells.id === '..')
    refuse(`id "${cells.id}" cannot be part of a URL path`);
  if (cells.id) return cells.id;
  const name = cells.name ?? missing(PRODUCTS, 'name');
  return deriveProductId('operator', insurerOf(cells).insurerId, name, cells.productCode ?? '');
}

export function checkEntryAges({ minAge, maxAge }: ProductFields): void {
  if (minAge !== null && maxAge !== null && minAge > maxAge) {
    refuse(`minAge ${minAge} is above maxAge ${maxAge}`);
  }
}

export function toProduct(cells: ProductCells): ProductFields {
  // An export can hold a downloaded product whose coverages are undisclosed.
  const coverageTypes =
    cells.coverageTypes ?? (cells.source === 'klia' ? [] : missing(PRODUCTS, 'coverageTypes'));
  const optionalCoverageTypes = cells.optionalCoverageTypes ?? [];
  const F = cells.priceIndexF ?? cells.priceIndex?.F ?? null;
  const M = cells.priceIndexM ?? cells.priceIndex?.M ?? null;
  const product: ProductFields = {
    id: getProductId(cells),
    ...insurerOf(cells),
    name: cells.name ?? missing(PRODUCTS, 'name'),
    productCode: cells.productCode ?? null,
    saleStatus: cells.saleStatus ?? 'onSale',
    coverageTypes: [...new Set([...coverageTypes, ...optionalCoverageTypes])],
    optionalCoverageTypes,
    renewalType: cells.renewalType ?? null,
    renewalCycleYears: cells.renewalCycleYears ?? null,
    paymentPeriods: cells.paymentPeriods ?? [],
    minAge: cells.minAge ?? null,
    maxAge: cells.maxAge ?? null,
    genders: cells.genders ?? ['M', 'F'],
    disclosedAt: cells.disclosedAt ?? null,
    refundType: cells.refundType ?? null,
    underwritingType: cells.underwritingType ?? null,
    salesChannels: cells.salesChannels ?? [],
    source: cells.source ?? 'operator',
    disclosureUrl: cells.disclosureUrl ?? missing(PRODUCTS, 'disclosureUrl'),
    policyDocUrl: cells.policyDocUrl ?? null,
    basis: { ...(cells.basis ?? UNKNOWN_BASIS), ...statedBasis(cells) },
    referencePremiums: cells.referencePremiums ?? [],
    priceIndex: F === null && M === null ? null : { F, M },
    sourceNote: cells.sourceNote ?? null,
  };
  checkEntryAges(product);
  return product;
}

/** A blank amount is read as 0, which is no quote either. */
export function toQuote(cells: PremiumCells): Quote {
  if (cells.monthlyPremiumKrw === undefined) missing(PREMIUMS, 'monthlyPremiumKrw');
  const period = cells.paymentPeriodYears;
  const years = period?.kind === 'years' ? period.value : null;
  if (years && years > MAX_PAYMENT_YEARS) {
    refuse(`paymentPeriodYears must be at most ${MAX_PAYMENT_YEARS}`);
  }
  return {
    gender: cells.gender ?? missing(PREMIUMS, 'gender'),
    age: cells.age ?? missing(PREMIUMS, 'age'),
    paymentPeriodYears: years,
    monthlyPremiumKrw: cells.monthlyPremiumKrw ?? 0,
  };
}

/** What a premium's row says of its basis. 80세납 and 전기납 belong there, not being years. */
export function ownBasis(cells: PremiumCells): Partial<PremiumBasis> | undefined {
  const basis = { ...cells.basis, ...statedBasis(cells) };
  const period = cells.paymentPeriodYears;
  if (period && period.kind !== 'years') basis.payment = period;
  return Object.keys(basis).length > 0 ? basis : undefined;
}

/** Why a row's figure is not a monthly premium in won, or null if it is one. */
export function reasonToLeaveOut(cells: PremiumCells): LeftOutReason | null {
  if (!cells.monthlyPremiumKrw) return 'zero';
  if (cells.currency === 'USD') return 'notWon';
  if (cells.cycle && cells.cycle !== 'monthly') return cells.cycle;
  const period = cells.paymentPeriodYears ?? cells.payment ?? cells.basis?.payment;
  return period?.kind === 'single' ? 'single' : null;
}

export function toBenefit(cells: CoverageCells): Benefit {
  const name = cells.name ?? missing(COVERAGES, 'name');
  const { category, amountKrw: amount } = cells;
  return {
    name,
    category:
      category === null ? null : (findCoverageType(category ?? '') ?? tagBenefit(name)[0] ?? null),
    amountKrw: typeof amount === 'number' ? amount : null,
    amountText: cells.amountText ?? (typeof amount === 'string' ? amount : null),
    note: cells.note ?? null,
    optional: cells.optional ?? false,
  };
}
