import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseWon } from '../../src/lib/import/amount';
import { parsePeriod } from '../../src/lib/import/period';
import { deriveProductId } from '../../src/lib/import/productId';

describe('parseWon', () => {
  test.each([
    ['₩ 12,300', 12_300],
    ['１２３００원', 12_300],
    ['0 원', 0],
    ['천만원', 10_000_000],
    ['2천5백만 원', 25_000_000],
    ['4만 5천원', 45_000],
    ['1.5억', 150_000_000],
    ['700만원\n원', 7_000_000],
    ['700만원만원', 7_000_000],
  ])('reads %j', (text, won) => expect(parseWon(text)).toBe(won));

  test.each(
    '|원|-5|1.5|12,34|2.000원|1 2|1억 5천|3만 2억|1억 20,000만|매월 30만원|10만원/20만원|80.25 USD|1e3'.split(
      '|',
    ),
  )('finds no plain sum in %j', (text) => expect(parseWon(text)).toBeNull());

  test('reads any sum however it is grouped', () => {
    fc.assert(
      fc.property(
        fc.nat(9999),
        fc.integer({ min: 1, max: 9999 }),
        fc.nat(9999),
        (eok, man, rest) => {
          const won = eok * 1e8 + man * 1e4 + rest;
          const inUnits = `${eok ? `${eok}억 ` : ''}${man.toLocaleString('en-US')}만${rest || ''}원`;
          expect([`${won}`, `${won.toLocaleString('en-US')}원`, inUnits].map(parseWon)).toEqual([
            won,
            won,
            won,
          ]);
        },
      ),
    );
  });

  test('gives whole won or null for any jumble', () => {
    const jumble = fc.string({ unit: fc.constantFrom(...'0159,. 조억만천백십원'), maxLength: 12 });
    fc.assert(
      fc.property(jumble, (text) => {
        const won = parseWon(text) ?? 0;
        expect(Number.isSafeInteger(won) && won >= 0).toBe(true);
      }),
      { numRuns: 2000 },
    );
  });
});

test.each([
  ['20', { kind: 'years', value: 20 }],
  ['15 년납', { kind: 'years', value: 15 }],
  ['85세 만기', { kind: 'toAge', value: 85 }],
  ['종신', { kind: 'life' }],
  ['전기납', { kind: 'wholeTerm' }],
  ['일시납', { kind: 'single' }],
  ['0년', null],
  ['121년', null],
  ['10~20년', null],
  ['월납', null],
])('parsePeriod(%j)', (text, period) => expect(parsePeriod(text)).toEqual(period));

test('a derived id ignores spacing and case, and never changes between releases', () => {
  expect(deriveProductId('klia', '가람생명', 'E 암보험'.normalize('NFD'))).toBe('aaf22656b253772d');
  expect(deriveProductId('klia', '가람생명', 'e암보험')).toBe('aaf22656b253772d');
  expect(deriveProductId('klia', '가람', '생명e암보험')).not.toBe('aaf22656b253772d');
});
