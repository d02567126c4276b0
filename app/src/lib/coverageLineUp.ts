import type { CoverageItem, ProductDetail } from '@naranhi/core/lib/catalog';
import {
  CATEGORIES,
  isCategory,
  specificsOf,
  typesSatisfying,
  type CoverageType,
} from '@naranhi/core/lib/taxonomy';

/** What one product's disclosure says of one coverage. It can never say "not covered". */
export type CoverageEntry =
  | { kind: 'items'; items: CoverageItem[] }
  /** Named by the disclosure, with no benefit of its own. */
  | { kind: 'named'; optional: boolean }
  /** Part of a wider coverage, as 뇌출혈 is of 뇌졸중. */
  | { kind: 'within'; wider: CoverageType; optional: boolean }
  /** A category whose specific coverages have lines of their own. */
  | { kind: 'itemised' }
  | { kind: 'undisclosed' };

export interface CoverageLine {
  /** Null gathers the benefits that have no place in the taxonomy. */
  type: CoverageType | null;
  entries: CoverageEntry[];
}

function mentions({ product, coverages }: ProductDetail, type: CoverageType): boolean {
  return product.coverageTypes.includes(type) || coverages.some((item) => item.category === type);
}

function entryOf(detail: ProductDetail, type: CoverageType | null): CoverageEntry {
  const items = detail.coverages.filter((item) => item.category === type);
  if (items.length > 0) return { kind: 'items', items };
  if (type === null) return { kind: 'undisclosed' };

  const other = typesSatisfying(type).find((each) => each !== type && mentions(detail, each));
  const isRider = (each: CoverageType): boolean =>
    detail.product.optionalCoverageTypes.includes(each);
  if (other && isCategory(type)) return { kind: 'itemised' };
  if (other) return { kind: 'within', wider: other, optional: isRider(other) };
  return mentions(detail, type)
    ? { kind: 'named', optional: isRider(type) }
    : { kind: 'undisclosed' };
}

/** Every coverage that any of the products discloses, in the taxonomy's order. */
export function lineUpCoverages(details: readonly ProductDetail[]): CoverageLine[] {
  return [...CATEGORIES.flatMap((category) => [...specificsOf(category), category]), null]
    .map((type) => ({ type, entries: details.map((detail) => entryOf(detail, type)) }))
    .filter(({ entries }) => entries.some(({ kind }) => kind === 'items' || kind === 'named'));
}
