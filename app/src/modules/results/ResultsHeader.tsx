import type { SearchQuery } from '@naranhi/core/lib/contract/products';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useRootNavigation } from '../../lib/routes';
import { makeStyles, space, TOUCH } from '../../lib/theme';
import { useServices } from '../../services/context';
import type { Results } from '../../services/search';
import { FilterChips } from './FilterChips';
import { Offer } from './Offer';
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
  const countLabel = count !== undefined && t('results.count', { count });
  useAnnouncement(countLabel);

  return (
    <View style={styles.header}>
      {isLookup ? (
        <Notice icon="search" message={t('results.lookup.message', { query: query.query ?? '' })} />
      ) : (
        <FilterChips onEdit={onEdit} />
      )}
      <View style={styles.bar}>
        <Text role="status" variant="heading">
          {countLabel}
        </Text>
        {count !== 0 && <SortControl />}
      </View>
      {hidden && hidden.ownedLookup > 0 && (
        <Offer
          message={t('results.owned.message', { count: hidden.ownedLookup })}
          action={t('results.owned.action')}
          onPress={() => navigation.push('Results', { lookup: query.query })}
        />
      )}
      {hidden && hidden.undisclosed > 0 && (
        <Offer
          message={t('results.undisclosed.message', { count: hidden.undisclosed })}
          action={t('results.undisclosed.action')}
          onPress={() => criteria.change({ includeUndisclosed: true })}
        />
      )}
      {byPremium && count !== undefined && count > 1 && (
        <Text variant="caption" color="caution" style={styles.caution}>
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
    alignContent: 'center',
    minHeight: TOUCH,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  caution: { marginTop: space.md },
}));
