import type { Gender } from '@naranhi/core/lib/catalog';
import type { Language } from '@naranhi/core/lib/language';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { formatBasis, formatPayment, formatWon, joinFacts } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { sameTerms, type AgeBand, type BandCell, type Terms } from '../../lib/premiumTable';
import { formatAges } from '../../lib/productFacts';
import { makeStyles, radius, space, useLargeText } from '../../lib/theme';

interface AgeBandTableProps {
  bands: readonly AgeBand[];
  genders: readonly Gender[];
  /** The terms stated above the table. A cell on other terms names its own. */
  terms: Terms;
  ownAge: number | undefined;
}

/** 7,600–8,680원. A narrow column may break it after the dash, never inside a figure. */
function formatRange({ lowKrw, highKrw }: BandCell, language: Language): string {
  const [low, high] = [formatWon(lowKrw, language), formatWon(highKrw, language)];
  return low === high ? low : `${low.replace(/\D$/, '')}–${high.replace(/^\D/, '')}`;
}

function formatOtherTerms(cell: BandCell, stated: Terms, language: Language): string {
  const years = cell.paymentPeriodYears;
  return years !== null && sameTerms(cell, { ...stated, paymentPeriodYears: years })
    ? formatPayment(years, language)
    : formatBasis(cell, language);
}

export function AgeBandTable({ bands, genders, terms, ownAge }: AgeBandTableProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const stacked = useLargeText();
  const align = stacked ? 'left' : 'right';

  return (
    <View role="table" aria-label={t('product.ages.title')}>
      {!stacked && (
        <View role="row" style={[styles.row, styles.inline]}>
          <Text role="columnheader" variant="caption" color="muted" style={styles.age}>
            {t('terms.age')}
          </Text>
          {genders.map((gender) => (
            <Text
              key={gender}
              role="columnheader"
              variant="caption"
              color="muted"
              align="right"
              style={styles.cell}
            >
              {t(`terms.gender.${gender}`)}
            </Text>
          ))}
        </View>
      )}
      {bands.map(({ fromAge, toAge, cells }) => {
        const own = ownAge !== undefined && ownAge >= fromAge && ownAge <= toAge;
        const weight = own ? 'semibold' : 'regular';
        return (
          <View
            key={fromAge}
            role="row"
            style={[styles.row, !stacked && styles.inline, own && styles.own]}
          >
            <Text
              role="rowheader"
              variant="caption"
              weight={stacked ? 'semibold' : weight}
              style={!stacked && styles.age}
            >
              {stacked && `${t('terms.age')} `}
              {formatAges(fromAge, toAge, language)}
            </Text>
            {genders.map((gender) => {
              const cell = cells[gender];
              const genderLabel = t(`terms.gender.${gender}`);
              const range = cell ? formatRange(cell, language) : t('product.ages.none');
              const otherTerms =
                cell && !sameTerms(cell, terms) && formatOtherTerms(cell, terms, language);
              return (
                // Native screen readers do not associate a cell with its column header.
                <View
                  key={gender}
                  accessible
                  role="cell"
                  aria-label={joinFacts([genderLabel, range, otherTerms])}
                  style={!stacked && styles.cell}
                >
                  <Text
                    variant="caption"
                    weight={weight}
                    color={cell ? 'ink' : 'muted'}
                    align={align}
                  >
                    {stacked && `${genderLabel} `}
                    {range}
                  </Text>
                  {otherTerms && (
                    <Text variant="caption" color="muted" align={align}>
                      {otherTerms}
                    </Text>
                  )}
                </View>
              );
            })}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { paddingHorizontal: space.sm, paddingVertical: 6, borderRadius: radius.sm },
  inline: { flexDirection: 'row', gap: space.xs },
  own: { backgroundColor: colors.accentFill },
  age: { width: '19%', minWidth: 55 },
  cell: { flex: 1 },
}));
