import type { ProductDetail } from '@naranhi/core/lib/catalog';

/** One version of the catalog, which no import changes while it is open. */
export interface CatalogSnapshot {
  version: string;
  /** When an import last changed the catalog; null before the first. */
  updatedAt: string | null;
  /** Every product. Its `contentHash` changes whenever anything in its detail does. */
  products: { id: string; contentHash: string }[];
  readDetails(ids: string[]): Promise<ProductDetail[]>;
}

export interface CatalogReader {
  /** Cheap enough to ask every second. */
  currentVersion(): Promise<string>;
  withSnapshot<T>(read: (snapshot: CatalogSnapshot) => Promise<T>): Promise<T>;
}
