import type { Citation } from '@naranhi/core/lib/contract/policy';
import { CELL_SEPARATOR } from '../../ports/policyReader';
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
const CLOSING_PROVISO = /\.? (다만|단,|그러나).{30,}$/;
const NAMING_ASIDE = /\s?\((이하[^()]{1,60}(\([^()]{0,20}\)[^()]{0,40})?|[^()]{0,60}참조\s?)\)/g;
/** Lead-ins that add nothing to an item that is a sentence itself. */
const IDLE_LEAD = /다음과 같습니다|^.{0,4}$/;
const LONG_ASIDE = /\([^()]{30,}\)/g;

/** Quotes the sentence of a passage that holds most of the `sought` terms. */
export function quote({ clause, passage: found }: Entry, sought: string[]): Quotation {
  const [firstItem] = found.items;
  const passage = firstItem?.items.length && IDLE_LEAD.test(found.text) ? firstItem : found;
  const sentences = splitSentences(withoutMarker(passage.text));
  const isWholeRow = passage.form === 'row' && passage.text.length <= MAX_SENTENCE;
  let at = positionOfBest(sentences, sought);
  while (at > 0 && isProviso(sentences[at] ?? '')) at--;
  const sentence = isWholeRow ? passage.text : (sentences[at] ?? '');
  const next = sentences[at + 1] ?? '';
  const proviso = !isWholeRow && isProviso(next) ? next : null;

  // The lists of a stock table nest too irregularly to trust.
  const leads = (clause.matter === 'stock' ? [] : leadsOf(passage)).map((lead) =>
    shorten(lead, sought),
  );
  const own = passage.form === 'row' ? readRow(sentence, passage.lead) : sentence;
  const listed = introducesList(sentence) || passage.form === 'item' ? passage.items : [];
  const [first, ...rest] = [...leads, shorten(own, sought), ...listItems(listed, sought)];

  return {
    statement: [first, ...rest.map((line) => `· ${line}`)].join('\n'),
    proviso: proviso && shorten(proviso, sought),
    citation: {
      heading: clause.heading,
      part: clause.part.name,
      ...locate(passage, proviso ? `${sentence} ${proviso}` : sentence),
    },
  };
}

function positionOfBest(texts: string[], sought: string[]): number {
  const counts = texts
    .map(keyOf)
    .map((key) => sought.filter((term) => key.includes(term)).join('').length);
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
function listItems(items: Passage[], sought: string[]): string[] {
  const lines = items.map(({ text }) =>
    shorten(withoutMarker(text).replace(CLOSING_PROVISO, ` (${UNQUOTED_PROVISO})`), [], MAX_ITEM),
  );
  const shown = new Set([positionOfBest(lines, sought)]);
  let room = MAX_LIST;
  for (const [at, line] of lines.entries()) {
    if ((room -= line.length) >= 0) shown.add(at);
  }
  const kept = lines.filter((_, at) => shown.has(at));
  return kept.length < lines.length ? [...kept, OMISSION] : kept;
}

function readRow(row: string, header: Passage | null): string {
  const cells = row.split(CELL_SEPARATOR).map(withoutMarker);
  const names = header?.text.split(CELL_SEPARATOR) ?? [];
  const isLabelled =
    names.length === cells.length && names.every((name) => /^\D{1,12}$/.test(name));
  return cells
    .map((cell, at) => (isLabelled && at > 0 ? `${names[at]}: ${cell}` : cell))
    .join(' / ');
}

/** Drops asides from a long sentence, and at last its middle, but never the verdict at its end. */
function shorten(sentence: string, sought: string[], limit = MAX_SENTENCE): string {
  let text = sentence;
  if (text.length > Math.min(limit, LONG_SENTENCE)) text = text.replace(NAMING_ASIDE, '');
  if (text.length > limit) {
    const isSought = (aside: string): boolean => sought.some((term) => keyOf(aside).includes(term));
    text = text.replace(LONG_ASIDE, (aside) => (isSought(aside) ? aside : `(${OMISSION})`));
  }
  if (text.length <= limit) return text;

  const third = Math.floor(limit / 3);
  const pieces = text.match(new RegExp(`\\S.{0,${third}}(?=\\s|$)|\\S{1,${third}}`, 'g')) ?? [];
  const kept = new Set([0, positionOfBest(pieces, sought), pieces.length - 2, pieces.length - 1]);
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
