import { MAIN_CONTRACT } from '@naranhi/core/lib/contract/policy';
import type { Article } from './articleRuns';
import { LARGER } from './geometry';
import {
  isDivisionTitle,
  isTitle,
  namesRider,
  parseAppendixHeading,
  parseArticleHeading,
} from './headings';
import type { Paragraph } from './paragraphs';
import { withoutMarker } from './wording';

/** The main contract or a rider. */
export interface Part {
  name: string;
  /** The place of its title among the paragraphs. */
  titleIndex: number | undefined;
  articles: Article[];
}

const RIDER = /특 ?약|특 ?별 ?약 ?관|추가 ?약관|특별 ?조항/;
const MAIN = /보 ?통 ?약 ?관|주 ?계 ?약|주 ?보 ?험/;
const SPEAKS_AS_RIDER = /이 ?(?:특약|특별 ?약관|추가 ?(?:특별)?약관)|보통약관|주계약 ?약관/g;
const SPEAKS_AS_CONTRACT = /이 ?(?:보험)?계약|이 ?약관/g;
const UNNAMED_RIDER = '특별약관';
/** How far before its first article a part's title may stand: a cover page and a preamble. */
const TITLE_PARAGRAPHS = 30;

export function nameParts(runs: Article[][], paragraphs: Paragraph[]): Part[] {
  const parts: Part[] = [];
  for (const articles of runs) {
    const { index: start, number } = articles[0]!;
    const titleIndex = findTitle(paragraphs, start);
    const title = titleIndex === undefined ? '' : partName(paragraphs[titleIndex]!.text);
    const previous = parts.at(-1);
    // With no title above it, 제2-1조 opens the next book of the same part.
    if (previous && !title && number[0]! > 1) {
      previous.articles = [...previous.articles, ...articles];
      continue;
    }
    const text = paragraphs.slice(start, articles.at(-1)!.index + 2).map((each) => each.text);
    const isMain = isMainContract(title, text.join('\n'), !previous);
    parts.push({ name: isMain ? MAIN_CONTRACT : title || UNNAMED_RIDER, titleIndex, articles });
  }
  return parts;
}

/** A title without its number in the booklet, its brackets, or the 약관 that follows 특약. */
export function partName(title: string): string {
  return withoutMarker(title.replace(/^(?:제 ?\d+ ?[관장절편][ .]+|(?:\d\d?(?:-\d+)*|[Ⅰ-Ⅻ]) )/, ''))
    .replace(/^[[【<《] ?([^[\]【】<>]*?) ?[\]】>》]$/, '$1')
    .replace(/(특약.*?) ?약관$/, '$1');
}

function findTitle(paragraphs: Paragraph[], start: number): number | undefined {
  let best: number | undefined;
  let bestScore = 0;
  let isRightAbove = true;
  for (let index = start - 1; index >= Math.max(0, start - TITLE_PARAGRAPHS); index--) {
    const paragraph = paragraphs[index]!;
    if (parseArticleHeading(paragraph.text) || parseAppendixHeading(paragraph.text)) break;
    const score = titleScore(paragraph, isRightAbove, paragraph.page === paragraphs[start]!.page);
    if (score > bestScore) [best, bestScore] = [index, score];
    // The same title can stand above a preamble and again below it.
    else if (score && paragraph.text === paragraphs[best!]!.text) best = index;
    isRightAbove &&= isDivisionTitle(paragraph.text);
  }
  return best;
}

/** Its wording counts most, then large type and standing right above the articles. */
function titleScore(
  { text, scale, continued }: Paragraph,
  isRightAbove: boolean,
  isOnPage: boolean,
): number {
  if (continued || !isTitle(text) || text.startsWith('※')) return 0;
  if (isDivisionTitle(text) && !namesRider(text) && !MAIN.test(text)) return 0;
  const name = partName(text).replaceAll(' ', '');
  if (name.length < 3 || name.endsWith('목차') || name === UNNAMED_RIDER) return 0;
  const namesPart = RIDER.test(text) || MAIN.test(text) || name.endsWith('약관');
  const isLarge = scale > LARGER;
  if (!namesPart && !(isLarge && (isOnPage || isRightAbove))) return 0;
  return (namesPart ? 3 : 0) + (isLarge ? 2 : 0) + (isRightAbove ? 2 : 0);
}

/** By its title or, where that does not tell, by what the text calls itself. */
function isMainContract(title: string, text: string, isFirst: boolean): boolean {
  const asRider = text.match(SPEAKS_AS_RIDER)?.length ?? 0;
  const asContract = text.match(SPEAKS_AS_CONTRACT)?.length ?? 0;
  // A booklet's own title can mention its riders.
  if (RIDER.test(title)) return isFirst && asContract > asRider * 3;
  return isFirst || MAIN.test(title) || asContract > asRider;
}
