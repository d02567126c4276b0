import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';
import type { CriteriaForm } from '../lib/criteriaForm';
import { TextField } from './TextField';

interface AgeFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  control: Control<CriteriaForm>;
  isInsuranceAge: boolean;
  large?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AgeField({ control, isInsuranceAge, ...rest }: AgeFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'age' });
  return (
    <TextField
      ref={ref}
      label={t(isInsuranceAge ? 'terms.insuranceAge' : 'terms.age')}
      suffix={t('search.age.unit')}
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      value={value}
      onChangeText={onChange}
      error={fieldState.invalid ? t('search.age.error') : undefined}
      {...rest}
    />
  );
}
