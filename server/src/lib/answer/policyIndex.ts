import type { PolicyChunk } from '../ports/policyReader';
import { indexBigrams, type BigramIndex } from './bigramIndex';
import { readClause, readPart, type Clause, type Part } from './clauses';
import { readEntries, type Entry } from './entries';
import { readPassages } from './passages';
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
  hasGrants: boolean;
  /** An estimate of the memory that it holds. */
  bytes: number;
}

const BYTES_PER_POLICY = 50_000;
const BYTES_PER_PASSAGE = 900;

/** Quoted statutes are left out: they are the law's words, and say nothing of this product. */
export function indexPolicy(chunks: PolicyChunk[]): PolicyIndex {
  const parts = new Map<string, Part>();
  const clauses: Clause[] = [];
  const entries: Entry[] = [];

  for (const pieces of groupByClause(chunks.filter(({ kind }) => kind !== 'statute'))) {
    const [first] = pieces;
    const part = parts.get(first.part) ?? readPart(parts.size, first.part);
    parts.set(first.part, part);
    const clause = readClause(clauses.length, part, first);
    clauses.push(clause);
    for (const entry of readEntries(entries.length, clause, readPassages(pieces)))
      entries.push(entry);
  }

  const passages = levelOf(entries);
  return {
    parts: levelOf([...parts.values()]),
    clauses: levelOf(clauses),
    entries: passages,
    hasGrants: entries.some(({ effect }) => effect === 'grants'),
    bytes: BYTES_PER_POLICY + entries.length * BYTES_PER_PASSAGE + passages.bigrams.bytes,
  };
}

function levelOf<Item extends { key: string }>(items: Item[]): Level<Item> {
  const findOnce = createTermFinder(items);
  const bigrams = indexBigrams(items.map(({ key }) => key));
  return { items, find: remembering(findOnce), findOnce, bigrams };
}

function groupByClause(chunks: PolicyChunk[]): Iterable<[PolicyChunk, ...PolicyChunk[]]> {
  const clauses = new Map<number, [PolicyChunk, ...PolicyChunk[]]>();
  for (const chunk of chunks) {
    if (!clauses.get(chunk.clause)?.push(chunk)) clauses.set(chunk.clause, [chunk]);
  }
  return clauses.values();
}
