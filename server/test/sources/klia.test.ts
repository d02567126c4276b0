import { read as readWorkbook, write } from '@e965/xlsx';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readHtmlGrid } from '../../src/plugins/formats/htmlGrid';
import { kliaFormat } from '../../src/plugins/formats/klia';
import { asFile, kliaHtml, NOTE, workbook } from './downloads';

const readFile = (content, name = '암보험.xls', options = {}) =>
  kliaFormat.read(asFile(name, Buffer.from(content)), options);
const read = (...products) => readFile(kliaHtml(products));
const one = (product) => read(product).drafts[0];
const prices = ({ premiums }) => premiums.map((row) => `${row.gender} ${row.monthlyPremiumKrw}`);
const basis = (text) => [...NOTE.slice(0, 2), `3. 보험료 기준 : ${text}`];

describe('a product', () => {
  test('is read from its columns and its note', () => {
    const { product, premiums } = one({ channels: '대면채널<br>TM' });
    expect(product).toMatchObject({
      insurerName: '가람생명',
      minAge: 18,
      maxAge: 66,
      paymentPeriods: [10, 15, 20],
      renewalType: 'nonRenewable',
      refundType: 'pure',
      underwritingType: null,
      salesChannels: ['phone', 'agent'],
      priceIndex: { M: 101.5, F: 97 },
      sourceNote: NOTE.join('\n'),
      basis: { sumInsuredKrw: 2e7, term: { kind: 'toAge', value: 85 }, scope: 'mainContract' },
    });
    expect(premiums).toEqual([
      { gender: 'F', age: 40, paymentPeriodYears: 15, monthlyPremiumKrw: 18700 },
      { gender: 'M', age: 40, paymentPeriodYears: 15, monthlyPremiumKrw: 21300 },
    ]);
  });

  test('has optional riders, which its price leaves out', () => {
    const rider = {
      contract: '특약',
      benefit: '뇌졸중진단특약',
      payout: '매월 20만원',
      M: '900 원',
    };
    const draft = one({ rows: [{}, rider] });
    expect(prices(draft)).toEqual(['F 18700', 'M 21300']);
    expect(draft.product.coverageTypes).toEqual(['cancer', 'cancer.general', 'brainHeart.stroke']);
    expect(draft.product.optionalCoverageTypes).toEqual(['brainHeart.stroke']);
    expect(draft.coverages[1]).toMatchObject({
      amountKrw: null,
      amountText: '매월 20만원',
      optional: true,
    });
  });

  test('takes from its name what the columns leave open, and defaults nothing', () => {
    expect(one({ name: '(무)가람 간편보험(해약환급금 미지급형)' }).product).toMatchObject({
      refundType: 'lowSurrender',
      underwritingType: 'simplified',
    });
    expect(one({ name: '(무)가람보험', refund: '-', renewal: '', note: [] }).product).toMatchObject(
      {
        refundType: null,
        renewalType: null,
        minAge: null,
        sourceNote: null,
      },
    );
  });
});

describe('a premium', () => {
  test('that rows repeat counts once, despite one typing slip', () => {
    expect(prices(one({ rows: [{ F: '180,700 원' }, {}, {}, {}] }))).toEqual([
      'F 18700',
      'M 21300',
    ]);
  });

  test('may stand on a different row for each gender', () => {
    const draft = one({ rows: [{ F: '0 원' }, { M: '0 원' }] });
    expect([prices(draft), draft.product.genders]).toEqual([
      ['F 18700', 'M 21300'],
      ['F', 'M'],
    ]);
  });

  test('of 0 means that the gender is not offered', () => {
    const draft = one({ rows: [{ M: '0 원' }] });
    expect([prices(draft), draft.product.genders]).toEqual([['F 18700'], ['F']]);
  });

  test.each([
    ['yearly', { note: basis('40세, 1년만기, 연납') }, { cycle: 'yearly' }],
    ['single', { note: basis('40세, 일시납') }, { cycle: 'single' }],
    ['unknownCycle', { note: basis('40세, 15년납') }, { cycle: null }],
    ['unknownAge', { note: basis('15년납, 월납') }, { age: null }],
    ['notWon', { rows: [{ M: '211.37 USD', F: '190 USD' }] }, { amount: 211.37, currency: 'USD' }],
    [
      'conflicting',
      { rows: [{}, { benefit: '암수술비', sum: '300만원', M: '4100 원', F: '3,900 원' }] },
      { amount: 4100, basis: { sumInsuredText: '300만원 (암수술비)' } },
    ],
  ])('is only a reference figure when %s', (reason, product, reference) => {
    const { drafts, leftOut } = read(product);
    expect(drafts[0].premiums).toEqual([]);
    expect(drafts[0].product.referencePremiums.at(-1)).toMatchObject({ gender: 'M', ...reference });
    expect(leftOut.at(-1)).toEqual({ productName: '가람 든든보험', row: 5, gender: 'M', reason });
  });

  test('shows both sums insured where the column and the note disagree', () => {
    expect(one({ note: basis('40세, 월납, 가입금액 5천만원') }).product.basis).toMatchObject({
      sumInsuredKrw: null,
      sumInsuredText: '2,000만원 (특이사항에는 5,000만원)',
    });
  });

  test.each(['체감납입형', '제1납기 보험료'])(
    'that is stepped (%s) has no payment period to multiply it by',
    (wording) => {
      const { product, premiums } = one({ note: basis(`${wording}, 40세, 15년납, 월납`) });
      expect([premiums[0].paymentPeriodYears, product.basis.payment]).toEqual([null, null]);
    },
  );
});

