import { subjectEvidence, topicEvidence, wordEvidence, type Evidence } from './evidence';
import { GRANT, isAboutCover } from './lexicon/topics/cover';
import type { Entry, PolicyIndex } from './policyIndex';
import { isAboutContract, isAboutDisability, type Reading } from './question';
import { WEIGHTS } from './weights';

export interface Hit {
  entry: Entry;
  score: number;
  /** The part of `score` that comes from the question's subjects. */
  onSubject: number;
}

interface Weighed {
  evidence: Evidence;
  weight: number;
}

/** Passages below this share of the best one are of no use. */
const LEAST_SHARE = 0.25;

/** The policy's passages that bear on a question, best first. */
export function rank(index: PolicyIndex, reading: Reading): Hit[] {
  const topics = weighTopics(index, reading);
  const subjects = weighSubjects(index, reading);
  const inText = index.entries.bigrams.score(reading.words);
  const ofClause = scoreClauses(index, reading);
  const restriction = isAboutContract(reading) ? 1 : 1 + WEIGHTS.restriction;

  let best = 0;
  const hits: Hit[] = [];
  for (const entry of index.entries.items) {
    const onSubject = sum(subjects, entry);
    const score =
      sum(topics, entry) +
      onSubject * (entry.effect === 'restricts' ? restriction : 1) +
      (inText[entry.id] ?? 0) * WEIGHTS.wordsInText +
      (ofClause[entry.clause.id] ?? 0) -
      handicapOf(entry, index);
    best = Math.max(best, score);
    if (score > best * LEAST_SHARE) hits.push({ entry, score, onSubject });
  }
  return hits.filter(({ score }) => score > best * LEAST_SHARE).sort((a, b) => b.score - a.score);
}

function sum(weighed: Weighed[], entry: Entry): number {
  let total = 0;
  for (const { evidence, weight } of weighed) total += evidence(entry) * weight;
  return total;
}

function weighTopics(index: PolicyIndex, reading: Reading): Weighed[] {
  const onContract = isAboutContract(reading);
  const weights = new Map(onContract ? [] : [[GRANT, WEIGHTS.impliedGrant]]);
  for (const hint of reading.hints) {
    if (!onContract || !isAboutCover(hint)) weights.set(hint, WEIGHTS.hint);
  }
  for (const topic of reading.topics) {
    const ofCover = onContract ? WEIGHTS.hint : WEIGHTS.coverTopic;
    weights.set(topic, isAboutCover(topic) ? ofCover : 1);
  }
  return [...weights].map(([topic, weight]) => ({ evidence: topicEvidence(index, topic), weight }));
}

function weighSubjects(index: PolicyIndex, reading: Reading): Weighed[] {
  const share = isAboutContract(reading) ? WEIGHTS.besideContractTopic : 1;
  return [
    ...reading.subjects.map((subject) => ({
      evidence: subjectEvidence(index, subject),
      weight: subject.role === 'setting' ? WEIGHTS.setting : WEIGHTS.subject * share,
    })),
    ...reading.unexplained.map((word) => ({
      evidence: wordEvidence(index, word),
      weight: WEIGHTS.unknownWord,
    })),
  ];
}

function scoreClauses({ clauses, parts }: PolicyIndex, reading: Reading): number[] {
  const inHeading = clauses.bigrams.score(reading.words);
  const inName = parts.bigrams.score(reading.words);
  const asked = [...reading.topics, ...reading.hints];
  const wantsGrades = isAboutDisability(reading);

  return clauses.items.map(({ id, kind, part, matter, title, topics }) => {
    let score =
      (inHeading[id] ?? 0) * WEIGHTS.wordsInHeading +
      (inName[part.id] ?? 0) * WEIGHTS.wordsInRiderName;
    // Riders repeat the main contract's clauses, and front summaries restate them.
    if (part.isRider) score -= WEIGHTS.rider;
    if (kind === 'summary') score -= WEIGHTS.summary;
    if (matter === 'stock' && !(wantsGrades && title.includes('장해'))) score -= WEIGHTS.stockTable;
    if (
      matter === 'procedure' &&
      kind !== 'summary' &&
      !topics.some((topic) => asked.includes(topic))
    ) {
      score -= WEIGHTS.offMatter;
    }
    return score;
  });
}

function handicapOf({ id, clause, passage, isFragment }: Entry, index: PolicyIndex): number {
  return (
    (passage.isNote ? WEIGHTS.note : 0) +
    (isFragment ? WEIGHTS.fragment : 0) +
    (index.entries.items[id - 1]?.clause === clause ? WEIGHTS.laterParagraph : 0)
  );
}
