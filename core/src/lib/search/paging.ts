import { firstPosition } from '../../utils/binarySearch';
import { copySet, findNextMember, has, keepOnly, type Bitset } from '../../utils/bitset';
import { periodRank } from '../price';
import { compareSortKeys, getSortKey, type FieldSort, type SortKey } from './order';
import type { PremiumColumn } from './premiumColumn';
import type { SearchIndex } from './searchIndex';

/** The positions of the first `limit` matches that follow `after`, in a field's order. */
export function pageByField(
  { entries, orders }: SearchIndex,
  matches: Bitset,
  { sort, after, limit }: { sort: FieldSort; after?: SortKey<string>; limit: number },
): number[] {
  const order = orders[sort];
  const productCount = order.length;
  const startIndex = after
    ? firstPosition(productCount, (index) => {
        const { summary } = entries[order[index]!]!;
        return compareSortKeys(sort, getSortKey(sort, summary), after) > 0;
      })
    : 0;
  const page: number[] = [];
  for (let index = startIndex; index < productCount; index++) {
    const position = order[index]!;
    if (!has(matches, position)) continue;
    page.push(position);
    if (page.length === limit) break;
  }
  return page;
}

interface PremiumPage {
  premiums: PremiumColumn;
  paymentPeriodYears?: number;
  direction: 1 | -1;
  /** A null key resumes among the undisclosed premiums. */
  after?: SortKey<number | null>;
  limit: number;
}

/** The same by the premium shown. Products with none come last in both directions. */
export function pageByPremium(
  { entries }: SearchIndex,
  matches: Bitset,
  request: PremiumPage,
): number[] {
  const { premiums, after, limit } = request;
  const laterId = after
    ? firstPosition(entries.length, (at) => entries[at]!.summary.id > after.id)
    : 0;
  const pastDisclosed = after?.key === null;
  const page = pastDisclosed ? [] : selectDisclosedPage(matches, request, laterId);
  if (page.length === limit) return page;

  const undisclosedMatches = keepOnly(copySet(matches), premiums.undisclosed);
  let position = findNextMember(undisclosedMatches, pastDisclosed ? laterId : 0);
  while (position !== -1 && page.length < limit) {
    page.push(position);
    position = findNextMember(undisclosedMatches, position + 1);
  }
  return page;
}

/** Returns the row whose premium is shown for the product that `row` belongs to. */
function findShownRow({ premiums, paymentPeriodYears }: PremiumPage, row: number): number {
  const { products, periods } = premiums;
  const product = products[row];
  let firstRow = row;
  while (firstRow > 0 && products[firstRow - 1] === product) firstRow--;

  let shownRow = firstRow;
  let minRank = Infinity;
  for (let index = firstRow; index < products.length && products[index] === product; index++) {
    const rank = periodRank(periods[index]! || null, paymentPeriodYears);
    if (rank >= minRank) continue;
    minRank = rank;
    shownRow = index;
  }
  return shownRow;
}

/** A top-k selection in one scan, so that no request sorts the whole catalog. */
function selectDisclosedPage(matches: Bitset, request: PremiumPage, laterId: number): number[] {
  const { premiums, direction, after, limit } = request;
  const { products, amounts } = premiums;
  const rowCount = products.length;
  const minKey = after?.key == null ? -Infinity : after.key * direction;
  let maxKey = Infinity;
  const keys: number[] = [];
  const page: number[] = [];

  for (let row = 0; row < rowCount; row++) {
    const key = amounts[row]! * direction;
    if (key >= maxKey || key < minKey) continue;
    const product = products[row]!;
    if (key === minKey && product < laterId) continue;
    if (!has(matches, product) || findShownRow(request, row) !== row) continue;

    // Rows are in id order, so inserting after equal keys breaks ties by id.
    let index = Math.min(page.length, limit - 1);
    for (; index > 0 && keys[index - 1]! > key; index--) {
      keys[index] = keys[index - 1]!;
      page[index] = page[index - 1]!;
    }
    keys[index] = key;
    page[index] = product;
    if (page.length === limit) maxKey = keys[limit - 1]!;
  }
  return page;
}
