import { groupBy } from '../../../utils/maps';
import type { PolicyChunk } from '../../ports/policyReader';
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
  hasGrants: boolean;
  /** The exclusions and waiting periods of each part. */
  restrictions: Map<Part, Entry[]>;
  /** An estimate of the memory that it holds. */
  bytes: number;
}

const BYTES_PER_POLICY = 50_000;
const BYTES_PER_PASSAGE = 1600;

/** Quoted statutes are left out: they are the law's words, and say nothing of this product. */
export function indexPolicy(chunks: PolicyChunk[]): PolicyIndex {
  const parts = new Map<string, Part>();
  const clauses: Clause[] = [];
  const entries: Entry[] = [];

  const own = chunks.filter(({ kind }) => kind !== 'statute');
  for (const pieces of groupBy(own, ({ clause }) => clause).values()) {
    const [first] = pieces;
    const part = parts.get(first.part) ?? readPart(parts.size, first.part);
    parts.set(first.part, part);
    const clause = readClause(clauses.length, part, first);
    clauses.push(clause);
    for (const entry of readEntries(entries.length, clause, readPassages(pieces)))
      entries.push(entry);
  }

  const passages = levelOf(entries, ({ passage }) => passage.text);
  return {
    parts: levelOf([...parts.values()], ({ title }) => title),
    clauses: levelOf(clauses),
    entries: passages,
    restrictions: groupBy(entries.filter(restricts), ({ clause }) => clause.part),
    hasGrants: entries.some(({ effect }) => effect === 'grants'),
    bytes: BYTES_PER_POLICY + entries.length * BYTES_PER_PASSAGE + passages.bigrams.bytes,
  };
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
