import type { Meta } from '@naranhi/core/lib/contract/meta';
import { buildSearchIndex, type SearchIndex } from '@naranhi/core/lib/search/searchIndex';
import { ApiError } from '../lib/apiError';
import { describeCatalog } from '../lib/catalogMeta';
import { holdProduct, type HeldProduct } from '../lib/heldProduct';
import type { CatalogReader, CatalogSnapshot } from '../lib/ports/catalogReader';

/** Small enough that requests are served between batches. */
const BATCH_SIZE = 200;

/** One whole version of the catalog. */
interface CatalogView {
  version: string;
  products: ReadonlyMap<string, HeldProduct>;
  index: SearchIndex;
  meta: Meta;
}

export interface Catalog {
  current(): CatalogView;
  findProduct(id: string): HeldProduct;
  /** Builds a new version, if there is one, beside the old one and then swaps. */
  refresh(): Promise<void>;
}

async function readView(snapshot: CatalogSnapshot, previous?: CatalogView): Promise<CatalogView> {
  const products = new Map<string, HeldProduct>();
  const changed = new Map<string, string>();
  for (const { id, contentHash } of snapshot.products) {
    const held = previous?.products.get(id);
    if (held?.contentHash === contentHash) products.set(id, held);
    else changed.set(id, contentHash);
  }

  const ids = [...changed.keys()];
  for (let start = 0; start < ids.length; start += BATCH_SIZE) {
    for (const detail of await snapshot.readDetails(ids.slice(start, start + BATCH_SIZE))) {
      products.set(detail.product.id, holdProduct(detail, changed.get(detail.product.id)!));
    }
  }

  const entries = [...products.values()].map((product) => product.entry);
  const summaries = entries.map((entry) => entry.summary);
  return {
    version: snapshot.version,
    products,
    index: buildSearchIndex(entries),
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
      const product = current().products.get(id);
      if (!product) throw new ApiError('not_found', 'There is no such product.');
      return product;
    },
    async refresh() {
      if (view && view.version === (await reader.currentVersion())) return;
      view = await reader.withSnapshot((snapshot) => readView(snapshot, view));
    },
  };
}
