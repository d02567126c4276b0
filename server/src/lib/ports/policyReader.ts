/** The piece of one clause that stands on one PDF page. */
export interface PolicyChunk {
  /** Chunks of one clause share this number, which rises through the document. */
  clause: number;
  kind: 'article' | 'appendix' | 'summary' | 'statute';
  /** `MAIN_CONTRACT`, or the name of the rider or other section. */
  part: string;
  /** As in 제14조(보장의 개시) or 별표1(보험금 지급기준표). */
  heading: string;
  /** The PDF's page, counted from 1. */
  page: number;
  /**
   * Wrapped lines are rejoined; a line break ends a paragraph, list item or table row, and a row's
   * cells are separated by `CELL_SEPARATOR`.
   */
  text: string;
  /** The first paragraph goes on, after a space, from the last one of the chunk before. */
  continued?: true;
}

export const CELL_SEPARATOR = ' | ';

/** Raise it when chunking changes: the next import then reads unchanged PDFs again. */
export const CHUNK_FORMAT = 1;

export interface PdfSlice {
  bytes: Buffer;
  /** The whole PDF's length in bytes. */
  totalLength: number;
}

/** Documents are addressed by a product's `policy.version`. */
export interface PolicyReader {
  /** Reads up to `length` bytes from `offset`. Null if `version` is not stored. */
  readPdfSlice(version: string, offset: number, length: number): Promise<PdfSlice | null>;
  /** In document order. */
  readChunks(version: string): Promise<PolicyChunk[]>;
}
