import type { Entry } from '../document/entries';

/** What counts in ranking a passage. `npm run test:corpus` shows what a change does. */
export const WEIGHTS = {
  // A topic, in points.
  heading: 2.6,
  coverHeading: 1.5,
  topicTerm: 1.2,
  topicPhrases: 2.5,
  topicInRider: 1.5,
  delay: 2,
  // Shares of those points.
  coverTopic: 0.8,
  hint: 0.45,

  // A subject or noun, in points, times its rarity in the policy, which is at least `commonest`.
  subject: 4.5,
  benefit: 3,
  policyNoun: 3,
  wording: 2,
  nounLetter: 0.55,
  commonest: 0.3,
  // Shares of those points: by the term that was found, and by where it was found.
  related: 0.7,
  wideCover: 0.6,
  setAside: 0.75,
  inRiderName: 1,
  inHeading: 0.8,
  inClause: 0.35,
  inPart: 0.2,
  inBoth: 0.25,
  besideContractTopic: 0.6,

  // The question's own words, in points for each unit of BM25.
  wordsInText: 0.07,
  wordsInHeading: 0.05,
  wordsInRiderName: 0.08,

  // Points for being what was asked for.
  wholeHeading: 3.5,
  openingRule: 1,
  grant: 1,
  namedExclusion: 1.8,
  definition: 3,
  figure: 0.8,

  // Points taken off a clause.
  rider: 0.4,
  riderForMore: 0.3,
  riderForOtherTopic: 1.5,
  riderForOutcome: 1,
  riderWithoutSubject: 2,
  repeatedInRider: 1.5,
  summary: 0.9,
  stockTable: 2.5,
  offMatter: 1,
  procedureForCover: 2.5,
};

/** Points taken off a passage. */
export const STANDING_PENALTIES = new Map<Entry['standing'], number>([
  ['later', 0.3],
  ['dependent', 0.6],
  ['note', 0.9],
  ['fragment', 4],
]);
