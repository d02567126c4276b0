import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const DATABASE_SERVER =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

async function runOn(url: string, sql: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Creates an empty database beside the one that DATABASE_URL names, which is never written to. */
export async function createScratchDatabase(purpose = 'test'): Promise<ScratchDatabase> {
  const name = `naranhi_${purpose}_${randomBytes(5).toString('hex')}`;
  await runOn(DATABASE_SERVER, `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`);
  const url = new URL(DATABASE_SERVER);
  url.pathname = `/${name}`;
  return {
    url: url.href,
    drop: () => runOn(DATABASE_SERVER, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
