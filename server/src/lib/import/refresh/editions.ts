import { groupBy } from '../../../utils/maps';
import type { ListedProduct } from '../catalog/tableSet';
import { counted, firstFew, type Findings } from '../report';
import type { Entry, Revision } from './entry';

function isOnSale({ product }: Entry): boolean {
  return product.saleStatus === 'onSale';
}

/**
 * A product belongs to the catalog that first listed it. Files that list over half of a catalog's
 * products on sale are its new edition, whatever they are called, and what they leave out for the
 * insurers in them is discontinued. Any other file only adds and updates.
 */
export function applyEditions(
  revision: Revision,
  listed: ListedProduct[],
  force: boolean,
  findings: Findings,
): void {
  const listedIds = new Set(listed.map(({ id }) => id));
  const catalogs = groupBy(revision.stored.values(), ({ origin }) => origin.catalogId);

  for (const [file, rows] of groupBy(listed, (row) => row.file)) {
    const own = rows.flatMap(({ id }) => revision.get(id) ?? []).filter((e) => !e.origin.download);
    const insurerIds = new Set(own.map(({ product }) => product.insurerId));
    const continued: string[] = [];

    for (const catalogId of new Set(own.flatMap(({ origin }) => origin.catalogId ?? []))) {
      const onSale = catalogs.get(catalogId)?.filter(isOnSale) ?? [];
      const absent = onSale.filter(({ product }) => !listedIds.has(product.id));
      const ending = absent.filter(({ product }) => insurerIds.has(product.insurerId));

      if (force || absent.length === 0 || absent.length * 2 < onSale.length) {
        continued.push(catalogId);
        for (const { product } of ending) revision.put({ ...product, saleStatus: 'discontinued' });
      } else if (ending.length > 0) {
        const names = firstFew(ending.map(({ product }) => product.name));
        findings.notes.push(
          `${file.label} lists no more than half of an earlier catalog, so it did not discontinue the ${counted(ending.length, 'product')} that it lacks (${names}). Add --force if it should.`,
        );
      }
    }

    const added = own.filter(({ origin }) => origin.catalogId === null);
    // A new catalog is named after its first product, which no other catalog can hold.
    const catalogId = continued.length === 1 ? continued[0] : added[0]?.product.id;
    for (const { product } of added) revision.put(product, { catalogId });
  }
}
