import { CELL_SEPARATOR } from '../ports/policyReader';
import type { BodyStyle } from './geometry';
import { isWholeHeading } from './headings';
import { findJoints, isWrapped, type Joint } from './joints';
import type { Column } from './readingOrder';
import { WordSpacing } from './wordSpacing';
import { closeUpFigures, endsSentence } from './wording';

/** A paragraph, list item, title or table row, or as much of one as stands on one page. */
export interface Paragraph {
  text: string;
  page: number;
  /** The font size as a multiple of the body text's. */
  scale: number;
  /** Nothing stands above it on its page or in its column. */
  atTop: boolean;
  /** It goes on from the page before. */
  continued: boolean;
}

const GLUE: Record<Joint, string | null> = {
  break: null,
  wrap: '',
  cellWrap: '',
  space: ' ',
  cell: CELL_SEPARATOR,
};

export function buildParagraphs(columns: Column[], body: BodyStyle): Paragraph[] {
  const spacing = new WordSpacing(columns.flatMap((column) => column.lines));
  const paragraphs: Paragraph[] = [];
  columns.forEach((column, index) => {
    const { page, lines } = column;
    const glues = findGlues(column, columns[index - 1], body, spacing);
    lines.forEach((line, at) => {
      const glue = glues[at] ?? null;
      const last = paragraphs.at(-1)!;
      if (glue !== null && last.page === page) {
        last.text += glue + line.text;
        return;
      }
      // A word that the page's end cuts in two stays whole, on the page where it starts.
      const cut = glue === '' ? line.text.split(' ', 1)[0]! : '';
      if (cut) last.text += cut;
      const text = line.text.slice(cut.length).trim();
      const scale = line.size / body.size;
      if (text) paragraphs.push({ text, page, scale, atTop: at === 0, continued: glue !== null });
    });
  });
  for (const paragraph of paragraphs) paragraph.text = closeUpFigures(paragraph.text);
  return paragraphs;
}

/** What joins each line to the one before it, or null where a paragraph starts. */
function findGlues(
  column: Column,
  previous: Column | undefined,
  body: BodyStyle,
  spacing: WordSpacing,
): (string | null)[] {
  const { lines } = column;
  const joints = findJoints(column, body);
  if (previous && joints[1] !== 'cell' && runsOn(previous, column)) joints[0] = 'wrap';
  const glues = joints.map((joint) => GLUE[joint]);

  const wrapped = [...glues.keys()].filter((at) => glues[at] === '');
  const spaced = spacing.decide(
    wrapped.map((at) => ({
      upper: lines[at - 1] ?? previous!.lines.at(-1)!,
      lower: lines[at]!,
      inCell: joints[at] === 'cellWrap',
    })),
  );
  wrapped.forEach((at, index) => (glues[at] = spaced[index] ? ' ' : ''));
  return glues;
}

function runsOn(previous: Column, column: Column): boolean {
  const upper = previous.lines.at(-1)!;
  const lower = column.lines[0]!;
  const indent = (previous.margin - upper.left - (column.margin - lower.left)) / upper.size;
  return (
    column.page - previous.page <= 1 &&
    upper.text.length > 15 &&
    (indent < 4 || endsSentence(lower.text)) &&
    !endsSentence(upper.text) &&
    !isWholeHeading(lower.text) &&
    isWrapped(upper, lower, previous.margin)
  );
}
