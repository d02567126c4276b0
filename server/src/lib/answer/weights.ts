/** What counts in ranking a passage. `npm run test:corpus` shows what a change does. */
export const WEIGHTS = {
  // A topic, in points.
  heading: 3,
  coverHeading: 1.5,
  topicTerm: 1.2,
  topicPhrases: 2.5,
  topicInRider: 1.5,
  // Shares of those points.
  coverTopic: 0.8,
  hint: 0.45,
  impliedGrant: 0.3,

  // A subject, in points, times its rarity in the policy, which is at least `commonest`.
  subject: 4,
  setting: 1.8,
  unknownWord: 1.5,
  commonest: 0.3,
  // Shares of those points: by the term that was found, and by where it was found.
  related: 0.7,
  wideCover: 0.6,
  inRiderName: 1,
  inHeading: 0.8,
  inClause: 0.35,
  inPart: 0.2,
  inBoth: 0.25,
  besideContractTopic: 0.6,
  restriction: 0.3,

  // The question's own words, in points for each unit of BM25.
  wordsInText: 0.1,
  wordsInHeading: 0.06,
  wordsInRiderName: 0.1,

  // Points taken off.
  rider: 0.6,
  summary: 0.9,
  note: 0.6,
  stockTable: 2,
  offMatter: 1,
  fragment: 1.5,
  laterParagraph: 0.3,
};
