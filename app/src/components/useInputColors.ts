import { Platform, type TextInputProps } from 'react-native';
import { useColors } from '../lib/theme';

/** iOS derives its caret and selection from one tint. Android draws `selectionColor` opaque. */
export function useInputColors(): TextInputProps {
  const { accent, highlight, muted } = useColors();
  return {
    placeholderTextColor: muted,
    cursorColor: accent,
    selectionHandleColor: accent,
    selectionColor: Platform.OS === 'ios' ? accent : highlight,
  };
}
