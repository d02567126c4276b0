import { wordKey } from './words';
import { PRODUCTS, TABLE_NAMES, TABLES, type TableName } from './columns';

/** The header must be among this many first rows. */
export const HEADER_SEARCH_ROWS = 50;

export const SHEET_NAMES: Record<TableName, string> = {
  products: '상품',
  premiums: '보험료',
  coverages: '보장',
};

/** The tables' own names and those of their row types. */
const ENGLISH_NAMES: Record<TableName, RegExp> = {
  products: /^products?$/,
  premiums: /^premium(row)?s?$/,
  coverages: /^coverage(item)?s?$/,
};

interface HeaderColumn {
  index: number;
  /** The header without its unit. */
  key: string;
  field: string | undefined;
  /** What the column's bare numbers count in, as in `보장금액(만원)`. */
  unit?: string;
}

export interface Header {
  table: TableName;
  /** Counted from 0. */
  rowIndex: number;
  columns: HeaderColumn[];
  /** How many of the columns are the table's. */
  known: number;
}

const MAX_HEADER_LENGTH = 100;
const BRACKETED = /^(.*?)\s*[([]\s*(?:단위\s*:?\s*)?(.*?)\s*[)\]]$/s;
const UNIT = /^(천|만|백만|천만|억)? ?원$/;
const HARMLESS = /^(₩|KRW|won|세|년|years?|%|필수|선택|required|optional|남\/여|M\/F|Y+.?MM.?DD)$/i;

function readColumn(table: TableName, cell: unknown, index: number): HeaderColumn {
  const { fieldOf } = TABLES[table];
  const text = String(cell ?? '')
    .trim()
    .slice(0, MAX_HEADER_LENGTH)
    .normalize('NFKC');
  const [, key = '', remark = ''] = BRACKETED.exec(text) ?? [];
  const field = fieldOf(key);
  if (field && UNIT.test(remark)) return { index, key, field, unit: remark };
  // Any other remark may change the meaning: 보험료(연납) is not a monthly premium.
  if (field && (HARMLESS.test(remark) || fieldOf(remark) === field)) return { index, key, field };
  return { index, key: text, field: fieldOf(text) };
}

function readHeader(table: TableName, cells: unknown[], rowIndex: number): Header {
  const columns = cells
    .map((cell, index) => readColumn(table, cell, index))
    .filter(({ key }) => key);
  if (table !== 'products' && !columns.some(({ field }) => field === 'productId')) {
    const [reference] = ['id', 'productCode', 'name'].flatMap((wanted) =>
      columns.filter(({ key, field }) => !field && PRODUCTS.fieldOf(key) === wanted),
    );
    if (reference) reference.key = reference.field = 'productId';
  }
  return { table, rowIndex, columns, known: columns.filter(({ field }) => field).length };
}

/** The table that a sheet, file or JSON key is named after. */
export function findTableByName(name: string): TableName | undefined {
  const key = wordKey(name);
  return TABLE_NAMES.find((table) => key === SHEET_NAMES[table] || ENGLISH_NAMES[table].test(key));
}

/** The row that names most columns of the table that the sheet or file is called, or else of any. */
export function findHeader(rows: unknown[][], name: string): Header | undefined {
  const called = findTableByName(name);
  return rows
    .slice(0, HEADER_SEARCH_ROWS)
    .flatMap((cells, rowIndex) => TABLE_NAMES.map((table) => readHeader(table, cells, rowIndex)))
    .filter(({ known }) => known >= 2)
    .sort(
      (a, b) => Number(b.table === called) - Number(a.table === called) || b.known - a.known,
    )[0];
}
