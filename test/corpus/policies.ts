import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAIN_CONTRACT, type Citation } from '@naranhi/core/lib/contract/policy';
import { createScratchDatabase } from '../../dev/scripts/database';
import { ingest, startServer } from '../support/processes';

/** The regulator's standard terms alone have more articles than this. */
const MIN_ARTICLES = 30;

export async function check(dataDir: string): Promise<void> {
  const folder = join(dataDir, 'policies');
  const { products } = JSON.parse(await readFile(join(folder, 'catalog.json'), 'utf8'));
  const database = await createScratchDatabase('corpus');
  try {
    await ingest(database.url, [folder]);
    const server = await startServer({ databaseUrl: database.url });
    try {
      for (const { id, policyFile } of products) {
        await checkPolicy(id, `${server.url}/products/${id}`, join(folder, policyFile));
      }
    } finally {
      await server.stop();
    }
  } finally {
    await database.drop();
  }
  console.log(`${products.length} policies imported, with their main articles in sequence`);
}

async function checkPolicy(id: string, url: string, file: string) {
  const { policy } = (await (await fetch(url)).json()).product;
  assert.equal(policy.status, 'ready', `${id} is ${policy.status}`);
  const served = Buffer.from(await (await fetch(`${url}/policy`)).arrayBuffer());
  assert.ok(served.equals(await readFile(file)), `${id}: the PDF served is not the file`);

  const clauses: Citation[] = (await (await fetch(`${url}/clauses`)).json()).clauses;
  const lengths = mainContractLengths(id, clauses);
  assert.ok(
    lengths.length && lengths.every((length) => length >= MIN_ARTICLES),
    `${id}: main contracts of [${lengths}] articles`,
  );
  console.log(
    `${id}: ${policy.pageCount} pages, ${clauses.length} clauses, main articles ${lengths.map((length) => `1–${length}`).join(' and ')}`,
  );
}

/** Fails at a missing article. Articles that are repeated for each cover step back, and may. */
function mainContractLengths(id: string, clauses: Citation[]) {
  const lengths: number[] = [];
  for (const { part, heading, page } of clauses) {
    const number = Number(/^제(\d+)조\(/.exec(heading)?.[1]);
    if (part !== MAIN_CONTRACT || !number) continue;
    const last = number === 1 ? 0 : (lengths.pop() ?? 0);
    const repeatsForCover = number <= last && heading.endsWith(']');
    assert.ok(
      number === last + 1 || repeatsForCover,
      `${id}: ${heading} on page ${page} follows 제${last}조`,
    );
    lengths.push(number);
  }
  return lengths;
}
