import { isNextLine, rightEdge, type BodyStyle } from './geometry';
import type { PageText, TextLine } from './pageText';
import { endsSentence } from './wording';

/** A page, or one half of a page set in two columns. */
export interface Column {
  page: number;
  lines: TextLine[];
  /** Where its lines end when they are full. */
  margin: number;
}

const GUTTER_POSITIONS = [0.5, 0.49, 0.51, 0.48, 0.52, 0.47, 0.53, 0.46, 0.54];
const SAME_ROW = 3;
const MIN_COLUMN_LINES = 4;
/** The share of two-column pages from which a document's sparse pages are split as well. */
const TWO_COLUMN_DOCUMENT = 0.3;

export function inReadingOrder(pages: PageText[], body: BodyStyle): Column[] {
  const gutters = pages.map(findGutter);
  const evident = pages.map((page, index) => hasTwoColumns(page, gutters[index]));
  const usual = evident.filter(Boolean).length >= pages.length * TWO_COLUMN_DOCUMENT;
  const halves = pages.map(({ lines }, index) => {
    const gutter = (usual || evident[index] ? gutters[index] : undefined) ?? Infinity;
    return [lines.filter(({ left }) => left < gutter), lines.filter(({ left }) => left >= gutter)];
  });
  return halves
    .flatMap((sides, index) =>
      sides.map((lines, side) => {
        // A page of short lines does not show its margin. The nearest pages on its side do.
        const edgeAt = (step: number): number => rightEdge(halves[index + step]?.[side] ?? []);
        const isShort = !lines.some((line) => endsSentence(line.text));
        const margin = isShort ? Math.max(...[-4, -2, 0, 2, 4].map(edgeAt)) : edgeAt(0);
        return { page: index + 1, lines: topToBottom(lines, body), margin };
      }),
    )
    .filter(({ lines }) => lines.length);
}

/** A place near the middle that at most the odd title crosses. */
function findGutter({ width, lines }: PageText): number | undefined {
  const positions = GUTTER_POSITIONS.map((share) => share * width);
  const crossings = positions.map((x) => lines.filter((l) => l.left < x && l.right > x).length);
  const fewest = Math.min(...crossings);
  return fewest <= lines.length * 0.04 ? positions[crossings.indexOf(fewest)] : undefined;
}

/** A table has a gutter too, but is drawn from side to side, row after row. */
function hasTwoColumns({ width, lines }: PageText, gutter: number | undefined): boolean {
  if (gutter === undefined) return false;
  const sides = lines
    .filter(({ left, right }) => right - left > width * 0.3)
    .map(({ left }) => left < gutter);
  const onLeft = sides.filter(Boolean).length;
  const switches = sides.filter((side, index) => index > 0 && side !== sides[index - 1]).length;
  return Math.min(onLeft, sides.length - onLeft) >= MIN_COLUMN_LINES && switches <= 3;
}

interface Block {
  top: number;
  bottom: number;
  lines: TextLine[];
}

/**
 * Titles and boxes are often drawn before or after the text around them, so blocks are sorted by
 * height. Within a block, drawing order stays, which keeps a table row's cells whole.
 */
function topToBottom(lines: TextLine[], body: BodyStyle): TextLine[] {
  const blocks: Block[] = [];
  for (const line of lines) {
    const block = blocks.at(-1);
    if (block && belongsTo(block, line, body)) {
      block.lines.push(line);
      block.top = Math.min(block.top, line.baseline);
      block.bottom = Math.max(block.bottom, line.baseline);
    } else {
      blocks.push({ top: line.baseline, bottom: line.baseline, lines: [line] });
    }
  }
  return blocks
    .sort((a, b) =>
      Math.abs(a.top - b.top) < SAME_ROW ? a.lines[0]!.left - b.lines[0]!.left : a.top - b.top,
    )
    .flatMap((block) => block.lines);
}

function belongsTo(block: Block, line: TextLine, body: BodyStyle): boolean {
  const last = block.lines.at(-1)!;
  if (isNextLine(last, line, body)) return true;
  return line.left >= last.right && line.baseline <= block.bottom + line.size;
}
