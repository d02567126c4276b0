const MB = 1024 * 1024;

/** catalog.json and CSV files are read as streams. */
export const MAX_TEXT_BYTES = 2048 * MB;
/** Workbooks and downloads are read whole. */
export const MAX_WORKBOOK_BYTES = 40 * MB;
export const MAX_UNPACKED_BYTES = 200 * MB;
export const MAX_ROW_BYTES = MB;
export const MAX_JSON_DEPTH = 16;
export const MAX_FILES = 20_000;
/** Premiums and coverages together, which keeps an export within the limits on a workbook. */
export const MAX_EXPORTED_ROWS = 200_000;

export function inMegabytes(bytes: number): string {
  return `${Math.ceil(bytes / MB).toLocaleString('en')} MB`;
}
