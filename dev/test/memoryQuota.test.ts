import { randomUUID } from 'node:crypto';
import { openServerStores } from '@naranhi/server/plugins/postgres/serverStores';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import { createScratchDatabase } from '../scripts/database';
import { createMemoryQuota } from '../server/memoryQuota';

const LONG_HOLD_MS = 600_000;

const step = fc.record({
  action: fc.constantFrom('hold', 'hold', 'take', 'take', 'release', 'sweep'),
  dateKst: fc.constantFrom('2026-03-01', '2026-03-02'),
  requestHash: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
});

it('answers as the PostgreSQL quota store does', async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  const stores = await openServerStores(database.url);
  onTestFinished(stores.close);

  const property = fc.asyncProperty(fc.array(step, { minLength: 20 }), async (steps) => {
    const both = [createMemoryQuota(), stores.quota];
    const installId = randomUUID();
    for (const { action, dateKst, requestHash } of steps) {
      const day = { installId, dateKst };
      const [inMemory, inPostgres] = await Promise.all(
        both.map(async (store) => {
          const reply = await {
            hold: () => store.claim({ ...day, requestHash }, LONG_HOLD_MS),
            take: () => store.claim({ ...day, requestHash }, null),
            release: () => store.release({ ...day, requestHash }),
            sweep: () => store.deleteBefore(dateKst),
          }[action]();
          return { reply, used: await store.used(day) };
        }),
      );
      expect(inMemory).toEqual(inPostgres);
    }
  });
  await fc.assert(property, { numRuns: 15 });
});

it('gives back a hold that has lapsed', async () => {
  const quota = createMemoryQuota();
  const day = { installId: randomUUID(), dateKst: '2026-03-01' };
  await quota.claim({ ...day, requestHash: 'lapsed' }, 0);
  await quota.claim({ ...day, requestHash: 'held' }, LONG_HOLD_MS);
  expect(await quota.used(day)).toBe(1);
});
