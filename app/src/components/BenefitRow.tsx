import type { CoverageItem } from '@naranhi/core/lib/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../lib/i18n';
import { formatBenefit } from '../lib/productFacts';
import { makeStyles, space, useLargeText } from '../lib/theme';
import { Tag } from './Tag';
import { Text } from './Text';

/** A longer amount is prose, and gets a line of its own. */
const MAX_INLINE_AMOUNT = 14;

/** One benefit in the source's own words: its name, what it pays and when. */
export function BenefitRow({ item }: { item: CoverageItem }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const amount = formatBenefit(item, useLanguage());
  const stacked = useLargeText() || (amount ?? '').length > MAX_INLINE_AMOUNT;

  return (
    <View testID="benefit" style={styles.row}>
      <View style={stacked ? styles.stack : styles.line}>
        <View style={[styles.name, !stacked && styles.fill]}>
          <Text style={styles.shrink}>{item.name}</Text>
          {item.optional && <Tag label={t('product.coverage.rider')} />}
        </View>
        {amount ? (
          <Text weight="semibold">{amount}</Text>
        ) : (
          <Text color="muted">{t('product.coverage.noAmount')}</Text>
        )}
      </View>
      {item.note ? (
        <Text variant="caption" color="muted">
          {item.note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { gap: 2, paddingVertical: space.md, borderBottomWidth: 1, borderBottomColor: colors.line },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  stack: { gap: 2 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
}));
