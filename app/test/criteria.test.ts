import { searchQuerySchema } from '@naranhi/core/lib/contract/products';
import { categoryOf, COVERAGE_TYPES, isCategory } from '@naranhi/core/lib/taxonomy';
import fc from 'fast-check';
import { NO_CRITERIA, toggleCoverage, toSearchQuery, withoutFilter } from '../src/lib/criteria';
import { filterChips } from '../src/lib/criteriaChips';
import { invalidFields, readForm, toForm } from '../src/lib/criteriaForm';
import { describeAnswer, onlyAnswers, skipStep, STEPS } from '../src/modules/wizard/steps';

const woman = { ...NO_CRITERIA, age: 35, gender: 'F' };
const everything = {
  ...woman,
  coverageTypes: ['cancer.general', 'cancer.minor', 'dental'],
  renewalType: 'nonRenewable',
  paymentPeriodYears: 20,
  maxPremiumKrw: 50_000,
  insurerIds: ['a', 'b'],
  refundTypes: ['pure'],
  underwritingTypes: ['simplified'],
  salesChannels: ['online'],
  query: '든든',
  includeUndisclosed: true,
};

describe('the request', () => {
  test('holds only what was set, and age 0 is set', () => {
    expect(toSearchQuery({ ...woman, age: 0 })).toStrictEqual({
      age: 0,
      gender: 'F',
      sort: 'insurerAsc',
    });
    expect(toSearchQuery({ ...woman, age: null })).toBeNull();
  });

  test('is one that the server accepts, whenever the form is valid', () => {
    const number = fc.oneof(
      fc.nat(120).map(String),
      fc.bigInt().map(String),
      fc.constant(''),
      fc.string(),
    );
    const text = fc.string({ unit: 'binary', maxLength: 130, size: 'max' });
    fc.assert(
      fc.property(number, number, text, (age, maxPremiumKrw, query) => {
        const form = { ...toForm(everything), age, maxPremiumKrw, query };
        fc.pre(invalidFields(form).length === 0);
        const request = toSearchQuery(readForm(form));
        const sent = Object.entries(request).map(([name, value]) => [name, String(value)]);
        expect(searchQuerySchema.parse(Object.fromEntries(sent))).toEqual(request);
      }),
    );
  });
});

describe('the form', () => {
  test('gives back the criteria it was filled from', () => {
    expect(readForm(toForm(everything))).toEqual(everything);
  });

  test('composes decomposed Hangul and keeps typed initials', () => {
    const query = ` ${'암보험'.normalize('NFD')}  ㄱㅇ `;
    expect(readForm({ ...toForm(woman), query }).query).toBe('암보험 ㄱㅇ');
  });

  test.each([
    [{ age: '0' }, []],
    [{ age: '３５' }, []],
    [{ age: '101' }, ['age']],
    [{ age: '3.5' }, ['age']],
    [{ age: '3,5' }, ['age']],
    [{ age: '', gender: null }, ['age', 'gender']],
    [{ age: '', gender: null, query: '든든' }, []],
    [{ age: 'x', query: '든든' }, ['age']],
    [{ age: '', query: '든든', renewalType: 'renewable' }, ['age']],
    [{ maxPremiumKrw: '1,250,000' }, []],
    [{ maxPremiumKrw: '50,00' }, []],
    [{ maxPremiumKrw: '0' }, ['maxPremiumKrw']],
    [{ query: '암'.normalize('NFD').repeat(100) }, []],
    [{ query: '암'.repeat(101) }, ['query']],
  ])('case %#', (typed, invalid) => {
    expect(invalidFields({ ...toForm(woman), ...typed })).toEqual(invalid);
  });
});

describe('coverage picks', () => {
  test('a specific pick replaces its category, which returns when the pick is dropped', () => {
    const picked = toggleCoverage(['cancer', 'dental'], 'cancer.minor');
    expect(picked).toEqual(['cancer.minor', 'dental']);
    expect(toggleCoverage(picked, 'cancer.minor')).toEqual(['cancer', 'dental']);
    expect(toggleCoverage(picked, 'cancer')).toEqual(['dental']);
  });

  test('a category never stands beside its own specifics, which it would swallow', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...COVERAGE_TYPES), { size: 'medium' }), (taps) => {
        const types = taps.reduce(toggleCoverage, []);
        expect(
          types.filter((type) => !isCategory(type) && types.includes(categoryOf(type))),
        ).toEqual([]);
      }),
    );
  });
});

describe('chips', () => {
  test('name every filter, and each removes itself alone', () => {
    const chips = filterChips(everything, 'ko', [{ id: 'a', name: '가온생명' }]);
    expect(chips.map(({ label }) => label).join('|')).toBe(
      '“든든”|일반암|유사암|치아|비갱신형|20년납|월 5만원 이하|가온생명 외 1곳|순수보장|간편심사|온라인|미공시 포함',
    );
    for (const { without } of chips) {
      expect(filterChips({ ...everything, ...without }, 'ko')).toHaveLength(chips.length - 1);
    }
  });

  test('never show the id of an insurer whose name has not loaded', () => {
    expect(filterChips({ ...woman, insurerIds: ['a'] }, 'en')[0].label).toBe('1 insurer');
  });

  test('sale status is lifted by a switch, and age not at all', () => {
    expect(withoutFilter('saleStatus')).toEqual({ includeDiscontinued: true });
    expect(withoutFilter('age')).toBeNull();
  });
});

describe('the wizard', () => {
  test('drops the filters that it did not ask about', () => {
    const unasked = {
      refundTypes: [],
      underwritingTypes: [],
      salesChannels: [],
      query: '',
      includeUndisclosed: false,
    };
    expect(onlyAnswers(everything)).toEqual({ ...everything, ...unasked });
  });

  test('keeps the worries when the specifics are skipped', () => {
    expect(skipStep(everything, 'specifics').coverageTypes).toEqual(['cancer', 'dental']);
    expect(skipStep(everything, 'budget')).toEqual({ ...everything, maxPremiumKrw: null });
  });

  test('sums up each answer', () => {
    expect(STEPS.map((step) => describeAnswer(step, everything, 'ko')).join('|')).toBe(
      '35세|여성|암 외 1개|일반암 외 1개|비갱신형|20년납|월 5만원 이하|보험사 2곳',
    );
  });
});
