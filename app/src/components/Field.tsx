import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '../lib/theme';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldProps {
  label?: string;
  hint?: string;
  /** Takes the place of the hint. */
  error?: string;
  counter?: { used: number; max: number };
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A control with its label above, and its hint, error and counter below. */
export function Field({ label, hint, error, counter, style, children }: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Text variant="caption" weight="semibold">
          {label}
        </Text>
      ) : null}
      {children}
      {error || hint || counter ? (
        <View style={styles.below}>
          <Text
            role={error ? 'alert' : undefined}
            variant="caption"
            color={error ? 'danger' : 'muted'}
            style={styles.message}
          >
            {error || hint}
          </Text>
          {counter && (
            <Text variant="caption" color={counter.used > counter.max ? 'danger' : 'muted'}>
              {`${counter.used}/${counter.max}`}
            </Text>
          )}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  below: { flexDirection: 'row', gap: space.md },
  message: { flex: 1 },
});
