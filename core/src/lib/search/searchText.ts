import { disassemble } from 'es-hangul';
import { cleanLine } from '../../utils/text';
import type { ProductDetail } from '../catalog';

/** 암진단비(유사암 제외) names 유사암 only to exclude it. */
const EXCLUSION = /\([^()]*제외\s*\)/g;
const ROMAN_NUMERAL = /[ⅰ-ⅹ]/g;
/** The negating prefix 비 written as a separate word, as in 비 갱신형. */
const DETACHED_NEGATION = /(?<![가-힣])비 (?=갱신|급여|흡연)/g;
const WORD_SEPARATOR = /[ ,/]/;
const OUTER_PUNCTUATION = /^["'“”‘’]+|["'“”‘’.?!]+$/g;

function normalizeText(text: string): string {
  return cleanLine(text).toLowerCase().replace(DETACHED_NEGATION, '비');
}

/** Rewrites (무) as 무배당 and ⅱ as ii. */
function expandAbbreviations(text: string): string {
  return text
    .replaceAll('(무)', '무배당 ')
    .replace(ROMAN_NUMERAL, (numeral) => numeral.normalize('NFKC'));
}

function convertRomanNumeralsToDigits(text: string): string {
  return text.replace(ROMAN_NUMERAL, (numeral) => String('ⅰⅱⅲⅳⅴⅵⅶⅷⅸⅹ'.indexOf(numeral) + 1));
}

/** Returns each spelling of the product's name, code and coverage names, one per line. */
export function buildSearchText({ product, coverages }: ProductDetail): string {
  const coverageNames = coverages.map((coverage) => coverage.name.replace(EXCLUSION, ''));
  const lines = [product.name, product.productCode ?? '', ...coverageNames];
  const name = normalizeText(product.name);
  const spellings = new Set([
    name,
    convertRomanNumeralsToDigits(name),
    ...lines.map((line) => expandAbbreviations(normalizeText(line))),
  ]);
  return [...spellings].join('\n');
}

export function splitQueryWords(query: string): string[] {
  // A keyboard joins some consonants as they are typed: ㄱㅂㅅㅁ arrives as ㄱㅄㅁ.
  const text = expandAbbreviations(normalizeText(query)).replace(/[ㄱ-ㅎ]/g, (jamo) =>
    disassemble(jamo),
  );
  const words = text.split(WORD_SEPARATOR).map((word) => word.replace(OUTER_PUNCTUATION, ''));
  const uniqueWords = [...new Set(words)].filter(Boolean);
  // A query of punctuation alone is matched literally, rather than matching every product.
  return uniqueWords.length === 0 && text ? [text] : uniqueWords;
}
