import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../lib/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Action {
  icon: IconName;
  size?: number;
  color?: ColorName;
  filled?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  label,
  onPress,
  icon,
  disabled,
  style,
  ...look
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon name={icon} {...look} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
