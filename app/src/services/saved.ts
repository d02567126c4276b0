import type { PriceRequest } from '@naranhi/core/lib/price';
import { compareCodeUnits } from '@naranhi/core/utils/text';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { savedProductSchema, toSavedProduct, type SavedProduct } from '../lib/savedProduct';
import { useServices } from './context';
import type { ProductCache } from './productCache';
import type { ProductsService } from './products';
import type { RemindersService } from './reminders';
import type { Storage, StoredCollection, Undo } from './storage';

export interface SavedService {
  store: StoredCollection<SavedProduct>['store'];
  /** Stores the whole product for offline use, with the premium for `priceFor`. */
  save(productId: string, priceFor: PriceRequest): Promise<void>;
  remove(productId: string, options?: { withReminders?: boolean }): Promise<Undo>;
}

interface Parts {
  storage: Storage;
  products: ProductsService;
  cache: ProductCache;
  reminders: RemindersService;
}

export function createSaved({ storage, products, cache, reminders }: Parts): SavedService {
  const entries = storage.collection({ name: 'saved', version: 1, schema: savedProductSchema });

  return {
    store: entries.store,

    async save(productId, priceFor) {
      const wiped = storage.watchForWipe();
      const fetched = await products.get(productId);
      if (!wiped()) await cache.write(fetched);
      const entry = toSavedProduct(fetched.detail, priceFor, new Date());
      if (!wiped()) await entries.put(productId, entry);
    },

    async remove(productId, { withReminders = false } = {}) {
      const wiped = storage.watchForWipe();
      const entry = entries.store.getState().get(productId);
      // Once the product is unsaved its copy may be dropped to make room, so Undo holds on to it.
      const copy = await cache.read(productId);
      const reminderIds = withReminders ? reminders.ofProduct(productId).map(({ id }) => id) : [];
      await entries.remove(productId);
      const restoreReminders = await reminders.remove(reminderIds);
      return async () => {
        if (entry && !wiped()) await entries.put(productId, entry);
        if (copy && !wiped()) await cache.write(copy);
        await restoreReminders();
      };
    },
  };
}

/** Newest first. */
export function useSavedProducts(): SavedProduct[] {
  const entries = useStore(useServices().saved.store);
  return useMemo(
    () => [...entries.values()].sort((a, b) => compareCodeUnits(b.savedAt, a.savedAt)),
    [entries],
  );
}

export function useIsSaved(productId: string): boolean {
  return useStore(useServices().saved.store, (entries) => entries.has(productId));
}
