import type { Citation } from '@naranhi/core/lib/contract/policy';

/** A part's `start` is the position of its first clause, since two parts can share a name. */
export type ClauseRow =
  | { kind: 'part'; key: string; start: number; name: string; count: number; open: boolean }
  | { kind: 'clause'; key: string; clause: Citation };

/** Clauses in document order, under a row for each part. A closed part hides its clauses. */
export function clauseRows(
  clauses: readonly Citation[],
  isOpen: (part: { start: number; name: string }) => boolean,
): ClauseRow[] {
  const rows: ClauseRow[] = [];
  let part: Extract<ClauseRow, { kind: 'part' }> | undefined;
  for (const [start, clause] of clauses.entries()) {
    const name = clause.part;
    if (part?.name !== name) {
      part = {
        kind: 'part',
        key: `part ${start}`,
        start,
        name,
        count: 0,
        open: isOpen({ start, name }),
      };
      rows.push(part);
    }
    part.count += 1;
    if (part.open) rows.push({ kind: 'clause', key: `clause ${start}`, clause });
  }
  return rows;
}
