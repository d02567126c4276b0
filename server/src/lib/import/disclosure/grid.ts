import { MAX_NAME_LENGTH } from '@naranhi/core/lib/catalog';
import { resolveInsurer } from '@naranhi/core/lib/insurers';
import { cleanLine, fold } from '@naranhi/core/utils/text';
import { FileError } from '../fileError';
import { isFootnote } from '../footnote';

export const MAX_ROWS = 200_000;
export const MAX_COLUMNS = 100;

/** A table as a spreadsheet shows it. Null is a cell merged into the one above. */
export type Grid = (string | null)[][];

export interface Row {
  /** Counted from 1, as in a spreadsheet. */
  number: number;
  cells: (string | null)[];
}

/** The rows of one product. */
export interface Block {
  insurerId: string;
  insurerName: string;
  name: string;
  rows: [Row, ...Row[]];
}

/** Tidies a cell's text, keeping its line breaks. */
export function cleanCell(text: string): string {
  const lines = text.split(/[\r\n]|<br ?\/?>/i).map(cleanLine);
  return lines.filter(Boolean).join('\n');
}

/** Empty for a missing column, a merged cell and the dash that stands for no value. */
export function cellText(row: Row, column: number): string {
  const text = row.cells[column] ?? '';
  return text === '-' ? '' : text;
}

/** The first column at or after `from` that has this heading in any header row, or -1. */
export function findColumn(header: Grid, heading: RegExp, from = 0): number {
  const columns = header.map((cells) =>
    cells.findIndex((cell, column) => column >= from && heading.test(fold(cell ?? ''))),
  );
  return columns.find((column) => column >= 0) ?? -1;
}

/** The columns that have one value for each product. */
interface BlockColumns {
  insurer: number;
  name: number;
  /** Those that differ between two products with the same insurer and name. */
  discriminators: number[];
}

/**
 * Splits the rows from index `start` into products. A product's later rows leave its insurer and
 * name blank or, where a spreadsheet tool has filled the merged cells, repeat all of `columns`.
 */
export function splitBlocks(
  file: string,
  grid: Grid,
  start: number,
  columns: BlockColumns,
): Block[] {
  const keyColumns = [columns.insurer, columns.name, ...columns.discriminators];
  const blocks: Block[] = [];
  for (const [index, cells] of grid.entries()) {
    const [firstValue, secondValue] = cells.filter(Boolean);
    if (index < start || !firstValue || (!secondValue && isFootnote(firstValue))) continue;
    const row = { number: index + 1, cells };
    const insurer = cellText(row, columns.insurer);
    const name = cleanLine(cellText(row, columns.name));
    const current = blocks.at(-1);
    const repeatsKey = keyColumns.every(
      (column) => cells[column] === current?.rows[0].cells[column],
    );

    if (current && ((!insurer && !name) || repeatsKey)) {
      current.rows.push(row);
    } else if (!insurer || !name) {
      throw new FileError(file, 'a product needs both its insurer and its name.', row.number);
    } else if (Math.max(insurer.length, name.length) > MAX_NAME_LENGTH) {
      throw new FileError(file, `a name is over ${MAX_NAME_LENGTH} characters.`, row.number);
    } else {
      blocks.push({ ...resolveInsurer(insurer), name, rows: [row] });
    }
  }
  if (blocks.length === 0) throw new FileError(file, 'the download lists no products.');
  return blocks;
}
