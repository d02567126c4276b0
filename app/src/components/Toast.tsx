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
import { useTranslation } from 'react-i18next';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { makeStyles, radius, space } from '../lib/theme';
import type { Action } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { announceMessage } from './useAnnouncement';

interface Toast {
  message: string;
  action?: Action;
}

/** What a toast must clear at the bottom of the focused screen. */
interface ToastAnchor {
  bottomInset: number;
  footerHeight: number;
}

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;

const ToastContext = createContext<(toast: Toast) => void>(() => undefined);
const AnchorContext = createContext<(anchor: ToastAnchor) => void>(() => undefined);

export function useToastAnchor({ bottomInset, footerHeight }: ToastAnchor): void {
  const setAnchor = useContext(AnchorContext);
  useFocusEffect(
    useCallback(
      () => setAnchor({ bottomInset, footerHeight }),
      [bottomInset, footerHeight, setAnchor],
    ),
  );
}

/** Returns the function that shows a toast, in place of any that is showing. */
export function useToast(): (toast: Toast) => void {
  return useContext(ToastContext);
}

/** Returns the function that reports a failed write to local storage. */
export function useWriteFailureToast(): () => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return () => showToast({ message: t('common.writeFailed') });
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [toast, setToast] = useState<Toast | null>(null);
  const [anchor, setAnchor] = useState<ToastAnchor>({ bottomInset: 0, footerHeight: 0 });

  useEffect(() => {
    if (!toast) return;
    announceMessage(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      <AnchorContext value={setAnchor}>{children}</AnchorContext>
      {toast && (
        <KeyboardStickyView
          role="status"
          offset={{ opened: anchor.bottomInset }}
          style={[styles.toast, { bottom: anchor.bottomInset + anchor.footerHeight }]}
        >
          <Text color="background" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && (
            <Touchable onPress={runAction} style={styles.action}>
              <Text weight="bold" color="accentFill">
                {toast.action.label}
              </Text>
            </Touchable>
          )}
        </KeyboardStickyView>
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
