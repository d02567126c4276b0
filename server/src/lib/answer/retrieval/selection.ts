import { MAIN_CONTRACT } from '@naranhi/core/lib/contract/policy';
import type { Entry } from '../document/entries';
import { holding, type PolicyIndex } from '../document/policyIndex';
import { isLoss } from '../lexicon/notation';
import { EXCLUSION, GRANT, isAboutCover, REDUCTION, WAITING } from '../lexicon/topics/cover';
import { isAboutContract, type Reading } from '../question/reading';
import { bigrams } from '../words';
import { findQualifier, refersTo } from './qualifier';
import type { Query } from './query';
import { asksIfPaid, isGeneralQuestion, particulars, type Hit } from './ranking';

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
/** The same for a table's row, which gets some of those points from any other row. */
const TABLE_ROW_SHARE = 0.4;
/** Two passages with this share of their bigrams in common say the same. */
const SAME_WORDING = 0.75;

/** The state of one selection. Each `add` step appends to `chosen` while there is room. */
interface Selection {
  index: PolicyIndex;
  query: Query;
  hits: Hit[];
  best: Hit;
  /** The entries that score at least `RIVAL_SHARE` of the best. */
  rivals: Entry[];
  /** The entries that score at least `FURTHER_SHARE` of the best. */
  candidates: Entry[];
  chosen: Choice[];
}

/** Selects the best passage, then those that it would mislead without. Quoted ones come first. */
export function selectEntries(index: PolicyIndex, query: Query, hits: Hit[]): Choice[] {
  const best = bestOf(hits, query);
  if (!best) return [];
  const chosen: Choice[] = [{ entry: wholeListOr(best, hits), isQuoted: true }];
  const rivals = scoringAtLeast(hits, best.score * RIVAL_SHARE);
  const candidates = scoringAtLeast(hits, best.score * FURTHER_SHARE);
  const selection = { index, query, hits, best, rivals, candidates, chosen };

  addOtherTopics(selection);
  addWaitingPeriod(selection);
  addAmount(selection);
  if (isAboutContract(query)) {
    addConsequence(selection);
  } else {
    addSubjectRule(selection);
    addGrantAndQualifier(selection);
  }
  addLikelyTopic(selection);
  while (addFirstNew(chosen, candidates, false));
  return chosen.sort((a, b) => Number(b.isQuoted) - Number(a.isQuoted));
}

/** The other half of a double question. */
function addOtherTopics({ query, best, rivals, candidates, chosen }: Selection): void {
  for (const topic of query.topics.filter((asked) => !isAboutCover(asked))) {
    const isOnTopic = (entry: Entry): boolean => entry.clause.topics.includes(topic);
    if (chosen.some((choice) => isOnTopic(choice.entry))) continue;
    const entry = candidates.find(isOnTopic);
    if (!entry) continue;
    const isQuoted = rivals.includes(entry) && entry.clause.part === best.entry.clause.part;
    addFirstNew(chosen, [entry], isQuoted);
  }
}

/** A guessed topic's clause is cited even where the question's subjects outrank it. */
function addLikelyTopic({ index, query, chosen }: Selection): void {
  const topic = query.likelyTopics.find((likely) => !isAboutCover(likely));
  if (!topic || chosen.some(({ entry }) => entry.clause.topics.includes(topic))) return;
  const rules = index.openingRules.filter(
    ({ clause }) => clause.part.name === MAIN_CONTRACT && clause.topics.includes(topic),
  );
  addFirstNew(chosen, rules, false);
}

function addWaitingPeriod({ query, hits, best, chosen }: Selection): void {
  const { clause } = best.entry;
  if (!query.topics.includes(WAITING) && !query.topics.includes(REDUCTION)) return;
  if (isAboutContract(query) && !clause.topics.includes(WAITING)) return;
  const delays = scoringAtLeast(hits, 0).filter(
    (entry) => entry.effect === 'delays' && entry.clause.part === clause.part,
  );
  addFirstNew(chosen, delays, true);
}

