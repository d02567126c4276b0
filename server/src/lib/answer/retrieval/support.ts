import type { Entry } from '../document/entries';
import { holding, type PolicyIndex } from '../document/policyIndex';
import type { Subject, Topic } from '../lexicon/notation';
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

const LEAST_OWN_LETTERS = 6;

/**
 * Whether the policy has anything to say to a question. Some passage always ranks first, so this
 * is what tells "not found". A wrong one can stop a claim, so doubt counts for answering.
 */
export function dealsWith(index: PolicyIndex, reading: Reading): boolean {
  const isNamed = (subject: Subject): boolean => names(index, subject);
  const losses = withRole(reading, 'cause', 'cost', 'outcome');

  if (speaksItsWords(index, reading)) return true;
  if (!withRole(reading, 'outside').every(({ terms }) => mentions(index, terms))) return false;
  const isOnTopic =
    reading.soundsLikeInsurance || losses.some((loss) => loss.role === 'cost' || isNamed(loss));
  if (!isOnTopic && hasForeignNoun(index, reading)) return false;

  const contractTopics = reading.topics.filter((topic) => !isAboutCover(topic));
  if (contractTopics.some((topic) => hasTopic(index, topic))) return true;
  if (!withRole(reading, 'insured').every(isNamed)) return false;
  if (losses.length > 0) return dealsWithLosses(index, reading);
  if (contractTopics.length > 0) return false;

  if (reading.hints.some((hint) => !isAboutCover(hint) && hasTopic(index, hint))) return true;
  const benefits = withRole(reading, 'benefit');
  if (benefits.length > 0) return benefits.every((benefit) => offers(index, benefit));
  return reading.topics.some(needsNoSubject) || holdsOwnNouns(index, reading);
}

/** Whether a rider's name or a sentence that grants a benefit holds one of the terms. */
export function grants(index: PolicyIndex, terms: string[]): boolean {
  return mentions(index, terms, ({ effect }) => effect === 'grants');
}

/** The lexicon can misread, but a question in the words of one passage is about that passage. */
function speaksItsWords(index: PolicyIndex, { nouns }: Reading): boolean {
  const [first] = nouns;
  if (!first || nouns.join('').length < LEAST_OWN_LETTERS) return false;
  return index.entries
    .findOnce(first)
    .some(
      ({ key, clause }) => clause.kind === 'article' && nouns.every((noun) => key.includes(noun)),
    );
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
function holdsOwnNouns(index: PolicyIndex, reading: Reading): boolean {
  const { unexplained, soundsLikeInsurance, subjects } = reading;
  if (unexplained.length === 0) return soundsLikeInsurance || subjects.length > 0;
  const held = unexplained.filter((noun) => holdsNoun(index, noun));
  return held.length * 2 >= unexplained.length;
}

function hasForeignNoun(index: PolicyIndex, { unexplained }: Reading): boolean {
  return !unexplained.every((noun) => holdsNoun(index, noun));
}

function holdsNoun(index: PolicyIndex, noun: string): boolean {
  return (
    index.parts.findOnce(noun).length + index.clauses.findOnce(noun).length > 0 ||
    // Two letters turn up by chance in the front matter's addresses and examples.
    index.entries.findOnce(noun).some(({ clause }) => noun.length > 2 || clause.kind !== 'summary')
  );
}

function hasTopic(index: PolicyIndex, topic: Topic): boolean {
  return (
    index.clauses.items.some(({ topics }) => topics.includes(topic)) || mentions(index, topic.terms)
  );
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

function isInGrant({ clause: { topics, matter } }: Entry): boolean {
  return matter === 'cover' && (topics.includes(GRANT) || topics.includes(AMOUNT));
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
