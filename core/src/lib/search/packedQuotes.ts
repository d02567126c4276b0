import { firstPosition } from '../../utils/binarySearch';
import { GENDERS, MAX_AGE, type Gender, type PremiumBasis } from '../catalog';
import { REFERENCE_AGE, type PriceRequest, type Quote } from '../price';

/**
 * A product's premiums at eight bytes each. One number holds, from its high digits down, the
 * person (gender and age), the payment period and the amount, so sorting groups each person's rows.
 */
export interface PackedQuotes {
  rows: Float64Array;
  /** By packed row, for the few that have a basis of their own. */
  bases: Map<number, PremiumBasis> | undefined;
}

const AGES = MAX_AGE + 1;
export const PERSON_KEY_COUNT = GENDERS.length * AGES;
const PERIOD_UNIT = 2 ** 32;
const PERIODS = 128;
const PERSON_UNIT = PERIOD_UNIT * PERIODS;

export function personKey(gender: Gender, age: number): number {
  return GENDERS.indexOf(gender) * AGES + age;
}

export const unpackPersonKey = (row: number): number => Math.floor(row / PERSON_UNIT);
/** Zero stands for an unstated period. */
export const periodOf = (row: number): number => Math.floor(row / PERIOD_UNIT) % PERIODS;
export const amountOf = (row: number): number => row >>> 0;

export function packQuotes(quotes: readonly Quote[]): PackedQuotes {
  const rows = new Float64Array(quotes.length);
  let bases: PackedQuotes['bases'];
  quotes.forEach((quote, position) => {
    const row =
      personKey(quote.gender, quote.age) * PERSON_UNIT +
      (quote.paymentPeriodYears ?? 0) * PERIOD_UNIT +
      quote.monthlyPremiumKrw;
    rows[position] = row;
    if (quote.basis) (bases ??= new Map()).set(row, quote.basis);
  });
  return { rows: rows.sort(), bases };
}

export function unpackQuote({ bases }: PackedQuotes, row: number): Quote {
  const person = unpackPersonKey(row);
  return {
    gender: GENDERS[Math.floor(person / AGES)]!,
    age: person % AGES,
    paymentPeriodYears: periodOf(row) || null,
    monthlyPremiumKrw: amountOf(row),
    basis: bases?.get(row),
  };
}

function startOf({ rows }: PackedQuotes, person: number): number {
  return firstPosition(rows.length, (position) => rows[position]! >= person * PERSON_UNIT);
}

function findPersonRows(packed: PackedQuotes, person: number): number[] {
  const { rows } = packed;
  const found: number[] = [];
  for (
    let at = startOf(packed, person);
    at < rows.length && unpackPersonKey(rows[at]!) === person;
    at++
  ) {
    found.push(rows[at]!);
  }
  return found;
}

/** All that `choosePrice` could pick: the person's own quotes, else those of the ages beside theirs. */
export function quotesNear(packed: PackedQuotes, { age, gender }: PriceRequest): Quote[] {
  let rows = gender && age != null ? findPersonRows(packed, personKey(gender, age)) : [];
  if (rows.length === 0) {
    for (const either of GENDERS) {
      const at = startOf(packed, personKey(either, age ?? REFERENCE_AGE));
      for (const neighbour of [packed.rows[at - 1], packed.rows[at]]) {
        if (neighbour !== undefined)
          rows = rows.concat(findPersonRows(packed, unpackPersonKey(neighbour)));
      }
    }
  }
  return rows.map((row) => unpackQuote(packed, row));
}
