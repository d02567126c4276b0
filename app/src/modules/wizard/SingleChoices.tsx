import { GENDERS } from '@naranhi/core/lib/catalog';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceCard } from '../../components/ChoiceCard';
import { PAYMENT_PERIODS } from '../../lib/criteria';
import type { CriteriaForm } from '../../lib/criteriaForm';
import { formatPayment } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';

interface ChoicesProps {
  control: Control<CriteriaForm>;
}

export function GenderChoices({ control }: ChoicesProps): ReactElement[] {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'gender' }).field;
  return GENDERS.map((gender) => (
    <ChoiceCard
      key={gender}
      title={t(`terms.gender.${gender}`)}
      selected={value === gender}
      onPress={() => onChange(gender)}
    />
  ));
}

export function RenewalChoices({ control }: ChoicesProps): ReactElement[] {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'renewalType' }).field;
  return (['nonRenewable', 'renewable', 'any'] as const).map((type) => (
    <ChoiceCard
      key={type}
      title={type === 'any' ? t('wizard.renewal.both') : t(`terms.renewal.${type}`)}
      description={t(`wizard.renewal.${type}`)}
      selected={value === type}
      onPress={() => onChange(type)}
    />
  ));
}

export function PaymentChoices({ control, age }: ChoicesProps & { age: number }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { value, onChange } = useController({ control, name: 'paymentPeriodYears' }).field;
  return (
    <>
      <ChoiceCard
        title={t('wizard.payment.any')}
        description={t('wizard.payment.anyHint')}
        selected={value === null}
        onPress={() => onChange(null)}
      />
      {PAYMENT_PERIODS.map((years) => (
        <ChoiceCard
          key={years}
          title={formatPayment(years, language)}
          description={t('wizard.payment.until', { age: age + years, months: years * 12 })}
          selected={value === years}
          onPress={() => onChange(years)}
        />
      ))}
    </>
  );
}
