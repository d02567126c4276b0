import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type ScrollViewProps, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, space } from '../lib/theme';
import { KEYBOARD_SCROLL_PROPS } from './keyboardProps';
import { useToastAnchor } from './Toast';

/** Space kept below the caret, for the field's border and its hint or error. */
const CARET_MARGIN = 56;

export type ScreenScrollView = KeyboardAwareScrollViewRef;

interface ScreenProps extends Pick<ScrollViewProps, 'onScroll'> {
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content scrolls by itself. It then runs from edge to edge. */
  scroll?: boolean;
  scrollRef?: Ref<ScreenScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps a screen clear of the status bar, the home bar and the keyboard. */
export function Screen({
  header,
  footer,
  scroll = true,
  scrollRef,
  onScroll,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const hasTabBar = tabBarHeight !== undefined;
  // The keyboard covers this much of the window before it reaches the screen's content.
  const bottomInset = tabBarHeight ?? insets.bottom;
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  useToastAnchor({ bottomInset, footerHeight });
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.screen, safeArea]}>
      {header}
      {scroll ? (
        <KeyboardAwareScrollView
          {...KEYBOARD_SCROLL_PROPS}
          ref={scrollRef}
          tabIndex={0}
          bottomOffset={footerHeight + CARET_MARGIN}
          extraKeyboardSpace={-bottomInset}
          onScroll={onScroll}
          contentContainerStyle={[styles.content, contentStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, contentStyle]}>
          {children}
        </KeyboardAvoidingView>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={({ nativeEvent }) => setMeasuredFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, !hasTabBar && styles.bordered]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: space.gutter, paddingBottom: space.xl },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    backgroundColor: colors.background,
  },
  bordered: { borderTopWidth: 1, borderTopColor: colors.line },
}));
