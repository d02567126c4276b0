// What a piece of text's own characters say about its role.

const NUMBERING = String.raw`(?:\d{1,3}(?:[-의]\d{1,3})?|[가나다라마바사아자차카타파하]|[Ⅰ-Ⅻⅰ-ⅹ])`;
const BULLET = '[①-⓿㉑-㉟㉠-㉻㈀-㈜❶-➓※■-◿☞★☆•∙√✓✔⦁]';
const MARKER = String.raw`(?:${BULLET}|${NUMBERING}(?:\.(?!\d)|\))|\(${NUMBERING}\)|\([a-z]\)(?= [a-zA-Z])|\(?주 ?\d*\)|[-*](?= |$))`;
const MIN_SENTENCE_WORDS = 4;
const STARTS_ITEM = new RegExp(`^${MARKER}`);
const MARKER_ONLY = new RegExp(String.raw`^(?!-|○$)(?:${MARKER}|제 ?[\d-]+ ?[조관](?:의 ?\d+)?)$`);

export function startsItem(text: string): boolean {
  return STARTS_ITEM.test(text);
}

export function withoutMarker(text: string): string {
  return text.replace(STARTS_ITEM, '').trim();
}

export function isMarkerOnly(text: string): boolean {
  return MARKER_ONLY.test(text);
}

export function endsSentence(text: string): boolean {
  return /(?:[다요오] ?\.|니다|[까요]\?|(?:[a-zA-Z]{3}|,\d{3})\.)$/.test(text.slice(-5));
}

export function holdsSentence(text: string): boolean {
  return /니다|[가-힣]다 ?\.|[세시][요오]/.test(text) || isEnglishSentence(text);
}

/** Whether `text` has no Hangul and a Latin word that is not an abbreviation. */
export function isEnglish(text: string): boolean {
  return !/[가-힣]/.test(text) && /[a-z]{2}|[A-Z]{5}/.test(text);
}

export function isEnglishSentence(text: string): boolean {
  if (!text.endsWith('.') && !text.endsWith(':')) return false;
  const body = text.replace(/^제 ?\d+ ?조/, '');
  return isEnglish(body) && body.split(' ').length >= MIN_SENTENCE_WORDS;
}

/** Policies address the reader politely (합니다), and statutes do not (한다). */
export type Tone = 'polite' | 'plain';

/** The tone of the first sentence. */
export function detectTone(paragraphs: { text: string }[]): Tone | null {
  for (const { text } of paragraphs) {
    const ending = /([^아]니)다|[가-힣]다(?: ?\.|$)/.exec(text);
    if (ending) return ending[1] ? 'polite' : 'plain';
    if (isEnglishSentence(text)) return 'polite';
  }
  return null;
}

export function hasOpenBracket(text: string): boolean {
  const openCount = text.match(/[([【]/g)?.length ?? 0;
  return openCount > 0 && openCount > (text.match(/[)\]】]/g)?.length ?? 0);
}

/** As an entry of the contents does: 제1조(목적) ······ 12. */
export function endsWithLeader(text: string): boolean {
  return /(?:[.·ㆍ‧․∙・-] ?){4}[ |]*\d{1,4}$|…[ |]*\d{1,4}$/.test(text.slice(-16));
}

/** Some writers set every figure apart from its unit: 제 3 조, 180 일, 2 억원. */
export function closeUpFigures(text: string): string {
  if (!/\d |제 \d/.test(text)) return text;
  return text
    .replace(/제 ?(\d+) ?([조항호회])/g, '제$1$2')
    .replace(
      /(\d) (?=(?:[천백]?[만억]?원|억|개월|영업일|시간|[년월일회세급종명인])(?:[^가-힣]|$|[이을를은는의에간당로씩]|부터|까지|미만))/g,
      '$1',
    );
}

/** For a title with its letters spread out: 재 해 분 류 표. */
export function closeUpLetters(title: string): string {
  return /^(?:[가-힣] )+[가-힣]$/.test(title) ? title.replaceAll(' ', '') : title;
}
