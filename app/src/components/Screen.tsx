import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, space } from '../lib/theme';
import { useToastFloor } from './Toast';

interface ScreenProps {
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content scrolls by itself. It then runs from edge to edge. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function Footer({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [height, setHeight] = useState(0);
  useToastFloor(height + (tabBarHeight ?? bottom));

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.footer, tabBarHeight === undefined && styles.ruled]}
    >
      {children}
    </View>
  );
}

/** Keeps a screen clear of the status bar, the home bar and the keyboard. */
export function Screen({
  header,
  footer,
  scroll = true,
  scrollRef,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabs ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.screen, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? <Footer>{footer}</Footer> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: space.gutter, paddingBottom: space.xl },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
  ruled: { borderTopWidth: 1, borderTopColor: colors.line },
}));
