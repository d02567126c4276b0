import { Platform, type ScrollViewProps } from 'react-native';

/** For a scroll view beside a text input. iOS has no back button, so a drag hides its keyboard. */
export const KEYBOARD_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: Platform.OS === 'ios' ? 'on-drag' : 'none',
} as const satisfies ScrollViewProps;
