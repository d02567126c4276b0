import type { SaleStatus } from '@naranhi/core/lib/catalog';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../lib/i18n';
import { changesSinceSaving } from '../../lib/savedChanges';
import type { SavedProduct } from '../../lib/savedProduct';
import { useServices } from '../../services/context';
import { useProducts } from '../../services/products';

/** What the server says of a saved product today. */
export interface News {
  changes: string[];
  saleStatus?: SaleStatus;
}

interface SavedChanges {
  /** For each product in turn, once it has been checked. */
  news: (News | undefined)[];
  /** Some could not be checked. */
  failed: boolean;
  retry(): void;
}

export function useSavedChanges(entries: readonly SavedProduct[]): SavedChanges {
  const { t } = useTranslation();
  const language = useLanguage();
  const { device, products, queryClient, saved } = useServices();
  const states = useProducts(entries.map((entry) => entry.productId));
  const unchecked = states.filter(({ failure }) => failure && failure !== 'notFound');

  // A tab stays mounted for as long as the app runs, so it checks again whenever it is looked at.
  useFocusEffect(
    useCallback(() => {
      function check(): void {
        for (const id of saved.store.getState().keys()) {
          void queryClient.refetchQueries(
            { queryKey: products.serverQuery(id).queryKey, stale: true },
            { cancelRefetch: false },
          );
        }
      }
      check();
      return device.onForeground(check);
    }, [device, products, queryClient, saved]),
  );

  return {
    news: entries.map((entry, index) => {
      const { detail, isCurrent, failure } = states[index] ?? {};
      if (failure === 'notFound') return { changes: [t('product.gone.message')] };
      if (!detail || !isCurrent) return undefined;
      const { saleStatus } = detail.product;
      return { changes: changesSinceSaving(entry, detail, language), saleStatus };
    }),
    failed: unchecked.length > 0,
    retry: () => unchecked.forEach((state) => state.retry()),
  };
}
