import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../lib/theme';
import type { Action } from './Button';
import { CheckMark, type CheckMarkProps } from './CheckMark';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One option of a plain list. */
export function CheckRow({
  label,
  role,
  selected,
  onPress,
}: Action & CheckMarkProps): ReactElement {
  return (
    <Touchable role={role} aria-checked={selected} onPress={() => onPress()} style={styles.row}>
      <Text variant="subheading" weight={selected ? 'semibold' : 'regular'} style={styles.label}>
        {label}
      </Text>
      <CheckMark role={role} selected={selected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  label: { flex: 1 },
});
