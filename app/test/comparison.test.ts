import { UNKNOWN_BASIS } from '@naranhi/core/lib/catalog';
import { COVERAGE_TYPES } from '@naranhi/core/lib/taxonomy';
import fc from 'fast-check';
import { compareProducts, rowDiffers } from '../src/lib/comparison';
import { cellText, comparisonText } from '../src/lib/comparisonText';
import { nearestQuoted } from '../src/lib/person';
import { distinctName } from '../src/utils/distinctName';
import { BASIS, benefit, detailOf, quote } from './support/productDetail';

const WOMAN = { age: 35, gender: 'F' };
const priced = (more = {}) => detailOf({ premiums: [quote(35, 'F', 8000)], ...more });
const covering = (...coverages) =>
  priced({ coverages, coverageTypes: coverages.flatMap((item) => item.category ?? []) });
const compare = (...details) => compareProducts(details, WOMAN, 'en');
const rowOf = ({ rows }, label) => rows.find((row) => row.label === label);
const cellsOf = (comparison, label) => rowOf(comparison, label).cells.map((cell) => cellText(cell));

describe('premiums', () => {
  it('totals only a fixed premium, and never shows another age as this one', () => {
    const comparison = compare(
      priced(),
      priced({ renewalType: 'renewable' }),
      priced({ premiums: [quote(40, 'F', 9000)] }),
    );
    expect(cellsOf(comparison, 'Monthly premium')).toEqual([
      '₩8,000',
      '₩8,000 (First premium)',
      expect.stringMatching(/^Premium not disclosed .*Female, 40.*₩9,000/),
    ]);
    expect(cellsOf(comparison, 'Total paid')).toEqual([
      '₩1,920,000',
      'Depends on renewals',
      "Can't be worked out",
    ]);
  });

  it.each([
    ['sum insured', { basis: { ...BASIS, sumInsuredKrw: 30_000_000 } }],
    ['term', { basis: { ...BASIS, term: { kind: 'years', value: 80 } } }],
    ['payment period', { premiums: [quote(35, 'F', 8000, { paymentPeriodYears: 10 })] }],
    ['riders priced in', { basis: { ...BASIS, scope: 'mainContract' } }],
    ['renewal type', { renewalType: 'renewable' }],
  ])('says when they differ in %s', (aspect, change) => {
    expect(compare(priced(), priced(change)).notices).toEqual([
      expect.stringContaining(`: ${aspect}.`),
    ]);
  });

  it('is silent on equal bases, but does not take two unknown ones for equal', () => {
    expect(compare(priced(), priced()).notices).toEqual([]);
    const unknown = priced({ basis: UNKNOWN_BASIS });
    expect(compare(unknown, unknown).notices).toEqual([expect.stringContaining('Not every')]);
  });

  it('finds the nearest age that all of them price', () => {
    const at = (...ages) => detailOf({ premiums: ages.map((age) => quote(age, 'F', 100)) });
    expect(nearestQuoted([at(35, 40, 50), at(50, 40)], WOMAN)).toEqual({ age: 40, gender: 'F' });
    expect(nearestQuoted([at(0)], WOMAN)).toEqual({ age: 0, gender: 'F' });
    expect(nearestQuoted([at(35, 40), at(35, 40)], WOMAN)).toBeNull();
    expect(nearestQuoted([at(35), at(40)], WOMAN)).toBeNull();
  });
});

