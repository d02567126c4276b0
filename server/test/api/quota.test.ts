import { randomUUID } from 'node:crypto';
import { NOT_FOUND_ANSWER, qaReplySchema } from '@naranhi/core/lib/contract/qa';
import { expect, test } from 'vitest';
import { useSite } from '../../../test/support/site';

const site = useSite();

test('twenty simultaneous questions over two processes give three answers and seventeen 429s', async () => {
  const servers = await Promise.all([site.serve(), site.serve()]);
  const installId = randomUUID();
  const replies = await Promise.all(
    Array.from({ length: 20 }, (_, n) => servers[n % 2].ask({ installId })),
  );

  expect(replies.filter(({ status }) => status === 200)).toHaveLength(3);
  const refused = replies.filter(({ status }) => status === 429);
  expect(refused).toHaveLength(17);
  expect(refused[0].body).toMatchObject({ error: { code: 'quota_exceeded' }, remaining: 0 });
  expect((await servers[0].ask({ installId: installId.toUpperCase() })).status).toBe(429);
  expect(await servers[1].remaining(randomUUID())).toBe(3);
});

test('a retry is never charged twice, but its id with another question is a new question', async () => {
  const server = await site.serve();
  const request = { installId: randomUUID(), requestId: randomUUID() };
  const remainingAfter = async (fields?) =>
    qaReplySchema.parse((await server.ask({ ...request, ...fields })).body).remaining;

  expect(await Promise.all([remainingAfter(), remainingAfter()])).toEqual([2, 2]);
  expect(await remainingAfter({ question: '해지하면 얼마를 돌려받나요?' })).toBe(1);
  expect(await remainingAfter({ requestId: randomUUID() })).toBe(0);
  expect(await remainingAfter()).toBe(0);
});

test('"not found" counts as a question, and a refusal does not', async () => {
  const server = await site.serve();
  const installId = randomUUID();
  const statusOf = async (fields) => (await server.ask({ installId, ...fields })).status;
  expect(await statusOf({ productId: 'p1' })).toBe(409);
  expect(await statusOf({ productId: 'none' })).toBe(404);
  expect(await statusOf({ question: '암'.repeat(301) })).toBe(400);
  expect(await statusOf({ question: ' \n' })).toBe(400);
  expect(
    (await server.ask({ installId, question: '항공기 수하물이 늦게 오면요?' })).body,
  ).toMatchObject({
    answer: NOT_FOUND_ANSWER,
    found: false,
    citations: [],
    remaining: 2,
  });
  expect(await statusOf({ question: '암'.repeat(300).normalize('NFD') })).toBe(200);
});

test("yesterday's questions do not count, and their row is deleted", async () => {
  const server = await site.serve();
  const installId = randomUUID();
  const { body } = await server.ask({ installId });
  expect(body.resetsAt).toMatch(/T15:00:00.000Z$/);

  await site.sql('UPDATE quota_usage SET date_kst = date_kst - 1');
  expect(await server.remaining(installId)).toBe(3);
  await site.serve();
  expect(await site.sql('SELECT * FROM quota_usage')).toEqual([]);
});
