import { resolve } from 'node:path';
import { readDatabaseUrl } from './lib/settings';
import { formatReport, parseArguments } from './modules/export/command';
import { createWorkbookWriter } from './plugins/formats/writeWorkbook';
import { createCatalogReader } from './plugins/postgres/catalogReader';
import { createCatalogWriter } from './plugins/postgres/catalogWriter';
import { withDatabase } from './plugins/postgres/withDatabase';
import { createProgressBar } from './plugins/progressBar';
import { exportCatalog } from './services/exportCatalog';
import { workingFolder } from './utils/workingFolder';

async function main(): Promise<string> {
  const { file, force } = parseArguments(process.argv);
  const path = resolve(workingFolder(), file);
  const progress = createProgressBar(process.stderr);
  const outcome = await withDatabase(readDatabaseUrl(process.env), (sequelize) =>
    exportCatalog({
      catalog: createCatalogWriter(sequelize),
      reader: createCatalogReader(sequelize),
      writeWorkbook: createWorkbookWriter(path, force),
      progress,
    }),
  ).finally(progress.stop);
  return formatReport(path, outcome);
}

main().then(console.log, (error: unknown) => {
  console.error(`Nothing was exported: ${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
});
