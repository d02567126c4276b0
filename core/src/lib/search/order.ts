import { compareCodeUnits } from '../../utils/text';
import type { ProductSummary } from '../catalog';

export const compareKorean = new Intl.Collator('ko').compare;

/** A sort value and its tie-breaker, which stay valid when the catalog changes. */
export interface SortKey<Key> {
  key: Key;
  id: string;
}

interface FieldOrder {
  keyOf(product: ProductSummary): string;
  compare(a: string, b: string): number;
}

/** The sorts that are the same for everyone. */
export const FIELD_ORDERS = {
  insurerAsc: { keyOf: (product): string => product.insurerName, compare: compareKorean },
  nameAsc: { keyOf: (product): string => product.name, compare: compareKorean },
  disclosedDesc: {
    // The empty string is the earliest date, so an unknown one comes last.
    keyOf: (product): string => product.disclosedAt ?? '',
    compare: (a, b): number => compareCodeUnits(b, a),
  },
} satisfies Record<string, FieldOrder>;
export type FieldSort = keyof typeof FIELD_ORDERS;

export function getSortKey(sort: FieldSort, product: ProductSummary): SortKey<string> {
  return { key: FIELD_ORDERS[sort].keyOf(product), id: product.id };
}

export function compareSortKeys(sort: FieldSort, a: SortKey<string>, b: SortKey<string>): number {
  const byKey = a.key === b.key ? 0 : FIELD_ORDERS[sort].compare(a.key, b.key);
  return byKey || compareCodeUnits(a.id, b.id);
}

/** The products' positions, in the order of `sort`. */
export function sortedPositions(sort: FieldSort, products: readonly ProductSummary[]): Uint32Array {
  const sortKeys = products.map((product) => getSortKey(sort, product));
  return new Uint32Array(
    [...sortKeys.keys()].sort((a, b) => compareSortKeys(sort, sortKeys[a]!, sortKeys[b]!)),
  );
}
