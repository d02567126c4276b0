import { CELL_SEPARATOR, type PolicyChunk } from '../ports/policyReader';
import { isProviso } from './sentences';

/** A paragraph, list item or table row: the unit that is ranked and quoted. */
export interface Passage {
  text: string;
  form: 'paragraph' | 'item' | 'row';
  page: number;
  /** Where in `text` the next page begins, if the passage runs over. */
  turn: { at: number; page: number } | null;
  /** The sentence that introduces an item, or the header of a row's table. */
  lead: Passage | null;
  items: Passage[];
  /** It stands in a box that explains a word or gives an example. */
  isNote: boolean;
}

/** List markers, outermost first. */
const MARKERS = [
  /^[①-⑳]\s*/,
  /^\d{1,2}\s?\.(?!\d)\s*/,
  /^[가나다라마바사아자차카타파하]\s?\.\s*/,
  /^\(?(\d{1,2}|[가나다라마바사])\)\s*/,
  /^[-·ㆍ•∙○●▶■□※]\s*/,
];
const NOTE_TITLE = /^(【.*】|\[.*[\]}]|<.*>|〔.*〕)$/;
const SENTENCE_END = /(다\s?\.|니다|[요오]\.)\)?$/;
/** Policies speak politely (합니다). The statutes that they quote in boxes do not (한다). */
const STATUTE_STYLE = /[한된있없같본는]다\s?\.?(\s*<.*>)?$/;
export const INTRODUCES_LIST = /다음(?!\s?(날|달))|아래|각\s?호|각\s?목/;

export function withoutMarker(text: string): string {
  return text.replace(MARKERS.find((marker) => marker.test(text)) ?? '', '');
}

function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text);
}

/** Reads the chunks of one clause into passages, leaving out box titles and quoted law. */
export function readPassages(chunks: PolicyChunk[]): Passage[] {
  const passages: Passage[] = [];
  let open: { passage: Passage; depth: number }[] = [];
  let box: 'note' | 'law' | null = null;

  for (const passage of readLines(chunks)) {
    const { text } = passage;
    const depth = depthOf(text);
    const previous = passages.at(-1);
    if (NOTE_TITLE.test(text)) {
      box = /법.*제\s?\d+\s?조|법규|법령|규정」/.test(text) ? 'law' : 'note';
      continue;
    }
    if (box && STATUTE_STYLE.test(text)) box = 'law';
    if (box === 'law' && !text.includes('니다')) continue;

    if (passage.form === 'row') {
      passage.lead = previous?.form === 'row' ? (previous.lead ?? previous) : null;
    } else if (box === 'note' && depth !== 0) {
      passage.isNote = true;
    } else if (isProviso(text) && previous?.page === passage.page && !previous.isNote) {
      previous.text += ` ${text}`;
      continue;
    } else if (depth > 0 || (depth === 0 && !endsSentence(text) && open[0]?.depth === -1)) {
      open = open.filter((outer) => outer.depth < depth);
      adopt(open.at(-1)?.passage, passage);
      open.push({ passage, depth });
    } else if (depth === 0 || (INTRODUCES_LIST.test(text) && endsSentence(text))) {
      open = [{ passage, depth }];
    }
    if (!passage.isNote || endsSentence(text)) box = null;
    passages.push(passage);
  }
  return passages;
}

function depthOf(text: string): number {
  return MARKERS.findIndex((marker) => marker.test(text));
}

function adopt(lead: Passage | undefined, item: Passage): void {
  if (!lead) return;
  item.form = 'item';
  item.lead = lead;
  lead.items.push(item);
}

/** One passage a line, with a sentence that a page break cut made whole again. */
function readLines(chunks: PolicyChunk[]): Passage[] {
  const lines: Passage[] = [];
  for (const { text: body, page, continued } of chunks) {
    body.split('\n').forEach((line, position) => {
      const text = line.trim();
      const form = text.includes(CELL_SEPARATOR) ? 'row' : 'paragraph';
      const previous = lines.at(-1);
      if (position === 0 && previous && !previous.turn && (continued || isProviso(text))) {
        previous.turn = { at: previous.text.length + 1, page };
        previous.text += ` ${text}`;
      } else if (text) {
        lines.push({ text, form, page, turn: null, lead: null, items: [], isNote: false });
      }
    });
  }
  return lines;
}
