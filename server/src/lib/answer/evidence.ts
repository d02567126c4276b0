import type { Entry } from './entries';
import type { Subject, Topic } from './lexicon/notation';
import { isAboutCover, REDUCTION, WAITING } from './lexicon/topics/cover';
import type { Level, PolicyIndex } from './policyIndex';
import { WEIGHTS } from './weights';

/** Points by id. A passage scores its own and its clause's. */
export interface Points {
  entries: Float32Array;
  clauses: Float32Array;
}

/** What a term is worth, by where it was found. */
type Marks<Item> = Map<Item, number>;

interface Tier {
  terms: string[];
  worth: number;
}

const CLASS_HEADING = /^(?:대상이되는)?(.{3,16}?)(?:분류표$|의정의)/;
/** A topic lists first the phrases of the sentence that usually answers. */
const LATER_PHRASE = 0.8;

export function noPoints({ entries, clauses }: PolicyIndex): Points {
  return {
    entries: new Float32Array(entries.items.length),
    clauses: new Float32Array(clauses.items.length),
  };
}

export function pointsOf({ entries, clauses }: Points, { id, clause }: Entry): number {
  return (entries[id] ?? 0) + (clauses[clause.id] ?? 0);
}

export function award(points: Float32Array, { id }: { id: number }, more: number): void {
  points[id] = (points[id] ?? 0) + more;
}

/** The items that hold any of the lexicon's terms. */
export function holding<Item>({ find }: Level<Item>, terms: string[]): Item[] {
  return [...new Set(([] as Item[]).concat(...terms.map(find)))];
}

export function scoreTopic(points: Points, index: PolicyIndex, topic: Topic, share: number): void {
  const { entries, clauses, parts } = index;
  const heading = isAboutCover(topic) ? WEIGHTS.coverHeading : WEIGHTS.heading;
  const riders = holding(parts, topic.terms);
  for (const clause of clauses.items) {
    if (clause.topics.includes(topic)) award(points.clauses, clause, share * heading);
    if (riders.includes(clause.part)) award(points.clauses, clause, share * WEIGHTS.topicInRider);
  }

  for (const entry of holding(entries, topic.terms)) {
    award(points.entries, entry, share * WEIGHTS.topicTerm);
  }
  const phrases: Marks<Entry> = new Map();
  for (const [at, found] of topic.phrases.map(entries.find).entries()) {
    const worth = rarity(found.length, entries.items.length) * LATER_PHRASE ** (at - 1);
    for (const entry of found) phrases.set(entry, (phrases.get(entry) ?? 0) + worth);
  }
  for (const [entry, worth] of phrases) {
    const isDelay = entry.effect === 'delays' && (topic === WAITING || topic === REDUCTION);
    award(
      points.entries,
      entry,
      share * (Math.tanh(worth) * WEIGHTS.topicPhrases + (isDelay ? WEIGHTS.delay : 0)),
    );
  }
}

export function scoreSubject(
  points: Points,
  index: PolicyIndex,
  subject: Subject,
  weight: number,
): void {
  const worthOfTerms = (terms: string[]): number => worthOf(index, holding(index.entries, terms));
  const own = worthOfTerms(subject.terms);
  const tier = (terms: string[], share: number): Tier => ({
    terms,
    worth: weight * share * Math.min(own, worthOfTerms(terms)),
  });
  const tiers = [
    tier(subject.covers, WEIGHTS.wideCover),
    tier(classesOf(index, subject), WEIGHTS.related),
    tier(subject.related, WEIGHTS.related),
    { terms: subject.terms, worth: weight * own },
  ];

  function mark<Item>(level: Level<Item>): Marks<Item> {
    const marks: Marks<Item> = new Map();
    for (const { terms, worth } of tiers) {
      for (const item of holding(level, terms)) raise(marks, item, worth);
    }
    return marks;
  }
  spread(points, index, mark);
}

/** For a noun as the question spells it. */
export function scoreNoun(points: Points, index: PolicyIndex, noun: string): void {
  const found = index.entries.findOnce(noun);
  if (found.length === 0) return;
  const worth = WEIGHTS.noun * worthOf(index, found);
  spread(points, index, (level) => new Map(level.findOnce(noun).map((item) => [item, worth])));
}

/** The policy's own names for a subject: 장염 listed in a 주요질병 분류표 is a 주요질병. */
function classesOf(index: PolicyIndex, { terms, related, role }: Subject): string[] {
  if (role !== 'loss') return [];
  const names = holding(index.entries, [...terms, ...related])
    .filter(({ clause, effect }) => clause.matter === 'cover' && !effect)
    .flatMap(({ clause }) => CLASS_HEADING.exec(clause.key)?.[1] ?? [])
    .map((name) => name.replace(/관?의악성신생물/, ''));
  return [...new Set(names)];
}

/** A passage also speaks of what its clause and its rider are about. */
function spread(
  points: Points,
  index: PolicyIndex,
  mark: <Item>(level: Level<Item>) => Marks<Item>,
): void {
  const inText = mark(index.entries);
  const around: Marks<object> = new Map();
  for (const [part, worth] of mark(index.parts)) raise(around, part, worth * WEIGHTS.inRiderName);
  for (const [clause, worth] of mark(index.clauses))
    raise(around, clause, worth * WEIGHTS.inHeading);
  for (const [{ clause }, worth] of inText) {
    raise(around, clause, worth * WEIGHTS.inClause);
    if (clause.matter === 'cover') raise(around, clause.part, worth * WEIGHTS.inPart);
  }
  for (const clause of index.clauses.items) {
    raise(around, clause, around.get(clause.part) ?? 0);
    award(points.clauses, clause, around.get(clause) ?? 0);
  }

  for (const [entry, worth] of inText) {
    // What the surroundings have said already counts for little a second time.
    const shared = Math.min(worth, around.get(entry.clause) ?? 0);
    award(points.entries, entry, worth - shared * (1 - WEIGHTS.inBoth));
  }
}

function raise<Item>(marks: Marks<Item>, item: Item, worth: number): void {
  if (worth > (marks.get(item) ?? 0)) marks.set(item, worth);
}

/** Words that few clauses hold say more. Even the policy's own theme says something. */
function worthOf(index: PolicyIndex, found: Entry[]): number {
  const { size } = new Set(found.map(({ clause }) => clause));
  return Math.max(WEIGHTS.commonest, rarity(Math.max(2, size), index.clauses.items.length + 2));
}

/** Inverse document frequency, scaled so that what occurs once gives 1. */
function rarity(count: number, total: number): number {
  return Math.log((total + 1) / (count + 0.5)) / Math.log((total + 1) / 1.5);
}
