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

/** What was searched for comes first, then the main contract's cover. The rest is counted. */
function coverageLabels(
  product: ProductSummary,
  wanted: readonly CoverageType[],
  language: Language,
): string[] {
  const t = translator(language);
  const detailed: CoverageType[] = product.coverageTypes
    .filter((type) => !isCategory(type))
    .map(categoryOf);
  const held = COVERAGE_TYPES.filter(
    (type) => product.coverageTypes.includes(type) && !detailed.includes(type),
  );
  const isRider = (type: CoverageType): boolean => product.optionalCoverageTypes.includes(type);
  // One coverage is enough to show why a product answers a request, and a rider is the last resort.
  const sought = new Set(
    wanted.map((request) => {
      const answers = held.filter((type) => typesSatisfying(request).includes(type));
      return answers.find((type) => !isRider(type)) ?? answers[0];
    }),
  );
  const place = (type: CoverageType): number => (sought.has(type) ? 0 : 2) + Number(isRider(type));

  const types = held.sort((a, b) => place(a) - place(b));
  const named = types.filter((type, index) => index === 0 || sought.has(type) || !isRider(type));
  const labels = named.slice(0, MAX_COVERAGE_TAGS).map((type) => {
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
  if (refundType === 'lowSurrender' || refundType === 'maturity')
    add(t(`terms.refund.${refundType}`));
  if (underwritingType && underwritingType !== 'standard')
    add(t(`terms.underwriting.${underwritingType}`));
  for (const label of coverageLabels(product, wanted, language)) add(label);
  if (product.minAge === null || product.maxAge === null) add(t('terms.entryAgeUnknown'));
  return tags;
}
