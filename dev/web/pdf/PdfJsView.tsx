import type { PdfViewProps } from '@naranhi/app/src/lib/ports/pdf';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { openPdf, type OpenedPdf } from './documents';
import { PageCanvas } from './PageCanvas';

/** How many pages either side of the current one are drawn. */
const NEARBY = 2;

function pageHeight(scroller: HTMLElement): number {
  return scroller.firstElementChild!.getBoundingClientRect().height;
}

/** Stands in for the native viewer: one scrolling column of pages. */
export function PdfJsView(props: PdfViewProps): ReactNode {
  const { url, version, page } = props;
  const [pdf, setPdf] = useState<OpenedPdf>();
  const scroller = useRef<HTMLDivElement>(null);
  const shownPage = useRef(1);
  const reportLoad = useEffectEvent((pageCount: number) => props.onLoad(pageCount));
  const reportError = useEffectEvent(() => props.onError());

  useEffect(() => {
    const controller = new AbortController();
    openPdf(url, version, controller.signal).then(
      (loaded) => {
        if (controller.signal.aborted) return;
        setPdf(loaded);
        reportLoad(loaded.document.numPages);
      },
      () => controller.signal.aborted || reportError(),
    );
    return () => controller.abort();
  }, [url, version]);

  useLayoutEffect(() => {
    if (!scroller.current || page === shownPage.current) return;
    shownPage.current = page;
    scroller.current.scrollTop = (page - 1) * pageHeight(scroller.current);
  }, [page, pdf]);

  if (!pdf) return null;
  const { document, aspectRatio } = pdf;

  function followScroll(column: HTMLElement): void {
    const height = pageHeight(column);
    if (height === 0) return;
    const shown = Math.min(Math.round(column.scrollTop / height) + 1, document.numPages);
    if (shown === shownPage.current) return;
    shownPage.current = shown;
    props.onPageChange(shown);
  }

  return (
    <div
      ref={scroller}
      role="document"
      aria-label={props.label}
      tabIndex={0}
      className="pdf"
      onScroll={({ currentTarget }) => followScroll(currentTarget)}
    >
      {Array.from({ length: document.numPages }, (_, index) => (
        <div key={index} style={{ aspectRatio }}>
          {Math.abs(index + 1 - page) <= NEARBY && (
            <PageCanvas document={document} number={index + 1} onError={props.onError} />
          )}
        </div>
      ))}
    </div>
  );
}
