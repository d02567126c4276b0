import type { SearchQuery } from '@naranhi/core/lib/contract/products';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useRootNavigation } from '../../lib/routes';
import { makeStyles, space } from '../../lib/theme';
import { useServices } from '../../services/context';
import type { Results } from '../../services/search';
import { FilterChips } from './FilterChips';
import { SortControl } from './SortControl';

interface ResultsHeaderProps extends Pick<Results, 'count' | 'hidden'> {
  query: SearchQuery;
  isLookup: boolean;
  onEdit: () => void;
}

/** What was asked for, how many match, and what was left out and why. */
export function ResultsHeader({
  query,
  isLookup,
  count,
  hidden,
  onEdit,
}: ResultsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const styles = useStyles();
  const { criteria } = useServices();
  const byPremium = query.sort === 'premiumAsc' || query.sort === 'premiumDesc';

  return (
    <View style={styles.header}>
      {isLookup ? (
        <Notice icon="search" message={t('results.lookup.message', { query: query.query ?? '' })} />
      ) : (
        <FilterChips onEdit={onEdit} />
      )}
      <View style={styles.bar}>
        <Text role="status" variant="heading">
          {count !== undefined && t('results.count', { count })}
        </Text>
        <SortControl />
      </View>
      {hidden && hidden.ownedLookup > 0 && (
        <Notice
          icon="search"
          message={t('results.owned.message', { count: hidden.ownedLookup })}
          action={{
            label: t('results.owned.action'),
            onPress: () => navigation.push('Results', { lookup: query.query }),
          }}
          style={styles.notice}
        />
      )}
      {hidden && hidden.undisclosed > 0 && (
        <Notice
          icon="eye-off"
          message={t('results.undisclosed.message', { count: hidden.undisclosed })}
          action={{
            label: t('results.undisclosed.action'),
            onPress: () => criteria.change({ includeUndisclosed: true }),
          }}
          style={styles.notice}
        />
      )}
      {byPremium && count !== undefined && count > 1 && (
        <Text variant="caption" color="caution" style={styles.notice}>
          {t('results.basesDiffer')}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  header: { paddingHorizontal: space.gutter, paddingTop: space.sm },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  notice: { marginTop: space.md },
}));
