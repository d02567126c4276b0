import type { Gender, Period, ReferencePremium } from '@naranhi/core/lib/catalog';
import { parseWon } from '../amount';
import { parsePeriod } from '../period';
import { compact, sole, withoutRemarks } from './prose';

export type Cycle = NonNullable<ReferencePremium['cycle']>;

/** What a sentence such as `40세, 80세만기, 20년납, 월납, 가입금액 1억원` says a figure buys. */
interface BasisLine {
  /** Every cycle named. More than one leaves the figure's in doubt. */
  cycles: Cycle[];
  term: Period | null;
  payment: Period | null;
  sumInsuredKrw: number | null;
}

/** Not the end of a range or a list: `5~30년만기` is no one term. */
const ALONE = String.raw`(?<!\d|\d[년세]?~|(?<![\dA-Za-z가-힣])\d{1,3}[,/·])`;
const TERMS = [
  new RegExp(
    String.raw`${ALONE}(?:(\d{1,3}년)(?:만기|갱신)|(\d{1,3}세)만기(?!환급|지급))|(종신)(?!보험|전환|납|형|연금)`,
  ),
  /보험기간:?(?:주계약)?\(?(\d{1,3}[년세])/,
];
const PAYMENTS = [
  new RegExp(
    String.raw`${ALONE}(?:(\d{1,3}년|전기|일시)[월연]?납|(\d{1,3}세)납)(?!입(?:기간|주기|방법|면제))`,
  ),
  /납입기간:?(?:주계약)?\(?(\d{1,3}[년세])/,
];
const SUM = /(?<!특약[^,]{0,20})가입금액:?(?:주계약|주보험)?\(?(\d[\d,.억천백만]{0,14}[억만원])/;

const CYCLES: [Cycle, RegExp][] = [
  ['monthly', /(?<!개)월납/],
  ['yearly', /연납|(?<!\d)년납/],
  ['single', /일시납/],
];

const QUOTED_AGE =
  /(?<!\d|~|최[대고]|보험기간:?|납입기간:?|(?:전환|개시|체증|체감|은퇴|시작|지급)(?:나이|연령|시점)?[:(]?)(\d{1,2})세(?!만기(?!환급|지급)|납(?!입)|까지|부터|이[상하후전]|미만|형|~|체[증감]|개시|전환|보증)/g;

/** The parts of a basis that speak of the main contract, compacted. */
export function mainContractText(section: string): string {
  const lines = withoutRemarks(compact(section))
    .replace(/특약\([^()\n]{0,80}\)/g, '특약')
    .replace(/\((?:[^()\n]|\([^()\n]{0,40}\)){0,200}\)/g, (aside) =>
      aside.includes('특약') ? ' ' : aside,
    )
    .split('\n')
    .filter((line) => /[\d가-힣]/.test(line));
  return lines
    .filter((line, index) => index === 0 || !line.includes('특약') || /^주계약|^주보험/.test(line))
    .join('\n');
}

export function readCycles(text: string): Cycle[] {
  return CYCLES.filter(([, pattern]) => pattern.test(text)).map(([cycle]) => cycle);
}

function firstOf(patterns: RegExp[], text: string): string {
  return patterns.flatMap((pattern) => pattern.exec(text)?.slice(1) ?? []).find(Boolean) ?? '';
}

/** Reads the text that `mainContractText` gives. */
export function readBasisLine(text: string): BasisLine {
  return {
    cycles: readCycles(text),
    term: parsePeriod(firstOf(TERMS, text)),
    payment: parsePeriod(`${firstOf(PAYMENTS, text)}납`),
    sumInsuredKrw: parseWon(firstOf([SUM], text)) || null,
  };
}

function genderBeside(before: string, after: string): Gender | null {
  if (/[남여][자성]?[/·,및]?[남여녀][자성]?[:(]?만?$/.test(before)) return null;
  const word =
    /([남여])[자성]?(?:는|의경우|[:()])?만?$/.exec(before) ?? /^\(([남여])[자성]?\)/.exec(after);
  if (!word) return null;
  return word[1] === '남' ? 'M' : 'F';
}

/** The age that each gender's figure is for. Two candidates leave it unknown. */
export function readQuotedAges(
  text: string,
  maxEntryAge: number | null,
): Record<Gender, number | null> {
  const mentions = [...text.matchAll(QUOTED_AGE)].map(({ 0: words, 1: age, index }) => ({
    age: Number(age),
    gender: genderBeside(
      text.slice(Math.max(0, index - 8), index),
      text.slice(index + words.length, index + words.length + 4),
    ),
  }));

  const ageOf = (gender: Gender): number | null => {
    const own = mentions.filter((mention) => mention.gender === gender);
    const shared = mentions.filter((mention) => mention.gender === null);
    const ages = (own.length > 0 ? own : shared).map(({ age }) => age);
    // A bare 90세 beside 40세 is the term, which nobody could enter at.
    return sole(ages) ?? sole(ages.filter((age) => maxEntryAge !== null && age <= maxEntryAge));
  };
  return { F: ageOf('F'), M: ageOf('M') };
}
