import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../services/context';
import { useScheduleStatus } from '../../services/reminders';

/** Asks while the system still allows it. After that, only its own settings can change the answer. */
export function PermissionRow(): ReactElement {
  const { t } = useTranslation();
  const { device, reminders } = useServices();
  const { permission } = useScheduleStatus();
  const { askPermission, sync } = reminders.scheduler;
  return (
    <ListRow
      icon="bell"
      title={t('settings.permission.title')}
      value={permission ? t(`settings.permission.${permission}`) : undefined}
      onPress={
        permission === 'undetermined' ? () => askPermission().then(sync) : device.openSettings
      }
    />
  );
}
