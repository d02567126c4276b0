import { cleanLine } from '@naranhi/core/utils/text';
import { groupBy } from '../../utils/maps';
import { endsSentence } from './wording';

// Positions are in points from the top left corner of the page, with its text upright.

export interface Glyph {
  /** One UTF-16 unit, or a whole code point. */
  code: number;
  left: number;
  right: number;
  baseline: number;
  /** The font size. */
  size: number;
}

/** Text on one baseline with no wide gap in it: a line of prose, or of one table cell. */
export interface TextLine {
  text: string;
  left: number;
  right: number;
  baseline: number;
  size: number;
  /** It began with a symbol font's bullet or paragraph number, which has no text. */
  bulleted: boolean;
  /** A space was drawn after the last character, so a wrap here falls between words. */
  endsWithSpace: boolean;
}

export interface PageText {
  width: number;
  height: number;
  /** In drawing order. */
  lines: TextLine[];
}

export const SPACE = 0x20;
const NEW_ROW_SHIFT = 4;
const EVEN_GAPS = 0.5;
const SMALLER = 0.8;
// These gaps are measured in font sizes.
const OVERPRINT = 0.1;
const WORD_GAP = 0.14;
const SCRIPT_GAP = 0.32;
const CELL_GAP = 1.5;

function isHangul(code: number): boolean {
  return code >= 0xac00 && code <= 0xd7a3;
}

/** Fonts without a mapping for their space give NUL or U+FFFE for it. */
function isBlank(code: number): boolean {
  return code <= SPACE || code === 0xa0 || code === 0x3000 || code === 0xfffe;
}

function isPrivateUse(code: number): boolean {
  return (
    (code >= 0xe000 && code <= 0xf8ff) || (code >= 0xdb80 && code <= 0xdbff) || code >= 0xf0000
  );
}

/**
 * Groups a page's glyphs, given in drawing order, into lines. `spaces` are those that were drawn
 * on their own, in any order.
 */
export function assembleLines(glyphs: Glyph[], spaces: Glyph[]): TextLine[] {
  const spacesAt = groupBy(spaces, ({ baseline }) => Math.round(baseline));
  return splitRows(glyphs)
    .flatMap((row) => readRow(row.concat(spacesAt.get(Math.round(row.at(-1)!.baseline)) ?? [])))
    .filter((line) => line.text);
}

function splitRows(glyphs: Glyph[]): Glyph[][] {
  const rows: Glyph[][] = [];
  let row: Glyph[] = [];
  let baseline = -Infinity;
  for (const glyph of glyphs) {
    if (Math.abs(glyph.baseline - baseline) >= NEW_ROW_SHIFT && !isSuperscript(glyph, row)) {
      rows.push((row = []));
      baseline = glyph.baseline;
    }
    row.push(glyph);
  }
  return rows;
}

/** A footnote mark such as 주1). */
function isSuperscript({ left, baseline, size }: Glyph, row: Glyph[]): boolean {
  const first = row[0];
  if (!first || size > first.size * SMALLER || baseline > first.baseline) return false;
  return (
    first.baseline - baseline < first.size * 0.7 && Math.abs(left - row.at(-1)!.right) < first.size
  );
}

/** A small 1) after 500 must not read as 5001). */
function isNoteOnFigure(figure: Glyph, note: Glyph): boolean {
  return (
    note.size < figure.size * SMALLER && /^\d\d$/.test(String.fromCodePoint(figure.code, note.code))
  );
}

function readRow(row: Glyph[]): TextLine[] {
  // Some writers draw a line's Hangul first, and its digits and brackets afterwards.
  row.sort((a, b) => a.left - b.left);
  const drawsSpaces = row.some((glyph) => isBlank(glyph.code));
  const lines: TextLine[] = [];
  let line: TextLine | undefined;
  let last: Glyph | undefined;
  for (const glyph of row) {
    const { code, left, right, baseline, size } = glyph;
    const gap = line ? (left - line.right) / Math.max(size, line.size) : Infinity;
    if (isBlank(code)) {
      if (line && gap < 1) line.endsWithSpace = true;
      continue;
    }
    // Bold and shadow are sometimes made by drawing a character twice.
    if (last?.code === code && left - last.left < OVERPRINT * size) continue;
    if (!line || gap > CELL_GAP) {
      const bulleted = isPrivateUse(code);
      line = { text: '', left, right, baseline, size, bulleted, endsWithSpace: false };
      lines.push(line);
    } else {
      // Word sets digits a little apart from Hangul, which is no space: 제 3 조, 180 일.
      const betweenScripts = drawsSpaces && isHangul(code) !== isHangul(last!.code);
      const least = line.endsWithSpace ? 0 : betweenScripts ? SCRIPT_GAP : WORD_GAP;
      if (gap > least || isNoteOnFigure(last!, glyph)) line.text += ' ';
    }
    line.text += String.fromCodePoint(code);
    line.right = Math.max(line.right, right);
    line.endsWithSpace = false;
    if (isHangul(code)) line.size = size;
    last = glyph;
  }
  for (const each of lines) each.text = cleanLine(each.text.replace(/[\p{Co}\ufffd]/gu, ''));
  return isStretched(lines) ? [joinLines(lines)] : lines;
}

/** Justification can spread a line's few words as far apart as cells, but evenly. */
function isStretched(lines: TextLine[]): boolean {
  if (lines.length < 2 || lines.some(({ text }) => text.includes(' '))) return false;
  const gaps = lines.slice(1).map(({ left }, index) => left - lines[index]!.right);
  if (Math.max(...gaps) - Math.min(...gaps) > EVEN_GAPS) return false;
  const lengths = new Set(lines.map(({ text }) => text.length));
  return endsSentence(lines.at(-1)!.text) || (gaps.length > 2 && lengths.size > 2);
}

function joinLines(lines: TextLine[]): TextLine {
  const { right, endsWithSpace } = lines.at(-1)!;
  return { ...lines[0]!, text: lines.map(({ text }) => text).join(' '), right, endsWithSpace };
}
