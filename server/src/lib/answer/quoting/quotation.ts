import type { Citation } from '@naranhi/core/lib/contract/policy';
import { closeUpLetters } from '../../policy/wording';
import { CELL_SEPARATOR } from '../../ports/policyReader';
import { appendKoreanTerms } from '../document/english';
import { keyOf, type Entry } from '../document/entries';
import { withoutMarker } from '../document/markers';
import type { Passage } from '../document/passages';
import { endsSentence, introducesList, isProviso, splitSentences } from '../document/sentences';

export interface Quotation {
  /** One sentence, with the list or table rows that complete it. */
  statement: string;
  proviso: string | null;
  citation: Citation;
}

const LONG_SENTENCE = 140;
const MAX_SENTENCE = 330;
const MAX_LIST = 260;
const MAX_ITEM = 130;
const OMISSION = '…';
/** Where there is no room for a proviso, the reader still learns that there is one. */
export const UNQUOTED_PROVISO = `다만, ${OMISSION}`;
const CLOSING_PROVISO = /\.? (다만|단,|그러나)(.{30,}|.*(다음|아래).*)$/;
const NAMING_ASIDE = /\s?\((이하[^()]{1,60}(\([^()]{0,20}\)[^()]{0,40})?|[^()]{0,60}참조\s?)\)/g;
/** Lead-ins that add nothing to an item that is a sentence itself. */
const IDLE_LEAD = /다음과 같습니다|^.{0,4}$/;
/** A summary's badge before a sentence that starts with the same word. */
const REPEATED_CAPTION = /^([가-힣]{3,10})(?: \/)? \1/;
const LONG_ASIDE = /\([^()]{30,}\)/g;

/** Quotes the sentence of a passage that holds most of the `searchTerms` terms. */
export function quoteEntry({ clause, passage: ranked }: Entry, searchTerms: string[]): Quotation {
  const [firstItem] = ranked.items;
  const passage = firstItem?.items.length && IDLE_LEAD.test(ranked.text) ? firstItem : ranked;
  const sentences = splitSentences(withoutMarker(passage.text));
  const isWholeRow = passage.form === 'row' && passage.text.length <= MAX_SENTENCE;
  const bestIndex = findBestIndex(sentences, searchTerms);
  let index = bestIndex;
  while (index > 0 && needsPreviousSentence(sentences[index] ?? '')) index--;
  const sentence = isWholeRow ? passage.text : (sentences[index] ?? '');
  const next = sentences[index + 1] ?? '';
  const proviso = !isWholeRow && (isProviso(next) || index < bestIndex) ? next : null;

  const leads = clause.matter === 'stock' ? findDefiningLead(passage) : leadsOf(passage);
  const text = passage.form === 'row' ? formatRow(sentence, passage.lead) : sentence;
  const body = text.replace(REPEATED_CAPTION, '$1');
  const isListInProviso = proviso !== null && introducesList(proviso) && !introducesList(sentence);
  const isListInSentence =
    !isListInProviso && (introducesList(sentence) || passage.form === 'item');
  const items = formatItems(passage.items, searchTerms);
  const lines = [...leads, body].map((line) => shortenSentence(line, searchTerms));

  return {
    statement: joinAsList([...lines, ...(isListInSentence ? items : [])]),
    proviso:
      proviso &&
      joinAsList([shortenSentence(proviso, searchTerms), ...(isListInProviso ? items : [])]),
    citation: {
      heading: clause.heading,
      part: clause.part.name,
      ...locate(passage, proviso ? `${sentence} ${proviso}` : sentence),
    },
  };
}

function needsPreviousSentence(sentence: string): boolean {
  return isProviso(sentence) || /^(또한|따라서)/.test(sentence);
}

function joinAsList(lines: string[]): string {
  return lines.join('\n· ');
}

/** The lists of a stock table nest too irregularly to trust any other lead-in. */
function findDefiningLead({ form, lead }: Passage): string[] {
  return form === 'item' && lead && introducesList(lead.text) ? [withoutMarker(lead.text)] : [];
}

