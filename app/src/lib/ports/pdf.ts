import type { ComponentType } from 'react';

export interface PdfViewProps {
  url: string;
  /** The document's hash. A stored copy is reused only for the same version. */
  version: string;
  /** Counted from 1. */
  page: number;
  label: string;
  onLoad(pageCount: number): void;
  /** The reader scrolled to another page. */
  onPageChange(page: number): void;
  onError(): void;
}

export interface Pdf {
  /** Fills its parent. Nothing is kept of a failed load, so mounting it anew fetches afresh. */
  View: ComponentType<PdfViewProps>;
  clearCache(): Promise<void>;
}
