import { overlapsAcross } from './geometry';
import type { TextLine } from './pageText';
import { startsItem } from './wording';

/** A rate, an amount or a disease code, perhaps with a note in brackets. */
const VALUE = /^[A-Z]?\d[\dA-Z.,~∼～%*† –-]*(?:[천백만억]*원|[종급])?(?:\(.*\))?$/;

/** Where a figure belongs: between two lines of the page, and level with its name. */
interface Place {
  order: number;
  baseline: number;
}

/**
 * A table without rules between its rows is drawn as one cell of names and one of figures. This
 * moves each figure to its name.
 */
export function withValuesBesideNames(lines: TextLine[]): TextLine[] {
  const placed: { line: TextLine; order: number }[] = [];
  while (placed.length < lines.length) {
    const start = placed.length;
    const values = valuesFrom(lines, start);
    const places = values.length > 1 ? findPlaces(lines, start, values) : undefined;
    values.forEach((line, at) => {
      const place = places?.[at];
      if (place) placed.push({ line: { ...line, baseline: place.baseline }, order: place.order });
      else placed.push({ line, order: start + at });
    });
  }
  return placed.sort((a, b) => a.order - b.order).map(({ line }) => line);
}

/** The figures that stand under one another from `start`, or else that line alone. */
function valuesFrom(lines: TextLine[], start: number): TextLine[] {
  let end = start + 1;
  while (end < lines.length && VALUE.test(lines[end - 1]!.text) && VALUE.test(lines[end]!.text)) {
    if (!isUnder(lines[end - 1]!, lines[end]!)) break;
    end++;
  }
  return lines.slice(start, end);
}

function findPlaces(lines: TextLine[], start: number, values: TextLine[]): Place[] | undefined {
  const beside = (index: number, side: number): Place => ({
    order: index + side / 2,
    baseline: lines[index]!.baseline,
  });
  const names = findItems(lines, start, values) ?? findLevel(lines, 0, start, values);
  if (names)
    return names.map((name, at) => beside(lastLineOf(lines, name, names[at + 1] ?? start), 1));
  // A column of row numbers is drawn before its names.
  return findLevel(lines, start + values.length, lines.length, values)?.map((name) =>
    beside(name, -1),
  );
}

/** As many list items as figures belong together in order, even where they have drifted apart. */
function findItems(lines: TextLine[], start: number, values: TextLine[]): number[] | null {
  const items: number[] = [];
  for (let index = start - 1; index >= 0 && lines[index]!.right <= values[0]!.left; index--) {
    if (startsItem(lines[index]!.text)) items.unshift(index);
    if (index > 0 && !isUnder(lines[index - 1]!, lines[index]!)) break;
  }
  return items.length === values.length ? items : null;
}

function findLevel(
  lines: TextLine[],
  from: number,
  to: number,
  values: TextLine[],
): number[] | null {
  // Two figures beside two lines may well be one wrapped cell beside another.
  if (values.length < 3) return null;
  const among = lines.slice(from, to);
  const places = values.map(({ baseline, size }) =>
    among.findLastIndex(
      (line) => Math.abs(line.baseline - baseline) < size * 0.9 && !VALUE.test(line.text),
    ),
  );
  const inOrder = places.every((place, at) => place > (places[at - 1] ?? -1));
  return inOrder ? places.map((place) => from + place) : null;
}

function lastLineOf(lines: TextLine[], name: number, limit: number): number {
  let end = name + 1;
  while (end < limit && isUnder(lines[end - 1]!, lines[end]!) && !startsItem(lines[end]!.text))
    end++;
  return end - 1;
}

function isUnder(upper: TextLine, lower: TextLine): boolean {
  return lower.baseline > upper.baseline && overlapsAcross(upper, lower);
}
