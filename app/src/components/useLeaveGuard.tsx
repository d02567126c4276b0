import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';

interface LeaveGuard {
  /** Render it anywhere in the screen. */
  dialog: ReactElement;
  /** Goes back without asking, once the form has been dealt with. */
  leave(): void;
}

/** Asks before any way of going back throws away what was entered. */
export function useLeaveGuard(unsaved: boolean): LeaveGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const finished = useRef(false);

  usePreventRemove(unsaved, ({ data }) => {
    if (finished.current) navigation.dispatch(data.action);
    else setHeld(data.action);
  });

  const stay = (): void => setHeld(null);
  function discard(): void {
    setHeld(null);
    if (held) navigation.dispatch(held);
  }

  return {
    leave() {
      if (finished.current || !navigation.isFocused()) return;
      finished.current = true;
      navigation.goBack();
    },
    dialog: (
      <Dialog
        visible={held !== null}
        title={t('settings.discard.title')}
        message={t('settings.discard.message')}
        onClose={stay}
        actions={[
          { label: t('settings.discard.leave'), variant: 'danger', onPress: discard },
          { label: t('settings.discard.stay'), onPress: stay },
        ]}
      />
    ),
  };
}
