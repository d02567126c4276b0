import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { useSite } from '../support/site';

const site = useSite();
const PATIENCE = { timeout: 30_000, interval: 200 };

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

test.each(['the server is killed', 'the caller hangs up'])(
  'a question is given back when %s',
  async (event) => {
    const [{ model, server }, other] = await Promise.all([site.serveWithModel(), site.serve()]);
    const installId = randomUUID();
    const caller = new AbortController();
    model.behave('hang');
    const asked = server.ask({ installId }, caller.signal).catch(() => 'no reply');
    await expect.poll(() => other.remaining(installId), PATIENCE).toBe(2);

    if (event === 'the server is killed') await server.stop('SIGKILL');
    else caller.abort();
    expect(await asked).toBe('no reply');
    await expect.poll(() => other.remaining(installId), PATIENCE).toBe(3);
  },
);

test('SIGTERM finishes a request in flight, takes no new one and exits with 0', async () => {
  const server = await site.serve();
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const inFlight = request(`${server.url}/qa`, { method: 'POST', headers });
  await once(inFlight, 'continue');

  const exit = server.stop('SIGTERM');
  await expect.poll(() => server.get('/health').catch(() => 'refused'), PATIENCE).toBe('refused');
  inFlight.end(JSON.stringify({ installId: randomUUID(), productId: 'p0', question: '청약 철회' }));
  const [response] = await once(inFlight, 'response');
  expect(await json(response)).toMatchObject({ found: true, remaining: 2 });
  expect(await exit).toBe(0);
});
