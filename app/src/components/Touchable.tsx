import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH } from '../lib/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and it shows that it was pressed. */
export function Touchable({
  style,
  role = 'button',
  disabled,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
