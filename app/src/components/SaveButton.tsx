import type { PriceRequest } from '@naranhi/core/lib/price';
import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StorageFailure } from '../lib/storageEntry';
import { IconButton } from './IconButton';
import { useToast } from './Toast';
import { useUnsave, type UnsaveServices } from './useUnsave';

interface SaveButtonProps {
  services: UnsaveServices & {
    saved: { save(productId: string, priceFor: PriceRequest): Promise<void> };
  };
  productId: string;
  priceFor: PriceRequest;
  isSaved: boolean;
  /** Tells the buttons of a list apart for screen readers. */
  productName?: string;
}

export function SaveButton({
  services,
  productId,
  priceFor,
  isSaved,
  productName,
}: SaveButtonProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  // The toast can outlive this screen, so its action dispatches from the container.
  const container = useContext(NavigationContainerRefContext);
  const openSavedTab = (): void =>
    container?.dispatch(StackActions.popTo('Tabs', { screen: 'Saved' }));
  const { dialog, unsave } = useUnsave(services, productId);
  const action = t(isSaved ? 'saved.unsave' : 'common.save');

  async function saveProduct(): Promise<void> {
    try {
      await services.saved.save(productId, priceFor);
      toast({
        message: t('saved.added'),
        action: { label: t('saved.viewList'), onPress: openSavedTab },
      });
    } catch (error) {
      toast({
        message: t(error instanceof StorageFailure ? 'common.writeFailed' : 'saved.addFailed'),
      });
    }
  }

  return (
    <>
      <IconButton
        icon="bookmark"
        size={24}
        filled={isSaved}
        color={isSaved ? 'accent' : productName ? 'muted' : 'ink'}
        label={productName ? `${action}: ${productName}` : action}
        onPress={isSaved ? unsave : saveProduct}
      />
      {dialog}
    </>
  );
}
