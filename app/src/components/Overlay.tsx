import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useColors } from '../lib/theme';
import { useModalQueue } from './useModalQueue';

interface OverlayProps {
  visible: boolean;
  label: string;
  onShow?: () => void;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** What dialogs and sheets share: a modal over a scrim that closes it when tapped. */
export function Overlay({
  visible,
  label,
  onShow,
  onClose,
  style,
  children,
}: OverlayProps): ReactElement {
  const { scrim } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  // A modal covers every screen, so it hides when a notification opens another one.
  const isPresented = useModalQueue(useIsFocused() && visible);
  const animation = useReducedMotion() ? 'none' : 'fade';

  useLayoutEffect(() => {
    if (isPresented) Keyboard.dismiss();
  }, [isPresented]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isPresented}
      aria-label={label}
      animationType={animation}
      onShow={onShow}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: scrim }]}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={styles.fill}
        >
          <View
            onAccessibilityEscape={onClose}
            style={[styles.fill, { paddingTop: top + space.xl }, style]}
          >
            <View
              style={StyleSheet.absoluteFill}
              onStartShouldSetResponder={() => true}
              onResponderRelease={() => onClose()}
            />
            {children}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
