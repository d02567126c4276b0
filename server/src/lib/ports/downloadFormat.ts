import type { Download } from '../import/batch';

export interface DownloadFile {
  /** The path as messages show it. */
  label: string;
  /** The last part of the path, composed (NFC). */
  name: string;
  /** Never empty, and already held to the size limit. */
  bytes: Buffer;
}

export interface DownloadOptions {
  /** As the operator typed it after `--category`. */
  category?: string;
}

/** One association's file format. */
export interface DownloadFormat {
  /**
   * Returns null if the content is not in this format, whatever the file is called. Throws a
   * FileError if it is, but cannot be trusted: cut off, or lacking a column or condition.
   */
  read(file: DownloadFile, options: DownloadOptions): Download | null;
}
