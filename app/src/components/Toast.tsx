import {
  createContext,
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
/** Clears a tab bar or a footer. */
const LIFT = 88;

const ToastContext = createContext<(toast: Toast) => void>(() => undefined);

/** Returns the function that shows a toast, in place of any that is showing. */
export function useToast(): (toast: Toast) => void {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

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
      {children}
      {toast && (
        <View role="status" style={[styles.toast, { bottom: bottom + LIFT }]}>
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
