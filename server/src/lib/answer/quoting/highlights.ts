const MAX_PER_PARAGRAPH = 3;

const VERDICT =
  /(지급|보상|보장|포함)(하지|되지|하여\s?드리지|해\s?드리지)\s?(않습니다|않거나|않으며|아니합니다)|무효로\s?(하며|하고|합니다)|납입을\s?면제|(철회|취소|해지|변경|인출)할\s?수\s?(있|없)습니다/g;
/** A period, rate or amount, but not the 제3조 of a cross-reference or the 2025년 of a date. */
const FIGURE =
  /(?<![제\d,.]|제\s)(?!\d{4}\s?년|1\s?[일회](당|\s평균))\d[\d,.]{0,14}\s?(영업일|개월|시간|[억천백]?만?\s?원|[일년세회%])(간|\s?(이내|미만|이상)|[을를]?\s?한도|이\s?지난\s?날의\s?다음\s?날)?/g;

/** The short phrases that carry each paragraph's point: its verdict, subject and figures. */
export function findHighlights(paragraphs: string[], subjectTerms: string[]): string[] {
  const phrases = paragraphs.flatMap((paragraph) => {
    const subject = subjectTerms.find((term) => term.length > 1 && paragraph.includes(term));
    const [verdict] = paragraph.match(VERDICT) ?? [];
    const found = [verdict ?? [], subject ?? [], paragraph.match(FIGURE) ?? []].flat();
    return [...new Set(found)].slice(0, MAX_PER_PARAGRAPH);
  });
  return [...new Set(phrases)];
}
