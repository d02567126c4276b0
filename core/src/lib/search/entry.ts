import { cleanLine } from '../../utils/text';
import {
  productSummarySchema,
  type Product,
  type ProductDetail,
  type ProductSummary,
} from '../catalog';
import { packQuotes, type PackedQuotes } from './packedQuotes';

/** What search keeps of one product. It never changes, so versions of the index share it. */
export interface SearchEntry extends Pick<Product, 'basis' | 'referencePremiums'> {
  summary: ProductSummary;
  quotes: PackedQuotes;
  /** The name, code and coverage names in lower case, one to a line. */
  text: string;
}

/** 암진단비(유사암 제외) names 유사암 only to leave it out. */
const EXCLUSION = /\([^()]*제외\s*\)/g;

export function toSearchEntry({ product, premiums, coverages }: ProductDetail): SearchEntry {
  const coverageNames = coverages.map((coverage) => coverage.name.replace(EXCLUSION, ''));
  const lines = new Set([product.name, product.productCode ?? '', ...coverageNames]);
  return {
    summary: productSummarySchema.parse(product),
    basis: product.basis,
    referencePremiums: product.referencePremiums,
    quotes: packQuotes(premiums),
    text: [...lines].map(cleanLine).join('\n').toLowerCase(),
  };
}
