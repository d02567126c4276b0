import { expect, test } from 'vitest';
import { aProduct } from '../../../test/support/products';
import { describeCatalog } from '../../src/lib/catalogMeta';

test('an insurer with two ids is listed once', () => {
  const products = [
    aProduct({ id: 'download', insurerName: '삼성생명' }).product,
    aProduct({ id: 'operator', insurerName: '삼성생명', insurerId: 'S01' }).product,
  ];
  expect(describeCatalog(products, null).insurers).toEqual([
    { id: 'samsung-life', name: '삼성생명', nameEn: 'Samsung Life', productCount: 2 },
  ]);
});
