import { entriesWith } from './evidence';
import type { Subject, Topic } from './lexicon/entries';
import { isAboutCover } from './lexicon/topics/cover';
import type { PolicyIndex } from './policyIndex';
import type { Reading } from './question';

/**
 * Whether the policy has anything to say to a question. Some passage always ranks first, so this
 * is what tells "not found". A wrong one can stop a claim, so doubt counts for answering.
 */
export function dealsWith(index: PolicyIndex, reading: Reading): boolean {
  const { subjects, unexplained } = reading;
  const withRole = (...roles: Subject['role'][]): Subject[] =>
    subjects.filter(({ role }) => roles.includes(role));
  const isNamed = (subject: Subject): boolean => names(index, subject);
  const isTakenIn = (subject: Subject): boolean =>
    isNamed(subject) || (!reading.wantsOwnBenefit && hasWideCover(index, subject));
  const unknown = unexplained.filter((word) => index.findWord(word).length === 0);

  if (withRole('outside').some(({ terms }) => entriesWith(index, terms).length === 0)) return false;
  if (
    !reading.soundsLikeInsurance &&
    unknown.length > 0 &&
    !withRole('loss', 'outcome').some(isNamed)
  )
    return false;

  const contractTopics = reading.topics.filter((topic) => !isAboutCover(topic));
  if (contractTopics.some((topic) => hasTopic(index, topic))) return true;

  if (!withRole('insured').every(isNamed)) return false;
  if (withRole('outcome').some((subject) => isGranted(index, subject))) return true;
  if (withRole('loss').some((subject) => hasRider(index, subject.terms))) return true;
  if (!withRole('loss', 'benefit', 'outcome').every(isTakenIn)) return false;
  if (withRole('loss', 'outcome', 'benefit').length > 0) return true;
  if (contractTopics.length > 0) return false;

  // The lexicon knows no subject here, so the question's own nouns have to be in the policy.
  if (unexplained.length > 0) return unknown.length * 2 <= unexplained.length;
  return reading.soundsLikeInsurance || subjects.length > 0;
}

function hasTopic(index: PolicyIndex, topic: Topic): boolean {
  return (
    index.clauses.items.some(({ topics }) => topics.includes(topic)) ||
    hasRider(index, topic.terms) ||
    entriesWith(index, topic.terms).length > 0
  );
}

function hasRider({ parts }: PolicyIndex, terms: string[]): boolean {
  return terms.some((term) => parts.find(term).length > 0);
}

function names(index: PolicyIndex, { terms, related }: Subject): boolean {
  const all = [...terms, ...related];
  return (
    hasRider(index, all) || entriesWith(index, all).some(({ clause }) => clause.matter === 'cover')
  );
}

function grants(index: PolicyIndex, terms: string[]): boolean {
  return (
    hasRider(index, terms) || entriesWith(index, terms).some(({ effect }) => effect === 'grants')
  );
}

function isGranted(index: PolicyIndex, { terms, covers }: Subject): boolean {
  return grants(index, [...terms, ...covers]);
}

function hasWideCover(index: PolicyIndex, { covers }: Subject): boolean {
  return grants(index, covers);
}
