import type {
  Gender,
  RefundType,
  RenewalType,
  SalesChannel,
  UnderwritingType,
} from '@naranhi/core/lib/catalog';
import type { FilterName, SearchQuery, Sort } from '@naranhi/core/lib/contract/products';
import {
  categoryOf,
  COVERAGE_TYPES,
  isCategory,
  type Category,
  type CoverageType,
} from '@naranhi/core/lib/taxonomy';
import { toggle } from '../utils/toggle';

/** The conditions that the form, the wizard and the results share. */
export interface Criteria {
  age: number | null;
  gender: Gender | null;
  /** Holds a category or some of its specific coverages, never both. */
  coverageTypes: CoverageType[];
  renewalType: RenewalType | 'any';
  paymentPeriodYears: number | null;
  maxPremiumKrw: number | null;
  insurerIds: string[];
  refundTypes: RefundType[];
  underwritingTypes: UnderwritingType[];
  salesChannels: SalesChannel[];
  query: string;
  includeDiscontinued: boolean;
  includeUndisclosed: boolean;
  sort: Sort;
}

export type Filters = Omit<Criteria, 'age' | 'gender' | 'sort'>;

export const NO_FILTERS: Filters = {
  coverageTypes: [],
  renewalType: 'any',
  paymentPeriodYears: null,
  maxPremiumKrw: null,
  insurerIds: [],
  refundTypes: [],
  underwritingTypes: [],
  salesChannels: [],
  query: '',
  includeDiscontinued: false,
  includeUndisclosed: false,
};

export const NO_CRITERIA: Criteria = { ...NO_FILTERS, age: null, gender: null, sort: 'insurerAsc' };

export const PAYMENT_PERIODS = [5, 10, 15, 20, 30];

/** The request for a person's criteria. Null until their age and gender are known. */
export function toSearchQuery({ age, gender, sort, ...filters }: Criteria): SearchQuery | null {
  if (age === null || gender === null) return null;
  return { age, gender, ...activeFilters(filters), sort };
}

/** The request for every product of a name, whatever its entry ages or sale status. */
export function toLookupQuery(name: string, sort: Sort): SearchQuery {
  return { query: name, includeDiscontinued: true, sort };
}

/** The filters that have been set. */
export function activeFilters(filters: Filters): SearchQuery {
  const names = (Object.keys(NO_FILTERS) as (keyof Filters)[]).filter((name) => {
    const value = filters[name];
    return Array.isArray(value) ? value.length > 0 : value !== NO_FILTERS[name];
  });
  return Object.fromEntries(names.map((name) => [name, filters[name]]));
}

/** The change that lifts one filter. Null for age and gender, which every search needs. */
export function withoutFilter(name: FilterName): Partial<Filters> | null {
  if (name === 'age' || name === 'gender') return null;
  return name === 'saleStatus' ? { includeDiscontinued: true } : { [name]: NO_FILTERS[name] };
}

export function chosenCategories(types: readonly CoverageType[]): Category[] {
  return [...new Set(types.map(categoryOf))];
}

/** Specific picks replace their category, which returns when the last of them is dropped. */
export function toggleCoverage(types: readonly CoverageType[], type: CoverageType): CoverageType[] {
  const category = categoryOf(type);
  const own = types.filter((each) => categoryOf(each) === category);
  const others = types.filter((each) => categoryOf(each) !== category);
  if (isCategory(type) && own.length > 0) return others;

  const specifics = toggle(own, type).filter((each) => !isCategory(each));
  const chosen = [...others, ...(specifics.length > 0 ? specifics : [category])];
  return COVERAGE_TYPES.filter((each) => chosen.includes(each));
}
