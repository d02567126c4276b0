import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Header } from '../../components/Header';
import { Text } from '../../components/Text';
import { makeStyles, radius, space, useLargeText } from '../../lib/theme';

interface ProgressProps {
  step: number;
  total: number;
  /** How many products match the answers so far. */
  count: number | undefined;
}

export function Progress({ step, total, count }: ProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const roomy = !useLargeText();
  // Reanimated jumps to the end when the system asks for reduced motion.
  const filled = useAnimatedStyle(() => ({ width: withTiming(`${(step / total) * 100}%`) }));

  return (
    <View>
      <Header
        leading="close"
        actions={
          <View style={styles.figures}>
            {roomy && count !== undefined && (
              <Text variant="caption" color="accent">
                {t('wizard.soFar', { count })}
              </Text>
            )}
            <Text variant="subheading" weight="regular" color="muted">{`${step}/${total}`}</Text>
          </View>
        }
      />
      <View
        accessible
        role="progressbar"
        aria-label={t('wizard.progress', { step, total })}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={step}
        style={styles.track}
      >
        <Animated.View style={[styles.bar, filled]} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: space.md, paddingRight: space.md },
  track: {
    marginHorizontal: space.gutter,
    marginBottom: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.line,
  },
  bar: { height: 6, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
