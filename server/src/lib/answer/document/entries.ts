import { isEnglishSentence } from '../../policy/wording';
import { EXCLUSION, GRANT } from '../lexicon/topics/cover';
import { squeeze } from '../words';
import type { Clause } from './clauses';
import { appendKoreanTerms } from './english';
import type { Passage } from './passages';
import { withoutCarveOuts, withoutReferences } from './sentences';

/** A passage as the index holds it. */
export interface Entry {
  id: number;
  clause: Clause;
  passage: Passage;
  /** The passage's text, with the Korean terms for it if it is English. */
  searchText: string;
  /** `searchText` without spaces, punctuation and cross-references. */
  key: string;
  /** The same without what it sets aside in brackets, if it sets anything aside. */
  narrowKey: string | null;
  /** What it does to a benefit. To delay one is to set a waiting or reduced period. */
  effect: 'grants' | 'excludes' | 'delays' | null;
  /** How well it stands alone, from a clause's opening rule down to a caption. */
  standing: 'opening' | 'later' | 'dependent' | 'note' | 'fragment';
  hasAmount: boolean;
  hasPeriod: boolean;
}

/** A shorter line is a marker or a caption. */
const MIN_LINE_LENGTH = 4;

const PAYS =
  /(지급|보상|보장|지원|제공)(합니다|한다|됩니다|해요)|(?<!알려|설명하여)(드립니다|드려요)/;
const EXCLUDES =
  /(지급|보상|보장)(하지|되지|하여드리지|해드리지)(않습|않는다|않거나|않으며|아니[합한])|포함되지(않습|아니합)|보[장상](대상)?에서제외|^보[장상]제외/;
const PAYS_IN_ENGLISH = /\b(pays?|paid|payable|reimburse[sd]?|covers?|covered)\b/i;
const EXCLUDES_IN_ENGLISH = /\b(not|never|no benefits?) (\w+ )?(pay|paid|cover)|\bexclude/i;
const DELAYS_IN_ENGLISH = /waiting period|\b(begins?|starts?) .{0,20}\d+ (days|months)/i;
const DELAYS =
  /\d(일|년|개월)이(지난|되는|경과한)(날의?)?다음날|개시일.{0,40}\d일째|(가입|계약)(후|일로?부터)\d+(일|년|개월)(동안|간|이지나).{0,20}(않|시작|부터보장)|(보장개시일의?|보장이시작되기)(전일|전에|이전).{0,90}(무효|않습)|\d(일|년)이내에발생한.{0,120}않습|\d일간보장제외|[12]년(미만|이내|간|이지나기전).{0,60}50/;
const DEPENDENT = /^\d*((회사는|계약자는)?제\d+[항호]|따라서|이경우|또한|그러나|위의?제|상기)/;
/** The standard medical terms' lower rate without national health insurance, which applies to few. */
const UNINSURED_CASE = /^.{0,60}적용받지못하는/;
/** As in 면책기간: 90일. */
const LABELLED_VALUE = /^[가-힣A-Z][^:|]{1,24}: [^|]+$/;
const AMOUNT = /\d\s?([억천백]?만?\s?원|%|배)|가입금액|\$|KRW|\d (won|dollars)/;
const SUM_OF_MONEY = /\d\s?[억천백]?만?\s?원/;
const PERIOD = /\d\s?(영업일|개월|시간|[일년세회]|day|month|year|hour)/;

export function keyOf(text: string): string {
  return squeeze(withoutReferences(text));
}

/** For an entry that holds one of the terms: whether it does so only to set it aside. */
export function setsAside({ narrowKey }: Entry, terms: string[]): boolean {
  return narrowKey !== null && !terms.some((term) => narrowKey.includes(term));
}

export function restricts({ effect }: Entry): boolean {
  return effect === 'excludes' || effect === 'delays';
}

