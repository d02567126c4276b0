import { isTitle, parseArticleHeading, type ArticleHeading } from './headings';
import type { Paragraph } from './paragraphs';
import { toneOf, withoutMarker } from './wording';

const LAW_NAME =
  /^[「『<[【]?([가-힣][가-힣·ㆍ ,]{0,50}?(?:법|법률|시행령|규칙|규정|세칙))[」』>\]】]?(?= ?제 ?\d+ ?조| ?[([].*[)\]]$|$)/;
const COLLECTION_TITLE = /(?:인용|관련|관계).{0,6}(?:법|조문)|법규|법령/;
/** Fewer than these are a box that explains the clause it stands in. */
const MIN_STATUTES = 4;

/** The law that a line names by itself, as in 【법규3】 상법. */
export function parseLawName(text: string): string | null {
  const line = withoutLabel(text);
  const name = isTitle(line) && !/제 ?\d+ ?조/.test(line) ? LAW_NAME.exec(line)?.[1] : undefined;
  return name && !/(?:방법|요법|세부규정|준용규정)$/.test(name) && !COLLECTION_TITLE.test(name)
    ? name
    : null;
}

/** 제651조(고지의무위반), with or without its law's name in front. */
export function parseStatuteHeading(text: string): (ArticleHeading & { law?: string }) | null {
  const line = withoutLabel(text);
  const law = LAW_NAME.exec(line);
  const article = parseArticleHeading(line.slice(law?.[0].length).trimStart());
  return article?.heading.startsWith('제') ? { ...article, law: law?.[1] } : null;
}

function withoutLabel(text: string): string {
  return withoutMarker(text.replace(/^[[【<(]? ?법[규령] ?\d+ ?[\]】>).]?/, '').trim());
}

/**
 * Where a collection of quoted statutes starts and ends, among paragraphs that hold no article of
 * the policy itself.
 */
export function findStatutes(paragraphs: Paragraph[]): { first: number; last: number } | null {
  const headings = paragraphs.flatMap(({ text }, index) => {
    if (!parseStatuteHeading(text)) return [];
    const tone = paragraphs
      .slice(index, index + 4)
      .map((each) => toneOf(each.text))
      .find(Boolean);
    return tone === 'plain' ? [index] : [];
  });
  const start = headings.find((index, at) => {
    const end = headings[at + MIN_STATUTES - 1];
    if (findTitle(paragraphs, index, 1.05) !== undefined) return true;
    return end !== undefined && countPolite(paragraphs.slice(index, end)) <= MIN_STATUTES;
  });
  if (start === undefined) return null;
  const lawAbove = start > 0 && parseLawName(paragraphs[start - 1]!.text) ? start - 1 : start;
  return { first: findTitle(paragraphs, start, 0) ?? lawAbove, last: headings.at(-1)! };
}

function findTitle(paragraphs: Paragraph[], before: number, minScale: number): number | undefined {
  const from = Math.max(0, before - 12);
  const at = paragraphs
    .slice(from, before)
    .findIndex(
      ({ text, scale, atTop }) =>
        atTop && scale > minScale && isTitle(text) && COLLECTION_TITLE.test(text),
    );
  return at < 0 ? undefined : from + at;
}

function countPolite(paragraphs: Paragraph[]): number {
  return paragraphs.filter(({ text }) => toneOf(text) === 'polite').length;
}
