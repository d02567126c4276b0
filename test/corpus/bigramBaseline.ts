import { readFile } from 'node:fs/promises';
import { bigrams, squeeze } from '@naranhi/server/lib/answer/words';
import { loadPdfium } from '@naranhi/server/plugins/pdf/pdfium';
import { readPdfText } from '@naranhi/server/plugins/pdf/readPdfText';
import MiniSearch from 'minisearch';

const WINDOW = /.{1,500}/g;
const PAGES_CITED = 3;

/** Plain BM25 on character bigrams over windows of each page, with no lexicon and no clauses. */
export async function createBaseline(pdfPath: string) {
  const pages = readPdfText(await loadPdfium(), await readFile(pdfPath));
  const windows = pages.flatMap(({ lines }, at) => {
    const whole = squeeze(lines.map(({ text }) => text).join(''));
    return (whole.match(WINDOW) ?? []).map((text) => ({ text, page: at + 1 }));
  });
  const search = new MiniSearch({
    fields: ['text'],
    storeFields: ['page'],
    tokenize: bigrams,
    searchOptions: { bm25: { k: 1.2, b: 0.75, d: 0 } },
  });
  search.addAll(windows.map((window, id) => ({ ...window, id })));

  return function findPages(question: string): number[] {
    const ranked = search
      .search(squeeze(question))
      // MiniSearch multiplies BM25 by the number of terms that matched.
      .sort((a, b) => b.score / b.queryTerms.length - a.score / a.queryTerms.length);
    return [...new Set<number>(ranked.map(({ page }) => page))].slice(0, PAGES_CITED);
  };
}
