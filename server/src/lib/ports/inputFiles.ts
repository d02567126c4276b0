import type { Download } from '../import/batch';
import type { CatalogSink } from './catalogFormat';
import type { DownloadOptions } from './downloadFormat';

export interface InputFile {
  /** The path as messages show it. */
  label: string;
  /** The last part of the path, composed (NFC). */
  name: string;
  /** The absolute path of the folder that holds it. */
  folder: string;
  size: number;
  chunks(): AsyncIterable<Buffer>;
  /** The whole file, or at most `length` bytes from its start. */
  bytes(length?: number): Promise<Buffer>;
}

export interface InputFiles {
  /**
   * The named files and those under the named folders, in a fixed order. `passedOver` names what a
   * folder holds that cannot be a table. `onRead` hears how far into a file `chunks` has come.
   */
  list(
    paths: string[],
    onRead: (bytes: number) => void,
  ): Promise<{ files: InputFile[]; passedOver: string[] }>;
  /** Where a file in a folder is, however its Hangul is composed, or else where it would be. */
  locate(folder: string, name: string): { path: string; exists: boolean };
}

export interface ReadOptions extends DownloadOptions {
  /** Of CSV files. */
  encoding?: string;
}

/**
 * Tells a file's format by its content. A download is returned; an operator's tables go to `sink`.
 * Anything else is refused with a FileError.
 */
export type ReadFile = (
  file: InputFile,
  sink: CatalogSink,
  options: ReadOptions,
) => Promise<Download | null>;
