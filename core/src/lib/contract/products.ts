import { z } from 'zod';
import {
  coverageTypeSchema,
  genderSchema,
  MAX_AGE,
  MAX_NAME_LENGTH,
  MAX_PAYMENT_YEARS,
  productIdSchema,
  productSummarySchema,
  REFUND_TYPES,
  RENEWAL_TYPES,
  SALES_CHANNELS,
  UNDERWRITING_TYPES,
} from '../catalog';
import { priceSchema } from '../price';
import { booleanParam, integerParam, listParam, makeOptional, typedText } from './fields';

export const PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 100;
export const MAX_QUERY_LENGTH = 100;
export const MAX_CURSOR_LENGTH = 2400;
export const MAX_BUDGET_KRW = 999_999_999_999;

export const SORTS = [
  'insurerAsc',
  'nameAsc',
  'premiumAsc',
  'premiumDesc',
  'disclosedDesc',
] as const;
export type Sort = (typeof SORTS)[number];

/** The query string of `GET /products`. */
export const searchQuerySchema = z
  .object({
    age: integerParam(0, MAX_AGE).optional(),
    gender: genderSchema.optional(),
    coverageTypes: listParam(coverageTypeSchema).optional(),
    renewalType: makeOptional(z.enum([...RENEWAL_TYPES, 'any'])),
    paymentPeriodYears: makeOptional(integerParam(1, MAX_PAYMENT_YEARS)),
    maxPremiumKrw: makeOptional(integerParam(0, MAX_BUDGET_KRW)),
    insurerIds: listParam(z.string().max(MAX_NAME_LENGTH)).optional(),
    refundTypes: listParam(z.enum(REFUND_TYPES)).optional(),
    underwritingTypes: listParam(z.enum(UNDERWRITING_TYPES)).optional(),
    salesChannels: listParam(z.enum(SALES_CHANNELS)).optional(),
    query: typedText(0, MAX_QUERY_LENGTH).optional(),
    includeDiscontinued: makeOptional(booleanParam),
    /** Lets a product pass a filter on a field that it does not disclose. */
    includeUndisclosed: makeOptional(booleanParam),
    sort: makeOptional(z.enum(SORTS)),
    cursor: z.string().max(MAX_CURSOR_LENGTH).optional(),
    limit: makeOptional(integerParam(1, MAX_PAGE_SIZE)),
  })
  .superRefine((query, context) => {
    for (const field of ['age', 'gender'] as const) {
      if (query[field] === undefined && !query.query) {
        context.addIssue({ code: 'custom', path: [field], message: 'is required without a query' });
      }
    }
  });
export type SearchQuery = z.infer<typeof searchQuerySchema>;

/** The path parameters of every `/products/{id}` route. */
export const productPathSchema = z.object({ id: productIdSchema });

/** Each is a parameter's name, except `saleStatus`, which `includeDiscontinued` lifts. */
export const FILTER_NAMES = [
  'age',
  'gender',
  'saleStatus',
  'coverageTypes',
  'renewalType',
  'maxPremiumKrw',
  'insurerIds',
  'refundTypes',
  'underwritingTypes',
  'salesChannels',
  'query',
] as const;
export type FilterName = (typeof FILTER_NAMES)[number];

export const hiddenCountsSchema = z.object({
  /** For each active filter, how many more products would match without it. */
  byFilter: z.partialRecord(z.enum(FILTER_NAMES), z.int()),
  /** How many more would match with `includeUndisclosed`. */
  undisclosed: z.int(),
  /** How many match the text query but not the age, gender or sale status. */
  ownedLookup: z.int(),
});
export type HiddenCounts = z.infer<typeof hiddenCountsSchema>;

export const searchItemSchema = productSummarySchema.extend(priceSchema.shape);
export type SearchItem = z.infer<typeof searchItemSchema>;

export const searchPageSchema = z.object({
  count: z.int(),
  items: z.array(searchItemSchema),
  nextCursor: z.string().nullable(),
  /** On the first page only. */
  hidden: hiddenCountsSchema.optional(),
});
export type SearchPage = z.infer<typeof searchPageSchema>;
