import { CELL_SEPARATOR, type PolicyChunk } from '../ports/policyReader';
import { LARGER, TITLE_SCALE } from './geometry';
import {
  isDivisionTitle,
  isTitle,
  isUppercaseTitle,
  namesRider,
  parseAppendixHeading,
} from './headings';
import type { Paragraph } from './paragraphs';
import { partName } from './parts';
import { findStatutes, parseLawName, parseStatuteHeading, type Statutes } from './statutes';
import { closeUpLetters, holdsSentence, startsItem } from './wording';

/** A clause: it runs from its heading to the next section's. Places count paragraphs. */
export interface Section extends Pick<PolicyChunk, 'kind' | 'part' | 'heading'> {
  start: number;
  /** The first paragraph after the heading. */
  bodyStart: number;
  /** Text that shares the heading's paragraph. */
  lead?: string;
}

/** The part of summaries, guides and anything else that belongs to no contract. */
export const GUIDE = '약관 안내';
const STATUTES = '인용 법령';
const TOPIC = /^(?:\d\d?[. ]|[■□▣◆]).{2,30}(?<!경우|때)$/;
/** Beside Korean articles, a shorter or English line in large type is a badge or a logo. */
const KOREAN_TITLE = /(?:[가-힣].*){3}/;
const ANY_TITLE = /[가-힣]{2}|[a-z]{3}/i;
const POLICY_TABLE = /분류표|지급 ?기준|적립 ?이율/;

/**
 * Finds the appendices, summaries and statutes that stand between the section `after` and the
 * paragraph `end`, where there are no articles.
 */
export function findOtherSections(paragraphs: Paragraph[], after: Section, end: number): Section[] {
  const statutes = findStatutes(paragraphs, after.bodyStart, end);
  const isWholeDocument = after.bodyStart === 0 && end === paragraphs.length;
  const isKorean = paragraphs.some(({ text }) => /[가-힣]/.test(text));
  const titlePattern = isKorean && !isWholeDocument ? KOREAN_TITLE : ANY_TITLE;
  const sections: Section[] = [];
  for (let index = after.bodyStart; index < end; index++) {
    const current = sections.at(-1) ?? after;
    if (index < current.bodyStart || paragraphs[index]!.continued) continue;
    const other =
      appendixAt(paragraphs, index, after.part) ??
      parseTitledSection(paragraphs, index, current, titlePattern);
    const isStatute =
      statutes.starts.has(index) || (current.kind === 'statute' && !endsStatutes(other, statutes));
    const section = isStatute ? statuteAt(paragraphs, index, current) : other;
    if (section) sections.push(section);
  }
  return sections;
}

/** Statutes have titles and tables of their own. */
function endsStatutes(section: Section | null, { lastHeading }: Statutes): boolean {
  if (section?.kind === 'appendix') return POLICY_TABLE.test(section.heading);
  return section !== null && section.start > lastHeading && !parseLawName(section.heading);
}

function statuteAt(paragraphs: Paragraph[], start: number, current: Section): Section | null {
  const { text } = paragraphs[start]!;
  const place = { kind: 'statute', start, bodyStart: start + 1 } as const;
  const article = parseStatuteHeading(text);
  if (article) {
    // A lower number means another law, whose name was not recognised.
    const previous = parseStatuteHeading(current.heading)?.number[0] ?? 0;
    const sameLaw = current.kind === 'statute' && article.number[0]! >= previous;
    const part = article.law ?? (sameLaw ? current.part : STATUTES);
    return { ...place, part, heading: article.heading, lead: article.rest };
  }
  const law = parseLawName(text);
  const below = paragraphs.slice(start + 1, start + 3);
  if (law && below.some((each) => parseStatuteHeading(each.text)))
    return { ...place, part: law, heading: law };
  return current.kind === 'statute' ? null : { ...place, part: STATUTES, heading: STATUTES };
}

function appendixAt(paragraphs: Paragraph[], start: number, part: string): Section | null {
  const appendix = parseAppendixHeading(paragraphs[start]!.text);
  if (!appendix || part === GUIDE) return null;
  // In body type, 표1 is the caption of a table within the clause.
  if (appendix.label.startsWith('표') && paragraphs[start]!.scale < TITLE_SCALE) return null;
  const below = paragraphs[start + 1]?.text ?? '';
  const titleBelow = !appendix.title && isTitle(below) && !startsItem(below) ? below : '';
  const title = closeUpLetters(appendix.title || partName(titleBelow));
  const heading = title ? `${appendix.label}(${title})` : appendix.label;
  return { kind: 'appendix', part, heading, start, bodyStart: start + (titleBelow ? 2 : 1) };
}

function parseTitledSection(
  paragraphs: Paragraph[],
  start: number,
  current: Section,
  titlePattern: RegExp,
): Section | null {
  const { scale, atTop, text: row } = paragraphs[start]!;
  const [text = '', ...beside] = row.split(CELL_SEPARATOR);
  if (beside.length > 1 || !isTitle(text) || isDivisionTitle(text)) return null;
  if (!standsOut(paragraphs, start) && !(current.part === GUIDE && opensTopic(paragraphs, start)))
    return null;
  const heading = closeUpLetters(partName(text));
  if (!titlePattern.test(heading) || heading.length > 50 || /[:：]|··/.test(heading)) return null;
  const section = { heading, start, bodyStart: start + 1, lead: beside.join(CELL_SEPARATOR) };
  // A short rider can do without articles.
  if (current.part !== GUIDE && namesRider(text))
    return { ...section, kind: 'article', part: heading };
  // A clause or table has titles within it, so only a larger one on a new page ends it.
  const endsCurrent =
    current.kind === 'summary' || (atTop && scale > paragraphs[current.start]!.scale * LARGER);
  return endsCurrent ? { ...section, kind: 'summary', part: GUIDE } : null;
}

/** Guides are often set in larger type throughout, so a title must be larger than their sentences. */
function standsOut(paragraphs: Paragraph[], index: number): boolean {
  const { scale } = paragraphs[index]!;
  if (scale < TITLE_SCALE) return false;
  const sentence = paragraphs.slice(index + 1, index + 10).find(({ text }) => holdsSentence(text));
  return !sentence || scale > sentence.scale * LARGER;
}

/** As "3. 청약철회" does in a summary, above the sentences that explain it. */
function opensTopic(paragraphs: Paragraph[], index: number): boolean {
  const { text } = paragraphs[index]!;
  if (isUppercaseTitle(text)) return true;
  return TOPIC.test(text) && holdsSentence(paragraphs[index + 1]?.text ?? '');
}
