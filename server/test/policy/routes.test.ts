import { pino } from 'pino';
import { afterAll, expect, test } from 'vitest';
import { createHttpApp } from '../../src/components/httpApp';
import { ApiError } from '../../src/lib/apiError';
import type { PolicyChunk } from '../../src/lib/ports/policyReader';
import { createPolicyRoutes } from '../../src/modules/policy/routes';
import { listen } from '../../src/utils/listen';

const PDF = Buffer.from('%PDF-1.7 stored');
const FILLER = '그 밖의 사항은 따로 정합니다. '.repeat(10);
const cover = {
  clause: 1,
  kind: 'article',
  part: '주계약',
  heading: '제1조(보상하는 손해)',
} as const;
const CHUNKS: PolicyChunk[] = [
  { ...cover, page: 3, text: '헬기 이송을 보상합니다.' },
  { ...cover, page: 4, text: `${FILLER}산악 구조 비용과 MRI 검사(1회)를 보상합니다. ${FILLER}` },
  {
    ...cover,
    clause: 2,
    part: '장비 특약',
    heading: '제1조(면책)',
    page: 9,
    text: '분실은 제외합니다.',
  },
];

const routes = createPolicyRoutes({
  findProduct(id) {
    if (id === 'ready') return { policy: { status: 'ready', version: 'abc', pageCount: 9 } };
    if (id === 'locked') return { policy: { status: 'encrypted' } };
    throw new ApiError('not_found', 'There is no such product.');
  },
  policies: {
    readPdfSlice: async () => ({ bytes: PDF, totalLength: PDF.length }),
    readChunks: async () => CHUNKS,
  },
});
const app = createHttpApp([routes], {
  logger: pino({ enabled: false }),
  perMinute: 1000,
  trustedProxies: [],
});
const server = await listen(app, { host: '127.0.0.1', port: 0 });
afterAll(() => server.close());

const get = (path: string, headers = {}) => fetch(`${server.url}/products/${path}`, { headers });

async function clauses(query: string) {
  return (await (await get(`ready/clauses?${new URLSearchParams({ query })}`)).json()).clauses;
}

test('the stored PDF is served, with its version as the ETag', async () => {
  const response = await get('ready/policy');
  expect(response.headers.get('content-type')).toBe('application/pdf');
  expect(response.headers.get('etag')).toBe('"abc"');
  expect(Buffer.from(await response.arrayBuffer())).toEqual(PDF);
  expect((await get('ready/policy', { 'If-None-Match': '"abc"' })).status).toBe(304);
  expect((await get('ready/policy', { 'If-None-Match': '"older"' })).status).toBe(200);
});

test.each(['policy', 'clauses'])('/%s says why there is no document', async (call) => {
  const response = await get(`locked/${call}`);
  expect(response.status).toBe(404);
  expect((await response.json()).error).toEqual({
    code: 'not_found',
    message: 'The policy document is locked.',
  });
  expect((await get(`unknown/${call}`)).status).toBe(404);
});

test('without a query, each clause is listed once, at its first page', async () => {
  expect(await clauses(' ')).toEqual([
    { page: 3, part: '주계약', heading: '제1조(보상하는 손해)', quote: '' },
    { page: 9, part: '장비 특약', heading: '제1조(면책)', quote: '' },
  ]);
});

test.each([
  ['산악구조비용', [4]],
  ['산악구조'.normalize('NFD'), [4]],
  ['mri 비용', [4]],
  ['검사(1', [4]],
  ['보상', [3, 4]],
  ['헬기 mri', [3]],
  ['면책', [9]],
  ['장비 분실', [9]],
  ['헬기 분실', []],
  ['.*', []],
])('"%s" is found on pages %j', async (query, pages) => {
  expect((await clauses(query)).map(({ page }) => page)).toEqual(pages);
});

test('a hit comes with the text around it', async () => {
  const [{ quote }] = await clauses('구조비용');
  expect(quote).toMatch(/^….{1,30}구조 비용과 MRI.{1,90}…$/);
});

test('a repeated or overlong query is refused by name', async () => {
  for (const query of ['query=a&query=b', `query=${'a'.repeat(500)}`]) {
    const response = await get(`ready/clauses?${query}`);
    expect(response.status).toBe(400);
    expect((await response.json()).error.message).toContain('query');
  }
});
