/**
 * The form in which notes are matched. Insurers space words at will (`40 세`, `예시 기준`), so
 * only line breaks and the space between two numbers are kept.
 */
export function compact(text: string): string {
  return text
    .replace(/[^\S\n]+/g, ' ')
    .replace(/(?<!\d) | (?!\d)/g, '')
    .replace(/[∼～〜]/g, '~')
    .replace(/[ㆍ•・]/g, '·')
    .replace(/[–—]/g, '-')
    .replaceAll('：', ':');
}

/** Drops the remarks that qualify a statement: from ※ to the end of its line. */
export function withoutRemarks(text: string): string {
  return text.replace(/※.*/g, '');
}

/** The one value that all of a list agree on, or null. */
export function sole<T>(values: readonly T[]): T | null {
  const distinct = new Set(values.map((value) => JSON.stringify(value)));
  return distinct.size === 1 ? (values[0] ?? null) : null;
}

const LINK = /(?:https?:\/\/|www\.)[!-~]+/gi;
const PHONE = /(?<![\d-])(?:0\d{1,2}-\d{3,4}|1[5-8]\d\d)-\d{4}(?![\d-])/g;

/** A note as users read it: no link, no phone number, no quotation marks left by a spreadsheet. */
export function presentNote(note: string): string | null {
  const text = note.replace(LINK, '').replace(PHONE, '').replaceAll('""', '"');
  return text.replace(/^"(\d.*)"$/s, '$1').trim() || null;
}
