/** A paragraph, or one followed by its numbered items. */
export type Paragraph = string | [lead: string, ...items: string[]];

export interface Article {
  title: string;
  paragraphs: Paragraph[];
}

/** 관. A rider's one chapter has no title. */
export interface Chapter {
  title: string | null;
  articles: Article[];
}

/** The main contract or a rider. Each numbers its articles from 제1조. */
export interface Part {
  title: string;
  chapters: Chapter[];
}

export interface Appendix {
  title: string;
  header: string[];
  /** In points, or '*' for what is left. */
  widths: (number | '*')[];
  rows: string[][];
}

export interface PolicyOutline {
  title: string;
  insurerName: string;
  effectiveOn: string;
  summary: Article[];
  parts: Part[];
  appendices: Appendix[];
}

/** Leaves out the paragraphs whose condition is false. */
export function article(title: string, ...given: (Paragraph | false | undefined)[]): Article {
  return { title, paragraphs: given.filter((each): each is Paragraph => Boolean(each)) };
}
