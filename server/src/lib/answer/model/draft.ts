import type { Answer } from '@naranhi/core/lib/contract/qa';
import type { Language } from '@naranhi/core/lib/language';
import { cleanLine } from '@naranhi/core/utils/text';
import type { Finding } from '../answers';
import { readQuestion } from '../question/reading';
import { findHighlights } from '../quoting/highlights';
import { bigrams, splitWords, squeeze } from '../words';
import { figuresOccurIn } from './figures';
import { describeFinding, type Draft } from './prompts';

const OPINION =
  /추천|권장|권해|가입하세요|하는\s?(게|것이)\s?(좋|낫|유리)|recommend|\bbest\b|should (buy|switch|cancel|keep)/i;
const LINK = /https?:|www\.|@|\.(com|net|org|kr)\b/i;
const NEGATION =
  /않|없|아니|제외|(^| )[안못] ?[가-힣]|\b(no|not|never|cannot|unless)\b|n['’]t|exclu/i;
/** The fraction of a Korean draft's bigrams that must occur in the clauses it cites. */
const MIN_BIGRAM_OVERLAP = 0.25;

/** Returns `draft` as an answer, or null if it fails a check against the `given` clauses. */
export function acceptDraft(draft: Draft, given: Finding[], language: Language): Answer | null {
  const answer = cleanLine(draft.answer);
  const ids = [...new Set(draft.clauses)];
  const cited = ids.flatMap((id) => given[id - 1] ?? []);
  if (cited.length === 0 || cited.length < ids.length) return null;

  const source = cited.flatMap((finding) => Object.values(describeFinding(finding))).join('\n');
  if (!figuresOccurIn(answer, source) || languageOf(answer) !== language) return null;
  if (OPINION.test(answer) || LINK.test(answer) || !isGrounded(answer, source, language))
    return null;
  if (cited.every(({ effect }) => effect === 'excludes') && !NEGATION.test(answer)) return null;
  if (omitsWaitingPeriod(cited, given)) return null;

  return {
    answer,
    citations: cited.map(({ citation }) => citation),
    found: true,
    generated: true,
    declined: false,
    highlights: findHighlights([answer], []),
  };
}

function omitsWaitingPeriod(cited: Finding[], given: Finding[]): boolean {
  const citedEffects = cited.map(({ effect }) => effect);
  const hasWaitingPeriod = given.some(({ effect, isQuoted }) => isQuoted && effect === 'delays');
  return hasWaitingPeriod && citedEffects.includes('grants') && !citedEffects.includes('delays');
}

/** Rejects text that has nothing to do with `source`. It cannot detect a wrong paraphrase. */
function isGrounded(answer: string, source: string, language: Language): boolean {
  if (language === 'en' || languageOf(source) === 'en') {
    // Bigrams do not compare across languages, so any word of the lexicon suffices.
    const { topics, hints, subjects } = readQuestion(answer);
    return topics.length + hints.length + subjects.length > 0;
  }
  const sourceKey = squeeze(source);
  const answerBigrams = splitWords(answer).flatMap(bigrams);
  const sharedCount = answerBigrams.filter((bigram) => sourceKey.includes(bigram)).length;
  return sharedCount > 0 && sharedCount >= answerBigrams.length * MIN_BIGRAM_OVERLAP;
}

/** By most of its words, since an English answer keeps a rider's Korean name. */
function languageOf(text: string): Language | null {
  const korean = text.match(/[가-힣]+/g)?.length ?? 0;
  const english = text.match(/[a-z]+/gi)?.length ?? 0;
  if (korean === english) return null;
  return korean > english ? 'ko' : 'en';
}
