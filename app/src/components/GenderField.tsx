import { GENDERS, type Gender } from '@naranhi/core/lib/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Field } from './Field';
import { Segmented } from './Segmented';

interface GenderFieldProps {
  value: Gender | null;
  onChange: (gender: Gender) => void;
  invalid?: boolean;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

export function GenderField({
  value,
  onChange,
  invalid,
  hint,
  style,
}: GenderFieldProps): ReactElement {
  const { t } = useTranslation();
  const label = t('search.gender.label');
  const options = GENDERS.map((gender) => ({ value: gender, label: t(`terms.gender.${gender}`) }));
  return (
    <Field
      label={label}
      hint={hint}
      error={invalid ? t('search.gender.error') : undefined}
      style={style}
    >
      <Segmented label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
