import type { KeyValueStorage } from '../lib/ports/storage';
import {
  decodeEntry,
  encodeEntry,
  keyOf,
  StorageFailure,
  type EntryKind,
} from '../lib/storageEntry';

/** The stored entries of one kind, each under its own key. */
export interface Table<T> {
  ids(): Promise<string[]>;
  /** Missing and damaged entries are left out. */
  read(ids: string[]): Promise<Map<string, T>>;
  write(id: string, value: T): Promise<void>;
  remove(ids: string[]): Promise<void>;
}

export function failWrite(cause: unknown): never {
  throw new StorageFailure(cause);
}

export function createTable<T>(disk: KeyValueStorage, kind: EntryKind<T>): Table<T> {
  const prefix = keyOf(kind, '');
  const toKey = (id: string): string => keyOf(kind, id);
  const toId = (key: string): string => key.slice(prefix.length);

  return {
    ids: async () => (await disk.keys()).filter((key) => key.startsWith(prefix)).map(toId),
    async read(ids) {
      const entries = new Map<string, T>();
      for (const [key, text] of await disk.read(ids.map(toKey))) {
        const value = decodeEntry(kind, text);
        if (value !== undefined) entries.set(toId(key), value);
      }
      return entries;
    },
    write: (id, value) => disk.write(toKey(id), encodeEntry(kind, value)).catch(failWrite),
    remove: (ids) => disk.remove(ids.map(toKey)).catch(failWrite),
  };
}
