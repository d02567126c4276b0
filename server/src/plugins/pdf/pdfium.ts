import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { init, type Methods } from '@embedpdf/pdfium';

/**
 * PDFium's C functions, called directly as Emscripten exports them: the package's wrappers cost
 * twenty times as much a call, and a document takes a million calls. The heap's views are replaced
 * when memory grows, so they are never kept across a call that allocates.
 */
export type Pdfium = { [Name in keyof Methods as `_${Name}`]: (...args: number[]) => number } & {
  _malloc(bytes: number): number;
  _free(pointer: number): void;
  HEAPU8: Uint8Array;
  HEAPF32: Float32Array;
  HEAPF64: Float64Array;
};

export async function loadPdfium(): Promise<Pdfium> {
  const path = createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm');
  const library = await init({ wasmBinary: await readFile(path) });
  library.PDFiumExt_Init();
  return library.pdfium as unknown as Pdfium;
}
