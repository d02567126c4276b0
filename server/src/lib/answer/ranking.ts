import type { Clause } from './clauses';
import type { Entry } from './entries';
import {
  award,
  holding,
  noPoints,
  pointsOf,
  scoreNoun,
  scoreSubject,
  scoreTopic,
  type Points,
} from './evidence';
import type { Subject } from './lexicon/notation';
import { AMOUNT, DEFINITION, GRANT, isAboutCover, LIMIT } from './lexicon/topics/cover';
import type { PolicyIndex } from './policyIndex';
import { isAboutContract, type Reading } from './question';
import { grants } from './support';
import { WEIGHTS } from './weights';

export interface Hit {
  entry: Entry;
  score: number;
  /** The part of `score` that comes from the question's subjects. */
  onSubject: number;
}

/** Passages below this share of the best one's score are of no use. */
const LEAST_SHARE = 0.3;

/** The policy's passages that bear on a question, best first. */
export function rank(index: PolicyIndex, reading: Reading): Hit[] {
  const ofSubjects = scoreSubjects(index, reading);
  const points = scoreTopics(index, reading);
  scoreOwnWords(points, index, reading);
  scoreKinds(points, index, reading);
  for (const clause of index.clauses.items)
    award(points.clauses, clause, -handicapOf(clause, reading));

  let least = 0;
  const hits: Hit[] = [];
  for (const entry of index.entries.items) {
    const onSubject = pointsOf(ofSubjects, entry);
    const score = pointsOf(points, entry) + onSubject - WEIGHTS[entry.standing];
    least = Math.max(least, score * LEAST_SHARE);
    if (score > least) hits.push({ entry, score, onSubject });
  }
  return hits.filter(({ score }) => score > least).sort((a, b) => b.score - a.score);
}

/** It asks whether or how much something is paid, as opposed to a detail of the cover. */
export function asksIfPaid({ topics }: Reading): boolean {
  return topics.every((topic) => [GRANT, AMOUNT, LIMIT].includes(topic));
}

/** The subjects that set a question apart. Where it names no loss, its circumstances do. */
export function particulars({ subjects }: Reading): Subject[] {
  const losses = subjects.filter(({ role }) => role === 'loss');
  return losses.length > 0 ? losses : subjects.filter(({ role }) => role === 'circumstance');
}

function scoreTopics(index: PolicyIndex, reading: Reading): Points {
  const points = noPoints(index);
  const onContract = isAboutContract(reading);
  for (const topic of reading.topics) {
    const ofCover = onContract ? WEIGHTS.hint : WEIGHTS.coverTopic;
    scoreTopic(points, index, topic, isAboutCover(topic) ? ofCover : 1);
  }
  for (const hint of reading.hints) {
    // Nearly every question hints at a grant, which `scoreKinds` sees to.
    if (hint === GRANT || (onContract && isAboutCover(hint))) continue;
    scoreTopic(points, index, hint, WEIGHTS.hint);
  }
  return points;
}

function scoreSubjects(index: PolicyIndex, reading: Reading): Points {
  const points = noPoints(index);
  const share = isAboutContract(reading) ? WEIGHTS.besideContractTopic : 1;
  const particular = particulars(reading);
  for (const subject of reading.subjects) {
    const isMain =
      particular.includes(subject) || subject.role === 'outcome' || subject.role === 'outside';
    const lesser = subject.role === 'benefit' ? WEIGHTS.benefit * share : WEIGHTS.setting;
    scoreSubject(points, index, subject, isMain ? WEIGHTS.subject * share : lesser);
  }
  return points;
}

function scoreOwnWords(points: Points, index: PolicyIndex, reading: Reading): void {
  const { words, nouns, subjects, topics } = reading;
  const counted = [...subjects, ...topics].flatMap(({ terms }) => terms);
  for (const noun of nouns) if (!counted.includes(noun)) scoreNoun(points, index, noun);

  for (const [id, score] of index.entries.bigrams.score(words)) {
    award(points.entries, { id }, score * WEIGHTS.wordsInText);
  }
  for (const [id, score] of index.clauses.bigrams.score(words)) {
    award(points.clauses, { id }, score * WEIGHTS.wordsInHeading);
  }
  const inName = index.parts.bigrams.score(words);
  for (const clause of index.clauses.items) {
    award(points.clauses, clause, (inName.get(clause.part.id) ?? 0) * WEIGHTS.wordsInRiderName);
  }
}

/** Favours the kind of passage that the question calls for. */
function scoreKinds(points: Points, index: PolicyIndex, reading: Reading): void {
  const wantsGrant = asksIfPaid(reading);
  for (const entry of index.entries.items) {
    if (wantsGrant && entry.effect === 'grants') award(points.entries, entry, WEIGHTS.grant);
    if ((reading.wantsAmount && entry.hasAmount) || (reading.wantsPeriod && entry.hasPeriod)) {
      award(points.entries, entry, WEIGHTS.figure);
    }
  }

  if (!isAboutContract(reading)) {
    // For what a policy never grants by name, an exclusion that names it is the answer.
    const ungranted = particulars(reading).filter(({ terms }) => !grants(index, terms));
    for (const entry of holding(
      index.entries,
      ungranted.flatMap(({ terms, related }) => [...terms, ...related]),
    )) {
      if (entry.effect && entry.effect !== 'grants')
        award(points.entries, entry, WEIGHTS.namedExclusion);
    }
  }

  if ([...reading.topics, ...reading.hints].includes(DEFINITION)) {
    const terms = [...reading.subjects.flatMap((subject) => subject.terms), ...reading.nouns];
    const defines = new RegExp(`^.{0,2}(${terms.join('|')})|(${terms.join('|')})이?(라함은|란)`);
    for (const entry of holding(index.entries, terms.length > 0 ? DEFINITION.phrases : [])) {
      if (defines.test(entry.key)) award(points.entries, entry, WEIGHTS.definition);
    }
  }
}

function handicapOf({ kind, part, matter, key, topics }: Clause, reading: Reading): number {
  const isAsked = topics.some(
    (topic) => reading.topics.includes(topic) || reading.hints.includes(topic),
  );
  let handicap = kind === 'summary' ? WEIGHTS.summary : 0;
  if (matter === 'procedure' && !isAsked) handicap += WEIGHTS.offMatter;
  if (matter === 'stock' && !(key.includes('장해') && reading.subjects.some(isDisability))) {
    handicap += WEIGHTS.stockTable;
  }
  if (part.isRider) {
    // 자전거사고 벌금 is not the rider for a question on 벌금 alone.
    const unasked = part.subjects.filter((subject) => !reading.subjects.includes(subject));
    const isNamed =
      unasked.length < part.subjects.length ||
      reading.topics.some(({ terms }) => terms.some((term) => part.key.includes(term)));
    handicap +=
      WEIGHTS.rider + WEIGHTS.riderForMore * unasked.filter(({ role }) => role === 'loss').length;
    if (isAsked && !isNamed) handicap += WEIGHTS.repeatedInRider;
  }
  return handicap;
}

function isDisability({ terms, covers }: Subject): boolean {
  return terms.includes('장해') || covers.includes('장해');
}
