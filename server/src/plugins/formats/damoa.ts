import type { Download } from '../../lib/import/batch';
import { readDamoaDownload } from '../../lib/import/disclosure/damoaDownload';
import { findDamoaQuery } from '../../lib/import/disclosure/damoaQuery';
import { splitBlocks } from '../../lib/import/disclosure/grid';
import type { DownloadFormat } from '../../lib/ports/downloadFormat';
import { readSheetGrid } from './sheetGrid';

/** 보험다모아's download: a workbook of the quotes for one age and gender. */
export const damoaFormat: DownloadFormat = {
  read({ label, bytes }): Download | null {
    const grid = readSheetGrid(label, bytes);
    const query = grid && findDamoaQuery(label, grid);
    if (!query) return null;
    const { insurer, name, premium, note, channel } = query.columns;
    const discriminators = [premium, note, channel];
    const blocks = splitBlocks(label, grid, query.start, { insurer, name, discriminators });
    return readDamoaDownload(query, blocks);
  },
};
