import type { Download } from '../../lib/import/batch';
import { FileError } from '../../lib/import/fileError';
import { inMegabytes, MAX_TEXT_BYTES, MAX_WORKBOOK_BYTES } from '../../lib/import/limits';
import type { CatalogFormat } from '../../lib/ports/catalogFormat';
import type { DownloadFormat } from '../../lib/ports/downloadFormat';
import type { ReadFile } from '../../lib/ports/inputFiles';

const HEAD_BYTES = 1024;

// Each format loads when a file needs it, since their libraries are slow to start.
const json = async (): Promise<CatalogFormat> => (await import('./catalogJson')).catalogJson;
const csv = async (): Promise<CatalogFormat> => (await import('./catalogCsv')).catalogCsv;
const workbook = async (): Promise<CatalogFormat> =>
  (await import('./catalogWorkbook')).catalogWorkbook;
const damoa = async (): Promise<DownloadFormat> => (await import('./damoa')).damoaFormat;
const klia = async (): Promise<DownloadFormat> => (await import('./klia')).kliaFormat;

/** What a file may hold, by the way it begins. */
const CONTAINERS = {
  xlsx: { maxBytes: MAX_WORKBOOK_BYTES, downloads: [damoa, klia], catalog: workbook },
  xls: { maxBytes: MAX_WORKBOOK_BYTES, downloads: [damoa, klia], catalog: workbook },
  html: { maxBytes: MAX_WORKBOOK_BYTES, downloads: [klia], catalog: null },
  json: { maxBytes: MAX_TEXT_BYTES, downloads: [], catalog: json },
  text: { maxBytes: MAX_TEXT_BYTES, downloads: [], catalog: csv },
};

function containerOf(head: Buffer): keyof typeof CONTAINERS {
  const signature = head.toString('hex', 0, 4);
  if (signature === '504b0304') return 'xlsx';
  if (signature === 'd0cf11e0') return 'xls';
  const text = head.toString().trimStart();
  // A CSV file's title may stand in angle brackets, as in <표 1>.
  if (/^<[a-z!?]/i.test(text)) return 'html';
  return text.startsWith('{') ? 'json' : 'text';
}

export const readFile: ReadFile = async (file, sink, options): Promise<Download | null> => {
  const { label, name, size } = file;
  const head = await file.bytes(HEAD_BYTES);
  if (size <= HEAD_BYTES && head.toString().trim() === '') throw new FileError(label, 'is empty');

  const container = containerOf(head);
  const { maxBytes, downloads, catalog } = CONTAINERS[container];
  if (size > maxBytes) {
    const sizes = `${inMegabytes(size)}, where such a file may have ${inMegabytes(maxBytes)}`;
    throw new FileError(label, `is too large: ${sizes}`);
  }

  if (downloads.length > 0) {
    const bytes = await file.bytes();
    if (container === 'xlsx') await (await import('./checkZip')).checkZip(label, bytes);
    for (const load of downloads) {
      const download = (await load()).read({ label, name, bytes }, options);
      if (download) return download;
    }
  }
  if (catalog && (await (await catalog()).read(file, sink, options))) return null;
  throw new FileError(
    label,
    'is not recognised. Expected a 생명보험협회 or 보험다모아 download (unchanged, or as the first sheet of a workbook), a catalog.json of {products, premiums, coverages} in UTF-8, or a workbook or CSV file with the headers in docs/importing.md',
  );
};
