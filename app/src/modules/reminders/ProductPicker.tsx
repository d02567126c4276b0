import type { Product } from '@naranhi/core/lib/catalog';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceCard } from '../../components/ChoiceCard';
import { Field } from '../../components/Field';
import { PickerFace, PickerFrame } from '../../components/Picker';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { space } from '../../lib/theme';

export type ProductChoice = Pick<Product, 'id' | 'name'> & { insurerName?: string };

interface ProductPickerProps {
  choices: ProductChoice[];
  chosen: ProductChoice | null;
  onChange: (productId: string | null) => void;
}

export function ProductPicker({ choices, chosen, onChange }: ProductPickerProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const label = t('reminders.form.product');
  const value = chosen?.name ?? t('reminders.ownCover');

  function choose(productId: string | null): void {
    onChange(productId);
    setOpen(false);
  }

  return (
    <>
      <Field label={label}>
        <PickerFrame>
          <Touchable aria-label={`${label}, ${value}`} onPress={() => setOpen(true)}>
            <PickerFace icon={chosen ? 'bookmark' : 'shield-check'} text={value} />
          </Touchable>
        </PickerFrame>
      </Field>
      <Sheet
        visible={open}
        title={t('reminders.form.chooseProduct')}
        onClose={() => setOpen(false)}
      >
        <View role="radiogroup" aria-label={label} style={{ gap: space.sm }}>
          <ChoiceCard
            title={t('reminders.ownCover')}
            description={t('reminders.form.noProduct')}
            selected={!chosen}
            onPress={() => choose(null)}
          />
          {choices.map(({ id, name, insurerName }) => (
            <ChoiceCard
              key={id}
              title={name}
              description={insurerName}
              selected={id === chosen?.id}
              onPress={() => choose(id)}
            />
          ))}
        </View>
        {choices.length === 0 && (
          <Text variant="caption" color="muted">
            {t('reminders.form.noSaved')}
          </Text>
        )}
      </Sheet>
    </>
  );
}
