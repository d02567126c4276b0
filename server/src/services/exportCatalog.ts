import type { ProductDetail } from '@naranhi/core/lib/catalog';
import { compareCodeUnits } from '@naranhi/core/utils/text';
import { TABLES, type TableName } from '../lib/import/catalog/columns';
import { COVERAGE_CELLS, PREMIUM_CELLS, PRODUCT_CELLS } from '../lib/import/catalog/exportRows';
import { SHEET_NAMES } from '../lib/import/catalog/header';
import { MAX_EXPORTED_ROWS } from '../lib/import/limits';
import { exportStamp } from '../lib/import/refresh/corrections';
import type { Entry } from '../lib/import/refresh/entry';
import type { CatalogReader } from '../lib/ports/catalogReader';
import type { CatalogWriter } from '../lib/ports/catalogWriter';
import type { Progress } from '../lib/ports/progress';
import type { ExportCell, ExportSheet, WriteWorkbook } from '../lib/ports/workbookWriter';
import { batches } from '../utils/batches';

const PRODUCTS_PER_READ = 500;
const { compare } = new Intl.Collator('ko');

interface ExportPlugins {
  catalog: CatalogWriter;
  reader: CatalogReader;
  writeWorkbook: WriteWorkbook;
  progress: Progress;
}

export interface ExportOutcome {
  productCount: number;
  /** False if the premiums and coverages are too many for a workbook. */
  withDetails: boolean;
}

function sheetOf<T>(
  table: TableName,
  cells: Record<string, (item: T) => ExportCell>,
  items: T[],
): ExportSheet {
  return {
    name: SHEET_NAMES[table],
    columns: Object.keys(cells).map((field) => ({
      title: TABLES[table].titleOf(field),
      hidden: field === 'exportStamp',
    })),
    rows: items.map((item) => Object.values(cells).map((write) => write(item))),
  };
}

function byInsurerAndName({ product: a }: Entry, { product: b }: Entry): number {
  return (
    compare(a.insurerName, b.insurerName) || compare(a.name, b.name) || compareCodeUnits(a.id, b.id)
  );
}

async function detailSheets(
  ids: string[],
  { reader, progress }: ExportPlugins,
): Promise<ExportSheet[]> {
  return reader.withSnapshot(async (snapshot) => {
    const details: ProductDetail[] = [];
    let rows = 0;
    for (const batch of batches(ids, PRODUCTS_PER_READ)) {
      const read = await snapshot.readDetails(batch);
      read.sort((a, b) => batch.indexOf(a.product.id) - batch.indexOf(b.product.id));
      details.push(...read);
      for (const { premiums, coverages } of read) rows += premiums.length + coverages.length;
      if (rows > MAX_EXPORTED_ROWS) return [];
      progress.show('Reading products', details.length, ids.length);
    }

    const premiums = details.flatMap((detail) =>
      detail.premiums.sort(
        (a, b) =>
          a.age - b.age ||
          compareCodeUnits(b.gender, a.gender) ||
          Number(a.paymentPeriodYears) - Number(b.paymentPeriodYears),
      ),
    );
    const coverages = details.flatMap((detail) => detail.coverages);
    return [
      sheetOf('premiums', PREMIUM_CELLS, premiums),
      sheetOf('coverages', COVERAGE_CELLS, coverages),
    ];
  });
}

/** Writes the catalog as a workbook which, imported as it is, changes nothing. */
export async function exportCatalog(plugins: ExportPlugins): Promise<ExportOutcome> {
  const { entries, details } = await plugins.catalog.exclusively(async (catalog) => {
    const entries = (await catalog.readEntries()).sort(byInsurerAndName);
    const ids = entries.map(({ product }) => product.id);
    return { entries, details: await detailSheets(ids, plugins) };
  }, plugins.progress);

  const products = entries.map(({ product, origin }) => ({
    ...product,
    policyFile: origin.policyFile?.name,
    exportStamp: exportStamp(origin.download?.product),
  }));
  await plugins.writeWorkbook([sheetOf('products', PRODUCT_CELLS, products), ...details]);
  return { productCount: products.length, withDetails: details.length > 0 };
}
