import type { CoverageItem, Gender, Product } from '@naranhi/core/lib/catalog';
import type { Quote } from '@naranhi/core/lib/price';

export type ProductFields = Omit<Product, 'policy' | 'updatedAt'>;
export type Benefit = Omit<CoverageItem, 'productId'>;

/** A product as a file states it. */
export interface ProductDraft {
  product: ProductFields;
  premiums: Quote[];
  coverages: Benefit[];
}

/** Why a disclosed figure did not become a premium row. */
export type LeftOutReason =
  'zero' | 'notWon' | 'yearly' | 'single' | 'unknownCycle' | 'unknownAge' | 'conflicting';

/** What a download speaks for, and so all that it may replace. */
type DownloadScope =
  /** One of the association's categories, for the insurers in the file. */
  | { source: 'klia'; listing: string; insurerIds: string[] }
  /** One query: `listing` is its conditions other than age and gender. */
  | { source: 'damoa'; listing: string; age: number; gender: Gender };

/** An association's download, read. Its products' `disclosedAt` is set by the import. */
export interface Download {
  scope: DownloadScope;
  drafts: ProductDraft[];
  leftOut: { productName: string; row: number; gender: Gender; reason: LeftOutReason }[];
}
