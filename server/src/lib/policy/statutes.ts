import { CELL_SEPARATOR } from '../ports/policyReader';
import { LARGER } from './geometry';
import { isTitle, parseArticleHeading, type ArticleHeading } from './headings';
import type { Paragraph } from './paragraphs';
import { detectTone, withoutMarker } from './wording';

/** Places among the paragraphs. */
export interface Statutes {
  starts: Set<number>;
  lastHeading: number;
}

const LAW_NAME =
  /^[「『<[【]?([가-힣][가-힣·ㆍ ,]{0,50}?(?:법|법률|시행령|규칙|규정|세칙))[」』>\]】]?(?= ?제 ?\d+ ?조| ?[([].*[)\]]$|$)/;
const COLLECTION_TITLE = /(?:인용|관련|관계).{0,6}(?:법|조문)|법규|법령/;
/** Fewer than these, on as many pages and with no title, are a box that explains the clause it stands in. */
const MIN_STATUTES = 4;

/** The law that a line names by itself, as in 【법규3】 상법. */
export function parseLawName(text: string): string | null {
  const line = withoutLabel(text.split(CELL_SEPARATOR, 1)[0]!);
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

/** Among paragraphs with no article of the policy itself: where collections of statutes start. */
export function findStatutes(paragraphs: Paragraph[], from: number, end: number): Statutes {
  const headings: number[] = [];
  for (let index = from; index < end; index++) {
    if (!parseStatuteHeading(paragraphs[index]!.text)) continue;
    if (detectTone(paragraphs.slice(index, index + 4)) === 'plain') headings.push(index);
  }
  const starts = headings.flatMap((index, at) => {
    const title = findTitle(paragraphs, Math.max(from, headings[at - 1] ?? 0), index);
    if (title !== undefined) return [title];
    const last = paragraphs[headings[at + MIN_STATUTES - 1] ?? -1];
    if (!last || last.page - paragraphs[index]!.page > MIN_STATUTES) return [];
    return [index > from && parseLawName(paragraphs[index - 1]!.text) ? index - 1 : index];
  });
  return { starts: new Set(starts), lastHeading: headings.at(-1) ?? -1 };
}

function findTitle(paragraphs: Paragraph[], from: number, heading: number): number | undefined {
  const at = paragraphs
    .slice(from, heading)
    .findIndex(
      ({ text, scale, page }) =>
        page >= paragraphs[heading]!.page - 2 &&
        scale > LARGER &&
        isTitle(text) &&
        COLLECTION_TITLE.test(text),
    );
  return at < 0 ? undefined : from + at;
}
