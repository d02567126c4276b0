import type {
  PremiumBasis,
  PremiumRow,
  ProductDetail,
  ProductSummary,
} from '@naranhi/core/lib/catalog';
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
  /** A view on `bytes`: `{<summary fields>`, with no closing brace. */
  summaryBytes: Buffer;
}

const SUMMARY_START = '{"product":'.length;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Products share their basis objects, so a catalog has few. */
const basisJsonCache = new WeakMap<PremiumBasis, string>();

export function serializeProduct(detail: ProductDetail, summary: ProductSummary): ProductJson {
  // Spreading `summary` first fixes the order of the keys.
  const product = { ...summary, ...detail.product };
  const bytes = Buffer.from(JSON.stringify({ product, coverages: detail.coverages }));
  const summaryEnd = SUMMARY_START + Buffer.byteLength(JSON.stringify(summary)) - '}'.length;
  return { bytes, summaryBytes: bytes.subarray(SUMMARY_START, summaryEnd) };
}

/** Returns `,"key":value,…}`, which completes an unclosed JSON object. `fields` must not be empty. */
function serializeLastFields(fields: object): string {
  return `,${JSON.stringify(fields).slice(1)}`;
}

/** Returns a `ProductDetail` as JSON. */
export function serializeDetail({ bytes }: ProductJson, premiums: PremiumRow[]): Buffer {
  return Buffer.concat([bytes.subarray(0, -1), Buffer.from(serializeLastFields({ premiums }))]);
}

function serializeBasis(basis: PremiumBasis): string {
  let json = basisJsonCache.get(basis);
  if (json === undefined) {
    json = JSON.stringify(basis);
    basisJsonCache.set(basis, json);
  }
  return json;
}

/** Equivalent to `serializeLastFields(price)`, but reuses the JSON of `price.basis`. */
function serializePrice(price: Price): string {
  return (
    `,"monthlyPremiumKrw":${price.monthlyPremiumKrw}` +
    `,"paymentPeriodYears":${price.paymentPeriodYears}` +
    `,"basis":${serializeBasis(price.basis)}` +
    `,"withinBudget":${price.withinBudget && JSON.stringify(price.withinBudget)}` +
    `,"reference":${price.reference && JSON.stringify(price.reference)}}`
  );
}

/** Returns a `SearchPage` as JSON. */
export function serializePage(
  items: { summaryBytes: Buffer; price: Price }[],
  otherFields: Omit<SearchPage, 'items'>,
): Buffer {
  const head = '{"items":[';
  const tail = `]${serializeLastFields(otherFields)}`;
  let capacity = (head.length + tail.length) * MAX_UTF8_BYTES_PER_CODE_UNIT;
  const rows = items.map(({ summaryBytes, price }, index) => {
    const suffix = serializePrice(price) + (index < items.length - 1 ? ',' : '');
    capacity += summaryBytes.length + suffix.length * MAX_UTF8_BYTES_PER_CODE_UNIT;
    return { summaryBytes, suffix };
  });

  const body = Buffer.allocUnsafe(capacity);
  let offset = body.write(head);
  for (const { summaryBytes, suffix } of rows) {
    body.set(summaryBytes, offset);
    offset += summaryBytes.length;
    offset += body.write(suffix, offset);
  }
  offset += body.write(tail, offset);
  return body.subarray(0, offset);
}
