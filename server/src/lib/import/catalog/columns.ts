import {
  MAX_AGE,
  MAX_ID_LENGTH,
  MAX_MONTHLY_PREMIUM_KRW,
  MAX_NAME_LENGTH,
  MAX_PAYMENT_YEARS,
  UNKNOWN_BASIS,
  type Gender,
  type PremiumBasis,
  type Product,
  type ReferencePremium,
} from '@naranhi/core/lib/catalog';
import { CATEGORIES, type CoverageType } from '@naranhi/core/lib/taxonomy';
import * as cell from './cells';
import { column, defineTable, type RowOf } from './table';
import * as words from './words';

/** Some products are sold past the oldest age that can be searched. */
const MAX_ENTRY_AGE = 120;
const AGE_UNIT = /^만|[세살]$/g;

const id = cell.line(MAX_ID_LENGTH);
const name = cell.line(MAX_NAME_LENGTH);
const entryAge = cell.wholeNumber(0, MAX_ENTRY_AGE, AGE_UNIT);
const years = cell.wholeNumber(1, MAX_PAYMENT_YEARS, /년 ?(납|갱신)?$|years?$/i);
const gender = cell.oneOf(words.GENDER_WORDS);
const riderWord = cell.oneOf(words.RIDER_WORDS);
export const findCoverageType = cell.lookUp(words.COVERAGE_WORDS);

function oneOrBothGenders(value: unknown): Gender | Gender[] {
  const both = /^(남자?[ ·]?[녀여]자?|전체|공통|모두|both|all|m ?f)$/i;
  return typeof value === 'string' && both.test(value.normalize('NFC').trim())
    ? ['M', 'F']
    : gender(value);
}

/** Spreadsheets hold 0 as the cycle of a product that does not renew. */
function readRenewalCycle(value: unknown): number | null {
  return value === 0 || value === '0' ? null : years(value);
}

function entryAges(value: unknown): { minAge: number; maxAge: number } {
  const [from, to, extra] = name(value).split(/[~∼～–-]/);
  if (!from || !to || extra) cell.refuse('must be a range, such as 19~60');
  return { minAge: entryAge(from), maxAge: entryAge(to) };
}

const coverageList = cell.listOf(
  (item) =>
    findCoverageType(item) ??
    cell.refuse(
      `holds the unknown coverage "${String(item).trim()}"; use ${CATEGORIES.join(', ')} or another from docs/importing.md`,
    ),
);

function coverageTypes(value: unknown): CoverageType[] | null {
  // A few English labels hold a comma themselves.
  const whole = typeof value === 'string' && findCoverageType(value);
  return whole ? [whole] : coverageList(value);
}

/** The list holds years alone, so 전기납 and 80세납 add nothing to it. */
function paymentYears(value: unknown): number[] {
  const period = cell.period(value);
  return period.kind === 'years' ? [years(period.value)] : [];
}

function monthlyPremium(value: unknown): number {
  const amount = cell.won(value);
  return amount > MAX_MONTHLY_PREMIUM_KRW
    ? cell.refuse(`must be at most ${MAX_MONTHLY_PREMIUM_KRW}`)
    : amount;
}

const BASIS = defineTable({
  sumInsuredKrw: column(cell.wonOrWording, '가입금액', '보험가입금액', 'sumInsured'),
  sumInsuredText: column(cell.paragraphs, '가입금액 설명'),
  term: column(cell.period, '보험기간'),
  payment: column(cell.period, '납입방식'),
  scope: column(cell.oneOf(words.SCOPE_WORDS), '보험료 범위'),
});

/** The parts of a premium's basis that a row states. */
export function statedBasis(row: RowOf<typeof BASIS.columns>): Partial<PremiumBasis> {
  const { sumInsuredKrw: sum, sumInsuredText, term, payment, scope } = row;
  return {
    ...((sum || sumInsuredText) && {
      sumInsuredKrw: typeof sum === 'number' ? sum : null,
      sumInsuredText: sumInsuredText ?? (typeof sum === 'string' ? sum : null),
    }),
    ...(term && { term }),
    ...(payment && { payment }),
    ...(scope && { scope }),
  };
}

function basis(value: unknown): PremiumBasis {
  return { ...UNKNOWN_BASIS, ...statedBasis(BASIS.read(cell.nested(value))) };
}

const PRICE_INDEX = defineTable({ F: column(cell.positiveNumber), M: column(cell.positiveNumber) });

function priceIndex(value: unknown): Product['priceIndex'] {
  return { F: null, M: null, ...PRICE_INDEX.read(cell.nested(value)) };
}

const REFERENCE = defineTable({
  gender: column(gender),
  age: column(entryAge),
  amount: column(cell.positiveNumber),
  currency: column(cell.oneOf({ KRW: ['원'], USD: ['달러'] })),
  cycle: column(cell.oneOf({ monthly: ['월납'], yearly: ['연납'], single: ['일시납'] })),
  paymentPeriodYears: column(years),
  basis: column(basis),
});

