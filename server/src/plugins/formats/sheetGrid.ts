import { read, type CellObject, type WorkSheet } from '@e965/xlsx';
import { cleanCell, MAX_COLUMNS, MAX_ROWS, type Grid } from '../../lib/import/disclosure/grid';
import { FileError } from '../../lib/import/fileError';
import { readCellValue } from './cellValue';

const XLS_SIGNATURE = 'd0cf11e0';
const XLSX_SIGNATURE = '504b0304';
const MAX_MERGED_ROWS = 1000;

/** Offsets in the header of a compound file ([MS-CFB] 2.2), the container of an .xls. */
const HEADER = { sectorShift: 30, directorySector: 48, tableSectors: 76, size: 512 };

/**
 * Whether an .xls refers to sectors past its end. On such a file SheetJS allocates until the
 * process dies, which no `catch` can stop.
 */
function isCutOff(bytes: Buffer): boolean {
  if (bytes.length < HEADER.size) return true;
  const sectorSize = 2 ** bytes.readUInt16LE(HEADER.sectorShift);
  const missing = (sector: number): boolean => (sector + 2) * sectorSize > bytes.length;
  const sectorsAt = (start: number, end: number): number[] =>
    Array.from({ length: (end - start) / 4 }, (_, index) =>
      bytes.readInt32LE(start + index * 4),
    ).filter((sector) => sector >= 0);

  const table = sectorsAt(HEADER.tableSectors, HEADER.size);
  if ([bytes.readInt32LE(HEADER.directorySector), ...table].some(missing)) return true;
  return table.some((sector) =>
    sectorsAt((sector + 1) * sectorSize, (sector + 2) * sectorSize).some(missing),
  );
}

function firstSheet(file: string, bytes: Buffer): WorkSheet | undefined {
  try {
    const workbook = read(bytes, { dense: true, sheets: 0, sheetRows: MAX_ROWS + 1, cellNF: true });
    return workbook.Sheets[workbook.SheetNames[0] ?? ''];
  } catch {
    throw new FileError(file, 'the workbook is cut off, damaged or locked. Download it again.');
  }
}

/** The displayed text of a number may be rounded or scaled, so the stored value is read. */
function readCellText(cell: CellObject | undefined): string {
  return cleanCell(cell?.t === 'e' ? (cell.w ?? '#N/A') : String(readCellValue(cell) ?? ''));
}

/** The first sheet of a workbook as text, or null if the file is no workbook. */
export function readSheetGrid(file: string, bytes: Buffer): Grid | null {
  const signature = bytes.toString('hex', 0, 4);
  if (signature !== XLS_SIGNATURE && signature !== XLSX_SIGNATURE) return null;
  if (signature === XLS_SIGNATURE && isCutOff(bytes)) {
    throw new FileError(file, 'the file is cut off. Download it again.');
  }

  const sheet = firstSheet(file, bytes);
  const rows = sheet?.['!data'] ?? [];
  // No download is this long, but an operator's sheet of premiums can be.
  if (rows.length > MAX_ROWS) return null;

  const grid: Grid = Array.from(rows, (cells = []) =>
    Array.from(cells.slice(0, MAX_COLUMNS), readCellText),
  );
  for (const { s: from, e: to } of sheet?.['!merges'] ?? []) {
    if (from.c >= MAX_COLUMNS) continue;
    for (const cells of grid.slice(from.r + 1, Math.min(to.r, from.r + MAX_MERGED_ROWS) + 1)) {
      // 보험다모아's merges overlap, so a cell inside one may hold a value of its own.
      cells[from.c] ||= null;
    }
  }
  return grid;
}
