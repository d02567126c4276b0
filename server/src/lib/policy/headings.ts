import { CELL_SEPARATOR } from '../ports/policyReader';
import { holdsSentence, isEnglish } from './wording';

export interface ArticleHeading {
  /** 제3조 is [3]. 제15조의2 and 제15-2조 are [15, 2]. */
  number: number[];
  title: string;
  /** As in 제3조(보험금의 지급사유). */
  heading: string;
  /** The text that follows the heading on its line. */
  rest: string;
}

export interface AppendixHeading {
  /** As in 별표1. */
  label: string;
  /** Empty where the title stands on the next line. */
  title: string;
}

const MAX_TITLE_LENGTH = 90;
const MAX_ENGLISH_TITLE_WORDS = 8;
const OPENING = '([【〔（［<〈';
const CLOSING = ')]】〕）］>〉';
const ARTICLE = /^제 ?(\d{1,4})(?: ?- ?(\d{1,3}))? ?조(?: ?의 ?(\d{1,2}))?/;
/** Some insurers number their clauses as in "3. (보험금의 지급사유)". */
const NUMBERED_CLAUSE = /^(\d{1,3})(?:-(\d{1,2}))?\.(?= ?\()/;
const ENGLISH_ARTICLE =
  /^(Article|Section|Clause|ARTICLE|SECTION) (\d{1,3})[.:]? ?(?:[-–] )?(?=[([A-Z])/;
/** The title in "Waiting period. Cover starts after 90 days." */
const RUN_IN_TITLE = /^([A-Za-z]+(?: [A-Za-z]+){0,3})[.:] (.+)$/;
const APPENDIX_WORD = '(?:별 ?표|부 ?표|별 ?첨|붙 ?임|부 ?록|별 ?지|표(?= ?\\d))';
const APPENDIX = new RegExp(
  String.raw`^(?:[[(<【〔〈] ?(${APPENDIX_WORD}(?:[ 가-힣-]{0,12}\d[\d-]{0,5}(?:의 ?\d)?)?) ?[\])>】〕〉]|(${APPENDIX_WORD} ?\d[\d-]{0,5})(?=[ .:｜]|$))`,
);
/** What follows a mention of a clause, and never its heading. */
const REFERENCE_TAIL =
  /^(?:[,.·ㆍ~)’”」]|(?:은|는|이|가|도|나|로|으로|만)(?: (?!보험계약|계약[은에의]|특약|특별|추가|약관)|$)| ?(?:에|의 |[을를와과] |및 |또는 |내지|부터|까지|참[조고]|중 |규정|각 ?호|단서|본문|제 ?\d+ ?[항호]))/;

/** Reads text that starts as an article's heading does. Its number is not validated. */
export function parseArticleHeading(text: string): ArticleHeading | null {
  const match = ARTICLE.exec(text) ?? NUMBERED_CLAUSE.exec(text);
  if (!match) return parseEnglishHeading(text);
  const after = text.slice(match[0].length);
  const split = splitBracketed(after.trimStart()) ?? bareTitle(after);
  if (!split?.title || REFERENCE_TAIL.test(split.rest)) return null;
  return {
    number: match.slice(1).filter(Boolean).map(Number),
    title: split.title,
    heading: `${match[0].replaceAll(' ', '')}(${split.title})`,
    rest: split.rest.replace(/^[ |]+/, ''),
  };
}

function parseEnglishHeading(text: string): ArticleHeading | null {
  const [prefix, keyword, number] = ENGLISH_ARTICLE.exec(text) ?? [];
  if (!prefix) return null;
  const { title, rest } = splitEnglishTitle(text.slice(prefix.length));
  const isCrossReference = /^ ?[a-z,]/.test(rest);
  if (isCrossReference) return null;
  return {
    number: [Number(number)],
    title,
    heading: title ? `${keyword} ${number} (${title})` : `${keyword} ${number}`,
    rest: rest.replace(/^[ .:]+/, ''),
  };
}

function splitEnglishTitle(text: string): { title: string; rest: string } {
  const bracketed = splitBracketed(text);
  if (bracketed) return bracketed;
  const [, title, rest] = RUN_IN_TITLE.exec(text) ?? [];
  if (title && rest) return { title, rest };
  return isTitle(text) ? { title: text, rest: '' } : { title: '', rest: text };
}

function splitBracketed(text: string): { title: string; rest: string } | null {
  if (!text || !OPENING.includes(text[0]!)) return null;
  let depth = 0;
  for (let index = 0; index < Math.min(text.length, MAX_TITLE_LENGTH); index++) {
    if (OPENING.includes(text[index]!)) depth++;
    if (CLOSING.includes(text[index]!) && --depth === 0) {
      return { title: text.slice(1, index).trim(), rest: text.slice(index + 1) };
    }
  }
  // Its brackets do not pair up, which is a common slip.
  const [, title, rest = ''] = /^.\(?(.{1,60}?)[)\]】]( ①.*)?$/.exec(text) ?? [];
  return title && isTitle(title) ? { title, rest } : null;
}

function bareTitle(text: string): { title: string; rest: string } | null {
  const fits = text.startsWith(' ') && isTitle(text) && !REFERENCE_TAIL.test(text);
  return fits ? { title: text.trim(), rest: '' } : null;
}

export function parseAppendixHeading(text: string): AppendixHeading | null {
  const match = APPENDIX.exec(text);
  if (!match) return null;
  const after = text.slice(match[0].length);
  const title = after.replace(/^[ .:|｜]+/, '');
  if (!isTitle(title) || REFERENCE_TAIL.test(after.replace(/^\./, ''))) return null;
  return { label: (match[1] ?? match[2]!).replaceAll(' ', ''), title };
}

export function isTitle(text: string): boolean {
  if (isEnglish(text) && text.split(' ').length > MAX_ENGLISH_TITLE_WORDS) return false;
  return text.length <= MAX_TITLE_LENGTH && !holdsSentence(text) && !text.includes(CELL_SEPARATOR);
}

/** 제2관 보험금의 지급, which groups articles. */
export function isDivisionTitle(text: string): boolean {
  return /^[^가-힣\d]{0,2}제 ?\d{1,2} ?[관장절편][ .]/.test(text) && isTitle(text);
}

/** As in EXCLUSIONS. */
export function isUppercaseTitle(text: string): boolean {
  return /^[A-Z][A-Z ]{5,40}$/.test(text);
}

export function isWholeHeading(text: string): boolean {
  return (
    parseArticleHeading(text)?.rest === '' ||
    isDivisionTitle(text) ||
    isUppercaseTitle(text) ||
    parseAppendixHeading(text) !== null
  );
}

export function namesRider(text: string): boolean {
  return (
    isTitle(text) &&
    /.{2}(?:특약|특별 ?약관|추가 ?약관)[Ⅰ-Ⅻ]?(?: ?\([^)]*\))*(?: ?약관)?$/.test(text)
  );
}
