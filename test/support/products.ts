import { UNKNOWN_BASIS, type Product, type ProductDetail } from '@naranhi/core/lib/catalog';
import { resolveInsurer } from '@naranhi/core/lib/insurers';
import type { Quote } from '@naranhi/core/lib/price';

export function quote(gender, age, paymentPeriodYears, monthlyPremiumKrw): Quote {
  return { gender, age, paymentPeriodYears, monthlyPremiumKrw };
}

type Fields = Partial<Product> & { id: string; quotes?: Quote[]; benefits?: string[] };

/** A product that discloses nothing beyond the fields given. */
export function aProduct({ quotes = [], benefits = [], ...fields }: Fields): ProductDetail {
  const productId = fields.id;
  return {
    product: {
      ...resolveInsurer(fields.insurerName ?? '가온생명'),
      name: '든든보장',
      productCode: null,
      saleStatus: 'onSale',
      coverageTypes: ['death'],
      optionalCoverageTypes: [],
      renewalType: null,
      renewalCycleYears: null,
      paymentPeriods: [],
      minAge: null,
      maxAge: null,
      genders: ['F', 'M'],
      disclosedAt: null,
      refundType: null,
      underwritingType: null,
      salesChannels: [],
      source: 'operator',
      disclosureUrl: 'https://example.com/product',
      policyDocUrl: null,
      policy: { status: 'none' },
      basis: UNKNOWN_BASIS,
      referencePremiums: [],
      priceIndex: null,
      sourceNote: null,
      updatedAt: '2026-12-01T00:00:00.000Z',
      ...fields,
    },
    premiums: quotes.map((row) => ({ productId, ...row })),
    coverages: benefits.map((name) => ({
      productId,
      name,
      category: null,
      amountKrw: null,
      amountText: null,
      note: null,
      optional: false,
    })),
  };
}
