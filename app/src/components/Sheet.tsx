import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { makeStyles, space } from '../lib/theme';
import { IconButton } from './IconButton';
import { KEYBOARD_SCROLL_PROPS } from './keyboardProps';
import { Overlay } from './Overlay';
import { Text } from './Text';

const ENTRY_OFFSET = 160;
const SLIDE_TIMING = { duration: 250, easing: Easing.out(Easing.cubic) };
/** A drag past this distance, or released above this velocity, closes the sheet. */
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Holds its full height, for content that shrinks as it is filtered. */
  tall?: boolean;
  /** Stays below the content, which scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Mounts each time the modal is presented, which restarts the entry animation. */
function SheetPanel({ title, onClose, tall, footer, children }: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(space.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      else offset.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <Animated.View
      style={[styles.sheet, tall && styles.tall, { paddingBottom: bottom }, slideStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View>
          <View style={styles.handle} />
          <View style={styles.bar}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      <ScrollView
        {...KEYBOARD_SCROLL_PROPS}
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

export function Sheet({ visible, ...panel }: SheetPanelProps & { visible: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Overlay visible={visible} label={panel.title} onClose={panel.onClose} style={styles.bottom}>
      <SheetPanel {...panel} />
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.surface,
  },
  tall: { flexGrow: 1 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
    paddingLeft: space.gutter,
    paddingRight: space.sm,
  },
  title: { flex: 1 },
  content: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
