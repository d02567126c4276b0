import type { ProductDetail } from '@naranhi/core/lib/catalog';
import type { CatalogReader, CatalogSnapshot } from '@naranhi/server/lib/ports/catalogReader';

/** A catalog that never changes. */
export function createMemoryCatalog(details: ProductDetail[], updatedAt: string): CatalogReader {
  const byId = new Map(details.map((detail) => [detail.product.id, detail]));
  const snapshot: CatalogSnapshot = {
    version: updatedAt,
    updatedAt,
    products: [...byId.keys()].map((id) => ({ id, contentHash: `${id}-${Date.parse(updatedAt)}` })),
    readDetails: async (ids) => ids.flatMap((id) => byId.get(id) ?? []),
  };
  return {
    currentVersion: async () => snapshot.version,
    withSnapshot: (read) => read(snapshot),
  };
}
