import { LANGUAGES, type Language } from '@naranhi/core/lib/language';
import { z } from 'zod';
import { useStore, type StoreApi } from 'zustand';
import type { Device } from '../lib/ports/device';
import { useServices } from './context';
import type { Storage } from './storage';

const schema = z.object({
  onboarded: z.boolean(),
  /** Null follows the system. */
  language: z.enum(LANGUAGES).nullable(),
  qaConsent: z.boolean(),
});
type Preferences = z.infer<typeof schema>;

export interface PreferencesService {
  store: StoreApi<Preferences>;
  change(changes: Partial<Preferences>): Promise<void>;
  language(): Language;
}

export function createPreferences(storage: Storage, device: Device): PreferencesService {
  const systemLanguage = device.language();
  const { store, update } = storage.value(
    { name: 'preferences', version: 1, schema },
    { onboarded: false, language: null, qaConsent: false },
  );
  return {
    store,
    change: (changes) => update((current) => ({ ...current, ...changes })),
    language: () => store.getState().language ?? systemLanguage,
  };
}

export function usePreferences(): Preferences {
  return useStore(useServices().preferences.store);
}
