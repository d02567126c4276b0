import { searchQuerySchema } from '@naranhi/core/lib/contract/products';
import { ApiFailure } from '../../src/lib/ports/api';
import { createHttpApi } from '../../src/plugins/httpApi';

const INSTALL_ID = '3f2b8c1e-0000-4000-8000-000000000001';
const api = createHttpApi('https://api.test/v1/');

function replyWith(status, body) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  fetch.mockResolvedValue({ ok: status < 300, status, text: async () => text });
}
const refusal = (code) => ({ error: { code, message: '' } });
const untilAborted = (signal) =>
  new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('aborted')));
  });

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn();
});
afterEach(() => jest.useRealTimers());

it('sends a search that the server reads back the same, and nothing besides', async () => {
  replyWith(200, { count: 0, items: [], nextCursor: null });
  const search = {
    age: 0,
    gender: 'F',
    coverageTypes: ['cancer', 'dental.gum'],
    query: '암 & 뇌+심장 100% #1',
    includeDiscontinued: false,
  };
  await api.searchProducts({ ...search, insurerIds: [], birthYear: 1992, installId: INSTALL_ID });

  const [url, { signal, ...options }] = fetch.mock.lastCall;
  const sent = Object.fromEntries(new URL(url).searchParams);
  expect(Object.keys(sent)).toEqual(Object.keys(search));
  expect(searchQuerySchema.parse(sent)).toEqual(search);
  expect(options).toEqual({ credentials: 'omit' });
});

it('addresses each call, with the install id on the two Q&A calls alone', async () => {
  replyWith(500, '');
  const question = { installId: INSTALL_ID, productId: 'p', question: '면책기간?' };
  await Promise.allSettled([
    api.getProduct('a/b?c'),
    api.getClauses('p', ''),
    api.getClauses('p', 'MRI'),
    api.getMeta(),
    api.checkHealth(),
    api.getQuota(INSTALL_ID),
    api.ask(question),
  ]);
  expect(fetch.mock.calls.map(([url]) => url.replace('https://api.test/v1', ''))).toEqual([
    '/products/a%2Fb%3Fc',
    '/products/p/clauses',
    '/products/p/clauses?query=MRI',
    '/meta',
    '/health',
    `/qa/quota?installId=${INSTALL_ID}`,
    '/qa',
  ]);
  expect(fetch.mock.lastCall[1]).toMatchObject({ method: 'POST', body: JSON.stringify(question) });
  expect(api.policyUrl('a/b')).toBe('https://api.test/v1/products/a%2Fb/policy');
});

it.each([
  [429, refusal('quota_exceeded'), 'quotaSpent'],
  [429, refusal('rate_limited'), 'rateLimited'],
  [429, 'Too Many Requests', 'rateLimited'],
  [404, refusal('not_found'), 'notFound'],
  [404, '<html>No such site</html>', 'server'],
  [409, refusal('no_policy'), 'noPolicy'],
  [502, refusal('answer_failed'), 'server'],
  [503, '', 'server'],
  [200, '<html>Sign in to this Wi-Fi</html>', 'badReply'],
  [200, { remaining: 'three' }, 'badReply'],
])('takes a %i with %j for %s', async (status, body, kind) => {
  replyWith(status, body);
  await expect(api.getQuota(INSTALL_ID)).rejects.toMatchObject({ kind });
});

it('takes a failed connection for an unreachable server', async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  await expect(api.getMeta()).rejects.toMatchObject({ kind: 'unreachable' });
});

it.each([
  ['no reply', (_url, { signal }) => untilAborted(signal)],
  ['half a reply', async (_url, { signal }) => ({ ok: true, text: () => untilAborted(signal) })],
  [
    'a body that ignores the abort, as on Android',
    async () => ({ ok: true, text: () => new Promise(() => {}) }),
  ],
])('gives up after 15 s of %s', async (_name, stall) => {
  fetch.mockImplementation(stall);
  const failed = jest.fn();
  api.getMeta().catch(failed);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed.mock.lastCall[0].kind).toBe('timeout');
});

it('does not blame the server for a call that the app cancelled', async () => {
  fetch.mockImplementation((_url, { signal }) => untilAborted(signal));
  const controller = new AbortController();
  const call = api.getMeta(controller.signal);
  controller.abort();
  await expect(call).rejects.not.toBeInstanceOf(ApiFailure);
});
