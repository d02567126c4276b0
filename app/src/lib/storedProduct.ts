import {
  coverageItemSchema,
  genderSchema,
  premiumBasisSchema,
  productSchema,
  type PremiumBasis,
  type PremiumRow,
  type ProductDetail,
} from '@naranhi/core/lib/catalog';
import { compareCodeUnits } from '@naranhi/core/utils/text';
import { z } from 'zod';

export interface FetchedProduct {
  detail: ProductDetail;
  fetchedAt: string;
}

/**
 * Premiums for consecutive ages: gender, payment period, index into `bases`, first age, and each
 * premium as its difference from the one before. That is about a twentieth of the rows' size.
 */
const runSchema = z.tuple([
  genderSchema,
  z.int().nullable(),
  z.int().nullable(),
  z.int(),
  z.array(z.int()),
]);
type Run = z.infer<typeof runSchema>;

export const storedProductSchema = z.object({
  fetchedAt: z.iso.datetime(),
  product: productSchema,
  coverages: z.array(coverageItemSchema.omit({ productId: true })),
  bases: z.array(premiumBasisSchema),
  runs: z.array(runSchema),
});
type StoredProduct = z.infer<typeof storedProductSchema>;

function byGenderAgeAndPeriod(a: PremiumRow, b: PremiumRow): number {
  return (
    compareCodeUnits(a.gender, b.gender) ||
    a.age - b.age ||
    (a.paymentPeriodYears ?? 0) - (b.paymentPeriodYears ?? 0)
  );
}

function packPremiums(rows: PremiumRow[]): Pick<StoredProduct, 'bases' | 'runs'> {
  const bases: PremiumBasis[] = [];
  const basisIndexes = new Map<string, number>();
  function indexOf(basis: PremiumBasis): number {
    const key = JSON.stringify(basis);
    const index = basisIndexes.get(key) ?? bases.push(basis) - 1;
    basisIndexes.set(key, index);
    return index;
  }

  const runs: Run[] = [];
  const open = new Map<string, { last: PremiumRow; steps: number[] }>();
  for (const row of [...rows].sort(byGenderAgeAndPeriod)) {
    const basis = row.basis ? indexOf(row.basis) : null;
    const key = `${row.gender} ${row.paymentPeriodYears} ${basis}`;
    const run = open.get(key);
    if (run?.last.age === row.age - 1) {
      run.steps.push(row.monthlyPremiumKrw - run.last.monthlyPremiumKrw);
      run.last = row;
    } else {
      const steps = [row.monthlyPremiumKrw];
      runs.push([row.gender, row.paymentPeriodYears, basis, row.age, steps]);
      open.set(key, { last: row, steps });
    }
  }
  return { bases, runs };
}

function unpackPremiums({ product, bases, runs }: StoredProduct): PremiumRow[] {
  const rows = runs.flatMap(([gender, paymentPeriodYears, basis, firstAge, steps]) => {
    let premium = 0;
    return steps.map((step, offset): PremiumRow => {
      premium += step;
      return {
        productId: product.id,
        gender,
        age: firstAge + offset,
        paymentPeriodYears,
        monthlyPremiumKrw: premium,
        ...(basis !== null && { basis: bases[basis] }),
      };
    });
  });
  return rows.sort(byGenderAgeAndPeriod);
}

export function packProduct({ detail, fetchedAt }: FetchedProduct): StoredProduct {
  return {
    fetchedAt,
    product: detail.product,
    coverages: detail.coverages.map(({ productId, ...coverage }) => coverage),
    ...packPremiums(detail.premiums),
  };
}

export function unpackProduct(stored: StoredProduct): FetchedProduct {
  const { product, fetchedAt } = stored;
  const coverages = stored.coverages.map((coverage) => ({ productId: product.id, ...coverage }));
  return { fetchedAt, detail: { product, coverages, premiums: unpackPremiums(stored) } };
}
