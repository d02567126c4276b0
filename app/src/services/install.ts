import { z } from 'zod';
import type { Device } from '../lib/ports/device';
import type { Storage } from './storage';

export interface InstallService {
  /** The random id by which the server counts the day's questions. Made when there is none. */
  id(): Promise<string>;
}

export function createInstall(storage: Storage, device: Device): InstallService {
  const { store, update } = storage.value({ name: 'installId', version: 1, schema: z.guid() }, '');
  return {
    async id() {
      await update((id) => id || device.newId());
      return store.getState();
    },
  };
}
