import { MAIN_CONTRACT } from '@naranhi/core/lib/contract/policy';
import type { PolicyChunk } from '../ports/policyReader';
import { indexBigrams, type BigramIndex } from './bigramIndex';
import type { Topic } from './lexicon/entries';
import { AMOUNT, EXCLUSION, GRANT, isAboutCover } from './lexicon/topics/cover';
import { readPassages, type Passage } from './passages';
import { TOPICS } from './question';
import { createTermFinder, remembering, type TermFinder } from './termFinder';
import { squeeze } from './words';

export interface Part {
  id: number;
  name: string;
  isRider: boolean;
}

export interface Clause {
  id: number;
  kind: PolicyChunk['kind'];
  part: Part;
  heading: string;
  /** The heading without its number, squeezed. */
  title: string;
  topics: Topic[];
  /**
   * A word is a sign of cover only in a clause on `cover`. One on `procedure` mentions 휴대전화 in
   * passing, and `stock` tables of body parts and diseases are printed in every policy.
   */
  matter: 'cover' | 'procedure' | 'stock';
}

export interface Entry {
  id: number;
  clause: Clause;
  passage: Passage;
  /** The text as it is searched. */
  key: string;
  /** Neither a sentence nor part of a list or table: a caption, say. */
  isFragment: boolean;
  /** Whether it grants a benefit, or withholds or delays one. */
  effect: 'grants' | 'restricts' | null;
}

/** Parts, clauses or passages, each found by its position. */
export interface Level<Item> {
  items: Item[];
  find: TermFinder;
  bigrams: BigramIndex;
}

export interface PolicyIndex {
  parts: Level<Part>;
  clauses: Level<Clause>;
  entries: Level<Entry>;
  /** Like `entries.find`, but keeps nothing of what was asked. */
  findWord: TermFinder;
  /** An estimate of the memory that it holds. */
  bytes: number;
}

/** The title in 제7조(보험금의 지급사유) says what another clause is about, not this one. */
const CROSS_REFERENCE =
  /제\s?\d+\s?조(\s?의\s?\d+)?\s?(\(([^()]|\([^()]{0,30}\)){1,80}\)|\[[^\]]{1,80}\]|【[^】]{1,80}】)/g;
/** 골절 진단비(치아파절 제외) is no cover for 치아파절. */
const CARVE_OUT = /\(([^()]|\([^()]{0,30}\)){0,60}제외\s?\)/g;
const CLAUSE_NUMBER = /^(제\d+조(의\d+)?|(별표|부표|붙임|별첨)[^(]*)/;
const STOCK_TABLE = /특정(신체)?(부위|질병)분류표|장해(분류|평가)표|장애정도/;
const GRANTS = /(지급|보상)(합니다|하여드립니다|해드립니다)/;
const RESTRICTS =
  /(지급|보상|보장)(하지|되지|하여드리지|해드리지)(않습|아니합)|보장개시일은|포함되지않습|보장제외|[12]년(미만|이내).{0,60}50/;
const BYTES_PER_PASSAGE = 700;

export function keyOf(text: string): string {
  return squeeze(text.replace(CROSS_REFERENCE, ''));
}

export function indexPolicy(chunks: PolicyChunk[]): PolicyIndex {
  const parts = new Map<string, Part>();
  const clauses: Clause[] = [];
  const entries: Entry[] = [];

  for (const pieces of groupByClause(chunks)) {
    const [{ kind, heading, part: name }] = pieces;
    const isRider = name !== MAIN_CONTRACT && /특약|특별\s?약관/.test(name);
    const part = parts.get(name) ?? { id: parts.size, name, isRider };
    parts.set(name, part);

    const title = squeeze(
      heading
        .replace(CLAUSE_NUMBER, '')
        .replace(/^\((.*)\)$/, '$1')
        .replace(CARVE_OUT, ''),
    );
    const topics = TOPICS.filter((topic) => topic.heading.test(title));
    const clause = {
      id: clauses.length,
      kind,
      part,
      heading,
      title,
      topics,
      matter: matterOf(kind, title, topics),
    };
    clauses.push(clause);
    for (const passage of readPassages(pieces)) {
      const key = keyOf(passage.text);
      entries.push({
        id: entries.length,
        clause,
        passage,
        key,
        isFragment: !passage.lead && !/니다|[다요]\./.test(passage.text),
        effect: effectOf(clause, passage, key),
      });
    }
  }

  const findWord = createTermFinder(entries.map((entry) => entry.key));
  const searchable = levelOf(entries, (entry) => entry.key, findWord);
  return {
    parts: levelOf([...parts.values()], ({ name, isRider }) =>
      isRider ? squeeze(name.replace(CARVE_OUT, '').replace(/특별\s?약관|특약/g, '')) : '',
    ),
    clauses: levelOf(clauses, (clause) => clause.title),
    entries: searchable,
    findWord,
    bytes: searchable.bigrams.bytes + (entries.length + 1) * BYTES_PER_PASSAGE,
  };
}

function matterOf(kind: Clause['kind'], title: string, topics: Topic[]): Clause['matter'] {
  if (kind === 'appendix' && STOCK_TABLE.test(title)) return 'stock';
  if (topics.some(isAboutCover)) return 'cover';
  return topics.length > 0 || (kind === 'summary' && !/보장|보상|지급|특징|특성|담보/.test(title))
    ? 'procedure'
    : 'cover';
}

function effectOf({ matter, topics }: Clause, passage: Passage, key: string): Entry['effect'] {
  if (matter !== 'cover' || passage.isNote) return null;
  const said = (passage.form === 'item' ? keyOf(passage.lead?.text ?? '') : '') + key;
  const isGrant = topics.includes(GRANT) || topics.includes(AMOUNT);
  if (topics.includes(EXCLUSION) || RESTRICTS.test(said)) return 'restricts';
  return isGrant && (GRANTS.test(said) || (passage.form === 'row' && passage.lead))
    ? 'grants'
    : null;
}

function levelOf<Item>(
  items: Item[],
  keyOf: (item: Item) => string,
  find?: TermFinder,
): Level<Item> {
  const keys = items.map(keyOf);
  return { items, find: remembering(find ?? createTermFinder(keys)), bigrams: indexBigrams(keys) };
}

function groupByClause(chunks: PolicyChunk[]): Iterable<[PolicyChunk, ...PolicyChunk[]]> {
  const clauses = new Map<number, [PolicyChunk, ...PolicyChunk[]]>();
  for (const chunk of chunks) {
    if (chunk.kind === 'statute') continue;
    if (!clauses.get(chunk.clause)?.push(chunk)) clauses.set(chunk.clause, [chunk]);
  }
  return clauses.values();
}
