import { overlapsAcross } from './geometry';
import type { TextLine } from './pageText';
import { startsItem } from './wording';

/** A rate, an amount or a disease code. */
const VALUE = /^[A-Z]?\d[\dA-Z.,~∼～%*† –-]*(?:[천백만억]*원|[종급])?$/;
const MAX_LOOK_BACK = 200;

/**
 * A table without rules between its rows is drawn as one cell of names, then one of figures. This
 * moves each figure to the name that it stands beside.
 */
export function withValuesBesideNames(lines: TextLine[]): TextLine[] {
  const ordered: TextLine[] = [];
  for (let index = 0; index < lines.length;) {
    const values = valuesFrom(lines, index);
    index += values.length;
    const names = values.length > 1 ? findNames(ordered, values) : null;
    if (!names) {
      ordered.push(...values);
      continue;
    }
    // From the last, so that the places of the names above stay as they are.
    for (let at = values.length - 1; at >= 0; at--) {
      ordered.splice(endOfName(ordered, names[at]!, names[at + 1]), 0, values[at]!);
    }
  }
  return ordered;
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

function findNames(lines: TextLine[], values: TextLine[]): number[] | null {
  const from = Math.max(0, lines.length - MAX_LOOK_BACK);
  const recent = lines.slice(from);
  const places = values.map(({ left, baseline, size }) =>
    recent.findLastIndex(
      (line) => line.right <= left && Math.abs(line.baseline - baseline) < size * 0.9,
    ),
  );
  if (!places.every((place, at) => place > (places[at - 1] ?? -1))) return null;
  // Two figures beside two lines may well be one wrapped cell beside another.
  const areRows = places.length > 2 || startsItem(recent[places[1]!]!.text);
  return areRows ? places.map((place) => from + place) : null;
}

function endOfName(lines: TextLine[], start: number, nextName = lines.length): number {
  let end = start + 1;
  while (end < nextName && isUnder(lines[end - 1]!, lines[end]!) && !startsItem(lines[end]!.text))
    end++;
  return end;
}

function isUnder(upper: TextLine, lower: TextLine): boolean {
  return lower.baseline > upper.baseline && overlapsAcross(upper, lower);
}
