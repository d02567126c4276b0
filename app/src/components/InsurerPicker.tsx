import { MAX_LIST_LENGTH } from '@naranhi/core/lib/contract/fields';
import type { Meta } from '@naranhi/core/lib/contract/meta';
import { typedNames } from '@naranhi/core/lib/insurers';
import { fold } from '@naranhi/core/utils/text';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CriteriaForm } from '../lib/criteriaForm';
import { insurerLabel } from '../lib/format';
import { useLanguage } from '../lib/i18n';
import { space } from '../lib/theme';
import { toggle } from '../utils/toggle';
import { CheckRow } from './CheckRow';
import { ErrorState } from './ErrorState';
import { Bone, Skeleton } from './Skeleton';
import { Text } from './Text';
import { TextField } from './TextField';

interface InsurerPickerProps {
  control: Control<CriteriaForm>;
  meta: UseQueryResult<Meta>;
}

export function InsurerPicker({ control, meta }: InsurerPickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { value, onChange } = useController({ control, name: 'insurerIds' }).field;
  const [typed, setTyped] = useState('');

  if (!meta.data) {
    if (meta.isError) return <ErrorState onRetry={meta.refetch} />;
    return (
      <Skeleton>
        <Bone height={48} />
        <Bone width="50%" height={24} />
        <Bone width="40%" height={24} />
      </Skeleton>
    );
  }

  const wanted = fold(typed);
  const insurers = meta.data.insurers.filter(({ name }) =>
    typedNames(name).some((each) => each.includes(wanted)),
  );
  return (
    <View>
      <TextField
        hideLabel
        clearable
        icon="search"
        label={t('search.insurers.find')}
        placeholder={t('search.insurers.find')}
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        style={styles.find}
      />
      {wanted === '' && (
        <CheckRow
          role="checkbox"
          label={t('search.insurers.all')}
          selected={value.length === 0}
          onPress={() => onChange([])}
        />
      )}
      {insurers.map(({ id, name }) => (
        <CheckRow
          key={id}
          role="checkbox"
          label={insurerLabel(name, language)}
          selected={value.includes(id)}
          onPress={() => onChange(toggle(value, id).slice(0, MAX_LIST_LENGTH))}
        />
      ))}
      {wanted !== '' && insurers.length === 0 && (
        <Text color="muted" align="center" style={styles.none}>
          {t('search.insurers.noneFound')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  find: { marginBottom: space.sm },
  none: { paddingVertical: space.xl },
});
