import type { CatalogWriter } from '../ports/catalogWriter';

function rejectWrite(): Promise<never> {
  return Promise.reject(new Error('EMPTY_CATALOG is read-only.'));
}

/** What a dry run compares its files with when the database has no tables yet. */
export const EMPTY_CATALOG: CatalogWriter = {
  exclusively: (work) =>
    work({
      readEntries: async () => [],
      readSlices: async () => [],
      writeSlices: rejectWrite,
      writeChanges: rejectWrite,
    }),
};
