import { periodSchema } from '@naranhi/core/lib/catalog';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readNote } from '../../src/lib/import/disclosure/kliaNote';

const read = (lines, name = '가람보험') => readNote(lines.join('\n'), name);
const years = (value) => ({ kind: 'years', value });
const toAge = (value) => ({ kind: 'toAge', value });

describe('entry ages', () => {
  test.each([
    ['태아 ~ 최대 12세', '', 0, 12],
    ['0세(태아 제외)~9세', '', 0, 9],
    ['만21세 이상', '', 21, null],
    ['20세 이상 61세 미만', '', 20, 60],
    ['상품마다 다름', '', null, null],
    ['남자 22~61세, 여자 18~64세', '', 18, 64],
    ['최초계약 21-62세, 갱신계약 31~94세(15년만기 36~94세)', '', 21, 62],
    ['21세~62세(최초계약), 31세~94세(갱신계약)', '', 21, 62],
    ['남 21~62세(갱신계약 31~94세), 여 21~66세', '', 21, 66],
    ['\n- 보장형계약 : 25~68세\n- 적립형계약 : 16~79세', '', 25, 68],
    ['18~63세\n※ 할인 대상은 10~90세', '', 18, 63],
    ['[일반가입형] 17~66세 / [간편고지형] 32~78세', '가람 간편보험', 32, 78],
    ['17~66세(일반심사형), 32~78세(간편심사형)', '가람보험(일반심사형)', 17, 66],
    ['17~66세 (간편심사형은 32~78세)', '가람보험(일반심사형)', 17, 66],
    ['17~66세 (간편심사형은 32~78세)', '가람(간편가입)보험', 17, 78],
    ['\n1종 남자 5~50세, 여자 5~57세\n2종 20~72세', '가람보험 1종', 5, 57],
  ])('%j of %j', (text, name, minAge, maxAge) => {
    const note = [`1. 가입나이 : ${text}`, '2. 가입한도 : 2~99세 1억원'];
    expect(read(note, name)).toMatchObject({ minAge, maxAge });
  });
});

describe("the premium's basis", () => {
  test('comes from its own line, not from an index or a rider', () => {
    const facts = read([
      '1. 보험가격지수 기준 : 45세, 30년만기, 30년납, 월납',
      '2. 특약보험료 기준 : 50세, 5년만기, 월납',
      '3. 보험료 예시',
      '- 주계약 : 7세, 3년만기, 연납',
      '- 입원특약 : 12세, 10년납, 월납',
      '4. 보장범위지수 기준 : 55세, 월납',
    ]);
    expect(facts).toMatchObject({
      quotedAges: { F: 7, M: 7 },
      cycle: 'yearly',
      term: years(3),
      payment: null,
    });
  });

  test("is the price index's only where it has no line at all", () => {
    const index = '1. 보험가격지수 기준 : 45세, 월납';
    expect(read([index])).toMatchObject({ quotedAges: { M: 45 }, cycle: 'monthly' });
    expect(read([index, '2. 보험료 기준 : 12년납'])).toMatchObject({
      quotedAges: { M: null },
      cycle: null,
    });
  });

  test.each([
    ['남자 33세 / 여자 37세', 33, 37],
    ['33세(남), 37세(여)', 33, 37],
    ['남ㆍ여 42 세, 75세납', 42, 42],
    ['여자 42세', null, 42],
    ['전환나이 55세, 85세만기', null, null],
    ['30세, 45세', null, null],
  ])('gives each gender its age in %j', (text, M, F) => {
    expect(read([`1. 보험료 기준 : ${text}`]).quotedAges).toEqual({ M, F });
  });

  test.each([
    ['납입주기 : 월납', 'monthly'],
    ['납입주기 : 월납, 3개월납', null],
    ['납입방법 : 월납/연납', null],
    ['납입기간 : 일시납', 'single'],
    ['납입기간 : 일시납, 12년납', null],
  ])('falls back on the only cycle in %j', (line, cycle) => {
    expect(read([`1. ${line}`, '2. 보험료 기준 : 42세']).cycle).toBe(cycle);
  });

  test('may lack its heading, and a term its 만기', () => {
    const note = [
      '1. 가입나이 : 20~60세',
      '2. 보험기간 : 85, 95세만기',
      '3. 85세, 42세, 월납 기준',
    ];
    expect(read(note)).toMatchObject({ quotedAges: { M: 42 }, term: toAge(85), cycle: 'monthly' });
  });
});

