import { isParticleOrNothing, looksLikeVerb, stripParticle } from '../../../utils/korean';
import { COMMON_NOUNS, FILLERS } from '../lexicon/fillers';
import {
  ADVICE_CUES,
  AMOUNT_CUES,
  BARE_ADVICE_REQUEST,
  INSURANCE_CUES,
  OWN_BENEFIT_CUES,
  PERIOD_CUES,
} from '../lexicon/intents';
import { SUBJECTS, TOPICS } from '../lexicon/lexicon';
import { isLoss, type Subject, type Topic } from '../lexicon/notation';
import { inferSubjects } from '../lexicon/subjects/suffixes';
import { isAboutCover } from '../lexicon/topics/cover';
import { headingKeyOf, splitWords } from '../words';
import { compileCues, prepareCueInput, type CueMatch, type Span } from './cues';
import { guessTopics } from './guessing';

const findTopics = compileCues(TOPICS, (topic) => topic.cues);
const findHints = compileCues(TOPICS, (topic) => topic.hints);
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

const ENGLISH_SUFFIX = /(?<=[a-z]{4})(ies|ing|es|ed|[esy])$/;
/** Endings that follow a noun although they look like a verb's: 철거비는요, 쌍방과실이면. */
const NOUN_ENDING = /([은는]요|에게|이면|인데|인가요|이에요|이라서)$/;
/** These mark a noun as a place, means or occasion: 침대에서, 급발진 사고, 줄넘기 하다가. */
const ADJUNCT_PARTICLE = /.(에서|한테|에게|[으스]로|에|보다|처럼|부터)$/;
const ADJUNCT_HEAD = /^(사고|때문)|다가$|^[하타먹]다$/;
const ARTICLE_NUMBER = /(?:제\s?(\d+)\s?조|article (\d+))/i;

/** It takes two words to reach this `Guess.score`. */
const MIN_GUESS_SCORE = 1.3;
/** The threshold for a question that names no topic, loss or benefit. */
const MIN_FALLBACK_GUESS_SCORE = 0.5;
/** From this length a word may be several, typed without spaces. */
const MIN_UNSPACED_LENGTH = 6;

/** A question, in the lexicon's terms. */
export interface Reading {
  topics: Topic[];
  /** Topics that it may be about. */
  hints: Topic[];
  /** The hints that several of its words point to. */
  likelyTopics: Topic[];
  subjects: Subject[];
  /** All of it, in the form of a clause's `shortKey`. */
  shortKey: string;
  /** Its own words, without particles and fillers. */
  words: string[];
  /** The nouns among them. */
  nouns: string[];
  /** The nouns of which the lexicon knows nothing. */
  unexplained: string[];
  /** The unexplained nouns that it asks about, as opposed to those that say where or how. */
  focusNouns: string[];
  /** Long words whose start the lexicon does not know, such as 해파리에쏘이면. */
  unspacedWords: string[];
  /** The 3 of a question about 제3조. */
  articleNumber: string | undefined;
  soundsLikeInsurance: boolean;
  wantsAdvice: boolean;
  wantsAmount: boolean;
  wantsPeriod: boolean;
  wantsOwnBenefit: boolean;
}

interface Token {
  word: string;
  stem: string;
  isNoun: boolean;
  /** A cue covers some of it. */
  isExplained: boolean;
  startsWithCue: boolean;
  isAdjunct: boolean;
}

