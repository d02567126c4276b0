import { parseArticleHeading, type ArticleHeading } from './headings';
import type { Paragraph } from './paragraphs';
import { toneOf } from './wording';

export interface Article extends ArticleHeading {
  /** The heading's place among the paragraphs. */
  index: number;
}

/** How many headings ahead to look for the one that is due, before taking one out of turn. */
const LOOKAHEAD = 6;
const MAX_SKIP = 4;
const TONE_PARAGRAPHS = 8;

/**
 * Finds each contract's and rider's articles. Cross-references and quoted statutes can look like
 * headings too, so a heading counts only where the sequence has a place for it.
 */
export function findArticleRuns(paragraphs: Paragraph[]): Article[][] {
  const candidates = findCandidates(paragraphs);
  const runs: Article[][] = [];
  candidates.forEach((candidate, at) => {
    const run = runs.at(-1) ?? [];
    const ahead = candidates.slice(at + 1, at + 1 + LOOKAHEAD);
    const verdict = judge(candidate, run, ahead);
    if (verdict === 'starts') runs.push([candidate]);
    if (verdict === 'continues') run.push(candidate);
  });
  return runs;
}

function findCandidates(paragraphs: Paragraph[]): Article[] {
  const all = paragraphs.flatMap(({ text, continued }, index) => {
    const heading = continued ? null : parseArticleHeading(text);
    return heading ? [{ ...heading, index }] : [];
  });
  const tones = all.map(({ index }, at) => {
    const end = Math.min(all[at + 1]?.index ?? Infinity, index + TONE_PARAGRAPHS);
    return paragraphs
      .slice(index, end)
      .map(({ text }) => toneOf(text))
      .find(Boolean);
  });
  const own = tones.includes('polite') ? all.filter((_, at) => tones[at] !== 'plain') : all;
  // Where articles are 제N조, "1. (…)" is an item of a list.
  const formal = own.filter(({ heading }) => heading.startsWith('제'));
  return formal.length * 2 > own.length ? formal : own;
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
