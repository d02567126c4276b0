import { test as base, expect } from '@playwright/test';
import type { Faults } from '../../../dev/server/faults';
import { serveApp } from './serveApp';

export { expect };

export interface FaultSwitches {
  /** Replaces all the server's fault switches, so `{}` turns them off. */
  set(faults: Faults): Promise<void>;
}

interface TestFixtures {
  faults: FaultSwitches;
  /** The URLs requested from any other origin. They get an empty response and are never sent. */
  externalRequests: string[];
  /** Uncaught errors, which fail the test unless it takes them out. */
  pageErrors: Error[];
}

interface WorkerFixtures {
  /** TEST_DATABASE_URL, which holds the sample catalog unless the caller sets it. */
  databaseUrl: string;
  appUrl: string;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  databaseUrl: [process.env.TEST_DATABASE_URL ?? '', { scope: 'worker' }],

  // Each worker has its own server, so one test's switches never reach another.
  appUrl: [
    async ({ databaseUrl }, use) => {
      const { url, stop } = await serveApp(process.env.TEST_APP!, databaseUrl);
      await use(url);
      await stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ appUrl }, use) => use(appUrl),

  faults: async ({ appUrl }, use) => {
    async function set(faults: Faults) {
      const body = JSON.stringify(faults);
      const response = await fetch(`${appUrl}/dev/faults`, { method: 'PUT', body });
      if (!response.ok) throw new Error(await response.text());
    }
    await use({ set });
    await set({});
  },

  externalRequests: [
    async ({ context, baseURL }, use) => {
      const urls: string[] = [];
      await context.route(
        (url) => url.origin !== baseURL,
        (route) => {
          urls.push(route.request().url());
          return route.fulfill({ contentType: 'text/html', body: '' });
        },
      );
      await use(urls);
    },
    { auto: true },
  ],

  pageErrors: [
    async ({ context }, use) => {
      const errors: Error[] = [];
      context.on('weberror', (event) => errors.push(event.error()));
      await use(errors);
      expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],
});
