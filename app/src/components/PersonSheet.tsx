import { zodResolver } from '@hookform/resolvers/zod';
import type { PriceRequest } from '@naranhi/core/lib/price';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { personFormSchema, type Person } from '../lib/person';
import { Button } from './Button';
import { GenderField } from './GenderField';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface PersonSheetProps {
  initial: PriceRequest;
  onChange: (person: Person) => void;
  onClose: () => void;
}

/** Asks whose premium to show. Mount it to open it, so that it starts from `initial` each time. */
export function PersonSheet({ initial, onChange, onClose }: PersonSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(personFormSchema),
    defaultValues: { age: String(initial.age ?? ''), gender: initial.gender ?? null },
  });
  const submit = handleSubmit((person) => {
    onChange(person);
    onClose();
  });

  return (
    <Sheet
      visible
      title={t('product.person.title')}
      onClose={onClose}
      footer={<Button label={t('product.person.apply')} onPress={submit} />}
    >
      <Controller
        control={control}
        name="age"
        render={({ field, fieldState }) => (
          <TextField
            label={t('terms.age')}
            suffix={t('search.age.unit')}
            inputMode="numeric"
            selectTextOnFocus
            value={field.value}
            error={fieldState.error && t('search.age.error')}
            onChangeText={field.onChange}
            onSubmitEditing={() => submit()}
          />
        )}
      />
      <Controller
        control={control}
        name="gender"
        render={({ field, fieldState }) => (
          <GenderField
            value={field.value}
            onChange={field.onChange}
            invalid={fieldState.invalid}
            hint={t('product.person.hint')}
          />
        )}
      />
    </Sheet>
  );
}
