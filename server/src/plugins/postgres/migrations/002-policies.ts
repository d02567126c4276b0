import { DataTypes } from 'sequelize';
import type { Migration } from './migration';

const { BLOB, INTEGER, TEXT } = DataTypes;

export const createPolicies: Migration = {
  name: '002-policies',
  async up({ context: { queryInterface, transaction } }) {
    await queryInterface.createTable(
      'policy_documents',
      {
        version: { type: TEXT, primaryKey: true },
        page_count: { type: INTEGER, allowNull: false },
        pdf: { type: BLOB, allowNull: false },
      },
      { transaction },
    );
  },
};
