import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStorage } from '../lib/ports/storage';
import { KEY_PREFIX, type EntryKind } from '../lib/storageEntry';
import { createQueue, type Queue } from '../utils/queue';
import { createTable, failWrite, type Table } from './storageTable';

// A store changes only after its write has succeeded, so the screen never shows as saved what
// the next launch would not find. A failed write rejects with a StorageFailure.

export interface StoredValue<T> {
  store: StoreApi<T>;
  update(change: (value: T) => T): Promise<void>;
}

export interface StoredCollection<T> {
  store: StoreApi<ReadonlyMap<string, T>>;
  put(id: string, value: T): Promise<void>;
  /** Does nothing once the entry is gone, so a late reply cannot bring back what was deleted. */
  update(id: string, change: (value: T) => T): Promise<void>;
  remove(id: string): Promise<void>;
}

/** Puts back what was just removed. */
export type Undo = () => Promise<void>;

export interface Storage {
  value<T>(kind: EntryKind<T>, fallback: T): StoredValue<T>;
  collection<T>(kind: EntryKind<T>): StoredCollection<T>;
  /** For entries too large to hold in memory. Write to it inside `inTurn`. */
  table<T>(kind: EntryKind<T>): Table<T>;
  /** Orders a task among all other writes and wipes. */
  inTurn: Queue;
  /** Fills every value and collection. */
  load(): Promise<void>;
  /** Removes everything stored, and resets every value and collection. */
  wipe(): Promise<void>;
  /** Registers state held elsewhere that a wipe must reset too. */
  onWipe(reset: () => void): void;
  /** For work that waits before it writes: tells whether a wipe has begun since this call. */
  watchForWipe(): () => boolean;
  /** True once a write that no screen awaits has failed. */
  hasBackgroundFailure: StoreApi<boolean>;
  reportBackgroundFailure(): void;
}

const VALUE_ID = 'value';

export function createStorage(disk: KeyValueStorage): Storage {
  const inTurn = createQueue();
  const loaders: (() => Promise<void>)[] = [];
  const resets: (() => void)[] = [];
  const hasBackgroundFailure = createStore(() => false);
  let wipes = 0;

  function mirror<State>(initial: State, read: () => Promise<State>): StoreApi<State> {
    const store = createStore<State>(() => initial);
    loaders.push(async () => store.setState(await read(), true));
    resets.push(() => store.setState(initial, true));
    return store;
  }

  function value<T>(kind: EntryKind<T>, fallback: T): StoredValue<T> {
    const table = createTable(disk, kind);
    const store = mirror(fallback, async () => {
      const entries = await table.read([VALUE_ID]);
      return entries.get(VALUE_ID) ?? fallback;
    });
    return {
      store,
      update: (change) =>
        inTurn(async () => {
          const next = change(store.getState());
          if (next === store.getState()) return;
          await table.write(VALUE_ID, next);
          store.setState(next, true);
        }),
    };
  }

  function collection<T>(kind: EntryKind<T>): StoredCollection<T> {
    const table = createTable(disk, kind);
    const store = mirror<ReadonlyMap<string, T>>(new Map(), () => table.ids().then(table.read));

    async function write(id: string, entry: T): Promise<void> {
      if (entry === store.getState().get(id)) return;
      await table.write(id, entry);
      store.setState(new Map(store.getState()).set(id, entry), true);
    }

    return {
      store,
      put: (id, entry) => inTurn(() => write(id, entry)),
      update: (id, change) =>
        inTurn(async () => {
          const entry = store.getState().get(id);
          if (entry !== undefined) await write(id, change(entry));
        }),
      remove: (id) =>
        inTurn(async () => {
          await table.remove([id]);
          const rest = new Map(store.getState());
          rest.delete(id);
          store.setState(rest, true);
        }),
    };
  }

  return {
    value,
    collection,
    table: (kind) => createTable(disk, kind),
    inTurn,
    hasBackgroundFailure,
    reportBackgroundFailure: () => hasBackgroundFailure.setState(true),
    load: () =>
      inTurn(async () => {
        await Promise.all(loaders.map((load) => load()));
      }),
    wipe() {
      wipes += 1;
      return inTurn(async () => {
        const keys = await disk.keys();
        await disk.remove(keys.filter((key) => key.startsWith(KEY_PREFIX))).catch(failWrite);
        for (const reset of resets) reset();
      });
    },
    watchForWipe() {
      const before = wipes;
      return () => wipes !== before;
    },
    onWipe(reset) {
      resets.push(reset);
    },
  };
}
