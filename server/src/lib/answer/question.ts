import { isParticleOrNothing, looksLikeVerb, stripParticle } from '../../utils/korean';
import { compileCues, type CueMatch } from './cues';
import { FILLERS } from './lexicon/fillers';
import {
  ADVICE_CUES,
  AMOUNT_CUES,
  INSURANCE_CUES,
  OWN_BENEFIT_CUES,
  PERIOD_CUES,
} from './lexicon/intents';
import { SUBJECTS, TOPICS } from './lexicon/lexicon';
import type { Subject, Topic } from './lexicon/notation';
import { isAboutCover } from './lexicon/topics/cover';
import { splitWords } from './words';

const findTopics = compileCues(TOPICS, (topic) => topic.cues);
const findHints = compileCues(TOPICS, (topic) => topic.hints);
const findSubjects = compileCues(SUBJECTS, (subject) => subject.cues);
const findIntents = compileCues(
  [ADVICE_CUES, AMOUNT_CUES, INSURANCE_CUES, OWN_BENEFIT_CUES, PERIOD_CUES],
  (cues) => cues,
);

/** Each costs a pass over the policy, and a real question has far fewer. */
const MAX_OF_EACH = 8;

/** A question, in the lexicon's terms. */
export interface Reading {
  topics: Topic[];
  /** Topics that it may be about. */
  hints: Topic[];
  subjects: Subject[];
  /** Its own words, without particles and fillers. */
  words: string[];
  /** The nouns among them. */
  nouns: string[];
  /** The nouns of which the lexicon knows nothing. */
  unexplained: string[];
  soundsLikeInsurance: boolean;
  wantsAdvice: boolean;
  wantsAmount: boolean;
  wantsPeriod: boolean;
  wantsOwnBenefit: boolean;
}

export function readQuestion(text: string): Reading {
  const typed = splitWords(text);
  const topics = findTopics(typed);
  const hints = findHints(typed);
  const subjects = findSubjects(typed);
  const intents = findIntents(typed);
  const all = [...topics, ...hints, ...subjects];
  const spans = all.flatMap((match) => match.spans);

  let end = 0;
  const words = typed.flatMap((word) => {
    const start = end;
    end += word.length;
    const stem = stripParticle(word);
    if (stem.length < 2 || FILLERS.has(stem) || FILLERS.has(word)) return [];
    const isExplained = spans.some((span) => span.start < end && span.end > start);
    return { stem, isNoun: looksLikeNoun(word, stem), isExplained };
  });
  const nouns = words.filter(({ isNoun }) => isNoun);
  const has = (cues: string[]): boolean => intents.some(({ entry }) => entry === cues);
  const asked = entriesOf(topics, topics, all);

  return {
    topics: asked,
    hints: entriesOf(hints, [...topics, ...subjects], all).filter((hint) => !asked.includes(hint)),
    subjects: entriesOf(subjects, [...topics.filter(isOneWord), ...subjects], all),
    words: stemsOf(words),
    nouns: stemsOf(nouns).slice(0, MAX_OF_EACH),
    unexplained: stemsOf(nouns.filter(({ isExplained }) => !isExplained)).slice(0, MAX_OF_EACH),
    soundsLikeInsurance: topics.length + hints.length > 0 || has(INSURANCE_CUES),
    wantsAdvice: has(ADVICE_CUES),
    wantsAmount: has(AMOUNT_CUES),
    wantsPeriod: has(PERIOD_CUES),
    wantsOwnBenefit: has(OWN_BENEFIT_CUES),
  };
}

/** It asks how the contract works, as opposed to what it covers. */
export function isAboutContract({ topics }: Reading): boolean {
  return !topics.every(isAboutCover);
}

function stemsOf(words: { stem: string }[]): string[] {
  return [...new Set(words.map(({ stem }) => stem))];
}

function looksLikeNoun(word: string, stem: string): boolean {
  const isOneSyllable = word.length === 2 && isParticleOrNothing(word.slice(1));
  return !isOneSyllable && !/^\d/.test(word) && !looksLikeVerb(word) && !looksLikeVerb(stem);
}

type Match = CueMatch<unknown>;

/** What the matches mean, leaving out those that are there by chance. */
function entriesOf<Entry>(matches: CueMatch<Entry>[], rivals: Match[], all: Match[]): Entry[] {
  const isWord = (match: Match): boolean => !all.some((other) => cutsInto(match, other));
  const longer = rivals.filter(isWord);
  const meant = matches.filter(
    (match) => isWord(match) && !longer.some((other) => isPieceOf(match, other)),
  );
  return [...new Set(meant.map(({ entry }) => entry))].slice(0, MAX_OF_EACH);
}

/** As 유산 is of 유산균. */
function isPieceOf(match: Match, other: Match): boolean {
  return (
    lengthOf(match) < lengthOf(other) &&
    match.spans.every((span) =>
      other.spans.some(({ start, end }) => start <= span.start && span.end <= end),
    )
  );
}

/** It begins on the last letter of another word, as 해지 does in 장해지급률. */
function cutsInto(match: Match, other: Match): boolean {
  return match.spans.some(
    ({ start, startsWord }) =>
      !startsWord && other.spans.some((span) => span.start < start && span.end === start + 1),
  );
}

function isOneWord({ spans }: Match): boolean {
  return spans.length === 1;
}

function lengthOf({ spans }: Match): number {
  return spans.reduce((sum, { start, end }) => sum + end - start, 0);
}
