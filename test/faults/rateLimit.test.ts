import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { SEARCH, useSite } from '../support/site';

const site = useSite();

async function statusesFrom(server, forwardedFor: string[]) {
  const statuses = [];
  for (const value of forwardedFor) {
    statuses.push((await server.get(SEARCH, { headers: { 'x-forwarded-for': value } })).status);
  }
  return statuses;
}

test('a forged X-Forwarded-For does not dodge the limit', async () => {
  const server = await site.serve({ RATE_LIMIT_PER_MINUTE: '2' });
  expect(await statusesFrom(server, ['192.0.2.1', '192.0.2.2', '192.0.2.3'])).toEqual([
    200, 200, 429,
  ]);
});

test('/health is exempt from the limit', async () => {
  const server = await site.serve({ RATE_LIMIT_PER_MINUTE: '1' });
  await server.get(SEARCH);
  expect((await server.get('/health')).status).toBe(200);
});

test('behind a trusted proxy, only the address that the proxy added counts', async () => {
  const server = await site.serve({ RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: '127.0.0.1' });
  expect(await statusesFrom(server, ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1'])).toEqual([
    200, 200, 429,
  ]);
  expect(server.log()).not.toContain('192.0.2');
});

test("the questions' own limit is told apart from a spent quota, and costs no question", async () => {
  const server = await site.serve({ QA_RATE_LIMIT_PER_MINUTE: '1' });
  const installId = randomUUID();
  await server.ask({ installId });
  const { status, headers, body } = await server.ask({ installId });
  expect([status, body.error.code, body.remaining]).toEqual([429, 'rate_limited', undefined]);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  expect(await server.remaining(installId)).toBe(2);
});
