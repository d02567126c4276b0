import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, space } from '../lib/theme';
import type { Action } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Toast {
  message: string;
  action?: Action;
}

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 7000;
/** Clears the tab bar, on a screen that has no footer. */
const USUAL_FLOOR = 60;

const ToastContext = createContext<(toast: Toast) => void>(() => undefined);
const FloorContext = createContext<(floor: number | null) => void>(() => undefined);

/** Keeps toasts this far from the bottom edge while the screen is in front. */
export function useToastFloor(floor: number): void {
  const setFloor = useContext(FloorContext);
  useFocusEffect(
    useCallback(() => {
      setFloor(floor);
      return () => setFloor(null);
    }, [floor, setFloor]),
  );
}

/** Returns the function that shows a toast, in place of any that is showing. */
export function useToast(): (toast: Toast) => void {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  const [floor, setFloor] = useState<number | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function act(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      <FloorContext value={setFloor}>{children}</FloorContext>
      {toast && (
        <View role="status" style={[styles.toast, { bottom: floor ?? bottom + USUAL_FLOOR }]}>
          <Text color="background" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && (
            <Touchable onPress={act} style={styles.action}>
              <Text weight="bold" color="accentFill">
                {toast.action.label}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = makeStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    marginBottom: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.ink,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: { justifyContent: 'center', alignItems: 'flex-end', maxWidth: '45%' },
}));
