import { isNextLine, rightEdge, type BodyStyle } from './geometry';
import type { PageText, TextLine } from './pageText';
import { withValuesBesideNames } from './valueColumns';
import { endsSentence } from './wording';

/** A page, or one half of a page set in two columns. */
export interface Column {
  page: number;
  lines: TextLine[];
  /** Where its lines end when they are full. */
  margin: number;
}

/** The place near a page's middle that the fewest lines cross. */
interface Gutter {
  x: number;
  /** A share of the page's lines. */
  crossedBy: number;
}

const THE_ODD_TITLE = 0.04;
const A_WIDE_INSET = 0.2;
const GUTTER_POSITIONS = [0.5, 0.49, 0.51, 0.48, 0.52, 0.47, 0.53, 0.46, 0.54];
const SAME_ROW = 3;
const MAX_CELL_LINE = 30;
const MIN_COLUMN_LINES = 4;
/** The share of two-column pages from which a document's sparse pages are split as well. */
const TWO_COLUMN_DOCUMENT = 0.3;

export function inReadingOrder(pages: PageText[], body: BodyStyle): Column[] {
  const gutters = pages.map(findGutter);
  const evident = pages.map((page, index) => hasTwoColumns(page, gutters[index]!));
  const usual = evident.filter(Boolean).length >= pages.length * TWO_COLUMN_DOCUMENT;
  const halves = pages.map(({ lines }, index) => {
    const { x, crossedBy } = gutters[index]!;
    const split = evident[index] || (usual && crossedBy <= THE_ODD_TITLE) ? x : Infinity;
    return [lines.filter(({ left }) => left < split), lines.filter(({ left }) => left >= split)];
  });
  return halves
    .flatMap((sides, index) =>
      sides.map((lines, side) => {
        // A page of short lines does not show its margin. The pages around it do.
        const edgeAt = (step: number): number => rightEdge(halves[index + step]?.[side] ?? []);
        const isShort = !lines.some((line) => endsSentence(line.text));
        const margin = isShort ? Math.max(...[-4, -2, -1, 0, 1, 2, 4].map(edgeAt)) : edgeAt(0);
        return { page: index + 1, lines: topToBottom(withValuesBesideNames(lines), body), margin };
      }),
    )
    .filter(({ lines }) => lines.length);
}

function findGutter({ width, lines }: PageText): Gutter {
  const positions = GUTTER_POSITIONS.map((share) => share * width);
  const crossings = positions.map((x) => lines.filter((line) => crosses(line, x)).length);
  const fewest = Math.min(...crossings);
  return { x: positions[crossings.indexOf(fewest)]!, crossedBy: fewest / lines.length };
}

function crosses({ left, right }: TextLine, x: number): boolean {
  return left < x && right > x;
}

/** A table has a gutter too, but is drawn from side to side, row after row. */
function hasTwoColumns({ width, lines }: PageText, { x, crossedBy }: Gutter): boolean {
  if (crossedBy > A_WIDE_INSET) return false;
  const sides = lines
    .filter((line) => line.right - line.left > width * 0.3 && !crosses(line, x))
    .map(({ left }) => left < x);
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
  if (line.left < last.right || line.baseline > block.bottom + line.size) return false;
  if (line.baseline >= block.top - line.size) return true;
  // A tall cell starts above the short ones to its left.
  return block.lines.every(
    ({ right, text }) => right <= line.left + line.size && text.length <= MAX_CELL_LINE,
  );
}
