import type { Product } from '@naranhi/core/lib/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useOpenPage } from '../../components/useOpenPage';
import { useRootNavigation } from '../../lib/routes';
import { space, useLargeText } from '../../lib/theme';
import { useServices } from '../../services/context';

export function ProductActions({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openPage = useOpenPage(useServices().device);
  const stacked = useLargeText();
  const { id: productId, policy } = product;
  const readable = policy.status === 'ready';

  const official = (
    <Button
      variant={readable ? 'secondary' : 'primary'}
      label={t('product.actions.official')}
      onPress={() => openPage(product.disclosureUrl)}
      style={styles.button}
    />
  );
  const read = (readable || product.policyDocUrl !== null) && (
    <Button
      variant="secondary"
      label={t('product.actions.policy')}
      onPress={() => navigation.navigate('Policy', { productId })}
      style={styles.button}
    />
  );
  const ask = (
    <Button
      variant={readable ? 'primary' : 'secondary'}
      label={t('product.actions.ask')}
      disabled={!readable}
      onPress={() => navigation.navigate('Questions', { productId })}
      style={styles.button}
    />
  );

  // The first two buttons always share a line. A third takes its own where the words are long.
  return (
    <View style={styles.group}>
      {policy.status !== 'ready' && (
        <Text variant="caption" color="muted">
          {t(`policy.problem.${policy.status}`)}
        </Text>
      )}
      <View style={[styles.group, !stacked && styles.wrapping]}>
        <View style={[styles.group, !stacked && styles.pair]}>
          {official}
          {read || ask}
        </View>
        {read && ask}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap' },
  pair: { flexDirection: 'row', flexGrow: 1, flexShrink: 1 },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
});
