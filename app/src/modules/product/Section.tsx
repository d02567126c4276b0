import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { space } from '../../lib/theme';

interface SectionProps {
  title: string;
  /** Sits at the end of the title's line. */
  aside?: ReactNode;
  note?: string;
  children: ReactNode;
}

export function Section({ title, aside, note, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {aside}
      </View>
      {note ? (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      ) : null}
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs, marginTop: space.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
