import { add, addAll, copySet, emptySet, type Bitset } from '../../utils/bitset';
import type { FilterName, SearchQuery } from '../contract/products';
import { categoryOf, typesSatisfying } from '../taxonomy';
import type { PremiumColumn } from './premiumColumn';
import { withAnyOf, type Facet, type SearchIndex } from './searchIndex';
import { matchQuery } from './textQuery';

export interface Filter {
  name: FilterName;
  passing: Bitset;
  /** The products that do not disclose the field. */
  undisclosed: Bitset | undefined;
}

function withinBudget(index: SearchIndex, premiums: PremiumColumn, budget: number): Bitset {
  const { products, amounts } = premiums;
  const found = emptySet(index.entries.length);
  for (let row = 0; row < amounts.length; row++) {
    if (amounts[row]! <= budget) add(found, products[row]!);
  }
  return found;
}

export function activeFilters(index: SearchIndex, query: SearchQuery): Filter[] {
  const { age, gender, coverageTypes, renewalType, maxPremiumKrw } = query;
  const premiums = index.premiumsFor(query);
  const filters: Filter[] = [];
  const filterBy = (name: FilterName, passing: Bitset, undisclosed?: Bitset): void => {
    filters.push({ name, passing, undisclosed });
  };
  const filterByFacet = (name: FilterName, facet: Facet, values: string[] = []): void => {
    if (values.length > 0) filterBy(name, withAnyOf(index, facet, values), facet.get(null));
  };

  // A quote for this very person outweighs the stated entry ages.
  if (age !== undefined)
    filterBy('age', addAll(copySet(premiums.disclosed), index.byEntryAge.get(age)));
  if (gender) filterByFacet('gender', index.byGender, [gender]);
  if (!query.includeDiscontinued) filterByFacet('saleStatus', index.bySaleStatus, ['onSale']);
  if (coverageTypes?.length) {
    filterBy(
      'coverageTypes',
      withAnyOf(index, index.byCoverage, coverageTypes.flatMap(typesSatisfying)),
      withAnyOf(index, index.byBareCategory, coverageTypes.map(categoryOf)),
    );
  }
  if (renewalType && renewalType !== 'any')
    filterByFacet('renewalType', index.byRenewal, [renewalType]);
  if (maxPremiumKrw !== undefined) {
    filterBy('maxPremiumKrw', withinBudget(index, premiums, maxPremiumKrw), premiums.undisclosed);
  }
  filterByFacet('insurerIds', index.byInsurer, query.insurerIds);
  filterByFacet('refundTypes', index.byRefund, query.refundTypes);
  filterByFacet('underwritingTypes', index.byUnderwriting, query.underwritingTypes);
  filterByFacet('salesChannels', index.byChannel, query.salesChannels);
  if (query.query) filterBy('query', matchQuery(index, query.query));
  return filters;
}
