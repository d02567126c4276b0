import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { PRODUCT_COUNT, SEARCH, useSite } from '../support/site';
import { startDatabaseProxy } from './databaseProxy';
import { keepSearching } from './searchLoad';

const site = useSite();
const PATIENCE = { timeout: 30_000 };
const wholePage = (premium) => `200: ${PRODUCT_COUNT} at ${premium}`;
const expectPremium = (server, premium) =>
  expect
    .poll(async () => (await server.get(SEARCH)).body.items[0].monthlyPremiumKrw, PATIENCE)
    .toBe(premium);

test.each(['reset', 'silent'])(
  'when the database goes away (%s), searches go on, the rest gets 503, and all recovers',
  async (outage) => {
    await site.importAt(1000);
    const proxy = await startDatabaseProxy(site.databaseUrl());
    onTestFinished(proxy.stop);
    const server = await site.serve({ DATABASE_URL: proxy.url });
    const installId = randomUUID();
    const stopSearching = keepSearching([server]);
    expect(await server.remaining(installId)).toBe(3);

    proxy.set(outage);
    const refused = await Promise.all([
      server.ask({ installId }),
      server.get(`/qa/quota?installId=${installId}`),
      server.get('/products/p0/policy'),
      server.get('/products/p0/clauses'),
    ]);
    expect(refused.map(({ status, body }) => `${status} ${body.error?.code}`)).toEqual(
      Array(4).fill('503 unavailable'),
    );
    for (const path of ['/health', '/meta', '/products/p0'])
      expect((await server.get(path)).status).toBe(200);
    await site.importAt(2000);
    expect(await stopSearching()).toEqual([wholePage(1000)]);

    proxy.set('up');
    await expectPremium(server, 2000);
    await expect.poll(() => server.remaining(installId), PATIENCE).toBe(3);
    expect((await server.ask({ installId })).body).toMatchObject({ found: true, remaining: 2 });
  },
);

test('imports under load fail no request and mix no page, on two processes', async () => {
  await site.importAt(3000);
  const servers = await Promise.all([site.serve(), site.serve()]);
  const stopSearching = keepSearching(servers);
  for (const premium of [4000, 5000, 6000]) {
    await site.importAt(premium);
    for (const server of servers) await expectPremium(server, premium);
  }
  const seen = new Set([...(await stopSearching()), wholePage(6000)]);
  expect(seen).toEqual(new Set([3000, 4000, 5000, 6000].map(wholePage)));
});
