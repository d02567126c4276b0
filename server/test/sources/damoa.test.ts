import { utils, write } from '@e965/xlsx';
import { describe, expect, test } from 'vitest';
import { damoaFormat } from '../../src/plugins/formats/damoa';
import { asFile, damoaRows, workbook } from './downloads';

const readBytes = (bytes) => damoaFormat.read(asFile('quotes.xls', bytes), {});
const read = (rows, options = {}) => readBytes(workbook(damoaRows(rows, options), options));
const plan = (premium, note = '', name = '가람 정기') => [
  name,
  '사망보험금',
  '2억원\t',
  premium,
  note,
];

describe('a 보험다모아 download', () => {
  test('is for the person in its header, whoever the note mentions', () => {
    const { scope, drafts } = read([
      plan('9100', '남자, 45세, 15년만기, 전기납<br/>21세는 만 나이'),
    ]);
    expect(scope).toMatchObject({ source: 'damoa', age: 31, gender: 'F' });
    expect(drafts[0].premiums).toEqual([
      { gender: 'F', age: 31, paymentPeriodYears: 15, monthlyPremiumKrw: 9100 },
    ]);
    expect(drafts[0].product).toMatchObject({
      minAge: 21,
      maxAge: 58,
      coverageTypes: ['death.term'],
      salesChannels: ['online'],
      sourceNote: '15년만기, 전기납\n21세는 만 나이',
      basis: { sumInsuredKrw: 200_000_000, term: { kind: 'years', value: 15 }, scope: 'wholePlan' },
    });
  });

  test('treats 0 as no quote, and a yearly figure as no monthly premium', () => {
    const { drafts, leftOut } = read([plan(0), plan(52000, '1년만기, 연납', '가람 한해')]);
    expect(drafts.flatMap(({ premiums }) => premiums)).toEqual([]);
    expect(leftOut).toMatchObject([
      { row: 8, reason: 'zero' },
      { row: 9, reason: 'yearly' },
    ]);
  });

  test('keeps plans of one name apart, under ids that hold when one is missing', () => {
    const both = read([plan(7000, '순수보장형, 월납'), plan(88000, '만기환급형, 월납')]).drafts;
    const [alone] = read([plan(99000, '만기환급형, 월납')], { age: 50, gender: '남' }).drafts;
    expect(both.map(({ product }) => [product.name, product.refundType])).toEqual([
      ['가람 정기 순수보장형', 'pure'],
      ['가람 정기 만기환급형', 'maturity'],
    ]);
    expect(alone.product.id).toBe(both[1].product.id);
  });

  test('tells other namesakes apart by their notes, in either order', () => {
    const plans = [plan(7000, '10년만기'), plan(9000, '30년만기')];
    const ids = (rows) => read(rows).drafts.map(({ product }) => product.id);
    expect(new Set(ids(plans)).size).toBe(2);
    expect(ids(plans.toReversed())).toEqual(ids(plans).toReversed());
    expect(() => read([plan(7000), plan(9000)])).toThrow('row 9: 가람 정기 is listed twice');
  });

  test("takes the header's basis only where a row has none of its own", () => {
    const { drafts } = read(
      [
        ['가람 암', '암진단비', '4000만원', 30000, '25년만기'],
        ['가람 새암', '암진단비', '1000만원', 8000, ''],
      ],
      { title: '암보험(표준)', renewal: '비갱신형 (90세만기, 15년납 기준)' },
    );
    expect(drafts.map(({ product }) => product.basis)).toMatchObject([
      { sumInsuredKrw: 40_000_000, term: { kind: 'years', value: 25 } },
      { sumInsuredKrw: 10_000_000, term: { kind: 'toAge', value: 90 } },
    ]);
    expect(drafts[0].product).toMatchObject({ renewalType: 'nonRenewable', paymentPeriods: [15] });
  });

  test('leaves the basis unknown where the note gives a range', () => {
    const [{ product, premiums }] = read([plan(7000, '3~25년만기, 3~25년납')]).drafts;
    expect([product.basis.term, premiums[0].paymentPeriodYears]).toEqual([null, null]);
  });

  test('repeats a merged amount but not a merged premium', () => {
    const { drafts } = read([plan(7000), ['', '재해사망보험금'], ['', '골절진단비']], {
      merges: ['E8:E9', 'F8:F10'],
    });
    expect(drafts[0].coverages.map(({ amountKrw }) => amountKrw)).toEqual([2e8, 2e8, null]);
    expect(drafts.flatMap(({ premiums }) => premiums)).toHaveLength(1);
  });

  test('keeps no sales link or phone number', () => {
    const download = read([plan(7000, '문의 1500-0000 https://shop.example/a')]);
    expect(JSON.stringify(download)).not.toMatch(/shop\.example|1500-0000/);
  });

  test('reads the same after it is saved as .xlsx', () => {
    expect(read([plan(7000)], { bookType: 'xlsx' })).toEqual(read([plan(7000)]));
  });

  test('gives the stored premium where a number format displays it in thousands', () => {
    const sheet = utils.aoa_to_sheet(damoaRows([plan({ t: 'n', v: 7400, z: '#,##0,' })]));
    const bytes = write(utils.book_new(sheet, '시트'), { type: 'buffer', bookType: 'xlsx' });
    expect(readBytes(bytes).drafts[0].premiums[0].monthlyPremiumKrw).toBe(7400);
  });

  test.each([
    [[plan('약 7천')], {}, 'quotes.xls, row 8: "약 7천" is not a premium'],
    [[plan(7000)], { age: '서른' }, 'row 5: 조회 조건 needs 보험나이'],
    [[plan(7000)], { gender: '전체' }, 'row 4: 조회 조건 needs 성별'],
    [[plan(7000)], { title: '여행자보험' }, 'only 암보험, 정기보험, 종신보험'],
    [[], {}, 'lists no products'],
  ])('is refused with its cause (%#)', (rows, options, message) => {
    expect(() => read(rows, options)).toThrow(message);
  });

  test('is refused wherever it is cut off', () => {
    const plans = Array.from({ length: 30 }, (_, index) => plan(7000, '', `가람 ${index}`));
    const bytes = workbook(damoaRows(plans));
    const endOfData = bytes.findLastIndex((byte) => byte !== 0);
    for (let length = 8; length < endOfData; length += 252) {
      expect(() => readBytes(bytes.subarray(0, length))).toThrow('cut off');
    }
  });

  test('is not seen in other files', () => {
    expect(readBytes(Buffer.from('name,insurerName\n'))).toBeNull();
    expect(readBytes(workbook([['상품명'], ['가람 정기']]))).toBeNull();
  });
});
