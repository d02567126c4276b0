import type { ProductDetail } from '@naranhi/core/lib/catalog';
import type { Language } from '@naranhi/core/lib/language';
import { choosePrice, type Price } from '@naranhi/core/lib/price';
import { formatBasis, formatReference, formatWon } from './format';
import { translator } from './i18n';
import { sameTerms } from './premiumTable';
import type { SavedProduct } from './savedProduct';

function referenceChange(then: Price, now: Price, language: Language): string | null {
  const [before, figure] = [then, now].map(
    ({ reference }) => reference && formatReference(reference, language),
  );
  return figure && figure !== before
    ? translator(language)('saved.changes.reference', { figure })
    : null;
}

function premiumChange(then: Price, now: Price, language: Language): string | null {
  const t = translator(language);
  const [before, after] = [then.monthlyPremiumKrw, now.monthlyPremiumKrw];
  if (after === null) {
    return before === null ? referenceChange(then, now, language) : t('saved.changes.withdrawn');
  }

  const stated = { amount: formatWon(after, language), basis: formatBasis(now, language) };
  if (before === null) return t('saved.changes.disclosed', stated);
  // A figure for another sum or period has neither risen nor fallen.
  if (!sameTerms(then, now)) return t('saved.changes.rebased', stated);
  if (after === before) return null;
  const difference = formatWon(Math.abs(after - before), language);
  return t(after > before ? 'saved.changes.rose' : 'saved.changes.fell', { ...stated, difference });
}

/** A sentence for each thing that differs today, for the same person and payment period. */
export function changesSinceSaving(
  { snapshot, priceFor }: SavedProduct,
  { product, premiums }: ProductDetail,
  language: Language,
): string[] {
  const t = translator(language);
  const { paymentPeriodYears } = snapshot;
  const price = choosePrice(product, premiums, { ...priceFor, paymentPeriodYears });
  const saleChange =
    product.saleStatus === snapshot.saleStatus
      ? null
      : t(
          product.saleStatus === 'onSale' ? 'saved.changes.saleResumed' : 'saved.changes.saleEnded',
        );
  return [saleChange, premiumChange(snapshot, price, language)].filter((change) => change !== null);
}
