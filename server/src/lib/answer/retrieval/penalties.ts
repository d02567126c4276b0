import type { Clause, Part } from '../document/clauses';
import type { PolicyIndex } from '../document/policyIndex';
import { isLoss, type Subject } from '../lexicon/notation';
import { EXCLUSION, isAboutCover } from '../lexicon/topics/cover';
import { isAboutContract, type Reading } from '../question/reading';
import { award, type Points } from './points';
import type { Query } from './query';
import { WEIGHTS } from './weights';

/** Where several passages say the same, the main contract's own rule is the one to cite. */
export function applyPenalties(points: Points, index: PolicyIndex, query: Query): void {
  const unnamedRiders = new Set<Part>();
  for (const rider of index.parts.items.filter(({ isRider }) => isRider)) {
    award(points.parts, rider, -getRiderPenalty(rider, index, query));
    if (isNamed(rider, query)) continue;
    unnamedRiders.add(rider);
    if (rider.isProcedural) award(points.parts, rider, -WEIGHTS.offMatter);
  }

  const askedTopics = [...query.topics, ...query.hints];
  const askedClauses = new Set(
    askedTopics.flatMap((topic) => index.clausesByTopic.get(topic) ?? []),
  );
  // 도난 in a list of claim documents does not say whether 도난 is covered.
  const isCoverQuestion = !isAboutContract(query) && query.subjects.some(isLoss);
  const procedurePenalty = isCoverQuestion ? WEIGHTS.procedureForCover : WEIGHTS.offMatter;
  for (const clause of index.clauses.items) {
    const isAsked = askedClauses.has(clause);
    if (isAsked && unnamedRiders.has(clause.part))
      award(points.clauses, clause, -WEIGHTS.repeatedInRider);
    if (!isAsked && clause.matter === 'procedure') award(points.clauses, clause, -procedurePenalty);
    if (clause.kind === 'summary') award(points.clauses, clause, -WEIGHTS.summary);
    if (clause.matter === 'stock' && !gradesWhatIsAsked(clause, query))
      award(points.clauses, clause, -WEIGHTS.stockTable);
  }
  if (namesOutcomeOnly(query) && query.subjects.length === 1 && !askedTopics.includes(EXCLUSION)) {
    for (const clause of index.clausesByTopic.get(EXCLUSION) ?? [])
      award(points.clauses, clause, -WEIGHTS.offMatter);
  }
}

/** A rider loses points for what its name specifies beyond the question: 자전거사고 벌금 for 벌금. */
function getRiderPenalty(rider: Part, index: PolicyIndex, query: Query): number {
  const { subjects, topics, hints } = query;
  const otherLosses = rider.subjects.filter(
    (subject) => isLoss(subject) && !subjects.includes(subject),
  );
  const hasOtherTopic = rider.topics.some(
    (topic) => !isAboutCover(topic) && !topics.includes(topic) && !hints.includes(topic),
  );

  let penalty = WEIGHTS.rider + WEIGHTS.riderForMore * otherLosses.length;
  if (hasOtherTopic && !rider.isProcedural) penalty += WEIGHTS.riderForOtherTopic;
  if (isVariantWithoutSubject(rider, index, query)) penalty += WEIGHTS.riderWithoutSubject;
  if (namesOutcomeOnly(query)) penalty += WEIGHTS.riderForOutcome;
  return penalty;
}

/** Death and disability in general are the main contract's matter. */
function namesOutcomeOnly({ subjects, unexplained }: Reading): boolean {
  return (
    unexplained.length === 0 &&
    !subjects.some(isLoss) &&
    subjects.some(({ role }) => role === 'outcome')
  );
}

/** 배상책임(누수 제외) is not the rider for a question on 누수 if the policy also offers 배상책임. */
function isVariantWithoutSubject(
  rider: Part,
  { parts }: PolicyIndex,
  { subjects }: Reading,
): boolean {
  if (!rider.name.includes('제외')) return false;
  const excludesTerm = (term: string): boolean =>
    rider.name.includes(term) && !rider.key.includes(term);
  return (
    subjects.some(({ terms }) => terms.some(excludesTerm)) &&
    parts.items.some((other) => other !== rider && other.key === rider.key)
  );
}

function isNamed(rider: Part, { subjects, topics }: Reading): boolean {
  return (
    rider.subjects.some((subject) => subjects.includes(subject)) ||
    topics.some(({ terms }) => terms.some((term) => rider.key.includes(term)))
  );
}

function gradesWhatIsAsked({ key }: Clause, { subjects }: Reading): boolean {
  return key.includes('장해') && subjects.some(isDisability);
}

function isDisability({ terms, covers }: Subject): boolean {
  return terms.includes('장해') || covers.includes('장해');
}
