import type { QueryInterface, Transaction } from 'sequelize';
import type { RunnableMigration } from 'umzug';

export interface MigrationContext {
  queryInterface: QueryInterface;
  transaction: Transaction;
}

export type Migration = RunnableMigration<MigrationContext>;
