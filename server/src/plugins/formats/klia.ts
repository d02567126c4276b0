import type { Download } from '../../lib/import/batch';
import { splitBlocks, type Grid } from '../../lib/import/disclosure/grid';
import { findKliaLayout } from '../../lib/import/disclosure/kliaColumns';
import { readKliaDownload } from '../../lib/import/disclosure/kliaDownload';
import { CATEGORY_CHOICES, findListing, type Listing } from '../../lib/import/disclosure/listings';
import { FileError } from '../../lib/import/fileError';
import type { DownloadFile, DownloadFormat } from '../../lib/ports/downloadFormat';
import { readHtmlGrid } from './htmlGrid';
import { readSheetGrid } from './sheetGrid';

const SNIFFED_BYTES = 1024;

/** The site sends HTML named .xls. Saving it in Excel makes it a real workbook. */
function readGrid({ label, bytes }: DownloadFile): Grid | null {
  const isHtml = bytes.toString('utf8', 0, SNIFFED_BYTES).trimStart().startsWith('<');
  if (!isHtml) return readSheetGrid(label, bytes);

  const { grid, complete } = readHtmlGrid(label, bytes.toString('utf8'));
  if (complete) return grid;
  throw new FileError(label, 'the file is cut off. Download it again.', grid.length || undefined);
}

function chooseListing(file: DownloadFile, byColumns: string | null, given?: string): Listing {
  // Columns take precedence over the file name, where 정기 may only mean "periodic".
  const listing = findListing(given ?? byColumns ?? file.name);
  if (listing) return listing;

  const problem =
    given === undefined
      ? 'neither its name nor its columns tell its category. Put that in its name, or use --category'
      : `"${given}" is not a category. Use --category`;
  throw new FileError(file.label, `${problem} with one of ${CATEGORY_CHOICES}.`);
}

/** 생명보험협회 상품비교공시's download: the products of one category. */
export const kliaFormat: DownloadFormat = {
  read(file, { category }): Download | null {
    const grid = readGrid(file);
    const layout = grid && findKliaLayout(file.label, grid);
    if (!layout) return null;

    const { columns, start, listingId } = layout;
    const { insurer, name, priceIndex, refund, renewal, channels, note } = columns;
    const discriminators = [priceIndex.M, priceIndex.F, refund, renewal, channels, note];
    const blocks = splitBlocks(file.label, grid, start, { insurer, name, discriminators });
    const listing = chooseListing(file, listingId, category);
    return readKliaDownload({ file: file.label, columns, listing }, blocks);
  },
};
