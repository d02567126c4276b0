import type { Entry } from '../document/entries';
import { holding, type PolicyIndex } from '../document/policyIndex';
import type { Subject, Topic } from '../lexicon/notation';
import { LIABILITY } from '../lexicon/subjects/covers';
import {
  AMOUNT,
  DEFINITION,
  EXCLUSION,
  GRANT,
  isAboutCover,
  LIMIT,
  PROOF,
} from '../lexicon/topics/cover';
import type { Reading } from '../question/reading';
import type { Query } from './query';

const MIN_VERBATIM_LENGTH = 6;

/**
 * Decides between an answer and "not found", since some passage always ranks first. The first rule
 * that applies wins. A false "not found" can stop a claim, so the rules favour answering.
 */
export function isAnswerable(index: PolicyIndex, query: Query): boolean {
  const losses = withRole(query, 'cause', 'cost', 'outcome');
  const benefits = withRole(query, 'benefit');
  const contractTopics = query.topics.filter((topic) => !isAboutCover(topic));
  const likelyTopics = query.likelyTopics.filter((topic) => !isAboutCover(topic));

  if (query.numberedClauses.length > 0 || matchesOnePassage(query)) return true;
  if (isOffTopic(index, query)) return false;
  if (contractTopics.some((topic) => hasTopic(index, topic))) return true;
  if (losses.some((loss) => isCoveredLiability(index, loss))) return true;
  if (!withRole(query, 'insured').every((animal) => names(index, animal))) return false;
  if (query.policyNouns.length > 0) return true;
  if (!index.isStructured && sharesKeyword(index, query)) return true;
  if (contractTopics.length === 0 && likelyTopics.some((topic) => hasTopic(index, topic)))
    return true;
  if (losses.length > 0) return dealsWithLosses(index, query);
  if (contractTopics.length > 0) return false;
  if (benefits.length > 0) return benefits.every((benefit) => offers(index, benefit));
  return query.topics.some(needsNoSubject) || containsMostNouns(index, query);
}

/** It asks about something that policies don't state, or has no sign of being about insurance. */
function isOffTopic(index: PolicyIndex, query: Query): boolean {
  if (!withRole(query, 'outside').every(({ terms }) => mentions(index, terms))) return true;
  if (query.soundsLikeInsurance || withRole(query, 'benefit').length > 0) return false;
  const losses = withRole(query, 'cause', 'cost', 'outcome');
  if (losses.some((loss) => loss.role === 'cost' || isMedical(loss) || names(index, loss)))
    return false;
  const requiredNouns = losses.length > 0 ? query.focusNouns : query.unexplained;
  return !requiredNouns.every((noun) => containsNoun(index, query, noun));
}

/** Whether a rider's name or a sentence that grants a benefit holds one of the terms. */
export function grants(index: PolicyIndex, terms: string[]): boolean {
  return mentions(index, terms, ({ effect }) => effect === 'grants');
}

/** The lexicon can misread, but a question in the words of one passage is about that passage. */
function matchesOnePassage({ nouns, entriesByNoun }: Query): boolean {
  const koreanNouns = nouns.filter((noun) => /[가-힣]/.test(noun));
  if (koreanNouns.join('').length < MIN_VERBATIM_LENGTH) return false;
  const [candidates = []] = entriesByNoun.values();
  return candidates.some(
    ({ key, clause }) => clause.kind === 'article' && nouns.every((noun) => key.includes(noun)),
  );
}

/** Whether the policy contains the loss that `query` names or, if it names none, any of its nouns. */
function sharesKeyword(index: PolicyIndex, query: Query): boolean {
  const losses = withRole(query, 'cause', 'cost');
  if (losses.length > 0) return losses.some(({ terms }) => mentions(index, terms));
  if (query.topics.includes(EXCLUSION)) return index.restrictions.size > 0;
  const hasTitle = index.clauses.items.some(
    ({ shortKey }) => shortKey.length > 1 && query.shortKey.includes(shortKey),
  );
  return hasTitle || [...query.entriesByNoun.values()].some((entries) => entries.length > 0);
}

function isMedical({ covers }: Subject): boolean {
  return covers.includes('실손의료');
}

