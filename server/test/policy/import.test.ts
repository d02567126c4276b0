import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createScratchDatabase } from '../../../dev/scripts/database';
import { PolicyError } from '../../src/lib/policy/policyError';
import type { PolicySource } from '../../src/lib/policy/source';
import { createPolicyExtractor } from '../../src/plugins/pdf/policyExtractor';
import { connect } from '../../src/plugins/postgres/connect';
import { migrate } from '../../src/plugins/postgres/migrate';
import { createPolicyStore } from '../../src/plugins/postgres/policyStore';
import { importPolicies } from '../../src/services/policyImport';
import { makePdf, makePolicyPdf } from './pdfs';

const database = await createScratchDatabase();
const sequelize = connect(database.url);
const store = createPolicyStore(sequelize);
const extractor = createPolicyExtractor();

beforeAll(() => migrate(sequelize));
afterAll(async () => {
  await Promise.all([extractor.close(), sequelize.close()]);
  await database.drop();
});

function source(id: string, policyDocUrl: string | null, rest: Partial<PolicySource> = {}) {
  return { id, name: `상품 ${id}`, policyDocUrl, policyFile: null, previous: null, ...rest };
}

function serving(documents: Record<string, Buffer>) {
  const read = vi.fn(async (location: string) => {
    if (!documents[location]) throw new PolicyError('missing', 'it is gone');
    return documents[location];
  });
  return {
    store,
    fetcher: { download: read, readFile: read, sizeOfFile: async () => 0 },
    extractor: { ...extractor, extract: vi.fn(extractor.extract) },
  };
}

test('a document is fetched once per URL, and read and stored once per content', async () => {
  const pdf = await makePolicyPdf('공유보험');
  const plugins = serving({ one: pdf, copy: pdf });
  const progress = vi.fn();
  const sources = [
    source('a', 'one'),
    source('b', 'one'),
    source('c', 'unused', { policyFile: 'copy' }),
    source('d', null),
  ];
  const { states, failures } = await importPolicies(sources, plugins, progress);

  const ready = states.get('a');
  expect(ready).toMatchObject({ status: 'ready', pageCount: 2 });
  expect([...states.values()]).toEqual([ready, ready, ready, { status: 'none' }]);
  expect(failures).toEqual([]);
  expect(plugins.fetcher.download).toHaveBeenCalledTimes(2);
  expect(plugins.extractor.extract).toHaveBeenCalledTimes(1);
  expect(progress).toHaveBeenLastCalledWith(2, 2);
  expect(await store.readPdfSlice(ready.version, 0, pdf.length)).toEqual({
    bytes: pdf,
    totalLength: pdf.length,
  });
  expect(await store.readChunks(ready.version)).toHaveLength(3);
});

test('an unchanged document is read again only if its chunks are of another format', async () => {
  const plugins = serving({ one: await makePolicyPdf('불변보험') });
  const first = await importPolicies([source('a', 'one')], plugins);
  expect(await importPolicies([source('a', 'one')], plugins)).toEqual(first);
  expect(plugins.extractor.extract).toHaveBeenCalledTimes(1);

  await sequelize.query(`UPDATE policy_documents SET chunk_format = 0, chunks = '[]'`);
  await importPolicies([source('a', 'one')], plugins);
  expect(await store.readChunks(first.states.get('a').version)).toHaveLength(3);
});

test('each kind of bad document is reported by name, and the others import', async () => {
  const whole = await makePolicyPdf();
  const documents = {
    notPdf: Buffer.from('<!DOCTYPE html><title>점검 중</title>'),
    encrypted: await makePolicyPdf('잠긴보험', { userPassword: 'secret' }),
    scanned: await makePdf((document) => document.rect(50, 50, 400, 600).fill('grey').text('1')),
    damaged: whole.subarray(0, whole.length - 200),
    ready: await makePolicyPdf('복사금지보험', {
      ownerPassword: 'secret',
      permissions: { copying: false },
    }),
  };
  const statuses = ['missing', ...Object.keys(documents)];
  const { states, failures } = await importPolicies(
    statuses.map((status) => source(status, status)),
    serving(documents),
  );
  expect([...states.values()].map(({ status }) => status)).toEqual(statuses);
  expect(failures).toMatchObject(
    statuses
      .slice(0, -1)
      .map((problem) => ({ problem, productName: `상품 ${problem}`, location: problem })),
  );
});

test('a file that only begins and ends as a PDF does is damaged', async () => {
  const { states } = await importPolicies(
    [source('a', 'one')],
    serving({ one: Buffer.from('%PDF-1.7\nnothing\n%%EOF') }),
  );
  expect(states.get('a')).toEqual({ status: 'damaged' });
});

test('the last good document is kept only while its address is the same', async () => {
  const policy = { status: 'ready', version: 'earlier', pageCount: 9 } as const;
  const fromFile = { policyDocUrl: null, policyFile: 'old.pdf', policy };
  const { states, failures } = await importPolicies(
    [
      source('a', 'old', { previous: { policyDocUrl: 'old', policy } }),
      source('b', 'new', { previous: { policyDocUrl: 'old', policy } }),
      source('c', null, { policyFile: 'old.pdf', previous: fromFile }),
      source('d', null, { policyFile: 'new.pdf', previous: fromFile }),
    ],
    serving({}),
  );
  expect([...states.values()]).toEqual([
    policy,
    { status: 'missing' },
    policy,
    { status: 'missing' },
  ]);
  expect(failures.map(({ keptPrevious }) => keptPrevious)).toEqual([true, false, true, false]);
});

test('of 1,000 documents only a few are held at a time', async () => {
  const ids = Array.from({ length: 1000 }, (_, index) => String(index));
  const plugins = serving(Object.fromEntries(ids.map((id) => [id, Buffer.from(id)])));
  let mostHeld = 0;
  await importPolicies(
    ids.map((id) => source(id, id)),
    { ...plugins, store: { ...store, findCurrent: async () => ({ pageCount: 1 }) } },
    (done) => (mostHeld = Math.max(mostHeld, plugins.fetcher.download.mock.calls.length - done)),
  );
  expect(mostHeld).toBeGreaterThan(0);
  expect(mostHeld).toBeLessThanOrEqual(12);
});

test("a database failure stops the import, and is not taken for a document's fault", async () => {
  const plugins = serving({ one: await makePolicyPdf('실패보험') });
  const failing = { ...store, save: () => Promise.reject(new Error('disk full')) };
  await expect(
    importPolicies([source('a', 'one')], { ...plugins, store: failing }),
  ).rejects.toThrow('disk full');
});
