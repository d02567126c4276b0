import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { QuotaStore } from '@naranhi/server/lib/ports/quotaStore';
import { openServerStores } from '@naranhi/server/plugins/postgres/serverStores';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { startFront } from '../../../dev/server/front';
import { exportedSite, metroSite } from '../../../dev/server/sites';
import { startServer } from '../../support/processes';

function createSiteHandler(appSource: string) {
  return appSource.startsWith('http://') ? metroSite(appSource) : exportedSite(appSource);
}

/** Counts all questions under one date, so that midnight KST cannot reset a quota in mid-test. */
function pinQuotaDate(quota: QuotaStore): QuotaStore {
  const dateKst = '2999-01-01';
  return {
    used: (day) => quota.used({ ...day, dateKst }),
    claim: (claim, holdMs) => quota.claim({ ...claim, dateKst }, holdMs),
    release: (claim) => quota.release({ ...claim, dateKst }),
    deleteBefore: async () => undefined,
  };
}

/** Serves `appSource`, an export directory or a dev server URL, with the API and its fault switches. */
export async function serveApp(appSource: string, databaseUrl: string) {
  const stores = await openServerStores(databaseUrl);
  const front = await startFront({
    stores: { ...stores, quota: pinQuotaDate(stores.quota) },
    site: createSiteHandler(appSource),
  });
  return {
    url: front.url,
    async stop() {
      await front.stop();
      await stores.close();
    },
  };
}

/** Like `serveApp`, but the API is the process that `npm start` runs, with its production log. */
export async function serveAppWithProductionApi(appSource: string, databaseUrl: string) {
  const api = await startServer({ databaseUrl });
  const proxy = express()
    .use('/api', createProxyMiddleware({ target: api.url }))
    .use(createSiteHandler(appSource))
    .listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    readLog: api.log,
    async stop() {
      proxy.close().closeAllConnections();
      await api.stop();
    },
  };
}
