import type { Entry } from './entries';
import { holding } from './evidence';
import { EXCLUSION, isAboutCover, REDUCTION, WAITING } from './lexicon/topics/cover';
import type { PolicyIndex } from './policyIndex';
import { isAboutContract, type Reading } from './question';
import { asksIfPaid, particulars, type Hit } from './ranking';
import { bigrams, squeeze } from './words';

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
/** The words by which a waiting period refers to a grant: 암보장개시일, 일반암 진단비. */
const BENEFIT_OR_START = /[가-힣]+(보장개시일| ?(진단비|치료비|수술비|입원비|일당|자금|급여금))/g;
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

  const above = (share: number): Entry[] =>
    hits.filter(({ score }) => score >= best.score * share).map(({ entry }) => entry);
  const findChosen = (suits: (entry: Entry) => boolean): Entry | undefined =>
    chosen.map(({ entry }) => entry).find(suits);
  function add(candidates: Entry[], isQuoted: boolean): boolean {
    if (chosen.length === MAX_CITATIONS) return false;
    const entry = candidates.find(
      (candidate) =>
        !findChosen(
          (other) =>
            (!isQuoted && other.passage.page === candidate.passage.page) ||
            repeats(candidate, other),
        ),
    );
    if (entry) chosen.push({ entry, isQuoted });
    return entry !== undefined;
  }

  for (const topic of reading.topics.filter((asked) => !isAboutCover(asked))) {
    const isOnTopic = ({ clause }: Entry): boolean => clause.topics.includes(topic);
    if (findChosen(isOnTopic)) continue;
    if (!add(above(RIVAL_SHARE).filter(isOnTopic), true))
      add(above(FURTHER_SHARE).filter(isOnTopic), false);
  }
  if (reading.topics.includes(WAITING) || reading.topics.includes(REDUCTION)) {
    add(
      above(isAboutContract(reading) ? 0 : FURTHER_SHARE).filter(
        ({ effect, clause }) => effect === 'delays' && clause.part === best.entry.clause.part,
      ),
      true,
    );
  }

  if (!isAboutContract(reading) && best.entry.clause.matter !== 'procedure') {
    const grants = hits
      .filter(
        ({ entry, onSubject }) =>
          entry.effect === 'grants' && onSubject >= best.onSubject * GRANT_SHARE,
      )
      .map(({ entry }) => entry);
    const [grant] = grants;
    if (grant && grant !== best.entry)
      add([grant], asksIfPaid(reading) && best.entry.effect !== 'excludes');
    if (chosen.length === 1) add(above(RIVAL_SHARE), false);
    if (grant && asksIfPaid(reading) && (best.entry.effect ?? 'grants') === 'grants') {
      const [qualifier] = qualifiersOf(grant, index, reading, above(0));
      const cited = chosen.find(({ entry }) => entry === qualifier);
      if (cited) cited.isQuoted = true;
      else if (qualifier) add([qualifier], true);
    }
  }

  while (add(above(FURTHER_SHARE), false));
  return chosen.sort((a, b) => Number(b.isQuoted) - Number(a.isQuoted));
}

/** What restricts a grant: first by naming the subject, then by a delay, then for any claim. */
function qualifiersOf(
  grant: Entry,
  index: PolicyIndex,
  reading: Reading,
  ranked: Entry[],
): Entry[] {
  const { part } = grant.clause;
  const restricts = ({ clause, effect, standing }: Entry): boolean =>
    clause.part === part &&
    (effect === 'excludes' || effect === 'delays') &&
    standing !== 'fragment';
  const subjects = particulars(reading);

  // A rider repeats its own name in every clause, so that names nothing.
  const names = subjects.flatMap(({ terms }) =>
    terms.some((term) => part.key.includes(term)) ? [] : terms,
  );
  const naming = new Set(holding(index.entries, names));
  const named = ranked.filter((entry) => naming.has(entry) && restricts(entry));

  const own = index.entries.items.filter(restricts);
  const links = (grant.passage.text.match(BENEFIT_OR_START) ?? []).map(squeeze);
  const delays = own.filter(
    ({ effect, key, clause }) =>
      effect === 'delays' &&
      (clause === grant.clause || part.isRider || links.some((link) => key.includes(link))),
  );
  return [
    ...named.filter(({ effect }) => effect === 'delays'),
    ...named.filter(({ clause }) => clause.topics.includes(EXCLUSION)),
    ...delays,
    ...named,
    ...own.filter(
      ({ clause, standing }) => standing === 'opening' && clause.topics.includes(EXCLUSION),
    ),
  ];
}

function repeats(entry: Entry, other: Entry): boolean {
  if (entry.passage.lead === other.passage || other.passage.lead === entry.passage) return true;
  const own = bigrams(entry.key);
  return own.filter((bigram) => other.key.includes(bigram)).length >= own.length * SAME_WORDING;
}
