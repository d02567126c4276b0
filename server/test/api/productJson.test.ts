import { productSummarySchema } from '@naranhi/core/lib/catalog';
import { choosePrice } from '@naranhi/core/lib/price';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aProduct, quote } from '../../../test/support/products';
import { serializeDetail, serializePage, serializeProduct } from '../../src/lib/productJson';

const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^["\\{}[\],:암]*$/));
// These yield a premium, a reference figure and a period within the budget.
const anyPriceRequest = fc.constantFrom(
  { age: 35, gender: 'F' },
  { age: 60, gender: 'M' },
  { age: 35, gender: 'F', maxPremiumKrw: 10_000 },
);
const anyProduct = fc
  .record({
    id: fc.uuid(),
    name: anyText,
    sourceNote: anyText,
    benefits: fc.array(anyText),
    request: anyPriceRequest,
  })
  .map(({ request, ...fields }) => {
    const detail = aProduct({
      ...fields,
      quotes: [quote('F', 35, 20, 12_300), quote('F', 35, 30, 9_800)],
    });
    const summary = productSummarySchema.parse(detail.product);
    const price = choosePrice(detail.product, detail.premiums, request);
    const json = serializeProduct(detail, summary);
    return { detail, summary, price, json, summaryBytes: json.summaryBytes };
  });

test('serializeDetail round-trips a product with any text', () => {
  fc.assert(
    fc.property(anyProduct, ({ detail, json }) => {
      const body = serializeDetail(json, detail.premiums);
      expect(JSON.parse(body.toString())).toEqual(detail);
    }),
  );
});

test('serializePage gives each item exactly its summary and price fields', () => {
  fc.assert(
    fc.property(fc.array(anyProduct, { maxLength: 3 }), (products) => {
      const body = serializePage(products, { count: 7, nextCursor: null });
      const expectedItems = products.map(({ summary, price }) => ({ ...summary, ...price }));
      expect(JSON.parse(body.toString())).toEqual({
        count: 7,
        nextCursor: null,
        items: expectedItems,
      });
    }),
  );
});
