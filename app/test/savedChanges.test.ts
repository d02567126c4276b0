import fc from 'fast-check';
import { changesSinceSaving } from '../src/lib/savedChanges';
import { toSavedProduct } from '../src/lib/savedProduct';
import { BASIS, detailOf, quote } from './support/productDetail';

const WOMAN = { age: 35, gender: 'F' };
const at = (won, more) => ({ premiums: [quote(35, 'F', won, more)] });

function changes(then, now, priceFor = WOMAN) {
  return changesSinceSaving(
    toSavedProduct(detailOf(then), priceFor, new Date()),
    detailOf(now),
    'en',
  );
}

it.each([
  ['rose by ₩500 to ₩8,500', at(8000), at(8500)],
  ['fell by ₩1,000 to ₩7,000', at(8000), at(7000)],
  ['different basis', at(8000), at(4000, { basis: { ...BASIS, sumInsuredKrw: 5_000_000 } })],
  ['different basis', at(8000), at(8000, { paymentPeriodYears: 30 })],
  ['no longer disclosed', at(8000), { premiums: [quote(40, 'F', 8000)] }],
  ['₩8,000 a month is now disclosed', {}, at(8000)],
  ['₩9,900', { premiums: [quote(40, 'F', 9000)] }, { premiums: [quote(40, 'F', 9900)] }],
  ['no longer on sale', {}, { saleStatus: 'discontinued' }],
  ['on sale again', { saleStatus: 'discontinued' }, {}],
])('says "%s"', (words, then, now) => {
  expect(changes(then, now)).toEqual([expect.stringContaining(words)]);
});

it("ignores a new payment period and other people's premiums", () => {
  const premiums = [
    quote(35, 'F', 14_000, { paymentPeriodYears: 10 }),
    quote(35, 'F', 8000),
    quote(35, 'M', 1),
  ];
  expect(changes(at(8000), { premiums })).toEqual([]);
});

it('finds no change in a product that has not changed', () => {
  const age = fc.integer({ min: 34, max: 36 });
  const gender = fc.constantFrom('F', 'M');
  const paymentPeriodYears = fc.constantFrom(null, 10, 20);
  const anyQuotes = fc.uniqueArray(
    fc.record({ age, gender, paymentPeriodYears, monthlyPremiumKrw: fc.integer({ min: 1 }) }),
    { selector: (row) => [row.age, row.gender, row.paymentPeriodYears].join() },
  );
  const anyRequest = fc.record({
    age: fc.option(age),
    gender: fc.option(gender),
    paymentPeriodYears,
  });
  fc.assert(
    fc.property(anyQuotes, anyRequest, (premiums, priceFor) => {
      expect(changes({ premiums }, { premiums }, priceFor)).toEqual([]);
    }),
  );
});
