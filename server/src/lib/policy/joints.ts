import { isNextLine, isSameSize, LARGER, rightEdge, TITLE_SCALE, type BodyStyle } from './geometry';
import { isWholeHeading, namesRider } from './headings';
import type { TextLine } from './pageText';
import type { Column } from './readingOrder';
import { endsSentence, endsWithLeader, hasOpenBracket, isMarkerOnly, startsItem } from './wording';

/**
 * How a line follows the one before it. A wrap may fall inside a word. So may a `cellWrap`, but in
 * a narrow cell the author often breaks lines by hand, whatever the writer does elsewhere.
 */
export type Joint = 'break' | 'wrap' | 'cellWrap' | 'space' | 'cell';

/** Lines that stand close under one another: some paragraphs, or one table cell. */
interface Stack {
  lines: TextLine[];
  right: number;
}

/** These open a paragraph, or a reference in the middle of a sentence. */
const MAY_START_PARAGRAPH = /^(?:[[<【〔(·ㆍ]|제 ?\d[\d-]* ?[조관장절편])/;
/** A line is full with less room left than this many characters take. */
const FULL = 1.5;
const SHORT_LINE = 25;
/** As in 면책기간: 90일. */
const LABELLED_VALUE = /^(?:[^:(]{2,14}|[A-Z][a-z ]{2,30}): /;

/** The joint before each of a column's lines. */
export function findJoints({ lines, margin }: Column, body: BodyStyle): Joint[] {
  const stacks = splitStacks(lines, body);
  const beside: boolean[] = [];
  stacks.forEach((stack, index) => {
    beside.push(index > 0 && isBeside(stacks[index - 1]!, stack, beside[index - 1]!));
  });

  return stacks.flatMap((stack, index) => {
    const rowGoesOn = beside[index + 1] ?? false;
    const isCell = beside[index] || rowGoesOn;
    const edge = isCell || isBoxedProse(stack) ? stack.right : margin;
    return stack.lines.map((line, at): Joint => {
      const upper = stack.lines[at - 1];
      if (!upper) return beside[index] ? jointInRow(stacks[index - 1]!, line) : 'break';
      const isCutShort = !fills(upper, margin) || upper.text.length < SHORT_LINE;
      if (isCutShort && continuesTitle(upper, line, body)) return 'space';
      if (isWrapped(upper, line, edge))
        return isCell && upper.text.length < SHORT_LINE ? 'cellWrap' : 'wrap';
      return rowGoesOn || completesItem(upper, line) ? 'space' : 'break';
    });
  });
}

/** Whether `lower` continues `upper` because its first word did not fit before `edge`. */
export function isWrapped(upper: TextLine, lower: TextLine, edge: number): boolean {
  if (lower.bulleted || !isSameSize(upper, lower) || endsWithLeader(upper.text)) return false;
  if (LABELLED_VALUE.test(upper.text) && LABELLED_VALUE.test(lower.text)) return false;
  const isFull = fills(upper, edge);
  // The last syllable of 합니다. looks like the third item of a list.
  if (lower.text === '다.') return true;
  if (/[니한된있없같는본]$/.test(upper.text) && /^다[.)\]]/.test(lower.text)) return true;
  if (startsItem(lower.text))
    return isFull && hasOpenBracket(upper.text) && /^\d+\)/.test(lower.text);
  if (isWholeHeading(lower.text) && (!fills(lower, edge) || isWholeHeading(upper.text)))
    return false;
  if (endsSentence(upper.text)) {
    const isOutdented = lower.left < upper.left - upper.size / 2;
    return isFull && !isOutdented && !MAY_START_PARAGRAPH.test(lower.text);
  }
  if (!isFull && /^[·ㆍ]/.test(lower.text)) return false;
  if (!isFull && isWholeHeading(upper.text) && !hasOpenBracket(upper.text)) return false;
  const firstWord = lower.text.split(' ', 1)[0]!;
  // A line wrapped at words stops short by up to the next word's width.
  const firstWordWidth = ((lower.right - lower.left) * firstWord.length) / lower.text.length;
  return edge - upper.right < 1.25 * firstWordWidth + 2.5 * upper.size;
}

