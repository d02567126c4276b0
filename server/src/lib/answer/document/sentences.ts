const PROVISO = /^(다만|단,|그러나|However\b)/;
const BRACKET_OR_FULL_STOP = /[()]|니다\s?\.|[가-힣][다요]\.|[a-z\d%]{2}\.(?= [A-Z][a-z ])/g;
const CROSS_REFERENCE =
  /제\s?\d+\s?조(\s?의\s?\d+)?\s?(\(([^()]|\([^()]{0,30}\)){1,80}\)|\[[^\]]{1,80}\]|【[^】]{1,80}】)/g;
const CARVE_OUT = /\(([^()]|\([^()]{0,30}\)){0,60}제외\s?\)/g;

/** A proviso takes back part of the sentence before it, so the two are read together. */
export function isProviso(sentence: string): boolean {
  return PROVISO.test(sentence);
}

/** A full stop inside brackets, as in (이하 “회사”라 합니다.), ends nothing. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  let depth = 0;
  for (const { 0: mark, index } of text.matchAll(BRACKET_OR_FULL_STOP)) {
    if (mark === '(') depth++;
    else if (mark === ')') depth = Math.max(0, depth - 1);
    else if (depth === 0) sentences.push(text.slice(start, (start = index + mark.length)));
  }
  return [...sentences, text.slice(start)].map((sentence) => sentence.trim()).filter(Boolean);
}

export function endsSentence(text: string): boolean {
  return /(다\s?\.|니다|[요오a-z]\.)\)?$/.test(text);
}

export function introducesList(text: string): boolean {
  if (/[a-z]:$/.test(text)) return true;
  return (
    /다음(?!\s?(날|달|영업일))|아래|각\s?호|각\s?목/.test(text) && /니다|[한같]다\./.test(text)
  );
}

/** The title in 제7조(보험금의 지급사유) says what another clause is about, not this one. */
export function withoutReferences(text: string): string {
  return text.replace(CROSS_REFERENCE, '');
}

/** 골절 진단비(치아파절 제외) is no cover for 치아파절. */
export function withoutCarveOuts(text: string): string {
  return text.replace(CARVE_OUT, ' ');
}
