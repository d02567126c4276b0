import { isParticleOrNothing, looksLikeVerb, stripParticle } from '../../utils/korean';
import { compileCues, type CueMatch, type Span } from './cues';
import { ADVICE_CUES } from './lexicon/advice';
import type { Subject, Topic } from './lexicon/entries';
import { FILLERS, INSURANCE_CUES, OWN_BENEFIT_CUES } from './lexicon/fillers';
import { ACCIDENTS } from './lexicon/subjects/accidents';
import { BELONGINGS } from './lexicon/subjects/belongings';
import { DISEASES } from './lexicon/subjects/diseases';
import { SURROUNDINGS } from './lexicon/subjects/surroundings';
import { TREATMENTS } from './lexicon/subjects/treatments';
import { CLAIM_TOPICS } from './lexicon/topics/claims';
import { COVER_TOPICS, isAboutCover } from './lexicon/topics/cover';
import { JOINING_TOPICS } from './lexicon/topics/joining';
import { KEEPING_TOPICS } from './lexicon/topics/keeping';
import { PREMIUM_TOPICS } from './lexicon/topics/premiums';
import { splitWords } from './words';

export const TOPICS = [
  JOINING_TOPICS,
  PREMIUM_TOPICS,
  KEEPING_TOPICS,
  CLAIM_TOPICS,
  COVER_TOPICS,
].flat();
export const SUBJECTS = [DISEASES, TREATMENTS, ACCIDENTS, BELONGINGS, SURROUNDINGS].flat();

const findTopics = compileCues(TOPICS, (topic) => topic.cues);
const findHints = compileCues(TOPICS, (topic) => topic.hints);
const findSubjects = compileCues(SUBJECTS, (subject) => subject.cues);
const findAdvice = compileCues([ADVICE_CUES], (cues) => cues);
const findInsurance = compileCues([INSURANCE_CUES], (cues) => cues);
const findOwnBenefit = compileCues([OWN_BENEFIT_CUES], (cues) => cues);

/** A question, in the lexicon's terms. */
export interface Reading {
  topics: Topic[];
  /** Topics that it may be about. */
  hints: Topic[];
  subjects: Subject[];
  /** Its own words, without particles and fillers. */
  words: string[];
  /** The nouns among them that the lexicon does not know. */
  unexplained: string[];
  soundsLikeInsurance: boolean;
  wantsOwnBenefit: boolean;
  wantsAdvice: boolean;
}

export function readQuestion(text: string): Reading {
  const typed = splitWords(text);
  const topics = findTopics(typed);
  const hints = findHints(typed);
  const subjects = findSubjects(typed);
  const advice = findAdvice(typed);
  const all = [...topics, ...hints, ...subjects, ...advice];
  const spans = all.flatMap((match) => match.spans);

  const words: string[] = [];
  const unexplained: string[] = [];
  let end = 0;
  for (const word of typed) {
    const start = end;
    end += word.length;
    const stem = stripParticle(word);
    if (stem.length < 2 || FILLERS.has(stem) || FILLERS.has(word)) continue;
    words.push(stem);
    const isExplained = spans.some((span) => span.start < end && span.end > start);
    if (!isExplained && looksLikeNoun(word, stem)) unexplained.push(stem);
  }

  const asked = entriesOf(
    topics.filter((match) => !subjects.some((subject) => cutsInto(match, subject))),
    topics,
  );
  return {
    topics: asked,
    hints: entriesOf(hints, [...topics, ...subjects]).filter((hint) => !asked.includes(hint)),
    subjects: entriesOf(subjects, [...topics, ...subjects]),
    words: [...new Set(words)],
    unexplained,
    soundsLikeInsurance: topics.length + hints.length + findInsurance(typed).length > 0,
    wantsOwnBenefit: findOwnBenefit(typed).length > 0,
    wantsAdvice: advice.length > 0,
  };
}

function looksLikeNoun(word: string, stem: string): boolean {
  const isOneSyllable = word.length === 2 && isParticleOrNothing(word.slice(1));
  return !isOneSyllable && !/^\d/.test(word) && !looksLikeVerb(word) && !looksLikeVerb(stem);
}

/** Leaves out a match that is only a piece of a longer one, as 유산 is of 유산균. */
function entriesOf<Entry>(matches: CueMatch<Entry>[], rivals: CueMatch<unknown>[]): Entry[] {
  const whole = matches.filter(
    (match) => !rivals.some((rival) => swallows(rival, match) || cutsInto(match, rival)),
  );
  return [...new Set(whole.map((match) => match.entry))];
}

function swallows(outer: CueMatch<unknown>, inner: CueMatch<unknown>): boolean {
  const holds = (span: Span): boolean =>
    outer.spans.some(({ start, end }) => start <= span.start && span.end <= end);
  return lengthOf(outer) > lengthOf(inner) && inner.spans.every(holds);
}

/** It begins in the middle of another word, as 해지 does in 장해지급률. */
function cutsInto(match: CueMatch<unknown>, other: CueMatch<unknown>): boolean {
  return match.spans.some(
    ({ start, end, startsWord }) =>
      !startsWord &&
      other.spans.some((span) => span.start < start && start + 1 === span.end && span.end < end),
  );
}

function lengthOf({ spans }: CueMatch<unknown>): number {
  return spans.reduce((sum, { start, end }) => sum + end - start, 0);
}

/** It asks how the contract works, as opposed to what it covers. */
export function isAboutContract({ topics }: Reading): boolean {
  return !topics.every(isAboutCover);
}

export function isAboutDisability({ subjects }: Reading): boolean {
  return subjects.some(({ terms, covers }) => [...terms, ...covers].includes('장해'));
}
