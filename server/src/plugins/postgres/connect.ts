import { Sequelize } from 'sequelize';

const CONNECT_TIMEOUT_MS = 2000;

/** Without `queryTimeoutMs` a query waits as long as it takes, as an import waiting its turn must. */
export function connect(url: string, queryTimeoutMs?: number): Sequelize {
  return new Sequelize(url, {
    dialect: 'postgres',
    logging: false,
    define: { underscored: true, timestamps: false },
    pool: { max: 10, acquire: queryTimeoutMs ?? 60_000 },
    dialectOptions: {
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      query_timeout: queryTimeoutMs,
      keepAlive: true,
    },
  });
}
