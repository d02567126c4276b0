import { isDivisionTitle, parseAppendixHeading, parseArticleHeading } from './headings';
import type { Paragraph } from './paragraphs';
import { endsWithLeader, holdsSentence } from './wording';

const CONTENTS_TITLE = /(?:목 ?차|차 ?례|색 ?인|contents|index)[\])>】 ]*$/i;
const PAGE_NUMBER = /[ |]+(?:p\.? ?)?\d{1,4}(?: ?(?:p|쪽|페이지))?$/i;
const MIN_ENTRIES = 5;
const MIN_ENTRIES_UNDER_TITLE = 3;
/** How many lines that are no entries, such as group titles, may stand between two that are. */
const MAX_INTERRUPTION = 4;

/**
 * Leaves out contents and indexes, wherever they stand: stretches of entries with no sentence among
 * them. The rest of a page that holds one is kept.
 */
export function withoutContents(paragraphs: Paragraph[]): Paragraph[] {
  const leftOut = new Set<Paragraph>();
  for (const entries of findStretches(paragraphs)) {
    const stretch = paragraphs.slice(entries[0], endOfContents(paragraphs, entries) + 1);
    const count = entries.filter((index) => index < entries[0]! + stretch.length).length;
    const titled = CONTENTS_TITLE.test(stretch[0]?.text ?? '');
    if (count < (titled ? MIN_ENTRIES_UNDER_TITLE : MIN_ENTRIES)) continue;
    if (count * 2 > stretch.length) for (const paragraph of stretch) leftOut.add(paragraph);
  }
  return paragraphs.filter((paragraph) => !leftOut.has(paragraph));
}

function findStretches(paragraphs: Paragraph[]): number[][] {
  const stretches: number[][] = [];
  let last = -Infinity;
  paragraphs.forEach(({ text }, index) => {
    if (isEntry(text)) {
      if (index - last > MAX_INTERRUPTION + 1) stretches.push([]);
      stretches.at(-1)!.push(index);
      last = index;
    } else if (holdsSentence(text)) {
      last = -Infinity;
    }
  });
  return stretches;
}

function isEntry(text: string): boolean {
  if (endsWithLeader(text)) return true;
  if (text.length > 150 || holdsSentence(text)) return false;
  const name = text.replace(PAGE_NUMBER, '');
  return (
    CONTENTS_TITLE.test(text) ||
    isDivisionTitle(name) ||
    parseArticleHeading(name) !== null ||
    parseAppendixHeading(name) !== null ||
    (name !== text && /특약|약관/.test(name))
  );
}

/** The policy's own first titles follow the contents with no sentence between, and look like entries. */
function endOfContents(paragraphs: Paragraph[], entries: number[]): number {
  const numbered = entries.filter((index) => {
    const { text } = paragraphs[index]!;
    return endsWithLeader(text) || PAGE_NUMBER.test(text);
  });
  if (numbered.length * 3 > entries.length) return numbered.at(-1)!;
  // Without page numbers, they end before the page where the articles start again.
  const last = paragraphs[entries.at(-1)!]!;
  const startsAgain = parseArticleHeading(last.text)?.number.every((part) => part === 1);
  if (!startsAgain) return entries.at(-1)!;
  return entries.findLast((index) => paragraphs[index]!.page < last.page) ?? entries.at(-2) ?? -1;
}
