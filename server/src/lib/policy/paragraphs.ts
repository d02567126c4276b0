import { CELL_SEPARATOR } from '../ports/policyReader';
import type { BodyStyle } from './geometry';
import { isWholeHeading } from './headings';
import { findJoints, rightEdge, wraps, type Joint } from './joints';
import type { Column } from './readingOrder';
import { WordSpacing, type Wrap } from './wordSpacing';
import { endsSentence } from './wording';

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

export function buildParagraphs(columns: Column[], body: BodyStyle): Paragraph[] {
  const spacing = new WordSpacing(columns.flatMap((column) => column.lines));
  const paragraphs: Paragraph[] = [];
  columns.forEach((column, index) => {
    const { page, lines } = column;
    const previous = columns[index - 1];
    const joints = findJoints(lines, body);
    if (previous && joints[1] !== 'cell' && runsOn(previous, column)) joints[0] = 'wrap';

    const wrapped = lines.flatMap((line, at): Wrap[] =>
      joints[at] === 'wrap' ? [[lines[at - 1] ?? previous!.lines.at(-1)!, line]] : [],
    );
    const spaces = spacing.decide(wrapped).values();
    lines.forEach((line, at) => {
      const joint = joints[at] === 'wrap' && spaces.next().value ? 'space' : joints[at]!;
      const last = paragraphs.at(-1)!;
      if (joint !== 'break' && last.page === page) {
        last.text += GLUE[joint] + line.text;
        return;
      }
      // A word that the page's end cuts in two stays whole, on the page where it starts.
      const cut = joint === 'wrap' ? line.text.split(' ', 1)[0]! : '';
      if (cut) last.text += cut;
      const text = line.text.slice(cut.length).trim();
      const continued = joint !== 'break';
      if (text)
        paragraphs.push({ text, page, scale: line.size / body.size, atTop: at === 0, continued });
    });
  });
  return paragraphs;
}

const GLUE: Record<Exclude<Joint, 'break'>, string> = {
  wrap: '',
  space: ' ',
  cell: CELL_SEPARATOR,
};

function runsOn(previous: Column, column: Column): boolean {
  const upper = previous.lines.at(-1)!;
  const lower = column.lines[0]!;
  return (
    column.page - previous.page <= 1 &&
    upper.text.length > 15 &&
    !endsSentence(upper.text) &&
    !isWholeHeading(lower.text) &&
    wraps(upper, lower, rightEdge(previous.lines))
  );
}
