import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet } from 'react-native';
import type { DateTimeFieldProps } from '../lib/ports/dateTimeField';
import { space, useColors, useScheme } from '../lib/theme';

function IosField({ label, value, minimum, language, onChange }: DateTimeFieldProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="datetime"
      display="compact"
      value={value}
      // A later minimum would make the control show a time that the form does not hold.
      minimumDate={value < minimum ? value : minimum}
      locale={language}
      accentColor={useColors().accent}
      themeVariant={useScheme()}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.ios}
    />
  );
}

/** Android has no combined picker: it asks for the date, then the time. */
function AndroidField(props: DateTimeFieldProps): ReactElement {
  function askForTime(date: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: props.value,
      onValueChange(_event, time) {
        const chosen = new Date(date);
        chosen.setHours(time.getHours(), time.getMinutes(), 0, 0);
        props.onChange(chosen);
      },
    });
  }

  function askForDate(): void {
    Keyboard.dismiss();
    DateTimePickerAndroid.open({
      mode: 'date',
      value: props.value < props.minimum ? props.minimum : props.value,
      minimumDate: props.minimum,
      onValueChange: (_event, date) => askForTime(date),
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={`${props.label}, ${props.valueText}`}
      onPress={askForDate}
      style={({ pressed }) => pressed && styles.pressed}
    >
      {props.children}
    </Pressable>
  );
}

export const DateTimeField = Platform.OS === 'ios' ? IosField : AndroidField;

const styles = StyleSheet.create({
  ios: { alignSelf: 'flex-start', margin: space.sm },
  pressed: { opacity: 0.6 },
});
