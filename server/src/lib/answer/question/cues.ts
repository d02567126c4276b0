import { canFollowStem, conjugate, isParticleOrNothing } from '../../../utils/korean';
import { groupBy } from '../../../utils/maps';
import { squeeze } from '../words';

/** A stretch of the question, counted in its letters without spaces. */
export interface Span {
  start: number;
  end: number;
  startsWord: boolean;
}

export interface CueMatch<Entry> {
  entry: Entry;
  /** One for each group of the cue, in the cue's order. */
  spans: Span[];
}

interface Cue<Entry> {
  entry: Entry;
  groups: number;
}

interface Form<Entry> {
  letters: string;
  isVerb: boolean;
  cue: Cue<Entry>;
  group: number;
}

const ENGLISH_ENDING = /^(s|es|d|.?ed|.?ing|[^a-z].*)?$/;
/** From this length an English cue is a stem: `diagnos` finds `diagnosed` and `diagnosis`. */
const ENGLISH_STEM_LENGTH = 6;
const LONG_KOREAN_CUE = 4;

/** Compiles cues in the lexicon's notation into a function that finds them among words. */
export function compileCues<Entry>(
  entries: Entry[],
  cuesOf: (entry: Entry) => string[],
): (words: string[]) => CueMatch<Entry>[] {
  const forms = entries.flatMap((entry) => cuesOf(entry).flatMap((cue) => readCue(entry, cue)));
  const formsByInitial = groupBy(forms, ({ letters }) => letters.charAt(0));

  return (words) => {
    const letters = words.join('');
    const found = new Map<Cue<Entry>, Map<number, Span>>();
    const matches: CueMatch<Entry>[] = [];
    let start = 0;
    words.forEach((word, position) => {
      for (let offset = 0; offset < word.length; offset++, start++) {
        for (const form of formsByInitial.get(letters.charAt(start)) ?? []) {
          if (!letters.startsWith(form.letters, start)) continue;
          if (!standsAsWord(form, words.slice(position), offset)) continue;
          const spans = found.get(form.cue) ?? new Map<number, Span>();
          // One word cannot stand for two groups.
          if ([...spans].some(([group, span]) => group !== form.group && span.end > start))
            continue;
          found.set(
            form.cue,
            spans.set(form.group, {
              start,
              end: start + form.letters.length,
              startsWord: offset === 0,
            }),
          );
          if (spans.size === form.cue.groups) {
            matches.push({
              entry: form.cue.entry,
              spans: [...spans].sort(([a], [b]) => a - b).map(([, span]) => span),
            });
          }
        }
      }
    });
    return matches;
  };
}

function readCue<Entry>(entry: Entry, notation: string): Form<Entry>[] {
  const groups = notation.split('+');
  const cue = { entry, groups: groups.length };
  return groups.flatMap((choices, group) =>
    choices.split('/').flatMap((choice) => {
      const isVerb = choice.trim().endsWith('-');
      const spellings = isVerb ? conjugate(squeeze(choice)) : [squeeze(choice)];
      return spellings.map((letters) => ({ letters, isVerb, cue, group }));
    }),
  );
}

/** Whether letters that match from `offset` in the first of `words` are the word, or chance. */
function standsAsWord(
  { letters, isVerb }: Form<unknown>,
  words: string[],
  offset: number,
): boolean {
  let end = offset + letters.length;
  let crossed = 0;
  for (const word of words) {
    if (end <= word.length) break;
    end -= word.length;
    crossed++;
  }
  const startsWord = offset === 0 || /\d\D/.test(words[0]?.slice(offset - 1, offset + 1) ?? '');
  const ending = words[crossed]?.slice(end) ?? '';

  if (/^[a-z]/.test(letters)) {
    return startsWord && (letters.length >= ENGLISH_STEM_LENGTH || ENGLISH_ENDING.test(ending));
  }
  if (isVerb && !canFollowStem(ending)) return false;
  if (letters.length === 1) return startsWord && (isVerb || isParticleOrNothing(ending));
  // Korean compounds freely, so a cue may start inside a word. A short one must then end in it too.
  return startsWord || crossed === 0 || letters.length >= LONG_KOREAN_CUE;
}
