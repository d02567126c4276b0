import MiniSearch from 'minisearch';
import { stripParticle } from '../../../utils/korean';
import { getOrAdd, groupBy } from '../../../utils/maps';
import { bigrams } from '../words';

/** Fitted to the heap that real policies take. */
const BYTES_PER_LETTER = 14;
const BYTES_PER_BIGRAM = 700;
/** A bigram with more occurrences per text than this adds little to BM25 and most of its cost. */
const STOP_FREQUENCY = 0.1;
const MIN_STOP_COUNT = 100;

interface Term {
  code: string;
  count: number;
}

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
  const terms = new Map<string, Term>();
  const createTerm = (): Term => ({ code: `${terms.size.toString(8)}.`, count: 0 });
  const maxCount = Math.max(MIN_STOP_COUNT, distinct.length * STOP_FREQUENCY);

  function encodeForIndex(bigram: string): string {
    const term = getOrAdd(terms, bigram, createTerm);
    term.count++;
    return term.code;
  }

  function encodeForQuery(bigram: string): string | null {
    const term = terms.get(bigram);
    return term && term.count <= maxCount ? term.code : null;
  }

  const search = new MiniSearch<{ id: number; text: string }>({
    fields: ['text'],
    tokenize: (text) => (text.match(/[0-9가-힣]+/g) ?? []).map(stripParticle).flatMap(bigrams),
    processTerm: encodeForIndex,
    searchOptions: {
      tokenize: (query) => [...new Set(query.split(' ').flatMap(bigrams))],
      processTerm: encodeForQuery,
      bm25: { k: 1.2, b: 0.5, d: 0 },
    },
  });
  search.addAll(distinct.map((text, id) => ({ id, text })));

  return {
    bytes: distinct.reduce(
      (sum, text) => sum + text.length * BYTES_PER_LETTER,
      terms.size * BYTES_PER_BIGRAM,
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
