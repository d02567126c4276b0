import {
  FILTER_NAMES,
  type FilterName,
  type HiddenCounts,
} from '@naranhi/core/lib/contract/products';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { withoutFilter } from '../../lib/criteria';
import { space } from '../../lib/theme';
import { useServices } from '../../services/context';
import { useMeta } from '../../services/meta';

interface NoMatchesProps {
  hidden: HiddenCounts | undefined;
  isLookup: boolean;
  onEdit: () => void;
}

/** Names each filter that alone stands in the way, and lifts it in one tap. */
export function NoMatches({ hidden, isLookup, onEdit }: NoMatchesProps): ReactElement {
  const { t } = useTranslation();
  const { criteria } = useServices();
  const noCatalog = useMeta().data?.productCount === 0;
  const blockers = FILTER_NAMES.map((name) => ({
    name,
    count: hidden?.byFilter[name] ?? 0,
  })).filter(({ count }) => count > 0 && !isLookup);

  function advice(): string {
    if (noCatalog) return t('results.empty.noCatalog');
    if (isLookup) return t('results.empty.checkName');
    return t(blockers.length > 0 ? 'results.empty.loosenOne' : 'results.empty.loosenSeveral');
  }

  function lift(name: FilterName): void {
    const change = withoutFilter(name);
    if (change) criteria.change(change);
    else onEdit();
  }

  return (
    <EmptyState
      icon="search-x"
      title={t('results.empty.title')}
      message={advice()}
      action={{ label: t('results.empty.action'), onPress: onEdit }}
    >
      {blockers.length > 0 && (
        <View style={styles.options}>
          {blockers.map(({ name, count }) => (
            <ListRow
              key={name}
              title={t(`results.empty.without.${name}`)}
              value={t('results.empty.gives', { count })}
              onPress={() => lift(name)}
            />
          ))}
        </View>
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  options: { alignSelf: 'stretch', paddingHorizontal: space.gutter },
});