export function readQuestion(text: string): Reading {
  const input = prepareCueInput(splitWords(text.normalize('NFC').replace(CLOSING_REQUEST, '')));
  const topicMatches = findTopics(input);
  const hintMatches = findHints(input);
  // 비자 inside 소비자 must not get a question refused.
  const subjectMatches = findSubjects(input).filter(
    ({ entry, spans }) => entry.role !== 'outside' || spans[0]?.startsWord,
  );
  const matches = [...topicMatches, ...hintMatches, ...subjectMatches];
  const intents = new Set(findIntents(input).map(({ entry }) => entry));

  const topics = entriesOf(topicMatches, topicMatches, matches);
  const cuedHints = entriesOf(hintMatches, [...topicMatches, ...subjectMatches], matches);
  const cuedSubjects = entriesOf(
    subjectMatches,
    [...topicMatches.filter(isOneWord), ...subjectMatches],
    matches,
  );

  const isUnrecognised =
    topics.length === 0 && cuedSubjects.every(({ role }) => role === 'wording');
  const minGuessScore = isUnrecognised ? MIN_FALLBACK_GUESS_SCORE : MIN_GUESS_SCORE;
  const lossMatches = subjectMatches.filter(({ entry }) => isLoss(entry));
  const guesses = guessTopics(input, listSpans(lossMatches)).filter(
    ({ score }) => score >= minGuessScore,
  );
  const strongGuesses = guesses.filter(({ score }) => score >= MIN_GUESS_SCORE);
  const hints = new Set([...cuedHints, ...guesses.map(({ topic }) => topic)]);

  const tokens = tokenize(
    input.words,
    listSpans([...matches.filter((match) => !isWordingSuffix(match)), ...guesses]),
  );
  const nouns = tokens.filter(({ isNoun }) => isNoun);
  const unexplained = nouns.filter(({ isExplained }) => !isExplained).slice(0, MAX_OF_EACH);

  return {
    topics,
    hints: [...hints].filter((hint) => !topics.includes(hint)),
    likelyTopics: strongGuesses.map(({ topic }) => topic),
    subjects: [...cuedSubjects, ...inferSubjects(listStems(unexplained))],
    shortKey: headingKeyOf(text),
    words: listStems(tokens).filter((stem) => /[가-힣]/.test(stem) && !COMMON_NOUNS.has(stem)),
    nouns: listStems(nouns).slice(0, MAX_OF_EACH),
    unexplained: listStems(unexplained),
    focusNouns: listStems(unexplained.filter(({ isAdjunct }) => !isAdjunct)),
    unspacedWords: tokens
      .filter(isUnspaced)
      .map(({ word }) => word)
      .slice(0, MAX_OF_EACH),
    articleNumber: ARTICLE_NUMBER.exec(text)?.slice(1).find(Boolean),
    soundsLikeInsurance:
      topics.length + cuedHints.length + strongGuesses.length > 0 || intents.has(INSURANCE_CUES),
    wantsAdvice: intents.has(ADVICE_CUES) || BARE_ADVICE_REQUEST.test(input.letters),
    wantsAmount: intents.has(AMOUNT_CUES),
    wantsPeriod: intents.has(PERIOD_CUES),
    wantsOwnBenefit: intents.has(OWN_BENEFIT_CUES),
  };
}

/** It asks how the contract works, as opposed to what it covers. */
export function isAboutContract({ topics }: Reading): boolean {
  return !topics.every(isAboutCover);
}

/** Drops fillers and one-syllable words. */
function tokenize(words: string[], cueSpans: Span[]): Token[] {
  let end = 0;
  return words.flatMap((word, index) => {
    const start = end;
    end += word.length;
    const stem = stripParticle(word).replace(ENGLISH_SUFFIX, '');
    if (stem.length < 2 || FILLERS.has(stem) || FILLERS.has(word)) return [];
    const overlaps = cueSpans.filter(
      (span) => span.start < start + stem.length && span.end > start,
    );
    return {
      word,
      stem,
      isNoun: isLikelyNoun(word, stem) && !COMMON_NOUNS.has(stem),
      isExplained: /^\d/.test(word) || overlaps.length > 0,
      isAdjunct: ADJUNCT_PARTICLE.test(word) || ADJUNCT_HEAD.test(words[index + 1] ?? ''),
      startsWithCue: overlaps.some((span) => span.start <= start),
    };
  });
}

/** 여행 does not explain 우주여행. */
function isWordingSuffix({ entry, spans }: CueMatch<Topic | Subject>): boolean {
  return 'role' in entry && entry.role === 'wording' && !spans[0]?.startsWord;
}

function isUnspaced({ word, startsWithCue }: Token): boolean {
  return word.length >= MIN_UNSPACED_LENGTH && !startsWithCue && /^[가-힣]/.test(word);
}

function listSpans(matches: { spans: Span[] }[]): Span[] {
  return matches.flatMap(({ spans }) => spans);
}

function listStems(tokens: Token[]): string[] {
  return [...new Set(tokens.map(({ stem }) => stem))];
}

function isLikelyNoun(word: string, stem: string): boolean {
  const isOneSyllable = word.length === 2 && isParticleOrNothing(word.slice(1));
  const hasNounEnding = stem !== word && NOUN_ENDING.test(word);
  return !isOneSyllable && (hasNounEnding || !looksLikeVerb(word)) && !looksLikeVerb(stem);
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
