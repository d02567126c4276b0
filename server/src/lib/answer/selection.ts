import { restricts, type Entry } from './entries';
import { isAboutCover, REDUCTION, WAITING } from './lexicon/topics/cover';
import type { PolicyIndex } from './policyIndex';
import { qualifierOf } from './qualifier';
import { isAboutContract, type Reading } from './question';
import { asksIfPaid, type Hit } from './ranking';
import { bigrams } from './words';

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
  const [best] = hits;
  if (!best) return [];
  const chosen: Choice[] = [{ entry: best.entry, isQuoted: true }];
  const rivals = scoringAtLeast(hits, best.score * RIVAL_SHARE);
  const further = scoringAtLeast(hits, best.score * FURTHER_SHARE);

  for (const topic of reading.topics.filter((asked) => !isAboutCover(asked))) {
    const isOnTopic = ({ clause }: Entry): boolean => clause.topics.includes(topic);
    const entry = chosen.some((choice) => isOnTopic(choice.entry)) ? null : further.find(isOnTopic);
    if (entry) addFirstNew(chosen, [entry], rivals.includes(entry));
  }

  if (reading.topics.includes(WAITING) || reading.topics.includes(REDUCTION)) {
    const delays = scoringAtLeast(hits, 0).filter(
      ({ effect, clause }) => effect === 'delays' && clause.part === best.entry.clause.part,
    );
    addFirstNew(chosen, delays, true);
  }

  const grant = isAboutContract(reading) ? undefined : grantBehind(best, hits);
  if (grant) {
    const isPaid = asksIfPaid(reading) && !restricts(best.entry);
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

function scoringAtLeast(hits: Hit[], least: number): Entry[] {
  return hits.filter(({ score }) => score >= least).map(({ entry }) => entry);
}

function grantBehind(best: Hit, hits: Hit[]): Entry | undefined {
  if (best.entry.clause.matter === 'procedure') return undefined;
  const least = best.onSubject * GRANT_SHARE;
  return hits.find(({ entry, onSubject }) => entry.effect === 'grants' && onSubject >= least)
    ?.entry;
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
