import type { PageText, TextLine } from '../../src/lib/policy/pageText';

const SIZE = 10;
const LEADING = 16;
const LEFT = 50;
/** Characters to a line. Each is as wide as it is high. */
const MEASURE = 48;

type Item = string | { title: string };

export function line(text: string, left: number, baseline: number, size = SIZE): TextLine {
  const right = left + text.length * size;
  return { text, left, right, baseline, size, bulleted: false, endsWithSpace: false };
}

/** Sets paragraphs under one another, breaking lines inside words as well as between them. */
export function column(
  items: Item[],
  { left = LEFT, top = 130, measure = MEASURE, drawsSpaces = true } = {},
) {
  const lines: TextLine[] = [];
  let baseline = top;
  for (const item of items) {
    if (typeof item !== 'string') {
      lines.push(line(item.title, left, baseline + LEADING, SIZE * 1.4));
      baseline += 3 * LEADING;
      continue;
    }
    for (let rest = item; rest; rest = rest.slice(measure).trim()) {
      const endsWithSpace = drawsSpaces && rest.slice(measure - 1, measure + 1).includes(' ');
      lines.push({ ...line(rest.slice(0, measure).trim(), left, baseline), endsWithSpace });
      baseline += LEADING;
    }
  }
  return lines;
}

export function sheet(...lines: (TextLine | TextLine[])[]): PageText {
  return { width: 595, height: 842, lines: lines.flat() };
}

export function page(...items: Item[]) {
  return sheet(column(items));
}

export const SENTENCE =
  '회사는 등산 중에 다친 피보험자에게 산악구조 비용과 치료에 든 비용을 가입금액의 범위에서 지급합니다.';
export const RIDER_SENTENCE =
  '이 특약은 텐트와 배낭이 산행 중에 망가진 경우에 그 수리에 실제로 든 비용을 보상하는 데에 적용합니다.';
