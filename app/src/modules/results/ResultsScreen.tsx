import { useCallback, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { toLookupQuery, toSearchQuery } from '../../lib/criteria';
import type { RootScreenProps } from '../../lib/routes';
import { space } from '../../lib/theme';
import { useOnline } from '../../services/connectivity';
import { useCriteria } from '../../services/criteria';
import { AdSlot } from './AdSlot';
import { ResultList } from './ResultList';

export function ResultsScreen({ navigation, route }: RootScreenProps<'Results'>): ReactElement {
  const { t } = useTranslation();
  const criteria = useCriteria();
  const online = useOnline();
  const lookup = route.params?.lookup;
  const query = lookup ? toLookupQuery(lookup, criteria.sort) : toSearchQuery(criteria);
  const edit = useCallback(() => navigation.popTo('Tabs', { screen: 'Search' }), [navigation]);

  // Criteria are never stored or put in a link, so a link can arrive here with nobody to search for.
  const nobody = query === null;
  useEffect(() => {
    if (nobody) edit();
  }, [nobody, edit]);

  return (
    <Screen
      scroll={false}
      header={
        <Header
          title={t(lookup ? 'results.lookup.title' : 'results.title')}
          actions={
            <IconButton icon="sliders-horizontal" label={t('results.edit')} onPress={edit} />
          }
        />
      }
    >
      {online ? <AdSlot /> : <OfflineBanner pinned style={styles.offline} />}
      {query && <ResultList query={query} isLookup={!!lookup} onEdit={edit} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  offline: { marginHorizontal: space.gutter, marginVertical: space.sm },
});
