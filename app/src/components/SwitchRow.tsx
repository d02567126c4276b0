import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../lib/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  /** Shows the switch alone, keeping the label for screen readers. */
  hideLabel?: boolean;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is one switch, so it is one target for a thumb and one stop for a screen reader. */
export function SwitchRow({
  label,
  hideLabel,
  description,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={hideLabel ? label : undefined}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {!hideLabel && (
        <View style={styles.words}>
          <Text weight="semibold">{label}</Text>
          {description ? (
            <Text variant="caption" color="muted">
              {description}
            </Text>
          ) : null}
        </View>
      )}
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  words: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.background },
}));
