import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/Toast';
import { formatDateTime } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { StorageFailure } from '../../lib/storageEntry';
import type { ScheduleOutcome } from '../../services/reminders';

type Report = (attempt: Promise<ScheduleOutcome>, fireAt: Date) => Promise<ScheduleOutcome | null>;

/** Says how an attempt to schedule went, except for a denial. Null means nothing was stored. */
export function useScheduleReport(): Report {
  const { t } = useTranslation();
  const language = useLanguage();
  const toast = useToast();

  return async (attempt, fireAt) => {
    try {
      const outcome = await attempt;
      const when = formatDateTime(fireAt, language);
      if (outcome === 'scheduled') toast({ message: t('reminders.scheduled', { when }) });
      if (outcome === 'failed') toast({ message: t('reminders.savedAsCancelled') });
      return outcome;
    } catch (error) {
      const full = error instanceof StorageFailure;
      toast({ message: t(full ? 'common.writeFailed' : 'reminders.scheduleFailed') });
      return null;
    }
  };
}