/** A liability cover applies whatever was damaged, and whoever or whatever did it. */
function isCoveredLiability(index: PolicyIndex, { covers }: Subject): boolean {
  return covers.includes(LIABILITY) && grants(index, covers);
}

function dealsWithLosses(index: PolicyIndex, reading: Reading): boolean {
  const losses = withRole(reading, 'cause', 'cost');
  if (withRole(reading, 'outcome').some((outcome) => offers(index, outcome))) return true;
  // A rider or an exclusion for one of them is an answer, whatever else the question names.
  if (losses.some((loss) => holding(index.parts, loss.terms).length > 0 || excludes(index, loss)))
    return true;

  const isTakenIn = (loss: Subject): boolean =>
    names(index, loss) || (!reading.wantsOwnBenefit && grants(index, loss.covers));
  const causes = withRole(reading, 'cause');
  const isGranted = losses.some(({ terms }) => grants(index, terms));
  return (
    (causes.length === 0 || causes.some(isTakenIn)) &&
    // A scan that proves a diagnosis is not being claimed for.
    (reading.topics.includes(PROOF) || withRole(reading, 'cost').every(isTakenIn)) &&
    withRole(reading, 'benefit', 'outcome').every(
      // People say 치료비 of any benefit.
      (benefit) => offers(index, benefit) || (isGranted && benefit.terms.includes('치료비')),
    )
  );
}

/** A waiting period holds for any illness, but an amount or a definition is always of something. */
function needsNoSubject(topic: Topic): boolean {
  return ![GRANT, EXCLUSION, AMOUNT, LIMIT, DEFINITION].includes(topic);
}

/** Where the lexicon knows no subject, half of the question's nouns have to be in the policy. */
function containsMostNouns(index: PolicyIndex, query: Query): boolean {
  const { focusNouns, soundsLikeInsurance, subjects, hints } = query;
  if (focusNouns.length === 0) return soundsLikeInsurance || subjects.length + hints.length > 0;
  const knownNouns = focusNouns.filter((noun) => containsNoun(index, query, noun));
  return knownNouns.length * 2 >= focusNouns.length;
}

function containsNoun(index: PolicyIndex, { entriesByNoun }: Query, noun: string): boolean {
  const entries = entriesByNoun.get(noun) ?? [];
  return (
    index.parts.findOnce(noun).length + index.clauses.findOnce(noun).length > 0 ||
    // Two letters occur by chance in the front matter's addresses and examples.
    entries.some(({ clause }) => noun.length > 2 || clause.kind !== 'summary')
  );
}

function hasTopic(index: PolicyIndex, topic: Topic): boolean {
  return index.clausesByTopic.has(topic) || mentions(index, topic.terms);
}

function names(index: PolicyIndex, { terms, related }: Subject): boolean {
  return mentions(
    index,
    [...terms, ...related],
    ({ clause }) => clause.matter === 'cover' && clause.kind !== 'summary',
  );
}

function excludes(index: PolicyIndex, { terms }: Subject): boolean {
  return !grants(index, terms) && mentions(index, terms, ({ effect }) => effect === 'excludes');
}

function offers(index: PolicyIndex, { terms, related, covers }: Subject): boolean {
  return mentions(index, [...terms, ...related, ...covers], isInGrant);
}

function isInGrant({ effect, clause: { topics, matter } }: Entry): boolean {
  const isUnderBenefitName = topics.length === 0 && (effect === 'grants' || effect === 'delays');
  return (
    matter === 'cover' && (isUnderBenefitName || topics.includes(GRANT) || topics.includes(AMOUNT))
  );
}

/** In a policy whose grants could not be told from its other clauses, any mention counts. */
function mentions(
  index: PolicyIndex,
  terms: string[],
  counts?: (entry: Entry) => boolean,
): boolean {
  const found = holding(index.entries, terms);
  const isInText = counts && index.hasGrants ? found.some(counts) : found.length > 0;
  return isInText || holding(index.parts, terms).length > 0;
}

function withRole({ subjects }: Reading, ...roles: Subject['role'][]): Subject[] {
  return subjects.filter(({ role }) => roles.includes(role));
}
