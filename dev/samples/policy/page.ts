import PDFDocument from 'pdfkit';
import { FONT_FILES, openFont } from './fonts';
import type { PolicyOutline } from './outline';

export type Pdf = PDFKit.PDFDocument;

export const MARGIN = 40;
export const COLORS = { ink: '#1B1F23', muted: '#5F6870', brand: '#1F3F6E', line: '#C9D0D8' };

const STYLES = {
  cover: { font: 'bold', size: 22, color: '#FFFFFF' },
  part: { font: 'bold', size: 16, color: COLORS.brand },
  chapter: { font: 'bold', size: 12.5, color: COLORS.brand },
  heading: { font: 'bold', size: 11, color: COLORS.ink },
  body: { font: 'regular', size: 10, color: COLORS.ink },
  small: { font: 'regular', size: 9, color: COLORS.ink },
  margin: { font: 'regular', size: 7.5, color: COLORS.muted },
};
export type Style = keyof typeof STYLES;

const FONTS = { regular: openFont(FONT_FILES.regular), bold: openFont(FONT_FILES.bold) };

export function createPdf({ title, insurerName, effectiveOn }: PolicyOutline): Pdf {
  return new PDFDocument({
    size: 'A5',
    margins: { top: 58, bottom: 52, left: MARGIN, right: MARGIN },
    bufferPages: true,
    lang: 'ko-KR',
    // A fixed date keeps the bytes, and so the document's version, the same on every run.
    info: { Title: `${title} 약관`, Author: insurerName, CreationDate: new Date(effectiveOn) },
  })
    .registerFont('regular', FONTS.regular)
    .registerFont('bold', FONTS.bold);
}

export function styled(pdf: Pdf, style: Style): Pdf {
  const { font, size, color } = STYLES[style];
  return pdf
    .font(font)
    .fontSize(size)
    .fillColor(color)
    .lineGap(size * 0.4);
}

export function write(pdf: Pdf, style: Style, text: string, indent = 0): void {
  styled(pdf, style)
    .text(text, MARGIN + indent)
    .moveDown(0.25);
}