function findBestIndex(texts: string[], searchTerms: string[]): number {
  const counts = texts
    .map((text) => keyOf(appendKoreanTerms(text)))
    .map((key) => searchTerms.filter((term) => key.includes(term)).join('').length);
  return counts.indexOf(counts.reduce((most, count) => Math.max(most, count), 0));
}

/** The sentences that lead down to a list item, outermost first. */
function leadsOf({ text, form, lead }: Passage): string[] {
  if (form !== 'item' || !lead) return [];
  const sentences = splitSentences(withoutMarker(lead.text.split(CELL_SEPARATOR).at(-1) ?? ''));
  const introduction = sentences.find((sentence) => introducesList(sentence));
  const sentence = introduction ?? sentences[0] ?? '';
  const isIdle = sentence.includes('용어') || (endsSentence(text) && IDLE_LEAD.test(sentence));
  return [...leadsOf(lead), ...(isIdle ? [] : [sentence])];
}

/** As many items as fit, from the first one that bears on the question if that comes late. */
function formatItems(items: Passage[], searchTerms: string[]): string[] {
  const lines = items.map(formatItem);
  const shownIndexes = new Set([findBestIndex(lines, searchTerms)]);
  let remainingLength = MAX_LIST;
  for (const [index, line] of lines.entries()) {
    remainingLength -= line.length;
    if (remainingLength >= 0) shownIndexes.add(index);
  }
  const shown = lines.filter((_, index) => shownIndexes.has(index));
  return shown.length < lines.length ? [...shown, OMISSION] : shown;
}

/** Marks a proviso or a nested list that is left out. */
function formatItem({ text, items }: Passage): string {
  const line = shortenSentence(
    withoutMarker(text).replace(CLOSING_PROVISO, ` (${UNQUOTED_PROVISO})`),
    [],
    MAX_ITEM,
  );
  return items.length > 0 && !line.includes(UNQUOTED_PROVISO) ? `${line} ${OMISSION}` : line;
}

function formatRow(row: string, header: Passage | null): string {
  const cells = row.split(CELL_SEPARATOR).map(withoutMarker).map(closeUpLetters);
  const names = header?.text.split(CELL_SEPARATOR).map(closeUpLetters) ?? [];
  const isLabelled =
    names.length === cells.length && names.every((name) => /^\D{1,12}$/.test(name));
  return cells
    .map((cell, index) => (isLabelled && index > 0 ? `${names[index]}: ${cell}` : cell))
    .join(' / ');
}

/** Drops asides from a long sentence, and at last its middle, but never the verdict at its end. */
function shortenSentence(sentence: string, searchTerms: string[], limit = MAX_SENTENCE): string {
  let text = sentence;
  if (text.length > Math.min(limit, LONG_SENTENCE)) text = text.replace(NAMING_ASIDE, '');
  if (text.length > limit) {
    const isSought = (aside: string): boolean =>
      searchTerms.some((term) => keyOf(aside).includes(term));
    text = text.replace(LONG_ASIDE, (aside) => (isSought(aside) ? aside : `(${OMISSION})`));
  }
  if (text.length <= limit) return text;

  const third = Math.floor(limit / 3);
  const pieces = text.match(new RegExp(`\\S.{0,${third}}(?=\\s|$)|\\S{1,${third}}`, 'g')) ?? [];
  const kept = new Set([
    0,
    findBestIndex(pieces, searchTerms),
    pieces.length - 2,
    pieces.length - 1,
  ]);
  return pieces
    .flatMap((piece, at) => (kept.has(at) ? piece : kept.has(at - 1) ? OMISSION : []))
    .join(' ');
}

/** A sentence that runs over a page is cited where most of it stands. */
function locate({ text, page, turn }: Passage, words: string): Pick<Citation, 'page' | 'quote'> {
  const cut = turn ? turn.at - text.indexOf(words.slice(0, 30)) : words.length;
  const isOnFirstPage = !turn || cut * 2 >= words.length;
  const standing = isOnFirstPage ? words.slice(0, cut) : words.slice(Math.max(0, cut));
  return {
    page: isOnFirstPage ? page : turn.page,
    quote: standing.slice(0, MAX_SENTENCE * 2).trim(),
  };
}
