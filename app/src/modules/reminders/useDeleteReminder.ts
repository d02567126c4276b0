import { useTranslation } from 'react-i18next';
import { useToast, useWriteFailureToast } from '../../components/Toast';
import { useServices } from '../../services/context';

/** Deletes at once and offers Undo. Resolves to whether the reminder is gone. */
export function useDeleteReminder(): (id: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const toast = useToast();
  const showWriteFailure = useWriteFailureToast();

  return async (id) => {
    try {
      const undo = await reminders.remove([id]);
      toast({
        message: t('reminders.deleted'),
        action: { label: t('common.undo'), onPress: () => void undo().catch(showWriteFailure) },
      });
      return true;
    } catch {
      showWriteFailure();
      return false;
    }
  };
}
