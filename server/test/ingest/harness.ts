import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { utils, write } from '@e965/xlsx';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createScratchDatabase } from '../../../dev/scripts/database';
import { formatFailure } from '../../src/modules/ingest/report';
import { readFile } from '../../src/plugins/formats/readFile';
import { createWorkbookWriter } from '../../src/plugins/formats/writeWorkbook';
import { createInputFiles } from '../../src/plugins/inputFiles';
import { createPolicyFetcher } from '../../src/plugins/policyFetcher';
import { createCatalogReader } from '../../src/plugins/postgres/catalogReader';
import { createCatalogWriter } from '../../src/plugins/postgres/catalogWriter';
import { connect } from '../../src/plugins/postgres/connect';
import { migrate } from '../../src/plugins/postgres/migrate';
import { createPolicyStore } from '../../src/plugins/postgres/policyStore';
import { exportCatalog } from '../../src/services/exportCatalog';
import { importCatalog } from '../../src/services/importCatalog';
import { damoaRows, kliaHtml, workbook } from '../sources/downloads';

const progress = { show() {}, say() {}, stop() {} };

/** Reading PDFs has tests of its own; here any `pdf()` is one page of text. */
const text = '회사는 약정한 보험금을 지급합니다. '.repeat(40);
const chunks = [{ clause: 1, kind: 'article', part: '주계약', heading: '제1조', page: 1, text }];
const extractor = { concurrency: 1, extract: async () => ({ pageCount: 1, chunks }) };
export const pdf = (edition) => `%PDF-1.7\n% ${edition}\nstartxref\n0\n%%EOF\n`;

export const product = (id, fields = {}) => ({
  id,
  insurerName: '가람생명',
  name: `보험 ${id}`,
  coverageTypes: ['cancer'],
  disclosureUrl: 'https://example.com/disclosure',
  ...fields,
});

export const premium = (productId, fields = {}) => ({
  productId,
  gender: 'M',
  age: 40,
  paymentPeriodYears: 20,
  monthlyPremiumKrw: 12_300,
  ...fields,
});

/** A 생명보험협회 download. Each product is a name, or `insurer/name`. */
export const klia = (...names) =>
  kliaHtml(
    names.map((full) => {
      const [name, insurer] = full.split('/').reverse();
      return { name, insurer };
    }),
  );

/** A 보험다모아 download of `{name: premium}`. */
export const damoa = (gender, age, quotes, sum = '1억원') =>
  workbook(
    damoaRows(
      Object.entries(quotes).map(([name, amount]) => [name, '사망보험금', sum, amount, '20년납']),
      { gender, age },
    ),
  );

export function sheets(byName, merges = {}) {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(byName)) {
    const sheet = utils.aoa_to_sheet(rows);
    sheet['!merges'] = (merges[name] ?? []).map(utils.decode_range);
    utils.book_append_sheet(book, sheet, name);
  }
  return write(book, { type: 'buffer', bookType: 'xlsx' });
}

/** Gives each test an empty catalog on PostgreSQL, and a folder that paths start from. */
export function useCatalog() {
  const folder = mkdtempSync(join(tmpdir(), 'naranhi-ingest-'));
  let database;
  let sequelize;

  beforeAll(async () => {
    database = await createScratchDatabase();
    sequelize = connect(database.url);
    await migrate(sequelize);
  });
  beforeEach(() => catalog.reset());
  afterAll(async () => {
    await sequelize.close();
    await database.drop();
    rmSync(folder, { recursive: true, force: true });
  });

  const catalog = {
    path: (name = '') => join(folder, name),
    url: () => database.url,
    sequelize: () => sequelize,

    async reset() {
      const tables = 'catalog_state premiums coverages product_origins products download_slices';
      for (const table of [...tables.split(' '), 'policy_documents']) {
        await sequelize.query(`DELETE FROM ${table}`);
      }
      rmSync(folder, { recursive: true, force: true });
      mkdirSync(folder);
    },

    /** Writes `{path: content}`, objects as JSON. Returns the paths. */
    write(files) {
      for (const [name, content] of Object.entries(files)) {
        const isRaw = typeof content === 'string' || Buffer.isBuffer(content);
        mkdirSync(dirname(catalog.path(name)), { recursive: true });
        writeFileSync(catalog.path(name), isRaw ? content : JSON.stringify(content));
      }
      return Object.keys(files);
    },

    /** Takes paths, or files to write first. Adds the products' names by kind of change. */
    async ingest(files, options = {}) {
      const paths = Array.isArray(files) ? files : catalog.write(files);
      const outcome = await importCatalog(paths, options, {
        inputFiles: createInputFiles(folder),
        readFile,
        progress,
        catalog: createCatalogWriter(sequelize),
        policies: {
          store: createPolicyStore(sequelize),
          fetcher: {
            ...createPolicyFetcher({ allowPrivateHosts: false }),
            download: async (url) => Buffer.from(pdf(url)),
          },
          extractor,
        },
      });
      const did = {};
      for (const { kind, product } of outcome.changes) (did[kind] ??= []).push(product.name);
      return { ...outcome, did };
    },

    /** What the operator is told of an import that must fail. */
    refusal: (files, options) =>
      catalog.ingest(files, options).then(() => 'The import went through.', formatFailure),

    export: (name) =>
      exportCatalog({
        catalog: createCatalogWriter(sequelize),
        reader: createCatalogReader(sequelize),
        writeWorkbook: createWorkbookWriter(catalog.path(name), false),
        progress,
      }),

    /** The catalog as a server reads it, in a fixed order. */
    read: () =>
      createCatalogReader(sequelize).withSnapshot(async ({ readDetails, ...snapshot }) => {
        const products = snapshot.products.sort((a, b) => a.id.localeCompare(b.id));
        const details = await readDetails(products.map(({ id }) => id));
        const order = (row) => `${row.gender}${100 + row.age}${row.paymentPeriodYears}`;
        details.sort((a, b) => a.product.id.localeCompare(b.product.id));
        for (const { premiums } of details)
          premiums.sort((a, b) => order(a).localeCompare(order(b)));
        return { ...snapshot, details };
      }),

    /** One product's fields, premiums and coverages, by id or name. */
    async find(key) {
      const { details } = await catalog.read();
      const found = details.find(({ product }) => product.id === key || product.name === key);
      return found && { ...found.product, premiums: found.premiums, coverages: found.coverages };
    },
  };
  return catalog;
}
