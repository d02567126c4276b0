import { groupBy } from '../../utils/maps';
import { isDivisionTitle, namesRider, parseAppendixHeading, parseArticleHeading } from './headings';
import type { Paragraph } from './paragraphs';
import { endsWithLeader, holdsSentence } from './wording';

const CONTENTS_TITLE = /(?:목 ?차|차 ?례|색 ?인|contents|index)[\])>】 ]*$/i;
const PAGE_NUMBER = /[ |]+(?:p\.? ?)?\d{1,4}(?: ?(?:p|쪽|페이지))?$/i;
const POINTER = /^.{0,10}제\d+조 ?[([【]|····/;
const MAX_LABEL_LENGTH = 11;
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
    const start = startOfContents(paragraphs, entries);
    const end = endOfContents(paragraphs, entries);
    const inside = entries.filter((index) => index >= start && index <= end);
    if (
      !isContents(
        inside.map((index) => paragraphs[index]!.text),
        end - start + 1,
      )
    )
      continue;
    for (const paragraph of paragraphs.slice(start, end + 1)) leftOut.add(paragraph);
  }
  return [...groupBy(paragraphs, ({ page }) => page).values()].flatMap((page) => {
    const kept = page.filter((paragraph) => !leftOut.has(paragraph));
    const onlyScraps =
      kept.length * 2 < page.length && !kept.some(({ text }) => holdsSentence(text));
    return onlyScraps ? [] : kept;
  });
}

/** A guide's topic that says nothing but which articles to read is an index entry too. */
export function onlyPointsToArticles(paragraphs: Paragraph[]): boolean {
  const others = paragraphs.filter(({ text }) => !POINTER.test(text));
  return (
    others.length < paragraphs.length &&
    others.every(({ text }) => text.length <= MAX_LABEL_LENGTH) &&
    !paragraphs.some(({ text }) => holdsSentence(text))
  );
}

function isContents(entries: string[], lineCount: number): boolean {
  if (entries.length * 2 <= lineCount) return false;
  if (entries.some((text) => CONTENTS_TITLE.test(text)))
    return entries.length >= MIN_ENTRIES_UNDER_TITLE;
  // A clause can list riders too, but not with their pages.
  return entries.filter((text) => !namesRider(text)).length >= MIN_ENTRIES;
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
    namesRider(name) ||
    (name !== text && name.endsWith('약관'))
  );
}

function hasPageNumber(text: string): boolean {
  return endsWithLeader(text) || PAGE_NUMBER.test(text);
}

/** Headings of tables on the pages before can look like entries. */
function startOfContents(paragraphs: Paragraph[], entries: number[]): number {
  const sure = entries
    .map((index) => paragraphs[index]!)
    .find(({ text }) => CONTENTS_TITLE.test(text) || hasPageNumber(text));
  const start = entries.findIndex((index) => paragraphs[index]!.page === sure?.page);
  return entries[start > 0 && start <= MIN_ENTRIES ? start : 0]!;
}

/** The policy's own first titles follow with no sentence between, and look like entries. */
function endOfContents(paragraphs: Paragraph[], entries: number[]): number {
  const numbered = entries.filter((index) => hasPageNumber(paragraphs[index]!.text));
  if (numbered.length * 3 > entries.length) return numbered.at(-1)!;
  const lastPage = paragraphs[entries.at(-1)!]!.page;
  const before = entries.filter((index) => paragraphs[index]!.page < lastPage);
  const opensPolicy = entries.slice(before.length).some((index) => {
    const { text } = paragraphs[index]!;
    return namesRider(text) || parseArticleHeading(text)?.number.at(-1) === 1;
  });
  if (opensPolicy && entries.length - before.length < MIN_ENTRIES && before.length)
    return before.at(-1)!;
  const next = paragraphs[entries.at(-1)! + 1];
  const hasText = next?.page === lastPage && holdsSentence(next.text);
  return entries.at(hasText ? -2 : -1) ?? -1;
}
