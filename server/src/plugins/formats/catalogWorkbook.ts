import { read, SSF, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { findHeader, tableCalled } from '../../lib/import/catalog/header';
import { labelOf } from '../../lib/import/catalog/rowProblems';
import { openSheet } from '../../lib/import/catalog/sheet';
import { FileError } from '../../lib/import/fileError';
import type { CatalogFormat } from '../../lib/ports/catalogFormat';
import type { InputFile } from '../../lib/ports/inputFiles';

const MAX_COLUMNS = 200;
/** Number formats that change what a number says: 3,000만원, 80세납, $12, 98%, 00123. */
const MEANINGFUL_FORMAT = /[천만억세%€£¥]|달러|USD|(?<!\[)\$|^00[-0\\]*$/;

async function openWorkbook(file: InputFile): Promise<WorkBook> {
  const bytes = await file.bytes();
  try {
    return read(bytes, { dense: true, cellNF: true, cellText: false, cellHTML: false });
  } catch {
    throw new FileError(file.label, 'the workbook is cut off, damaged or locked');
  }
}

function cellValue(cell: CellObject | undefined, date1904: boolean | undefined): unknown {
  if (typeof cell?.v !== 'number' || typeof cell.z !== 'string') return cell?.v;
  // Straight from the serial number, so that no time zone can move the day.
  if (SSF.is_date(cell.z)) return SSF.format('yyyy-mm-dd', cell.v, { date1904 });
  if (!MEANINGFUL_FORMAT.test(cell.z)) return cell.v;
  // The format may round: 1.5 under 0"억원" is shown as 2억원.
  const scale = /[천백만억]+/.exec(cell.z.replace(/["\\]/g, ''));
  return scale ? `${cell.v}${scale[0]}원` : SSF.format(cell.z, cell.v);
}

/** A cell merged down a column speaks for each of its rows. */
function fillMerges(sheet: WorkSheet, rows: unknown[][], headerIndex: number): void {
  for (const { s: from, e: to } of sheet['!merges'] ?? []) {
    if (from.r <= headerIndex || from.c >= MAX_COLUMNS) continue;
    for (const cells of rows.slice(from.r + 1, to.r + 1)) cells[from.c] ??= rows[from.r]?.[from.c];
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
      const takeRow = openSheet(header, sink, file, name);
      rows.forEach((cells, rowIndex) => {
        const broken = header.columns.find(
          ({ index, field }) => field && data[rowIndex]?.[index]?.t === 'e',
        );
        if (broken) throw new FileError(label, `${broken.key} holds a formula error`, rowIndex + 1);
        takeRow(cells);
      });
    }
    return found;
  },
};
