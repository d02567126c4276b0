import { MAIN_CONTRACT } from '@naranhi/core/lib/contract/policy';
import { isEnglish } from '../../policy/wording';
import type { PolicyChunk } from '../../ports/policyReader';
import { TOPICS } from '../lexicon/lexicon';
import type { Subject, Topic } from '../lexicon/notation';
import { isAboutCover } from '../lexicon/topics/cover';
import { readQuestion } from '../question/reading';
import { headingKeyOf, squeeze } from '../words';
import { appendKoreanTerms, findEnglishTopics } from './english';
import { withoutCarveOuts } from './sentences';

/** The main contract, a rider, or a section such as the front summaries. */
export interface Part {
  id: number;
  name: string;
  isRider: boolean;
  /** A rider that only changes how the contract works, as one for claims by proxy does. */
  isProcedural: boolean;
  /** What counts of a rider's name, and the same as it is searched. Empty for other parts. */
  title: string;
  key: string;
  /** What a rider's name says it is for. */
  subjects: Subject[];
  topics: Topic[];
}

export interface Clause {
  id: number;
  kind: PolicyChunk['kind'];
  part: Part;
  heading: string;
  /** The heading as it is searched. */
  key: string;
  /** The heading as a question may repeat it. */
  shortKey: string;
  topics: Topic[];
  /**
   * A word is a sign of cover only in a clause on `cover`. One on `procedure` mentions 휴대전화 in
   * passing, and `stock` tables of body parts and diseases are printed in every policy.
   */
  matter: 'cover' | 'procedure' | 'stock';
}

const CLAUSE_NUMBER =
  /^(제\d+조(의\d+)?|([별부]?표(?=[\d(-])|붙임|별첨)[^(]*|(article|section|clause) \d+ ?)/i;
/** As in 제3조(보상내용) [질병입원담보]. */
const COVER_NAME = /\s\[.*\]$/;
const STOCK_TABLE = /특정(신체)?(부위|질병)분류표|장해(분류|평가)표|장애정도/;
const PROCEDURAL_RIDER =
  /대리청구|제한부|조건부|표준하체|장애인전용|자동납입|자동갱신|전자서명|단체/;
const BOILERPLATE = /준용|^(목적|purpose)$|통화의정의/;
const SUMMARY_OF_COVER = /보장|보상|지급제한|유의|특징|특성|담보/;

export function readPart(id: number, name: string): Part {
  const isRider = name !== MAIN_CONTRACT && /특약|특별\s?약관/.test(name);
  const title = isRider ? withoutCarveOuts(name).replace(/특별\s?약관|특약/g, '') : '';
  const { subjects, topics } = readQuestion(title);
  const key = squeeze(title);
  return {
    id,
    name,
    isRider,
    isProcedural: PROCEDURAL_RIDER.test(key),
    title,
    key,
    subjects,
    topics,
  };
}

export function readClause(id: number, part: Part, { kind, heading }: PolicyChunk): Clause {
  const title = heading.replace(CLAUSE_NUMBER, '').replace(COVER_NAME, '');
  const key = squeeze(appendKoreanTerms(withoutCarveOuts(title.replace(/^\((.*)\)$/, '$1'))));
  const topics = findTopics(title, key);
  const cover = squeeze(COVER_NAME.exec(heading)?.[0] ?? '');
  const clause = { id, kind, part, heading, key: key + cover, shortKey: headingKeyOf(key), topics };
  return { ...clause, matter: matterOf(clause) };
}

function findTopics(title: string, titleKey: string): Topic[] {
  if (BOILERPLATE.test(titleKey)) return [];
  const topics = TOPICS.filter((topic) => topic.heading.test(titleKey));
  return topics.length === 0 && isEnglish(title) ? findEnglishTopics(title) : topics;
}

function matterOf({ kind, part, key, topics }: Omit<Clause, 'matter'>): Clause['matter'] {
  if (kind === 'appendix' && STOCK_TABLE.test(key)) return 'stock';
  if (part.isProcedural || /제1회보험료|^용어/.test(key)) return 'procedure';
  if (topics.some(isAboutCover)) return 'cover';
  if (topics.length > 0 || BOILERPLATE.test(key)) return 'procedure';
  return kind !== 'summary' || SUMMARY_OF_COVER.test(key) ? 'cover' : 'procedure';
}
