import { UNKNOWN_BASIS } from '@naranhi/core/lib/catalog';
import fc from 'fast-check';
import {
  formatAmount,
  formatBasis,
  formatDate,
  formatDateTime,
  formatPerson,
  formatReference,
  formatRenewal,
  formatWon,
  insurerLabel,
} from '../src/lib/format';
import { BASIS } from './support/productDetail';

describe('money', () => {
  test('a premium is written to the won', () => {
    expect([formatWon(8160, 'ko'), formatWon(8160, 'en')]).toEqual(['8,160원', '₩8,160']);
  });

  test.each([
    [0, '0원'],
    [5000, '5,000원'],
    [12_345, '12,345원'],
    [10_000_000, '1,000만원'],
    [100_000_000, '1억원'],
    [150_000_000, '1억 5,000만원'],
    [3_000_000_000, '30억원'],
  ])('a sum of %d reads %s', (amount, text) => {
    expect(formatAmount(amount, 'ko')).toBe(text);
  });

  test('no sum is ever rounded', () => {
    const units = { 억: 1e8, 만: 1e4, '': 1 };
    fc.assert(
      fc.property(fc.nat(999_999), fc.nat(8), (digits, zeros) => {
        const amount = digits * 10 ** zeros;
        const parts = formatAmount(amount, 'ko')
          .replaceAll(',', '')
          .matchAll(/(\d+)([억만]?)/g);
        expect([...parts].reduce((sum, [, n, unit]) => sum + n * units[unit], 0)).toBe(amount);
      }),
    );
  });
});

test.each([
  [BASIS, 20, '가입금액 1,000만원 · 80세 만기 · 20년납'],
  [
    { ...BASIS, payment: { kind: 'wholeTerm' }, scope: 'mainContract' },
    null,
    '가입금액 1,000만원 · 80세 만기 · 전기납 · 주계약만',
  ],
  [{ ...UNKNOWN_BASIS, sumInsuredText: '2구좌' }, null, '가입금액 2구좌 · 보험기간 미공시'],
  [{ ...UNKNOWN_BASIS, term: { kind: 'life' } }, 7, '가입금액 미공시 · 종신 · 7년납'],
  [UNKNOWN_BASIS, null, '가입금액·보험기간 미공시'],
])('a basis says what is known and what is not (%#)', (basis, paymentPeriodYears, text) => {
  expect(formatBasis({ basis, paymentPeriodYears }, 'ko')).toBe(text);
});

test.each([
  [{}, '40세 여성 기준은 월 21,400원'],
  [{ age: 0, cycle: 'yearly' }, '0세 여성 기준은 연 21,400원'],
  [{ cycle: 'single', currency: 'USD', amount: 1234.5 }, '40세 여성 기준은 일시납 1,234.50달러'],
  [{ cycle: null }, '40세 여성 기준은 21,400원, 납입주기 미공시'],
  [{ age: null }, '여성 기준은 월 21,400원 (기준 나이 미공시)'],
  [{ age: null, gender: null }, '공시된 예시는 월 21,400원 (기준 나이·성별 미공시)'],
])('a reference figure says whose it is, in which cycle and currency (%#)', (change, text) => {
  const reference = { age: 40, gender: 'F', amount: 21_400, currency: 'KRW', cycle: 'monthly' };
  expect(formatReference({ ...reference, ...change }, 'ko')).toBe(text);
});

test('age 0 is an age', () => {
  expect(formatPerson({ age: 0, gender: 'M' }, 'ko')).toBe('0세 남성');
  expect(formatPerson({ age: 0 }, 'en')).toBe('Age 0');
});

test.each([
  ['renewable', 1, 'Renews every year'],
  ['renewable', 10, 'Renews every 10 years'],
  ['renewable', null, 'Renewable'],
  [null, null, 'Renewal not disclosed'],
])('renewal %s, %s', (renewalType, renewalCycleYears, text) => {
  expect(formatRenewal({ renewalType, renewalCycleYears }, 'en')).toBe(text);
});

test('dates and times', () => {
  expect(formatDate('2026-12-01', 'ko')).toBe('2026. 12. 1.');
  expect(formatDateTime(new Date(2027, 0, 31, 0, 5), 'ko')).toBe('2027. 1. 31. 오전 12:05');
  expect(formatDateTime(new Date(2027, 0, 31, 12, 0), 'en')).toBe('31 Jan 2027, 12:00 PM');
});

test('an insurer keeps its Korean name, with the English one where it is known', () => {
  expect(insurerLabel('교보생명', 'en')).toBe('교보생명 (Kyobo Life)');
  expect(insurerLabel('교보생명', 'ko')).toBe('교보생명');
  expect(insurerLabel('가온생명', 'en')).toBe('가온생명');
});
