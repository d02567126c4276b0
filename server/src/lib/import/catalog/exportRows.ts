import type { CoverageItem, Period, PremiumRow } from '@naranhi/core/lib/catalog';
import { resolveInsurer } from '@naranhi/core/lib/insurers';
import type { ProductFields } from '../batch';
import { MAX_CELL_LENGTH } from './cells';
import type { CoverageCells, PremiumCells, ProductCells } from './columns';
import * as words from './words';

export type ExportCell = string | number | null;

/** Cells by field, in column order, written so that reading them gives back what they came from. */
type ExportRow<Cells> = { [Field in keyof Cells]?: ExportCell };

const PERIOD_WORDS = {
  years: '년',
  toAge: '세',
  life: '종신',
  wholeTerm: '전기납',
  single: '일시납',
};

function inWords<Id extends string>(table: words.Words<Id>, ...ids: (Id | null)[]): string | null {
  return ids.flatMap((id) => (id ? table[id][0] : [])).join(', ') || null;
}

function periodText(period: Period | null): string | null {
  return period && `${'value' in period ? period.value : ''}${PERIOD_WORDS[period.kind]}`;
}

export function productRow(product: ProductFields): ExportRow<ProductCells> {
  const { basis, insurerId, insurerName, referencePremiums } = product;
  return {
    id: product.id,
    insurerName,
    name: product.name,
    productCode: product.productCode,
    saleStatus: inWords(words.STATUS_WORDS, product.saleStatus),
    disclosureUrl: product.disclosureUrl,
    policyDocUrl: product.policyDocUrl,
    policyFile: null,
    coverageTypes: inWords(words.COVERAGE_WORDS, ...product.coverageTypes),
    optionalCoverageTypes: inWords(words.COVERAGE_WORDS, ...product.optionalCoverageTypes),
    renewalType: inWords(words.RENEWAL_WORDS, product.renewalType),
    renewalCycleYears: product.renewalCycleYears,
    paymentPeriods: product.paymentPeriods.join(', ') || null,
    minAge: product.minAge,
    maxAge: product.maxAge,
    genders: inWords(words.GENDER_WORDS, ...product.genders),
    disclosedAt: product.disclosedAt,
    refundType: inWords(words.REFUND_WORDS, product.refundType),
    underwritingType: inWords(words.UNDERWRITING_WORDS, product.underwritingType),
    salesChannels: inWords(words.CHANNEL_WORDS, ...product.salesChannels),
    sumInsuredKrw: basis.sumInsuredKrw,
    sumInsuredText: basis.sumInsuredText,
    term: periodText(basis.term),
    payment: periodText(basis.payment),
    scope: inWords(words.SCOPE_WORDS, basis.scope),
    priceIndexM: product.priceIndex?.M ?? null,
    priceIndexF: product.priceIndex?.F ?? null,
    sourceNote: product.sourceNote?.slice(0, MAX_CELL_LENGTH) ?? null,
    referencePremiums: referencePremiums.length > 0 ? JSON.stringify(referencePremiums) : null,
    source: inWords(words.SOURCE_WORDS, product.source),
    // Left blank where it follows from the name, so that it goes on following an edited one.
    insurerId: insurerId === resolveInsurer(insurerName).insurerId ? null : insurerId,
  };
}

export function premiumRow(premium: PremiumRow): ExportRow<PremiumCells> {
  return {
    productId: premium.productId,
    gender: inWords(words.GENDER_WORDS, premium.gender),
    age: premium.age,
    paymentPeriodYears: premium.paymentPeriodYears,
    monthlyPremiumKrw: premium.monthlyPremiumKrw,
    basis: premium.basis ? JSON.stringify(premium.basis) : null,
  };
}

export function coverageRow(coverage: CoverageItem): ExportRow<CoverageCells> {
  return {
    productId: coverage.productId,
    name: coverage.name,
    category: inWords(words.COVERAGE_WORDS, coverage.category),
    amountKrw: coverage.amountKrw,
    amountText: coverage.amountText,
    note: coverage.note,
    optional: inWords(words.RIDER_WORDS, coverage.optional ? 'true' : 'false'),
  };
}
