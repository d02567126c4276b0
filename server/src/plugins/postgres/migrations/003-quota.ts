import { DataTypes } from 'sequelize';
import type { Migration } from './migration';

export const createQuota: Migration = {
  name: '003-quota',
  async up({ context: { queryInterface, transaction } }) {
    await queryInterface.createTable(
      'quota_usage',
      {
        date_kst: { type: DataTypes.DATEONLY, primaryKey: true },
        install_id: { type: DataTypes.UUID, primaryKey: true },
        count: { type: DataTypes.SMALLINT, allowNull: false },
        // Request hash to the time at which its hold lapses: "infinity" once answered.
        claims: { type: DataTypes.JSONB, allowNull: false },
      },
      { transaction },
    );
  },
};
