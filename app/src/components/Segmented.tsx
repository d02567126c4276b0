import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space, useLargeText } from '../lib/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedProps<T> {
  /** Names the group for screen readers. Wrap it in a `Field` to show the name too. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T | null;
  onChange: (value: T) => void;
}

export function Segmented<T extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<T>): ReactElement {
  const styles = useStyles();
  const stacked = useLargeText() && options.length > 2;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, !stacked && styles.inline]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text
                weight={chosen ? 'semibold' : 'regular'}
                color={chosen ? 'ink' : 'muted'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { padding: 2, borderRadius: radius.md, backgroundColor: colors.fill },
  inline: { flexDirection: 'row' },
  target: { flexGrow: 1, flexShrink: 1, padding: 2 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: space.xs, borderRadius: 9 },
  chosen: { backgroundColor: colors.raised, boxShadow: '0 1px 3px rgba(10, 18, 17, 0.16)' },
}));
