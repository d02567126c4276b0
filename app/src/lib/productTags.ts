import type { ProductSummary } from '@naranhi/core/lib/catalog';
import type { Language } from '@naranhi/core/lib/language';
import {
  categoryOf,
  COVERAGE_TYPES,
  isCategory,
  shortCoverageLabel,
  typesSatisfying,
  type CoverageType,
} from '@naranhi/core/lib/taxonomy';
import { formatRenewal } from './format';
import { translator } from './i18n';

const MAX_COVERAGE_TAGS = 3;

export interface ProductTag {
  label: string;
  tone: 'neutral' | 'caution' | 'danger';
}

/** What was searched for comes first, then the main contract's cover, then riders. */
function coverageLabels(
  product: ProductSummary,
  wanted: readonly CoverageType[],
  language: Language,
): string[] {
  const t = translator(language);
  const held = COVERAGE_TYPES.filter((type) => product.coverageTypes.includes(type));
  const detailed = new Set<CoverageType>(held.filter((type) => !isCategory(type)).map(categoryOf));
  const sought = new Set(wanted.flatMap(typesSatisfying));
  const isRider = (type: CoverageType): boolean => product.optionalCoverageTypes.includes(type);
  const place = (type: CoverageType): number => (sought.has(type) ? 0 : 2) + Number(isRider(type));

  const types = held.filter((type) => !detailed.has(type)).sort((a, b) => place(a) - place(b));
  const labels = types.slice(0, MAX_COVERAGE_TAGS).map((type) => {
    const coverage = shortCoverageLabel(type, language);
    return isRider(type) ? t('terms.rider', { coverage }) : coverage;
  });
  const count = types.length - labels.length;
  return count > 0 ? [...labels, t('terms.moreCoverages', { count })] : labels;
}

/** The facts that a list row shows under its price. */
export function productTags(
  product: ProductSummary,
  wanted: readonly CoverageType[],
  language: Language,
): ProductTag[] {
  const t = translator(language);
  const { refundType, underwritingType } = product;
  const renewal = formatRenewal(product, language);
  const tags: ProductTag[] = [];
  const add = (label: string, tone: ProductTag['tone'] = 'neutral'): number =>
    tags.push({ label, tone });

  if (product.saleStatus === 'discontinued') add(t('terms.saleStatus.discontinued'), 'danger');
  if (product.renewalType === 'renewable') add(t('terms.mayRise', { renewal }), 'caution');
  else add(renewal);
  for (const label of coverageLabels(product, wanted, language)) add(label);
  if (refundType === 'lowSurrender' || refundType === 'maturity')
    add(t(`terms.refund.${refundType}`));
  if (underwritingType && underwritingType !== 'standard')
    add(t(`terms.underwriting.${underwritingType}`));
  if (product.minAge === null || product.maxAge === null) add(t('terms.entryAgeUnknown'));
  return tags;
}
