import { Parser } from 'htmlparser2';
import { cleanCell, MAX_COLUMNS, MAX_ROWS, type Grid } from '../../lib/import/disclosure/grid';
import { FileError } from '../../lib/import/fileError';

const MAX_DEPTH = 100;

function span(attribute: string | undefined): number {
  return Math.max(1, Number.parseInt(attribute ?? '', 10) || 1);
}

/** The table rows of an HTML page. `complete` is false if the page ends inside a table. */
export function readHtmlGrid(file: string, html: string): { grid: Grid; complete: boolean } {
  const grid: Grid = [];
  /** For each column, how many more rows the cell above reaches into. */
  const spanned: number[] = [];
  let row: Grid[number] = [];
  let nextColumn = 0;
  let cell: { column: number; text: string } | null = null;
  let depth = 0;
  let complete = true;

  function openRow(): void {
    if (grid.length === MAX_ROWS) throw new FileError(file, `it has over ${MAX_ROWS} rows.`);
    row = spanned.map((rows) => (rows > 0 ? null : ''));
    spanned.forEach((rows, column) => (spanned[column] = rows - 1));
    grid.push(row);
    nextColumn = 0;
  }

  function openCell(attributes: Record<string, string>): void {
    while (row[nextColumn] === null) nextColumn += 1;
    const end = nextColumn + span(attributes.colspan);
    if (end > MAX_COLUMNS) {
      throw new FileError(file, `it has over ${MAX_COLUMNS} columns.`, grid.length);
    }
    cell = { column: nextColumn, text: '' };
    for (; nextColumn < end; nextColumn += 1) {
      row[nextColumn] = '';
      spanned[nextColumn] = span(attributes.rowspan) - 1;
    }
  }

  new Parser({
    onopentag(tag, attributes): void {
      depth += 1;
      if (depth > MAX_DEPTH) throw new FileError(file, `its tags nest over ${MAX_DEPTH} deep.`);
      if (tag === 'tr') openRow();
      else if (tag === 'td' || tag === 'th') openCell(attributes);
      else if (tag === 'br' && cell) cell.text += '\n';
    },
    ontext(text): void {
      if (cell) cell.text += text;
    },
    onclosetag(tag, implied): void {
      depth -= 1;
      if (tag === 'table') complete = !implied;
      if (cell && (tag === 'td' || tag === 'th')) {
        row[cell.column] = cleanCell(cell.text);
        cell = null;
      }
    },
  }).end(html);
  return { grid, complete };
}
