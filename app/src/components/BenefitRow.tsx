import type { CoverageItem } from '@naranhi/core/lib/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../lib/i18n';
import { formatBenefit } from '../lib/productFacts';
import { makeStyles, space, useLargeText } from '../lib/theme';
import { Tag, TagRow } from './Tag';
import { Text } from './Text';

/** A longer amount is prose, and gets a line of its own. */
const MAX_INLINE_AMOUNT = 14;

interface BenefitRowProps {
  item: CoverageItem;
  /** For a list that mixes riders with the main contract. */
  markRider?: boolean;
}

/** One benefit in the source's own words: its name, what it pays and when. */
export function BenefitRow({ item, markRider }: BenefitRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const amount = formatBenefit(item, useLanguage());
  const prose = (amount ?? '').length > MAX_INLINE_AMOUNT;
  const stacked = useLargeText() || prose;

  return (
    <View testID="benefit" style={styles.row}>
      {markRider && item.optional && (
        <TagRow>
          <Tag label={t('product.coverage.rider')} />
        </TagRow>
      )}
      <View style={stacked ? styles.stack : styles.line}>
        <Text style={!stacked && styles.fill}>{item.name}</Text>
        {amount ? (
          <Text variant={prose ? 'caption' : 'body'} weight="semibold">
            {amount}
          </Text>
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
  fill: { flex: 1 },
}));
