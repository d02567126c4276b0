import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../../../dev/scripts/database';
import { ROOT, runIngest } from '../../../test/support/processes';
import { connect } from '../../src/plugins/postgres/connect';
import { damoa, premium, product, useCatalog } from './harness';

const catalog = useCatalog();
const priced = (ids, monthlyPremiumKrw) => ({
  products: [...ids].map((id) => product(id)),
  premiums: [...ids].map((id) => premium(id, { monthlyPremiumKrw })),
});

/** Runs an npm script of the project from the test's own folder. */
async function npm(script, ...args) {
  const { stdout } = await promisify(execFile)(
    'npm',
    ['--prefix', ROOT, 'run', script, '--', ...args],
    {
      cwd: catalog.path(),
      env: { ...process.env, DATABASE_URL: catalog.url(), npm_config_update_notifier: 'false' },
    },
  );
  return stdout;
}

/** Stops any import at its very last write, until the transaction that is returned ends. */
async function holdLastWrite() {
  const transaction = await catalog.sequelize().transaction();
  await catalog.sequelize().query('LOCK catalog_state IN EXCLUSIVE MODE', { transaction });
  return transaction;
}

async function untilWaiting(count) {
  const sql = `SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  const waiting = async () => (await catalog.sequelize().query(sql))[0].length;
  await expect.poll(waiting, { timeout: 50_000 }).toBe(count);
}

test('imports and exports by paths from where npm was run, and reports what it did', async () => {
  catalog.write({ 'in/m40.xls': damoa('남', 40, { 든든: 9000, 튼튼: 0 }) });
  const report = await npm('ingest', 'in', '--as-of', '2026.3.1');
  expect(report).toContain('2 added, 0 changed, 0 discontinued, 0 unchanged.');
  expect(report).toMatch(/Premiums left out, zero.*\(1\):\s+in\/m40\.xls\s+row 9 \(M\): 튼튼/);
  expect((await catalog.find('든든')).disclosedAt).toBe('2026-03-01');

  expect(await npm('catalog:export')).toContain('Wrote 2 products');
  expect((await catalog.ingest(['catalog.xlsx'])).did).toEqual({});
});

test('--help needs no database, and an import says that it needs one', async () => {
  const help = await runIngest('', ['--help']);
  expect(help.code).toBe(0);
  for (const option of ['--as-of', '--category', '--encoding', '--force', '--dry-run']) {
    expect(help.output).toContain(option);
  }
  const { code, output } = await runIngest('', ['catalog.json']);
  expect(code).toBe(1);
  expect(output).toMatch(/^DATABASE_URL must be set/);
});

test('a dry run on a new database creates no table', async () => {
  const database = await createScratchDatabase();
  const sequelize = connect(database.url);
  onTestFinished(() => sequelize.close().then(database.drop));
  catalog.write({ 'a.json': priced('a', 1000) });

  const { output } = await runIngest(database.url, ['--dry-run', catalog.path()]);
  expect(output).toContain('1 added');
  expect(await sequelize.getQueryInterface().showAllTables()).toEqual([]);
});

test('one bad file fails the command and keeps the good ones out', async () => {
  catalog.write({ 'a.json': priced('a', 1000), 'b.json': priced('b', 'free') });
  const { code, output } = await runIngest(catalog.url(), [catalog.path()]);
  expect(code).toBe(1);
  expect(output).toMatch(
    /b\.json \(premiums\), row 1: monthlyPremiumKrw "free".*\nNothing was imported/,
  );
  expect((await catalog.read()).products).toEqual([]);
});

test('an import that is killed leaves the old catalog, and the next one runs', async () => {
  await catalog.ingest({ 'c.json': priced('a', 1000) });
  const before = await catalog.read();
  catalog.write({ 'c.json': priced('ab', 2000) });

  const hold = await holdLastWrite();
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'server/src/ingest.ts', catalog.path()],
    {
      cwd: ROOT,
      env: { ...process.env, DATABASE_URL: catalog.url() },
    },
  );
  await untilWaiting(1);
  const during = await catalog.read();
  child.kill('SIGKILL');
  await once(child, 'exit');
  await hold.rollback();

  expect(during).toEqual(before);
  expect(await catalog.read()).toEqual(before);
  expect((await catalog.ingest(['c.json'])).did).toEqual({
    added: ['보험 b'],
    changed: ['보험 a'],
  });
});

test('two imports take turns, the second building on the first', async () => {
  catalog.write({ 'first.json': priced('abc', 1000), 'second.json': priced('ab', 2000) });
  const hold = await holdLastWrite();
  const first = runIngest(catalog.url(), [catalog.path('first.json')]);
  await untilWaiting(1);
  const second = runIngest(catalog.url(), [catalog.path('second.json')]);
  await untilWaiting(2);
  await hold.rollback();

  expect(await first).toMatchObject({ code: 0, output: expect.stringContaining('3 added') });
  expect((await second).output).toMatch(
    /Another import is running.*0 added, 2 changed, 1 discontinued/s,
  );
  expect((await catalog.find('a')).premiums).toEqual([premium('a', { monthlyPremiumKrw: 2000 })]);
});
