import { randomUUID } from 'node:crypto';
import { ANSWER_DEADLINE_MS, HOLD_MS } from '@naranhi/server/services/questions';
import { expect, onTestFinished, test } from 'vitest';
import { useSite } from '../support/site';
import { startDatabaseProxy } from './databaseProxy';

const site = useSite();
const POLL_OPTIONS = { timeout: 30_000, interval: 200 };

test.each(['hang', 'reset', 'nonsense', 'error'])(
  'a model server that does this costs no question: %s',
  async (fault) => {
    const { model, server } = await site.serveWithModel();
    const installId = randomUUID();
    model.behave(fault);
    expect(await server.ask({ installId })).toMatchObject({
      status: 502,
      body: { error: { code: 'answer_failed' } },
    });
    expect(await server.remaining(installId)).toBe(3);
    expect(server.log()).not.toMatch(/철회/);

    model.behave('answer');
    expect((await server.ask({ installId })).body).toMatchObject({ found: true, remaining: 2 });
  },
);

test('a question is refunded when the server is killed', async () => {
  const [{ model, server }, otherServer] = await Promise.all([site.serveWithModel(), site.serve()]);
  const installId = randomUUID();
  model.behave('hang');
  const reply = server.ask({ installId }).catch(() => 'no reply');
  await expect.poll(() => otherServer.remaining(installId), POLL_OPTIONS).toBe(2);

  await server.stop('SIGKILL');
  expect(await reply).toBe('no reply');
  await expect.poll(() => otherServer.remaining(installId), POLL_OPTIONS).toBe(3);
});

test('a question is refunded before the deadline when the client disconnects', async () => {
  const { model, server } = await site.serveWithModel();
  const installId = randomUUID();
  const client = new AbortController();
  model.behave('hang');
  const reply = server.ask({ installId }, client.signal).catch(() => 'no reply');
  await expect.poll(() => server.remaining(installId), POLL_OPTIONS).toBe(2);

  client.abort();
  expect(await reply).toBe('no reply');
  const timeout = ANSWER_DEADLINE_MS - 3000;
  await expect.poll(() => server.remaining(installId), { timeout }).toBe(3);
});

test("the answer deadline and the reservation both end before the app's 15 s timeout", () => {
  expect(ANSWER_DEADLINE_MS).toBeLessThan(HOLD_MS);
  expect(HOLD_MS).toBeLessThan(15_000);
});

test('an answer is still delivered when the database fails after the reservation', async () => {
  const proxy = await startDatabaseProxy(site.databaseUrl());
  onTestFinished(proxy.stop);
  const { model, server } = await site.serveWithModel({ DATABASE_URL: proxy.url });
  // The first question caches the policy, so the second needs the database only for its quota.
  await server.ask({});
  model.behave(({ question, clauses }) => {
    proxy.set('reset');
    return clauses
      ? { clauses: [1], answer: clauses[0].text.slice(0, 400) }
      : { restated: question };
  });
  expect((await server.ask({})).body).toMatchObject({ found: true, remaining: 2 });
});
