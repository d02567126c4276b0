import { isParticleOrNothing, looksLikeVerb, stripParticle } from '../../../utils/korean';
import { FILLERS } from '../lexicon/fillers';
import {
  ADVICE_CUES,
  AMOUNT_CUES,
  INSURANCE_CUES,
  OWN_BENEFIT_CUES,
  PERIOD_CUES,
} from '../lexicon/intents';
import { SUBJECTS, TOPICS } from '../lexicon/lexicon';
import { isLoss, type Subject, type Topic } from '../lexicon/notation';
import { isAboutCover } from '../lexicon/topics/cover';
import { headingKeyOf, splitWords } from '../words';
import { compileCues, type CueMatch } from './cues';

const findTopics = compileCues(TOPICS, (topic) => topic.cues);
const findHints = compileCues(TOPICS, (topic) => topic.hints);
const findCueWords = compileCues(TOPICS, ({ cues }) => cues.flatMap((cue) => cue.split('+')));
const findSubjects = compileCues(SUBJECTS, (subject) => subject.cues);
const findIntents = compileCues(
  [ADVICE_CUES, AMOUNT_CUES, INSURANCE_CUES, OWN_BENEFIT_CUES, PERIOD_CUES],
  (cues) => cues,
);

/** Each costs a pass over the policy, and a real question has far fewer. */
const MAX_OF_EACH = 8;

/** It would be read as a question on what must be told to the insurer. */
const CLOSING_REQUEST =
  /(알려|말해|말씀해|설명해|가르쳐) ?(주세요|주실래요|주라|줘요?|줄래요?)[^가-힣]{0,5}$/;

/** Found by chance inside the English names that a policy gives in brackets. */
const SHORT_ENGLISH = /^[a-z]{1,5}$/;

/** How many words of a topic's own, counting shared ones in part, make it a guess. */
const LEAST_FOR_GUESS = 1.3;

/** A question, in the lexicon's terms. */
export interface Reading {
  topics: Topic[];
  /** Topics that it may be about. */
  hints: Topic[];
  subjects: Subject[];
  /** All of it, in the form of a clause's `shortKey`. */
  shortKey: string;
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
  const typed = splitWords(text.normalize('NFC').replace(CLOSING_REQUEST, ''));
  const topics = findTopics(typed);
  const hints = findHints(typed);
  // 비자 inside 소비자 must not get a question refused.
  const subjects = findSubjects(typed).filter(
    ({ entry, spans }) => entry.role !== 'outside' || spans[0]?.startsWord,
  );
  const intents = findIntents(typed);
  const all = [...topics, ...hints, ...subjects];
  const spans = all.flatMap((match) => match.spans);

  let end = 0;
  const words = typed.flatMap((word) => {
    const start = end;
    end += word.length;
    const stem = stripParticle(word);
    if (stem.length < 2 || FILLERS.has(stem) || FILLERS.has(word)) return [];
    const isExplained =
      /^\d/.test(word) || spans.some((span) => span.start < end && span.end > start);
    return { stem, isNoun: looksLikeNoun(word, stem), isExplained };
  });
  const nouns = words.filter(({ isNoun }) => isNoun);
  const has = (cues: string[]): boolean => intents.some(({ entry }) => entry === cues);
  const asked = entriesOf(topics, topics, all);

  const named = entriesOf(subjects, [...topics.filter(isOneWord), ...subjects], all);
  const guessed = asked.length === 0 && !named.some(isLoss) ? guessTopics(typed) : [];
  const hinted = new Set([...entriesOf(hints, [...topics, ...subjects], all), ...guessed]);

  return {
    topics: asked,
    hints: [...hinted].filter((hint) => !asked.includes(hint)),
    subjects: named,
    shortKey: headingKeyOf(text),
    words: stemsOf(words).filter((word) => /[가-힣]/.test(word)),
    nouns: stemsOf(nouns)
      .filter((noun) => !SHORT_ENGLISH.test(noun))
      .slice(0, MAX_OF_EACH),
    unexplained: stemsOf(nouns.filter(({ isExplained }) => !isExplained)).slice(0, MAX_OF_EACH),
    soundsLikeInsurance: topics.length + hinted.size > 0 || has(INSURANCE_CUES),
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

/** Where no whole cue matches: the topics whose cues use most of the question's words. */
function guessTopics(typed: string[]): Topic[] {
  const topicsAt = new Map<number, Set<Topic>>();
  for (const { entry, spans } of findCueWords(typed)) {
    for (const { start } of spans)
      topicsAt.set(start, (topicsAt.get(start) ?? new Set<Topic>()).add(entry));
  }
  const shareOf = (topic: Topic): number =>
    [...topicsAt.values()].reduce((sum, users) => sum + (users.has(topic) ? 1 / users.size : 0), 0);
  return TOPICS.filter((topic) => shareOf(topic) >= LEAST_FOR_GUESS).slice(0, MAX_OF_EACH);
}

function stemsOf(words: { stem: string }[]): string[] {
  return [...new Set(words.map(({ stem }) => stem))];
}

function looksLikeNoun(word: string, stem: string): boolean {
  const isOneSyllable = word.length === 2 && isParticleOrNothing(word.slice(1));
  return !isOneSyllable && !looksLikeVerb(word) && !looksLikeVerb(stem);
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
