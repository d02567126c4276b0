import { parseArticleHeading, type ArticleHeading } from './headings';
import type { Paragraph } from './paragraphs';
import { detectTone, type Tone } from './wording';

export interface Article extends ArticleHeading {
  /** The heading's place among the paragraphs. */
  index: number;
  /** Of its first sentence, and null if it has none. */
  tone: Tone | null;
}

/** How many headings ahead to look for the one that is due, before taking one out of turn. */
const LOOKAHEAD = 6;
const MAX_SKIP = 4;
const TONE_PARAGRAPHS = 8;

/**
 * Finds each contract's and rider's articles. Cross-references and quoted statutes can look like
 * headings too, so a heading counts only if its number fits the sequence.
 */
export function findArticleRuns(paragraphs: Paragraph[]): Article[][] {
  const candidates = findCandidates(paragraphs);
  // An excerpt can skip any number of articles, as in 제3조, 제12조, 제27조.
  const runs = isStrictlyAscending(candidates) ? [candidates] : splitIntoRuns(candidates);
  // A guide that points to articles lists them in order too, but without their text.
  return runs.filter((run) => run.filter(({ tone }) => tone).length * 2 >= run.length);
}

function isStrictlyAscending(articles: Article[]): boolean {
  const numbers = articles.map(({ number }) => number[0]!);
  return numbers.length > 0 && numbers.slice(1).every((number, index) => number > numbers[index]!);
}

function splitIntoRuns(candidates: Article[]): Article[][] {
  const runs: Article[][] = [];
  candidates.forEach((candidate, index) => {
    const run = runs.at(-1) ?? [];
    const lookahead = candidates.slice(index + 1, index + 1 + LOOKAHEAD);
    const verdict = judge(candidate, run, lookahead);
    if (verdict === 'starts') runs.push([candidate]);
    if (verdict === 'continues') run.push(candidate);
  });
  return runs;
}

function findCandidates(paragraphs: Paragraph[]): Article[] {
  const headings = paragraphs.flatMap(({ text, continued }, index) => {
    const heading = continued ? null : parseArticleHeading(text);
    return heading ? [{ ...heading, index }] : [];
  });
  const all = headings.map((heading, at) => {
    const end = Math.min(headings[at + 1]?.index ?? Infinity, heading.index + TONE_PARAGRAPHS);
    return { ...heading, tone: detectTone(paragraphs.slice(heading.index, end)) };
  });
  const isPolite = all.some(({ tone }) => tone === 'polite');
  const own = isPolite ? all.filter((each, at) => each.tone !== 'plain' || fillsGap(all, at)) : all;
  // Where articles are 제N조, "1. (…)" is an item of a list.
  const formal = own.filter(({ heading }) => heading.startsWith('제'));
  return formal.length * 2 > own.length ? formal : own;
}

/** An article of the policy's own can open with a quotation, or slip into a statute's tone. */
function fillsGap(all: Article[], at: number): boolean {
  const [before, article, after] = [all[at - 1], all[at]!, all[at + 1]];
  return (
    before?.tone === 'polite' &&
    after?.tone === 'polite' &&
    follows(before, article) &&
    follows(article, after)
  );
}

function judge(
  candidate: Article,
  run: Article[],
  ahead: Article[],
): 'starts' | 'continues' | 'stray' {
  const last = run.at(-1);
  if (last && follows(last, candidate)) return 'continues';
  const due = last ? ahead.findIndex((later) => follows(last, later)) : -1;
  const ownNext = ahead.findIndex((later) => follows(candidate, later));
  const nextStart = ahead.findIndex(isFirst);
  const runGoesOn = due >= 0 && (nextStart < 0 || due < nextStart);

  if (isFirst(candidate)) return runGoesOn && (ownNext < 0 || due < ownNext) ? 'stray' : 'starts';
  // A policy with several covers can repeat the same articles for each.
  if (ownNext === 0 && run.some(({ heading }) => heading === candidate.heading)) return 'continues';
  if (runGoesOn) return 'stray';
  const skip = last ? candidate.number[0]! - last.number[0]! : -1;
  if (skip >= 0 && skip <= MAX_SKIP) return 'continues';
  // The start of a sequence was missed, as on a page that is only a picture.
  const leadsSequence = ownNext === 0 && ahead[1] !== undefined && follows(ahead[0]!, ahead[1]);
  if (!leadsSequence) return 'stray';
  return skip > 0 ? 'continues' : 'starts';
}

function isFirst({ number, heading }: Article): boolean {
  // 제2-1조 opens the second book of a policy that numbers its riders that way.
  return number.at(-1) === 1 && !heading.includes('조의');
}

function follows(previous: Article, next: Article): boolean {
  const [number = 0, branch] = previous.number;
  const [nextNumber, nextBranch, nextTwig] = next.number;
  if (nextBranch === undefined) return nextNumber === number + 1;
  if (nextNumber !== number) return false;
  if (branch === undefined) return nextBranch <= 2;
  return nextBranch === (nextTwig === undefined ? branch + 1 : branch);
}
