import type { Subject, Topic } from './lexicon/entries';
import { isAboutCover } from './lexicon/topics/cover';
import type { Entry, Level, PolicyIndex } from './policyIndex';
import { WEIGHTS } from './weights';

/** How strongly a passage, with what stands around it, speaks of one thing that was asked. */
export type Evidence = (entry: Entry) => number;

type Marks = Map<number, number>;

/** The passages that hold any of the lexicon's terms. */
export function entriesWith({ entries }: PolicyIndex, terms: string[]): Entry[] {
  return terms.flatMap(entries.find).flatMap((id) => entries.items[id] ?? []);
}

export function topicEvidence(index: PolicyIndex, topic: Topic): Evidence {
  const { entries, parts } = index;
  const inText = new Float32Array(entries.items.length);
  for (const phrase of topic.phrases) {
    const found = entries.find(phrase);
    const worth = rarity(found.length, inText.length);
    for (const id of found) inText[id] = (inText[id] ?? 0) + worth;
  }
  const named = new Set(topic.terms.flatMap(entries.find));
  const namedParts = new Set(topic.terms.flatMap(parts.find));
  const heading = isAboutCover(topic) ? WEIGHTS.coverHeading : WEIGHTS.heading;
  const ofClause = index.clauses.items.map(
    ({ topics, part }) =>
      (topics.includes(topic) ? heading : 0) + (namedParts.has(part.id) ? WEIGHTS.topicInRider : 0),
  );

  return ({ id, clause }) =>
    (ofClause[clause.id] ?? 0) +
    (named.has(id) ? WEIGHTS.topicTerm : 0) +
    Math.tanh(inText[id] ?? 0) * WEIGHTS.topicPhrases;
}

export function subjectEvidence(index: PolicyIndex, subject: Subject): Evidence {
  const own = worthOf(index, entriesWith(index, subject.terms));
  const tiers = [
    { terms: subject.terms, share: 1 },
    { terms: subject.related, share: WEIGHTS.related },
    { terms: classesOf(index, subject), share: WEIGHTS.related },
    { terms: subject.covers, share: WEIGHTS.wideCover },
  ].map(({ terms, share }) => ({
    terms,
    worth: share * Math.min(own, worthOf(index, entriesWith(index, terms))),
  }));

  function mark({ find }: Level<unknown>): Marks {
    const marks: Marks = new Map();
    for (const { terms, worth } of tiers) {
      for (const id of terms.flatMap(find)) raise(marks, id, worth);
    }
    return marks;
  }
  return spread(index, mark(index.entries), mark(index.clauses), mark(index.parts));
}

/** For a noun of the question that the lexicon lacks. */
export function wordEvidence(index: PolicyIndex, word: string): Evidence {
  const found = index.findWord(word).flatMap((id) => index.entries.items[id] ?? []);
  const worth = worthOf(index, found);
  return spread(index, new Map(found.map(({ id }) => [id, worth])), new Map(), new Map());
}

/** The policy's own names for a subject: 장염 listed in a 주요질병 분류표 is a 주요질병. */
function classesOf(index: PolicyIndex, { terms, related, role }: Subject): string[] {
  if (role !== 'loss') return [];
  const tables = entriesWith(index, [...terms, ...related])
    .map(({ clause }) => clause)
    .filter(({ matter, title }) => matter === 'cover' && title.endsWith('분류표'));
  const names = new Set(tables.map(({ title }) => title.replace(/^대상이되는|분류표$/g, '')));
  return [...names].filter((name) => name.length > 2);
}

/** A passage also speaks of what its clause and its rider are about. */
function spread(index: PolicyIndex, inText: Marks, inHeading: Marks, inName: Marks): Evidence {
  const here = new Float32Array(index.entries.items.length);
  const inClause: Marks = new Map();
  const inPart: Marks = new Map();
  for (const [id, worth] of inText) {
    const clause = index.entries.items[id]?.clause;
    if (!clause) continue;
    here[id] = worth;
    raise(inClause, clause.id, worth);
    raise(inPart, clause.part.id, worth);
  }
  const around = index.clauses.items.map(({ id, part }) =>
    Math.max(
      (inName.get(part.id) ?? 0) * WEIGHTS.inRiderName,
      (inHeading.get(id) ?? 0) * WEIGHTS.inHeading,
      (inClause.get(id) ?? 0) * WEIGHTS.inClause,
      (inPart.get(part.id) ?? 0) * WEIGHTS.inPart,
    ),
  );

  return ({ id, clause }) => {
    const own = here[id] ?? 0;
    const near = around[clause.id] ?? 0;
    return Math.max(own, near) + Math.min(own, near) * WEIGHTS.inBoth;
  };
}

function raise(marks: Marks, id: number, worth: number): void {
  marks.set(id, Math.max(marks.get(id) ?? 0, worth));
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
