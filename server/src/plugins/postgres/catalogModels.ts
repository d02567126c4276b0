import type { CoverageItem, PremiumBasis, PremiumRow, Product } from '@naranhi/core/lib/catalog';
import { DataTypes, type Model, type ModelStatic, type Sequelize } from 'sequelize';
import type { Origin } from '../../lib/import/refresh/entry';
import type { Slice } from '../../lib/import/refresh/slices';

const { ARRAY, BIGINT, BOOLEAN, DATE, DATEONLY, INTEGER, JSONB, SMALLINT, TEXT } = DataTypes;

/** The id of the only row in `catalog_state`, which is absent before the first import. */
export const CATALOG_STATE_ID = 1;

interface CatalogStateRecord {
  id: number;
  version: string;
  updatedAt: Date;
}

interface ProductRecord extends Omit<Product, 'updatedAt'> {
  contentHash: string;
  updatedAt: Date;
}

interface PremiumRecord extends Omit<PremiumRow, 'monthlyPremiumKrw' | 'basis'> {
  /** PostgreSQL's BIGINT arrives as text. */
  monthlyPremiumKrw: string;
  basis: PremiumBasis | null;
}

interface CoverageRecord extends Omit<CoverageItem, 'amountKrw'> {
  /** The source's order, from 0. */
  position: number;
  /** PostgreSQL's BIGINT arrives as text. */
  amountKrw: string | null;
}

type Table<Row extends object> = ModelStatic<Model<Row> & Row>;

export interface CatalogModels {
  CatalogState: Table<CatalogStateRecord>;
  Product: Table<ProductRecord>;
  Premium: Table<PremiumRecord>;
  Coverage: Table<CoverageRecord>;
  Origin: Table<Origin & { productId: string }>;
  Slice: Table<Slice>;
}

export function defineCatalogModels(sequelize: Sequelize): CatalogModels {
  const CatalogState: CatalogModels['CatalogState'] = sequelize.define(
    'CatalogState',
    { id: { type: SMALLINT, primaryKey: true }, version: TEXT, updatedAt: DATE },
    { tableName: 'catalog_state' },
  );
  const Product: CatalogModels['Product'] = sequelize.define(
    'Product',
    {
      id: { type: TEXT, primaryKey: true },
      insurerId: TEXT,
      insurerName: TEXT,
      name: TEXT,
      productCode: TEXT,
      saleStatus: TEXT,
      coverageTypes: ARRAY(TEXT),
      optionalCoverageTypes: ARRAY(TEXT),
      renewalType: TEXT,
      renewalCycleYears: SMALLINT,
      paymentPeriods: ARRAY(SMALLINT),
      minAge: SMALLINT,
      maxAge: SMALLINT,
      genders: ARRAY(TEXT),
      disclosedAt: DATEONLY,
      refundType: TEXT,
      underwritingType: TEXT,
      salesChannels: ARRAY(TEXT),
      source: TEXT,
      disclosureUrl: TEXT,
      policyDocUrl: TEXT,
      policy: JSONB,
      basis: JSONB,
      referencePremiums: JSONB,
      priceIndex: JSONB,
      sourceNote: TEXT,
      contentHash: TEXT,
      updatedAt: DATE,
    },
    { tableName: 'products' },
  );
  const Premium: CatalogModels['Premium'] = sequelize.define(
    'Premium',
    {
      productId: TEXT,
      gender: TEXT,
      age: SMALLINT,
      paymentPeriodYears: SMALLINT,
      monthlyPremiumKrw: BIGINT,
      basis: JSONB,
    },
    { tableName: 'premiums' },
  );
  Premium.removeAttribute('id');
  const Coverage: CatalogModels['Coverage'] = sequelize.define(
    'Coverage',
    {
      productId: { type: TEXT, primaryKey: true },
      position: { type: INTEGER, primaryKey: true },
      name: TEXT,
      category: TEXT,
      amountKrw: BIGINT,
      amountText: TEXT,
      note: TEXT,
      optional: BOOLEAN,
    },
    { tableName: 'coverages' },
  );
  const Origin: CatalogModels['Origin'] = sequelize.define(
    'Origin',
    {
      productId: { type: TEXT, primaryKey: true },
      catalogId: TEXT,
      download: JSONB,
      corrections: JSONB,
      policyFile: JSONB,
      premiumsHash: TEXT,
      coveragesHash: TEXT,
    },
    { tableName: 'product_origins' },
  );
  const Slice: CatalogModels['Slice'] = sequelize.define(
    'Slice',
    { key: { type: TEXT, primaryKey: true }, asOf: DATEONLY, drafts: JSONB },
    { tableName: 'download_slices' },
  );
  return { CatalogState, Product, Premium, Coverage, Origin, Slice };
}
