import { copySet, countBits, emptySet, type Bitset } from '../../utils/bitset';
import type { FilterName, HiddenCounts } from '../contract/products';
import type { Filter } from './filters';

export interface Matches {
  products: Bitset;
  count: number;
  hidden: HiddenCounts;
}

/** The filters that can hide a policy which someone already owns. */
const ELIGIBILITY: readonly FilterName[] = ['age', 'gender', 'saleStatus'];

/** Finds the matches and counts what each filter hides, in one pass of 32 products a step. */
export function applyFilters(all: Bitset, filters: Filter[], includeUndisclosed: boolean): Matches {
  const products = copySet(all);
  const noProducts = emptySet(all.length * 32);
  const tallies = filters.map(({ name, passing, undisclosed }) => ({
    name,
    passing,
    undisclosed: undisclosed ?? noProducts,
    isEligibility: ELIGIBILITY.includes(name),
    isQuery: name === 'query',
    failing: 0,
    hides: 0,
  }));
  let count = 0;
  const hidden: HiddenCounts = { byFilter: {}, undisclosed: 0, ownedLookup: 0 };

  const wordCount = all.length;
  for (let word = 0; word < wordCount; word++) {
    const members = all[word]!;
    let failOnce = 0;
    let failTwice = 0;
    let failOnKnown = 0;
    let ineligible = 0;
    let named = 0;
    for (const tally of tallies) {
      const notPassing = members & ~tally.passing[word]!;
      const knownToFail = notPassing & ~tally.undisclosed[word]!;
      tally.failing = includeUndisclosed ? knownToFail : notPassing;
      failTwice |= failOnce & tally.failing;
      failOnce |= tally.failing;
      failOnKnown |= knownToFail;
      if (tally.isEligibility) ineligible |= tally.failing;
      if (tally.isQuery) named = tally.passing[word]!;
    }
    products[word]! &= ~failOnce;
    count += countBits(products[word]!);
    hidden.undisclosed += countBits(failOnce & ~failOnKnown);
    hidden.ownedLookup += countBits(named & ineligible);
    for (const tally of tallies) tally.hides += countBits(tally.failing & ~failTwice);
  }

  for (const { name, hides } of tallies) hidden.byFilter[name] = hides;
  return { products, count, hidden };
}
