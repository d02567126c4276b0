import { z } from 'zod';
import {
  packProduct,
  storedProductSchema,
  unpackProduct,
  type FetchedProduct,
} from '../lib/storedProduct';
import type { Storage } from './storage';

/** Android gives the app 6 MB in all, which also holds reminders and questions. */
const BUDGET_BYTES = 3_000_000;

const usageSchema = z.object({ bytes: z.int(), usedAt: z.int() });

export interface ProductCache {
  read(productId: string): Promise<FetchedProduct | null>;
  /** Makes room by dropping the products viewed longest ago, but never a saved one. */
  write(product: FetchedProduct): Promise<void>;
}

export function createProductCache(
  storage: Storage,
  isSaved: (productId: string) => boolean,
): ProductCache {
  const copies = storage.table({ name: 'product', version: 1, schema: storedProductSchema });
  // Kept beside the copies, so that making room does not have to read megabytes.
  const usages = storage.table({ name: 'productUsage', version: 1, schema: usageSchema });
  let known: Map<string, z.infer<typeof usageSchema>> | undefined;
  storage.onWipe(() => known?.clear());

  async function loadUsages(): Promise<NonNullable<typeof known>> {
    const ids = await copies.ids();
    const stored = await usages.read(ids);
    // A copy whose usage record is damaged is the first to go.
    return new Map(ids.map((id) => [id, stored.get(id) ?? { bytes: 0, usedAt: 0 }]));
  }

  async function write(product: FetchedProduct): Promise<void> {
    const { id } = product.detail.product;
    const packed = packProduct(product);
    const bytes = new TextEncoder().encode(JSON.stringify(packed)).length;

    known ??= await loadUsages();
    const others = [...known].filter(([otherId]) => otherId !== id);
    let total = others.reduce((sum, [, usage]) => sum + usage.bytes, bytes);
    for (const [otherId, usage] of others.sort(([, a], [, b]) => a.usedAt - b.usedAt)) {
      if (total <= BUDGET_BYTES) break;
      if (isSaved(otherId)) continue;
      await copies.remove([otherId]);
      await usages.remove([otherId]);
      known.delete(otherId);
      total -= usage.bytes;
    }

    const usage = { bytes, usedAt: Date.now() };
    await copies.write(id, packed);
    known.set(id, usage);
    await usages.write(id, usage);
  }

  return {
    async read(productId) {
      const stored = (await copies.read([productId])).get(productId);
      return stored ? unpackProduct(stored) : null;
    },
    write: (product) => storage.inTurn(() => write(product)),
  };
}
