import type { Entry } from '../document/entries';
import type { PolicyIndex } from '../document/policyIndex';

/** Points by id. A passage scores its own, its clause's and its part's. */
export type Points = Record<'entries' | 'clauses' | 'parts', Float32Array>;

export function noPoints({ entries, clauses, parts }: PolicyIndex): Points {
  return {
    entries: new Float32Array(entries.items.length),
    clauses: new Float32Array(clauses.items.length),
    parts: new Float32Array(parts.items.length),
  };
}

export function award(points: Float32Array, { id }: { id: number }, more: number): void {
  points[id] = (points[id] ?? 0) + more;
}

export function pointsOf({ entries, clauses, parts }: Points, { id, clause }: Entry): number {
  return (entries[id] ?? 0) + (clauses[clause.id] ?? 0) + (parts[clause.part.id] ?? 0);
}
