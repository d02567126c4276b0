import type { PolicyChunk, PolicyReader } from './policyReader';

export interface PolicyDocument {
  /** The SHA-256 of `pdf`, in hexadecimal. */
  version: string;
  pdf: Buffer;
  pageCount: number;
  chunks: PolicyChunk[];
}

export interface PolicyStore extends PolicyReader {
  /** Null unless the document is stored with chunks of this release's format. */
  findCurrent(version: string): Promise<{ pageCount: number } | null>;
  /** Stores the PDF and its chunks together or not at all, replacing any older chunks. */
  save(document: PolicyDocument): Promise<void>;
}
