import type { Interner } from '../../utils/interner';
import type { Product, ProductDetail, ProductSummary } from '../catalog';
import { packQuotes, type PackedQuotes } from './packedQuotes';
import { buildSearchText } from './searchText';

/** What search keeps of one product. It never changes, so versions of the index share it. */
export interface SearchEntry extends Pick<Product, 'basis' | 'referencePremiums'> {
  summary: ProductSummary;
  quotes: PackedQuotes;
  /** The name, code and coverage names in lower case, one to a line. */
  text: string;
}

function extractSummary(product: Product, intern: Interner): ProductSummary {
  return {
    id: product.id,
    insurerId: intern(product.insurerId),
    insurerName: intern(product.insurerName),
    name: product.name,
    productCode: product.productCode,
    saleStatus: intern(product.saleStatus),
    coverageTypes: intern(product.coverageTypes),
    optionalCoverageTypes: intern(product.optionalCoverageTypes),
    renewalType: intern(product.renewalType),
    renewalCycleYears: product.renewalCycleYears,
    paymentPeriods: intern(product.paymentPeriods),
    minAge: product.minAge,
    maxAge: product.maxAge,
    genders: intern(product.genders),
    disclosedAt: intern(product.disclosedAt),
    refundType: intern(product.refundType),
    underwritingType: intern(product.underwritingType),
    salesChannels: intern(product.salesChannels),
    source: intern(product.source),
  };
}

/** Most field values repeat across products, so `intern` stores each of them once. */
export function toSearchEntry(detail: ProductDetail, intern: Interner): SearchEntry {
  const { product, premiums } = detail;
  return {
    summary: extractSummary(product, intern),
    basis: intern(product.basis),
    referencePremiums: intern(product.referencePremiums),
    quotes: packQuotes(premiums),
    text: buildSearchText(detail),
  };
}
