import { DataTypes } from 'sequelize';
import type { Migration } from './migration';

const { BLOB, INTEGER, JSON, SMALLINT, TEXT } = DataTypes;

export const createPolicies: Migration = {
  name: '002-policies',
  async up({ context: { queryInterface, transaction } }) {
    await queryInterface.createTable(
      'policy_documents',
      {
        version: { type: TEXT, primaryKey: true },
        page_count: { type: INTEGER, allowNull: false },
        pdf: { type: BLOB, allowNull: false },
        chunk_format: { type: SMALLINT, allowNull: false },
        // Always read and written whole, so one value and not a row each.
        chunks: { type: JSON, allowNull: false },
      },
      { transaction },
    );
    // A PDF is compressed already, and PostgreSQL would spend time trying again.
    await queryInterface.sequelize.query(
      'ALTER TABLE policy_documents ALTER COLUMN pdf SET STORAGE EXTERNAL',
      { transaction },
    );
  },
};
