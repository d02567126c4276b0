import { randomUUID } from 'node:crypto';
import { ApiFailure } from '../../src/lib/ports/api';
import { detailOf } from './productDetail';

function channel() {
  const listeners = new Set();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value) => Promise.all([...listeners].map((listener) => listener(value))),
  };
}

function fakeApi() {
  const refuse = () => jest.fn(() => Promise.reject(new ApiFailure('server')));
  const meta = { productCount: 0, onSaleCount: 0, updatedAt: null, insurers: [], sources: [] };
  return {
    searchProducts: jest.fn(async () => ({ count: 0, items: [], nextCursor: null })),
    getProduct: jest.fn(async (id) => detailOf({ id })),
    getClauses: jest.fn(async () => ({ clauses: [] })),
    getMeta: jest.fn(async () => meta),
    ask: refuse(),
    getQuota: refuse(),
    checkHealth: jest.fn(async () => undefined),
    policyUrl: (id) => `https://api.test/products/${id}/policy`,
  };
}

function fakeStorage() {
  const entries = new Map();
  return {
    entries,
    keys: async () => [...entries.keys()],
    read: async (keys) =>
      new Map(keys.filter((key) => entries.has(key)).map((key) => [key, entries.get(key)])),
    write: jest.fn(async (key, text) => void entries.set(key, text)),
    remove: jest.fn(async (keys) => keys.forEach((key) => entries.delete(key))),
  };
}

function fakeNotifications() {
  const taps = channel();
  const pending = new Map();
  const fake = {
    pending,
    tap: taps.emit,
    /** The permission now, and what the user will answer when asked. */
    current: 'undetermined',
    answer: 'granted',
    prepare: jest.fn(async () => undefined),
    permission: async () => fake.current,
    requestPermission: jest.fn(async () => {
      if (fake.current === 'undetermined') fake.current = fake.answer;
      return fake.current;
    }),
    pendingIds: async () => [...pending.keys()],
    schedule: jest.fn(async (notification) => void pending.set(notification.id, notification)),
    cancel: async (id) => void pending.delete(id),
    clear: jest.fn(async () => pending.clear()),
    onTap: taps.listen,
  };
  return fake;
}

/** In-memory plugins, plus `network.report`, `device.foreground` and `notifications.tap`. */
export function fakePlugins() {
  const network = channel();
  const foreground = channel();
  const done = () => jest.fn(async () => undefined);
  return {
    api: fakeApi(),
    storage: fakeStorage(),
    notifications: fakeNotifications(),
    network: { watch: network.listen, report: network.emit },
    device: {
      openPage: done(),
      openSettings: done(),
      share: done(),
      requestReview: done(),
      newId: () => randomUUID(),
      language: () => 'ko',
      onForeground: foreground.listen,
      foreground: foreground.emit,
    },
    ads: { loadBanner: jest.fn(() => Promise.reject(new Error('No banner'))) },
    pdf: { View: jest.fn(() => null), clearCache: done() },
    DateTimeField: jest.fn(({ children }) => children),
  };
}
