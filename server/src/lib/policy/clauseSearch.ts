import type { Citation } from '@naranhi/core/lib/contract/policy';
import { escapeRegExp } from '@naranhi/core/utils/text';
import { groupBy } from '../../utils/maps';
import type { PolicyChunk } from '../ports/policyReader';

const BEFORE_HIT = 30;
const AFTER_HIT = 90;

export function listClauses(chunks: PolicyChunk[]): Citation[] {
  return byClause(chunks).map((clause) => cite(clause[0]!, ''));
}

/** The pages of each clause that hold every word of `query`, whatever their spacing and case. */
export function searchClauses(chunks: PolicyChunk[], query: string): Citation[] {
  const words = [...new Set(query.split(' '))].map(
    (word) => new RegExp([...word].map(escapeRegExp).join('\\s?'), 'i'),
  );
  return byClause(chunks)
    .flatMap((clause) => findHits(clause, words))
    .map((chunk) => cite(chunk, snippet(chunk.text, words)));
}

function byClause(chunks: PolicyChunk[]): PolicyChunk[][] {
  return [...groupBy(chunks, ({ clause }) => clause).values()];
}

function findHits(clause: PolicyChunk[], words: RegExp[]): PolicyChunk[] {
  const { part, heading } = clause[0]!;
  const needed = words.filter((word) => !word.test(heading) && !word.test(part));
  if (!needed.every((word) => clause.some(({ text }) => word.test(text)))) return [];

  const touched = clause.filter(({ text }) => words.some((word) => word.test(text)));
  const complete = touched.filter(({ text }) => needed.every((word) => word.test(text)));
  if (complete.length) return complete;
  // The words are spread over the clause's pages, or stand in its heading alone.
  if (needed[0]) return [clause.find(({ text }) => needed[0]!.test(text))!];
  return words.some((word) => word.test(heading)) ? clause.slice(0, 1) : [];
}

/** The text around the first word that it holds, cut between words. */
function snippet(text: string, words: RegExp[]): string {
  const line = text.replaceAll('\n', ' ');
  const hit = words.map((word) => word.exec(line)).find(Boolean);
  const hitStart = hit?.index ?? 0;
  const hitEnd = hitStart + (hit?.[0].length ?? 0);

  let start = Math.max(0, hitStart - BEFORE_HIT);
  let end = hitEnd + AFTER_HIT;
  if (start > 0) start += line.slice(start, hitStart).indexOf(' ') + 1;
  if (end < line.length) end = Math.max(hitEnd, line.lastIndexOf(' ', end));
  return `${start > 0 ? '…' : ''}${line.slice(start, end)}${end < line.length ? '…' : ''}`;
}

function cite({ page, heading, part }: PolicyChunk, quote: string): Citation {
  return { page, heading, part, quote };
}
