import { restricts, type Entry } from '../document/entries';
import { holding, type PolicyIndex } from '../document/policyIndex';
import { isLoss, type Subject } from '../lexicon/notation';
import { AMOUNT, DEFINITION, GRANT, isAboutCover, LIMIT } from '../lexicon/topics/cover';
import { isAboutContract, type Reading } from '../question/reading';
import { scoreNoun, scoreSubject, scoreTopic } from './evidence';
import { scoreHandicaps } from './handicaps';
import { award, noPoints, pointsOf, type Points } from './points';
import { grants } from './support';
import { STANDING_HANDICAPS, WEIGHTS } from './weights';

export interface Hit {
  entry: Entry;
  score: number;
  /** The part of `score` that comes from the question's subjects. */
  onSubject: number;
}

/** The policy's passages that bear on a question, best first. */
export function rank(index: PolicyIndex, reading: Reading): Hit[] {
  const ofSubjects = scoreSubjects(index, reading);
  const points = scoreTopics(index, reading);
  scoreOwnWords(points, index, reading);
  if (!isAboutContract(reading)) scoreRestrictions(points, index, reading);
  if ([...reading.topics, ...reading.hints].includes(DEFINITION))
    scoreDefinitions(points, index, reading);
  scoreHandicaps(points, index, reading);

  const wantsGrant = asksIfPaid(reading);
  let best = 0;
  const hits: Hit[] = [];
  for (const entry of index.entries.items) {
    const onSubject = pointsOf(ofSubjects, entry);
    const score = pointsOf(points, entry) + onSubject + scoreForm(entry, reading, wantsGrant);
    best = Math.max(best, score);
    if (isOfUse(entry, score, best)) hits.push({ entry, score, onSubject });
  }
  return hits
    .filter(({ entry, score }) => isOfUse(entry, score, best))
    .sort((a, b) => b.score - a.score);
}

/** A grant or restriction may go with the best passage even though it ranks well below it. */
function isOfUse({ effect }: Entry, score: number, best: number): boolean {
  return score > best * (effect ? 0.3 : 0.5);
}

/** It asks whether or how much something is paid, as opposed to a detail of the cover. */
export function asksIfPaid({ topics, hints, subjects }: Reading): boolean {
  return (
    subjects.length + topics.length + hints.length > 0 &&
    !hints.includes(DEFINITION) &&
    topics.every((topic) => [GRANT, AMOUNT, LIMIT].includes(topic))
  );
}

/** The subjects that set a question apart. Where it names no loss, its circumstances do. */
export function particulars({ subjects }: Reading): Subject[] {
  const losses = subjects.filter(isLoss);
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
    // Nearly every question hints at a grant, which `scoreForm` sees to.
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
    const lesser = subject.role === 'benefit' ? WEIGHTS.benefit * share : WEIGHTS.wording;
    scoreSubject(points, index, subject, isMain ? WEIGHTS.subject * share : lesser);
  }
  return points;
}

function scoreOwnWords(points: Points, index: PolicyIndex, reading: Reading): void {
  const { words, nouns, subjects, topics } = reading;
  const counted = [...subjects, ...topics].flatMap(({ terms }) => terms);
  for (const noun of nouns) if (!counted.includes(noun)) scoreNoun(points, index, noun);

  for (const clause of index.clauses.items) {
    if (
      clause.shortKey.length > 3 &&
      reading.shortKey.includes(clause.shortKey) &&
      !clause.topics.some(isAboutCover)
    ) {
      award(points.clauses, clause, WEIGHTS.wholeHeading);
    }
  }

  const levels = [
    ['entries', WEIGHTS.wordsInText],
    ['clauses', WEIGHTS.wordsInHeading],
    ['parts', WEIGHTS.wordsInRiderName],
  ] as const;
  for (const [level, weight] of levels) {
    index[level].bigrams
      .score(words)
      .forEach((score, id) => award(points[level], { id }, score * weight));
  }
}

function scoreForm(entry: Entry, reading: Reading, wantsGrant: boolean): number {
  const hasFigure =
    (reading.wantsAmount && entry.hasAmount) || (reading.wantsPeriod && entry.hasPeriod);
  return (
    (wantsGrant && entry.effect === 'grants' ? WEIGHTS.grant : 0) +
    (hasFigure ? WEIGHTS.figure : 0) -
    (STANDING_HANDICAPS.get(entry.standing) ?? 0)
  );
}

/** For what a policy never grants by name, a restriction that names it is the answer. */
function scoreRestrictions(points: Points, index: PolicyIndex, reading: Reading): void {
  const ungranted = particulars(reading).filter(({ terms }) => !grants(index, terms));
  const names = ungranted.flatMap(({ terms, related }) => [...terms, ...related]);
  for (const entry of new Set(holding(index.entries, names))) {
    if (restricts(entry)) award(points.entries, entry, WEIGHTS.namedExclusion);
  }
}

function scoreDefinitions(points: Points, index: PolicyIndex, { subjects, nouns }: Reading): void {
  // Terms and nouns are letters and digits alone, so they need no escaping.
  const names = [...subjects.flatMap(({ terms }) => terms), ...nouns].join('|');
  if (!names) return;
  const defines = new RegExp(`^.{0,2}(${names})|(${names})이?(라함은|란)`);
  for (const entry of new Set(holding(index.entries, DEFINITION.phrases))) {
    if (defines.test(entry.key)) award(points.entries, entry, WEIGHTS.definition);
  }
}
