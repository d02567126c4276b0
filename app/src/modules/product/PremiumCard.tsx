import type { ProductDetail } from '@naranhi/core/lib/catalog';
import { totalPaid, type Price, type PriceRequest } from '@naranhi/core/lib/price';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { PersonSheet } from '../../components/PersonSheet';
import { PriceBlock } from '../../components/PriceBlock';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatPayment, formatPerson, formatWon } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { isOutsideEntry, nearestQuoted, personOf, type Person } from '../../lib/person';
import { quotedPeriods } from '../../lib/premiumTable';
import { makeStyles, radius, space, useLargeText } from '../../lib/theme';

interface PremiumCardProps {
  detail: ProductDetail;
  request: PriceRequest;
  price: Price;
  onChange: (change: PriceRequest) => void;
}

export function PremiumCard(props: PremiumCardProps): ReactElement {
  const { detail, request, price, onChange } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const inline = !useLargeText();
  const [asking, setAsking] = useState(false);
  const person = personOf(request);
  const periods = quotedPeriods(detail, request);
  const figure = <PriceBlock price={price} renewalType={detail.product.renewalType} size="large" />;

  return (
    <View>
      {person ? (
        <View testID="premium-card" style={styles.card}>
          <View style={inline && styles.whose}>
            <Text variant="caption" color="muted" style={inline && styles.fill}>
              {t('product.premium.of', { person: formatPerson(person, language) })}
            </Text>
            <Touchable
              aria-label={t('product.person.change')}
              onPress={() => setAsking(true)}
              style={[styles.change, inline && styles.tucked]}
            >
              <Text variant="caption" weight="semibold" color="accent">
                {t('product.person.changeShort')}
              </Text>
              <Icon name="chevron-down" size={16} color="accent" />
            </Touchable>
          </View>
          {figure}
          {price.monthlyPremiumKrw === null && isOutsideEntry(detail.product, person) && (
            <Text variant="caption" color="caution" style={styles.below}>
              {t('product.premium.outside')}
            </Text>
          )}
          <Outlook {...props} person={person} />
        </View>
      ) : (
        <View testID="premium-card" style={styles.card}>
          <Text variant="caption" color="muted">
            {t('product.premium.anyone')}
          </Text>
          {detail.premiums.length === 0 ? (
            figure
          ) : (
            <>
              <Text>{t('product.premium.needsPerson')}</Text>
              <Button
                variant="plain"
                size="small"
                label={t('product.person.choose')}
                onPress={() => setAsking(true)}
                style={styles.button}
              />
            </>
          )}
        </View>
      )}
      {periods.length > 1 && (
        <View
          role="radiogroup"
          aria-label={t('product.facts.paymentPeriods')}
          style={styles.periods}
        >
          <ChipRow>
            {periods.map((years) => (
              <Chip
                key={years}
                role="radio"
                label={formatPayment(years, language)}
                selected={years === price.paymentPeriodYears}
                onPress={() => onChange({ paymentPeriodYears: years })}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {asking && (
        <PersonSheet initial={request} onChange={onChange} onClose={() => setAsking(false)} />
      )}
    </View>
  );
}

/** What the premium adds up to, why that is unknown, or an age that has one. */
function Outlook({
  detail,
  person,
  price,
  onChange,
}: PremiumCardProps & { person: Person }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { renewalType, renewalCycleYears: count } = detail.product;

  if (price.monthlyPremiumKrw === null) {
    const quoted = nearestQuoted([detail], person);
    if (!quoted) return null;
    const label = t('product.person.showFor', { person: formatPerson(quoted, language) });
    return (
      <Button
        variant="plain"
        size="small"
        label={label}
        onPress={() => onChange(quoted)}
        style={styles.button}
      />
    );
  }
  if (renewalType === 'renewable') {
    return (
      <Text variant="caption" color="caution" style={styles.below}>
        {count === null ? t('product.premium.renews') : t('product.premium.renewsEvery', { count })}
      </Text>
    );
  }
  const total = totalPaid(detail.product, price, person.age);
  if (!total) return null;
  return (
    <View style={[styles.total, styles.below]}>
      <Text color="muted">{t('product.premium.total', { count: total.years })}</Text>
      <Text weight="semibold">{formatWon(total.amountKrw, language)}</Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: 2, padding: space.lg, borderRadius: radius.lg, backgroundColor: colors.fill },
  whose: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  change: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  tucked: { marginVertical: -space.md },
  below: { marginTop: space.sm },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  button: { marginTop: space.sm, backgroundColor: colors.background },
  periods: { marginTop: space.xs },
}));
