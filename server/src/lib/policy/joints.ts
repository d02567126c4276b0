import { isNextLine, isSameSize, type BodyStyle } from './geometry';
import { isWholeHeading } from './headings';
import type { TextLine } from './pageText';
import { endsSentence, endsWithLeader, hasOpenBracket, isMarkerOnly, startsItem } from './wording';

/** How a line follows the one before it. A wrap may fall inside a word. */
export type Joint = 'break' | 'wrap' | 'space' | 'cell';

/** Lines that stand close under one another: some paragraphs, or one table cell. */
interface Stack {
  lines: TextLine[];
  right: number;
}

/** These open a paragraph, or a reference in the middle of a sentence. */
const MAY_START_PARAGRAPH = /^(?:[[<【〔(·ㆍ]|제 ?\d[\d-]* ?[조관장절편])/;
const TITLE_SIZE = 1.15;

/** The joint before each of a column's lines. */
export function findJoints(lines: TextLine[], body: BodyStyle): Joint[] {
  const stacks = splitStacks(lines, body);
  const margin = rightEdge(lines);
  const beside: boolean[] = [];
  stacks.forEach((stack, index) => {
    beside.push(index > 0 && isBeside(stacks[index - 1]!, stack, beside[index - 1]!));
  });

  return stacks.flatMap((stack, index) => {
    const rowGoesOn = beside[index + 1] ?? false;
    const hasOwnEdge = beside[index] || rowGoesOn || isBoxedProse(stack);
    return stack.lines.map((line, at): Joint => {
      const upper = stack.lines[at - 1];
      if (!upper) return beside[index] ? jointInRow(stacks[index - 1]!, line) : 'break';
      if (continuesTitle(upper, line, body)) return 'space';
      if (wraps(upper, line, hasOwnEdge ? stack.right : margin)) return 'wrap';
      return rowGoesOn ? 'space' : 'break';
    });
  });
}

export function rightEdge(lines: TextLine[]): number {
  return lines.reduce((edge, line) => Math.max(edge, line.right), 0);
}

/** Whether `lower` goes on from `upper` for want of room before `edge`. */
export function wraps(upper: TextLine, lower: TextLine, edge: number): boolean {
  if (lower.bulleted || !isSameSize(upper, lower) || endsWithLeader(upper.text)) return false;
  const room = (edge - upper.right) / upper.size;
  if (/[니한된있없같는본]$/.test(upper.text) && lower.text.startsWith('다.')) return true;
  if (startsItem(lower.text))
    return room < 1.5 && hasOpenBracket(upper.text) && /^\d+\)/.test(lower.text);
  if (endsSentence(upper.text)) return room < 1.5 && !MAY_START_PARAGRAPH.test(lower.text);
  if (room > 1.5 && isWholeHeading(upper.text) && !hasOpenBracket(upper.text)) return false;
  const firstWord = lower.text.split(' ', 1)[0]!;
  const firstWordWidth = ((lower.right - lower.left) * firstWord.length) / lower.text.length;
  return room < (1.25 * firstWordWidth) / upper.size + 2.5;
}

function splitStacks(lines: TextLine[], body: BodyStyle): Stack[] {
  const starts = lines.map(
    (line, index) => index === 0 || !isNextLine(lines[index - 1]!, line, body),
  );
  // A cell does not reach over its neighbour, so a line that does is prose next to the table.
  lines.forEach((line, index) => {
    const before = lines[index - 1];
    if (!before || line.left < before.right || line.baseline > before.baseline + line.size) return;
    for (let at = index - 1; !starts[at]; at--) {
      if (lines[at - 1]!.right > line.left) starts[at++] = true;
    }
    for (let at = index + 1; starts[at] === false; at++) {
      if (lines[at]!.left < before.right - line.size && !isMarkerOnly(before.text))
        starts[at--] = true;
    }
  });
  const groups: TextLine[][] = [];
  lines.forEach((line, index) => (starts[index] ? groups.push([line]) : groups.at(-1)!.push(line)));
  return groups.map((group) => ({ lines: group, right: rightEdge(group) }));
}

/** A cell that spans several rows is centred in them, so within a row the next cell may be lower. */
function isBeside(previous: Stack, stack: Stack, inRow: boolean): boolean {
  const first = stack.lines[0]!;
  if (first.left < previous.right - first.size) return false;
  return inRow || first.baseline <= previous.lines.at(-1)!.baseline + first.size;
}

/** A wide gap also follows a list's number, and spreads a short word: 목   차. */
function jointInRow(previous: Stack, line: TextLine): Joint {
  const before = previous.lines.at(-1)!.text;
  if (/^[가-힣]$/.test(before) && /^[가-힣]$/.test(line.text)) return 'wrap';
  return isMarkerOnly(before) ? 'space' : 'cell';
}

function isBoxedProse({ lines }: Stack): boolean {
  return (
    lines.some((line) => endsSentence(line.text)) && lines.some((line) => line.text.length > 15)
  );
}

function continuesTitle(upper: TextLine, lower: TextLine, body: BodyStyle): boolean {
  return (
    upper.size >= body.size * TITLE_SIZE &&
    isSameSize(upper, lower) &&
    upper.text.length < 30 &&
    !endsSentence(upper.text) &&
    !/(?:약관|특약)$/.test(upper.text) &&
    !startsItem(lower.text) &&
    ![upper, lower].some((line) => /^제 ?\d/.test(line.text))
  );
}
