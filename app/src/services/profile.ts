import { z } from 'zod';
import { useStore, type StoreApi } from 'zustand';
import { EMPTY_PROFILE, profileSchema, type Profile } from '../lib/profile';
import { useServices } from './context';
import type { Storage } from './storage';

const schema = profileSchema.extend({ updatedAt: z.iso.datetime().nullable() });

export interface ProfileService {
  store: StoreApi<z.infer<typeof schema>>;
  save(profile: Profile): Promise<void>;
}

export function createProfile(storage: Storage): ProfileService {
  const { store, update } = storage.value(
    { name: 'profile', version: 1, schema },
    { ...EMPTY_PROFILE, updatedAt: null },
  );
  return {
    store,
    save: (profile) => update(() => ({ ...profile, updatedAt: new Date().toISOString() })),
  };
}

export function useProfile(): Profile {
  return useStore(useServices().profile.store);
}
