import { stripVTControlCharacters } from 'node:util';
import { periodSchema, type Period } from '@naranhi/core/lib/catalog';
import { kstDate } from '@naranhi/core/lib/kst';
import { cleanLine } from '@naranhi/core/utils/text';
import { z } from 'zod';
import { parseWon } from '../amount';
import { parseDate } from '../date';
import { linkProblem } from '../link';
import { parsePeriod } from '../period';
import { wordKey, type Words } from './words';

const MAX_LINK_LENGTH = 2000;
/** The most that a spreadsheet's cell holds. */
export const MAX_CELL_LENGTH = 32_767;

/** Reads a spreadsheet cell or JSON value that is not blank. */
export type CellReader<T> = (value: unknown) => T;

/** Its message finishes a sentence that starts with the field and its value. */
export class CellError extends Error {}

export function refuse(problem: string): never {
  throw new CellError(problem);
}

function asText(value: unknown, maxLength = MAX_CELL_LENGTH): string {
  if (typeof value === 'object') refuse('must be a single value');
  const text = String(value);
  if (text.length > maxLength) refuse(`must be at most ${maxLength} characters`);
  return stripVTControlCharacters(text);
}

function asLine(value: unknown): string {
  return cleanLine(asText(value));
}

/** Text with the other ways in which programs write a whole number made plain. */
function asNumeral(value: unknown): string {
  if (typeof value === 'string' && /^\d+$/.test(value)) return value;
  const text = asLine(value).normalize('NFKC');
  if (/^\d{1,3}(( \d{3})+|(\.\d{3}){2,})$/.test(text)) return text.replace(/\D/g, '');
  // With more digits than this, a spreadsheet has probably rounded it to fit its column.
  if (/^\d(\.\d{1,4}0*)?e\+?\d\d?$/i.test(text)) return String(Number(text));
  return text.replace(/^(\d+)\.00?$/, '$1');
}

export function line(maxLength: number): CellReader<string> {
  return (value) => asText(asLine(value), maxLength);
}

export function paragraphs(value: unknown): string {
  const lines = asText(value).split(/\r\n|[\r\n]/);
  return lines.map(cleanLine).join('\n').trim();
}

/** `unit` matches what may stand around the number, as in `만 15세`. */
export function wholeNumber(min: number, max: number, unit: RegExp): CellReader<number> {
  return (value) => {
    let number = value;
    if (typeof value !== 'number') {
      const digits = asNumeral(value).replace(unit, '').trim();
      number = /^\d+$/.test(digits) ? Number(digits) : NaN;
    }
    return typeof number === 'number' && Number.isInteger(number) && number >= min && number <= max
      ? number
      : refuse(`must be a whole number from ${min} to ${max}`);
  };
}

export function positiveNumber(value: unknown): number {
  // A comma before one or two last digits can only be a decimal comma.
  const digits = asLine(value)
    .replace(/ ?%$/, '')
    .replace(/,(?=\d{1,2}$)/, '.');
  const number = /^\d{1,15}(\.\d+)?$/.test(digits) ? Number(digits) : 0;
  return number > 0 ? number : refuse('must be a number above zero, such as 98.5');
}

function sumInWon(value: unknown): number | null {
  if (typeof value === 'number') return Number.isSafeInteger(value) && value >= 0 ? value : null;
  const text = asNumeral(value);
  // Where a dot groups thousands, 12.000 is not twelve won.
  if (/\d\.\d{3} ?원?$/.test(text)) refuse('is unclear; group thousands with commas or not at all');
  // Korean Windows writes ₩ as a backslash.
  return /^\d{1,15}$/.test(text) ? Number(text) : parseWon(text.replace(/^\\/, '₩'));
}

export function won(value: unknown): number {
  return sumInWon(value) ?? refuse('must be a sum in won, such as 12300, 12,300원 or 3천만원');
}

/** A sum in won, or else the source's wording: `매월 30만원`. */
export function wonOrWording(value: unknown): number | string | null {
  const isFigure = /^[-+\d.,() ]+(e[-+]?\d+)?원?$/i.test(asLine(value));
  const amount = isFigure ? won(value) : (sumInWon(value) ?? paragraphs(value));
  // Nothing is insured for 0 won: it stands for an amount that is not stated.
  return amount || null;
}

const DAY_MS = 86_400_000;
/** What Excel counts days from. A date that has lost its format shows that count: 46082. */
const EXCEL_EPOCH = Date.parse('1899-12-30T00:00+09:00');
const instantSchema = z.iso.datetime({ offset: true });

export function date(value: unknown): string {
  const text = asLine(value).normalize('NFKC');
  if (instantSchema.safeParse(text).success) return kstDate(new Date(text));
  if (/^[3-6]\d{4}(\.\d+)?$/.test(text))
    return kstDate(new Date(EXCEL_EPOCH + Number(text) * DAY_MS));
  return parseDate(text) ?? refuse('must be a date with the year first, such as 2026-03-01');
}

export function link(value: unknown): string {
  const text = asText(value, MAX_LINK_LENGTH).trim();
  const problem = linkProblem(text);
  return problem ? refuse(problem) : text;
}

export function relativePath(value: unknown): string {
  const path = asText(value, MAX_LINK_LENGTH).trim().normalize('NFC').replaceAll('\\', '/');
  return /^\/|^[a-z]+:|(^|\/)\.\.(\/|$)|[\p{Cc}\p{Cs}]/iu.test(path)
    ? refuse("must name a file in the catalog's folder, or in a folder under it")
    : path;
}

export function period(value: unknown): Period {
  const read =
    typeof value === 'object'
      ? periodSchema.safeParse(value).data
      : parsePeriod(asNumeral(value).replace(/ ?years?$/i, ''));
  return read ?? refuse('must be a period, such as 20, 20년, 80세, 종신 or 전기납');
}

export function lookUp<Id extends string>(words: Words<Id>): (value: unknown) => Id | undefined {
  const ids = new Map<string, Id>();
  // Where two ids share a word, it means the earlier, which for coverages is the category.
  for (const id of (Object.keys(words) as Id[]).reverse()) {
    for (const word of [id, ...words[id]]) ids.set(wordKey(word), id).set(word, id);
  }
  return (value) => ids.get(asText(value)) ?? ids.get(wordKey(asText(value)));
}

export function oneOf<Id extends string>(words: Words<Id>): CellReader<Id> {
  const find = lookUp(words);
  const choices = (Object.keys(words) as Id[]).map((id) => `${id} (${words[id][0]})`);
  return (value) => find(value) ?? refuse(`must be one of ${choices.join(', ')}`);
}

/** The items of a JSON list, or of a cell such as `10, 20` or `남/여`. */
function splitItems(value: unknown): unknown[] {
  if (Array.isArray(value)) return value;
  return asText(value)
    .split(/[,;|/\n[\]{}"']|(?<=\d) +(?=\d)/)
    .filter((item) => item.trim() !== '');
}

/** An empty list counts as a blank cell. */
export function listOf<T>(readItem: CellReader<T | T[]>): CellReader<T[] | null> {
  return (value) => {
    const list = [...new Set(splitItems(value).flatMap((item) => readItem(item)))];
    return list.length > 0 ? list : null;
  };
}

/** A nested value, which a spreadsheet holds as JSON text. */
export function nested(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  try {
    return JSON.parse(asText(value));
  } catch {
    return refuse('must be a JSON value with the fields of GET /products/{id}');
  }
}
