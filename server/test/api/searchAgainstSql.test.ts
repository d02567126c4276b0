import {
  REFUND_TYPES,
  RENEWAL_TYPES,
  SALES_CHANNELS,
  UNDERWRITING_TYPES,
} from '@naranhi/core/lib/catalog';
import { searchPageSchema, SORTS } from '@naranhi/core/lib/contract/products';
import { choosePrice } from '@naranhi/core/lib/price';
import fc from 'fast-check';
import { pino } from 'pino';
import { QueryTypes } from 'sequelize';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createScratchDatabase } from '../../../dev/scripts/database';
import { aProduct } from '../../../test/support/products';
import { sqlSearch, toQueryString } from '../../../test/support/sqlSearch';
import { createHttpApp } from '../../src/components/httpApp';
import { createProductRoutes } from '../../src/modules/products/routes';
import { defineCatalogModels } from '../../src/plugins/postgres/catalogModels';
import { createCatalogReader } from '../../src/plugins/postgres/catalogReader';
import { connect } from '../../src/plugins/postgres/connect';
import { migrate } from '../../src/plugins/postgres/migrate';
import { createCatalog } from '../../src/services/catalog';
import { listen } from '../../src/utils/listen';

// Few distinct values, so that ties, boundaries and undisclosed fields come up all the time.
const INSURERS = ['가온생명', '누리화재', '하늘라이프'];
const COVERAGES = [
  'cancer',
  'cancer.general',
  'cancer.hospital',
  'hospital',
  'brainHeart',
  'brainHeart.stroke',
  'brainHeart.haemorrhage',
  'brainHeart.cerebrovascular',
];
const oneOf = (values) => fc.constantFrom(...values);
const someOf = (values, minLength = 0) =>
  fc.uniqueArray(oneOf(values), { minLength, maxLength: 2 });
const seldom = (arbitrary) => fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, arbitrary);
const age = oneOf([0, 35, 36, 100]);
const gender = oneOf(['F', 'M']);
const amount = oneOf([190, 9000, 9001, 41_000, 3_000_000_000]);

const products = fc.uniqueArray(
  fc.record({
    id: fc.stringMatching(/^[a-cA-C0-2-]{1,4}$/),
    insurerName: oneOf(INSURERS),
    name: fc.stringMatching(/^[든봄숲]{1,3}$/),
    saleStatus: oneOf(['onSale', 'onSale', 'discontinued']),
    coverageTypes: someOf(COVERAGES, 1),
    renewalType: oneOf([...RENEWAL_TYPES, null]),
    refundType: oneOf([...REFUND_TYPES, null]),
    underwritingType: oneOf([...UNDERWRITING_TYPES, null]),
    salesChannels: someOf(SALES_CHANNELS),
    minAge: oneOf([null, 0, 1, 35]),
    maxAge: oneOf([null, 35, 99, 100]),
    genders: someOf(['F', 'M'], 1),
    disclosedAt: oneOf([null, '2025-12-31', '2026-01-01']),
    quotes: fc.uniqueArray(
      fc.record({
        gender,
        age,
        paymentPeriodYears: oneOf([null, 10, 20, 30]),
        monthlyPremiumKrw: amount,
      }),
      { maxLength: 16, selector: (row) => `${row.gender} ${row.age} ${row.paymentPeriodYears}` },
    ),
  }),
  { minLength: 1, maxLength: 100, size: 'max', selector: (product) => product.id },
);

const criteria = fc.record({
  age,
  gender,
  sort: oneOf(SORTS),
  limit: oneOf([3, 7, 30]),
  paymentPeriodYears: oneOf([undefined, 15, 20, 30]),
  includeDiscontinued: fc.boolean(),
  includeUndisclosed: fc.boolean(),
  coverageTypes: seldom(someOf(COVERAGES, 1)),
  renewalType: seldom(oneOf([...RENEWAL_TYPES, 'any'])),
  maxPremiumKrw: seldom(amount),
  insurerIds: seldom(someOf(INSURERS, 1)),
  refundTypes: seldom(someOf(REFUND_TYPES, 1)),
  underwritingTypes: seldom(someOf(UNDERWRITING_TYPES, 1)),
  salesChannels: seldom(someOf(SALES_CHANNELS, 1)),
  query: seldom(oneOf(['든', '봄숲', '누리 숲'])),
});

