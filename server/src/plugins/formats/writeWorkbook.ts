import { writeFile } from 'node:fs/promises';
import { utils, write, type CellObject } from '@e965/xlsx';
import type { ExportCell, WriteWorkbook } from '../../lib/ports/workbookWriter';

const MEASURED_ROWS = 200;
const WIDTH = { min: 10, max: 60 };

function toCell(value: ExportCell): CellObject | null {
  if (typeof value !== 'string') return value === null ? null : { t: 'n', v: value };
  // The text format keeps 00123 and =1+1 as they are when the cell is edited, too. `_x0041_` is the
  // file format's escape for "A", which the library reads but does not itself guard against.
  return { t: 's', z: '@', v: value.replace(/_(?=x[0-9a-f]{4}_)/gi, '_x005F_') };
}

function widthOf(cells: (ExportCell | undefined)[]): number {
  // A Hangul syllable is two digits wide.
  const widths = cells.map((cell) => String(cell ?? '').replace(/[가-힣]/g, '00').length + 2);
  return Math.min(WIDTH.max, Math.max(WIDTH.min, ...widths));
}

export function createWorkbookWriter(path: string, overwrite: boolean): WriteWorkbook {
  return async (sheets) => {
    const workbook = utils.book_new();
    for (const { name, columns, rows } of sheets) {
      const table = [columns.map(({ title }) => title), ...rows];
      const sheet = utils.aoa_to_sheet(
        table.map((row) => row.map(toCell)),
        { dense: true },
      );
      sheet['!autofilter'] = { ref: sheet['!ref'] ?? 'A1' };
      sheet['!cols'] = columns.map(({ hidden }, index) => ({
        hidden,
        wch: widthOf(table.slice(0, MEASURED_ROWS).map((row) => row[index])),
      }));
      utils.book_append_sheet(workbook, sheet, name);
    }

    const bytes = write(workbook, {
      type: 'buffer',
      bookType: 'xlsx',
      bookSST: true,
      compression: true,
    });
    try {
      await writeFile(path, bytes, { flag: overwrite ? 'w' : 'wx' });
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
      const problem = `${path} exists, and may hold edits. Name another file, or add --force`;
      throw new Error(problem, { cause: error });
    }
  };
}
