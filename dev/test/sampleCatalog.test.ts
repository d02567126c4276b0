import {
  coverageItemSchema,
  GENDERS,
  MAX_AGE,
  premiumRowSchema,
  productSchema,
  REFUND_TYPES,
  UNDERWRITING_TYPES,
} from '@naranhi/core/lib/catalog';
import { KNOWN_INSURERS } from '@naranhi/core/lib/insurerNames';
import { choosePrice } from '@naranhi/core/lib/price';
import { COVERAGE_TYPES } from '@naranhi/core/lib/taxonomy';
import { describe, expect, it } from 'vitest';
import { buildCatalog } from '../samples/catalog';
import { drawOffers } from '../samples/offers';
import { SHOWCASE } from '../samples/showcase';

const catalog = buildCatalog(drawOffers());
const { products, premiums, coverages } = catalog;
const onSale = products.filter(({ saleStatus }) => saleStatus === 'onSale');
const byId = new Map(products.map((product) => [product.id, product]));
const rowsOf = (id: string) => premiums.filter(({ productId }) => productId === id);
const priceOf = (id: string) => choosePrice(byId.get(id)!, rowsOf(id), { age: 35, gender: 'F' });

describe('the sample catalog', () => {
  it('is the same on every run', () => {
    expect(JSON.stringify(buildCatalog(drawOffers()))).toBe(JSON.stringify(catalog));
  });

  it('fits the catalog model', () => {
    const product = productSchema.omit({ policy: true, updatedAt: true });
    expect(product.array().safeParse(products).error).toBeUndefined();
    expect(premiumRowSchema.array().safeParse(premiums).error).toBeUndefined();
    expect(coverageItemSchema.array().safeParse(coverages).error).toBeUndefined();
  });

  it('has about 300 distinct products of a dozen insurers', () => {
    expect(products.length).toBeCloseTo(300, -2);
    expect(byId.size).toBe(products.length);
    expect(new Set(products.map(({ name }) => name)).size).toBe(products.length);
    expect(new Set(products.map(({ id, productCode }) => productCode ?? id)).size).toBe(byId.size);
    expect(new Set(products.map(({ insurerId }) => insurerId)).size).toBe(12);
  });

  it('names no real insurer and links to no real site', () => {
    const realNames = KNOWN_INSURERS.flatMap(({ name, aliases }) => [name, ...aliases]);
    for (const product of products) {
      expect(realNames.filter((name) => product.insurerName.includes(name))).toEqual([]);
      expect(new URL(product.disclosureUrl).hostname).toMatch(/\.example\.com$/);
      expect(product).toMatchObject({ source: 'sample', policyDocUrl: null });
    }
  });

  it('has something on sale for every coverage, refund type and underwriting type', () => {
    expect(new Set(onSale.flatMap((each) => each.coverageTypes))).toEqual(new Set(COVERAGE_TYPES));
    expect(new Set(onSale.flatMap((each) => each.refundType ?? []))).toEqual(new Set(REFUND_TYPES));
    expect(new Set(onSale.flatMap((each) => each.underwritingType ?? []))).toEqual(
      new Set(UNDERWRITING_TYPES),
    );
  });

  it('prices something on sale for every age and gender', () => {
    const priced = premiums
      .filter(({ productId }) => byId.get(productId)!.saleStatus === 'onSale')
      .map(({ age, gender }) => `${age}${gender}`);
    expect(new Set(priced).size).toBe((MAX_AGE + 1) * GENDERS.length);
  });

  it('quotes only for those who can join, over the periods on offer', () => {
    const strays = premiums.filter(({ productId, age, gender, paymentPeriodYears }) => {
      const { minAge, maxAge, genders, paymentPeriods } = byId.get(productId)!;
      const canJoin =
        age >= (minAge ?? 0) && age <= (maxAge ?? MAX_AGE) && genders.includes(gender);
      return !canJoin || !paymentPeriods.includes(paymentPeriodYears!);
    });
    expect(strays).toEqual([]);
  });

  it('charges less a month, and more in all, over a longer period', () => {
    const [over20, over30] = rowsOf(SHOWCASE.cancer).map((row) => row.monthlyPremiumKrw);
    expect(over30).toBeLessThan(over20);
    expect(over30 * 30).toBeGreaterThan(over20 * 20);
  });
});

describe('the showcase products', () => {
  it.each([
    ['cancer', { renewalType: 'nonRenewable', disclosureUrl: expect.stringContaining('?') }],
    ['renewable', { renewalType: 'renewable', renewalCycleYears: 10 }],
    ['simplified', { underwritingType: 'simplified' }],
    ['discontinued', { saleStatus: 'discontinued', policyFile: expect.any(String) }],
    ['womenOnly', { genders: ['F'] }],
    ['child', { minAge: 0, coverageTypes: expect.arrayContaining(['child.newborn']) }],
    ['sparse', { renewalType: null, minAge: null, coverageTypes: ['cancer'], policyFile: null }],
  ] as const)('include the %s one', (name, fields) => {
    expect(byId.get(SHOWCASE[name])).toMatchObject(fields);
  });

  it.each([
    ['undisclosed', null],
    ['otherAge', { age: 40, cycle: 'monthly' }],
    ['yearly', { cycle: 'yearly' }],
    ['single', { cycle: 'single' }],
    ['dollar', { currency: 'USD' }],
  ] as const)('give the %s one no monthly premium', (name, reference) => {
    expect(priceOf(SHOWCASE[name])).toMatchObject({ monthlyPremiumKrw: null, reference });
  });
});
