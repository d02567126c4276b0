import { countCharacters } from '@naranhi/core/utils/text';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { makeStyles, radius, space, TYPE, useFont } from '../lib/theme';
import { Field } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useInputColors } from './useInputColors';

// `maxLength` is left out because it breaks the Hangul syllable being composed.
interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'style'> {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  value: string;
  onChangeText: (text: string) => void;
  hint?: string;
  error?: string;
  /** Shows a counter. The form's own rules refuse a longer text. */
  maxCharacters?: number;
  icon?: IconName;
  /** A unit, such as 세 or 원. */
  suffix?: string;
  clearable?: boolean;
  /** For a figure that is the only thing a screen asks for. */
  large?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  maxCharacters,
  icon,
  suffix,
  clearable,
  large,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputColors = useInputColors();
  const variant = large ? 'display' : 'subheading';
  // A line height would push the text off centre on iOS.
  const { fontFamily, fontSize } = useFont(variant, large ? 'semibold' : 'regular');
  const [focused, setFocused] = useState(false);
  const counter = maxCharacters
    ? { used: countCharacters(input.value), max: maxCharacters }
    : undefined;

  return (
    <Field
      label={hideLabel ? undefined : label}
      hint={hint}
      error={error}
      counter={counter}
      style={style}
    >
      <View
        style={[
          styles.box,
          focused && styles.focused,
          !!error && styles.invalid,
          input.editable === false && styles.locked,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="muted" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={TYPE[variant].maxScale}
          // iOS's number pad has no return key, and the button added in its place defaults to English.
          inputAccessoryViewButtonLabel={t('common.done')}
          {...inputColors}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { fontFamily, fontSize },
            large && styles.large,
            input.multiline && styles.multiline,
          ]}
          {...input}
        />
        {suffix ? <Text color="muted">{suffix}</Text> : null}
        {clearable && input.value !== '' && (
          <IconButton
            icon="x"
            size={18}
            color="muted"
            label={t('common.clearField', { label })}
            onPress={() => input.onChangeText('')}
            style={styles.clear}
          />
        )}
      </View>
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  focused: { borderColor: colors.accent, boxShadow: `inset 0 0 0 0.5px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 0.5px ${colors.danger}` },
  locked: { borderColor: colors.line, backgroundColor: colors.fill },
  // The box shows the focus, so the input needs no ring of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: space.sm,
    paddingHorizontal: 0,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  large: { minHeight: 66 },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
  clear: { marginRight: -space.md, marginLeft: -space.sm },
}));
