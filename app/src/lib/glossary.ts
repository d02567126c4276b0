import type { ProductDetail, RefundType, UnderwritingType } from '@naranhi/core/lib/catalog';

export type GlossaryTerm =
  | 'examplePremium'
  | 'insuranceAge'
  | 'sumInsured'
  | 'term'
  | 'paymentPeriod'
  | 'renewable'
  | 'nonRenewable'
  | 'surrenderValue'
  | 'lowSurrender'
  | 'pure'
  | 'maturity'
  | 'underwriting'
  | 'simplified'
  | 'guaranteed'
  | 'rider'
  | 'waitingPeriod'
  | 'reducedPeriod'
  | 'minorCancer'
  | 'nonParticipating'
  | 'priceIndex';

export const REFUND_TERMS: Record<RefundType, GlossaryTerm> = {
  pure: 'pure',
  maturity: 'maturity',
  lowSurrender: 'lowSurrender',
  standard: 'surrenderValue',
};

export const UNDERWRITING_TERMS: Record<UnderwritingType, GlossaryTerm> = {
  standard: 'underwriting',
  simplified: 'simplified',
  guaranteed: 'guaranteed',
};

/** The terms that a reader of this product meets outside its table of facts. */
export function termsAround({ product, coverages }: ProductDetail): GlossaryTerm[] {
  const terms: GlossaryTerm[] = [
    'examplePremium',
    'insuranceAge',
    'sumInsured',
    'term',
    'waitingPeriod',
    'reducedPeriod',
  ];
  if (product.basis.scope === 'mainContract' || coverages.some((item) => item.optional)) {
    terms.push('rider');
  }
  if (product.coverageTypes.includes('cancer.minor')) terms.push('minorCancer');
  if (/\(무\)|무배당/.test(product.name)) terms.push('nonParticipating');
  return terms;
}
