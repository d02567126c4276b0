import { EMPTY_CATALOG } from './lib/import/emptyCatalog';
import { readDatabaseUrl } from './lib/settings';
import { parseArguments } from './modules/ingest/arguments';
import { formatFailure, formatReport } from './modules/ingest/report';
import { readFile } from './plugins/formats/readFile';
import { createInputFiles } from './plugins/inputFiles';
import { createPolicyExtractor } from './plugins/pdf/policyExtractor';
import { createPolicyFetcher } from './plugins/policyFetcher';
import { createCatalogWriter } from './plugins/postgres/catalogWriter';
import { createPolicyStore } from './plugins/postgres/policyStore';
import { hasSchema, withDatabase } from './plugins/postgres/withDatabase';
import { createProgressBar } from './plugins/progressBar';
import { importCatalog } from './services/importCatalog';
import { workingFolder } from './utils/workingFolder';

async function main(): Promise<string> {
  const { paths, allowPrivateHosts = false, ...options } = parseArguments(process.argv);
  const progress = createProgressBar(process.stderr);
  const extractor = createPolicyExtractor();
  try {
    const outcome = await withDatabase(
      readDatabaseUrl(process.env),
      async (sequelize) => {
        // A dry run applies no migration, so it may find no tables to read.
        const hasTables = await hasSchema(sequelize);
        const store = createPolicyStore(sequelize);
        return importCatalog(paths, options, {
          inputFiles: createInputFiles(workingFolder()),
          readFile,
          progress,
          catalog: hasTables ? createCatalogWriter(sequelize) : EMPTY_CATALOG,
          policies: {
            store: hasTables ? store : { ...store, findCurrent: async () => null },
            fetcher: createPolicyFetcher({ allowPrivateHosts }),
            extractor,
          },
        });
      },
      { shouldMigrate: !options.dryRun },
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
