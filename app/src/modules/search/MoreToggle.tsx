import { isCategory } from '@naranhi/core/lib/taxonomy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Filters } from '../../lib/criteria';
import { filterChips } from '../../lib/criteriaChips';
import { joinFacts } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { space } from '../../lib/theme';
import { useMeta } from '../../services/meta';

interface MoreToggleProps {
  filters: Filters;
  open: boolean;
  onChange: (open: boolean) => void;
}

/** Opens the further conditions, and names those that are set so that none filters unseen. */
export function MoreToggle({ filters, open, onChange }: MoreToggleProps): ReactElement {
  const { t } = useTranslation();
  const coverageTypes = filters.coverageTypes.filter((type) => !isCategory(type));
  const folded: Filters = { ...filters, coverageTypes, renewalType: 'any', query: '' };
  const summary = joinFacts([
    ...filterChips(folded, useLanguage(), useMeta().data?.insurers).map(({ label }) => label),
    filters.includeDiscontinued && t('search.discontinued'),
  ]);

  return (
    <Touchable aria-expanded={open} onPress={() => onChange(!open)} style={styles.row}>
      <View style={styles.words}>
        <Text weight="semibold">{t('search.more.title')}</Text>
        <Text variant="caption" color={summary ? 'accent' : 'muted'}>
          {summary || t('search.more.hint')}
        </Text>
      </View>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
});
