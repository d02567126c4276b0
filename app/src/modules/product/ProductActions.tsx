import type { Product } from '@naranhi/core/lib/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useOpenPage } from '../../components/useOpenPage';
import { useLanguage } from '../../lib/i18n';
import { useRootNavigation } from '../../lib/routes';
import { space, useLargeText, useTextScale } from '../../lib/theme';
import { useServices } from '../../services/context';

/** The window width at which all three labels fit on one row, at a text scale of 1. */
const SINGLE_ROW_WIDTH = { ko: 320, en: 600 };

export function ProductActions({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openPage = useOpenPage(useServices().device);
  const isStacked = useLargeText();
  const fitsSingleRow =
    useWindowDimensions().width >= SINGLE_ROW_WIDTH[useLanguage()] * useTextScale();
  const { id: productId, policy } = product;
  const isReadable = policy.status === 'ready';
  const hasDocument = isReadable || product.policyDocUrl !== null;
  const isAskInline = !hasDocument || fitsSingleRow;

  const askButton = (
    <Button
      variant={isReadable ? 'primary' : 'secondary'}
      label={t('product.actions.ask')}
      disabled={!isReadable}
      onPress={() => navigation.navigate('Questions', { productId })}
      style={isAskInline && styles.button}
    />
  );

  return (
    <View style={styles.group}>
      {policy.status !== 'ready' && (
        <Text variant="caption" color="muted">
          {t(`policy.problem.${policy.status}`)}
        </Text>
      )}
      <View style={[styles.group, !isStacked && styles.row]}>
        <Button
          variant={isReadable ? 'secondary' : 'primary'}
          label={t('product.actions.official')}
          onPress={() => openPage(product.disclosureUrl)}
          style={styles.button}
        />
        {hasDocument && (
          <Button
            variant="secondary"
            label={t('product.actions.policy')}
            onPress={() => navigation.navigate('Policy', { productId })}
            style={styles.button}
          />
        )}
        {isAskInline && askButton}
      </View>
      {!isAskInline && askButton}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  row: { flexDirection: 'row' },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
});
