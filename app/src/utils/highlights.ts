import { escapeRegExp, fold } from '@naranhi/core/utils/text';

export interface TextRun {
  text: string;
  highlighted: boolean;
}

/** Spaces may fall anywhere, since a document's lines break inside words. */
function loosePattern(phrase: string): string {
  return [...phrase].map(escapeRegExp).join('\\s*');
}

/** Cuts a text into runs, marking where it holds one of the phrases in any spacing or case. */
export function splitHighlights(text: string, phrases: readonly string[]): TextRun[] {
  const patterns = phrases
    .map(fold)
    .filter(Boolean)
    .sort((a, b) => b.length - a.length)
    .map(loosePattern);
  const pieces = patterns.length ? text.split(new RegExp(`(${patterns.join('|')})`, 'i')) : [text];
  return pieces
    .map((piece, index) => ({ text: piece, highlighted: index % 2 === 1 }))
    .filter((run) => run.text !== '');
}
