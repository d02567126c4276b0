import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { createPolicyExtractor } from '@naranhi/server/plugins/pdf/policyExtractor';
import { createPolicyFetcher } from '@naranhi/server/plugins/policyFetcher';
import { importPolicies } from '@naranhi/server/services/policyImport';
import type { SampleCatalog } from '../samples/catalog';
import type { Stores } from './front';
import { createMemoryCatalog } from './memoryCatalog';
import { createMemoryPolicies } from './memoryPolicies';
import { createMemoryQuota } from './memoryQuota';

/** Holds the samples in memory. Their policies go through the real extraction. */
export async function openSampleStores(catalogFile: string): Promise<Stores> {
  const catalog: SampleCatalog = JSON.parse(await readFile(catalogFile, 'utf8'));
  const sources = catalog.products.map((product) => ({
    ...product,
    policyFile: product.policyFile && join(dirname(catalogFile), product.policyFile),
    previous: null,
  }));
  const store = createMemoryPolicies();
  const extractor = createPolicyExtractor();
  const fetcher = createPolicyFetcher({ allowPrivateHosts: false });
  const { states } = await importPolicies(sources, { store, fetcher, extractor }).finally(() =>
    extractor.close(),
  );

  const updatedAt = new Date().toISOString();
  const details = catalog.products.map(({ policyFile, ...product }) => ({
    product: { ...product, policy: states.get(product.id)!, updatedAt },
    premiums: catalog.premiums.filter(({ productId }) => productId === product.id),
    coverages: catalog.coverages.filter(({ productId }) => productId === product.id),
  }));
  return {
    catalog: createMemoryCatalog(details, updatedAt),
    policies: store,
    quota: createMemoryQuota(),
  };
}
