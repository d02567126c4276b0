import { UNKNOWN_BASIS } from '@naranhi/core/lib/catalog';

export const BASIS = {
  ...UNKNOWN_BASIS,
  sumInsuredKrw: 10_000_000,
  term: { kind: 'toAge', value: 80 },
  scope: 'wholePlan',
};

export function quote(age, gender, monthlyPremiumKrw, more = {}) {
  return { productId: 'p', age, gender, monthlyPremiumKrw, paymentPeriodYears: 20, ...more };
}

export function benefit(name, category, amountKrw, more = {}) {
  const blank = { productId: 'p', amountText: null, note: null, optional: false };
  return { ...blank, name, category, amountKrw, ...more };
}

export function detailOf({ premiums = [], coverages = [], ...product } = {}) {
  return {
    premiums,
    coverages,
    product: {
      id: 'p',
      insurerId: 'gaon',
      insurerName: '가온생명',
      name: '가온 암보험',
      productCode: null,
      saleStatus: 'onSale',
      coverageTypes: ['cancer'],
      optionalCoverageTypes: [],
      renewalType: 'nonRenewable',
      renewalCycleYears: null,
      paymentPeriods: [20],
      minAge: 20,
      maxAge: 60,
      genders: ['F', 'M'],
      disclosedAt: '2026-12-01',
      refundType: null,
      underwritingType: null,
      salesChannels: [],
      source: 'operator',
      disclosureUrl: 'https://example.com/disclosure',
      policyDocUrl: null,
      policy: { status: 'none' },
      basis: BASIS,
      referencePremiums: [],
      priceIndex: null,
      sourceNote: null,
      updatedAt: '2026-12-01T00:00:00.000Z',
      ...product,
    },
  };
}
