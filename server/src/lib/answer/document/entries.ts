import { EXCLUSION, GRANT } from '../lexicon/topics/cover';
import { squeeze } from '../words';
import type { Clause } from './clauses';
import type { Passage } from './passages';
import { withoutCarveOuts, withoutReferences } from './sentences';

/** A passage as the index holds it. */
export interface Entry {
  id: number;
  clause: Clause;
  passage: Passage;
  /** The text as it is searched. */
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

const PAYS = /(지급|보상)(합니다|하여드립니다|해드립니다)/;
const EXCLUDES =
  /(지급|보상|보장)(하지|되지|하여드리지|해드리지)(않습|않거나|않으며|아니합)|포함되지(않습|아니합)/;
const DELAYS =
  /\d(일|년|개월)이(지난|되는)날의?다음날|(보장개시일의?|보장이시작되기)(전일|전에|이전).{0,90}(무효|않습)|\d(일|년)이내에발생한.{0,120}않습|\d일간보장제외|[12]년(미만|이내|간|이지나기전).{0,60}50/;
const DEPENDENT = /^\d*((회사는|계약자는)?제\d+[항호]|따라서|이경우|위의?제|상기)/;
const AMOUNT = /\d\s?([억천백]?만?\s?원|%|배)|가입금액|\$/;
const PERIOD = /\d\s?(영업일|개월|시간|[일년세회])/;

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
    ({ text, isNote, items }) => !isNote && text.includes('니다') && !isEmptyLead(text, items),
  );
  for (const passage of passages) {
    const key = keyOf(passage.text);
    const lead = passage.form === 'item' ? entries.get(passage.lead) : undefined;
    const standing = passage === opening ? 'opening' : standingOf(passage, key, lead);
    entries.set(passage, {
      id: firstId + entries.size,
      clause,
      passage,
      key,
      narrowKey: passage.text.includes('제외)') ? keyOf(withoutCarveOuts(passage.text)) : null,
      standing,
      effect: effectOf({ clause, passage, key, standing }, lead),
      hasAmount: AMOUNT.test(passage.text),
      hasPeriod: PERIOD.test(passage.text),
    });
  }
  return [...entries.values()];
}

function standingOf(passage: Passage, key: string, lead: Entry | undefined): Entry['standing'] {
  const isSentence = /니다|[다요]\./.test(passage.text);
  if (!isSentence && (!passage.lead || passage.items.length > 0)) {
    return passage.lead && key.length >= 12 ? 'later' : 'fragment';
  }
  if (isEmptyLead(passage.text, passage.items)) return 'fragment';
  if (passage.isNote) return 'note';
  if (DEPENDENT.test(key)) return 'dependent';
  return lead?.standing === 'opening' ? 'opening' : 'later';
}

/** It only announces a table. */
function isEmptyLead(text: string, items: Passage[]): boolean {
  return items.length === 0 && /^.{0,60}(다음과|아래와) 같습니다\.?$/.test(text);
}

function effectOf(
  { clause, passage, key, standing }: Pick<Entry, 'clause' | 'passage' | 'key' | 'standing'>,
  lead: Entry | undefined,
): Entry['effect'] {
  if (clause.matter === 'stock' || clause.part.isProcedural || standing === 'note') return null;
  const isBenefitRow = clause.key.includes('지급기준표') && passage.form === 'row' && passage.lead;
  if (isBenefitRow || lead?.effect === 'grants') return 'grants';
  if (DELAYS.test(key) && !key.includes('이율')) return 'delays';
  if (clause.matter !== 'cover') return null;
  if (clause.topics.includes(EXCLUSION) || lead?.effect === 'excludes') return 'excludes';

  const isRule = standing === 'opening' || /^.{0,20}회사는.*(피보험자|반려)/.test(key);
  if (clause.topics.includes(GRANT) && isRule && PAYS.test(key)) return 'grants';
  return EXCLUDES.test(key) ? 'excludes' : null;
}
