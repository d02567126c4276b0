import { stripParticle } from '../../../utils/korean';
import type { Clause } from '../document/clauses';
import type { Entry } from '../document/entries';
import type { PolicyIndex } from '../document/policyIndex';
import { COMMON_NOUNS, FILLERS } from '../lexicon/fillers';
import type { Reading } from '../question/reading';
import { splitWords } from '../words';

/** A question, resolved against one policy. */
export interface Query extends Reading {
  /** The entries that contain each of `nouns`. */
  entriesByNoun: Map<string, Entry[]>;
  /** Nouns that the lexicon lacks but that this policy grants or excludes, such as 해파리. */
  policyNouns: string[];
  /** The articles whose number is `articleNumber`. */
  numberedClauses: Clause[];
}

/** A noun in more clauses than this share is the policy's general vocabulary. */
const MAX_CLAUSE_SHARE = 0.04;
const MAX_CLAUSES_IN_SHORT_POLICY = 2;
const PREFIX_LENGTHS = [5, 4, 3, 2];

export function buildQuery(index: PolicyIndex, reading: Reading): Query {
  const leadingNouns = reading.unspacedWords.flatMap((word) => findLeadingNoun(index, word) ?? []);
  const nouns = [...new Set([...reading.nouns, ...leadingNouns])];
  const lexiconTerms = [...reading.subjects, ...reading.topics].flatMap(({ terms }) => terms);
  const { find, findOnce } = index.entries;
  const entriesByNoun = new Map(
    nouns.map((noun) => [noun, lexiconTerms.includes(noun) ? find(noun) : findOnce(noun)]),
  );
  const policyNouns = [...new Set([...reading.unexplained, ...leadingNouns])].filter((noun) =>
    isPolicyNoun(index, noun, entriesByNoun.get(noun) ?? []),
  );
  return {
    ...reading,
    nouns,
    entriesByNoun,
    policyNouns,
    numberedClauses: findArticles(index, reading),
  };
}

function findArticles(index: PolicyIndex, { articleNumber }: Reading): Clause[] {
  if (!articleNumber) return [];
  return index.clauses.items.filter(
    ({ kind, heading }) => kind === 'article' && /\d+/.exec(heading)?.[0] === articleNumber,
  );
}

function isPolicyNoun(index: PolicyIndex, noun: string, entries: Entry[]): boolean {
  const clauseCount = new Set(entries.map(({ clause }) => clause)).size;
  const maxClauseCount = Math.max(
    MAX_CLAUSES_IN_SHORT_POLICY,
    index.clauses.items.length * MAX_CLAUSE_SHARE,
  );
  return (
    clauseCount <= maxClauseCount &&
    entries.some((entry) => listRuleWords(entry).some((word) => word.startsWith(noun)))
  );
}

/** The longest prefix of `unspacedWord` that is a word of a grant or restriction. */
function findLeadingNoun(index: PolicyIndex, unspacedWord: string): string | undefined {
  const entries = index.entries.findOnce(unspacedWord.slice(0, 2));
  const vocabulary = new Set(entries.flatMap(listRuleWords).map(stripParticle));
  return PREFIX_LENGTHS.map((length) => unspacedWord.slice(0, length)).find(
    (prefix) => vocabulary.has(prefix) && !FILLERS.has(prefix) && !COMMON_NOUNS.has(prefix),
  );
}

function listRuleWords({ effect, passage }: Entry): string[] {
  return effect ? splitWords(passage.text) : [];
}
