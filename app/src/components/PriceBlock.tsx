import type { RenewalType } from '@naranhi/core/lib/catalog';
import type { Price } from '@naranhi/core/lib/price';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatBasis, formatReference, formatWon } from '../lib/format';
import { useLanguage } from '../lib/i18n';
import { Text } from './Text';

interface PriceBlockProps {
  price: Price;
  renewalType: RenewalType | null;
  /** No age and gender were given, so a missing premium is not an undisclosed one. */
  forNobody?: boolean;
  size?: 'regular' | 'large';
}

/** A premium with what it buys, or the plain fact that none is disclosed for this person. */
export function PriceBlock({
  price,
  renewalType,
  forNobody,
  size = 'regular',
}: PriceBlockProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { monthlyPremiumKrw, reference, withinBudget } = price;
  const large = size === 'large';

  return (
    <View>
      {monthlyPremiumKrw === null && !(forNobody && reference) && (
        <Text testID="premium" variant={large ? 'heading' : 'body'} weight="semibold" color="muted">
          {t('price.notDisclosed')}
        </Text>
      )}
      {monthlyPremiumKrw !== null && (
        <View style={styles.figure}>
          <Text color="muted">
            {t(renewalType === 'renewable' ? 'price.firstMonthly' : 'price.monthly')}{' '}
          </Text>
          <Text testID="premium" variant={large ? 'display' : 'title'}>
            {formatWon(monthlyPremiumKrw, language)}
          </Text>
        </View>
      )}
      {reference && (
        <Text variant="caption" color="muted">
          {formatReference(reference, language)}
        </Text>
      )}
      {(monthlyPremiumKrw !== null || reference) && (
        <Text variant="caption" color="muted">
          {formatBasis(price, language)}
        </Text>
      )}
      {withinBudget && (
        <Text variant="caption" weight="semibold">
          {t(
            withinBudget.paymentPeriodYears === null
              ? 'price.withinBudgetOtherwise'
              : 'price.withinBudget',
            {
              count: withinBudget.paymentPeriodYears ?? 0,
              amount: formatWon(withinBudget.monthlyPremiumKrw, language),
            },
          )}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
});
