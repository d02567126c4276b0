import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createScratchDatabase } from '../../dev/scripts/database';
import { ingest, ROOT } from '../support/processes';

/** One journey needs a discontinued product with a policy, and the corpus has none. */
async function discontinueFirstProduct(databaseUrl: string, policyDirectory: string) {
  const catalog = JSON.parse(await readFile(join(policyDirectory, 'catalog.json'), 'utf8'));
  const [product] = catalog.products;
  const products = [{ ...product, saleStatus: 'discontinued', policyFile: 'policy.pdf' }];
  const tempDirectory = await mkdtemp(join(tmpdir(), 'naranhi-journeys-'));
  const catalogFile = join(tempDirectory, 'catalog.json');
  try {
    await copyFile(join(policyDirectory, product.policyFile), join(tempDirectory, 'policy.pdf'));
    await writeFile(catalogFile, JSON.stringify({ products }));
    await ingest(databaseUrl, [catalogFile]);
  } finally {
    await rm(tempDirectory, { recursive: true });
  }
}

/** Runs test/browser/journeys on the disclosures and policies in `dataDirectory`. */
export async function check(dataDirectory: string): Promise<void> {
  const policyDirectory = join(dataDirectory, 'policies');
  const database = await createScratchDatabase('corpus');
  try {
    await ingest(database.url, [join(dataDirectory, 'disclosures'), policyDirectory]);
    await discontinueFirstProduct(database.url, policyDirectory);
    const playwright = spawn('npm', ['run', 'test:browser', '--', 'test/browser/journeys'], {
      cwd: ROOT,
      stdio: 'inherit',
      env: { ...process.env, TEST_DATABASE_URL: database.url },
    });
    const [exitCode] = await once(playwright, 'close');
    assert.equal(exitCode, 0, `Playwright exited with code ${exitCode} on the real catalog`);
  } finally {
    await database.drop();
  }
}
