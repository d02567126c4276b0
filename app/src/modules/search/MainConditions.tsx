import { RENEWAL_TYPES } from '@naranhi/core/lib/catalog';
import { MAX_QUERY_LENGTH } from '@naranhi/core/lib/contract/products';
import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AgeField } from '../../components/AgeField';
import { Field } from '../../components/Field';
import { GenderField } from '../../components/GenderField';
import { Segmented } from '../../components/Segmented';
import { TextField } from '../../components/TextField';
import type { CriteriaForm } from '../../lib/criteriaForm';
import { space, useLargeText } from '../../lib/theme';
import { CoverageTiles } from './CoverageTiles';

interface MainConditionsProps {
  control: Control<CriteriaForm>;
  isInsuranceAge: boolean;
  isLookup: boolean;
  onSubmit: () => void;
}

export function MainConditions({
  control,
  isInsuranceAge,
  isLookup,
  onSubmit,
}: MainConditionsProps): ReactElement {
  const { t } = useTranslation();
  const inline = !useLargeText();
  const renewals = [
    { value: 'any', label: t('search.renewal.any') },
    ...RENEWAL_TYPES.map((value) => ({ value, label: t(`terms.renewal.${value}`) })),
  ];

  return (
    <View style={styles.fields}>
      <View style={[styles.person, inline && styles.inline]}>
        <AgeField control={control} isInsuranceAge={isInsuranceAge} style={inline && styles.half} />
        <Controller
          control={control}
          name="gender"
          render={({ field, fieldState }) => (
            <GenderField
              value={field.value}
              onChange={field.onChange}
              invalid={fieldState.invalid}
              style={inline && styles.half}
            />
          )}
        />
      </View>
      <CoverageTiles control={control} />
      <Controller
        control={control}
        name="renewalType"
        render={({ field }) => (
          <Field label={t('search.renewal.label')}>
            <Segmented
              label={t('search.renewal.label')}
              options={renewals}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="query"
        render={({ field, fieldState: { invalid } }) => (
          <TextField
            ref={field.ref}
            hideLabel
            clearable
            icon="search"
            label={t('search.query.label')}
            placeholder={t('search.query.placeholder')}
            hint={isLookup ? t('search.lookupHint') : undefined}
            error={invalid ? t('common.tooLong', { max: MAX_QUERY_LENGTH }) : undefined}
            maxCharacters={invalid ? MAX_QUERY_LENGTH : undefined}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={onSubmit}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.lg, marginTop: space.lg },
  person: { gap: space.md },
  inline: { flexDirection: 'row' },
  half: { flex: 1 },
});
