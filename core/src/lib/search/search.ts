import { z } from 'zod';
import type { ProductSummary } from '../catalog';
import { PAGE_SIZE, type HiddenCounts, type SearchQuery, type Sort } from '../contract/products';
import { choosePrice, type Price, type Quote } from '../price';
import { applyFilters } from './applyFilters';
import { buildFilters } from './filters';
import { FIELD_ORDERS, getSortKey, type FieldSort } from './order';
import { quotesNear } from './packedQuotes';
import { pageByField, pageByPremium } from './paging';
import { readColumnQuotes } from './premiumColumn';
import type { SearchIndex } from './searchIndex';

export const DEFAULT_SORT: Sort = 'insurerAsc';

/** The last sort key and id shown, so that an import in mid-scroll repeats or drops nothing. */
export const cursorSchema = z.union([
  z.object({
    sort: z.enum(Object.keys(FIELD_ORDERS) as FieldSort[]),
    key: z.string(),
    id: z.string(),
  }),
  z.object({
    sort: z.enum(['premiumAsc', 'premiumDesc']),
    key: z.int().nullable(),
    id: z.string(),
  }),
]);
export type Cursor = z.infer<typeof cursorSchema>;

/** `summary` and `price` together make a `SearchItem`. */
export interface SearchHit {
  /** The product's index in `SearchIndex.entries`. */
  position: number;
  summary: ProductSummary;
  price: Price;
}

export interface SearchResult {
  count: number;
  hits: SearchHit[];
  next: Cursor | null;
  hidden: HiddenCounts;
}

function findCandidateQuotes(index: SearchIndex, position: number, query: SearchQuery): Quote[] {
  const { quotes } = index.entries[position]!;
  const { age, gender } = query;
  // The column is contiguous and so faster to read, but has no per-row basis and no other age.
  if (gender && age !== undefined && !quotes.bases) {
    const exactQuotes = readColumnQuotes(index.premiumsFor(query), position, gender, age);
    if (exactQuotes.length > 0) return exactQuotes;
  }
  return quotesNear(quotes, query);
}

/** One page of the products that match. `cursor` must come from a search with the same sort. */
export function search(index: SearchIndex, query: SearchQuery, cursor?: Cursor): SearchResult {
  const { sort = DEFAULT_SORT, limit = PAGE_SIZE, includeUndisclosed = false } = query;
  const filters = buildFilters(index, query);
  const { products, count, hidden } = applyFilters(index.all, filters, includeUndisclosed);
  if (count === 0) return { count, hits: [], next: null, hidden };

  // One extra hit shows whether another page follows. The scan also stops at the last match.
  const scanLimit = Math.min(limit + 1, count);
  const byPremium = sort === 'premiumAsc' || sort === 'premiumDesc';
  const positions = byPremium
    ? pageByPremium(index, products, {
        premiums: index.premiumsFor(query),
        paymentPeriodYears: query.paymentPeriodYears,
        direction: sort === 'premiumAsc' ? 1 : -1,
        after: cursor?.sort === sort ? cursor : undefined,
        limit: scanLimit,
      })
    : pageByField(index, products, {
        sort,
        after: cursor?.sort === sort ? cursor : undefined,
        limit: scanLimit,
      });

  const hits = positions.slice(0, limit).map((position): SearchHit => {
    const entry = index.entries[position]!;
    const price = choosePrice(entry, findCandidateQuotes(index, position, query), query);
    return { position, summary: entry.summary, price };
  });

  const last = positions.length > limit ? hits[limit - 1] : undefined;
  let next: Cursor | null = null;
  if (last && byPremium) next = { sort, key: last.price.monthlyPremiumKrw, id: last.summary.id };
  else if (last && !byPremium) next = { sort, ...getSortKey(sort, last.summary) };
  return { count, hits, next, hidden };
}
