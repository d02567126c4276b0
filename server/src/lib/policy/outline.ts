import { MAIN_CONTRACT } from '@naranhi/core/lib/contract/policy';
import { findArticleRuns } from './articleRuns';
import { findOtherSections, GUIDE, type Section } from './otherSections';
import type { Paragraph } from './paragraphs';
import { nameParts, partName, type Part } from './parts';

const SHARED_APPENDICES = '공통 별표';

/** Divides a document into sections that cover all of its paragraphs, in order. */
export function outline(paragraphs: Paragraph[]): Section[] {
  const parts = nameParts(findArticleRuns(paragraphs), paragraphs);
  const startOf = (part: Part | undefined): number =>
    part ? (part.titleIndex ?? part.articles[0]!.index) : paragraphs.length;

  const opening: Section = { kind: 'summary', part: GUIDE, heading: GUIDE, start: 0, bodyStart: 0 };
  const sections = [opening, ...findOtherSections(paragraphs, opening, startOf(parts[0]))];
  parts.forEach((part, at) => {
    const own = sectionsOf(part, paragraphs);
    const others = findOtherSections(paragraphs, own.at(-1)!, startOf(parts[at + 1]));
    for (const section of [...own, ...others]) sections.push(section);
  });
  return shareLastAppendices(sections, parts.at(-1));
}

function sectionsOf({ name, titleIndex, articles }: Part, paragraphs: Paragraph[]): Section[] {
  const sections = articles.map(({ heading, index, rest }): Section => {
    return { kind: 'article', part: name, heading, start: index, bodyStart: index + 1, lead: rest };
  });
  if (titleIndex === undefined) return sections;
  const heading = partName(paragraphs[titleIndex]!.text);
  return [
    { kind: 'summary', part: name, heading, start: titleIndex, bodyStart: titleIndex + 1 },
    ...sections,
  ];
}

/** Where the main contract has no numbered tables of its own, those after the last rider serve all. */
function shareLastAppendices(sections: Section[], last: Part | undefined): Section[] {
  const isNumbered = ({ kind, heading }: Section): boolean =>
    kind === 'appendix' && /^[별부]표[^(]*\d/.test(heading);
  if (!last || sections.some((each) => isNumbered(each) && each.part === MAIN_CONTRACT))
    return sections;
  const first = sections.find((each) => isNumbered(each) && each.start > last.articles[0]!.index);
  return sections.map((section) =>
    first && section.kind === 'appendix' && section.start >= first.start
      ? { ...section, part: SHARED_APPENDICES }
      : section,
  );
}