let database, sequelize, models, catalog, api;
let version = 0;

beforeAll(async () => {
  database = await createScratchDatabase();
  sequelize = connect(database.url);
  await migrate(sequelize);
  models = defineCatalogModels(sequelize);
  catalog = createCatalog(createCatalogReader(sequelize));
  const options = { logger: pino({ enabled: false }), perMinute: 1e9, trustedProxies: [] };
  api = await listen(createHttpApp([createProductRoutes(catalog)], options), {
    host: '127.0.0.1',
    port: 0,
  });
});

afterAll(async () => {
  await api.close();
  await sequelize.close();
  await database.drop();
});

async function store(details) {
  const contentHash = String(++version);
  await sequelize.query('DELETE FROM premiums; DELETE FROM products');
  await models.Product.bulkCreate(details.map(({ product }) => ({ ...product, contentHash })));
  await models.Premium.bulkCreate(details.flatMap(({ premiums }) => premiums));
  await models.CatalogState.upsert({ id: 1, version: contentHash, updatedAt: new Date() });
  await catalog.refresh();
}

function bySql(query) {
  const { sql, bind } = sqlSearch(query);
  return sequelize.query(sql, { bind, type: QueryTypes.SELECT });
}

async function page(query, cursor?) {
  const response = await fetch(`${api.url}/products?${toQueryString({ ...query, cursor })}`);
  return searchPageSchema.parse(await response.json());
}

async function itemsFrom(first, query) {
  const items = [...first.items];
  for (let { nextCursor } = first; nextCursor;) {
    const next = await page(query, nextCursor);
    items.push(...next.items);
    nextCursor = next.nextCursor;
  }
  return items;
}

test('count, order, premiums and hidden counts are those of the SQL query, across all pages', async () => {
  const searches = fc.array(criteria, { minLength: 25, maxLength: 25 });
  await fc.assert(
    fc.asyncProperty(products, searches, async (fields, queries) => {
      const details = fields.map(aProduct);
      await store(details);
      for (const query of queries) {
        const expected = await bySql(query);
        const first = await page(query);
        const items = await itemsFrom(first, query);
        expect(first.count).toBe(expected.length);
        expect(items.map((item) => [item.id, item.monthlyPremiumKrw])).toEqual(
          expected.map((row) => [row.id, row.premium]),
        );

        const gainedBy = async (change) =>
          (await bySql({ ...query, ...change })).length - first.count;
        const { age, gender, saleStatus = 0, ...optional } = first.hidden.byFilter;
        expect(saleStatus).toBe(await gainedBy({ includeDiscontinued: true }));
        expect(first.hidden.undisclosed).toBe(await gainedBy({ includeUndisclosed: true }));
        for (const [name, hides] of Object.entries(optional)) {
          expect(hides).toBe(await gainedBy({ [name]: undefined }));
        }

        // Detail, Saved and Compare choose from all of a product's rows, and must agree with the list.
        for (const item of items) {
          const { product, premiums } = details.find((detail) => detail.product.id === item.id);
          expect(item).toMatchObject(
            JSON.parse(JSON.stringify(choosePrice(product, premiums, query))),
          );
        }
      }
    }),
    { numRuns: 16, endOnFailure: true },
  );
});

test('an import in mid-scroll repeats and drops no unchanged product', async () => {
  await fc.assert(
    fc.asyncProperty(
      products,
      products,
      criteria,
      async (before, others, { age, gender, sort }) => {
        const query = { age, gender, sort, limit: 5 };
        await store(before.map(aProduct));
        const first = await page(query);
        const unchanged = before.filter((_, position) => position % 3 > 0);
        const isUnchanged = ({ id }) => unchanged.some((product) => product.id === id);
        const expected = (await bySql(query)).filter(isUnchanged);

        await store([...unchanged, ...others.filter((other) => !isUnchanged(other))].map(aProduct));
        const seen = (await itemsFrom(first, query)).filter(isUnchanged);
        expect(seen.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
      },
    ),
    { numRuns: 25, endOnFailure: true },
  );
});
