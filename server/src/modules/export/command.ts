import { Command, InvalidArgumentError } from 'commander';
import { counted } from '../../lib/import/report';
import type { ExportOutcome } from '../../services/exportCatalog';

function readFileName(text: string): string {
  if (!/\.xlsx$/i.test(text)) throw new InvalidArgumentError('The name must end in .xlsx.');
  return text;
}

/** Prints help or a usage error and exits, where the arguments call for that. */
export function parseArguments(argv: string[]): { file: string; force: boolean } {
  const command = new Command('npm run catalog:export --')
    .description('Writes the catalog at DATABASE_URL as a workbook to correct and import again.')
    .argument('[file]', 'the workbook to write', readFileName, 'catalog.xlsx')
    .option('--force', 'replace the file if it exists')
    .parse(argv);
  return { file: command.processedArgs[0], force: command.opts().force === true };
}

export function formatReport(file: string, { productCount, withDetails }: ExportOutcome): string {
  return [
    `Wrote ${counted(productCount, 'product')} to ${file}.`,
    !withDetails &&
      'Their premiums and coverages are too many for a workbook. Importing it leaves them as they are.',
    'Edit it, then import it with npm run ingest.',
  ]
    .filter(Boolean)
    .join('\n');
}
