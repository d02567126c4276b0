/** Length as a person counts it: macOS sends Hangul decomposed, and an emoji is two UTF-16 units. */
export function countCharacters(text: string): number {
  return [...text.normalize('NFC')].length;
}

/** One line of composed text, without control or invisible characters or repeated spaces. */
export function cleanLine(text: string): string {
  return text
    .replace(/[\u200b\u2060\ufeff\ufffe\uffff\p{Cs}]/gu, '')
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** The form in which two spellings are compared: composed, lower case, no spaces. */
export function fold(text: string): string {
  return text.normalize('NFC').toLowerCase().replace(/\s+/g, '');
}

export function escapeRegExp(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

/** Orders by UTF-16 code unit, which no locale changes. */
export function compareCodeUnits(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}
