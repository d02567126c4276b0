import type { ExtractedPolicy } from '../ports/policyExtractor';
import { PolicyError } from './policyError';

/** Readers accept a PDF's header anywhere in this many bytes. */
const HEADER_BYTES = 1024;
const MIN_SHARE_WITH_TEXT = 0.25;
const READABLE = /[가-힣]{2}|[a-z]{3} [a-z]{2}/;

export function checkWholePdf(file: Buffer): void {
  if (!file.length) throw new PolicyError('notPdf', 'it is empty');
  const head = file.toString('latin1', 0, HEADER_BYTES);
  if (!head.includes('%PDF-')) {
    const isHtml = /<(?:!doctype|html|head|body|script|meta)/i.test(head);
    throw new PolicyError('notPdf', isHtml ? 'it is a web page, not a PDF' : 'it is not a PDF');
  }
  // PDFium opens what there is of a cut-off file, and the missing clauses would go unnoticed.
  const end = file.lastIndexOf('%%EOF');
  if (end < 0 || file.includes(' obj', end)) {
    throw new PolicyError('damaged', 'it is cut off before its end');
  }
}

export function checkHasText({ pageCount, chunks }: ExtractedPolicy): void {
  const pages = new Set(chunks.filter(({ text }) => READABLE.test(text)).map(({ page }) => page));
  if (!pages.size || pages.size < pageCount * MIN_SHARE_WITH_TEXT) {
    const reason = `it looks scanned: ${pages.size} of its ${pageCount} pages have readable text`;
    throw new PolicyError('scanned', reason);
  }
}
