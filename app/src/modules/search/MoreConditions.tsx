import { REFUND_TYPES, SALES_CHANNELS, UNDERWRITING_TYPES } from '@naranhi/core/lib/catalog';
import { shortCoverageLabel, specificsOf } from '@naranhi/core/lib/taxonomy';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BudgetField } from '../../components/BudgetField';
import { SwitchRow } from '../../components/SwitchRow';
import { chosenCategories, PAYMENT_PERIODS, toggleCoverage } from '../../lib/criteria';
import type { CriteriaForm } from '../../lib/criteriaForm';
import { formatPayment } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { space } from '../../lib/theme';
import { toggle } from '../../utils/toggle';
import { ChipField } from './ChipField';
import { InsurerField } from './InsurerField';

export function MoreConditions({ control }: { control: Control<CriteriaForm> }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const coverage = useController({ control, name: 'coverageTypes' }).field;
  const payment = useController({ control, name: 'paymentPeriodYears' }).field;
  const refund = useController({ control, name: 'refundTypes' }).field;
  const underwriting = useController({ control, name: 'underwritingTypes' }).field;
  const channel = useController({ control, name: 'salesChannels' }).field;
  const discontinued = useController({ control, name: 'includeDiscontinued' }).field;
  const undisclosed = useController({ control, name: 'includeUndisclosed' }).field;

  return (
    <View style={styles.fields}>
      {chosenCategories(coverage.value).map((category) => (
        <ChipField
          key={category}
          label={t('search.specifics', { category: shortCoverageLabel(category, language) })}
          options={specificsOf(category)}
          optionLabel={(type) => shortCoverageLabel(type, language)}
          chosen={coverage.value}
          onToggle={(type) => coverage.onChange(toggleCoverage(coverage.value, type))}
        />
      ))}
      <InsurerField control={control} />
      <ChipField
        label={t('search.payment.label')}
        hint={t('search.payment.hint')}
        options={PAYMENT_PERIODS}
        optionLabel={(years) => formatPayment(years, language)}
        chosen={[payment.value]}
        onToggle={(years) => payment.onChange(years === payment.value ? null : years)}
      />
      <BudgetField control={control} />
      <ChipField
        label={t('search.refund.label')}
        hint={t('search.refund.hint')}
        options={REFUND_TYPES}
        optionLabel={(type) => t(`terms.refund.${type}`)}
        chosen={refund.value}
        onToggle={(type) => refund.onChange(toggle(refund.value, type))}
      />
      <ChipField
        label={t('search.underwriting.label')}
        hint={t('search.underwriting.hint')}
        options={UNDERWRITING_TYPES}
        optionLabel={(type) => t(`terms.underwriting.${type}`)}
        chosen={underwriting.value}
        onToggle={(type) => underwriting.onChange(toggle(underwriting.value, type))}
      />
      <ChipField
        label={t('search.channel')}
        options={SALES_CHANNELS}
        optionLabel={(type) => t(`terms.channel.${type}`)}
        chosen={channel.value}
        onToggle={(type) => channel.onChange(toggle(channel.value, type))}
      />
      <View>
        <SwitchRow
          label={t('search.discontinued')}
          value={discontinued.value}
          onChange={discontinued.onChange}
        />
        <SwitchRow
          label={t('search.undisclosed.label')}
          description={t('search.undisclosed.hint')}
          value={undisclosed.value}
          onChange={undisclosed.onChange}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.gutter, paddingTop: space.xs } });
