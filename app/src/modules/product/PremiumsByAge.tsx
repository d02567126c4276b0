import { GENDERS, type ProductDetail } from '@naranhi/core/lib/catalog';
import type { Price } from '@naranhi/core/lib/price';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { formatBasis, joinFacts } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import type { Person } from '../../lib/person';
import { ageBands, premiumPoints, sameTerms } from '../../lib/premiumTable';
import { space } from '../../lib/theme';
import { AgeBandTable } from './AgeBandTable';
import { ChartLegend, PremiumChart } from './PremiumChart';
import { Section } from './Section';

interface PremiumsByAgeProps {
  detail: ProductDetail;
  person: Person | null;
  /** The price on show, whose payment period the other ages follow where they can. */
  price: Price;
}

export function PremiumsByAge({ detail, person, price }: PremiumsByAgeProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const period = price.paymentPeriodYears;
  const points = useMemo(() => premiumPoints(detail, period), [detail, period]);
  const stated = points.find((point) => sameTerms(point, price)) ?? points[0];
  if (!stated) return null;

  const severalAges = points.some((point) => point.age !== stated.age);
  const plotted = GENDERS.filter((gender) => points.some((point) => point.gender === gender));
  const columns = GENDERS.filter(
    (each) => plotted.includes(each) || detail.product.genders.includes(each),
  );
  const footnote = severalAges
    ? detail.product.renewalType === 'renewable' && t('product.ages.renewableNote')
    : t('product.ages.onlyOne', { age: stated.age });

  return (
    <Section
      title={t('product.ages.title')}
      aside={severalAges && <ChartLegend genders={plotted} />}
      note={joinFacts([t('product.ages.monthly'), formatBasis(stated, language)])}
    >
      {severalAges && <PremiumChart points={points} person={person} />}
      <AgeBandTable
        bands={ageBands(points)}
        genders={columns}
        terms={stated}
        ownAge={person?.age}
      />
      {footnote ? (
        <Text variant="caption" color="muted" style={styles.footnote}>
          {footnote}
        </Text>
      ) : null}
    </Section>
  );
}

const styles = StyleSheet.create({ footnote: { marginTop: space.xs } });
