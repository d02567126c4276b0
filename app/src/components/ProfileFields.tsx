import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_AGE } from '@naranhi/core/lib/catalog';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ageOf, todayInKorea } from '../lib/age';
import { formatAge, formatNextRise } from '../lib/ageWording';
import { useLanguage } from '../lib/i18n';
import {
  BIRTH_FIELDS,
  profileFormSchema,
  toProfileForm,
  type BirthField,
  type Profile,
  type ProfileFormValues,
  type ProfileProblem,
} from '../lib/profile';
import { space, useLargeText } from '../lib/theme';
import { GenderField } from './GenderField';
import { Notice } from './Notice';
import { TextField } from './TextField';

type ProfileForm = UseFormReturn<ProfileFormValues, unknown, Profile>;

export function useProfileForm(profile: Profile): ProfileForm {
  return useForm({
    defaultValues: toProfileForm(profile),
    resolver: zodResolver(profileFormSchema),
  });
}

interface BirthInputProps {
  form: ProfileForm;
  name: BirthField;
  placeholder: string;
}

function BirthInput({ form, name, placeholder }: BirthInputProps): ReactElement {
  const { t } = useTranslation();
  const stacked = useLargeText();
  // The three make one date, so a change to one can settle another's error.
  const {
    field: { onChange, ...field },
    fieldState,
  } = useController({ control: form.control, name, rules: { deps: [...BIRTH_FIELDS] } });
  const problem = fieldState.error?.message as ProfileProblem | undefined;
  const last = todayInKorea(new Date()).getFullYear();
  const limits = { first: last - MAX_AGE, last, maxAge: MAX_AGE };
  return (
    <TextField
      {...field}
      label={t(`settings.profile.${name}`)}
      placeholder={placeholder}
      inputMode="numeric"
      returnKeyType="done"
      autoComplete="off"
      onChangeText={onChange}
      error={problem && t(`settings.profile.problems.${problem}`, limits)}
      style={!stacked && styles.half}
    />
  );
}

function AgePreview({ form }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const profile = profileFormSchema.safeParse(useWatch({ control: form.control })).data;
  const age = profile ? ageOf(profile, new Date()) : null;
  return (
    <Notice
      tone={age ? 'accent' : 'neutral'}
      icon="calendar"
      title={age ? formatAge(age, language) : undefined}
      message={formatNextRise(age, language) ?? t('settings.profile.addBirthday')}
    />
  );
}

/** Birth date and gender, all optional, with the age that they give. */
export function ProfileFields({ form }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation();
  const stacked = useLargeText();
  const { field: gender } = useController({ control: form.control, name: 'gender' });
  const pair = stacked ? styles.column : styles.row;
  return (
    <View style={styles.column}>
      <View style={pair}>
        <BirthInput
          form={form}
          name="birthYear"
          placeholder={t('settings.profile.yearPlaceholder')}
        />
        <GenderField
          value={gender.value}
          onChange={gender.onChange}
          style={!stacked && styles.half}
        />
      </View>
      <View style={pair}>
        <BirthInput form={form} name="birthMonth" placeholder="1–12" />
        <BirthInput form={form} name="birthDay" placeholder="1–31" />
      </View>
      <AgePreview form={form} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.lg },
  row: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
});
