import type { PolicyState, ProductDetail } from '@naranhi/core/lib/catalog';
import { toSearchEntry, type SearchEntry } from '@naranhi/core/lib/search/entry';
import { unpackQuote } from '@naranhi/core/lib/search/packedQuotes';

/** One product as a server process keeps it in memory. */
export interface HeldProduct {
  contentHash: string;
  entry: SearchEntry;
  policy: PolicyState;
  /** What only Detail needs, as JSON bytes: smaller than objects, and no work for the collector. */
  described: Uint8Array;
}

const encoder = new TextEncoder();
const decoder = new TextDecoder();

export function holdProduct(detail: ProductDetail, contentHash: string): HeldProduct {
  const { product, coverages } = detail;
  return {
    contentHash,
    entry: toSearchEntry(detail),
    policy: product.policy,
    described: encoder.encode(JSON.stringify({ product, coverages })),
  };
}

export function detailOf({ entry, described }: HeldProduct): ProductDetail {
  const { product, coverages } = JSON.parse(decoder.decode(described)) as ProductDetail;
  const premiums = Array.from(entry.quotes.rows, (row) => ({
    productId: product.id,
    ...unpackQuote(entry.quotes, row),
  }));
  return { product, premiums, coverages };
}
