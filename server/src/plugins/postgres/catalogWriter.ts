import { randomUUID } from 'node:crypto';
import { QueryTypes, type Sequelize, type Transaction } from 'sequelize';
import type { Change, Entry } from '../../lib/import/refresh/entry';
import type { CatalogTransaction, CatalogWriter } from '../../lib/ports/catalogWriter';
import { batches } from '../../utils/batches';
import { CATALOG_STATE_ID, defineCatalogModels, type CatalogModels } from './catalogModels';
import { insertRows } from './insertRows';

const PRODUCTS_PER_BATCH = 200;
const IMPORT_LOCK = `hashtext('naranhi.import')`;

async function readEntries(models: CatalogModels, transaction: Transaction): Promise<Entry[]> {
  const products = await models.Product.findAll({ raw: true, transaction });
  const origins = await models.Origin.findAll({ raw: true, transaction });
  const byId = new Map(origins.map(({ productId, ...origin }) => [productId, origin]));
  return products.flatMap(({ policy, contentHash, updatedAt, ...product }) => {
    const origin = byId.get(product.id);
    return origin ? { product, policy, origin } : [];
  });
}

async function writeBatch(
  { Product, Origin, Premium, Coverage }: CatalogModels,
  changes: Change[],
  updatedAt: Date,
  transaction: Transaction,
): Promise<void> {
  const products = changes
    .filter(({ kind }) => kind !== 'origin')
    .map(({ product, policy, contentHash }) => ({ ...product, policy, contentHash, updatedAt }));
  const origins = changes.map(({ product, origin }) => ({ productId: product.id, ...origin }));
  const premiums = changes.flatMap(({ product, premiums }) =>
    (premiums?.() ?? []).map((quote) => ({
      productId: product.id,
      gender: quote.gender,
      age: quote.age,
      paymentPeriodYears: quote.paymentPeriodYears,
      monthlyPremiumKrw: String(quote.monthlyPremiumKrw),
      basis: quote.basis ?? null,
    })),
  );
  const coverages = changes.flatMap(({ product, coverages = [] }) =>
    coverages.map((coverage, position) => ({
      ...coverage,
      productId: product.id,
      position,
      amountKrw: coverage.amountKrw?.toString() ?? null,
    })),
  );
  const replacing = (rows: 'premiums' | 'coverages'): { productId: string[] } => ({
    productId: changes
      .filter((change) => change.kind !== 'added' && change[rows])
      .map(({ product }) => product.id),
  });

  await insertRows(Product, products, transaction);
  await insertRows(Origin, origins, transaction);
  await Premium.destroy({ where: replacing('premiums'), transaction });
  await insertRows(Premium, premiums, transaction);
  await Coverage.destroy({ where: replacing('coverages'), transaction });
  await insertRows(Coverage, coverages, transaction);
}

function openCatalog(
  sequelize: Sequelize,
  models: CatalogModels,
  transaction: Transaction,
): CatalogTransaction {
  return {
    readEntries: () => readEntries(models, transaction),
    readSlices: () => models.Slice.findAll({ raw: true, transaction }),
    writeSlices: (slices) => insertRows(models.Slice, slices, transaction),
    async writeChanges(changes, onProgress) {
      const updatedAt = new Date();
      let done = 0;
      for (const batch of batches(changes, PRODUCTS_PER_BATCH)) {
        await writeBatch(models, batch, updatedAt, transaction);
        done += batch.length;
        onProgress(done);
      }
      // Servers reload at once, and without statistics PostgreSQL scans whole tables for them.
      if (changes.length > PRODUCTS_PER_BATCH) {
        await sequelize.query(
          'ANALYZE products (id), premiums (product_id), coverages (product_id)',
          { transaction },
        );
      }
      if (changes.some(({ kind }) => kind !== 'origin')) {
        const state = { id: CATALOG_STATE_ID, version: randomUUID(), updatedAt };
        await insertRows(models.CatalogState, [state], transaction);
      }
    },
  };
}

export function createCatalogWriter(sequelize: Sequelize): CatalogWriter {
  const models = defineCatalogModels(sequelize);
  return {
    exclusively: (work, progress) =>
      sequelize.transaction(async (transaction) => {
        // The transaction sits idle while policies are fetched, which some hosts put a limit on.
        await sequelize.query('SET LOCAL idle_in_transaction_session_timeout = 0', { transaction });
        const [lock] = await sequelize.query<{ taken: boolean }>(
          `SELECT pg_try_advisory_xact_lock(${IMPORT_LOCK}) AS taken`,
          { type: QueryTypes.SELECT, transaction },
        );
        if (!lock?.taken) {
          progress.say('Another import is running. Waiting for it to finish…');
          await sequelize.query(`SELECT pg_advisory_xact_lock(${IMPORT_LOCK})`, { transaction });
        }
        return work(openCatalog(sequelize, models, transaction));
      }),
  };
}