/** The entries of one clause, numbered from `firstId`. */
export function readEntries(firstId: number, clause: Clause, passages: Passage[]): Entry[] {
  const entries = new Map<Passage | null, Entry>();
  const opening = passages.find(
    ({ text, isNote, items }) => !isNote && isRule(text, clause) && !isEmptyLead(text, items),
  );
  // Some articles are a heading over lines, with no sentence to introduce them.
  const isBareList = !opening && clause.kind === 'article' && clause.topics.length > 0;
  for (const passage of passages) {
    const searchText = appendKoreanTerms(passage.text);
    const key = keyOf(searchText);
    const lead = passage.form === 'item' ? entries.get(passage.lead) : undefined;
    const isOpening = passage === opening || (isBareList && key.length >= MIN_LINE_LENGTH);
    const standing = isOpening ? 'opening' : classifyStanding(passage, key, lead);
    entries.set(passage, {
      id: firstId + entries.size,
      clause,
      passage,
      searchText,
      key,
      narrowKey: passage.text.includes('제외)') ? keyOf(withoutCarveOuts(passage.text)) : null,
      standing,
      effect: classifyEffect({ clause, passage, key, standing }, lead),
      hasAmount: AMOUNT.test(passage.text),
      hasPeriod: PERIOD.test(passage.text),
    });
  }
  return [...entries.values()];
}

/** Outside articles, the plain style (한다) marks quoted criteria and not the policy's own rule. */
function isRule(text: string, { kind }: Clause): boolean {
  return text.includes('니다') || (kind === 'article' && isSentence(text));
}

function isSentence(text: string): boolean {
  return /니다|[가-힣][다요]\./.test(text) || isEnglishSentence(text);
}

function classifyStanding(
  passage: Passage,
  key: string,
  lead: Entry | undefined,
): Entry['standing'] {
  const isSelfContained =
    isSentence(passage.text) || (!passage.isNote && LABELLED_VALUE.test(passage.text));
  if (!isSelfContained && (!passage.lead || passage.items.length > 0)) {
    return passage.lead && key.length >= 12 ? 'later' : 'fragment';
  }
  if (isEmptyLead(passage.text, passage.items)) return 'fragment';
  if (passage.isNote || UNINSURED_CASE.test(key)) return 'note';
  if (DEPENDENT.test(key)) return 'dependent';
  return lead?.standing === 'opening' ? 'opening' : 'later';
}

/** It only announces a table. */
function isEmptyLead(text: string, items: Passage[]): boolean {
  return items.length === 0 && /^.{0,60}(다음과|아래와) 같습니다\.?$/.test(text);
}

function classifyEffect(
  { clause, passage, key, standing }: Pick<Entry, 'clause' | 'passage' | 'key' | 'standing'>,
  lead: Entry | undefined,
): Entry['effect'] {
  if (clause.matter === 'stock' || clause.part.isProcedural || standing === 'note') return null;
  const { text } = passage;
  const isBenefitTable =
    clause.key.includes('지급기준표') || (clause.topics.includes(GRANT) && SUM_OF_MONEY.test(text));
  const isBenefitRow = isBenefitTable && passage.form === 'row' && passage.lead;
  if (isBenefitRow || lead?.effect === 'grants') return 'grants';
  const isEnglish = isEnglishSentence(text);
  if (isEnglish ? DELAYS_IN_ENGLISH.test(text) : DELAYS.test(key) && !key.includes('이율'))
    return 'delays';
  if (clause.matter !== 'cover') return null;
  if (clause.topics.includes(EXCLUSION) || lead?.effect === 'excludes') return 'excludes';
  if (isEnglish) return classifyEnglishEffect(text);

  const isMainRule = standing === 'opening' || /^.{0,20}회사는.*(피보험자|반려)/.test(key);
  // A heading can be the benefit's own name, as in 제3조(암진단비).
  const isUnderBenefitName =
    clause.kind === 'article' && clause.topics.length === 0 && SUM_OF_MONEY.test(text);
  const mayGrant = clause.topics.includes(GRANT) ? isMainRule : isUnderBenefitName;
  if (mayGrant && PAYS.test(key)) return 'grants';
  return EXCLUDES.test(key) ? 'excludes' : null;
}

function classifyEnglishEffect(text: string): Entry['effect'] {
  if (EXCLUDES_IN_ENGLISH.test(text)) return 'excludes';
  return PAYS_IN_ENGLISH.test(text) ? 'grants' : null;
}
