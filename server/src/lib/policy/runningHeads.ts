import { getOrAdd } from '../../utils/maps';
import { parseAppendixHeading, parseArticleHeading } from './headings';
import type { PageText, TextLine } from './pageText';
import { endsSentence } from './wording';

const HEAD_MARGIN = 0.14;
const OUTER_MARGIN = 0.05;
const SIDE_MARGIN = 0.12;
/** Left and right pages often carry different heads. */
const NEARBY_PAGES = [-2, -1, 1, 2];
const MOSTLY = 0.6;
const NEARLY_ALL = 0.85;

interface MarginLine {
  line: TextLine;
  page: number;
  /** The text without its page number. */
  wording: string;
}

/**
 * Leaves out running heads, feet and thumb tabs. They are told by their place: one in the margin
 * where text mostly repeats from page to page. A table's repeated header row is kept, since other
 * pages have body text in its place.
 */
export function withoutRunningHeads(pages: PageText[]): PageText[] {
  const places = new Map<string, MarginLine[]>();
  pages.forEach((pageText, page) => {
    for (const line of pageText.lines) {
      const place = placeInMargin(line, pageText);
      if (!place || isBodyText(line, pageText)) continue;
      const entry = { line, page, wording: line.text.replace(/[\d\s]+/g, '') };
      getOrAdd(places, place, () => []).push(entry);
    }
  });
  const running = new Set([...places.values()].flatMap(findRunning).map(({ line }) => line));
  return pages.map((page) => ({ ...page, lines: page.lines.filter((line) => !running.has(line)) }));
}

function placeInMargin(line: TextLine, { width, height }: PageText): string | null {
  if (line.right < width * SIDE_MARGIN || line.left > width * (1 - SIDE_MARGIN)) {
    if (!/\d/.test(line.text)) return `x${Math.round(line.left)}`;
  }
  const fromEdge = Math.min(line.baseline, height - line.baseline);
  return fromEdge < height * HEAD_MARGIN ? `y${Math.round(line.baseline)}` : null;
}

/** 별표 3 and 별표 4, at the top of one page after another, differ only as page numbers do. */
function isBodyText({ text, baseline }: TextLine, { height }: PageText): boolean {
  if (Math.min(baseline, height - baseline) < height * OUTER_MARGIN) return false;
  if (endsSentence(text)) return true;
  return parseArticleHeading(text) !== null || parseAppendixHeading(text)?.title === '';
}

function findRunning(entries: MarginLine[]): MarginLine[] {
  const seen = new Set(entries.map(({ page, wording }) => `${page} ${wording}`));
  const repeated = entries.filter(({ page, wording }) =>
    NEARBY_PAGES.some((step) => seen.has(`${page + step} ${wording}`)),
  );
  const share = repeated.length / entries.length;
  return share >= NEARLY_ALL ? entries : share >= MOSTLY ? repeated : [];
}
