import { MAIN_CONTRACT } from '@naranhi/core/lib/contract/policy';
import type { Article } from './articleRuns';
import { isDivisionTitle, isTitle, namesRider, parseAppendixHeading } from './headings';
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
const UNNAMED_RIDER = '특별약관';
/** How far before its first article a part's title may stand: a cover page and a preamble. */
const TITLE_PARAGRAPHS = 30;

export function nameParts(runs: Article[][], paragraphs: Paragraph[]): Part[] {
  return runs.map((articles, at) => {
    const start = articles[0]!.index;
    const from = Math.max((runs[at - 1]?.at(-1)!.index ?? -1) + 1, start - TITLE_PARAGRAPHS);
    const titleIndex = findTitle(paragraphs, from, start);
    const title = titleIndex === undefined ? '' : partName(paragraphs[titleIndex]!.text);
    const text = paragraphs.slice(start, articles.at(-1)!.index + 2).map((each) => each.text);
    const isMain = isMainContract(title, text.join('\n'), at === 0);
    return { name: isMain ? MAIN_CONTRACT : title || UNNAMED_RIDER, titleIndex, articles };
  });
}

/** A title without its number in the booklet, or the 약관 that follows 특약. */
export function partName(title: string): string {
  return withoutMarker(title.replace(/^제 ?\d+ ?[관장절편][ .]+/, ''))
    .replace(/^[[【<《] ?([^[\]【】<>]*?) ?[\]】>》]$/, '$1')
    .replace(/(특약.*?) ?약관$/, '$1');
}

function findTitle(paragraphs: Paragraph[], from: number, start: number): number | undefined {
  let best: number | undefined;
  let bestScore = 0;
  let distance = 0;
  for (let index = start - 1; index >= from; index--) {
    const paragraph = paragraphs[index]!;
    const score = titleScore(paragraph, distance);
    if (score > bestScore) [best, bestScore] = [index, score];
    // The same title can stand above a preamble and again below it.
    else if (score && paragraph.text === paragraphs[best!]!.text) best = index;
    if (!isDivisionTitle(paragraph.text)) distance++;
  }
  return best;
}

/** Its wording counts most, then large type and standing right above the articles. */
function titleScore({ text, scale, continued }: Paragraph, distance: number): number {
  if (continued || !isTitle(text) || text.startsWith('※') || parseAppendixHeading(text)) return 0;
  const name = partName(text).replaceAll(' ', '');
  if (name.length < 3 || /목차$/.test(name)) return 0;
  const namesPart =
    (RIDER.test(text) || MAIN.test(text) || name.endsWith('약관')) && name !== UNNAMED_RIDER;
  if (isDivisionTitle(text) && !namesRider(text) && !MAIN.test(text)) return 0;
  const score = (namesPart ? 3 : 0) + (scale > 1.05 ? 2 : 0) + (distance === 0 ? 2 : 0);
  return namesPart || scale > 1.05 ? score : 0;
}

function isMainContract(title: string, text: string, isFirst: boolean): boolean {
  if (RIDER.test(title)) return false;
  if (MAIN.test(title)) return true;
  // Otherwise, by what the text calls itself.
  const asRider = text.match(/이 ?(?:특약|특별 ?약관|추가 ?(?:특별)?약관)/g)?.length ?? 0;
  const asContract = text.match(/이 ?(?:보험)?계약|이 ?약관/g)?.length ?? 0;
  return asContract > asRider || (isFirst && asRider === 0);
}
