import { ConnectionError, type Sequelize } from 'sequelize';
import { connect } from './connect';
import { migrate } from './migrate';

/** For a command: connects, applies pending migrations, does the work and disconnects. */
export async function withDatabase<T>(
  url: string,
  work: (sequelize: Sequelize) => Promise<T>,
  { shouldMigrate = true } = {},
): Promise<T> {
  const sequelize = connect(url);
  try {
    if (shouldMigrate) await migrate(sequelize);
    return await work(sequelize);
  } catch (error) {
    if (!(error instanceof ConnectionError)) throw error;
    const reason = error.message || 'connection refused';
    throw new Error(`The database at DATABASE_URL cannot be reached: ${reason}`, { cause: error });
  } finally {
    await sequelize.close();
  }
}

/** False for a database that has never been migrated. */
export async function hasSchema(sequelize: Sequelize): Promise<boolean> {
  const row = await sequelize.query(`SELECT to_regclass('migrations') AS name`, { plain: true });
  return Boolean(row?.name);
}
