import { GENDERS, type CoverageItem, type Product } from '@naranhi/core/lib/catalog';
import type { Language } from '@naranhi/core/lib/language';
import { formatAmount, formatDate, formatPayment, joinFacts } from './format';
import { REFUND_TERMS, UNDERWRITING_TERMS, type GlossaryTerm } from './glossary';
import { translator } from './i18n';

export interface ProductFact {
  label: string;
  /** Null when the disclosure does not say. */
  value: string | null;
  term?: GlossaryTerm;
}

type FactName =
  | 'renewal'
  | 'renewalCycle'
  | 'entryAge'
  | 'genders'
  | 'paymentPeriods'
  | 'refund'
  | 'underwriting'
  | 'channels'
  | 'code'
  | 'saleStatus'
  | 'priceIndex'
  | 'source'
  | 'disclosedAt'
  | 'updatedAt';

/** 30–39세, or 40세 for a single age. */
export function formatAges(from: number, to: number, language: Language): string {
  const t = translator(language);
  return from === to ? t('product.ages.age', { age: from }) : t('product.ages.band', { from, to });
}

/** The source's wording comes first: it holds conditions that a bare sum would drop. */
export function formatBenefit(item: CoverageItem, language: Language): string | null {
  return (
    item.amountText ?? (item.amountKrw === null ? null : formatAmount(item.amountKrw, language))
  );
}

function entryAges({ minAge, maxAge }: Product, language: Language): string | null {
  const t = translator(language);
  if (minAge !== null && maxAge !== null) return formatAges(minAge, maxAge, language);
  if (minAge !== null) return t('product.facts.fromAge', { age: minAge });
  return maxAge === null ? null : t('product.facts.toAge', { age: maxAge });
}

function listYears(years: readonly number[], language: Language): string | null {
  if (years.length === 0) return null;
  const list = [...years].sort((a, b) => a - b).join(', ');
  return translator(language)('product.facts.years', { list, count: Math.max(...years) });
}

/** Everything that a product states about itself, in words. */
export function productFacts(product: Product, language: Language): Record<FactName, ProductFact> {
  const t = translator(language);
  const { renewalType, renewalCycleYears, refundType, underwritingType, priceIndex } = product;
  const { payment } = product.basis;
  const known = (facts: Parameters<typeof joinFacts>[0]): string | null => joinFacts(facts) || null;

  return {
    renewal: {
      label: t('product.facts.renewal'),
      value: renewalType && t(`terms.renewal.${renewalType}`),
      term: renewalType ?? 'renewable',
    },
    renewalCycle: {
      label: t('product.facts.renewalCycle'),
      value: renewalCycleYears === null ? null : listYears([renewalCycleYears], language),
    },
    entryAge: {
      label: t('product.facts.entryAge'),
      value: entryAges(product, language),
      term: 'insuranceAge',
    },
    genders: {
      label: t('product.facts.genders'),
      value: known(
        GENDERS.map((each) => product.genders.includes(each) && t(`terms.gender.${each}`)),
      ),
    },
    paymentPeriods: {
      label: t('product.facts.paymentPeriods'),
      value: known([
        listYears(product.paymentPeriods, language),
        payment && formatPayment(payment, language),
      ]),
      term: 'paymentPeriod',
    },
    refund: {
      label: t('product.facts.refund'),
      value: refundType && t(`terms.refund.${refundType}`),
      term: REFUND_TERMS[refundType ?? 'standard'],
    },
    underwriting: {
      label: t('product.facts.underwriting'),
      value: underwritingType && t(`terms.underwriting.${underwritingType}`),
      term: UNDERWRITING_TERMS[underwritingType ?? 'standard'],
    },
    channels: {
      label: t('product.facts.channels'),
      value: known(product.salesChannels.map((channel) => t(`terms.channel.${channel}`))),
    },
    code: { label: t('product.facts.code'), value: product.productCode },
    saleStatus: {
      label: t('product.facts.saleStatus'),
      value: t(`terms.saleStatus.${product.saleStatus}`),
    },
    priceIndex: {
      label: t('product.facts.priceIndex'),
      value: known(
        GENDERS.map(
          (each) =>
            priceIndex?.[each] != null && `${t(`terms.gender.${each}`)} ${priceIndex[each]}`,
        ),
      ),
      term: 'priceIndex',
    },
    source: { label: t('product.source.name'), value: t(`terms.source.${product.source}`) },
    disclosedAt: {
      label: t('product.source.date'),
      value: product.disclosedAt && formatDate(product.disclosedAt, language),
    },
    updatedAt: {
      label: t('product.source.updated'),
      value: formatDate(product.updatedAt, language),
    },
  };
}
