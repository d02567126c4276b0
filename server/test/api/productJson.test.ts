import { productSummarySchema } from '@naranhi/core/lib/catalog';
import { choosePrice } from '@naranhi/core/lib/price';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aProduct, quote } from '../../../test/support/products';
import { serializeDetail, serializePage, serializeProduct } from '../../src/lib/productJson';

const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^["\\{}[\],:암]*$/));
const anyProduct = fc
  .record({ id: fc.uuid(), name: anyText, sourceNote: anyText, benefits: fc.array(anyText) })
  .map((fields) => {
    const detail = aProduct({ ...fields, quotes: [quote('F', 35, 20, 12_300)] });
    const summary = productSummarySchema.parse(detail.product);
    const price = choosePrice(detail.product, detail.premiums, { age: 35, gender: 'F' });
    return { detail, summary, price, json: serializeProduct(detail, summary) };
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
