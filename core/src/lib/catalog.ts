import { z } from 'zod';
import { COVERAGE_TYPES } from './taxonomy';

// Throughout the catalog, null means "the source does not say". It never means "none".

export const MAX_AGE = 100;
export const MAX_PAYMENT_YEARS = 120;
export const MAX_MONTHLY_PREMIUM_KRW = 4_000_000_000;
export const MAX_ID_LENGTH = 100;
export const MAX_NAME_LENGTH = 300;

export const GENDERS = ['F', 'M'] as const;
export const RENEWAL_TYPES = ['renewable', 'nonRenewable'] as const;
export const SALE_STATUSES = ['onSale', 'discontinued'] as const;
/** 순수보장, 만기환급, 무해지·저해지, and 일반 (an ordinary surrender value). */
export const REFUND_TYPES = ['pure', 'maturity', 'lowSurrender', 'standard'] as const;
/** 일반심사, 간편심사, 무심사. */
export const UNDERWRITING_TYPES = ['standard', 'simplified', 'guaranteed'] as const;
/** 온라인(CM), 전화(TM), 대면, 방카슈랑스, 기타. */
export const SALES_CHANNELS = ['online', 'phone', 'agent', 'bank', 'other'] as const;
/** 생명보험협회, 보험다모아, the operator's own catalog, and fictional products. */
export const SOURCES = ['klia', 'damoa', 'operator', 'sample'] as const;
/** Why a product has no readable policy. `none` means that no document was named. */
export const POLICY_PROBLEMS = [
  'none',
  'missing',
  'notPdf',
  'encrypted',
  'scanned',
  'damaged',
  'tooLarge',
] as const;

export const genderSchema = z.enum(GENDERS);
export const coverageTypeSchema = z.enum(COVERAGE_TYPES);
export const productIdSchema = z.string().min(1).max(MAX_ID_LENGTH);

/** 20년, 80세, 종신, 전기납, 일시납. */
export const periodSchema = z.union([
  z.object({ kind: z.enum(['years', 'toAge']), value: z.int().positive() }),
  z.object({ kind: z.enum(['life', 'wholeTerm', 'single']) }),
]);

/** What a price buys. */
export const premiumBasisSchema = z.object({
  sumInsuredKrw: z.int().positive().nullable(),
  /** The source's wording where it is not one sum in won: 1구좌, 10만달러. */
  sumInsuredText: z.string().nullable(),
  term: periodSchema.nullable(),
  /** A payment period that the row's `paymentPeriodYears` cannot state: 80세납, 전기납. */
  payment: periodSchema.nullable(),
  scope: z.enum(['mainContract', 'wholePlan']).nullable(),
});

/** A figure that is above zero, in won, monthly and for a known age. */
export const premiumRowSchema = z.object({
  productId: productIdSchema,
  gender: genderSchema,
  age: z.int().min(0).max(MAX_AGE),
  paymentPeriodYears: z.int().min(1).max(MAX_PAYMENT_YEARS).nullable(),
  monthlyPremiumKrw: z.int().min(1).max(MAX_MONTHLY_PREMIUM_KRW),
  /** Present only where it differs from the product's. */
  basis: premiumBasisSchema.optional(),
});

/** A disclosed figure that is not this person's monthly premium in won. */
export const referencePremiumSchema = z.object({
  gender: genderSchema.nullable(),
  age: z.int().nullable(),
  amount: z.number().positive(),
  currency: z.enum(['KRW', 'USD']),
  cycle: z.enum(['monthly', 'yearly', 'single']).nullable(),
  paymentPeriodYears: z.int().nullable(),
  /** Present only where it differs from the product's. */
  basis: premiumBasisSchema.optional(),
});

export const coverageItemSchema = z.object({
  productId: productIdSchema,
  name: z.string(),
  /** The closest id in the taxonomy. */
  category: coverageTypeSchema.nullable(),
  amountKrw: z.int().nullable(),
  /** The source's wording where it is not one sum in won. */
  amountText: z.string().nullable(),
  note: z.string().nullable(),
  /** A rider (특약), which a main-contract price leaves out. */
  optional: z.boolean(),
});

export const policyStateSchema = z.union([
  /** `version` is the SHA-256 of the stored PDF. */
  z.object({ status: z.literal('ready'), version: z.string(), pageCount: z.int().positive() }),
  z.object({ status: z.enum(POLICY_PROBLEMS) }),
]);

/** The fields that search reads and a list shows. */
export const productSummarySchema = z.object({
  id: productIdSchema,
  insurerId: z.string(),
  insurerName: z.string(),
  name: z.string(),
  productCode: z.string().nullable(),
  saleStatus: z.enum(SALE_STATUSES),
  /** Categories and specific coverages. A category alone leaves its specifics undisclosed. */
  coverageTypes: z.array(coverageTypeSchema),
  /** Those of `coverageTypes` that only a rider provides. */
  optionalCoverageTypes: z.array(coverageTypeSchema),
  renewalType: z.enum(RENEWAL_TYPES).nullable(),
  renewalCycleYears: z.int().nullable(),
  paymentPeriods: z.array(z.int()),
  minAge: z.int().nullable(),
  maxAge: z.int().nullable(),
  genders: z.array(genderSchema),
  disclosedAt: z.iso.date().nullable(),
  refundType: z.enum(REFUND_TYPES).nullable(),
  underwritingType: z.enum(UNDERWRITING_TYPES).nullable(),
  salesChannels: z.array(z.enum(SALES_CHANNELS)),
  source: z.enum(SOURCES),
});

export const productSchema = productSummarySchema.extend({
  disclosureUrl: z.string(),
  policyDocUrl: z.string().nullable(),
  policy: policyStateSchema,
  /** The basis of every figure that has none of its own. */
  basis: premiumBasisSchema,
  referencePremiums: z.array(referencePremiumSchema),
  /** 보험가격지수, where 100 is the benchmark. */
  priceIndex: z.object({ F: z.number().nullable(), M: z.number().nullable() }).nullable(),
  sourceNote: z.string().nullable(),
  updatedAt: z.iso.datetime(),
});

export const productDetailSchema = z.object({
  product: productSchema,
  premiums: z.array(premiumRowSchema),
  coverages: z.array(coverageItemSchema),
});

export type Gender = (typeof GENDERS)[number];
export type RenewalType = (typeof RENEWAL_TYPES)[number];
export type SaleStatus = (typeof SALE_STATUSES)[number];
export type RefundType = (typeof REFUND_TYPES)[number];
export type UnderwritingType = (typeof UNDERWRITING_TYPES)[number];
export type SalesChannel = (typeof SALES_CHANNELS)[number];
export type Source = (typeof SOURCES)[number];
export type PolicyProblem = (typeof POLICY_PROBLEMS)[number];
export type Period = z.infer<typeof periodSchema>;
export type PremiumBasis = z.infer<typeof premiumBasisSchema>;
export type PremiumRow = z.infer<typeof premiumRowSchema>;
export type ReferencePremium = z.infer<typeof referencePremiumSchema>;
export type CoverageItem = z.infer<typeof coverageItemSchema>;
export type PolicyState = z.infer<typeof policyStateSchema>;
export type ProductSummary = z.infer<typeof productSummarySchema>;
export type Product = z.infer<typeof productSchema>;
export type ProductDetail = z.infer<typeof productDetailSchema>;

export const UNKNOWN_BASIS: PremiumBasis = {
  sumInsuredKrw: null,
  sumInsuredText: null,
  term: null,
  payment: null,
  scope: null,
};
