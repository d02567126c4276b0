import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/Toast';
import { translator } from '../../lib/i18n';
import { useServices } from '../../services/context';

export function DeleteAllRow(): ReactElement {
  const { t } = useTranslation();
  const { deleteAll, preferences } = useServices();
  const toast = useToast();
  const [step, setStep] = useState<'closed' | 'asking' | 'deleting' | 'failed'>('closed');
  const busy = step === 'deleting';

  async function confirm(): Promise<void> {
    setStep('deleting');
    try {
      await deleteAll();
      // The chosen language went with everything else.
      toast({ message: translator(preferences.language())('settings.deleteAll.done') });
    } catch {
      setStep('failed');
    }
  }

  function close(): void {
    if (!busy) setStep('closed');
  }

  return (
    <>
      <ListRow
        danger
        icon="trash-2"
        title={t('settings.deleteAll.title')}
        onPress={() => setStep('asking')}
      />
      <Dialog
        visible={step !== 'closed'}
        title={t('settings.deleteAll.question')}
        message={t('settings.deleteAll.message')}
        onClose={close}
        actions={[
          { label: t('settings.deleteAll.confirm'), variant: 'danger', busy, onPress: confirm },
          { label: t('common.cancel'), disabled: busy, onPress: close },
        ]}
      >
        {step === 'failed' && (
          <Notice
            role="alert"
            tone="danger"
            icon="circle-alert"
            message={t('settings.deleteAll.failed')}
          />
        )}
      </Dialog>
    </>
  );
}
