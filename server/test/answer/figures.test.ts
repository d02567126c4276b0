import fc from 'fast-check';
import { expect, test } from 'vitest';
import { figuresOccurIn } from '../../src/lib/answer/model/figures';

const SOURCE =
  '② 제7조에 따라 90일 뒤부터 1억 5,000만원의 50%를, 3영업일 안에 200만원까지 드립니다.';

test.each([
  '90일',
  '90 days',
  'a 90-day wait',
  '1억5천만 원',
  '150 million won',
  '₩2,000,000',
  '50 percent',
  '3 business days',
  '숫자가 없는 답',
])('%s is borne out', (text) => expect(figuresOccurIn(text, SOURCE)).toBe(true));

test.each([
  '9일',
  '90년',
  '7일',
  '2회',
  '5,000만원',
  '1억원',
  '200원',
  '3일',
  '６０일',
  '삼십 일',
  '천만원',
  '석 달',
  'thirty days',
  'double',
])('%s is not', (text) => expect(figuresOccurIn(text, SOURCE)).toBe(false));

test('an amount is the same in 만원 and in won, and no other amount is', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 9999 }),
      fc.integer({ min: 1, max: 9999 }),
      (given, said) => {
        const inWon = (amount) => `${(amount * 10_000).toLocaleString('en')} won`;
        const source = `${given.toLocaleString('en')}만원`;
        expect(figuresOccurIn(inWon(given), source)).toBe(true);
        expect(figuresOccurIn(inWon(said), source)).toBe(given === said);
      },
    ),
  );
});
