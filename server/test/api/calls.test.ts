import { randomBytes } from 'node:crypto';
import { productDetailSchema } from '@naranhi/core/lib/catalog';
import { metaSchema } from '@naranhi/core/lib/contract/meta';
import { expect, test } from 'vitest';
import { createScratchDatabase } from '../../../dev/scripts/database';
import { PRODUCT_COUNT, SEARCH, useSite } from '../../../test/support/site';

const site = useSite();

test('a search comes in compressed pages of 30 that no cache may keep', async () => {
  const server = await site.serve();
  const { body, headers } = await server.get(SEARCH, { headers: { 'accept-encoding': 'gzip' } });
  expect(body).toMatchObject({
    count: PRODUCT_COUNT,
    items: { length: 30 },
    hidden: { undisclosed: 0 },
  });
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
  const otherSort = await server.get(`${SEARCH}&sort=premiumAsc&cursor=${body.nextCursor}`);
  expect(otherSort.body.error.message).toBe('cursor: belongs to another sort');
});

test('a product keeps its URL, its date and a sum over 2^31 in any time zone', async () => {
  const server = await site.serve({ TZ: 'America/Los_Angeles' });
  expect(productDetailSchema.parse((await server.get('/products/p0')).body)).toMatchObject({
    product: { disclosureUrl: 'https://example.com/p0?a=1&b=%20', disclosedAt: '2026-01-01' },
    premiums: [
      { productId: 'p0', gender: 'F', age: 35, paymentPeriodYears: 20, monthlyPremiumKrw: 10_000 },
    ],
    coverages: [{ amountKrw: 3e9 }],
  });
  expect(await server.get('/products/none')).toMatchObject({
    status: 404,
    body: { error: { code: 'not_found' } },
  });
  expect(metaSchema.parse((await server.get('/meta')).body)).toMatchObject({
    insurers: [{ name: '가온생명', productCount: PRODUCT_COUNT }],
    sources: [{ source: 'operator', asOf: '2026-01-01' }],
  });
});

test('a 400 names the field at fault', async () => {
  const server = await site.serve();
  for (const [path, field] of [
    ['/products?age=&gender=F', 'age'],
    ['/products?age=101&gender=F', 'age'],
    ['/products?age=3.5&gender=F', 'age'],
    ['/products?age=1&age=2&gender=F', 'age'],
    ['/products?age=0&query=%20', 'gender'],
    [`${SEARCH}&coverageTypes=cancer,cars`, 'coverageTypes'],
    [`${SEARCH}&sort=popular`, 'sort'],
    [`${SEARCH}&cursor=nonsense`, 'cursor'],
    ['/qa/quota?installId=me', 'installId'],
  ]) {
    const { status, body } = await server.get(path);
    expect([path, status, body.error.message.split(':')[0]]).toEqual([path, 400, field]);
  }
  expect((await server.get('/qa', { method: 'POST' })).body.error.message).toMatch(
    /installId.*question/,
  );
  expect((await server.get('/products?age=0&gender=M')).status).toBe(200);
});

test('empty optional parameters count as absent', async () => {
  const server = await site.serve();
  const emptyParameters =
    'coverageTypes=&renewalType=&paymentPeriodYears=&maxPremiumKrw=&insurerIds=&query=' +
    '&includeDiscontinued=&sort=&cursor=&limit=';
  const expected = await server.get(SEARCH);
  expect((await server.get(`${SEARCH}&${emptyParameters}`)).body).toEqual(expected.body);
});

test('a null requestId and language count as absent', async () => {
  const server = await site.serve();
  expect((await server.ask({ requestId: null, language: null })).status).toBe(200);
});

test('spaces around list values are ignored', async () => {
  const server = await site.serve();
  const { body } = await server.get(`${SEARCH}&insurerIds=other, 가온생명`);
  expect(body.count).toBe(PRODUCT_COUNT);
});

test('a PDF of several slices is served byte for byte', async () => {
  const expectedPdf = randomBytes(2.5 * 2 ** 20);
  await site.sql(
    `UPDATE policy_documents SET pdf = decode('${expectedPdf.toString('hex')}', 'hex')`,
  );
  const server = await site.serve();
  const response = await fetch(`${server.url}/products/p0/policy`);
  expect(expectedPdf.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

test('servers that start together on an empty database migrate it once and serve', async () => {
  const empty = await createScratchDatabase();
  try {
    for (const server of await Promise.all(
      [1, 2, 3].map(() => site.serve({ DATABASE_URL: empty.url })),
    )) {
      expect((await server.get('/health')).status).toBe(200);
      expect((await server.get(SEARCH)).body).toMatchObject({
        count: 0,
        items: [],
        nextCursor: null,
      });
    }
  } finally {
    await empty.drop();
  }
});

test.each([
  [{ DATABASE_URL: '' }, 'DATABASE_URL must be set'],
  [{ PORT: 'eighty' }, 'PORT must be'],
  [{ LLM_MODEL: 'alone' }, 'LLM_BASE_URL and LLM_MODEL must be set together'],
])('the server does not start with %j', async (env, message) => {
  await expect(site.serve(env)).rejects.toThrow(message);
});
