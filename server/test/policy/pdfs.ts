import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import PDFDocument from 'pdfkit';
import { RIDER_SENTENCE, SENTENCE } from './pages';

const FONT = fileURLToPath(
  new URL('../../../app/assets/fonts/Pretendard-Regular.otf', import.meta.url),
);

export function makePdf(
  draw: (document: PDFKit.PDFDocument) => void,
  options: PDFKit.PDFDocumentOptions = {},
) {
  const document = new PDFDocument({ size: 'A4', font: FONT, ...options });
  draw(document.fontSize(10));
  document.end();
  return buffer(document);
}

/** A main contract on page 1 and a rider on page 2. */
export function makePolicyPdf(name = '등산보험', options: PDFKit.PDFDocumentOptions = {}) {
  return makePdf((document) => {
    document.fontSize(16).text(`${name} 보통약관`).moveDown();
    document
      .fontSize(10)
      .text(`제1조(목적)\n${SENTENCE}\n\n제2조(보험금의 청구)\n영수증을 내야 합니다.`);
    document.addPage().fontSize(16).text('등산장비 특약').moveDown();
    document.fontSize(10).text(`제1조(보상하는 손해)\n${RIDER_SENTENCE}`);
  }, options);
}
