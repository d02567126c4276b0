import { GENDERS, MAX_MONTHLY_PREMIUM_KRW, UNKNOWN_BASIS } from '@naranhi/core/lib/catalog';
import { COVERAGE_TYPES, coverageLabel } from '@naranhi/core/lib/taxonomy';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CellError, date, won } from '../../src/lib/import/catalog/cells';
import { PRODUCTS, TABLES } from '../../src/lib/import/catalog/columns';
import { PremiumList } from '../../src/lib/import/catalog/premiumList';
import { dateInFileName } from '../../src/lib/import/date';
import { linkProblem } from '../../src/lib/import/link';

describe('dates', () => {
  test('every spelling of a day reads as that day', () => {
    const property = fc.property(fc.integer({ min: 36_526, max: 60_000 }), (serial) => {
      const iso = new Date(Date.UTC(1899, 11, 30 + serial)).toISOString().slice(0, 10);
      const [year, month, day] = iso.split('-').map(Number);
      const compact = iso.replaceAll('-', '');
      const spellings = [iso, compact, Number(compact), serial, `${iso} 00:00:00`].concat([
        `${year}.${month}.${day}`,
        `${year}. ${month}. ${day}.`,
        `${year}/${month}/${day}`,
        `${year}년 ${month}월 ${day}일`,
      ]);
      expect(new Set(spellings.map(date))).toEqual(new Set([iso]));
      const names = [`암_${compact}_172125.xls`, `비교_${compact}172240435.xls`, `${iso} 40세.xls`];
      expect(new Set(names.map(dateInFileName))).toEqual(new Set([iso]));
    });
    fc.assert(property);
  });

  test('an instant is the day that it was in Korea', () => {
    expect(date('2026-02-28T15:00:00.000Z')).toBe('2026-03-01');
  });

  test.each(['01/03/2026', '26.3.1', '2026-02-29', '2026-13-01', '2026-03', 2026])(
    '%s is refused',
    (text) => {
      expect(() => date(text)).toThrow(CellError);
    },
  );

  test.each(['term_40세_남.xls', '암보험(2504).xls', 'id120260301.xls', '20261301.xls'])(
    '%s is undated',
    (name) => {
      expect(dateInFileName(name)).toBeNull();
    },
  );
});

describe('sums', () => {
  test.each(['30000000.0', '30 000 000', '30.000.000', '3e+07', '3.00E+07', '３천만원'])(
    '%s is read',
    (text) => {
      expect(won(text)).toBe(30_000_000);
    },
  );

  test.each(['12.000', '12,30', '1.23457E+11', '(500)', '$12', '12%', true])(
    '%s is refused',
    (text) => {
      expect(() => won(text)).toThrow(CellError);
    },
  );
});

describe('links', () => {
  test.each([
    'https://example.com/?a=1&UTM_Medium=affiliate',
    'https://example.com/?affCd=x',
    'https://example.com/?a=1&amp;gclid=x',
    'https://example.com/?utm%5Fsource=x',
    'https://example.com/#/page?partner_id=3',
    'https://www.bit.ly/a',
    'https://shop.onelink.me/a',
    'https://user:secret@example.com/',
    'https://exam\tple.com/',
    'https:example.com',
    'ftp://example.com/a.pdf',
    'example.com',
  ])('%s is refused', (link) => expect(linkProblem(link)).not.toBeNull());

  test.each([
    'https://example.com/list.do?search_prodGroup=0244&refNo=3&affair=1',
    'http://example.com/약관 파일.pdf#page=3',
    'https://example.com/utm_source/#ref',
    'https://rabbit.ly/',
  ])('%s is accepted', (link) => expect(linkProblem(link)).toBeNull());
});

test('every coverage is known by its id and by its label in both languages', () => {
  for (const type of COVERAGE_TYPES) {
    for (const word of [type, coverageLabel(type, 'ko'), coverageLabel(type, 'en')]) {
      expect(PRODUCTS.read({ coverageTypes: word })).toEqual({ coverageTypes: [type] });
    }
  }
});

test.each(Object.entries(TABLES))('no header of %s stands for two fields', (_, table) => {
  for (const [field, { headers }] of Object.entries(table.columns)) {
    for (const header of [field, ...headers]) expect(table.fieldOf(` ${header} `)).toBe(field);
  }
});

test.each(Object.entries(TABLES))(
  'any value in %s is read or refused, never a crash',
  (_, table) => {
    const values = fc.oneof(
      fc.jsonValue({ maxDepth: 3 }),
      fc.string({ unit: fc.constantFrom(...'0129.,-~ /e만억천원세년{}[]"') }),
      fc.constantFrom([{ toString: 1 }], [null], [[]]),
    );
    const property = fc.property(values, (value) => {
      for (const field of Object.keys(table.columns)) {
        try {
          table.read({ [field]: value });
        } catch (error) {
          expect(error).toBeInstanceOf(CellError);
        }
      }
    });
    fc.assert(property, { numRuns: 300 });
  },
);

test('a packed list holds the first premium for each person and period, and tells a conflict', () => {
  const quotes = fc.array(
    fc.record({
      gender: fc.constantFrom(...GENDERS),
      age: fc.constantFrom(0, 1, 64, 100),
      paymentPeriodYears: fc.constantFrom(null, 1, 120),
      monthlyPremiumKrw: fc.constantFrom(1, 2 ** 31, MAX_MONTHLY_PREMIUM_KRW),
    }),
    { maxLength: 40, size: 'max' },
  );
  const keyOf = ({ gender, age, paymentPeriodYears }) => `${gender} ${age} ${paymentPeriodYears}`;
  const property = fc.property(quotes, (all) => {
    const list = new PremiumList();
    const expected = new Map();
    for (const quote of all) {
      const first = expected.get(keyOf(quote)) ?? quote;
      expected.set(keyOf(quote), first);
      expect(list.add(quote)).toBe(first.monthlyPremiumKrw === quote.monthlyPremiumKrw);
    }
    expect(new Map(list.quotes(UNKNOWN_BASIS).map((quote) => [keyOf(quote), quote]))).toEqual(
      expected,
    );
  });
  fc.assert(property);
});
