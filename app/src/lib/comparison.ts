import type { CoverageItem, ProductDetail } from '@naranhi/core/lib/catalog';
import type { Language } from '@naranhi/core/lib/language';
import { choosePrice, type PriceRequest } from '@naranhi/core/lib/price';
import { coverageLabel, isCategory, type CoverageType } from '@naranhi/core/lib/taxonomy';
import { basisNotices, priceRows } from './comparisonPrices';
import { lineUpCoverages, type CoverageEntry } from './coverageLineUp';
import { formatRenewal, joinFacts } from './format';
import { translator } from './i18n';
import { personOf } from './person';
import { formatBenefit, productFacts } from './productFacts';

export const MAX_COMPARED = 3;
/** A cell lists this many benefits, and counts the rest. */
const BENEFITS_SHOWN = 2;

export interface Statement {
  text: string;
  caption?: string;
  /** It says that something is unknown, rather than what it is. */
  muted?: boolean;
}

export interface ComparisonRow {
  label: string;
  /** One cell for each product, in the order they were picked. */
  cells: Statement[][];
  isPremium?: boolean;
  /** For each product, the benefits that its cell sums up. */
  benefits?: CoverageItem[][];
}

export interface Comparison {
  rows: ComparisonRow[];
  /** Why the premiums are not like for like. */
  notices: string[];
}

function coverageCell(entry: CoverageEntry, label: string, language: Language): Statement[] {
  const t = translator(language);
  const rider = t('product.coverage.rider');
  switch (entry.kind) {
    case 'undisclosed':
      return [{ text: t('product.undisclosed'), muted: true }];
    case 'itemised':
      return [{ text: t('compare.seeSpecifics'), muted: true }];
    case 'within':
      return [
        {
          text: t('compare.within', { coverage: coverageLabel(entry.wider, language) }),
          caption: entry.optional ? rider : undefined,
        },
      ];
    case 'named':
      return [
        {
          text: t('compare.named'),
          caption: joinFacts([entry.optional && rider, t('compare.noOwnAmount')]),
        },
      ];
    case 'items': {
      const shown = entry.items.slice(0, BENEFITS_SHOWN).map((item) => ({
        text: formatBenefit(item, language) ?? t('product.coverage.noAmount'),
        caption: joinFacts([item.optional && rider, item.name !== label && item.name]),
      }));
      const count = entry.items.length - shown.length;
      return count > 0
        ? [...shown, { text: t('terms.moreCoverages', { count }), muted: true }]
        : shown;
    }
  }
}

function lineLabel(type: CoverageType | null, hasBenefits: boolean, language: Language): string {
  const t = translator(language);
  if (type === null) return t('compare.rows.otherBenefits');
  const category = coverageLabel(type, language);
  return isCategory(type) && hasBenefits ? t('compare.rows.categoryRest', { category }) : category;
}

function coverageRows(details: readonly ProductDetail[], language: Language): ComparisonRow[] {
  return lineUpCoverages(details).map(({ type, entries }) => {
    const benefits = entries.map((entry) => (entry.kind === 'items' ? entry.items : []));
    const hasBenefits = benefits.some((items) => items.length > 0);
    const koreanLabel = lineLabel(type, hasBenefits, 'ko');
    return {
      label: lineLabel(type, hasBenefits, language),
      cells: entries.map((entry) => coverageCell(entry, koreanLabel, language)),
      benefits: hasBenefits ? benefits : undefined,
    };
  });
}

function factRows(details: readonly ProductDetail[], language: Language): ComparisonRow[] {
  const t = translator(language);
  const facts = details.map(({ product }) => productFacts(product, language));
  const names = [
    'refund',
    'underwriting',
    'entryAge',
    'channels',
    'saleStatus',
    'source',
    'disclosedAt',
  ] as const;
  return names.map((name) => ({
    label: facts[0]?.[name].label ?? '',
    cells: facts.map(({ [name]: { value } }) => [
      { text: value ?? t('product.undisclosed'), muted: value === null },
    ]),
  }));
}

/** The products side by side for one person. Nothing in it says which is better. */
export function compareProducts(
  details: readonly ProductDetail[],
  request: PriceRequest,
  language: Language,
): Comparison {
  const person = personOf(request);
  const priced = details.map(({ product, premiums }) => ({
    product,
    price: choosePrice(product, premiums, request),
  }));
  const prices = person ? priceRows(priced, person, language) : [];
  const renewal: ComparisonRow = {
    label: translator(language)('product.facts.renewal'),
    cells: details.map(({ product }) => [
      { text: formatRenewal(product, language), muted: product.renewalType === null },
    ]),
  };
  return {
    rows: [
      ...prices.slice(0, 1),
      renewal,
      ...prices.slice(1),
      ...coverageRows(details, language),
      ...factRows(details, language),
    ],
    notices: person ? basisNotices(priced, language) : [],
  };
}

/** Equal amounts on different conditions differ too, so benefits are compared in full. */
export function rowDiffers({ cells, benefits }: ComparisonRow): boolean {
  const contents = cells.map((cell, index) =>
    JSON.stringify([
      cell,
      benefits?.[index]?.map((item) => [
        item.name,
        item.amountKrw,
        item.amountText,
        item.note,
        item.optional,
      ]),
    ]),
  );
  return new Set(contents).size > 1;
}
