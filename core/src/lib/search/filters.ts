import { add, addAll, copySet, emptySet, type Bitset } from '../../utils/bitset';
import type { FilterName, SearchQuery } from '../contract/products';
import { categoryOf } from '../taxonomy';
import type { PremiumColumn } from './premiumColumn';
import { withAnyOf, type Facet, type SearchIndex } from './searchIndex';
import { matchQuery } from './textQuery';

export interface Filter {
  name: FilterName;
  passing: Bitset;
  /** The products that do not disclose the field. */
  undisclosed?: Bitset;
}

function findWithinBudget(index: SearchIndex, premiums: PremiumColumn, budget: number): Bitset {
  const { products, amounts } = premiums;
  const rowCount = amounts.length;
  const matches = emptySet(index.entries.length);
  for (let row = 0; row < rowCount; row++) {
    if (amounts[row]! <= budget) add(matches, products[row]!);
  }
  return matches;
}

export function buildFilters(index: SearchIndex, query: SearchQuery): Filter[] {
  const { age, gender, coverageTypes, renewalType, maxPremiumKrw } = query;
  const premiums = index.premiumsFor(query);
  const filters: Filter[] = [];

  const facetSelections: [name: FilterName, facet: Facet, values: string[] | undefined][] = [
    ['gender', index.byGender, gender ? [gender] : []],
    ['saleStatus', index.bySaleStatus, query.includeDiscontinued ? [] : ['onSale']],
    ['renewalType', index.byRenewal, renewalType && renewalType !== 'any' ? [renewalType] : []],
    ['insurerIds', index.byInsurer, query.insurerIds],
    ['refundTypes', index.byRefund, query.refundTypes],
    ['underwritingTypes', index.byUnderwriting, query.underwritingTypes],
    ['salesChannels', index.byChannel, query.salesChannels],
  ];
  for (const [name, facet, values] of facetSelections) {
    if (!values?.length) continue;
    filters.push({ name, passing: withAnyOf(index, facet, values), undisclosed: facet.get(null) });
  }

  if (age !== undefined) {
    // A quote for this age and gender overrides the stated entry ages.
    const passing = addAll(copySet(premiums.disclosed), index.byEntryAge.get(age));
    filters.push({ name: 'age', passing });
  }
  if (coverageTypes?.length) {
    filters.push({
      name: 'coverageTypes',
      passing: withAnyOf(index, index.byCoverage, coverageTypes),
      undisclosed: withAnyOf(index, index.byBareCategory, coverageTypes.map(categoryOf)),
    });
  }
  if (maxPremiumKrw !== undefined) {
    const passing = findWithinBudget(index, premiums, maxPremiumKrw);
    filters.push({ name: 'maxPremiumKrw', passing, undisclosed: premiums.undisclosed });
  }
  if (query.query) filters.push({ name: 'query', passing: matchQuery(index, query.query) });
  return filters;
}
