import type { CatalogSink } from '../../ports/catalogFormat';
import type { InputFile } from '../../ports/inputFiles';
import { FileError } from '../fileError';
import { TABLES, type TableName } from './columns';
import type { Header } from './header';
import { labelOf } from './rowProblems';

const REQUIRED: Record<TableName, string[]> = {
  products: ['insurerName', 'name', 'coverageTypes', 'disclosureUrl'],
  premiums: ['productId', 'gender', 'age', 'monthlyPremiumKrw'],
  coverages: ['productId', 'name'],
};

const TOTAL = /^(합 ?계|총 ?계|소 ?계|총합계?|(sub|grand )?total|sum):?$/i;
const FOOTNOTE = /^([※*#]|주\d?\)|(출처|자료|참고|비고|단위|작성\S*|source|notes?) ?:)/i;

function checkColumns({ table, columns, rowIndex }: Header, label: string): void {
  const fields = columns.flatMap(({ field }) => field ?? []);
  const describe = (field: string): string => `${field} (${TABLES[table].titleOf(field)})`;

  const twice = fields.find((field, index) => fields.indexOf(field) < index);
  if (twice) throw new FileError(label, `two columns stand for ${describe(twice)}`, rowIndex + 1);
  // A table of corrections needs nothing but ids.
  const absent = fields.includes('id')
    ? []
    : REQUIRED[table].filter((one) => !fields.includes(one));
  if (absent.length > 0) {
    const problem = `the ${table} table lacks the column ${absent.map(describe).join(', ')}`;
    throw new FileError(label, problem, rowIndex + 1);
  }
}

function withUnit(cell: unknown, unit: string | undefined): unknown {
  return unit && /^\s*[\d,.]+\s*$/.test(String(cell)) ? `${String(cell)}${unit}` : cell;
}

/** Returns the function that takes each row of a sheet or CSV file, from its very first. */
export function openSheet(
  header: Header,
  sink: CatalogSink,
  file: InputFile,
  sheetName?: string,
): (cells: unknown[]) => void {
  const label = labelOf(file, sheetName);
  checkColumns(header, label);
  const table = sink.openTable(header.table, file, sheetName);
  let headerCells: unknown[] = [];
  let row = 0;

  return (cells) => {
    if (row++ <= header.rowIndex) {
      headerCells = cells;
      return;
    }
    const texts = header.columns.map(({ index }) => String(cells[index] ?? '').trim());
    const [first, second] = texts.filter(Boolean);
    // Tables that were pasted together repeat their header.
    if (!first || header.columns.every(({ index }) => cells[index] === headerCells[index])) return;
    if (TOTAL.test(first) ? texts.includes('') : !second && FOOTNOTE.test(first)) {
      sink.note(`${label}, row ${row}: passed over as a total or footnote.`);
      return;
    }

    const record: Record<string, unknown> = {};
    for (const { index, key, unit } of header.columns) record[key] = withUnit(cells[index], unit);
    table.add(record, row);
  };
}
