import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { useServices } from '../../services/context';

interface PermissionDialogProps {
  visible: boolean;
  onClose: () => void;
}

export function PermissionDialog({ visible, onClose }: PermissionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();

  function openSettings(): void {
    onClose();
    void device.openSettings();
  }

  return (
    <Dialog
      visible={visible}
      title={t('reminders.denied.title')}
      message={t('reminders.denied.message')}
      onClose={onClose}
      actions={[
        { label: t('reminders.denied.openSettings'), onPress: openSettings },
        { label: t('reminders.denied.later'), onPress: onClose },
      ]}
    />
  );
}
