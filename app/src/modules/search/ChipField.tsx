import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { Field } from '../../components/Field';

interface ChipFieldProps<T> {
  label: string;
  hint?: string;
  options: readonly T[];
  optionLabel: (option: T) => string;
  chosen: readonly unknown[];
  onToggle: (option: T) => void;
}

export function ChipField<T extends string | number>({
  label,
  hint,
  options,
  optionLabel,
  chosen,
  onToggle,
}: ChipFieldProps<T>): ReactElement {
  return (
    <Field label={label} hint={hint} style={{ gap: 2 }}>
      <View role="group" aria-label={label}>
        <ChipRow>
          {options.map((option) => (
            <Chip
              key={option}
              role="checkbox"
              label={optionLabel(option)}
              selected={chosen.includes(option)}
              onPress={() => onToggle(option)}
            />
          ))}
        </ChipRow>
      </View>
    </Field>
  );
}
