import type { Change, Entry } from '../import/refresh/entry';
import type { Slice } from '../import/refresh/slices';
import type { Progress } from './progress';

/** The catalog, held by one import. Searches see nothing of it until it ends without an error. */
export interface CatalogTransaction {
  readEntries(): Promise<Entry[]>;
  readSlices(): Promise<Slice[]>;
  writeSlices(slices: Slice[]): Promise<void>;
  /** Starts a new version of the catalog, unless no change shows in any product's detail. */
  writeChanges(changes: Change[], onProgress: (done: number) => void): Promise<void>;
}

export interface CatalogWriter {
  /** Imports take turns. One that has to wait says so. */
  exclusively<T>(work: (catalog: CatalogTransaction) => Promise<T>, progress: Progress): Promise<T>;
}
