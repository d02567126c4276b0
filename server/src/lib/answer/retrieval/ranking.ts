import { restricts, type Entry } from '../document/entries';
import { holding, type PolicyIndex } from '../document/policyIndex';
import { isLoss, type Subject } from '../lexicon/notation';
import { AMOUNT, DEFINITION, EXCLUSION, GRANT, isAboutCover, LIMIT } from '../lexicon/topics/cover';
import { CONTRACT_END } from '../lexicon/topics/keeping';
import { isAboutContract, type Reading } from '../question/reading';
import { scoreNoun, scoreSubject, scoreTopic } from './evidence';
import { applyPenalties } from './penalties';
import { award, noPoints, pointsOf, type Points } from './points';
import type { Query } from './query';
import { grants } from './support';
import { STANDING_PENALTIES, WEIGHTS } from './weights';

export interface Hit {
  entry: Entry;
  score: number;
  /** The part of `score` that comes from the question's subjects. */
  onSubject: number;
}

/** Returns the entries that are relevant to `query`, highest score first. */
export function rankEntries(index: PolicyIndex, query: Query): Hit[] {
  const subjectPoints = scoreSubjects(index, query);
  const points = scoreTopics(index, query);
  scoreLiteralWords(points, index, query);
  scoreHeadings(points, index, query);
  if (isGeneralQuestion(query)) scoreOpeningRules(points, index, query);
  if (!isAboutContract(query)) scoreRestrictions(points, index, query);
  if ([...query.topics, ...query.hints].includes(DEFINITION))
    scoreDefinitions(points, index, query);
  applyPenalties(points, index, query);

  const prefersGrants = asksIfPaid(query);
  const scores = new Float64Array(index.entries.items.length);
  let maxScore = 0;
  for (const entry of index.entries.items) {
    const score =
      pointsOf(points, entry) +
      pointsOf(subjectPoints, entry) +
      scoreForm(entry, query, prefersGrants);
    scores[entry.id] = score;
    maxScore = Math.max(maxScore, score);
  }
  const hits: Hit[] = [];
  for (const entry of index.entries.items) {
    const score = scores[entry.id] ?? 0;
    if (isOfUse(entry, score, maxScore))
      hits.push({ entry, score, onSubject: pointsOf(subjectPoints, entry) });
  }
  return hits.sort((a, b) => b.score - a.score);
}

/** It names a topic and nothing that selects one passage of that topic's clause. */
export function isGeneralQuestion({ topics, subjects, unexplained }: Reading): boolean {
  return (
    topics.length > 0 &&
    unexplained.length === 0 &&
    subjects.every(({ role }) => role === 'wording')
  );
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
  const isContractQuestion = isAboutContract(reading);
  const namesOutcome = reading.subjects.some(({ role }) => role === 'outcome');
  for (const topic of reading.topics) {
    // Otherwise a list of unrelated benefits outranks the rule on that outcome.
    if (topic === GRANT && namesOutcome) continue;
    const coverFactor = isContractQuestion ? WEIGHTS.hint : WEIGHTS.coverTopic;
    scoreTopic(points, index, topic, isAboutCover(topic) ? coverFactor : 1);
  }
  for (const hint of reading.hints) {
    // Nearly every question hints at a grant, which `scoreForm` sees to.
    if (hint === GRANT || (isContractQuestion && isAboutCover(hint))) continue;
    scoreTopic(points, index, hint, WEIGHTS.hint);
  }
  // A policy with no death benefit says what it pays on death where it says how the contract ends.
  const death = reading.subjects.find(({ terms }) => terms.includes('사망'));
  if (death && !reading.subjects.some(isLoss) && !grants(index, death.terms))
    scoreTopic(points, index, CONTRACT_END, WEIGHTS.hint);
  return points;
}

function scoreSubjects(index: PolicyIndex, query: Query): Points {
  const points = noPoints(index);
  const factor = isAboutContract(query) ? WEIGHTS.besideContractTopic : 1;
  const specificSubjects = particulars(query);
  for (const subject of query.subjects) {
    const isMain =
      specificSubjects.includes(subject) ||
      subject.role === 'outcome' ||
      subject.role === 'outside';
    const minorWeight = subject.role === 'benefit' ? WEIGHTS.benefit * factor : WEIGHTS.wording;
    scoreSubject(points, index, subject, isMain ? WEIGHTS.subject * factor : minorWeight);
  }
  for (const noun of query.policyNouns)
    scoreNoun(points, index, query, noun, WEIGHTS.policyNoun * factor);
  return points;
}

function scoreOpeningRules(points: Points, index: PolicyIndex, { topics }: Query): void {
  if (!index.isStructured && topics.includes(EXCLUSION)) {
    for (const entry of index.entries.items.filter(restricts))
      award(points.entries, entry, WEIGHTS.openingRule);
  }
  for (const entry of index.openingRules) {
    if (entry.clause.topics.some((topic) => topics.includes(topic)))
      award(points.entries, entry, WEIGHTS.openingRule);
  }
}

/** For a question that repeats a clause's title or gives its number. */
function scoreHeadings(points: Points, index: PolicyIndex, query: Query): void {
  const titledClauses = index.clauses.items.filter(
    ({ shortKey, topics }) =>
      shortKey.length > 3 && query.shortKey.includes(shortKey) && !topics.some(isAboutCover),
  );
  for (const clause of [...titledClauses, ...query.numberedClauses])
    award(points.clauses, clause, WEIGHTS.wholeHeading);
}

function scoreLiteralWords(points: Points, index: PolicyIndex, query: Query): void {
  const { words, nouns, policyNouns, subjects, topics } = query;
  const scored = [...policyNouns, ...[...subjects, ...topics].flatMap(({ terms }) => terms)];
  for (const noun of nouns) if (!scored.includes(noun)) scoreNoun(points, index, query, noun);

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
    (STANDING_PENALTIES.get(entry.standing) ?? 0)
  );
}

/** For what a policy never grants by name, a restriction that names it is the answer. */
function scoreRestrictions(points: Points, index: PolicyIndex, query: Query): void {
  const ungrantedTerms = particulars(query)
    .filter(({ terms }) => !grants(index, terms))
    .flatMap(({ terms, related }) => [...terms, ...related]);
  const nounEntries = query.policyNouns
    .map((noun) => query.entriesByNoun.get(noun) ?? [])
    .filter((entries) => entries.every(({ effect }) => effect !== 'grants'));
  for (const entry of new Set([...holding(index.entries, ungrantedTerms), ...nounEntries.flat()])) {
    if (restricts(entry)) award(points.entries, entry, WEIGHTS.namedExclusion);
  }
}

function scoreDefinitions(
  points: Points,
  index: PolicyIndex,
  { subjects, topics, nouns }: Reading,
): void {
  // Terms and nouns are letters and digits alone, so they need no escaping.
  const names = [...[...subjects, ...topics].flatMap(({ terms }) => terms), ...nouns].join('|');
  if (!names) return;
  const defines = new RegExp(`^.{0,2}(${names})|(${names})이?(라함은|란)`);
  for (const entry of new Set(holding(index.entries, DEFINITION.phrases))) {
    if (defines.test(entry.key)) award(points.entries, entry, WEIGHTS.definition);
  }
}