test.each([
  ['5, 12, 25년납, 55, 65세납', [years(5), years(12), years(25), toAge(55), toAge(65)]],
  ['8/12년', [years(8), years(12)]],
  ['85/95세 만기 및 12년납, 전기납', [years(12), { kind: 'wholeTerm' }]],
])('payment periods in %j', (text, periods) => {
  expect(read([`1. 보험기간 및 납입기간 : ${text}`]).offeredPayments).toEqual(periods);
});

test.each([
  ['15년, 25년만기 갱신형', 15],
  ['최초계약 15년만기, 갱신계약 1~15년만기', 15],
  ['최초계약 15년/25년만기, 갱신계약 1~24년만기', 15],
  ['15년만기(최초계약), 3년만기(갱신계약)', 3],
])('the renewal cycle in %j', (text, cycle) => {
  expect(read([`1. 보험기간 : ${text}`, '2. 보험료 기준 : 15년만기']).renewalYears).toBe(cycle);
});

test('the facts are the same whatever the markers, order, headings and spacing', () => {
  const shuffled = (items) => fc.shuffledSubarray(items, { minLength: items.length });
  const between = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(fc.gen(), (draw) => {
      const pick = (...choices) => draw(fc.constantFrom, ...choices);
      const [minAge, maxAge] = [draw(between, 0, 40), draw(between, 40, 80)];
      const [age, term, paid] = [
        draw(between, minAge, maxAge),
        draw(between, 81, 110),
        draw(between, 1, 30),
      ];
      const [word, cycle] = pick(['월납', 'monthly'], ['연납', 'yearly']);
      const gap = pick('', ' ');
      const parts = [
        `${age}${gap}세`,
        `${term}세${gap}만기`,
        `${paid}${gap}년납`,
        word,
        '가입금액 7,000만원',
      ];
      const items = [
        `${pick('가입나이', '가입 연령')} : ${pick('', '만', '최저 ')}${minAge}${pick('세', '')}${gap}~${gap}${pick('', '최고', '최대 ')}${maxAge}세`,
        `${pick('보험료 예시기준 :', '보험료(주계약) 기준:', '위 보험료 예시는')} ${draw(shuffled, parts).join(pick(', ', ' / ', ' '))}`,
        '보험가격지수 기준 : 99세, 44년만기, 일시납',
        '특약 보험료 기준 : 98세, 43년만기, 일시납',
      ];
      const marker = pick(
        (n) => `${n}.`,
        (n) => `(${n})`,
        () => '○',
      );
      expect(
        read(draw(shuffled, items).map((item, n) => `${marker(n + 1)}${gap}${item}`)),
      ).toMatchObject({
        minAge,
        maxAge,
        cycle,
        quotedAges: { F: age, M: age },
        term: toAge(term),
        payment: years(paid),
        sumInsuredKrw: 70_000_000,
      });
    }),
    { numRuns: 300 },
  );
});

test('any jumble of a note gives facts within their limits', () => {
  const words =
    '가입나이 보험기간 납입기간 보험료기준 세 년 납 만기 만 최고 이상 미만 태아 특약 갱신계약 형 남자 ~ , : ( ) ※';
  const piece = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom('\n', '\n1.', ' ', ...words.split(' ')) },
    { weight: 2, arbitrary: fc.nat(200).map(String) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 2 }) },
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 60, size: 'max' }), (pieces) => {
      const text = pieces.join('');
      const facts = read(
        ['가입나이', '보험기간', '납입기간', '보험료'].map((topic) => `1. ${topic}: ${text}`),
        text,
      );
      expect(facts.minAge ?? 0).toBeLessThanOrEqual(facts.maxAge ?? 100);
      expect(Math.max(facts.maxAge, facts.quotedAges.F, facts.quotedAges.M)).toBeLessThanOrEqual(
        100,
      );
      periodSchema
        .nullable()
        .array()
        .parse([facts.term, facts.payment, ...facts.offeredPayments]);
    }),
    { numRuns: 1000 },
  );
});
