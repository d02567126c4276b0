import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, space } from '../lib/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  selected?: boolean;
  /** Any role but `button` also announces `selected`. */
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  /** Drawn after the label: `x` on a chip that a tap removes. */
  icon?: IconName;
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  role = 'button',
  icon,
  ...rest
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'accent' : 'muted';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={styles.target}
      {...rest}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        <Text
          variant="caption"
          weight={selected ? 'semibold' : 'regular'}
          color={color}
          style={styles.label}
        >
          {label}
        </Text>
        {icon && <Icon name={icon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** Wraps chips onto as many lines as they need. Their touch targets space the lines. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: space.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 34,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selected: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
  label: { flexShrink: 1 },
}));
