import type { PageText } from '../../lib/policy/pageText';
import { PolicyError } from '../../lib/policy/policyError';
import type { Pdfium } from './pdfium';
import { readPage, SCRATCH_BYTES } from './readPage';

const MAX_PAGES = 5000;
const PASSWORD_ERROR = 4;
const SECURITY_ERROR = 5;

export function readPdfText(pdfium: Pdfium, pdf: Uint8Array): PageText[] {
  const scratch = pdfium.malloc(SCRATCH_BYTES + pdf.length);
  pdfium.heap.HEAPU8.set(pdf, scratch + SCRATCH_BYTES);
  const document = pdfium.FPDF_LoadMemDocument(scratch + SCRATCH_BYTES, pdf.length, 0);
  try {
    if (!document) throw openingError(pdfium.FPDF_GetLastError());
    const pageCount = pdfium.FPDF_GetPageCount(document);
    if (pageCount > MAX_PAGES) {
      throw new PolicyError('tooLarge', `it has ${pageCount} pages, and the limit is ${MAX_PAGES}`);
    }
    return Array.from({ length: pageCount }, (_, index) => {
      const page = pdfium.FPDF_LoadPage(document, index);
      if (!page) throw new PolicyError('damaged', `page ${index + 1} cannot be read`);
      const text = readPage(pdfium, page, scratch);
      pdfium.FPDF_ClosePage(page);
      return text;
    });
  } finally {
    if (document) pdfium.FPDF_CloseDocument(document);
    pdfium.free(scratch);
  }
}

function openingError(code: number): PolicyError {
  return code === PASSWORD_ERROR || code === SECURITY_ERROR
    ? new PolicyError('encrypted', 'it is locked with a password or DRM')
    : new PolicyError('damaged', 'it is damaged and cannot be opened');
}