describe('coverages', () => {
  it('puts narrower cover within wider, never the reverse', () => {
    const comparison = compare(
      covering(benefit('뇌출혈 진단비', 'brainHeart.haemorrhage', 5_000_000)),
      covering(benefit('뇌졸중 진단비', 'brainHeart.stroke', 3_000_000)),
    );
    expect(cellsOf(comparison, 'Brain haemorrhage')).toEqual(['₩5,000,000', 'Part of: Stroke']);
    expect(cellsOf(comparison, 'Stroke')).toEqual(['Not in the disclosure', '₩3,000,000']);
  });

  it('keeps prose, marks riders and counts the benefits that do not fit', () => {
    const rider = benefit('수술 급여금', 'hospital.surgery', null, {
      amountText: '한 번에 20만원',
      optional: true,
    });
    const [cell] = cellsOf(compare(covering(rider, rider, rider), priced()), 'Surgery benefit');
    expect(cell.split(' / ')).toEqual([
      ...Array(2).fill('한 번에 20만원 (Rider · 수술 급여금)'),
      '+1 more',
    ]);
  });

  it('counts the same amount on other conditions as a difference', () => {
    const paying = (note) => covering(benefit('암 진단비', 'cancer.general', 10_000_000, { note }));
    const differs = (a, b) => rowDiffers(rowOf(compare(paying(a), paying(b)), 'Cancer diagnosis'));
    expect(differs('첫 해에는 절반', '첫 해에는 절반')).toBe(false);
    expect(differs('첫 해에는 절반', '두 해 동안 절반')).toBe(true);
  });
});

describe('any products', () => {
  const anyType = fc.constantFrom(...COVERAGE_TYPES);
  const anyBenefit = fc
    .tuple(fc.option(anyType), fc.option(fc.nat()), fc.boolean())
    .map(([category, amountKrw, optional]) => benefit('급여금', category, amountKrw, { optional }));
  const anyDetail = fc
    .record({
      coverages: fc.array(anyBenefit),
      coverageTypes: fc.uniqueArray(anyType),
      renewalType: fc.constantFrom(null, 'renewable', 'nonRenewable'),
      basis: fc.constantFrom(BASIS, UNKNOWN_BASIS),
      minAge: fc.constantFrom(null, 0),
      maxAge: fc.constantFrom(null, 60),
      disclosedAt: fc.constantFrom(null, '2026-12-01'),
      premiums: fc.subarray([
        quote(35, 'F', 8000, { paymentPeriodYears: null }),
        quote(40, 'M', 9000),
      ]),
    })
    .map(detailOf);
  const anyDetails = fc.array(anyDetail, { minLength: 2, maxLength: 3 });

  it('places every benefit once, in its own column, under distinct labels', () => {
    const property = fc.property(anyDetails, (details) => {
      const { rows } = compare(...details);
      expect(new Set(rows.map((row) => row.label)).size).toBe(rows.length);
      details.forEach(({ coverages }, column) => {
        const placed = rows.flatMap((row) => row.benefits?.[column] ?? []);
        expect(placed).toHaveLength(coverages.length);
        expect(new Set(placed)).toEqual(new Set(coverages));
      });
    });
    fc.assert(property);
  });

  it('favours no position: reversing the products only reverses the cells', () => {
    const property = fc.property(anyDetails, (details) => {
      const cells = (ordered) => compare(...ordered).rows.map((row) => row.cells);
      expect(cells(details.toReversed())).toEqual(cells(details).map((row) => row.toReversed()));
    });
    fc.assert(property);
  });

  it('shares text with no gap in it, and never says "not covered"', () => {
    const property = fc.property(anyDetails, fc.constantFrom('ko', 'en'), (details, language) => {
      const products = details.map((detail) => detail.product);
      const text = comparisonText(
        products,
        compareProducts(details, WOMAN, language),
        WOMAN,
        language,
      );
      expect(text).not.toMatch(/\b(null|undefined|NaN)\b|{{|: $|\(\)|not covered|미보장/im);
      expect(text.split('\n').filter((line) => line === products[0].disclosureUrl)).toHaveLength(
        products.length,
      );
    });
    fc.assert(property);
  });
});

it('shortens the names of variants to where they differ', () => {
  const names = [
    '가온 평생든든 종신보험(1종: 기본형)',
    '가온 평생든든 종신보험(2종: 체증형)',
    '가온 암보험',
  ];
  expect(names.map((name) => distinctName(name, names))).toEqual([
    '…(1종: 기본형)',
    '…(2종: 체증형)',
    '가온 암보험',
  ]);
});
