import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useColors } from '../lib/theme';

interface OverlayProps {
  visible: boolean;
  label: string;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** What dialogs and sheets share: a modal over a scrim that closes it when tapped. */
export function Overlay({ visible, label, onClose, style, children }: OverlayProps): ReactElement {
  const { scrim } = useColors();
  const { top } = useSafeAreaInsets();
  // A modal floats above every screen, so it must step aside when a notification opens another.
  const inFront = useIsFocused();
  const animation = useReducedMotion() ? 'none' : 'fade';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible && inFront}
      aria-label={label}
      animationType={animation}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: scrim }]}>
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
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
