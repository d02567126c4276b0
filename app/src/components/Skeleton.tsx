import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, space, useColors } from '../lib/theme';

interface SkeletonProps {
  style?: StyleProp<ViewStyle>;
  /** `Bone`s, laid out like the content that is on its way. */
  children: ReactNode;
}

export function Skeleton({ style, children }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  // Reanimated holds still when the system asks for reduced motion.
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: space.md }, style, pulse]}
    >
      {children}
    </Animated.View>
  );
}

interface BoneProps {
  width?: DimensionValue;
  height?: number;
}

export function Bone({ width = '100%', height = 16 }: BoneProps): ReactElement {
  const borderRadius = height > 32 ? radius.lg : radius.sm;
  return <View style={{ width, height, borderRadius, backgroundColor: useColors().line }} />;
}
