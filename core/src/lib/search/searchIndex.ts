import { add, addAll, emptySet, groupPositions, type Bitset } from '../../utils/bitset';
import { compareCodeUnits } from '../../utils/text';
import { MAX_AGE, type Gender, type ProductSummary } from '../catalog';
import {
  categoryOf,
  COVERAGE_TYPES,
  isCategory,
  typesSatisfying,
  type CoverageType,
} from '../taxonomy';
import type { SearchEntry } from './entry';
import { sortedPositions, type FieldSort } from './order';
import { personKey } from './packedQuotes';
import { allocatePremiumColumn, buildPremiumColumns, type PremiumColumn } from './premiumColumn';
import { buildTextIndex, type TextIndex } from './textIndex';

/** For each value of a field, the products that have it. Null gathers the undisclosed. */
export type Facet<Value = string> = ReadonlyMap<Value | null, Bitset>;

/** A read-only index of one catalog. A product is known by its position in `entries`. */
export interface SearchIndex {
  /** In id order, so that a lower position also wins a tie. */
  entries: readonly SearchEntry[];
  all: Bitset;
  byEntryAge: Facet<number>;
  byGender: Facet;
  bySaleStatus: Facet;
  /** By requested coverage, the products that satisfy it. */
  byCoverage: Facet;
  /** By category, the products that name none of its specific coverages. */
  byBareCategory: Facet;
  byRenewal: Facet;
  byInsurer: Facet;
  byRefund: Facet;
  byUnderwriting: Facet;
  byChannel: Facet;
  text: TextIndex;
  orders: Record<FieldSort, Uint32Array>;
  premiumsFor(person: { age?: number; gender?: Gender }): PremiumColumn;
}

const AGES = Array.from({ length: MAX_AGE + 1 }, (_, age) => age);

/** An unknown bound excludes nobody. */
function entryAges({ minAge, maxAge }: ProductSummary): number[] {
  return AGES.slice(minAge ?? 0, (maxAge ?? MAX_AGE) + 1);
}

function bareCategories({ coverageTypes }: ProductSummary): CoverageType[] {
  const detailed = coverageTypes.filter((type) => !isCategory(type)).map(categoryOf);
  return coverageTypes.filter((type) => isCategory(type) && !detailed.includes(type));
}

function groupByRequestedCoverage(products: ProductSummary[]): Facet {
  const byDisclosedType = groupPositions(products, (product) => product.coverageTypes);
  const facet = new Map<string, Bitset>();
  for (const requestedType of COVERAGE_TYPES) {
    const matches = emptySet(products.length);
    for (const type of typesSatisfying(requestedType)) addAll(matches, byDisclosedType.get(type));
    facet.set(requestedType, matches);
  }
  return facet;
}

/** An operator's catalog and a download can assign different ids to one insurer; each selects both. */
function groupByInsurer(products: ProductSummary[]): Facet {
  const idsByName = new Map<string, Set<string>>();
  for (const { insurerName, insurerId } of products) {
    const ids = idsByName.get(insurerName) ?? new Set();
    idsByName.set(insurerName, ids.add(insurerId));
  }
  return groupPositions(products, (product) => idsByName.get(product.insurerName)!);
}

export function buildSearchIndex(unsorted: Iterable<SearchEntry>): SearchIndex {
  const entries = [...unsorted].sort((a, b) => compareCodeUnits(a.summary.id, b.summary.id));
  const products = entries.map((entry) => entry.summary);
  const all = emptySet(entries.length);
  entries.forEach((_, position) => add(all, position));
  const columns = buildPremiumColumns(entries, all);
  const emptyColumn = allocatePremiumColumn(all, 0);

  return {
    entries,
    all,
    byEntryAge: groupPositions(products, entryAges),
    byGender: groupPositions(products, (product) => product.genders),
    bySaleStatus: groupPositions(products, (product) => [product.saleStatus]),
    byCoverage: groupByRequestedCoverage(products),
    byBareCategory: groupPositions(products, bareCategories),
    byRenewal: groupPositions(products, (product) => [product.renewalType]),
    byInsurer: groupByInsurer(products),
    byRefund: groupPositions(products, (product) => [product.refundType]),
    byUnderwriting: groupPositions(products, (product) => [product.underwritingType]),
    byChannel: groupPositions(products, ({ salesChannels }) =>
      salesChannels.length > 0 ? salesChannels : [null],
    ),
    text: buildTextIndex(entries),
    orders: {
      insurerAsc: sortedPositions('insurerAsc', products),
      nameAsc: sortedPositions('nameAsc', products),
      disclosedDesc: sortedPositions('disclosedDesc', products),
    },
    premiumsFor({ age, gender }) {
      return gender && age !== undefined ? columns[personKey(gender, age)]! : emptyColumn;
    },
  };
}

/** A new set of the products that have any of `values`. */
export function withAnyOf(index: SearchIndex, facet: Facet, values: readonly string[]): Bitset {
  const found = emptySet(index.entries.length);
  for (const value of values) addAll(found, facet.get(value));
  return found;
}
