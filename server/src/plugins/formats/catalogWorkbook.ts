import { read, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { findHeader, findTableByName } from '../../lib/import/catalog/header';
import { labelOf } from '../../lib/import/catalog/rowProblems';
import { openSheet } from '../../lib/import/catalog/sheet';
import { FileError } from '../../lib/import/fileError';
import type { CatalogFormat } from '../../lib/ports/catalogFormat';
import type { InputFile } from '../../lib/ports/inputFiles';
import { readCellValue } from './cellValue';

/** As many as Excel has. */
const MAX_ROWS = 2 ** 20;
const MAX_COLUMNS = 200;

async function openWorkbook(file: InputFile): Promise<WorkBook> {
  const bytes = await file.bytes();
  try {
    return read(bytes, {
      dense: true,
      sheetRows: MAX_ROWS,
      cellNF: true,
      cellText: false,
      cellHTML: false,
    });
  } catch {
    throw new FileError(file.label, 'the workbook is cut off, damaged or locked');
  }
}

/** A cell merged down a column speaks for each of its rows. */
function fillMerges(sheet: WorkSheet, rows: unknown[][], headerIndex: number): void {
  for (const { s: from, e: to } of sheet['!merges'] ?? []) {
    const value = rows[from.r]?.[from.c];
    if (from.r <= headerIndex || value === undefined) continue;
    for (let row = from.r + 1; row <= to.r; row++) {
      const cells = rows[row];
      if (!cells || cells[from.c] !== undefined) break;
      cells[from.c] = value;
    }
  }
}

/** The catalog's tables as sheets, told apart by their headers. */
export const catalogWorkbook: CatalogFormat = {
  async read(file, sink) {
    const workbook = await openWorkbook(file);
    const date1904 = workbook.Workbook?.WBProps?.date1904;
    let found = false;

    for (const name of workbook.SheetNames) {
      const label = labelOf(file, name);
      const sheet = workbook.Sheets[name];
      if (!sheet) throw new FileError(label, 'the sheet is damaged');
      const data: (CellObject[] | undefined)[] = sheet['!data'] ?? [];
      const rows = Array.from(data, (cells = []) =>
        Array.from(cells.slice(0, MAX_COLUMNS), (cell) => readCellValue(cell, date1904)),
      );
      if (rows.length === 0) continue;

      const header = findHeader(rows, name);
      if (!header) {
        if (findTableByName(name))
          throw new FileError(label, 'no row holds the names of its columns');
        sink.note(`${label}: passed over, as it has none of the catalog's headers.`);
        continue;
      }
      found = true;
      fillMerges(sheet, rows, header.rowIndex);
      rows.forEach(openSheet(header, sink, file, name));
    }
    return found;
  },
};
