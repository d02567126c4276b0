import { firstPosition } from '../../utils/binarySearch';
import { has, type Bitset } from '../../utils/bitset';
import { periodRank } from '../price';
import { comparePlaces, placeOf, type FieldSort, type Place } from './order';
import type { PremiumColumn } from './premiumColumn';
import type { SearchIndex } from './searchIndex';

/** The positions of the first `limit` matches after a place, in a field's order. */
export function pageByField(
  { entries, orders }: SearchIndex,
  matches: Bitset,
  { sort, after, limit }: { sort: FieldSort; after?: Place<string>; limit: number },
): number[] {
  const order = orders[sort];
  const isAfter = (at: number): boolean =>
    !after || comparePlaces(sort, placeOf(sort, entries[order[at]!]!.summary), after) > 0;
  const page: number[] = [];
  for (let at = firstPosition(order.length, isAfter); at < order.length; at++) {
    if (has(matches, order[at]!) && page.push(order[at]!) === limit) break;
  }
  return page;
}

interface PremiumPage {
  premiums: PremiumColumn;
  paymentPeriodYears?: number;
  direction: 1 | -1;
  /** A null key is a place among the undisclosed. */
  after?: Place<number | null>;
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
  const page = pastDisclosed ? [] : firstDisclosed(matches, request, laterId);
  for (let at = pastDisclosed ? laterId : 0; at < entries.length && page.length < limit; at++) {
    if (has(matches, at) && has(premiums.undisclosed, at)) page.push(at);
  }
  return page;
}

/** One scan that keeps only a page's worth, so that no request sorts the whole catalog. */
function firstDisclosed(matches: Bitset, request: PremiumPage, laterId: number): number[] {
  const { premiums, paymentPeriodYears, direction, after, limit } = request;
  const { products, periods, amounts } = premiums;
  const rank = (row: number): number => periodRank(periods[row]! || null, paymentPeriodYears);
  const floor = after?.key == null ? -Infinity : after.key * direction;
  let ceiling = Infinity;
  const keys: number[] = [];
  const page: number[] = [];

  for (let row = 0; row < products.length; row++) {
    const product = products[row]!;
    if (!has(matches, product)) continue;
    let shown = row;
    while (row + 1 < products.length && products[row + 1] === product) {
      if (rank(++row) < rank(shown)) shown = row;
    }

    const key = amounts[shown]! * direction;
    if (key >= ceiling || key < floor || (key === floor && product < laterId)) continue;
    // Products arrive in id order, so a newcomer goes after those with the same premium.
    let at = Math.min(page.length, limit - 1);
    for (; at > 0 && keys[at - 1]! > key; at--) {
      keys[at] = keys[at - 1]!;
      page[at] = page[at - 1]!;
    }
    keys[at] = key;
    page[at] = product;
    if (page.length === limit) ceiling = keys[limit - 1]!;
  }
  return page;
}
