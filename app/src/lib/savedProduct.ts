import { genderSchema, type ProductDetail } from '@naranhi/core/lib/catalog';
import { searchItemSchema } from '@naranhi/core/lib/contract/products';
import { choosePrice, type PriceRequest } from '@naranhi/core/lib/price';
import { z } from 'zod';

export const savedProductSchema = z.object({
  productId: z.string(),
  savedAt: z.iso.datetime(),
  /** Whose premium the snapshot holds. */
  priceFor: z.object({
    age: z.int().nullable(),
    gender: genderSchema.nullable(),
    paymentPeriodYears: z.int().nullable(),
  }),
  /** The product's row as it stood when saved: name, sale status, premium and its basis. */
  snapshot: searchItemSchema,
});
export type SavedProduct = z.infer<typeof savedProductSchema>;

export function toSavedProduct(
  { product, premiums }: ProductDetail,
  request: PriceRequest,
  now: Date,
): SavedProduct {
  const priceFor = {
    age: request.age ?? null,
    gender: request.gender ?? null,
    paymentPeriodYears: request.paymentPeriodYears ?? null,
  };
  return {
    productId: product.id,
    savedAt: now.toISOString(),
    priceFor,
    snapshot: searchItemSchema.parse({ ...product, ...choosePrice(product, premiums, priceFor) }),
  };
}
