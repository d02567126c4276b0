import { Command, InvalidArgumentError } from 'commander';
import { parseDate } from '../../lib/import/date';
import { CATEGORY_CHOICES, findListing } from '../../lib/import/disclosure/listings';
import type { ImportOptions } from '../../services/importCatalog';

interface IngestArguments extends ImportOptions {
  paths: string[];
  allowPrivateHosts?: boolean;
}

const DESCRIPTION = `Imports 생명보험협회 and 보험다모아 downloads and your own catalogs (catalog.json, a workbook or CSV files) into the database at DATABASE_URL. Either every file is imported or none is.`;

const EXAMPLES = `
Examples:
  npm run ingest -- downloads/
  npm run ingest -- --as-of 2026-03-01 downloads/damoa/
  npm run ingest -- --dry-run corrections.xlsx

The formats and the refresh rules are in docs/importing.md.`;

function readDate(text: string): string {
  const date = parseDate(text);
  if (!date) throw new InvalidArgumentError('Give a date such as 2026-03-01.');
  return date;
}

function readCategory(text: string): string {
  if (!findListing(text)) throw new InvalidArgumentError(`Give one of ${CATEGORY_CHOICES}.`);
  return text;
}

/** Prints help or a usage error and exits, where the arguments call for that. */
export function parseArguments(argv: string[]): IngestArguments {
  const command = new Command('npm run ingest --')
    .description(DESCRIPTION)
    .argument('<path...>', 'files, or folders to search')
    .option(
      '--as-of <date>',
      "the downloads' date (default: the one in each file's name)",
      readDate,
    )
    .option(
      '--category <name>',
      `the category of the 생명보험협회 downloads: ${CATEGORY_CHOICES} (default: from each file's columns or name)`,
      readCategory,
    )
    .option('--encoding <name>', 'the encoding of the CSV files, such as cp949 (default: UTF-8)')
    .option(
      '--force',
      'accept an older download, or one that discontinues over half of what it covers',
    )
    .option('--replace', 'discontinue every product of your own that these files do not list')
    .option('--dry-run', 'check the files and report what would change, storing nothing')
    .option('--allow-private-hosts', 'fetch policies from private and loopback addresses too')
    .addHelpText('after', EXAMPLES)
    .showHelpAfterError('Run "npm run ingest -- --help" for the options.')
    .parse(argv);
  return { ...command.opts(), paths: command.args };
}
