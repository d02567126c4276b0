import type { PolicyChunk } from '../ports/policyReader';
import { isDivisionTitle, isTitle, parseAppendixHeading } from './headings';
import type { Paragraph } from './paragraphs';
import { namesRider, partName } from './parts';
import { findStatutes, parseLawName, parseStatuteHeading } from './statutes';
import { startsItem } from './wording';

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
const TITLE_SCALE = 1.15;

/**
 * Finds the appendices, summaries and statutes that stand between the section `after` and the
 * paragraph `end`, where there are no articles.
 */
export function findOtherSections(paragraphs: Paragraph[], after: Section, end: number): Section[] {
  const from = after.bodyStart;
  const statutes = findStatutes(paragraphs.slice(from, end));
  const sections: Section[] = [];
  for (let index = from; index < end; index++) {
    const current = sections.at(-1) ?? after;
    if (index < current.bodyStart || paragraphs[index]!.continued) continue;
    const section =
      statutes && index >= from + statutes.first && index <= from + statutes.last
        ? statuteAt(paragraphs, index, current)
        : (appendixAt(paragraphs, index, after.part) ??
          titledSectionAt(paragraphs, index, current));
    if (section) sections.push(section);
  }
  return sections;
}

function statuteAt(paragraphs: Paragraph[], start: number, current: Section): Section | null {
  const { text } = paragraphs[start]!;
  const place = { kind: 'statute', start, bodyStart: start + 1 } as const;
  const lawSoFar = current.kind === 'statute' ? current.part : STATUTES;
  const article = parseStatuteHeading(text);
  if (article) {
    return {
      ...place,
      part: article.law ?? lawSoFar,
      heading: article.heading,
      lead: article.rest,
    };
  }
  const law = parseLawName(text);
  if (law) return { ...place, part: law, heading: law };
  return current.kind === 'statute' ? null : { ...place, part: STATUTES, heading: STATUTES };
}

function appendixAt(paragraphs: Paragraph[], start: number, part: string): Section | null {
  const appendix = parseAppendixHeading(paragraphs[start]!.text);
  if (!appendix || part === GUIDE) return null;
  const below = paragraphs[start + 1]?.text ?? '';
  const titleBelow = !appendix.title && isTitle(below) && !startsItem(below) ? below : '';
  const title = appendix.title || partName(titleBelow);
  const heading = title ? `${appendix.label}(${title})` : appendix.label;
  return { kind: 'appendix', part, heading, start, bodyStart: start + (titleBelow ? 2 : 1) };
}

function titledSectionAt(paragraphs: Paragraph[], start: number, current: Section): Section | null {
  const { text, scale, atTop } = paragraphs[start]!;
  if (scale < TITLE_SCALE || !isTitle(text) || isDivisionTitle(text)) return null;
  const heading = partName(text);
  if (!/[가-힣].*[가-힣]/.test(heading) || heading.length > 50) return null;
  const place = { heading, start, bodyStart: start + 1 };
  // A short rider can do without articles.
  if (current.part !== GUIDE && namesRider(text))
    return { ...place, kind: 'article', part: heading };
  // A clause or table has titles within it, so only a larger one on a new page ends it.
  const ends =
    current.kind === 'summary' || (atTop && scale > paragraphs[current.start]!.scale * 1.05);
  return ends ? { ...place, kind: 'summary', part: GUIDE } : null;
}
