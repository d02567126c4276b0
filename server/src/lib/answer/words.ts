const NOT_WORD = /[^0-9a-z가-힣]+/g;

/** Letters and digits alone. Policies break lines inside words and quote their terms at will. */
export function squeeze(text: string): string {
  return text.toLowerCase().replace(NOT_WORD, '');
}

export function splitWords(text: string): string[] {
  return text.normalize('NFC').toLowerCase().replace(/['’]/g, '').split(NOT_WORD).filter(Boolean);
}

export function bigrams(squeezed: string): string[] {
  const pairs: string[] = [];
  for (let at = 2; at <= squeezed.length; at++) pairs.push(squeezed.slice(at - 2, at));
  return pairs;
}

/** 보험금 등의 청구 and 보험금 청구 are one heading. */
export function headingKeyOf(text: string): string {
  return squeeze(text.normalize('NFC')).replace(/[의등]/g, '');
}
