import type { PageText, TextLine } from './pageText';

/** How a document sets its body text. */
export interface BodyStyle {
  size: number;
  /** The widest step from one line to the next within a paragraph, in font sizes. */
  maxLeading: number;
}

/** From this multiple of another size, type is seen to be larger. */
export const LARGER = 1.05;
/** From this multiple of the body's size, type is a title's. */
export const TITLE_SCALE = 1.15;
const USUAL_MAX_LEADING = 2;

export function measureBody(pages: PageText[]): BodyStyle {
  const sizes: number[] = [];
  const leadings: number[] = [];
  for (const { lines } of pages) {
    lines.forEach((line, index) => {
      if (line.text.length < 20) return;
      sizes.push(line.size);
      const next = lines[index + 1];
      if (next && next.baseline > line.baseline && !line.text.endsWith('.')) {
        leadings.push((next.baseline - line.baseline) / line.size);
      }
    });
  }
  return {
    size: commonest(sizes) ?? Infinity,
    maxLeading: Math.max(USUAL_MAX_LEADING, Math.min((commonest(leadings) ?? 0) * 1.15, 2.6)),
  };
}

function commonest(values: number[]): number | undefined {
  const counts = new Map<number, number>();
  for (const value of values) {
    const tenths = Math.round(value * 10);
    counts.set(tenths, (counts.get(tenths) ?? 0) + 1);
  }
  const top = [...counts].sort((a, b) => b[1] - a[1])[0];
  return top && top[0] / 10;
}

export function overlapsAcross(a: TextLine, b: TextLine): boolean {
  return a.left < b.right && b.left < a.right;
}

/** Whether `lower` stands under `upper` as the next line of a paragraph or cell would. */
export function isNextLine(upper: TextLine, lower: TextLine, body: BodyStyle): boolean {
  const step = lower.baseline - upper.baseline;
  return step > 0 && step <= body.maxLeading * upper.size && overlapsAcross(upper, lower);
}

export function isSameSize(a: { size: number }, b: { size: number }): boolean {
  return Math.abs(a.size - b.size) <= 0.06 * a.size;
}

export function rightEdge(lines: TextLine[]): number {
  return lines.reduce((edge, line) => Math.max(edge, line.right), 0);
}
