import {
  productSchema,
  type Gender,
  type PremiumBasis,
  type ProductDetail,
} from '@naranhi/core/lib/catalog';
import { QueryTypes, Transaction, type Sequelize } from 'sequelize';
import type { CatalogReader } from '../../lib/ports/catalogReader';
import { CATALOG_STATE_ID, defineCatalogModels } from './catalogModels';

const NO_CATALOG = 'none';

// One row a product, a JSON array a column: several times quicker to read than a row a premium.
const PREMIUM_COLUMNS = `
  SELECT product_id AS "productId",
    to_json(array_agg(gender)) AS genders,
    to_json(array_agg(age)) AS ages,
    to_json(array_agg(payment_period_years)) AS periods,
    to_json(array_agg(monthly_premium_krw)) AS amounts,
    to_json(array_agg(basis)) AS bases
  FROM premiums WHERE product_id = ANY($ids) GROUP BY product_id`;

interface PremiumColumns {
  productId: string;
  genders: Gender[];
  ages: number[];
  periods: (number | null)[];
  amounts: number[];
  bases: (PremiumBasis | null)[];
}

export function createCatalogReader(sequelize: Sequelize): CatalogReader {
  const { CatalogState, Product, Coverage } = defineCatalogModels(sequelize);

  async function readDetails(ids: string[], transaction: Transaction): Promise<ProductDetail[]> {
    const options = { transaction, raw: true };
    const details = new Map<string, ProductDetail>();
    for (const row of await Product.findAll({ where: { id: ids }, ...options })) {
      // The schema lists the outgoing fields, which leaves the import's bookkeeping behind.
      const product = productSchema.parse({ ...row, updatedAt: row.updatedAt.toISOString() });
      details.set(product.id, { product, premiums: [], coverages: [] });
    }

    const coverages = await Coverage.findAll({
      where: { productId: ids },
      order: ['position'],
      ...options,
    });
    for (const { productId, name, category, amountKrw, amountText, note, optional } of coverages) {
      details.get(productId)!.coverages.push({
        productId,
        name,
        category,
        amountKrw: amountKrw === null ? null : Number(amountKrw),
        amountText,
        note,
        optional,
      });
    }

    const premiums = await sequelize.query<PremiumColumns>(PREMIUM_COLUMNS, {
      bind: { ids },
      type: QueryTypes.SELECT,
      transaction,
    });
    for (const { productId, genders, ages, periods, amounts, bases } of premiums) {
      details.get(productId)!.premiums = genders.map((gender, row) => ({
        productId,
        gender,
        age: ages[row]!,
        paymentPeriodYears: periods[row] ?? null,
        monthlyPremiumKrw: amounts[row]!,
        basis: bases[row] ?? undefined,
      }));
    }
    return [...details.values()];
  }

  return {
    async currentVersion() {
      return (await CatalogState.findByPk(CATALOG_STATE_ID))?.version ?? NO_CATALOG;
    },
    withSnapshot(read) {
      const isolationLevel = Transaction.ISOLATION_LEVELS.REPEATABLE_READ;
      return sequelize.transaction({ isolationLevel }, async (transaction) => {
        const state = await CatalogState.findByPk(CATALOG_STATE_ID, { transaction });
        return read({
          version: state?.version ?? NO_CATALOG,
          updatedAt: state?.updatedAt.toISOString() ?? null,
          products: await Product.findAll({
            attributes: ['id', 'contentHash'],
            raw: true,
            transaction,
          }),
          readDetails: (ids) => readDetails(ids, transaction),
        });
      });
    },
  };
}
