import { EXCLUSION, isAboutCover } from './lexicon/topics/cover';
import type { Entry, PolicyIndex } from './policyIndex';
import { isAboutContract, type Reading } from './question';
import type { Hit } from './ranking';
import { bigrams } from './words';

export interface Choice {
  entry: Entry;
  /** Part of the answer, as opposed to a further clause that is only cited. */
  isQuoted: boolean;
}

/** Shares of the best passage's score. */
const RIVAL_SHARE = 0.85;
const FURTHER_SHARE = 0.55;
const COMPANION_SHARE = 0.35;
/** Two passages with this share of their bigrams in common say the same. */
const SAME_WORDING = 0.75;

/**
 * The best passage, then what it would mislead without: the grant behind an exclusion or a table,
 * the exclusion or waiting period on a grant, and the other topics of a double question.
 */
export function choose(index: PolicyIndex, reading: Reading, hits: Hit[], limit: number): Choice[] {
  const [best] = hits;
  if (!best) return [];
  const chosen: Choice[] = [{ entry: best.entry, isQuoted: true }];

  const isNew = (entry: Entry): boolean => !chosen.some((choice) => repeats(entry, choice.entry));
  const isOnNewPage = ({ passage }: Entry): boolean =>
    chosen.every(({ entry }) => entry.passage.page !== passage.page);
  function add(share: number, isQuoted: boolean, suits: (hit: Hit) => boolean): boolean {
    if (chosen.length >= limit) return false;
    const least = (best?.score ?? 0) * share;
    const hit = hits.find((hit) => hit.score >= least && suits(hit) && isNew(hit.entry));
    if (hit) chosen.push({ entry: hit.entry, isQuoted });
    return hit !== undefined;
  }
  function complete(share: number, has: (entry: Entry) => boolean, suits = (_: Hit) => true): void {
    if (!chosen.some(({ entry }) => has(entry)))
      add(share, true, (hit) => has(hit.entry) && suits(hit));
  }

  for (const topic of reading.topics.filter((asked) => !isAboutCover(asked))) {
    complete(FURTHER_SHARE, ({ clause }) => clause.topics.includes(topic));
  }
  if (!isAboutContract(reading) && best.entry.clause.matter !== 'procedure') {
    const isOnSubject = (hit: Hit): boolean => hit.onSubject >= best.onSubject * COMPANION_SHARE;
    complete(COMPANION_SHARE, ({ effect }) => effect === 'grants', isOnSubject);
    if (chosen.length === 1) add(RIVAL_SHARE, false, ({ entry }) => isOnNewPage(entry));
    const parts = chosen.map(({ entry }) => entry.clause.part);
    complete(
      COMPANION_SHARE,
      ({ effect }) => effect === 'restricts',
      (hit) => parts.includes(hit.entry.clause.part) && isOnSubject(hit),
    );
  }
  while (add(FURTHER_SHARE, false, ({ entry }) => isOnNewPage(entry)));
  return chosen;
}

function repeats(entry: Entry, other: Entry): boolean {
  if (entry.passage.lead === other.passage || other.passage.lead === entry.passage) return true;
  const known = new Set(bigrams(other.key));
  const own = bigrams(entry.key);
  return own.filter((bigram) => known.has(bigram)).length >= own.length * SAME_WORDING;
}
