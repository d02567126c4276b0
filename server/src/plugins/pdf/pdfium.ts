import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { init, type Methods } from '@embedpdf/pdfium';

/** The views are replaced when memory grows, so none is kept across a call that allocates. */
interface Heap {
  HEAPU8: Uint8Array;
  HEAPF32: Float32Array;
  HEAPF64: Float64Array;
}

type Functions = Record<keyof Methods | 'malloc' | 'free', (...args: number[]) => number>;

/**
 * PDFium's C functions as WebAssembly exports them. The package's wrappers convert each argument,
 * which costs many times the call itself, and a document takes a million calls.
 */
export type Pdfium = Functions & { heap: Heap };

export async function loadPdfium(): Promise<Pdfium> {
  const path = createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm');
  // Its own messages would not name the document, and the import reports the same faults.
  const library = await init({ wasmBinary: await readFile(path), printErr: () => {} });
  library.PDFiumExt_Init();
  const runtime = library.pdfium as unknown as Heap & { wasmExports: Functions };
  return { ...runtime.wasmExports, heap: runtime };
}
