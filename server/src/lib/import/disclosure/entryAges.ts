import { MAX_AGE, type Product } from '@naranhi/core/lib/catalog';
import { compact } from './prose';
import { findStatements, forNewContract } from './variants';

export type EntryAges = Pick<Product, 'minAge' | 'maxAge'>;

const AGE = String.raw`(?:최[저소고대])?만?(?<![\d.])(\d{1,3})`;
const ASIDE = String.raw`(?:\([^()~\n]{1,20}\))?`;
/** `만15세~최고69세`, `30-60세`, `태아~15세`, `0세(태아포함)~15세`, `20세 이상 60세 미만`. */
const RANGE = new RegExp(
  String.raw`(?:태아|${AGE}세?)${ASIDE}(?:(?:이상|부터)~?|[~-])${AGE}(?![\d년종형%개만]|,\d{3})세?(미만)?`,
  'g',
);

function boundOnly(text: string): EntryAges {
  const [line = ''] = text.replace(/^:?\n?/, '').split('\n', 1);
  const bound = (pattern: RegExp): number | null => {
    const digits = pattern.exec(line)?.slice(1).find(Boolean);
    return digits === undefined ? null : Math.min(Number(digits), MAX_AGE);
  };
  const minAge = bound(/(?<!\d)(\d{1,2})세(?:이상|부터|~)|최[저소]만?(\d{1,2})세/);
  const maxAge = bound(/(?<!\d)(\d{1,3})세(?:이하|까지)|(?:최[고대]|~)만?(\d{1,3})세/);
  const reversed = minAge !== null && maxAge !== null && minAge > maxAge;
  return reversed ? { minAge: null, maxAge: null } : { minAge, maxAge };
}

/** The widest range of ages at which the named product can be newly taken out. 태아 is 0. */
export function readEntryAges(section: string, productName: string): EntryAges {
  const text = compact(section);
  const statements = findStatements(text, RANGE);
  if (statements.length === 0) return boundOnly(text);

  let minAge: number | null = null;
  let maxAge: number | null = null;
  for (const { match } of forNewContract(statements, productName)) {
    const from = Number(match[1] ?? 0);
    const to = Math.min(Number(match[2]) - (match[3] ? 1 : 0), MAX_AGE);
    if (from > to) continue;
    minAge = Math.min(from, minAge ?? from);
    maxAge = Math.max(to, maxAge ?? to);
  }
  return { minAge, maxAge };
}
