import { getOrAdd, groupBy } from '../../../utils/maps';
import type { PolicyChunk } from '../../ports/policyReader';
import type { Topic } from '../lexicon/notation';
import { indexBigrams, type BigramIndex } from './bigramIndex';
import { readClause, readPart, type Clause, type Part } from './clauses';
import { readEntries, restricts, type Entry } from './entries';
import { readPassages } from './passages';
import { withoutReferences } from './sentences';
import { createTermFinder, remembering, type TermFinder } from './termFinder';

/** Parts, clauses or passages. An item's id is its position. */
export interface Level<Item> {
  items: Item[];
  /** For the lexicon's terms. */
  find: TermFinder<Item>;
  /** For a question's own words, of which nothing is kept. */
  findOnce: TermFinder<Item>;
  bigrams: BigramIndex;
}

export interface PolicyIndex {
  parts: Level<Part>;
  clauses: Level<Clause>;
  entries: Level<Entry>;
  clausesByTopic: Map<Topic, Clause[]>;
  /** The first rule of each clause. */
  openingRules: Entry[];
  hasGrants: boolean;
  /** It has enough articles for a missing heading to mean a missing topic. */
  isStructured: boolean;
  /** The exclusions and waiting periods of each part. */
  restrictions: Map<Part, Entry[]>;
  /** An estimate of the memory that it holds. */
  bytes: number;
}

const MIN_ARTICLE_CHUNKS = 10;
const BYTES_PER_POLICY = 50_000;
const BYTES_PER_PASSAGE = 1600;

/** Quoted statutes are left out: they are the law's words, and say nothing of this product. */
export function indexPolicy(chunks: PolicyChunk[]): PolicyIndex {
  const parts = new Map<string, Part>();
  const clauses: Clause[] = [];
  const clausesByTopic = new Map<Topic, Clause[]>();
  const entries: Entry[] = [];

  const isStructured = chunks.filter(({ kind }) => kind === 'article').length >= MIN_ARTICLE_CHUNKS;
  const policyChunks = chunks
    .filter(({ kind }) => kind !== 'statute')
    .map((chunk) => (isStructured ? chunk : promoteSummary(chunk)));
  for (const clauseChunks of groupBy(policyChunks, ({ clause }) => clause).values()) {
    const [first] = clauseChunks;
    const part = parts.get(first.part) ?? readPart(parts.size, first.part);
    parts.set(first.part, part);
    const clause = readClause(clauses.length, part, first);
    clauses.push(clause);
    for (const topic of clause.topics) getOrAdd(clausesByTopic, topic, () => []).push(clause);
    for (const entry of readEntries(entries.length, clause, readPassages(clauseChunks)))
      entries.push(entry);
  }

  const passages = levelOf(entries, ({ searchText }) => searchText);
  return {
    parts: levelOf([...parts.values()], ({ title }) => title),
    clauses: levelOf(clauses),
    entries: passages,
    restrictions: groupBy(entries.filter(restricts), ({ clause }) => clause.part),
    openingRules: entries.filter(
      ({ standing, passage }) => standing === 'opening' && !passage.lead,
    ),
    hasGrants: entries.some(({ effect }) => effect === 'grants'),
    clausesByTopic,
    isStructured,
    bytes: BYTES_PER_POLICY + entries.length * BYTES_PER_PASSAGE + passages.bigrams.bytes,
  };
}

/** Without a run of articles, the text that the chunker calls a summary is the policy itself. */
function promoteSummary(chunk: PolicyChunk): PolicyChunk {
  return chunk.kind === 'summary' ? { ...chunk, kind: 'article' } : chunk;
}

/** The items that hold any of the lexicon's terms, once for each term. */
export function holding<Item>({ find }: Level<Item>, terms: string[]): Item[] {
  return ([] as Item[]).concat(...terms.map(find));
}

function levelOf<Item extends { key: string }>(
  items: Item[],
  textOf = (item: Item): string => item.key,
): Level<Item> {
  const findOnce = createTermFinder(items, textOf);
  const bigrams = indexBigrams(items.map(textOf).map(withoutReferences));
  return { items, find: remembering(findOnce), findOnce, bigrams };
}
