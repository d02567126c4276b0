import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';
import { useToast, useWriteFailureToast } from './Toast';

/** The part of the app's services that removing a saved product needs. */
export interface UnsaveServices {
  saved: {
    remove(productId: string, options: { withReminders: boolean }): Promise<() => Promise<void>>;
  };
  reminders: { ofProduct(productId: string): unknown[] };
}

interface Unsave {
  /** Render it anywhere in the screen. */
  dialog: ReactNode;
  unsave(): void;
}

/** Removes a saved product with Undo, first asking about its reminders if it has any. */
export function useUnsave(
  { saved, reminders }: UnsaveServices,
  productId: string,
  onKept?: () => void,
): Unsave {
  const { t } = useTranslation();
  const toast = useToast();
  const showWriteFailure = useWriteFailureToast();
  const [reminderCount, askAbout] = useState(0);

  async function remove(withReminders: boolean): Promise<void> {
    askAbout(0);
    try {
      const undo = await saved.remove(productId, { withReminders });
      const action = { label: t('common.undo'), onPress: () => undo().catch(showWriteFailure) };
      toast({ message: t('saved.removed'), action });
    } catch {
      showWriteFailure();
      onKept?.();
    }
  }

  function keep(): void {
    askAbout(0);
    onKept?.();
  }

  return {
    unsave() {
      const count = reminders.ofProduct(productId).length;
      if (count > 0) askAbout(count);
      else void remove(false);
    },
    dialog: reminderCount > 0 && (
      <Dialog
        visible
        title={t('saved.reminders.title')}
        message={t('saved.reminders.message', { count: reminderCount })}
        onClose={keep}
        actions={[
          { label: t('saved.reminders.both'), variant: 'danger', onPress: () => remove(true) },
          { label: t('saved.reminders.keep'), onPress: () => remove(false) },
          { label: t('common.cancel'), variant: 'plain', onPress: keep },
        ]}
      />
    ),
  };
}
