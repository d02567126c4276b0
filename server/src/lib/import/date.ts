const YEAR_FIRST =
  /^(\d{4}) ?[-./년] ?(\d{1,2}) ?[-./월] ?(\d{1,2}) ?[.일]?(?: ?\([월화수목금토일]\)| [월화수목금토일]요일)?(?:[ T](?:오[전후] )?\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?(?: [AP]M)?)?$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d{1,2})[-./](\d{1,2})[-./](\d{4})$/;
/** `20250925`, alone or followed by a time of day, or `2025-09-25` and its like. */
const IN_NAME =
  /(?<!\d)(20\d\d)(?:(\d\d)(\d\d)(?:\d{4}|\d{6}|\d{9})?|[-._년] ?(\d{1,2})[-._월] ?(\d{1,2}))(?!\d)/g;

function calendarDate(year = '', month = '', day = ''): string | null {
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const exists = new Date(date).toJSON()?.startsWith(date);
  return exists && /^(19|20)/.test(year) ? date : null;
}

/** Reads `2026-03-01`, `2026.3.1`, `2026년 3월 1일` or `20260301`. `01/03/2026` could be two days: null. */
export function parseDate(text: string): string | null {
  const [, year, month, day] = YEAR_FIRST.exec(text) ?? COMPACT.exec(text) ?? [];
  if (year) return calendarDate(year, month, day);

  const [, first, second, last] = YEAR_LAST.exec(text) ?? [];
  const monthFirst = calendarDate(last, first, second);
  const dayFirst = calendarDate(last, second, first);
  return monthFirst && dayFirst && monthFirst !== dayFirst ? null : (monthFirst ?? dayFirst);
}

export function dateInFileName(name: string): string | null {
  for (const match of name.matchAll(IN_NAME)) {
    const date = calendarDate(match[1], match[2] ?? match[4], match[3] ?? match[5]);
    if (date) return date;
  }
  return null;
}
