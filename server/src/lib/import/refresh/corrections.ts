import { digest } from '../../../utils/digest';
import type { ProductFields } from '../batch';
import { CellError } from '../catalog/cells';
import { PRODUCTS, type ProductCells } from '../catalog/columns';
import { PRODUCT_CELLS } from '../catalog/exportRows';

/** A download's insurer, date, figures and their basis are the source's alone. */
const CORRECTABLE = new Set<string>([
  'name',
  'productCode',
  'saleStatus',
  'disclosureUrl',
  'policyDocUrl',
  'coverageTypes',
  'optionalCoverageTypes',
  'renewalType',
  'renewalCycleYears',
  'paymentPeriods',
  'minAge',
  'maxAge',
  'genders',
  'refundType',
  'underwritingType',
  'salesChannels',
] satisfies (keyof ProductFields & keyof ProductCells)[]);

const MARK_LENGTH = 6;

function markOf(field: string, value: unknown): string {
  const unordered = Array.isArray(value) ? value.map(digest).sort() : value;
  return digest([field, unordered]).slice(0, MARK_LENGTH);
}

/** A short hash of each cell that a download fills, as that cell would be read back. */
function marksOf(downloaded: ProductFields): string[] {
  return Object.entries(PRODUCT_CELLS).flatMap(([field, write]) => {
    const cell = write(downloaded);
    try {
      return cell === null ? [] : markOf(field, Object.values(PRODUCTS.read({ [field]: cell }))[0]);
    } catch (error) {
      // No cell that was read can equal a value that cannot be.
      if (error instanceof CellError) return [];
      throw error;
    }
  });
}

/**
 * What an export records of the download behind a row. Without it, importing last month's workbook
 * would take every cell that a newer download has changed for a correction.
 */
export function exportStamp(downloaded: ProductFields | undefined): string {
  return ['v1', ...(downloaded ? marksOf(downloaded) : [])].join(' ');
}

export function withCorrections(
  downloaded: ProductFields,
  corrections: Partial<ProductFields>,
): ProductFields {
  const product = { ...downloaded, ...corrections };
  const { coverageTypes, optionalCoverageTypes } = product;
  return {
    ...product,
    optionalCoverageTypes: optionalCoverageTypes.filter((type) => coverageTypes.includes(type)),
  };
}

/**
 * A cell that differs from the download is a correction; a blank or equal one clears it; a column
 * that the file lacks changes nothing. `fixed` lists differing cells that cannot be corrected.
 */
export function reviseCorrections(
  downloaded: ProductFields,
  previous: Partial<ProductFields>,
  row: ProductCells,
): { corrections: Partial<ProductFields>; fixed: string[] } {
  const { exportStamp: stamp, policyFile: _policyFile, ...cells } = row;
  const asDownloaded = new Set([
    ...marksOf(downloaded),
    ...Object.entries(downloaded).map(([field, value]) => markOf(field, value)),
    ...(stamp?.split(' ') ?? []),
  ]);

  const corrections: Record<string, unknown> = { ...previous };
  const fixed: string[] = [];
  for (const [field, value] of Object.entries(cells)) {
    if (value === null || asDownloaded.has(markOf(field, value))) delete corrections[field];
    else if (CORRECTABLE.has(field)) corrections[field] = value;
    else fixed.push(field);
  }
  return { corrections, fixed };
}
