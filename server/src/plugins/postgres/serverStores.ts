import { ApiError } from '../../lib/apiError';
import type { CatalogReader } from '../../lib/ports/catalogReader';
import type { PolicyReader } from '../../lib/ports/policyReader';
import type { QuotaStore } from '../../lib/ports/quotaStore';
import { createCatalogReader } from './catalogReader';
import { connect } from './connect';
import { migrate } from './migrate';
import { createPolicyStore } from './policyStore';
import { createQuotaStore } from './quotaStore';

const REQUEST_TIMEOUT_MS = 3000;
const CATALOG_TIMEOUT_MS = 10_000;

export interface ServerStores {
  catalog: CatalogReader;
  policies: PolicyReader;
  quota: QuotaStore;
  close(): Promise<void>;
}

function unavailable(cause: unknown): never {
  throw new ApiError('unavailable', 'The database is not answering. Try again soon.', { cause });
}

/** Migrates the database and opens what the API reads and writes in it. */
export async function openServerStores(url: string): Promise<ServerStores> {
  const migrating = connect(url);
  await migrate(migrating).finally(() => migrating.close());

  // Two pools, so that a rush of questions cannot keep a new catalog from being noticed.
  const forCatalog = connect(url, CATALOG_TIMEOUT_MS);
  const forRequests = connect(url, REQUEST_TIMEOUT_MS);
  const policies = createPolicyStore(forRequests);
  const quota = createQuotaStore(forRequests);

  return {
    catalog: createCatalogReader(forCatalog),
    policies: {
      readPdfSlice: (version, offset, length) =>
        policies.readPdfSlice(version, offset, length).catch(unavailable),
      readChunks: (version) => policies.readChunks(version).catch(unavailable),
    },
    quota: {
      used: (day) => quota.used(day).catch(unavailable),
      claim: (claim, holdMs) => quota.claim(claim, holdMs).catch(unavailable),
      release: (claim) => quota.release(claim).catch(unavailable),
      deleteBefore: (dateKst) => quota.deleteBefore(dateKst).catch(unavailable),
    },
    async close() {
      await Promise.all([forCatalog.close(), forRequests.close()]);
    },
  };
}
