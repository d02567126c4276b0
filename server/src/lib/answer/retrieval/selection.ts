import { MAIN_CONTRACT } from '@naranhi/core/lib/contract/policy';
import type { Entry } from '../document/entries';
import type { PolicyIndex } from '../document/policyIndex';
import { isLoss } from '../lexicon/notation';
import { GRANT, isAboutCover, REDUCTION, WAITING } from '../lexicon/topics/cover';
import { isAboutContract, type Reading } from '../question/reading';
import { bigrams } from '../words';
import { qualifierOf, refersTo } from './qualifier';
import { asksIfPaid, type Hit } from './ranking';

export const MAX_CITATIONS = 3;

export interface Choice {
  entry: Entry;
  /** Part of the answer, as opposed to a further clause that is only cited. */
  isQuoted: boolean;
}

/** Shares of the best passage's score. */
const RIVAL_SHARE = 0.8;
const FURTHER_SHARE = 0.5;
/** The share of the best passage's points for the subject that makes a grant the one behind it. */
const GRANT_SHARE = 0.3;
/** Two passages with this share of their bigrams in common say the same. */
const SAME_WORDING = 0.75;

/**
 * The best passage, then what it would mislead without: the other half of a double question, the
 * grant behind an exclusion or a table, and the exclusion or waiting period on a grant.
 */
export function choose(index: PolicyIndex, reading: Reading, hits: Hit[]): Choice[] {
  const best = bestOf(hits, reading);
  if (!best) return [];
  const chosen: Choice[] = [{ entry: wholeListOr(best, hits), isQuoted: true }];
  const rivals = scoringAtLeast(hits, best.score * RIVAL_SHARE);
  const further = scoringAtLeast(hits, best.score * FURTHER_SHARE);
  const { clause } = best.entry;
  const isOnCover = !isAboutContract(reading);

  for (const topic of reading.topics.filter((asked) => !isAboutCover(asked))) {
    const isOnTopic = (entry: Entry): boolean => entry.clause.topics.includes(topic);
    const entry = chosen.some((choice) => isOnTopic(choice.entry)) ? null : further.find(isOnTopic);
    if (entry)
      addFirstNew(chosen, [entry], rivals.includes(entry) && entry.clause.part === clause.part);
  }

  const asksFromWhen = reading.topics.includes(WAITING) || reading.topics.includes(REDUCTION);
  if (asksFromWhen && (isOnCover || clause.topics.includes(WAITING))) {
    const delays = scoringAtLeast(hits, 0).filter(
      (entry) => entry.effect === 'delays' && entry.clause.part === clause.part,
    );
    addFirstNew(chosen, delays, true);
  }

  if (reading.wantsAmount && best.entry.effect === 'grants' && !best.entry.hasAmount) {
    const amounts = further.filter(
      (entry) =>
        entry.hasAmount && entry.clause.part === clause.part && refersTo(entry, best.entry),
    );
    addFirstNew(chosen, amounts.slice(0, 1), true);
  }

  const grant = isOnCover ? grantBehind(best, hits) : undefined;
  if (grant) {
    const isPaid = asksIfPaid(reading) && (grant === best.entry || needsGrant(best.entry));
    // Where the best passage is the grant itself, there is room for another that nearly won.
    if (!addFirstNew(chosen, [grant], isPaid) && chosen.length === 1)
      addFirstNew(chosen, rivals, false);

    const qualifier = isPaid ? qualifierOf(grant, index, reading) : undefined;
    const cited = chosen.find(({ entry }) => entry === qualifier);
    if (cited) cited.isQuoted = true;
    else if (qualifier) addFirstNew(chosen, [qualifier], true);
  }

  while (addFirstNew(chosen, further, false));
  return chosen.sort((a, b) => Number(b.isQuoted) - Number(a.isQuoted));
}

/** The exclusion of a rider that was not asked about gives way to the main contract's copy. */
function bestOf(hits: Hit[], { subjects }: Reading): Hit | undefined {
  const [first] = hits;
  const part = first?.entry.clause.part;
  if (!first || !part?.isRider || first.entry.effect !== 'excludes') return first;
  if (part.subjects.some((subject) => isLoss(subject) && subjects.includes(subject))) return first;
  return (
    hits.find(
      ({ entry }) => entry.clause.part.name === MAIN_CONTRACT && repeats(first.entry, entry),
    ) ?? first
  );
}

/** One of a claim's documents is no answer, unless the question singles it out. */
function wholeListOr({ entry, onSubject }: Hit, hits: Hit[]): Entry {
  const { form, lead, text, page } = entry.passage;
  if (form !== 'item' || entry.effect || lead?.page !== page || text.includes('니다')) return entry;
  const list = hits.find((hit) => hit.entry.passage === lead);
  return list && list.onSubject >= onSubject ? list.entry : entry;
}

function scoringAtLeast(hits: Hit[], least: number): Entry[] {
  return hits.filter(({ score }) => score >= least).map(({ entry }) => entry);
}

function grantBehind(best: Hit, hits: Hit[]): Entry | undefined {
  const { clause } = best.entry;
  if (clause.matter === 'procedure') return undefined;
  const least = best.onSubject * GRANT_SHARE;
  const grants = hits
    .filter(({ entry, onSubject }) => entry.effect === 'grants' && onSubject >= least)
    .map(({ entry }) => entry);
  return (
    grants.find((grant) => grant.clause === clause) ??
    grants.find((grant) => grant.clause.part === clause.part) ??
    grants[0]
  );
}

/** A definition, table or delay doesn't say what is paid. An exclusion or a grant's detail is an answer. */
function needsGrant({ effect, clause }: Entry): boolean {
  return effect !== 'excludes' && !clause.topics.includes(GRANT);
}

/** A passage that is only cited is new if it also leads to another page. */
function addFirstNew(chosen: Choice[], candidates: Entry[], isQuoted: boolean): boolean {
  if (chosen.length === MAX_CITATIONS) return false;
  const entry = candidates.find((candidate) =>
    chosen.every(
      ({ entry: other }) =>
        (isQuoted || other.passage.page !== candidate.passage.page) && !repeats(candidate, other),
    ),
  );
  if (entry) chosen.push({ entry, isQuoted });
  return entry !== undefined;
}

function repeats(entry: Entry, other: Entry): boolean {
  if (entry.key === other.key) return true;
  if (entry.passage.lead === other.passage || other.passage.lead === entry.passage) return true;
  const own = bigrams(entry.key);
  return own.filter((bigram) => other.key.includes(bigram)).length >= own.length * SAME_WORDING;
}
