import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useServices } from '../../services/context';
import { useScheduleStatus } from '../../services/reminders';

/** Says why the listed reminders will not fire, if anything stands in their way. */
export function ScheduleNotice(): ReactNode {
  const { t } = useTranslation();
  const { device, reminders } = useServices();
  const { permission, failed } = useScheduleStatus();

  if (permission !== null && permission !== 'granted') {
    return (
      <Notice
        tone="caution"
        icon="bell-off"
        title={t('reminders.denied.title')}
        message={t('reminders.denied.notice')}
        action={{ label: t('reminders.denied.openSettings'), onPress: device.openSettings }}
      />
    );
  }
  if (!failed) return null;
  return (
    <Notice
      role="alert"
      tone="danger"
      icon="circle-alert"
      message={t('reminders.scheduleFailed')}
      action={{ label: t('common.retry'), onPress: reminders.scheduler.sync }}
    />
  );
}
