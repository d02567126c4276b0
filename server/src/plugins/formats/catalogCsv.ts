import { isAscii, isUtf8 } from 'node:buffer';
import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseText } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { findHeader, HEADER_SEARCH_ROWS, type Header } from '../../lib/import/catalog/header';
import { FORMULA_ERROR, openSheet } from '../../lib/import/catalog/sheet';
import { FileError } from '../../lib/import/fileError';
import { inMegabytes, MAX_ROW_BYTES } from '../../lib/import/limits';
import type { CatalogFormat } from '../../lib/ports/catalogFormat';
import type { InputFile } from '../../lib/ports/inputFiles';

const DELIMITERS = [',', ';', '\t', '|'];
const HEAD_BYTES = 64 * 1024;
const CSV_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: MAX_ROW_BYTES,
};

const CSV_PROBLEMS: Partial<Record<CsvError['code'], string>> = {
  CSV_QUOTE_NOT_CLOSED: 'a quotation mark is never closed, or the file is cut off',
  CSV_MAX_RECORD_SIZE: `the row is larger than ${inMegabytes(MAX_ROW_BYTES)}, or a quotation mark is never closed`,
};

interface Layout {
  delimiter: string;
  header: Header;
  width: number;
}

/** The delimiter is the one that makes the best header of a row. */
function findLayout(file: InputFile, head: string): Layout | undefined {
  return DELIMITERS.flatMap((delimiter) => {
    // The head may end in the middle of a row.
    const options = { delimiter, to: HEADER_SEARCH_ROWS, skip_records_with_error: true };
    const rows = parseText(head, { ...CSV_OPTIONS, ...options });
    const header = findHeader(rows, file.name.replace(/\.\w+$/, ''));
    return header ? { delimiter, header, width: rows[header.rowIndex]?.length ?? 0 } : [];
  }).sort((a, b) => b.header.known - a.header.known)[0];
}

function wrongEncoding(file: InputFile, encoding: string, row?: number): FileError {
  const problem = `is not ${encoding} text. Save it as "CSV UTF-8", or name its encoding, as in --encoding cp949 (Korean Excel's) or --encoding utf-16`;
  return new FileError(file.label, problem, row);
}

/** What the decoder writes for bytes that are no character. */
function isGarbled(text: string): boolean {
  return text.includes('\ufffd');
}

function cellValue(cell: string): unknown {
  if (/^#(N\/A|DIV\/0!|VALUE!|REF!|NAME\?|NUM!|NULL!|#{3,})$/.test(cell)) return FORMULA_ERROR;
  // `="00123"` is how exports keep a spreadsheet from taking text for a number.
  return cell.startsWith('="') ? cell.replace(/^="([^"]*)"$/, '$1') : cell;
}

/** Not an async function, whose error `pipeline` can replace with its own AbortError. */
function eachRecord(onRecord: (cells: string[]) => void): Writable {
  return new Writable({
    objectMode: true,
    write(cells: string[], _encoding, done) {
      try {
        onRecord(cells);
        done();
      } catch (error) {
        done(error as Error);
      }
    },
  });
}

/** One of the catalog's tables as delimited text. */
export const catalogCsv: CatalogFormat = {
  async read(file, sink, { encoding = 'UTF-8' }) {
    if (!iconv.encodingExists(encoding)) {
      throw new FileError(file.label, `--encoding ${encoding} is unknown; try cp949 or utf-16`);
    }
    const bytes = await file.bytes(HEAD_BYTES);
    const wholeLines = bytes.subarray(0, bytes.lastIndexOf('\n') + 1);
    if (!/^utf-?8$/i.test(encoding) && isUtf8(wholeLines) && !isAscii(wholeLines)) {
      throw new FileError(file.label, 'is UTF-8 text; save the others so too, and drop --encoding');
    }
    const head = iconv.decode(bytes, encoding);
    const layout = findLayout(file, head);
    const looksLikeCsv = layout || /\.(csv|tsv|txt)$/i.test(file.name);
    // The head may end in the middle of a character.
    if (looksLikeCsv && isGarbled(head.slice(0, -1))) throw wrongEncoding(file, encoding);
    if (!layout) return false;

    const { delimiter, header, width } = layout;
    const takeRow = openSheet(header, sink, file);
    let row = 0;
    let lastRowIsShort = false;
    let endsWithLineBreak = false;
    const onRecord = (cells: string[]): void => {
      const isData = row++ > header.rowIndex && cells.some((cell) => cell !== '');
      if (cells.some(isGarbled)) throw wrongEncoding(file, encoding, row);
      if (isData && cells.length > width) {
        const problem = `has ${cells.length} cells but the header has ${width}. Put quotation marks around any cell that holds ${JSON.stringify(delimiter)}`;
        throw new FileError(file.label, problem, row);
      }
      lastRowIsShort = isData && cells.length > 1 && cells.length < width;
      takeRow(cells.map(cellValue));
    };

    try {
      await pipeline(
        file.chunks(),
        iconv.decodeStream(encoding).on('data', (text: string) => {
          endsWithLineBreak = /[\r\n]/.test(text.slice(-1));
        }),
        parse({ ...CSV_OPTIONS, delimiter }),
        eachRecord(onRecord),
      );
    } catch (error) {
      if (!(error instanceof CsvError)) throw error;
      throw new FileError(
        file.label,
        CSV_PROBLEMS[error.code] ?? error.message,
        Number(error.records) + 1,
      );
    }
    if (lastRowIsShort && !endsWithLineBreak) {
      throw new FileError(file.label, 'the file is cut off in this row', row);
    }
    return true;
  },
};
