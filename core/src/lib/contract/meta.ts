import { z } from 'zod';
import { SOURCES } from '../catalog';

/** The reply to `GET /meta`. */
export const metaSchema = z.object({
  productCount: z.int(),
  onSaleCount: z.int(),
  /** When an import last changed the catalog; null before the first. */
  updatedAt: z.iso.datetime().nullable(),
  /** In Korean alphabetical order. */
  insurers: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      nameEn: z.string().nullable(),
      productCount: z.int(),
    }),
  ),
  sources: z.array(
    z.object({
      source: z.enum(SOURCES),
      /** The newest disclosure date among its products. */
      asOf: z.iso.date().nullable(),
      productCount: z.int(),
    }),
  ),
});
export type Meta = z.infer<typeof metaSchema>;

export const healthSchema = z.object({ status: z.literal('ok'), productCount: z.int() });
export type Health = z.infer<typeof healthSchema>;
