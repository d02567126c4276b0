import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import NativePdf, { type PdfRef } from 'react-native-pdf';
import type { PdfViewProps } from '../../lib/ports/pdf';
import { makeStyles } from '../../lib/theme';
import { fetchPdfFile, removePdfFile } from './pdfFiles';

const FIT_WIDTH = 0;

export function PdfView(props: PdfViewProps): ReactNode {
  const { url, version, page } = props;
  const styles = useStyles();
  const view = useRef<PdfRef>(null);
  const [path, setPath] = useState<string>();
  const [pageCount, setPageCount] = useState(0);
  // Android reloads the document whenever a prop changes, so later pages go through `setPage`.
  const [firstPage] = useState(page);
  const shownPage = useRef(page);
  const reportError = useEffectEvent(() => props.onError());

  useEffect(() => {
    const controller = new AbortController();
    fetchPdfFile(url, version, controller.signal).then(setPath, () => {
      if (!controller.signal.aborted) reportError();
    });
    return () => controller.abort();
  }, [url, version]);

  // A later effect could run after the next scroll event, and pull the reader back a page.
  useLayoutEffect(() => {
    if (page > pageCount || page === shownPage.current) return;
    shownPage.current = page;
    view.current?.setPage(page);
  }, [page, pageCount]);

  if (!path) return null;
  return (
    <View aria-label={props.label} style={styles.document}>
      <NativePdf
        ref={view}
        source={{ uri: `file://${path}` }}
        trustAllCerts={false}
        page={firstPage}
        fitPolicy={FIT_WIDTH}
        maxScale={5}
        onLoadComplete={(count) => {
          setPageCount(count);
          props.onLoad(count);
        }}
        onPageChanged={(shown) => {
          shownPage.current = shown;
          props.onPageChange(shown);
        }}
        onError={() => void Promise.allSettled([removePdfFile(path)]).then(props.onError)}
        style={styles.document}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  document: { flex: 1, backgroundColor: colors.fill },
}));
