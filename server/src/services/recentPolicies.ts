import { LRUCache } from 'lru-cache';
import type { PolicyChunk, PolicyReader } from '../lib/ports/policyReader';

const MAX_PDF_BYTES = 32 * 2 ** 20;
const MAX_CHARACTERS = 8_000_000;

/** Keeps the documents last asked for, and lets simultaneous requests share one read. */
export function keepRecentPolicies(policies: PolicyReader): PolicyReader {
  // With `ignoreFetchAbort`, a read still reaches its callers if its entry is evicted meanwhile.
  const pdfs = new LRUCache<string, Buffer>({
    maxSize: MAX_PDF_BYTES,
    sizeCalculation: (pdf) => pdf.length,
    ignoreFetchAbort: true,
    fetchMethod: async (version) => (await policies.readPdf(version)) ?? undefined,
  });
  const texts = new LRUCache<string, PolicyChunk[]>({
    maxSize: MAX_CHARACTERS,
    sizeCalculation: (chunks) => chunks.reduce((size, { text }) => size + text.length, 1),
    ignoreFetchAbort: true,
    fetchMethod: (version) => policies.readChunks(version),
  });
  return {
    readPdf: async (version) => (await pdfs.fetch(version)) ?? null,
    readChunks: (version) => texts.forceFetch(version),
  };
}
