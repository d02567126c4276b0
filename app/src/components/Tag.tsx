import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '../lib/theme';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

export function Tag({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  const colors = useColors();
  const { ground, text } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[ground] }]}>
      <Text variant="caption" color={text}>
        {label}
      </Text>
    </View>
  );
}

export function TagRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: 7, paddingVertical: 2, borderRadius: radius.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
});
