import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CATEGORY_ICONS } from '../../components/categoryIcons';
import { Icon } from '../../components/Icon';
import { makeStyles, radius, space } from '../../lib/theme';

const CARDS = ['cancer', 'brainHeart', 'child'] as const;

/** Three products of one size on one line: none stands above another. */
export function SideBySide(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.ground}>
      {CARDS.map((category) => (
        <View key={category} style={styles.card}>
          <Icon name={CATEGORY_ICONS[category]} size={26} color="accent" />
          <View style={[styles.line, styles.figure]} />
          <View style={styles.line} />
          <View style={[styles.line, styles.short]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  ground: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: space.xl,
    paddingVertical: 28,
    borderRadius: 20,
    backgroundColor: colors.accentFill,
  },
  card: {
    flex: 1,
    gap: space.sm,
    padding: space.md,
    paddingBottom: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
  line: { height: 6, borderRadius: radius.pill, backgroundColor: colors.line },
  figure: { width: '70%', height: 10, marginTop: space.md, backgroundColor: colors.accent },
  short: { width: '55%' },
}));
