import type { Clause, Part } from '../document/clauses';
import { setsAside, type Entry } from '../document/entries';
import { holding, type Level, type PolicyIndex } from '../document/policyIndex';
import { isLoss, type Subject, type Topic } from '../lexicon/notation';
import { isAboutCover, REDUCTION, WAITING } from '../lexicon/topics/cover';
import { award, type Points } from './points';
import type { Query } from './query';
import { WEIGHTS } from './weights';

/** What a term is worth, by where it was found. */
type Marks<Item> = Map<Item, number>;

interface Tier {
  terms: string[];
  worth: number;
}

const CLASS_HEADING = /^(?:대상이되는)?(.{3,16}?)(?:분류표$|의정의)/;
/** A topic lists first the phrases of the sentence that usually answers. */
const LATER_PHRASE = 0.8;
const LONG_NOUN = 6;

export function scoreTopic(points: Points, index: PolicyIndex, topic: Topic, factor: number): void {
  const { entries, parts } = index;
  const heading = isAboutCover(topic) ? WEIGHTS.coverHeading : WEIGHTS.heading;
  for (const rider of new Set(holding(parts, topic.terms)))
    award(points.parts, rider, factor * WEIGHTS.topicInRider);
  for (const clause of index.clausesByTopic.get(topic) ?? [])
    award(points.clauses, clause, factor * heading);

  for (const entry of new Set(holding(entries, topic.terms))) {
    award(points.entries, entry, factor * WEIGHTS.topicTerm);
  }
  const phrases: Marks<Entry> = new Map();
  for (const [phraseIndex, found] of topic.phrases.map(entries.find).entries()) {
    const score = rarity(found.length, entries.items.length) * LATER_PHRASE ** (phraseIndex - 1);
    for (const entry of found) phrases.set(entry, (phrases.get(entry) ?? 0) + score);
  }
  for (const [entry, score] of phrases) {
    const isDelay = entry.effect === 'delays' && (topic === WAITING || topic === REDUCTION);
    award(
      points.entries,
      entry,
      factor * (Math.tanh(score) * WEIGHTS.topicPhrases + (isDelay ? WEIGHTS.delay : 0)),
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
  const isGrantedByName = holding(index.entries, [...subject.terms, ...subject.related]).some(
    ({ effect }) => effect === 'grants',
  );
  const tiers = [
    tier(isGrantedByName ? [] : subject.covers, WEIGHTS.wideCover),
    tier(classesOf(index, subject), WEIGHTS.related),
    tier(subject.related, WEIGHTS.related),
    { terms: subject.terms, worth: weight * own },
  ];

  function mark<Item>(
    level: Level<Item>,
    isAside?: (item: Item, terms: string[]) => boolean,
  ): Marks<Item> {
    const marks: Marks<Item> = new Map();
    for (const { terms, worth } of tiers) {
      for (const item of holding(level, terms)) {
        raise(marks, item, isAside?.(item, terms) ? worth * WEIGHTS.setAside : worth);
      }
    }
    return marks;
  }
  spread(points, mark(index.entries, setsAside), mark(index.clauses), mark(index.parts));
}

/** For a noun as the question spells it. A long one is likely the policy's own term. */
export function scoreNoun(
  points: Points,
  index: PolicyIndex,
  query: Query,
  noun: string,
  minWeight = 0,
): void {
  const entries = query.entriesByNoun.get(noun) ?? [];
  const weight = Math.max(minWeight, WEIGHTS.nounLetter * Math.min(noun.length, LONG_NOUN));
  const score = weight * worthOf(index, entries);
  const mark = <Item>(items: Item[]): Marks<Item> => new Map(items.map((item) => [item, score]));
  spread(
    points,
    mark(entries),
    mark(index.clauses.findOnce(noun)),
    mark(index.parts.findOnce(noun)),
  );
}

/** The policy's own names for a subject: 장염 listed in a 주요질병 분류표 is a 주요질병. */
function classesOf(index: PolicyIndex, subject: Subject): string[] {
  if (!isLoss(subject)) return [];
  const names = holding(index.entries, [...subject.terms, ...subject.related])
    .filter(({ clause, effect }) => clause.matter === 'cover' && !effect)
    .flatMap(({ clause }) => CLASS_HEADING.exec(clause.key)?.[1] ?? [])
    .map((name) => name.replace(/관?의악성신생물/, ''));
  return [...new Set(names)];
}

/** A passage also speaks of what its clause and its rider are about. */
function spread(
  points: Points,
  inText: Marks<Entry>,
  inHeading: Marks<Clause>,
  inName: Marks<Part>,
): void {
  const ofPart: Marks<Part> = new Map();
  const ofClause: Marks<Clause> = new Map();
  inName.forEach((worth, part) => raise(ofPart, part, worth * WEIGHTS.inRiderName));
  inHeading.forEach((worth, clause) => raise(ofClause, clause, worth * WEIGHTS.inHeading));
  inText.forEach((worth, { clause }) => {
    raise(ofClause, clause, worth * WEIGHTS.inClause);
    if (clause.matter === 'cover') raise(ofPart, clause.part, worth * WEIGHTS.inPart);
  });

  // Each level adds only what the one around it has not said yet.
  ofPart.forEach((worth, part) => award(points.parts, part, worth));
  ofClause.forEach((worth, clause) => {
    award(points.clauses, clause, Math.max(0, worth - (ofPart.get(clause.part) ?? 0)));
  });
  inText.forEach((worth, entry) => {
    const around = Math.max(ofClause.get(entry.clause) ?? 0, ofPart.get(entry.clause.part) ?? 0);
    award(points.entries, entry, worth - Math.min(worth, around) * (1 - WEIGHTS.inBoth));
  });
}

function raise<Item>(marks: Marks<Item>, item: Item, worth: number): void {
  if (worth > (marks.get(item) ?? 0)) marks.set(item, worth);
}

/** Words that few clauses hold say more. Even the policy's own theme says something. */
function worthOf(index: PolicyIndex, found: Entry[]): number {
  const { size } = new Set(found.map(({ clause }) => clause.id));
  return Math.max(WEIGHTS.commonest, rarity(Math.max(2, size), index.clauses.items.length + 2));
}

/** Inverse document frequency, scaled so that what occurs once gives 1. */
function rarity(count: number, total: number): number {
  return Math.log((total + 1) / (count + 0.5)) / Math.log((total + 1) / 1.5);
}
