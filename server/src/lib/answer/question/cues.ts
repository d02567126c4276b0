import { canFollowStem, conjugate, foldSpelling, isParticleOrNothing } from '../../../utils/korean';
import { getOrAdd, groupBy } from '../../../utils/maps';
import { bigrams, squeeze } from '../words';

/** A range of the question, in characters without spaces. */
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

/** A question's words, prepared once for all matchers. */
export interface CueInput {
  words: string[];
  letters: string;
  foldedLetters: string;
  /** For each index, the one- and two-character strings of `foldedLetters` that start there. */
  prefixes: string[][];
}

interface Cue<Entry> {
  entry: Entry;
  groupCount: number;
}

/** One spelling of one alternative in a cue's group. */
interface Form<Entry> {
  letters: string;
  foldedLetters: string;
  isVerb: boolean;
  cue: Cue<Entry>;
  group: number;
}

const ENGLISH_ENDING = /^(s|es|y|ies|age|d|.?ed|.?ing|[^a-z].*)?$/;
/** From this length an English cue is a stem: `diagnos` finds `diagnosed` and `diagnosis`. */
const ENGLISH_STEM_LENGTH = 6;
const LONG_KOREAN_CUE = 4;
/** Shorter forms must be spelled exactly, since 딸 and 달 are different words. */
const MIN_FOLDED_LENGTH = 3;

export function prepareCueInput(words: string[]): CueInput {
  const letters = words.join('');
  const foldedLetters = foldSpelling(letters);
  const pairs = bigrams(foldedLetters);
  const prefixes = [...foldedLetters].map((letter, index) => [letter, pairs[index] ?? '']);
  return { words, letters, foldedLetters, prefixes };
}

/** Compiles cues in the lexicon's notation into a matcher. */
export function compileCues<Entry>(
  entries: Entry[],
  getCues: (entry: Entry) => string[],
): (input: CueInput) => CueMatch<Entry>[] {
  const forms = entries.flatMap((entry) => getCues(entry).flatMap((cue) => parseCue(entry, cue)));
  const formsByPrefix = groupBy(forms, ({ foldedLetters }) => foldedLetters.slice(0, 2));

  function findForms(input: CueInput, start: number): Form<Entry>[] {
    const matchingForms: Form<Entry>[] = [];
    for (const prefix of input.prefixes[start] ?? []) {
      for (const form of formsByPrefix.get(prefix) ?? []) {
        if (matchesAt(form, input, start)) matchingForms.push(form);
      }
    }
    return matchingForms;
  }

  return (input) => {
    const spansByCue = new Map<Cue<Entry>, Map<number, Span>>();
    const matches: CueMatch<Entry>[] = [];
    let start = 0;
    input.words.forEach((word, wordIndex) => {
      const remainingWords = input.words.slice(wordIndex);
      for (let offset = 0; offset < word.length; offset++, start++) {
        for (const form of findForms(input, start)) {
          if (!hasWordBoundaries(form, remainingWords, offset)) continue;
          const span = { start, end: start + form.letters.length, startsWord: offset === 0 };
          const spans = form.cue.groupCount === 1 ? [span] : addSpan(spansByCue, form, span);
          if (spans) matches.push({ entry: form.cue.entry, spans });
        }
      }
    });
    return matches;
  };
}

/** Records `span` for the form's group. Returns the cue's spans once every group has one. */
function addSpan<Entry>(
  spansByCue: Map<Cue<Entry>, Map<number, Span>>,
  { cue, group }: Form<Entry>,
  span: Span,
): Span[] | null {
  const spans = getOrAdd(spansByCue, cue, () => new Map<number, Span>());
  for (const [otherGroup, other] of spans) {
    const overlaps = other.end > span.start;
    // One word cannot satisfy two groups. Within a group the earlier form wins: 불탄, not 탄거.
    if (overlaps && (otherGroup !== group || other.start < span.start)) return null;
  }
  spans.set(group, span);
  if (spans.size < cue.groupCount) return null;
  return [...spans].sort(([a], [b]) => a - b).map(([, groupSpan]) => groupSpan);
}

function parseCue<Entry>(entry: Entry, notation: string): Form<Entry>[] {
  const groups = notation.split('+');
  const cue = { entry, groupCount: groups.length };
  return groups.flatMap((alternatives, group) =>
    alternatives.split('/').flatMap((alternative) => {
      const isVerb = alternative.trim().endsWith('-');
      const spellings = isVerb ? conjugate(squeeze(alternative)) : [squeeze(alternative)];
      return spellings.map((letters) => ({
        letters,
        foldedLetters: foldSpelling(letters),
        isVerb,
        cue,
        group,
      }));
    }),
  );
}

function matchesAt(form: Form<unknown>, input: CueInput, start: number): boolean {
  return form.letters.length < MIN_FOLDED_LENGTH
    ? input.letters.startsWith(form.letters, start)
    : input.foldedLetters.startsWith(form.foldedLetters, start);
}

/** Whether a form that matches at `offset` in `words[0]` is a word there, and not a substring of another. */
function hasWordBoundaries(
  { letters, isVerb }: Form<unknown>,
  words: string[],
  offset: number,
): boolean {
  let end = offset + letters.length;
  let lastWordIndex = 0;
  for (const word of words) {
    if (end <= word.length) break;
    end -= word.length;
    lastWordIndex++;
  }
  const startsWord = offset === 0 || /\d\D/.test(words[0]?.slice(offset - 1, offset + 1) ?? '');
  const suffix = words[lastWordIndex]?.slice(end) ?? '';

  if (/^[a-z]/.test(letters)) {
    return startsWord && (letters.length >= ENGLISH_STEM_LENGTH || ENGLISH_ENDING.test(suffix));
  }
  if (isVerb && !canFollowStem(suffix)) return false;
  if (letters.length === 1) return startsWord && (isVerb || isParticleOrNothing(suffix));
  // Korean compounds freely, so a cue may start inside a word. A short one must then end in it too.
  return startsWord || lastWordIndex === 0 || letters.length >= LONG_KOREAN_CUE;
}
