import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { LargeHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen, type ScreenScrollView } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { activeFilters, NO_FILTERS, toLookupQuery, toSearchQuery } from '../../lib/criteria';
import { isLookup, toForm } from '../../lib/criteriaForm';
import { useRootNavigation } from '../../lib/routes';
import { space } from '../../lib/theme';
import { useOnline } from '../../services/connectivity';
import { useCriteriaForm } from '../../services/criteriaForm';
import { useMeta } from '../../services/meta';
import { useMatchCount } from '../../services/search';
import { MainConditions } from './MainConditions';
import { MoreConditions } from './MoreConditions';
import { MoreToggle } from './MoreToggle';
import { WizardCard } from './WizardCard';

/** How much of the form stays in view above the conditions that were just opened. */
const CONTEXT_ABOVE = 140;

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const toast = useToast();
  const online = useOnline();
  const focused = useIsFocused();
  const animated = !useReducedMotion();
  const isSample = useMeta().data?.sources.some(({ source }) => source === 'sample');
  const scroll = useRef<ScreenScrollView>(null);
  const justOpened = useRef(false);
  const [moreOpen, setMoreOpen] = useState(false);

  const { form, draft, invalid, isInsuranceAge, share } = useCriteriaForm();
  const lookup = isLookup(draft);
  const query = lookup ? toLookupQuery(draft.query, draft.sort) : toSearchQuery(draft);
  const count = useMatchCount(focused && invalid.length === 0 ? query : null);
  const hasFilters = Object.keys(activeFilters(draft)).length > 0;

  function showResults(): void {
    if (!online) return;
    Keyboard.dismiss();
    share();
    navigation.navigate('Results', lookup ? { lookup: draft.query } : undefined);
  }

  function submit(): void {
    void form.handleSubmit(showResults, (errors) => {
      if (errors.age || errors.gender) scroll.current?.scrollTo({ y: 0, animated });
      else if (errors.maxPremiumKrw) openMore(true);
    })();
  }

  function openWizard(): void {
    share();
    navigation.navigate('Wizard');
  }

  function openMore(open: boolean): void {
    justOpened.current = open;
    setMoreOpen(open);
  }

  function scrollToMore(offsetY: number): void {
    if (!justOpened.current) return;
    justOpened.current = false;
    // Deferred until the taller content is mounted, or Android would clamp the offset.
    requestAnimationFrame(() => scroll.current?.scrollTo({ y: offsetY - CONTEXT_ABOVE, animated }));
  }

  function reset(): void {
    form.reset(toForm({ ...draft, ...NO_FILTERS }));
    const action = { label: t('common.undo'), onPress: () => form.reset(toForm(draft)) };
    toast({ message: t('search.wasReset'), action });
  }

  return (
    <Screen
      scrollRef={scroll}
      contentStyle={styles.content}
      header={
        !online && <OfflineBanner pinned message={t('search.offline')} style={styles.offline} />
      }
      footer={
        <Button
          label={count === undefined ? t('search.show') : t('search.showCount', { count })}
          disabled={!online}
          onPress={submit}
        />
      }
    >
      <LargeHeader
        title={t('search.title')}
        subtitle={t(isSample ? 'search.sampleSubtitle' : 'search.subtitle')}
        actions={
          hasFilters && (
            <IconButton
              icon="rotate-ccw"
              size={20}
              color="muted"
              label={t('search.reset')}
              onPress={reset}
            />
          )
        }
      />
      <WizardCard disabled={!online} onPress={openWizard} />
      <MainConditions
        control={form.control}
        isInsuranceAge={isInsuranceAge}
        isLookup={lookup}
        onSubmit={submit}
      />
      <MoreToggle filters={draft} open={moreOpen} onChange={openMore} />
      {moreOpen && (
        <View onLayout={({ nativeEvent }) => scrollToMore(nativeEvent.layout.y)}>
          <MoreConditions control={form.control} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.sm },
  offline: { marginHorizontal: space.gutter, marginTop: space.md },
});
