import type { PolicyState, PremiumRow, ProductDetail } from '@naranhi/core/lib/catalog';
import { toSearchEntry, type SearchEntry } from '@naranhi/core/lib/search/entry';
import { unpackQuote } from '@naranhi/core/lib/search/packedQuotes';
import type { Interner } from '@naranhi/core/utils/interner';
import { serializeProduct, type ProductJson } from './productJson';

/** One product in a server process's memory. */
export interface CachedProduct {
  contentHash: string;
  entry: SearchEntry;
  policy: PolicyState;
  json: ProductJson;
}

export function createCachedProduct(
  detail: ProductDetail,
  contentHash: string,
  intern: Interner,
): CachedProduct {
  const entry = toSearchEntry(detail, intern);
  return {
    contentHash,
    entry,
    policy: intern(detail.product.policy),
    json: serializeProduct(detail, entry.summary),
  };
}

export function listPremiums({ entry }: CachedProduct): PremiumRow[] {
  return Array.from(entry.quotes.rows, (row) => ({
    productId: entry.summary.id,
    ...unpackQuote(entry.quotes, row),
  }));
}
