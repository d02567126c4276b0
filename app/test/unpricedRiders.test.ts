import { findUnpricedRiders } from '../src/lib/unpricedRiders';

const ITEM = {
  coverageTypes: ['accident', 'cancer.general'],
  optionalCoverageTypes: ['cancer.general'],
  monthlyPremiumKrw: 11,
  reference: null,
  basis: { scope: 'mainContract' },
};

it('returns the requested coverage that only an unpriced rider provides', () => {
  expect(findUnpricedRiders(ITEM, ['accident', 'cancer', 'dental'])).toEqual(['cancer']);
});

it.each([
  ['the price covers the whole plan', { basis: { scope: 'wholePlan' } }],
  ['the scope of the price is unknown', { basis: { scope: null } }],
  ['no price is displayed', { monthlyPremiumKrw: null }],
  ['the main contract also matches', { coverageTypes: ['cancer.general', 'cancer.minor'] }],
])('returns nothing when %s', (_condition, overrides) => {
  expect(findUnpricedRiders({ ...ITEM, ...overrides }, ['cancer'])).toEqual([]);
});
