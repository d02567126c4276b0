import type {
  Gender,
  PremiumBasis,
  RefundType,
  RenewalType,
  SalesChannel,
  SaleStatus,
  Source,
  UnderwritingType,
} from '@naranhi/core/lib/catalog';
import { COVERAGE_NAMES, COVERAGE_TYPES, type CoverageType } from '@naranhi/core/lib/taxonomy';

/** What an operator may write for each id, besides the id. An export writes the first. */
export type Words<Id extends string> = Record<Id, readonly [string, ...string[]]>;

export const GENDER_WORDS: Words<Gender> = {
  M: ['남', '남자', '남성', 'male', 'man', 'men'],
  F: ['여', '여자', '여성', '녀', 'female', 'woman', 'women'],
};

export const STATUS_WORDS: Words<SaleStatus> = {
  onSale: ['판매중', '판매'],
  discontinued: ['판매중지', '판매종료', '판매중단', '중지', '종료', '단종'],
};

export const RENEWAL_WORDS: Words<RenewalType> = {
  renewable: ['갱신형', '갱신'],
  nonRenewable: ['비갱신형', '비갱신'],
};

export const REFUND_WORDS: Words<RefundType> = {
  pure: ['순수보장', '순수보장형'],
  maturity: ['만기환급', '만기환급형'],
  lowSurrender: ['무해지·저해지', '무해지/저해지환급', '무해지', '저해지', '무해지형', '저해지형'],
  standard: ['일반', '일반형', '표준형'],
};

export const UNDERWRITING_WORDS: Words<UnderwritingType> = {
  standard: ['일반심사', '일반', '일반심사형'],
  simplified: ['간편심사', '간편', '간편심사형', '간편고지', '유병자'],
  guaranteed: ['무심사', '무심사형'],
};

export const CHANNEL_WORDS: Words<SalesChannel> = {
  online: ['온라인', '인터넷', '모바일', 'CM'],
  phone: ['전화', 'TM'],
  agent: ['대면', '대면채널', '설계사'],
  bank: ['방카슈랑스', '방카', '은행'],
  other: ['기타'],
};

export const SOURCE_WORDS: Words<Source> = {
  klia: ['생명보험협회'],
  damoa: ['보험다모아'],
  operator: ['운영자'],
  sample: ['샘플'],
};

export const SCOPE_WORDS: Words<NonNullable<PremiumBasis['scope']>> = {
  mainContract: ['주계약'],
  wholePlan: ['전체', '특약 포함'],
};

export const RIDER_WORDS: Words<'true' | 'false'> = {
  true: ['특약', '선택', '예', 'yes', 'y', 'o', '1'],
  false: ['주계약', '기본', '아니오', '아니요', 'no', 'n', 'x', '0'],
};

/** Names of lines of insurance that can mean only one id. Search's looser words assert nothing. */
const LINE_NAMES: Partial<Record<CoverageType, string[]>> = {
  cancer: ['암보험'],
  brainHeart: ['뇌', '심장', '심뇌혈관', 'brain', 'heart', 'cardiovascular'],
  medical: [
    '병원비',
    '의료비',
    '실비',
    '실손보험',
    '실비보험',
    '실손의료',
    '실손의료보험',
    'medical expense',
    'indemnity',
  ],
  hospital: ['수술', '입원', '입원·수술', 'hospitalization', 'hospitalisation'],
  accident: ['사고', '운전', '상해', '재해', '상해보험', 'injury'],
  care: ['치매', '간병', '간병·치매', '치매보험', '간병보험', 'dementia', 'nursing'],
  death: ['사망보험', 'life'],
  dental: ['치아보험', '치과'],
  child: ['자녀', '태아', '어린이', '어린이보험', '태아보험'],
  'cancer.general': ['암진단', '암진단비'],
  'brainHeart.cerebrovascular': ['뇌혈관'],
  'hospital.daily': ['입원비'],
  'accident.disability': ['disability'],
  'accident.fracture': ['골절', 'fracture'],
  'accident.driver': ['운전자', '운전자보험', 'driver'],
  'accident.liability': ['liability'],
  'death.term': ['정기', 'term'],
  'death.whole': ['종신', 'whole'],
  'death.ci': ['CI', 'CI보험', 'critical illness'],
};

function coverageWords(type: CoverageType): [string, ...string[]] {
  const { ko, en, short } = COVERAGE_NAMES[type];
  return [ko, en, ...Object.values(short ?? {}), ...(LINE_NAMES[type] ?? [])];
}

export const COVERAGE_WORDS = Object.fromEntries(
  COVERAGE_TYPES.map((type) => [type, coverageWords(type)]),
) as Record<CoverageType, [string, ...string[]]>;

/** The form in which a typed word or header is looked up: `Sale status` is `saleStatus`. */
export function wordKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z0-9가-힣]/g, '');
}
