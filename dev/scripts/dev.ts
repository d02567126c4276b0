import { readServerSettings } from '@naranhi/server/lib/settings';
import { createModelServer } from '@naranhi/server/plugins/modelServer';
import { openServerStores } from '@naranhi/server/plugins/postgres/serverStores';
import { Command } from 'commander';
import { execa } from 'execa';
import { writeSamples } from '../samples/files';
import type { Stores } from '../server/front';
import { createScratchDatabase } from './database';
import { runUntilStopped, type Lifetime } from './lifetime';
import { ROOT } from './paths';
import { parseFaultFlags, serve } from './serve';
import { step } from './step';

const command = new Command('npm run dev --')
  .description('Runs the app and the API on a database of their own, which is dropped at the end.')
  .argument('[paths...]', 'files to import in place of the samples, and options of npm run ingest')
  .allowUnknownOption();
const faults = parseFaultFlags(command);

function explainNoDatabase(cause: NodeJS.ErrnoException): never {
  throw new Error(
    `Cannot use PostgreSQL (${cause.message || cause.code}). Start it, or set DATABASE_URL=postgres://user:password@host:5432/postgres.\n` +
      'To run with no database, use npm run dev:standin.',
  );
}

async function ingest(databaseUrl: string, args: string[], signal: AbortSignal): Promise<void> {
  const { failed } = await execa(
    process.execPath,
    ['--import', 'tsx', 'server/src/ingest.ts', ...args],
    {
      cwd: ROOT,
      env: { DATABASE_URL: databaseUrl },
      stdio: 'inherit',
      reject: false,
      cancelSignal: signal,
    },
  );
  if (failed) throw new Error('The import failed, so the app was not started.');
}

async function openStores(databaseUrl: string, { signal, defer }: Lifetime): Promise<Stores> {
  const args =
    command.args.length > 0
      ? command.args
      : [await step('Writing the samples', () => writeSamples(signal))];
  await step('Importing the catalog', () => ingest(databaseUrl, args, signal));
  const stores = await openServerStores(databaseUrl);
  defer(stores.close);
  return stores;
}

await runUntilStopped(async (lifetime) => {
  const database = await createScratchDatabase('dev').catch(explainNoDatabase);
  lifetime.defer(database.drop);
  console.log(`✓ Created the database ${new URL(database.url).pathname.slice(1)}`);

  const settings = readServerSettings({ ...process.env, DATABASE_URL: database.url });
  const { LLM_BASE_URL: baseUrl, LLM_MODEL: model } = settings;
  await serve(lifetime, {
    openStores: () => openStores(database.url, lifetime),
    faults,
    model: baseUrl && model ? createModelServer({ baseUrl, model }) : null,
  });
});
