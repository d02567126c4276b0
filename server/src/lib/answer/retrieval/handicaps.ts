import type { Clause, Part } from '../document/clauses';
import type { PolicyIndex } from '../document/policyIndex';
import { isLoss, type Subject } from '../lexicon/notation';
import type { Reading } from '../question/reading';
import { award, type Points } from './points';
import { WEIGHTS } from './weights';

/** Where several passages say the same, the main contract's own rule is the one to cite. */
export function scoreHandicaps(points: Points, index: PolicyIndex, reading: Reading): void {
  const unnamed = new Set<Part>();
  for (const rider of index.parts.items.filter(({ isRider }) => isRider)) {
    // 자전거사고 벌금 is not the rider for a question on 벌금 alone.
    const more = rider.subjects.filter(
      (subject) => isLoss(subject) && !reading.subjects.includes(subject),
    );
    award(points.parts, rider, -WEIGHTS.rider - WEIGHTS.riderForMore * more.length);
    if (isNamed(rider, reading)) continue;
    unnamed.add(rider);
    if (rider.isProcedural) award(points.parts, rider, -WEIGHTS.offMatter);
  }

  const asked = new Set([...reading.topics, ...reading.hints]);
  for (const clause of index.clauses.items) {
    const isAsked = clause.topics.some((topic) => asked.has(topic));
    if (isAsked && unnamed.has(clause.part))
      award(points.clauses, clause, -WEIGHTS.repeatedInRider);
    if (!isAsked && clause.matter === 'procedure')
      award(points.clauses, clause, -WEIGHTS.offMatter);
    if (clause.kind === 'summary') award(points.clauses, clause, -WEIGHTS.summary);
    if (clause.matter === 'stock' && !gradesWhatIsAsked(clause, reading))
      award(points.clauses, clause, -WEIGHTS.stockTable);
  }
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
