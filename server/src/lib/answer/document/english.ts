import { isEnglish } from '../../policy/wording';
import type { Topic } from '../lexicon/notation';
import { readQuestion } from '../question/reading';

// The lexicon's policy terms are Korean. An English passage is indexed under the terms whose
// English cues it contains, so that ranking treats both languages alike.

/** Returns Korean `text` unchanged. */
export function appendKoreanTerms(text: string): string {
  if (!isEnglish(text)) return text;
  const { topics, subjects } = readQuestion(text);
  return [text, ...[...topics, ...subjects].flatMap(({ terms }) => terms)].join(' ');
}

export function findEnglishTopics(heading: string): Topic[] {
  const { topics, hints } = readQuestion(heading);
  return topics.length > 0 ? topics : hints;
}
