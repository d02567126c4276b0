import { read, SSF, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { findHeader, tableCalled } from '../../lib/import/catalog/header';
import { labelOf } from '../../lib/import/catalog/rowProblems';
import { FORMULA_ERROR, openSheet } from '../../lib/import/catalog/sheet';
import { FileError } from '../../lib/import/fileError';
import type { CatalogFormat } from '../../lib/ports/catalogFormat';
import type { InputFile } from '../../lib/ports/inputFiles';

/** As many as Excel has. */
const MAX_ROWS = 2 ** 20;
const MAX_COLUMNS = 200;
/** A number format that makes 3000 say 3,000만원. With a comma before the unit it would divide. */
const SCALE_FORMAT = /^(?:[#0,.]*[#0]|General) ?([천백만억]+) ?원?(?:_.)?(?:;|$)/;
/** Others that change what a number says: 80세납, $12, 98%, 00123. */
const MEANINGFUL_FORMAT = /[세%€£¥]|달러|USD|(?<!\[)\$|^00[-0]*$/;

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

function cellValue(cell: CellObject | undefined, date1904: boolean | undefined): unknown {
  if (cell?.t === 'e') return FORMULA_ERROR;
  if (typeof cell?.v !== 'number' || typeof cell.z !== 'string') return cell?.v;
  // Straight from the serial number, so that no time zone can move the day.
  if (SSF.is_date(cell.z)) return SSF.format('yyyy-mm-dd', cell.v, { date1904 });
  const format = cell.z.replace(/["\\]/g, '');
  const [, scale] = SCALE_FORMAT.exec(format) ?? [];
  if (scale) return `${cell.v}${scale}원`;
  return MEANINGFUL_FORMAT.test(format) ? SSF.format(cell.z, cell.v) : cell.v;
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
        Array.from(cells.slice(0, MAX_COLUMNS), (cell) => cellValue(cell, date1904)),
      );
      if (rows.length === 0) continue;

      const header = findHeader(rows, name);
      if (!header) {
        if (tableCalled(name)) throw new FileError(label, 'no row holds the names of its columns');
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
