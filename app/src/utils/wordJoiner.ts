const WORD_JOINER = '\u2060';
/** Between a Hangul syllable and an adjacent syllable, Latin letter or digit. */
const INSIDE_WORD = /[가-힣](?=[가-힣A-Za-z0-9])|[A-Za-z0-9%](?=[가-힣])/g;

/** Prohibits line breaks inside Korean words, like CSS `word-break: keep-all`. */
export function insertWordJoiners(text: string): string {
  return text.replace(INSIDE_WORD, `$&${WORD_JOINER}`);
}