/** For "how much", the figure that the best passage refers to, or the table that it introduces. */
function addAmount({ query, best: { entry: grant }, candidates, chosen }: Selection): void {
  if (!query.wantsAmount || grant.effect !== 'grants') return;
  const amounts = candidates.filter(
    (entry) => entry.hasAmount && entry.clause.part === grant.clause.part,
  );
  const amount = grant.hasAmount
    ? amounts.find(
        ({ clause, passage }) =>
          clause === grant.clause && passage.form === 'row' && grant.passage.form === 'paragraph',
      )
    : amounts.find((entry) => refersTo(entry, grant));
  if (amount) addFirstNew(chosen, [amount], true);
}

/** "Calculated by the method statement" is true, but "may be less than you paid" is the answer. */
function addConsequence({ query, best, candidates, chosen }: Selection): void {
  const consequences = query.topics.flatMap((topic) => topic.consequences);
  const hasConsequence = ({ key }: Entry): boolean =>
    consequences.some((phrase) => key.includes(phrase));
  if (!isGeneralQuestion(query) || hasConsequence(best.entry)) return;
  const isInScope = ({ clause: { part } }: Entry): boolean =>
    !part.isRider || part === best.entry.clause.part;
  addFirstNew(chosen, candidates.filter(hasConsequence).filter(isInScope), true);
}

/** Beside a general grant, the rule that names what was asked: 실종 beside the grant for 사망. */
function addSubjectRule({ index, query, best, candidates, chosen }: Selection): void {
  const { effect, clause } = best.entry;
  if (effect !== 'grants' || chosen.length > 1) return;
  const entriesBySubject = [
    ...particulars(query).map(({ terms }) => holding(index.entries, terms)),
    ...query.policyNouns.map((noun) => query.entriesByNoun.get(noun) ?? []),
  ];
  const unquoted = new Set(
    entriesBySubject
      .filter(
        (entries) =>
          !entries.some(
            (entry) => entry === best.entry || entry.passage.lead === best.entry.passage,
          ),
      )
      .flat(),
  );
  const rules = candidates.filter(
    (entry) =>
      unquoted.has(entry) && entry.clause.part === clause.part && entry.clause.matter === 'cover',
  );
  addFirstNew(chosen, rules, true);
}

/** The grant behind an exclusion or a table, and the exclusion or waiting period on that grant. */
function addGrantAndQualifier({ index, query, hits, best, rivals, chosen }: Selection): void {
  if (isGeneralQuestion(query) && query.topics.includes(EXCLUSION)) return;
  const grant = findRelatedGrant(best, hits);
  if (!grant) return;
  const isPaid = asksIfPaid(query) && (grant === best.entry || needsGrant(best.entry));
  // Where the best passage is the grant itself, there is room for the runner-up.
  if (!addFirstNew(chosen, [grant], isPaid) && chosen.length === 1)
    addFirstNew(chosen, rivals, false);

  const qualifier = isPaid ? findQualifier(grant, index, query) : undefined;
  const cited = chosen.find(({ entry }) => entry === qualifier);
  if (cited) cited.isQuoted = true;
  else if (qualifier) addFirstNew(chosen, [qualifier], true);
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

function findRelatedGrant(best: Hit, hits: Hit[]): Entry | undefined {
  const { clause } = best.entry;
  if (clause.matter === 'procedure' && !(clause.part.isRider && best.onSubject > 0))
    return undefined;
  const isOnSubject = ({ entry, onSubject }: Hit): boolean =>
    onSubject >=
    best.onSubject * (entry.clause.kind === 'appendix' ? TABLE_ROW_SHARE : GRANT_SHARE);
  const grants = hits
    .filter((hit) => hit.entry.effect === 'grants' && isOnSubject(hit))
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