describe('ids', () => {
  const idsByChannel = (products) =>
    Object.fromEntries(
      read(...products).drafts.map(({ product }) => [product.salesChannels, product.id]),
    );
  const namesakes = ['대면채널', 'TM', 'CM'].map((channels) => ({ channels }));

  test('are distinct, whatever the prices and the order of rows', () => {
    const expected = idsByChannel(namesakes);
    expect(new Set(Object.values(expected)).size).toBe(3);
    fc.assert(
      fc.property(fc.shuffledSubarray(namesakes, { minLength: 3 }), fc.nat(99999), (later, won) => {
        const repriced = later.map((product) => ({ ...product, rows: [{ M: `${won} 원` }] }));
        expect(idsByChannel(repriced)).toEqual(expected);
      }),
    );
  });

  test('survive a new channel, and differ between categories', () => {
    const { id } = one({}).product;
    expect(one({ channels: 'CM<br>TM' }).product.id).toBe(id);
    expect(readFile(kliaHtml([{}]), '상해보험.xls').drafts[0].product.id).not.toBe(id);
  });
});

describe('a file', () => {
  const html = kliaHtml([{ rows: [{}, {}] }, { name: '가람 새보험' }]);

  test('has the category of the option, else of its columns, else of its name', () => {
    const care = kliaHtml([{}], '경도치매<br>보장여부');
    const listing = (...args) => readFile(care, ...args).scope.listing;
    expect(listing('치아보험.xls', { category: '정기' })).toBe('term');
    expect(listing('정기 다운로드.xls')).toBe('care');
    expect(readFile(html, 'CI보험_2026.xls').scope.listing).toBe('ci');
    expect(() => readFile(html, '상품비교.xls')).toThrow(/상품비교.xls: .*--category .*cancer/);
    expect(() => listing('치아보험.xls', { category: 'pet' })).toThrow('"pet" is not a category');
  });

  test('reads the same after it is saved as a workbook', () => {
    const opened = readWorkbook(html.trim(), { type: 'string', raw: true });
    const saved = readFile(write(opened, { type: 'buffer', bookType: 'xlsx' }));
    expect(saved).toEqual(readFile(html));
  });

  test('reads the same with its merged cells filled in and a footnote added', () => {
    const { grid } = readHtmlGrid('암보험.xls', html);
    const rows = [];
    for (const cells of grid) rows.push(cells.map((cell, column) => cell ?? rows.at(-1)[column]));
    expect(readFile(workbook([...rows, ['※ 3월에 받은 자료']]))).toEqual(readFile(html));
  });

  test('is refused wherever it is cut off', () => {
    for (let length = html.indexOf('<tr'); length < html.indexOf('</table>') + 7; length += 13) {
      expect(() => readFile(html.slice(0, length))).toThrow('cut off');
    }
  });

  test.each([
    [html.replace('특이사항', '메모'), 'row 1: the column 특이사항 is missing'],
    [kliaHtml([{}, { rows: [{ M: '문의' }] }]), 'row 6: "문의" is not a premium'],
    [kliaHtml([{ rows: [{ contract: '' }] }]), 'row 5: 구분 must be'],
    [kliaHtml([{ insurer: '' }]), 'row 5: a product needs both'],
    [kliaHtml([]), 'lists no products'],
    ['<table><tr><td colspan="999999999">', 'over 100 columns'],
    ['<div>'.repeat(500), 'nest over 100 deep'],
  ])('is refused with its cause (%#)', (content, message) => {
    expect(() => readFile(content)).toThrow(message);
  });

  test('of another kind is left to other formats', () => {
    expect(readFile('<html><table><tr><td>점검 중</td></tr></table></html>')).toBeNull();
    expect(readFile('보험회사명,상품명\n')).toBeNull();
  });
});
