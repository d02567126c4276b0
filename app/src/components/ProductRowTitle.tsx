import type { ProductSummary } from '@naranhi/core/lib/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { insurerLabel, joinFacts } from '../lib/format';
import { useLanguage } from '../lib/i18n';
import { space } from '../lib/theme';
import { Text } from './Text';

/** The insurer and product name of a list row, padded to clear the row's corner button. */
export function ProductRowTitle({ product }: { product: ProductSummary }): ReactElement {
  const { t } = useTranslation();
  const insurer = insurerLabel(product.insurerName, useLanguage());
  return (
    <View style={styles.title}>
      <Text variant="caption" color="muted">
        {joinFacts([insurer, product.source === 'sample' && t('terms.sample')])}
      </Text>
      <Text variant="subheading">{product.name}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ title: { gap: 2, paddingRight: space.xxl } });
