import { LINKING } from '../src/lib/links';

const pathOf = (name, params) =>
  LINKING.getPathFromState({ routes: [{ name, params }] }, LINKING.config);
const routesOf = (path) => LINKING.getStateFromPath(path, LINKING.config).routes;

test('a link holds no age, gender or search text', () => {
  expect(pathOf('Product', { productId: 'a1', priceFor: { age: 35, gender: 'F' } })).toBe(
    '/products/a1',
  );
  expect(pathOf('Results', { lookup: '든든' })).toBe('/results');
});

test('a link opens its screen above the tabs, and its query string is ignored', () => {
  const [tabs, product] = routesOf('/products/a1?priceFor=x');
  expect([tabs.name, product.name, product.params]).toEqual([
    'Tabs',
    'Product',
    { productId: 'a1' },
  ]);
});

test('an id with reserved characters survives the trip', () => {
  const productId = '암/1?가 #';
  expect(routesOf(pathOf('Product', { productId })).at(-1).params).toEqual({ productId });
});

test.each([
  ['/products/a1/policy/12', { productId: 'a1', page: 12 }],
  ['/products/a1/policy/x', { productId: 'a1', page: 1 }],
  ['/compare/a,b,a,c,d', { productIds: ['a', 'b', 'c'] }],
])('%s gives usable parameters', (path, params) => {
  expect(routesOf(path).at(-1).params).toEqual(params);
});
