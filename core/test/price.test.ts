import { expect, test } from 'vitest';
import { aProduct, quote } from '../../test/support/products';
import { UNKNOWN_BASIS } from '../src/lib/catalog';
import { choosePrice, totalPaid } from '../src/lib/price';

const { product } = aProduct({ id: 'p', renewalType: 'nonRenewable' });
const quotes = [
  quote('F', 35, 30, 41_000),
  quote('F', 35, 10, 90_000),
  quote('F', 35, 20, 55_000),
  quote('M', 41, 20, 70_000),
];
const her = { age: 35, gender: 'F' };

test('the chosen period is shown, and failing that the shortest', () => {
  const shown = (paymentPeriodYears) =>
    choosePrice(product, quotes, { ...her, paymentPeriodYears }).monthlyPremiumKrw;
  expect([20, 15, null].map(shown)).toEqual([55_000, 90_000, 90_000]);
});

test('a premium above the budget comes with the period that fits', () => {
  expect(choosePrice(product, quotes, { ...her, maxPremiumKrw: 50_000 })).toMatchObject({
    monthlyPremiumKrw: 90_000,
    withinBudget: { paymentPeriodYears: 30, monthlyPremiumKrw: 41_000 },
  });
  expect(choosePrice(product, quotes, { ...her, maxPremiumKrw: 90_000 }).withinBudget).toBeNull();
});

test("another age's premium is only a reference, of one's own gender where there is one", () => {
  expect(choosePrice(product, quotes, { age: 41, gender: 'F' })).toMatchObject({
    monthlyPremiumKrw: null,
    reference: { gender: 'F', age: 35, amount: 90_000, cycle: 'monthly' },
  });
});

test('a yearly figure for this very person is not a monthly premium', () => {
  const yearly = {
    ...her,
    amount: 96_000,
    currency: 'KRW',
    cycle: 'yearly',
    paymentPeriodYears: 1,
  };
  const price = choosePrice({ ...product, referencePremiums: [yearly] }, [], her);
  expect(price).toMatchObject({ monthlyPremiumKrw: null, reference: yearly });
  expect(totalPaid(product, price, 35)).toBeNull();
});

test.each([
  [20, {}, 20],
  [null, { payment: { kind: 'toAge', value: 80 } }, 45],
  [null, { payment: { kind: 'wholeTerm' }, term: { kind: 'years', value: 10 } }, 10],
  [null, { payment: { kind: 'wholeTerm' }, term: { kind: 'life' } }, null],
  [null, { term: { kind: 'years', value: 10 } }, null],
])('total paid with period %s and basis %j runs for %s years', (period, basis, years) => {
  const row = { ...quote('F', 35, period, 1000), basis: { ...UNKNOWN_BASIS, ...basis } };
  const price = choosePrice(product, [row], her);
  expect(totalPaid(product, price, 35)).toEqual(years && { years, amountKrw: years * 12_000 });
  for (const renewalType of ['renewable', null])
    expect(totalPaid({ renewalType }, price, 35)).toBeNull();
});
