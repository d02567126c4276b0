/** The number or bullet that opens a paragraph or list item. */
export interface Marker {
  style: keyof typeof STYLES;
  /** Its place in its list. Bullets have none. */
  ordinal: number | null;
  length: number;
}

const LETTERS = '가나다라마바사아자차카타파하';

const STYLES = {
  paragraph: /^([①-⑳㉑-㉟➀-➉])\s*/,
  number: /^(\d{1,2})\s?\.(?!\d)\s*/,
  letter: new RegExp(`^([${LETTERS}])\\s?\\.\\s*`),
  bracketedNumber: /^\(?(\d{1,2})\)\s*/,
  bracketedLetter: new RegExp(`^\\(?([${LETTERS}])\\)\\s*`),
  latinLetter: /^\(([a-z])\)\s+/,
  bullet: /^(?:[-·ㆍ•∙◦○●▶■□※]|\(?주\s?\d{0,2}\))\s*/,
};

export function readMarker(text: string): Marker | null {
  for (const style of Object.keys(STYLES) as Marker['style'][]) {
    const [whole, sign] = STYLES[style].exec(text) ?? [];
    if (whole) return { style, ordinal: sign ? ordinalOf(sign) : null, length: whole.length };
  }
  return null;
}

export function withoutMarker(text: string): string {
  return text.slice(readMarker(text)?.length);
}

export function comesNext(marker: Marker | null, after: Marker | null): boolean {
  return (
    after?.ordinal != null && marker?.style === after.style && marker.ordinal === after.ordinal + 1
  );
}

function ordinalOf(sign: string): number {
  if (LETTERS.includes(sign)) return LETTERS.indexOf(sign);
  return /\d/.test(sign) ? Number(sign) : sign.charCodeAt(0);
}
