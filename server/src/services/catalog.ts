import type { Meta } from '@naranhi/core/lib/contract/meta';
import { buildSearchIndex, type SearchIndex } from '@naranhi/core/lib/search/searchIndex';
import { createInterner } from '@naranhi/core/utils/interner';
import { cleanLine } from '@naranhi/core/utils/text';
import { ApiError } from '../lib/apiError';
import { createCachedProduct, type CachedProduct } from '../lib/cachedProduct';
import { describeCatalog } from '../lib/catalogMeta';
import type { CatalogReader, CatalogSnapshot } from '../lib/ports/catalogReader';
import { batches } from '../utils/batches';

/** Small enough that requests are served between batches. */
const BATCH_SIZE = 200;

/** One whole version of the catalog. */
interface CatalogView {
  version: string;
  products: ReadonlyMap<string, CachedProduct>;
  index: SearchIndex;
  /** In the order of `index.entries`. */
  summaryBytesByPosition: readonly Buffer[];
  meta: Meta;
}

export interface Catalog {
  current(): CatalogView;
  findProduct(id: string): CachedProduct;
  /** Builds a new version, if there is one, beside the old one and then swaps. */
  refresh(): Promise<void>;
}

async function readView(snapshot: CatalogSnapshot, previous?: CatalogView): Promise<CatalogView> {
  const products = new Map<string, CachedProduct>();
  const changedHashes = new Map<string, string>();
  for (const { id, contentHash } of snapshot.products) {
    const cached = previous?.products.get(id);
    if (cached?.contentHash === contentHash) products.set(id, cached);
    else changedHashes.set(id, contentHash);
  }

  const intern = createInterner();
  for (const ids of batches(changedHashes.keys(), BATCH_SIZE)) {
    for (const detail of await snapshot.readDetails(ids)) {
      const { id } = detail.product;
      products.set(id, createCachedProduct(detail, changedHashes.get(id)!, intern));
    }
  }

  const index = buildSearchIndex([...products.values()].map((product) => product.entry));
  const summaries = index.entries.map((entry) => entry.summary);
  return {
    version: snapshot.version,
    products,
    index,
    summaryBytesByPosition: summaries.map(({ id }) => products.get(id)!.json.summaryBytes),
    meta: describeCatalog(summaries, snapshot.updatedAt),
  };
}

export function createCatalog(reader: CatalogReader): Catalog {
  let view: CatalogView | undefined;

  function current(): CatalogView {
    if (!view) throw new ApiError('unavailable', 'The catalog is still loading.');
    return view;
  }

  return {
    current,
    findProduct(id) {
      // The import applies cleanLine to every id, so the id as the operator wrote it also resolves.
      const product = current().products.get(cleanLine(id));
      if (!product) throw new ApiError('not_found', 'There is no such product.');
      return product;
    },
    async refresh() {
      if (view && view.version === (await reader.currentVersion())) return;
      view = await reader.withSnapshot((snapshot) => readView(snapshot, view));
    },
  };
}
