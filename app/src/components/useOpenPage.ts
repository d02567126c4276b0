import { useTranslation } from 'react-i18next';
import type { Device } from '../lib/ports/device';
import { useToast } from './Toast';

/** Returns the function that opens a stored address in the in-app browser, or says it could not. */
export function useOpenPage(device: Device): (url: string) => void {
  const { t } = useTranslation();
  const toast = useToast();
  return (url) => {
    device.openPage(url).catch(() => toast({ message: t('product.actions.openFailed') }));
  };
}
