import { MAIN_CONTRACT } from '@naranhi/core/lib/contract/policy';
import { fold } from '@naranhi/core/utils/text';
import { groupBy } from '../../utils/maps';
import { findArticleRuns } from './articleRuns';
import { LARGER } from './geometry';
import { isDivisionTitle, isTitle } from './headings';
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
  const sections = [
    opening,
    ...findOtherSections(paragraphs, opening, startOf(parts[0])),
    ...parts.flatMap((part, at) => {
      const own = [...preambleOf(part, paragraphs), ...articlesOf(part, paragraphs)];
      return [...own, ...findOtherSections(paragraphs, own.at(-1)!, startOf(parts[at + 1]))];
    }),
  ];
  return shareAppendices(sections, paragraphs);
}

function preambleOf({ name, titleIndex: start }: Part, paragraphs: Paragraph[]): Section[] {
  if (start === undefined) return [];
  const heading = partName(paragraphs[start]!.text);
  return [{ kind: 'summary', part: name, heading, start, bodyStart: start + 1 }];
}

/** Articles that are repeated for each cover take the cover's title into their headings. */
function articlesOf({ name, articles }: Part, paragraphs: Paragraph[]): Section[] {
  const byHeading = groupBy(articles, ({ heading }) => heading);
  let cover = '';
  return articles.map(({ heading, index, rest }, at) => {
    const above = paragraphs[index - 1]!;
    const repeats = byHeading.get(heading)!.length > 1;
    const opensCover =
      repeats &&
      at > 0 &&
      above.scale > LARGER &&
      isTitle(above.text) &&
      !isDivisionTitle(above.text);
    if (opensCover) cover = ` [${partName(above.text)}]`;
    return {
      kind: 'article',
      part: name,
      heading: repeats ? heading + cover : heading,
      start: opensCover ? index - 1 : index,
      bodyStart: index + 1,
      lead: rest,
    };
  });
}

/**
 * Tables that follow a rider serve all parts if the main contract cites and lacks them, or if they
 * close a booklet in which it has none.
 */
function shareAppendices(sections: Section[], paragraphs: Paragraph[]): Section[] {
  const labelOf = ({ heading }: Section): string => heading.split('(', 1)[0]!;
  const ownLabels = new Set(sections.filter(({ part }) => part === MAIN_CONTRACT).map(labelOf));
  const mainText = fold(
    sections
      .flatMap(({ part, start }, at) =>
        part === MAIN_CONTRACT ? paragraphs.slice(start, sections[at + 1]?.start) : [],
      )
      .map(({ text }) => text)
      .join(''),
  );
  const mainHasNone = !sections.some(
    ({ kind, part }) => kind === 'appendix' && part === MAIN_CONTRACT,
  );
  const lastArticle = sections.findLastIndex(({ kind }) => kind === 'article');
  const first = sections.findIndex((section, at) => {
    const label = labelOf(section);
    if (section.kind !== 'appendix' || !/\d/.test(label) || ownLabels.has(label)) return false;
    return mainText.includes(label) || (mainHasNone && at > lastArticle && label.endsWith('표1'));
  });
  let shared = false;
  return sections.map((section, at) => {
    shared = at === first || (shared && section.kind !== 'article');
    return shared && section.kind === 'appendix'
      ? { ...section, part: SHARED_APPENDICES }
      : section;
  });
}
