import { MAX_QUESTION_LENGTH, questionSchema } from '@naranhi/core/lib/contract/qa';
import { cleanLine, countCharacters } from '@naranhi/core/utils/text';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View, type TextStyle } from 'react-native';
import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useInputColors } from '../../components/useInputColors';
import { makeStyles, radius, space, TOUCH, useFont, useLargeText } from '../../lib/theme';

const HEIGHT = 48;
// A phone's multiline input grows with its text. CSS has a property for that.
const GROW_WITH_TEXT = Platform.select({ web: { fieldSizing: 'content' } as TextStyle });

interface ComposerProps {
  value: string;
  onChange: (text: string) => void;
  /** Gets the cleaned text. Cleaning or cutting it while it is typed would break Hangul. */
  onSubmit: (question: string) => void;
  disabled: boolean;
  /** An answer is on its way: the next question can be typed but not sent. */
  busy: boolean;
  /** Shown only with large text, which leaves no room for it in the header. */
  quota: ReactNode;
}

export function Composer({
  value,
  onChange,
  onSubmit,
  disabled,
  busy,
  quota,
}: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputColors = useInputColors();
  const { fontFamily, fontSize } = useFont('subheading', 'regular');
  const inline = !useLargeText();
  const [focused, setFocused] = useState(false);
  const length = countCharacters(cleanLine(value));
  const tooLong = length > MAX_QUESTION_LENGTH;
  const question = disabled || busy ? undefined : questionSchema.safeParse(value).data;

  function submit(): void {
    if (question) onSubmit(question);
  }

  const counter = (
    <Text variant="caption" color={tooLong ? 'danger' : 'muted'} style={inline && styles.counter}>
      {`${length}/${MAX_QUESTION_LENGTH}`}
    </Text>
  );

  return (
    <Field error={tooLong ? t('common.tooLong', { max: MAX_QUESTION_LENGTH }) : undefined}>
      <View style={styles.bar}>
        <View
          style={[
            styles.box,
            focused && styles.focused,
            tooLong && styles.invalid,
            disabled && styles.locked,
          ]}
        >
          <TextInput
            multiline
            blurOnSubmit
            returnKeyType="send"
            aria-label={t('questions.input.label')}
            aria-disabled={disabled}
            editable={!disabled}
            placeholder={t(inline ? 'questions.input.placeholder' : 'questions.input.label')}
            {...inputColors}
            maxFontSizeMultiplier={2}
            value={value}
            onChangeText={onChange}
            onSubmitEditing={submit}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[styles.input, GROW_WITH_TEXT, { fontFamily, fontSize }]}
          />
          {inline && counter}
        </View>
        <IconButton
          icon="arrow-up"
          color="onAccent"
          label={t('questions.input.send')}
          disabled={!question}
          onPress={submit}
          style={styles.send}
        />
      </View>
      {!inline && (
        <View style={styles.below}>
          {quota}
          {counter}
        </View>
      )}
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: HEIGHT,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  locked: { borderColor: colors.line, backgroundColor: colors.fill },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    maxHeight: 124,
    paddingVertical: 13,
    paddingHorizontal: 0,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  counter: { alignSelf: 'flex-end', marginBottom: 13 },
  below: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  send: { width: HEIGHT, height: HEIGHT, borderRadius: radius.md, backgroundColor: colors.accent },
}));