/** An item's condition in brackets, and its benefit after a colon, can have lines of their own. */
function completesItem(upper: TextLine, lower: TextLine): boolean {
  if (endsSentence(upper.text) || isWholeHeading(upper.text) || !isSameSize(upper, lower))
    return false;
  return /^:|^\([^(]*\)$/.test(lower.text) && !startsItem(lower.text);
}

function fills(line: TextLine, edge: number): boolean {
  return edge - line.right < FULL * line.size;
}

function splitStacks(lines: TextLine[], body: BodyStyle): Stack[] {
  const groups: TextLine[][] = [];
  lines.forEach((line, index) => {
    if (index > 0 && isNextLine(lines[index - 1]!, line, body)) groups.at(-1)!.push(line);
    else groups.push([line]);
  });
  return groups
    .flatMap((group, index) => cutOutCell(group, groups[index - 1]?.at(-1), groups[index + 1]?.[0]))
    .filter((group) => group.length)
    .map((group) => ({ lines: group, right: rightEdge(group) }));
}

/** A cell does not reach over its neighbours, so lines that do are prose above or below the table. */
function cutOutCell(group: TextLine[], before?: TextLine, after?: TextLine): TextLine[][] {
  let start = 0;
  let end = group.length;
  if (before && standsRight(before, group[0]!) && !isMarkerOnly(before.text)) {
    const below = group.findIndex((line) => line.left < before.right - line.size);
    if (below > 0) end = below;
  }
  if (after && standsRight(group.at(-1)!, after)) {
    start =
      group
        .slice(0, -1)
        .findLastIndex((line) => line.right > after.left || isWholeHeading(line.text)) + 1;
    if (start > 0 && start < group.length - 1 && endsSentence(group[start]!.text)) start++;
  }
  const [first, second] = start < end ? [start, end] : [end, start];
  return [group.slice(0, first), group.slice(first, second), group.slice(second)];
}

function standsRight(line: TextLine, next: TextLine): boolean {
  return next.left >= line.right && next.baseline <= line.baseline + next.size;
}

/** A cell that spans several rows is centred in them, so within a row the next cell may be lower. */
function isBeside(previous: Stack, stack: Stack, inRow: boolean): boolean {
  const first = stack.lines[0]!;
  if (first.left < previous.right - first.size) return false;
  return inRow || first.baseline <= previous.lines.at(-1)!.baseline + first.size;
}

/** A wide gap also follows a list's number, leaves a blank to fill in, and spreads a short word: 목   차. */
function jointInRow(previous: Stack, line: TextLine): Joint {
  const before = previous.lines.at(-1)!.text;
  if (/^[가-힣]$/.test(before) && /^[가-힣]$/.test(line.text)) return 'wrap';
  if (/^[\d-]+$/.test(before) && namesRider(line.text)) return 'space';
  return isMarkerOnly(before) || /[(:｜]$/.test(before) || line.text.startsWith(':')
    ? 'space'
    : 'cell';
}

function isBoxedProse({ lines }: Stack): boolean {
  return (
    lines.some((line) => endsSentence(line.text)) && lines.some((line) => line.text.length > 15)
  );
}

function continuesTitle(upper: TextLine, lower: TextLine, body: BodyStyle): boolean {
  const isCondition = /(?:경우|때)$/.test(upper.text);
  const isLarge = upper.size >= body.size * TITLE_SCALE && upper.text.length < 30 && !isCondition;
  const indent = lower.left - upper.left;
  const isCentred =
    Math.abs(indent) > upper.size && Math.abs(upper.right - lower.right - indent) < upper.size;
  const standsOut = isCentred || upper.size > body.size * LARGER;
  return (
    (isLarge || (standsOut && namesRider(`${upper.text} ${lower.text}`))) &&
    isSameSize(upper, lower) &&
    !endsSentence(upper.text) &&
    !/(?:약관|특약)$/.test(upper.text) &&
    !startsItem(lower.text) &&
    ![upper, lower].some((line) => /^제 ?\d/.test(line.text))
  );
}
