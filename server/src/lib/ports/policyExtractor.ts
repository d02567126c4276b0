import type { PolicyChunk } from './policyReader';

export interface ExtractedPolicy {
  pageCount: number;
  chunks: PolicyChunk[];
}

export interface PolicyExtractor {
  /** How many documents it works on at once. */
  readonly concurrency: number;
  /** Rejects with a `PolicyError` when the document cannot be read. */
  extract(pdf: Buffer): Promise<ExtractedPolicy>;
  close(): Promise<void>;
}
