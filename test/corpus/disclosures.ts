import { GENDERS, productDetailSchema, type ProductDetail } from '@naranhi/core/lib/catalog';
import { searchPageSchema, type SearchItem } from '@naranhi/core/lib/contract/products';
import { resolveInsurer } from '@naranhi/core/lib/insurers';
import { fold } from '@naranhi/core/utils/text';
import { kliaFormat } from '@naranhi/server/plugins/formats/klia';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createScratchDatabase } from '../../dev/scripts/database';
import { ingest, startServer } from '../support/processes';

const MIN_SHARE = 0.9;

async function get(url: string) {
  const response = await fetch(url);
  assert.equal(response.status, 200, url);
  return response.json();
}

async function search(api: string, filters: Record<string, string>): Promise<SearchItem[]> {
  const query = new URLSearchParams({ ...filters, limit: '100' });
  const { items, nextCursor } = searchPageSchema.parse(await get(`${api}/products?${query}`));
  return nextCursor
    ? [...items, ...(await search(api, { ...filters, cursor: nextCursor }))]
    : items;
}

/** Every product as the API serves it, found by its insurer's name. */
async function readCatalog(api: string) {
  const meta = await get(`${api}/meta`);
  const details: ProductDetail[] = [];
  for (const { id, name } of meta.insurers) {
    for (const item of await search(api, { query: name, insurerIds: id })) {
      details.push(productDetailSchema.parse(await get(`${api}/products/${item.id}`)));
    }
  }
  assert.equal(details.length, meta.productCount);
  return { meta, details };
}

async function importAndServe<T>(
  databaseUrl: string,
  folder: string,
  use: (api: string) => Promise<T>,
) {
  await ingest(databaseUrl, [folder]);
  const server = await startServer({ databaseUrl });
  try {
    return await use(server.url);
  } finally {
    await server.stop();
  }
}

async function checkDamoa(api: string) {
  const { details } = await readCatalog(api);
  assert.equal(details.length, 52);

  const expected = [
    { age: '35', gender: 'F', count: 51, sum: 865_106 },
    { age: '40', gender: 'M', count: 52, sum: 1_272_367 },
  ];
  for (const { age, gender, ...totals } of expected) {
    const items = await search(api, { age, gender });
    const prices = items.flatMap(({ monthlyPremiumKrw }) => monthlyPremiumKrw ?? []);
    const sum = prices.reduce((total, price) => total + price, 0);
    console.log(`보험다모아, ${gender} ${age}: ${prices.length} of 52 plans priced, ${sum} won`);
    assert.deepEqual({ count: prices.length, sum }, totals);
  }

  assert.equal(details.flatMap(({ premiums }) => premiums).length, 4234, 'quotes above zero');
  assert.equal(new Set(details.map(({ product }) => product.name)).size, 52, 'distinct names');
  const stored = JSON.stringify(details);
  assert.doesNotMatch(
    stored,
    /https?:\/\/(?!e-insmarket\.or\.kr\/)|\b\d{4}-\d{4}\b/,
    'sales contact',
  );
  assert.doesNotMatch(stored, /남자,? 40세/, "a note's example person");
}

function checkLabels(dataDir: string, details: ProductDetail[]) {
  const lines = readFileSync(join(dataDir, 'klia-labels.jsonl'), 'utf8').trim().split('\n');
  const labels = lines.map((line) => JSON.parse(line));
  // One name can be in two categories, so a label's file tells which product it means.
  const idsByFile = new Map(
    [...new Set<string>(labels.map(({ file }) => file))].map((name) => {
      const bytes = readFileSync(join(dataDir, 'disclosures/klia', name));
      const { drafts } = kliaFormat.read({ label: name, name, bytes }, {})!;
      return [name, new Set(drafts.map(({ product }) => product.id))];
    }),
  );

  const tally = { monthly: 0, found: 0, ranges: 0, wrong: [] as string[] };
  for (const label of labels) {
    const detail = details.find(
      ({ product }) =>
        idsByFile.get(label.file)!.has(product.id) &&
        product.insurerId === resolveInsurer(label.insurer).insurerId &&
        fold(product.name) === fold(label.name),
    );
    assert.ok(detail, `${label.name} was not imported`);
    const { product, premiums } = detail;
    if (product.minAge === label.minAge && product.maxAge === label.maxAge) tally.ranges++;

    for (const gender of GENDERS) {
      const [age, won] = [label.referenceAge[gender], label.premium[gender]];
      const monthly =
        label.cycle === 'monthly' && label.currency === 'KRW' && age !== null && won > 0;
      if (monthly) tally.monthly++;
      for (const row of premiums.filter((premium) => premium.gender === gender)) {
        if (monthly && row.age === age && row.monthlyPremiumKrw === won) tally.found++;
        else tally.wrong.push(`${label.name} (${gender})`);
      }
    }
  }

  console.log(`생명보험협회, ${labels.length} labelled products:`);
  console.log(`  wrong monthly premiums: ${tally.wrong.length}`);
  console.log(`  monthly premiums found: ${tally.found} of ${tally.monthly}`);
  console.log(`  entry ranges right: ${tally.ranges} of ${labels.length}`);
  assert.deepEqual(tally.wrong, []);
  assert.ok(tally.found >= MIN_SHARE * tally.monthly, 'too few monthly premiums found');
  assert.ok(tally.ranges >= MIN_SHARE * labels.length, 'too few entry ranges right');
}

export async function check(dataDir: string): Promise<void> {
  const folder = join(dataDir, 'disclosures');
  const database = await createScratchDatabase();
  try {
    await importAndServe(database.url, join(folder, 'damoa'), checkDamoa);

    const catalog = await importAndServe(database.url, folder, readCatalog);
    const priced = catalog.details.filter(({ premiums }) => premiums.length > 0);
    console.log(
      `Both sources: ${catalog.details.length} products, ${priced.length} with a monthly premium`,
    );
    assert.equal(catalog.details.length, 1032);
    checkLabels(dataDir, catalog.details);

    assert.deepEqual(await importAndServe(database.url, folder, readCatalog), catalog);
    console.log('A second import changed nothing.');
  } finally {
    await database.drop();
  }
}
