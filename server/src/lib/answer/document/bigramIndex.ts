import MiniSearch from 'minisearch';
import { stripParticle } from '../../../utils/korean';
import { getOrAdd, groupBy } from '../../../utils/maps';
import { bigrams } from '../words';

/** Fitted to the heap that real policies take. */
const BYTES_PER_LETTER = 14;
const BYTES_PER_BIGRAM = 700;

export interface BigramIndex {
  bytes: number;
  /** The BM25 scores of the texts that match, by position. */
  score(words: string[]): Map<number, number>;
}

/** Character-bigram BM25 within Korean words. Riders repeat whole clauses, which are held once. */
export function indexBigrams(texts: string[]): BigramIndex {
  const positionsOf = groupBy(texts.keys(), (position) => texts[position] ?? '');
  const distinct = [...positionsOf.keys()];
  const positions = [...positionsOf.values()];

  // MiniSearch walks a radix tree one branch at a time. Hangul gives its root a thousand
  // branches, so bigrams go in under short codes of a few letters, which is several times faster.
  const codes = new Map<string, string>();
  const nextCode = (): string => `${codes.size.toString(8)}.`;

  const search = new MiniSearch<{ id: number; text: string }>({
    fields: ['text'],
    tokenize: (text) => (text.match(/[0-9가-힣]+/g) ?? []).map(stripParticle).flatMap(bigrams),
    processTerm: (bigram) => getOrAdd(codes, bigram, nextCode),
    searchOptions: {
      tokenize: (query) => [...new Set(query.split(' ').flatMap(bigrams))],
      processTerm: (bigram) => codes.get(bigram),
      bm25: { k: 1.2, b: 0.5, d: 0 },
    },
  });
  search.addAll(distinct.map((text, id) => ({ id, text })));

  return {
    bytes: distinct.reduce(
      (sum, text) => sum + text.length * BYTES_PER_LETTER,
      codes.size * BYTES_PER_BIGRAM,
    ),
    score(words) {
      const scores = new Map<number, number>();
      for (const { id, score, queryTerms } of search.search(words.join(' '))) {
        // MiniSearch multiplies BM25 by the number of terms that matched.
        for (const position of positions[id] ?? []) scores.set(position, score / queryTerms.length);
      }
      return scores;
    },
  };
}
