import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tag } from '../../components/Tag';
import { space, useLargeText } from '../../lib/theme';

// Letters, because numbers would read as places in a ranking.
const MARKS = 'ABC';

/** One child for each product: equal columns, or with large text, lines marked A, B and C. */
export function Columns({ children }: { children: ReactNode[] }): ReactElement {
  const stacked = useLargeText();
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
