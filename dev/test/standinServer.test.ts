import { randomUUID } from 'node:crypto';
import { productDetailSchema } from '@naranhi/core/lib/catalog';
import { afterEach, beforeAll, describe, expect, it } from 'vitest';
import { writeSamples } from '../samples/files';
import { SHOWCASE } from '../samples/showcase';
import { startFront, type Front } from '../server/front';
import { openSampleStores } from '../server/sampleStores';

let front: Front;

beforeAll(async () => {
  const stores = await openSampleStores(await writeSamples());
  front = await startFront({ stores, site: (_request, response) => response.send('the app') });
  return front.stop;
}, 300_000);

afterEach(() => setFaults({}));

function setFaults(faults: object) {
  return fetch(`${front.url}/dev/faults`, { method: 'PUT', body: JSON.stringify(faults) });
}

async function call(path: string, init?: RequestInit) {
  const response = await fetch(`${front.url}/api${path}`, init);
  return { status: response.status, ...(await response.json()) };
}

function ask(installId: string, question = '청약을 철회할 수 있나요?') {
  return call('/qa', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ installId, productId: SHOWCASE.cancer, question }),
  });
}

describe('the in-memory server', () => {
  it('serves the samples, with a readable policy for all that name one', async () => {
    expect((await call('/products?age=35&gender=F')).count).toBeGreaterThan(100);
    for (const id of Object.values(SHOWCASE)) {
      const { product } = productDetailSchema.parse(await call(`/products/${id}`));
      expect(product.policy.status).toBe(id === SHOWCASE.sparse ? 'none' : 'ready');
    }
  });

  it('answers three questions a day from the policy', async () => {
    const installId = randomUUID();
    for (const remaining of [2, 1, 0]) {
      expect(await ask(installId)).toMatchObject({
        remaining,
        answer: expect.stringContaining('15일'),
      });
    }
    expect(await ask(installId)).toMatchObject({ status: 429, remaining: 0 });
  });
});

describe('the switches', () => {
  it.each([
    [{ error: true }, 500, 'internal'],
    [{ rateLimited: true }, 429, 'rate_limited'],
    [{ quotaSpent: true }, 429, 'quota_exceeded'],
    [{ answerer: 'failing' }, 502, 'answer_failed'],
  ])('%o refuse a question, at no cost, until turned off', async (faults, status, code) => {
    const installId = randomUUID();
    await setFaults(faults);
    expect(await ask(installId)).toMatchObject({ status, error: { code } });
    await setFaults({});
    expect(await ask(installId)).toMatchObject({ status: 200, remaining: 2 });
  });

  it('drop API connections and still serve the app', async () => {
    await setFaults({ unreachable: true });
    await expect(call('/health')).rejects.toThrow('fetch failed');
    expect(await (await fetch(front.url)).text()).toBe('the app');
  });

  it('hold a call back', async () => {
    await setFaults({ delayMs: 600_000 });
    await expect(call('/health', { signal: AbortSignal.timeout(500) })).rejects.toThrow('timeout');
  });

  it('refuse a misspelt switch by name', async () => {
    const response = await setFaults({ eror: true });
    expect(response.status).toBe(400);
    expect(await response.text()).toContain('eror');
  });
});
