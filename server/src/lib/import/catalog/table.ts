import { CellError, refuse, type CellReader } from './cells';
import { wordKey } from './words';

export interface Column<T = unknown> {
  read: CellReader<T>;
  /** Headers besides the field's own name. An export writes the first. */
  headers: string[];
}

type Columns = Record<string, Column>;

/** A row, read. A blank cell is null, and a column that the file lacks is absent. */
export type RowOf<C extends Columns> = { [Field in keyof C]?: ReturnType<C[Field]['read']> | null };

export interface Table<C extends Columns = Columns> {
  columns: C;
  /** The field that a header or JSON key names. */
  fieldOf(header: string): string | undefined;
  /** A field's Korean header. */
  titleOf(field: string): string;
  /** Throws a CellError that names the field. Keys that name no field go to `onUnknown`. */
  read(record: unknown, onUnknown?: (key: string, value: unknown) => void): RowOf<C>;
}

const BLANK = /^\s*(?:[-–—]\s*)?$/;
/** Blank too, except in a column that takes any text. */
const NOT_STATED = /^(n\/?a|null|none|nan|unknown|없음|해당 ?없음|미상|미공시)$/i;
const QUOTED_LENGTH = 120;

export function column<T>(read: CellReader<T>, ...headers: string[]): Column<T> {
  return { read, headers };
}

function isBlank(value: unknown): boolean {
  return value == null || (typeof value === 'string' && BLANK.test(value));
}

function readCell(key: string, { read }: Column, value: unknown): unknown {
  if (isBlank(value)) return null;
  try {
    const cleaned = read(value);
    return isBlank(cleaned) ? null : cleaned;
  } catch (error) {
    if (!(error instanceof CellError)) throw error;
    if (typeof value === 'string' && NOT_STATED.test(value.trim())) return null;
    const quoted = JSON.stringify(value);
    const shown = quoted.length > QUOTED_LENGTH ? `${quoted.slice(0, QUOTED_LENGTH)}…` : quoted;
    return refuse(`${key} ${shown} ${error.message}`);
  }
}

export function defineTable<C extends Columns>(columns: C): Table<C> {
  const byHeader = new Map<string, [string, Column]>();
  for (const entry of Object.entries(columns)) {
    for (const header of [entry[0], ...entry[1].headers]) {
      byHeader.set(header, entry).set(wordKey(header), entry);
    }
  }
  const find = (header: string): [string, Column] | undefined =>
    byHeader.get(header) ?? byHeader.get(wordKey(header));

  return {
    columns,
    fieldOf: (header) => find(header)?.[0],
    titleOf: (field) => columns[field]?.headers[0] ?? field,
    read(record, onUnknown) {
      if (typeof record !== 'object' || record === null || Array.isArray(record)) {
        refuse('must be an object with named fields');
      }
      const row: Record<string, unknown> = {};
      for (const [key, value] of Object.entries(record)) {
        const found = find(key);
        if (found) row[found[0]] = readCell(key, found[1], value);
        else onUnknown?.(key, value);
      }
      return row as RowOf<C>;
    },
  };
}
