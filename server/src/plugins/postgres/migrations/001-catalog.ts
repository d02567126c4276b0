import { DataTypes } from 'sequelize';
import type { Migration } from './migration';

const { ARRAY, BIGINT, BOOLEAN, DATE, DATEONLY, INTEGER, JSONB, SMALLINT, TEXT } = DataTypes;

export const createCatalog: Migration = {
  name: '001-catalog',
  async up({ context: { queryInterface, transaction } }) {
    const options = { transaction };
    await queryInterface.createTable(
      'catalog_state',
      {
        id: { type: SMALLINT, primaryKey: true },
        version: { type: TEXT, allowNull: false },
        updated_at: { type: DATE, allowNull: false },
      },
      options,
    );
    await queryInterface.createTable(
      'products',
      {
        id: { type: TEXT, primaryKey: true },
        insurer_id: { type: TEXT, allowNull: false },
        insurer_name: { type: TEXT, allowNull: false },
        name: { type: TEXT, allowNull: false },
        product_code: TEXT,
        sale_status: { type: TEXT, allowNull: false },
        coverage_types: { type: ARRAY(TEXT), allowNull: false },
        optional_coverage_types: { type: ARRAY(TEXT), allowNull: false },
        renewal_type: TEXT,
        renewal_cycle_years: SMALLINT,
        payment_periods: { type: ARRAY(SMALLINT), allowNull: false },
        min_age: SMALLINT,
        max_age: SMALLINT,
        genders: { type: ARRAY(TEXT), allowNull: false },
        disclosed_at: DATEONLY,
        refund_type: TEXT,
        underwriting_type: TEXT,
        sales_channels: { type: ARRAY(TEXT), allowNull: false },
        source: { type: TEXT, allowNull: false },
        disclosure_url: { type: TEXT, allowNull: false },
        policy_doc_url: TEXT,
        policy: { type: JSONB, allowNull: false },
        basis: { type: JSONB, allowNull: false },
        reference_premiums: { type: JSONB, allowNull: false },
        price_index: JSONB,
        source_note: TEXT,
        content_hash: { type: TEXT, allowNull: false },
        updated_at: { type: DATE, allowNull: false },
      },
      options,
    );
    // No foreign key: products are never deleted, and checking millions of rows slows an import.
    await queryInterface.createTable(
      'premiums',
      {
        product_id: { type: TEXT, allowNull: false },
        gender: { type: TEXT, allowNull: false },
        age: { type: SMALLINT, allowNull: false },
        payment_period_years: SMALLINT,
        monthly_premium_krw: { type: BIGINT, allowNull: false },
        basis: JSONB,
      },
      options,
    );
    await queryInterface.addIndex('premiums', ['product_id'], options);
    await queryInterface.createTable(
      'coverages',
      {
        product_id: { type: TEXT, primaryKey: true, references: { model: 'products' } },
        position: { type: INTEGER, primaryKey: true },
        name: { type: TEXT, allowNull: false },
        category: TEXT,
        amount_krw: BIGINT,
        amount_text: TEXT,
        note: TEXT,
        optional: { type: BOOLEAN, allowNull: false },
      },
      options,
    );
    // The rest is the import's own memory, which no server reads.
    await queryInterface.createTable(
      'product_origins',
      {
        product_id: { type: TEXT, primaryKey: true, references: { model: 'products' } },
        catalog_id: TEXT,
        download: JSONB,
        corrections: { type: JSONB, allowNull: false },
        policy_file: JSONB,
        premiums_hash: { type: TEXT, allowNull: false },
        coverages_hash: { type: TEXT, allowNull: false },
      },
      options,
    );
    await queryInterface.createTable(
      'download_slices',
      {
        key: { type: TEXT, primaryKey: true },
        as_of: DATEONLY,
        drafts: { type: JSONB, allowNull: false },
      },
      options,
    );
  },
};
