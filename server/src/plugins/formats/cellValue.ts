import { SSF, type CellObject } from '@e965/xlsx';
import { FORMULA_ERROR } from '../../lib/import/catalog/sheet';

/** A number format that makes 3000 say 3,000만원. With a comma before the unit it would divide. */
const SCALE_FORMAT = /^(?:[#0,.]*[#0]|General) ?([천백만억]+) ?원?(?:_.)?(?:;|$)/;
/** Others that change what a number says: 80세납, $12, 98%, 00123. */
const MEANINGFUL_FORMAT = /[세%€£¥]|달러|USD|(?<!\[)\$|^00[-0]*$/;

/** A workbook cell's stored value, with its number format applied only where that adds meaning. */
export function readCellValue(cell: CellObject | undefined, date1904?: boolean): unknown {
  if (cell?.t === 'e') return FORMULA_ERROR;
  if (typeof cell?.v !== 'number' || typeof cell.z !== 'string') return cell?.v;
  // Straight from the serial number, so that no time zone can move the day.
  if (SSF.is_date(cell.z)) return SSF.format('yyyy-mm-dd', cell.v, { date1904 });
  const format = cell.z.replace(/["\\]/g, '');
  const [, scale] = SCALE_FORMAT.exec(format) ?? [];
  if (scale) return `${cell.v}${scale}원`;
  return MEANINGFUL_FORMAT.test(format) ? SSF.format(cell.z, cell.v) : cell.v;
}
