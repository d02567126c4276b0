import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LargeHeader } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { MAX_COMPARED } from '../../lib/comparison';
import { useRootNavigation } from '../../lib/routes';
import { space } from '../../lib/theme';
import { useOnline } from '../../services/connectivity';
import { useSavedProducts } from '../../services/saved';
import { toggle } from '../../utils/toggle';
import { SavedRow } from './SavedRow';
import { useSavedChanges } from './useSavedChanges';

export function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const online = useOnline();
  const products = useSavedProducts();
  const { news, failed, retry } = useSavedChanges(products);
  const [ticked, setTicked] = useState<string[]>([]);
  const picked = ticked.filter((id) => products.some(({ productId }) => productId === id));

  if (products.length === 0) {
    return (
      <Screen>
        <LargeHeader title={t('saved.title')} />
        <EmptyState
          icon="bookmark"
          title={t('saved.empty.title')}
          message={t('saved.empty.message')}
          action={{
            label: t('saved.empty.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Search' }),
          }}
        />
      </Screen>
    );
  }

  const compare = picked.length > 0 && (
    <Button
      icon="columns-2"
      label={
        picked.length === 1 ? t('saved.pickAnother') : t('saved.compare', { count: picked.length })
      }
      disabled={picked.length === 1}
      onPress={() => navigation.navigate('Compare', { productIds: picked })}
    />
  );

  return (
    <Screen scroll={false} footer={compare}>
      {/* FlatList never recycles a row, so none inherits another's open swipe. */}
      <FlatList
        data={products}
        keyExtractor={(item) => item.productId}
        ListHeaderComponent={
          <View style={styles.header}>
            <LargeHeader
              title={t('saved.title')}
              subtitle={t(products.length > 1 ? 'saved.pickHint' : 'saved.oneMore')}
            />
            {!online && <OfflineBanner message={t('saved.offline')} />}
            {online && failed && (
              <Notice
                role="alert"
                message={t('saved.changes.unchecked')}
                action={{ label: t('common.retry'), onPress: retry }}
              />
            )}
          </View>
        }
        renderItem={({ item, index }) => {
          const isPicked = picked.includes(item.productId);
          return (
            <SavedRow
              saved={item}
              news={news[index]}
              picked={isPicked}
              canPick={isPicked || picked.length < MAX_COMPARED}
              onPick={() => setTicked(toggle(picked, item.productId))}
            />
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter, paddingBottom: space.xs },
});
