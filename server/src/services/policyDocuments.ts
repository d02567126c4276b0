import { LRUCache } from 'lru-cache';
import type { PdfSlice, PolicyChunk, PolicyReader } from '../lib/ports/policyReader';

const PDF_SLICE_BYTES = 2 ** 20;
const MAX_CACHED_CHARACTERS = 8_000_000;

export interface PdfStream {
  totalLength: number;
  slices: AsyncIterable<Buffer>;
}

export interface PolicyDocuments {
  /** Reads one slice at a time, since a PDF can be 100 MB. Null if `version` is not stored. */
  openPdf(version: string): Promise<PdfStream | null>;
  /** Cached. Concurrent calls for one `version` share a single read. */
  readChunks(version: string): Promise<PolicyChunk[]>;
}

export function createPolicyDocuments(reader: PolicyReader): PolicyDocuments {
  const chunkCache = new LRUCache<string, PolicyChunk[]>({
    maxSize: MAX_CACHED_CHARACTERS,
    sizeCalculation: (chunks) => chunks.reduce((size, { text }) => size + text.length, 1),
    // A pending read still resolves if its entry is evicted.
    ignoreFetchAbort: true,
    fetchMethod: (version) => reader.readChunks(version),
  });

  async function* readSlices(version: string, firstSlice: PdfSlice): AsyncGenerator<Buffer> {
    yield firstSlice.bytes;
    for (let offset = PDF_SLICE_BYTES; offset < firstSlice.totalLength; offset += PDF_SLICE_BYTES) {
      const slice = await reader.readPdfSlice(version, offset, PDF_SLICE_BYTES);
      if (!slice) throw new Error(`Policy version ${version} was deleted at offset ${offset}`);
      yield slice.bytes;
    }
  }

  return {
    async openPdf(version) {
      const firstSlice = await reader.readPdfSlice(version, 0, PDF_SLICE_BYTES);
      if (!firstSlice) return null;
      return { totalLength: firstSlice.totalLength, slices: readSlices(version, firstSlice) };
    },
    readChunks: (version) => chunkCache.forceFetch(version),
  };
}