function referencePremiums(value: unknown): ReferencePremium[] {
  return [cell.nested(value)].flat().map((figure) => {
    const row = REFERENCE.read(figure);
    return {
      gender: row.gender ?? null,
      age: row.age ?? null,
      amount: row.amount ?? cell.refuse('needs an amount'),
      currency: row.currency ?? cell.refuse('needs a currency'),
      cycle: row.cycle ?? null,
      paymentPeriodYears: row.paymentPeriodYears ?? null,
      ...(row.basis && { basis: row.basis }),
    };
  });
}

export const PRODUCTS = defineTable({
  id: column(id, '상품ID', 'productId', '아이디', '상품아이디'),
  insurerName: column(name, '보험사', '보험사명', '보험회사', '보험회사명', '회사명', 'insurer'),
  name: column(name, '상품명', '상품이름', 'productName'),
  productCode: column(name, '상품코드', '코드', 'code'),
  saleStatus: column(cell.oneOf(words.STATUS_WORDS), '판매상태', '판매여부', '상태', 'status'),
  disclosureUrl: column(cell.link, '공시URL', '공시주소', '공시링크', '공시페이지', '상품공시URL'),
  policyDocUrl: column(cell.link, '약관URL', '약관주소', '약관링크', 'policyUrl'),
  policyFile: column(cell.relativePath, '약관파일', '약관파일명'),
  coverageTypes: column(coverageTypes, '보장유형', '보장종류', '보장분류', '보장구분', '보장'),
  optionalCoverageTypes: column(coverageTypes, '특약 보장유형'),
  renewalType: column(
    cell.oneOf(words.RENEWAL_WORDS),
    '갱신유형',
    '갱신구분',
    '갱신여부',
    '갱신형태',
  ),
  renewalCycleYears: column(readRenewalCycle, '갱신주기', 'renewalCycle'),
  paymentPeriods: column(cell.listOf<number>(paymentYears), '납입기간'),
  minAge: column(entryAge, '최소가입나이', '최저가입나이', '최소가입연령', '최소나이', '최소연령'),
  maxAge: column(entryAge, '최대가입나이', '최고가입나이', '최대가입연령', '최대나이', '최대연령'),
  entryAges: column(entryAges, '가입나이', '가입연령'),
  genders: column(cell.listOf<Gender>(oneOrBothGenders), '가입성별', '성별'),
  disclosedAt: column(cell.date, '공시일', '공시일자', '기준일', 'disclosureDate'),
  refundType: column(cell.oneOf(words.REFUND_WORDS), '환급유형', '해약환급금'),
  underwritingType: column(cell.oneOf(words.UNDERWRITING_WORDS), '심사유형'),
  salesChannels: column(cell.listOf(cell.oneOf(words.CHANNEL_WORDS)), '판매채널'),
  ...BASIS.columns,
  priceIndexM: column(cell.positiveNumber, '보험가격지수 남'),
  priceIndexF: column(cell.positiveNumber, '보험가격지수 여'),
  sourceNote: column(cell.paragraphs, '특이사항'),
  referencePremiums: column(referencePremiums, '참고 보험료'),
  // Any other origin is the operator's own, which is the default.
  source: column(cell.lookUp(words.SOURCE_WORDS), '자료 출처'),
  insurerId: column(name, '보험사ID'),
  exportStamp: column(cell.paragraphs, '내보내기 표식'),
  basis: column(basis),
  priceIndex: column(priceIndex),
  // The import sets these two, but a product copied from the API has them.
  policy: column(() => null),
  updatedAt: column(() => null),
});

export const PREMIUMS = defineTable({
  productId: column(name, '상품ID', '상품아이디'),
  gender: column(gender, '성별', 'sex'),
  age: column(cell.wholeNumber(0, MAX_AGE, AGE_UNIT), '나이', '연령', '보험나이', '가입나이'),
  paymentPeriodYears: column(cell.period, '납입기간', '납입연수', 'paymentPeriod'),
  monthlyPremiumKrw: column(
    monthlyPremium,
    '월보험료',
    '월납보험료',
    '보험료',
    'monthlyPremium',
    'premium',
  ),
  cycle: column(REFERENCE.columns.cycle.read, '납입주기'),
  currency: column(REFERENCE.columns.currency.read, '통화'),
  basis: column(basis, '산출 기준'),
  ...BASIS.columns,
});

export const COVERAGES = defineTable({
  productId: column(name, '상품ID', '상품아이디'),
  name: column(
    cell.line(cell.MAX_CELL_LENGTH),
    '보장명',
    '담보명',
    '급부명칭',
    '보장항목',
    'coverageName',
  ),
  category: column(name, '보장유형', '보장분류', '보장종류', '보장구분', '분류', '카테고리'),
  amountKrw: column(cell.wonOrWording, '보장금액', '지급금액', '가입금액', '금액', 'amount'),
  amountText: column(cell.paragraphs, '보장금액 설명'),
  note: column(cell.paragraphs, '비고', '지급사유', '설명', '메모'),
  optional: column((value) => riderWord(value) === 'true', '특약여부', '특약'),
});

export const TABLES = { products: PRODUCTS, premiums: PREMIUMS, coverages: COVERAGES };
export type TableName = keyof typeof TABLES;
export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export type ProductCells = RowOf<typeof PRODUCTS.columns>;
export type PremiumCells = RowOf<typeof PREMIUMS.columns>;
export type CoverageCells = RowOf<typeof COVERAGES.columns>;
