import type { Meta } from '@naranhi/core/lib/contract/meta';
import type { Language } from '@naranhi/core/lib/language';
import { shortCoverageLabel } from '@naranhi/core/lib/taxonomy';
import { NO_FILTERS, type Filters } from './criteria';
import { formatAmount, formatPayment } from './format';
import { translator } from './i18n';

export interface FilterChip {
  field: keyof Filters;
  label: string;
  /** The change that removes it. */
  without: Partial<Filters>;
}

type ListField = 'coverageTypes' | 'refundTypes' | 'underwritingTypes' | 'salesChannels';

/** 가온생명 외 2곳, or only how many while the names are not known. */
export function describeInsurers(
  ids: readonly string[],
  language: Language,
  insurers?: Meta['insurers'],
): string {
  const t = translator(language);
  const name = insurers?.find(({ id }) => ids.includes(id))?.name;
  if (!name) return t('search.insurers.count', { count: ids.length });
  return ids.length === 1 ? name : t('search.insurers.andOthers', { name, count: ids.length - 1 });
}

/** Each filter that is set, in words. */
export function filterChips(
  filters: Filters,
  language: Language,
  insurers?: Meta['insurers'],
): FilterChip[] {
  const t = translator(language);
  const { query, renewalType, paymentPeriodYears, maxPremiumKrw, insurerIds } = filters;
  const chips: FilterChip[] = [];

  function add(field: keyof Filters, label: string): void {
    chips.push({ field, label, without: { [field]: NO_FILTERS[field] } });
  }
  function addEach<F extends ListField>(
    field: F,
    label: (value: Filters[F][number]) => string,
  ): void {
    const values: Filters[F][number][] = filters[field];
    for (const value of values) {
      const without = { [field]: values.filter((each) => each !== value) };
      chips.push({ field, label: label(value), without });
    }
  }

  if (query) add('query', `“${query}”`);
  addEach('coverageTypes', (type) => shortCoverageLabel(type, language));
  if (renewalType !== 'any') add('renewalType', t(`terms.renewal.${renewalType}`));
  if (paymentPeriodYears) add('paymentPeriodYears', formatPayment(paymentPeriodYears, language));
  if (maxPremiumKrw) {
    add(
      'maxPremiumKrw',
      t('search.budget.upTo', { amount: formatAmount(maxPremiumKrw, language) }),
    );
  }
  if (insurerIds.length > 0) add('insurerIds', describeInsurers(insurerIds, language, insurers));
  addEach('refundTypes', (type) => t(`terms.refund.${type}`));
  addEach('underwritingTypes', (type) => t(`terms.underwriting.${type}`));
  addEach('salesChannels', (channel) => t(`terms.channel.${channel}`));
  if (filters.includeUndisclosed) add('includeUndisclosed', t('search.undisclosed.label'));
  return chips;
}
