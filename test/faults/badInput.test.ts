import { gzipSync } from 'node:zlib';
import { searchQuerySchema } from '@naranhi/core/lib/contract/products';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SEARCH, useSite } from '../support/site';

const site = useSite();
const post = (body, headers = {}) => ({
  method: 'POST',
  body,
  headers: { 'content-type': 'application/json', ...headers },
});

const text = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.stringMatching(/^[암보험ㅅㄳㅏ비갱신제1조()[\]{}\\*+?|^$%'";, -]{0,12}$/),
  fc.constantFrom(
    '',
    '\0',
    '-1',
    '0',
    '35',
    '1e3',
    '9'.repeat(30),
    'F',
    'true',
    'null',
    'cancer',
    'premiumAsc',
    '__proto__',
    'constructor',
  ),
);
const forgedCursor = fc
  .record({
    sort: fc.constantFrom('insurerAsc', 'premiumAsc'),
    key: fc.jsonValue({ maxDepth: 1 }),
    id: fc.oneof(text, fc.nat()),
  })
  .map((cursor) => Buffer.from(JSON.stringify(cursor)).toString('base64url'));
const encoded = fc.oneof(
  text.map(encodeURIComponent),
  fc.constantFrom('%', '%E0%A4', '%ED%A0%80', '%ff'),
  forgedCursor,
);
const name = fc.constantFrom(
  ...Object.keys(searchQuerySchema.shape),
  'installId',
  'age[]',
  '__proto__',
);
const parameters = fc
  .array(fc.tuple(name, encoded), { maxLength: 3 })
  .map((pairs) => pairs.map((pair) => pair.join('=')).join('&'));
const start = fc.oneof(
  fc.constantFrom(`${SEARCH}&`, `${SEARCH}&sort=premiumAsc&`, '/products?', '/qa/quota?', '/meta?'),
  encoded.chain((value) =>
    fc.constantFrom(
      `/products/${value}?`,
      `/products/${value}/policy?`,
      `/products/p0/clauses?query=${value}&`,
      `/products?query=${value}&`,
      `/${value}?`,
    ),
  ),
);
const field = (valid) =>
  fc.oneof(
    { arbitrary: valid, weight: 4 },
    text,
    fc.jsonValue({ maxDepth: 2 }),
    fc.constant('\ud800'),
  );
const question = fc
  .record({
    installId: field(fc.uuid()),
    productId: field(fc.constant('p0')),
    question: field(text),
    requestId: field(fc.uuid()),
    language: field(fc.constant('en')),
  })
  .map((body) => JSON.stringify(body));
const oddHeaders = fc.constantFrom(
  { 'content-type': 'text/plain' },
  { 'content-type': 'application/json; charset=euc-kr' },
  { 'content-type': ';;' },
  { 'content-encoding': 'gzip' },
  { 'content-encoding': 'br' },
  { 'content-encoding': 'unknown' },
  { 'x-forwarded-for': 'not an address', 'accept-encoding': ';q=' },
);
const malformed = fc.oneof(
  { arbitrary: fc.tuple(start, parameters).map((parts) => [parts.join('')]), weight: 6 },
  { arbitrary: question.map((body) => ['/qa', post(body)]), weight: 2 },
  fc
    .oneof(
      text,
      fc.json(),
      question.map((body) => body.slice(0, -2)),
    )
    .map((body) => ['/qa', post(body)]),
  fc.tuple(question, oddHeaders).map(([body, headers]) => ['/qa', post(body, headers)]),
);

test(
  'ten thousand malformed requests give no 5xx, and every refusal is JSON',
  { timeout: 240_000 },
  async () => {
    const server = await site.serve();
    const waiting = fc.sample(malformed, 10_000);
    const faults = [];
    const clients = Array.from({ length: 8 }, async () => {
      for (let next = waiting.pop(); next; next = waiting.pop()) {
        const { status, body } = await server.get(...next);
        if (status >= 500 || (status >= 400 && !body.error?.message))
          faults.push([status, ...next]);
      }
    });
    await Promise.all(clients);
    expect(faults.slice(0, 5)).toEqual([]);
  },
);

test('oversized bodies, lists, cursors and addresses are refused', async () => {
  const server = await site.serve();
  const statusOf = async (path, init?) => (await server.get(path, init)).status;
  expect(await statusOf('/qa', post(JSON.stringify({ question: '암'.repeat(20_000) })))).toBe(413);
  expect(
    await statusOf('/qa', post(gzipSync(' '.repeat(5e6)), { 'content-encoding': 'gzip' })),
  ).toBe(413);
  expect(await statusOf('/qa', post('['.repeat(4000) + ']'.repeat(4000)))).toBe(400);
  expect(await statusOf(`${SEARCH}&insurerIds=${Array(101).fill('a')}`)).toBe(400);
  expect(await statusOf(`${SEARCH}&cursor=${'a'.repeat(5000)}`)).toBe(400);
  expect(await statusOf(`${SEARCH}&query=${'a'.repeat(101)}`)).toBe(400);
  expect(await statusOf(`${SEARCH}&limit=101`)).toBe(400);
  expect(await statusOf(`${SEARCH}&query=${'a'.repeat(20_000)}`)).toBe(431);
});
