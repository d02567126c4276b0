import { TIMEOUT_MS } from '@naranhi/app/src/lib/ports/api';
import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

export interface OpenedPdf {
  document: PDFDocumentProxy;
  /** The first page's width over its height, by which all pages are laid out. */
  aspectRatio: number;
}

const opened = new Map<string, OpenedPdf>();

async function download(url: string, signal: AbortSignal): Promise<ArrayBuffer> {
  const silence = new AbortController();
  const timer = setTimeout(() => silence.abort(), TIMEOUT_MS);
  const response = await fetch(url, {
    cache: 'no-store',
    signal: AbortSignal.any([signal, silence.signal]),
  }).finally(() => clearTimeout(timer));
  if (!response.ok) throw new Error(`The download was refused with status ${response.status}`);
  return response.arrayBuffer();
}

export async function openPdf(
  url: string,
  version: string,
  signal: AbortSignal,
): Promise<OpenedPdf> {
  const known = opened.get(version);
  if (known) return known;

  const data = await download(url, signal);
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = '/pdfjs/pdf.worker.min.mjs';
  const document = await pdfjs.getDocument({
    data,
    cMapUrl: '/pdfjs/cmaps/',
    standardFontDataUrl: '/pdfjs/standard_fonts/',
    wasmUrl: '/pdfjs/wasm/',
  }).promise;
  const { width, height } = (await document.getPage(1)).getViewport({ scale: 1 });
  const pdf = { document, aspectRatio: width / height };
  opened.set(version, pdf);
  return pdf;
}

export async function clearPdfDocuments(): Promise<void> {
  const closing = [...opened.values()].map(({ document }) => document.destroy());
  opened.clear();
  await Promise.all(closing);
}
