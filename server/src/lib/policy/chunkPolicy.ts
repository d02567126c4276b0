import type { PolicyChunk } from '../ports/policyReader';
import { onlyPointsToArticles, withoutContents } from './contents';
import { measureBody } from './geometry';
import { isDivisionTitle } from './headings';
import { outline } from './outline';
import type { PageText } from './pageText';
import { buildParagraphs, type Paragraph } from './paragraphs';
import { inReadingOrder } from './readingOrder';
import { withoutRunningHeads } from './runningHeads';

/** Divides a policy's text into clauses, and each clause by page. */
export function chunkPolicy(pages: PageText[]): PolicyChunk[] {
  const body = measureBody(pages);
  const columns = inReadingOrder(withoutRunningHeads(pages), body);
  const paragraphs = withoutContents(buildParagraphs(columns, body));
  const sections = outline(paragraphs);

  const chunks: PolicyChunk[] = [];
  sections.forEach(({ kind, part, heading, start, bodyStart, lead }, at) => {
    const own = paragraphs.slice(bodyStart, sections[at + 1]?.start);
    if (lead) own.unshift({ ...paragraphs[start]!, text: lead });
    // 제2관 and the like head the articles that follow.
    while (own.length && isDivisionTitle(own.at(-1)!.text)) own.pop();
    if (kind === 'summary' && onlyPointsToArticles(own)) return;
    const clause = (chunks.at(-1)?.clause ?? 0) + 1;
    for (const piece of splitByPage(own)) chunks.push({ clause, kind, part, heading, ...piece });
  });
  return chunks;
}

type Piece = Pick<PolicyChunk, 'page' | 'text' | 'continued'>;

function splitByPage(paragraphs: Paragraph[]): Piece[] {
  const pieces: Piece[] = [];
  for (const { page, text, continued } of paragraphs) {
    const last = pieces.at(-1);
    if (last?.page === page) last.text += `\n${text}`;
    else pieces.push(last && continued ? { page, text, continued } : { page, text });
  }
  return pieces;
}
