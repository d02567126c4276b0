import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { Field } from '../../components/Field';
import { PickerFace, PickerFrame } from '../../components/Picker';
import { formatDateTime } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { applyShortcut, SHORTCUTS } from '../../lib/reminderForm';
import { space } from '../../lib/theme';
import { useServices } from '../../services/context';

interface WhenFieldProps {
  value: Date;
  onChange: (value: Date) => void;
  /** When the form was opened. Shortcuts count from it. */
  now: Date;
  error: string | undefined;
}

export function WhenField({ value, onChange, now, error }: WhenFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { DateTimeField } = useServices();
  const label = t('reminders.form.when');
  const valueText = formatDateTime(value, language);

  return (
    <View style={{ gap: space.xs }}>
      <Field label={label} error={error}>
        <PickerFrame invalid={Boolean(error)}>
          <DateTimeField
            label={label}
            value={value}
            valueText={valueText}
            minimum={now}
            language={language}
            onChange={onChange}
          >
            <PickerFace icon="calendar" text={valueText} />
          </DateTimeField>
        </PickerFrame>
      </Field>
      <ChipRow>
        {SHORTCUTS.map((shortcut) => {
          const date = applyShortcut(shortcut, value, now);
          return (
            <Chip
              key={shortcut}
              label={t(`reminders.form.shortcuts.${shortcut}`)}
              selected={date.getTime() === value.getTime()}
              onPress={() => onChange(date)}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}
