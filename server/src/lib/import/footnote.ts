const FOOTNOTE = /^([※*#]|주\d?\)|\(?(출처|자료|참고|비고|단위|작성\S*|source|notes?) ?:)/i;

/** Whether `text`, the only filled cell of its row, is a footnote to the table. */
export function isFootnote(text: string): boolean {
  return FOOTNOTE.test(text);
}
