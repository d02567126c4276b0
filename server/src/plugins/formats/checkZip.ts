import { finished } from 'node:stream/promises';
import { fromBufferPromise } from 'yauzl';
import { FileError } from '../../lib/import/fileError';
import { inMegabytes, MAX_UNPACKED_BYTES } from '../../lib/import/limits';

const MAX_PARTS = 2000;

/** An .xlsx file is a zip archive, which the workbook library would unpack whatever its size. */
export async function checkZip(label: string, bytes: Buffer): Promise<void> {
  try {
    const zip = await fromBufferPromise(bytes);
    if (zip.entryCount > MAX_PARTS) throw new FileError(label, `has over ${MAX_PARTS} parts`);
    let unpacked = 0;
    for await (const entry of zip.eachEntry()) {
      unpacked += entry.uncompressedSize;
      if (unpacked > MAX_UNPACKED_BYTES) {
        const limit = inMegabytes(MAX_UNPACKED_BYTES);
        throw new FileError(
          label,
          `is too large: it unpacks to over ${limit}. Save it as CSV files`,
        );
      }
      // The stream fails as soon as a part outgrows the size that it declares.
      await finished((await zip.openReadStreamPromise(entry)).resume());
    }
  } catch (error) {
    if (error instanceof FileError) throw error;
    throw new FileError(label, 'the workbook is cut off or damaged');
  }
}
