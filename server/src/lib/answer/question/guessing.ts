import { getOrAdd, groupBy } from '../../../utils/maps';
import { STOP_WORDS } from '../lexicon/fillers';
import { TOPICS } from '../lexicon/lexicon';
import type { Topic } from '../lexicon/notation';
import { compileCues, type CueInput, type CueMatch, type Span } from './cues';

/** A topic that a question's words suggest, although none of its cues matches in full. */
export interface Guess {
  topic: Topic;
  /** Each matching word adds 1/n, where n topics share that word. */
  score: number;
  spans: Span[];
}

const MAX_GUESSES = 3;

const findKeywords = compileCues(TOPICS, ({ cues, keywords }) => {
  const words = [...cues.flatMap((cue) => cue.split(/[+/]/)), ...keywords].map((word) =>
    word.trim(),
  );
  return [...new Set(words)].filter((word) => !STOP_WORDS.has(word));
});

/** Returns the best guesses first. Words that start inside `ignoredSpans` do not count. */
export function guessTopics(input: CueInput, ignoredSpans: Span[]): Guess[] {
  const guesses = new Map<Topic, Guess>();
  for (const [start, matches] of groupBy(
    findKeywords(input),
    ({ spans }) => spans[0]?.start ?? 0,
  )) {
    if (ignoredSpans.some((span) => span.start <= start && start < span.end)) continue;
    const matchesByTopic = groupBy(matches.filter(isWholeWord), ({ entry }) => entry);
    for (const [topic, [match]] of matchesByTopic) {
      const guess = getOrAdd(guesses, topic, () => ({ topic, score: 0, spans: [] }));
      guess.score += 1 / matchesByTopic.size;
      guess.spans.push(...match.spans);
    }
  }
  return [...guesses.values()].sort((a, b) => b.score - a.score).slice(0, MAX_GUESSES);
}

/** With no second group to confirm it, a short match inside a word is accidental: 세요 in 안녕하세요. */
function isWholeWord({ spans }: CueMatch<Topic>): boolean {
  return spans.every(({ start, end, startsWord }) => startsWord || end - start > 2);
}
