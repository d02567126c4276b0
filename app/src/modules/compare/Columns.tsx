import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Tag } from '../../components/Tag';
import { space, useLargeText, useTextScale } from '../../lib/theme';

// Letters, because numbers would read as places in a ranking.
const MARKS = 'ABC';
/** A narrower column would break ₩100,000,000 across lines. */
const LEAST_COLUMN = 96;

/** Whether so many products go one under another, for lack of room side by side. */
export function useStacked(count: number): boolean {
  const room = useWindowDimensions().width - 2 * space.gutter - (count - 1) * space.md;
  const cramped = room / count < LEAST_COLUMN * useTextScale();
  return useLargeText() || cramped;
}

/** One child for each product: equal columns, or else lines marked A, B and C. */
export function Columns({ children }: { children: ReactNode[] }): ReactElement {
  const stacked = useStacked(children.length);
  return (
    <View style={stacked ? styles.stack : styles.row}>
      {children.map((child, index) => (
        <View key={index} style={[styles.row, !stacked && styles.fill]}>
          {stacked && <Tag label={MARKS.charAt(index)} />}
          <View style={[styles.fill, styles.stack]}>{child}</View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  stack: { gap: 6 },
  fill: { flex: 1 },
});
