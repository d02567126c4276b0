import { CATEGORY_NAMES, SPECIFIC_NAMES, type CoverageNames } from './coverageNames';
import type { Language } from './language';

export type Category = keyof typeof CATEGORY_NAMES;
export type SpecificCoverage = keyof typeof SPECIFIC_NAMES;
export type CoverageType = Category | SpecificCoverage;

export const COVERAGE_NAMES: Record<CoverageType, CoverageNames> = {
  ...CATEGORY_NAMES,
  ...SPECIFIC_NAMES,
};

export const CATEGORIES = Object.keys(CATEGORY_NAMES) as Category[];
const SPECIFICS = Object.keys(SPECIFIC_NAMES) as SpecificCoverage[];

/** Every id in display order: each category, then its specific coverages. */
export const COVERAGE_TYPES: CoverageType[] = CATEGORIES.flatMap((category) => [
  category,
  ...specificsOf(category),
]);

/** Wider cover satisfies a narrower request, never the reverse. */
const WIDER: Partial<Record<CoverageType, SpecificCoverage[]>> = {
  'brainHeart.haemorrhage': ['brainHeart.stroke', 'brainHeart.cerebrovascular'],
  'brainHeart.stroke': ['brainHeart.cerebrovascular'],
  'brainHeart.heartAttack': ['brainHeart.ischaemic'],
};

export function isCategory(type: CoverageType): type is Category {
  return !type.includes('.');
}

export function categoryOf(type: CoverageType): Category {
  return type.split('.')[0] as Category;
}

export function specificsOf(category: Category): SpecificCoverage[] {
  return SPECIFICS.filter((type) => type.startsWith(category));
}

/** The ids of which a product needs one to match a request for `wanted`. */
export function typesSatisfying(wanted: CoverageType): CoverageType[] {
  return [wanted, ...(isCategory(wanted) ? specificsOf(wanted) : (WIDER[wanted] ?? []))];
}

export function coverageLabel(type: CoverageType, language: Language): string {
  return COVERAGE_NAMES[type][language];
}

export function shortCoverageLabel(type: CoverageType, language: Language): string {
  return (COVERAGE_NAMES[type].short ?? COVERAGE_NAMES[type])[language];
}
