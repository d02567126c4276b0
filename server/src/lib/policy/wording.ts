// What a piece of text's own characters say about its role.

const NUMBERING = String.raw`(?:\d{1,3}(?:-\d{1,3})?|[가나다라마바사아자차카타파하]|[Ⅰ-Ⅻⅰ-ⅹ])`;
const BULLET = '[①-⓿㉑-㉟㉠-㉻㈀-㈜❶-➓※■-◿☞★☆•∙√✓✔⦁]';
const MARKER = String.raw`(?:${BULLET}|${NUMBERING}(?:\.(?!\d)|\))|\(${NUMBERING}\)|주 ?\d*\)|[-*](?= |$))`;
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
  return /(?:[다요오] ?\.|니다|[까요]\?)$/.test(text.slice(-4));
}

export function holdsSentence(text: string): boolean {
  return /니다|[가-힣]다 ?\.|[세시][요오]/.test(text);
}

/** Policies address the reader politely (합니다), and statutes do not (한다). */
export function toneOf(text: string): 'polite' | 'plain' | null {
  const ending = /(니)다|[가-힣]다(?: ?\.|$)/.exec(text);
  return ending && (ending[1] ? 'polite' : 'plain');
}

export function hasOpenBracket(text: string): boolean {
  return text.split(/[([【]/).length > text.split(/[)\]】]/).length;
}

/** As an entry of the contents does: 제1조(목적) ······ 12. */
export function endsWithLeader(text: string): boolean {
  return /(?:[.·ㆍ‧․∙・-] ?){4}[ |]*\d{1,4}$|…[ |]*\d{1,4}$/.test(text.slice(-16));
}
