import { ConnectionError, type Sequelize } from 'sequelize';
import { EMPTY_CATALOG } from './lib/import/emptyCatalog';
import type { CatalogWriter } from './lib/ports/catalogWriter';
import type { PolicyStore } from './lib/ports/policyStore';
import { readDatabaseUrl } from './lib/settings';
import { parseArguments } from './modules/ingest/arguments';
import { formatFailure, formatReport } from './modules/ingest/report';
import { readFile } from './plugins/formats/readFile';
import { createInputFiles } from './plugins/inputFiles';
import { createPolicyExtractor } from './plugins/pdf/policyExtractor';
import { createPolicyFetcher } from './plugins/policyFetcher';
import { createCatalogWriter } from './plugins/postgres/catalogWriter';
import { connect } from './plugins/postgres/connect';
import { createPolicyStore } from './plugins/postgres/policyStore';
import { withDatabase } from './plugins/postgres/withDatabase';
import { createProgressBar } from './plugins/progressBar';
import { importCatalog } from './services/importCatalog';
import { workingFolder } from './utils/workingFolder';

interface Stores {
  catalog: CatalogWriter;
  policyStore: PolicyStore;
}

function createStores(sequelize: Sequelize): Stores {
  return { catalog: createCatalogWriter(sequelize), policyStore: createPolicyStore(sequelize) };
}

function withMigratedStores<T>(url: string, work: (stores: Stores) => Promise<T>): Promise<T> {
  return withDatabase(url, (sequelize) => work(createStores(sequelize)));
}

/** A dry run applies no migration, so it reads a database without tables as empty. */
async function withDryRunStores<T>(url: string, work: (stores: Stores) => Promise<T>): Promise<T> {
  const sequelize = connect(url);
  try {
    const stores = createStores(sequelize);
    const schema = await sequelize.query(`SELECT to_regclass('products') AS products`, {
      plain: true,
    });
    if (schema?.products) return await work(stores);
    const policyStore: PolicyStore = { ...stores.policyStore, findCurrent: async () => null };
    return await work({ catalog: EMPTY_CATALOG, policyStore });
  } catch (error) {
    if (!(error instanceof ConnectionError)) throw error;
    throw new Error(
      `The database at DATABASE_URL cannot be reached: ${error.message || error.name}`,
      { cause: error },
    );
  } finally {
    await sequelize.close();
  }
}

async function main(): Promise<string> {
  const { paths, allowPrivateHosts = false, ...options } = parseArguments(process.argv);
  const withStores = options.dryRun ? withDryRunStores : withMigratedStores;
  const progress = createProgressBar(process.stderr);
  const extractor = createPolicyExtractor();
  try {
    const outcome = await withStores(readDatabaseUrl(process.env), ({ catalog, policyStore }) =>
      importCatalog(paths, options, {
        inputFiles: createInputFiles(workingFolder()),
        readFile,
        progress,
        catalog,
        policies: {
          store: policyStore,
          fetcher: createPolicyFetcher({ allowPrivateHosts }),
          extractor,
        },
      }),
    );
    return formatReport(outcome, options.dryRun ?? false);
  } finally {
    progress.stop();
    await extractor.close();
  }
}

main().then(console.log, (error: unknown) => {
  console.error(formatFailure(error));
  process.exitCode = 1;
});
