import { MAIN_CONTRACT } from '@naranhi/core/lib/contract/policy';
import type { Part } from '../document/clauses';
import { setsAside, type Entry } from '../document/entries';
import { holding, type PolicyIndex } from '../document/policyIndex';
import { EXCLUSION } from '../lexicon/topics/cover';
import type { Reading } from '../question/reading';
import { squeeze } from '../words';
import { particulars } from './ranking';

/** The words by which another passage refers to a grant: 암보장개시일, 일반암 진단비. */
const BENEFIT_OR_START =
  /[가-힣]{1,15}(보장개시일| ?(진단비|치료비|수술비|입원비|일당|자금|급여금))/g;

/** What most restricts a grant: a rule that names the subject, its delay, or else its exclusions. */
export function findQualifier(
  grant: Entry,
  index: PolicyIndex,
  reading: Reading,
): Entry | undefined {
  const part = partOf(grant, index);
  const restrictions =
    index.restrictions.get(part)?.filter(({ standing }) => standing !== 'fragment') ?? [];

  // A rider repeats its own name in every clause, so that singles out nothing.
  const names = particulars(reading)
    .map(({ terms }) => terms)
    .filter((terms) => !terms.some((term) => part.key.includes(term)));
  const naming = new Set(
    names.flatMap((terms) =>
      holding(index.entries, terms).filter((entry) => !setsAside(entry, terms)),
    ),
  );

  // Being paid nothing at first matters more than being paid half.
  const delays = restrictions
    .filter(({ effect }) => effect === 'delays')
    .sort((a, b) => Number(a.key.includes('50')) - Number(b.key.includes('50')));
  const exclusions = restrictions.filter(({ clause }) => clause.topics.includes(EXCLUSION));

  return (
    [...delays, ...exclusions].find((entry) => naming.has(entry)) ??
    delays.find((delay) => part.isRider || refersTo(delay, grant)) ??
    findGeneralExclusion(exclusions, grant)
  );
}

/** A file can hold two main contracts. Exclusions follow their grant's article and precede its tables. */
function findGeneralExclusion(exclusions: Entry[], grant: Entry): Entry | undefined {
  const openings = exclusions.filter(
    ({ standing, passage }) => standing === 'opening' && passage.form !== 'item',
  );
  const nearest =
    grant.clause.kind === 'appendix'
      ? openings.findLast(({ id }) => id < grant.id)
      : openings.find(({ id }) => id > grant.id);
  return nearest ?? openings[0];
}

export function refersTo({ clause, key }: Entry, grant: Entry): boolean {
  const names = grant.passage.text.match(BENEFIT_OR_START) ?? [];
  return clause === grant.clause || names.some((name) => key.includes(squeeze(name)));
}

/** A row of a table that all parts share belongs to the rider it names, or else the main contract. */
function partOf({ clause, key }: Entry, { parts }: PolicyIndex): Part {
  if (clause.part.isRider || clause.part.name === MAIN_CONTRACT) return clause.part;
  return (
    parts.items.find((part) => part.key && key.startsWith(part.key)) ??
    parts.items.find(({ name }) => name === MAIN_CONTRACT) ??
    clause.part
  );
}
