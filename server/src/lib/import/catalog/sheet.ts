import type { CatalogSink } from '../../ports/catalogFormat';
import type { InputFile } from '../../ports/inputFiles';
import { FileError } from '../fileError';
import { isFootnote } from '../footnote';
import { TABLES, type TableName } from './columns';
import type { Header } from './header';
import { labelOf } from './rowProblems';

const REQUIRED: Record<TableName, string[]> = {
  products: ['insurerName', 'name', 'coverageTypes', 'disclosureUrl'],
  premiums: ['productId', 'gender', 'age', 'monthlyPremiumKrw'],
  coverages: ['productId', 'name'],
};

const TOTAL = /^(합 ?계|총 ?계|소 ?계|총합계?|(sub|grand )?total|sum):?$/i;

const UNITS = /^([([][^\d]{1,10}[)\]]|[천백만억]*원|세|년|)$/;
const SCALE_REMARK = /(단위 ?:?|^[([]?) ?[천백만억]+ ?원 ?([,)\]]|$)/;
const SUMS = ['monthlyPremiumKrw', 'amountKrw', 'sumInsuredKrw'];

/** Stands for a cell that shows #N/A, #REF! or their like. */
export const FORMULA_ERROR = Symbol('formula error');

/** `(단위: 만원)` near a table changes its sums, but does not say which. */
function checkScale({ columns }: Header, cells: unknown[], label: string, row: number): void {
  const remark = cells.find(
    (cell) => typeof cell === 'string' && SCALE_REMARK.test(cell.normalize('NFKC')),
  );
  const sum = columns.find(({ field = '', unit }) => !unit && SUMS.includes(field));
  if (remark && sum) {
    const problem = `${JSON.stringify(remark)} leaves the unit of ${sum.key} unclear. Put it in the header, as in ${sum.key}(원) or ${sum.key}(만원)`;
    throw new FileError(label, problem, row);
  }
}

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
    const hint =
      absent.length === REQUIRED[table].length
        ? '. If it is a download, import it as downloaded or as the first sheet of a workbook'
        : '';
    const problem = `the ${table} table lacks the column ${absent.map(describe).join(', ')}${hint}`;
    throw new FileError(label, problem, rowIndex + 1);
  }
}

/** A total, a footnote, or the units under a header. */
function isRemark(texts: string[]): boolean {
  const [first = '', second] = texts.filter(Boolean);
  if (TOTAL.test(first)) return texts.includes('');
  return (!second && isFootnote(first)) || texts.every((text) => UNITS.test(text));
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
      checkScale(header, cells, label, row);
      return;
    }
    const texts = header.columns.map(({ index }) => String(cells[index] ?? '').trim());
    if (!texts.some(Boolean)) return;
    // Tables that were pasted together repeat their header.
    if (header.columns.every(({ index }) => cells[index] === headerCells[index])) return;
    if (isRemark(texts)) {
      checkScale(header, cells, label, row);
      sink.note(`${label}, row ${row}: passed over as a total or remark.`);
      return;
    }

    const record: Record<string, unknown> = {};
    for (const { index, key, field, unit } of header.columns) {
      if (field && cells[index] === FORMULA_ERROR)
        throw new FileError(label, `${key} holds a formula error`, row);
      record[key] = withUnit(cells[index], unit);
    }
    table.add(record, row);
  };
}
