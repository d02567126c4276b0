import type { PolicyProblem } from '@naranhi/core/lib/catalog';
import { chunkPolicy } from '../../lib/policy/chunkPolicy';
import { PolicyError } from '../../lib/policy/policyError';
import type { ExtractedPolicy } from '../../lib/ports/policyExtractor';
import { loadPdfium, type Pdfium } from './pdfium';
import { readPdfText } from './readPdfText';

/** An error loses its class between threads, so a document's fault is returned. */
export type WorkerReply = ExtractedPolicy | { problem: PolicyProblem; reason: string };

let pdfium: Pdfium | undefined;

export default async function extractPolicy(pdf: Uint8Array): Promise<WorkerReply> {
  pdfium ??= await loadPdfium();
  try {
    const pages = readPdfText(pdfium, pdf);
    return { pageCount: pages.length, chunks: chunkPolicy(pages) };
  } catch (error) {
    if (error instanceof PolicyError) return { problem: error.problem, reason: error.message };
    // After a crash its memory cannot be trusted, so the next document gets a new instance.
    pdfium = undefined;
    return {
      problem: 'damaged',
      reason: `it is damaged or too complex to read (${String(error)})`,
    };
  }
}
