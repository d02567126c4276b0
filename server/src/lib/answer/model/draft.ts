import type { Answer } from '@naranhi/core/lib/contract/qa';
import type { Language } from '@naranhi/core/lib/language';
import { cleanLine } from '@naranhi/core/utils/text';
import type { Finding } from '../answers';
import { findHighlights } from '../quoting/highlights';
import { figuresOccurIn } from './figures';
import { describeFinding, type Draft } from './prompts';

const OPINION =
  /추천|권장|권해|가입하세요|하는\s?(게|것이)\s?(좋|낫|유리)|recommend|\bbest\b|should (buy|switch|cancel|keep)/i;
const LINK = /https?:|www\.|@|\.(com|net|org|kr)\b/i;

/** A model's answer, if the clauses that it was given bear it out. */
export function acceptDraft(draft: Draft, given: Finding[], language: Language): Answer | null {
  const answer = cleanLine(draft.answer);
  const ids = [...new Set(draft.clauses)];
  const cited = ids.flatMap((id) => given[id - 1] ?? []);
  if (cited.length === 0 || cited.length < ids.length) return null;

  const source = cited.flatMap((finding) => Object.values(describeFinding(finding))).join('\n');
  if (!figuresOccurIn(answer, source) || languageOf(answer) !== language) return null;
  if (OPINION.test(answer) || LINK.test(answer)) return null;

  return {
    answer,
    citations: cited.map(({ citation }) => citation),
    found: true,
    generated: true,
    declined: false,
    highlights: findHighlights([answer], []),
  };
}

/** By most of its words, since an English answer keeps a rider's Korean name. */
function languageOf(text: string): Language | null {
  const korean = text.match(/[가-힣]+/g)?.length ?? 0;
  const english = text.match(/[a-z]+/gi)?.length ?? 0;
  if (korean === english) return null;
  return korean > english ? 'ko' : 'en';
}
