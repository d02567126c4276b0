import type { PremiumRow, ProductDetail, ProductSummary } from '@naranhi/core/lib/catalog';
import type { SearchPage } from '@naranhi/core/lib/contract/products';
import type { Price } from '@naranhi/core/lib/price';

// Serialising 30 products costs more than searching for them, so each product is serialised once,
// at load. A response joins those bytes with the fields that depend on the request.

/**
 * `{"product":{<summary fields>,<other fields>},"coverages":[…]}` in UTF-8, which is smaller than
 * the objects and stays outside the garbage-collected heap.
 */
export interface ProductJson {
  bytes: Buffer;
  /** The byte offset at which the summary fields end. */
  summaryEnd: number;
}

const SUMMARY_START = '{"product":'.length;
const COMMA = Buffer.from(',');
const PAGE_START = Buffer.from('{"items":[');

export function serializeProduct(detail: ProductDetail, summary: ProductSummary): ProductJson {
  // Spreading `summary` first fixes the order of the keys.
  const product = { ...summary, ...detail.product };
  return {
    bytes: Buffer.from(JSON.stringify({ product, coverages: detail.coverages })),
    summaryEnd: SUMMARY_START + Buffer.byteLength(JSON.stringify(summary)) - '}'.length,
  };
}

/** Returns `,"key":value,…}`, which completes an unclosed JSON object. `fields` must not be empty. */
function serializeLastFields(fields: object): string {
  return `,${JSON.stringify(fields).slice(1)}`;
}

/** Returns a `ProductDetail` as JSON. */
export function serializeDetail({ bytes }: ProductJson, premiums: PremiumRow[]): Buffer {
  return Buffer.concat([bytes.subarray(0, -1), Buffer.from(serializeLastFields({ premiums }))]);
}

/** Returns a `SearchPage` as JSON. */
export function serializePage(
  items: { json: ProductJson; price: Price }[],
  otherFields: Omit<SearchPage, 'items'>,
): Buffer {
  const fragments: Buffer[] = [PAGE_START];
  items.forEach(({ json, price }, index) => {
    if (index > 0) fragments.push(COMMA);
    fragments.push(json.bytes.subarray(SUMMARY_START, json.summaryEnd));
    fragments.push(Buffer.from(serializeLastFields(price)));
  });
  fragments.push(Buffer.from(`]${serializeLastFields(otherFields)}`));
  return Buffer.concat(fragments);
}
