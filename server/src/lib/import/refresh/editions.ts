import { groupBy } from '../../../utils/maps';
import type { ListedProduct } from '../catalog/tableSet';
import { counted, firstFew, type Findings } from '../report';
import type { Entry, Revision } from './entry';

function isOnSale({ product }: Entry): boolean {
  return product.saleStatus === 'onSale';
}

function isOperatorProduct({ origin }: Entry): boolean {
  return origin.download === null;
}

function discontinueProducts(revision: Revision, entries: Entry[]): void {
  for (const { product } of entries) revision.put({ ...product, saleStatus: 'discontinued' });
}

/**
 * Discontinues the operator's products that an import no longer lists; with `replace`, all of them.
 * Otherwise a product belongs to the catalog that first listed it, and only a new edition of that
 * catalog discontinues it: a file that lists its insurer, in an import that lists over half of the
 * catalog's products on sale.
 */
export function applyEditions(
  revision: Revision,
  listed: ListedProduct[],
  replace: boolean,
  findings: Findings,
): void {
  const entriesByFile = [...groupBy(listed, ({ file }) => file).values()]
    .map((rows) => rows.flatMap(({ id }) => revision.get(id) ?? []).filter(isOperatorProduct))
    .filter((entries) => entries.length > 0);
  if (entriesByFile.length === 0) {
    if (replace) throw new Error('--replace needs a catalog that lists your own products.');
    return;
  }

  const listedIds = new Set(listed.map(({ id }) => id));
  const isAbsent = ({ product }: Entry): boolean => !listedIds.has(product.id);
  const onSale = [...revision.stored.values()].filter(isOperatorProduct).filter(isOnSale);
  const catalogs = groupBy(onSale, ({ origin }) => origin.catalogId);
  if (replace) discontinueProducts(revision, onSale.filter(isAbsent));

  for (const entries of entriesByFile) {
    const insurerIds = new Set(entries.map(({ product }) => product.insurerId));
    const continuedIds: string[] = [];
    for (const catalogId of new Set(entries.flatMap(({ origin }) => origin.catalogId ?? []))) {
      const members = catalogs.get(catalogId) ?? [];
      const absent = members.filter(isAbsent);
      if (!replace && absent.length > 0 && absent.length * 2 >= members.length) continue;
      continuedIds.push(catalogId);
      discontinueProducts(
        revision,
        absent.filter(({ product }) => insurerIds.has(product.insurerId)),
      );
    }

    const added = entries.filter(({ origin }) => origin.catalogId === null);
    // A new catalog is named after its first product, which no other catalog can hold.
    const catalogId = continuedIds.length === 1 ? continuedIds[0] : added[0]?.product.id;
    for (const { product } of added) revision.put(product, { catalogId });
  }

  const keptNames = onSale
    .filter((entry) => isAbsent(entry) && isOnSale(revision.get(entry.product.id) ?? entry))
    .map(({ product }) => product.name);
  if (keptNames.length > 0) {
    findings.notes.push(
      `Still on sale, though not in these files: ${counted(keptNames.length, 'product')} of your own (${firstFew(keptNames)}). If these files are your whole catalog, add --replace.`,
    );
  }
}
