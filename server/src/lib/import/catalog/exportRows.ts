import type { CoverageItem, Period, PremiumRow } from '@naranhi/core/lib/catalog';
import { resolveInsurer } from '@naranhi/core/lib/insurers';
import type { ExportCell } from '../../ports/workbookWriter';
import type { ProductFields } from '../batch';
import type { CoverageCells, PremiumCells, ProductCells } from './columns';
import * as words from './words';

/** In column order. Each cell is written so that reading it gives back what it came from. */
type CellWriters<Item, Cells> = {
  [Field in keyof Cells]?: (item: Item) => ExportCell;
};

interface ExportedProduct extends ProductFields {
  policyFile?: string;
  exportStamp?: string;
}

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

export const PRODUCT_CELLS: CellWriters<ExportedProduct, ProductCells> = {
  id: ({ id }) => id,
  insurerName: ({ insurerName }) => insurerName,
  name: ({ name }) => name,
  productCode: ({ productCode }) => productCode,
  saleStatus: ({ saleStatus }) => inWords(words.STATUS_WORDS, saleStatus),
  disclosureUrl: ({ disclosureUrl }) => disclosureUrl,
  policyDocUrl: ({ policyDocUrl }) => policyDocUrl,
  policyFile: ({ policyFile }) => policyFile ?? null,
  coverageTypes: ({ coverageTypes }) => inWords(words.COVERAGE_WORDS, ...coverageTypes),
  optionalCoverageTypes: ({ optionalCoverageTypes }) =>
    inWords(words.COVERAGE_WORDS, ...optionalCoverageTypes),
  renewalType: ({ renewalType }) => inWords(words.RENEWAL_WORDS, renewalType),
  renewalCycleYears: ({ renewalCycleYears }) => renewalCycleYears,
  paymentPeriods: ({ paymentPeriods }) => paymentPeriods.join(', ') || null,
  minAge: ({ minAge }) => minAge,
  maxAge: ({ maxAge }) => maxAge,
  genders: ({ genders }) => inWords(words.GENDER_WORDS, ...genders),
  disclosedAt: ({ disclosedAt }) => disclosedAt,
  refundType: ({ refundType }) => inWords(words.REFUND_WORDS, refundType),
  underwritingType: ({ underwritingType }) => inWords(words.UNDERWRITING_WORDS, underwritingType),
  salesChannels: ({ salesChannels }) => inWords(words.CHANNEL_WORDS, ...salesChannels),
  sumInsuredKrw: ({ basis }) => basis.sumInsuredKrw,
  sumInsuredText: ({ basis }) => basis.sumInsuredText,
  term: ({ basis }) => periodText(basis.term),
  payment: ({ basis }) => periodText(basis.payment),
  scope: ({ basis }) => inWords(words.SCOPE_WORDS, basis.scope),
  priceIndexM: ({ priceIndex }) => priceIndex?.M ?? null,
  priceIndexF: ({ priceIndex }) => priceIndex?.F ?? null,
  sourceNote: ({ sourceNote }) => sourceNote,
  referencePremiums: ({ referencePremiums: figures }) =>
    figures.length > 0 ? JSON.stringify(figures) : null,
  source: ({ source }) => inWords(words.SOURCE_WORDS, source),
  // Left blank where it follows from the name, so that it goes on following an edited one.
  insurerId: ({ insurerId, insurerName }) =>
    insurerId === resolveInsurer(insurerName).insurerId ? null : insurerId,
  exportStamp: ({ exportStamp }) => exportStamp ?? null,
};

export const PREMIUM_CELLS: CellWriters<PremiumRow, PremiumCells> = {
  productId: ({ productId }) => productId,
  gender: ({ gender }) => inWords(words.GENDER_WORDS, gender),
  age: ({ age }) => age,
  paymentPeriodYears: ({ paymentPeriodYears }) => paymentPeriodYears,
  monthlyPremiumKrw: ({ monthlyPremiumKrw }) => monthlyPremiumKrw,
  basis: ({ basis }) => (basis ? JSON.stringify(basis) : null),
};

export const COVERAGE_CELLS: CellWriters<CoverageItem, CoverageCells> = {
  productId: ({ productId }) => productId,
  name: ({ name }) => name,
  category: ({ category }) => inWords(words.COVERAGE_WORDS, category),
  amountKrw: ({ amountKrw }) => amountKrw,
  amountText: ({ amountText }) => amountText,
  note: ({ note }) => note,
  optional: ({ optional }) => inWords(words.RIDER_WORDS, optional ? 'true' : 'false'),
};
