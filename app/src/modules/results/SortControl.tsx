import { SORTS, type Sort } from '@naranhi/core/lib/contract/products';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckRow } from '../../components/CheckRow';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { space } from '../../lib/theme';
import { useOnline } from '../../services/connectivity';
import { useServices } from '../../services/context';
import { useCriteria } from '../../services/criteria';

export function SortControl(): ReactElement {
  const { t } = useTranslation();
  const { criteria } = useServices();
  const current = useCriteria().sort;
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const label = t(`results.sort.${current}`);

  function choose(sort: Sort): void {
    setOpen(false);
    criteria.change({ sort });
  }

  return (
    <>
      <Touchable
        aria-label={t('results.sortedBy', { sort: label })}
        disabled={!online}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Text style={styles.label}>{label}</Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <Sheet visible={open} title={t('results.sortBy')} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={t('results.sortBy')}>
          {SORTS.map((sort) => (
            <CheckRow
              key={sort}
              role="radio"
              label={t(`results.sort.${sort}`)}
              selected={sort === current}
              onPress={() => choose(sort)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    marginLeft: 'auto',
  },
  label: { flexShrink: 1 },
});
