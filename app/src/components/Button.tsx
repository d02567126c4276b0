import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, useColors, type ColorName } from '../lib/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { ground: 'accent', text: 'onAccent' },
  secondary: { ground: 'fill', text: 'ink' },
  tonal: { ground: 'accentFill', text: 'accent' },
  danger: { ground: 'dangerFill', text: 'danger' },
  plain: { ground: null, text: 'accent' },
} satisfies Record<string, { ground: ColorName | null; text: ColorName }>;

export interface Action {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** A fuller name for screen readers. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  disabled,
  busy,
  style,
  onPress,
  ...rest
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { ground, text } = VARIANTS[variant];
  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      onPress={() => onPress()}
      style={[styles.button, styles[size], ground && { backgroundColor: colors[ground] }, style]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !busy && <Icon name={icon} size={18} color={text} />}
      <Text
        variant={size === 'small' ? 'body' : 'subheading'}
        weight="semibold"
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  regular: { minHeight: 52, borderRadius: 14 },
  small: { borderRadius: radius.md },
  label: { flexShrink: 1 },
});
