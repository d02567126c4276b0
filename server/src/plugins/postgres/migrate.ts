import { QueryTypes, type Sequelize } from 'sequelize';
import { Umzug, type UmzugStorage } from 'umzug';
import { createCatalog } from './migrations/001-catalog';
import { createPolicies } from './migrations/002-policies';
import { createQuota } from './migrations/003-quota';
import type { MigrationContext } from './migrations/migration';

const MIGRATIONS = [createCatalog, createPolicies, createQuota];

// Umzug's own Sequelize storage writes outside the transaction, so it could record a migration
// that was then rolled back.
const storage: UmzugStorage<MigrationContext> = {
  async executed({ context: { queryInterface, transaction } }) {
    const rows = await queryInterface.sequelize.query<{ name: string }>(
      'SELECT name FROM migrations',
      { type: QueryTypes.SELECT, transaction },
    );
    return rows.map((row) => row.name);
  },
  async logMigration({ name, context: { queryInterface, transaction } }) {
    await queryInterface.bulkInsert('migrations', [{ name }], { transaction });
  },
  async unlogMigration({ name, context: { queryInterface, transaction } }) {
    await queryInterface.bulkDelete('migrations', { name }, { transaction });
  },
};

/** Applies pending migrations in one transaction. Processes that start together take turns. */
export async function migrate(sequelize: Sequelize): Promise<void> {
  await sequelize.transaction(async (transaction) => {
    await sequelize.query(`SELECT pg_advisory_xact_lock(hashtext('naranhi.migrate'))`, {
      transaction,
    });
    await sequelize.query('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)', {
      transaction,
    });
    const context = { queryInterface: sequelize.getQueryInterface(), transaction };
    await new Umzug({ migrations: MIGRATIONS, context, storage, logger: undefined }).up();
  });
}
