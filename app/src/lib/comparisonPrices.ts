import type { Product } from '@naranhi/core/lib/catalog';
import type { Language } from '@naranhi/core/lib/language';
import { totalPaid, type Price } from '@naranhi/core/lib/price';
import type { ComparisonRow, Statement } from './comparison';
import {
  formatAmount,
  formatPayment,
  formatReference,
  formatTerm,
  formatWon,
  joinFacts,
} from './format';
import { translator } from './i18n';
import type { Person } from './person';

interface Priced {
  product: Product;
  price: Price;
}

const ASPECTS = ['sumInsured', 'term', 'payment', 'scope', 'renewal'] as const;

/** What a figure rests on, with null for each thing that is not disclosed. */
function basisOf(
  { product, price }: Priced,
  language: Language,
): Record<(typeof ASPECTS)[number], string | null> {
  const { sumInsuredKrw, sumInsuredText, term, scope } = price.basis;
  const payment = price.paymentPeriodYears ?? price.basis.payment;
  return {
    sumInsured: sumInsuredKrw === null ? sumInsuredText : formatAmount(sumInsuredKrw, language),
    term: term && formatTerm(term, language),
    payment: payment === null ? null : formatPayment(payment, language),
    scope,
    renewal: product.renewalType,
  };
}

/** Says how the figures on show differ in what they buy, and when that cannot be known. */
export function basisNotices(products: readonly Priced[], language: Language): string[] {
  const t = translator(language);
  const bases = products
    .filter(({ price }) => price.monthlyPremiumKrw !== null || price.reference)
    .map((priced) => basisOf(priced, language));
  if (bases.length < 2) return [];

  const differing = ASPECTS.filter(
    (aspect) => new Set(bases.flatMap((basis) => basis[aspect] ?? [])).size > 1,
  );
  const list = differing.map((aspect) => t(`compare.basis.${aspect}`)).join(', ');
  const incomplete = bases.some(
    ({ sumInsured, term, payment }) => !sumInsured || !term || !payment,
  );
  return [
    ...(list ? [t('compare.basis.differs', { list })] : []),
    ...(incomplete ? [t('compare.basis.unknown')] : []),
  ];
}

function premium({ product, price }: Priced, language: Language): Statement {
  const t = translator(language);
  const { monthlyPremiumKrw, reference, basis } = price;
  const qualifiers = [
    product.renewalType === 'renewable' && t('price.first'),
    basis.scope === 'mainContract' && t('price.mainContract'),
  ];
  if (monthlyPremiumKrw !== null) {
    return { text: formatWon(monthlyPremiumKrw, language), caption: joinFacts(qualifiers) };
  }
  const caption = reference ? joinFacts([formatReference(reference, language), ...qualifiers]) : '';
  return { text: t('price.notDisclosed'), caption, muted: true };
}

function total({ product, price }: Priced, person: Person, language: Language): Statement {
  const t = translator(language);
  const paid = totalPaid(product, price, person.age);
  if (paid) return { text: formatWon(paid.amountKrw, language) };
  return {
    text: t(product.renewalType === 'renewable' ? 'compare.totalVaries' : 'compare.totalUnknown'),
    muted: true,
  };
}

/** The premium first, then what it buys and what it adds up to. */
export function priceRows(
  products: readonly Priced[],
  person: Person,
  language: Language,
): ComparisonRow[] {
  const t = translator(language);
  const basisRow = (aspect: 'sumInsured' | 'term' | 'payment'): ComparisonRow => ({
    label: t(`compare.rows.${aspect}`),
    cells: products.map((priced) => {
      const text = basisOf(priced, language)[aspect];
      return [{ text: text ?? t('product.undisclosed'), muted: text === null }];
    }),
  });
  return [
    {
      label: t('compare.rows.premium'),
      isPremium: true,
      cells: products.map((priced) => [premium(priced, language)]),
    },
    basisRow('sumInsured'),
    basisRow('term'),
    basisRow('payment'),
    {
      label: t('compare.rows.total'),
      cells: products.map((priced) => [total(priced, person, language)]),
    },
  ];
}
