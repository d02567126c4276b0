import type { PDFDocumentProxy, RenderTask } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

/** Twice the phone-width column. Shrinking a canvas further than that drops thin strokes. */
const WIDTH_PX = 860;

interface PageCanvasProps {
  document: PDFDocumentProxy;
  number: number;
  onError(): void;
}

export function PageCanvas({ document, number, onError }: PageCanvasProps): ReactElement {
  const ref = useRef<HTMLCanvasElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const canvas = ref.current!;
    let task: RenderTask | undefined;
    let wanted = true;

    async function draw(): Promise<void> {
      const page = await document.getPage(number);
      if (!wanted) return;
      const viewport = page.getViewport({ scale: WIDTH_PX / page.getViewport({ scale: 1 }).width });
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      task = page.render({ canvas, viewport });
      await task.promise;
      canvas.dataset.drawnPage = String(number);
    }

    draw().catch(() => wanted && reportError());
    return () => {
      wanted = false;
      task?.cancel();
    };
  }, [document, number]);

  return <canvas ref={ref} />;
}
