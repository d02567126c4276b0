import { CELL_SEPARATOR, type PolicyChunk } from '../../ports/policyReader';
import { comesNext, readMarker, type Marker } from './markers';
import { endsSentence, introducesList, isProviso } from './sentences';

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

/** A passage that later ones may belong to. */
interface Opening {
  passage: Passage;
  marker: Marker | null;
}

/** No real paragraph is longer, and the limit bounds what each pattern can cost. */
const MAX_LENGTH = 3000;
const LINE = new RegExp(`.{1,${MAX_LENGTH}}`, 'g');
const BOX_TITLE = /(^|\| )(【.{0,80}】|\[.{0,80}[\]}]|<.{0,80}>|〔.{0,80}〕)$/;
const LAW_TITLE = /법.*제\s?\d+\s?조|법규|법령|규정」/;
/** Policies speak politely (합니다). The statutes that they quote in boxes do not (한다). */
const STATUTE_STYLE = /[한된있없같본는]다\s?\.?(\s?<.{0,80}>)?$/;

/** Nothing marks the end of a box but the way in which the policy goes on. */
const OWN_RULE = /^(. )?(회사는|계약자는|제\s?\d+\s?항).*니다/;

/** Reads the chunks of one clause into passages, leaving out box titles and quoted law. */
export function readPassages(chunks: PolicyChunk[]): Passage[] {
  const passages: Passage[] = [];
  let open: Opening[] = [];
  let box: 'note' | 'law' | null = null;

  for (const passage of readLines(chunks)) {
    const { text } = passage;
    const marker = readMarker(text);
    const previous = passages.at(-1);
    // A note can stand between a rule and its proviso.
    const rule = isProviso(text) ? passages.findLast(({ isNote }) => !isNote) : undefined;

    if (BOX_TITLE.test(text)) {
      box = LAW_TITLE.test(text) ? 'law' : 'note';
      continue;
    }
    if (box && STATUTE_STYLE.test(text)) box = 'law';
    else if (OWN_RULE.test(text) || open.some((outer) => comesNext(marker, outer.marker)))
      box = null;
    if (box === 'law' && !text.includes('니다')) continue;

    if (passage.form === 'row' && !introducesList(text)) {
      passage.lead = previous?.form === 'row' ? (previous.lead ?? previous) : null;
    } else if (box === 'note') {
      passage.isNote = true;
    } else if (rule?.page === passage.page && rule.text.length < MAX_LENGTH) {
      rule.text += ` ${text}`;
      continue;
    } else if (marker && passage.form !== 'row') {
      open = nest(open, { passage, marker });
    } else if (introducesList(text)) {
      open = [{ passage, marker: readMarker(text.split(CELL_SEPARATOR).at(-1) ?? '') }];
    }
    if (!passage.isNote || endsSentence(text)) box = null;
    passages.push(passage);
  }
  return passages;
}

/** An item stands beside the last one marked in the same way, or else under what precedes it. */
function nest(open: Opening[], item: Opening): Opening[] {
  const sibling = open.findIndex(({ marker }) => marker?.style === item.marker?.style);
  const outer = sibling < 0 ? open : open.slice(0, sibling);
  const lead = outer.at(-1)?.passage;
  if (!lead || (item.marker?.style === 'paragraph' && !introducesList(lead.text))) return [item];

  // Two whole sentences need each other only if the first says so.
  if (introducesList(lead.text) || !endsSentence(lead.text) || !endsSentence(item.passage.text)) {
    Object.assign(item.passage, { form: 'item', lead });
    lead.items.push(item.passage);
  }
  return [...outer, item];
}

/** One passage a line, with a sentence that a page break cut made whole again. */
function readLines(chunks: PolicyChunk[]): Passage[] {
  const lines: Passage[] = [];
  for (const { text: body, page, continued } of chunks) {
    (body.match(LINE) ?? []).forEach((line, position) => {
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
