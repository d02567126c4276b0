import { join } from 'node:path';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { ROOT } from '../../../test/support/processes';
import { premium, product, sheets, useCatalog } from './harness';

const catalog = useCatalog();
const URL = product('a').disclosureUrl;

// 똠 is one of the syllables that CP949 has and EUC-KR lacks.
const CLEAN = {
  products: [
    product('a', {
      name: '똠방, "든든" 보험',
      productCode: '00123',
      coverageTypes: ['cancer', 'brainHeart.stroke'],
      renewalType: 'nonRenewable',
      paymentPeriods: [10, 20],
      minAge: 0,
      maxAge: 60,
      disclosedAt: '2026-03-01',
    }),
  ],
  premiums: [premium('a'), premium('a', { gender: 'F', monthlyPremiumKrw: 9800 })],
  coverages: [
    { productId: 'a', name: '암진단비', amountKrw: 30_000_000 },
    { productId: 'a', name: '뇌졸중진단비', amountKrw: 150_000_000 },
  ],
};

const typed = () => ({
  products: [
    '상품 ID|보험사|상품명|상품코드|보장유형|갱신유형|납입기간|가입나이|성별|공시일|공시 URL'.split(
      '|',
    ),
    ['a', '가람생명', '똠방, "든든" 보험', '00123', '암, 뇌졸중', '비갱신형', '10, 20년납'].concat([
      '0~만 60세',
      '남/여',
      '2026.3.1',
      URL,
    ]),
  ],
  premiums: [
    ['Product ID', 'GENDER', '나이(세)', 'payment_period_years', '월 보험료 (원)'],
    ['a', '남', '40세', '20년납', '12,300원'],
    ['a', '여자', '40', '20', '₩9,800'],
  ],
  coverages: [
    ['상품코드', '보장명', '보장금액'],
    ['00123', '암진단비', '3천만원'],
    ['00123', '뇌졸중진단비', '1억 5,000만원'],
  ],
});

const csv = (rows, delimiter = ',') =>
  rows
    .map((row) => row.map((cell) => (/[",]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell)))
    .map((row) => `${row.join(delimiter)}\n`)
    .join('');
const csvFiles = (save = csv, tables = typed()) =>
  Object.fromEntries(Object.entries(tables).map(([name, rows]) => [`${name}.csv`, save(rows)]));
const cp949 = (rows) => iconv.encode(csv(rows).replace('₩', '\\'), 'cp949');

async function expectTheCleanCatalog(files, options) {
  await catalog.ingest({ 'catalog.json': CLEAN });
  const { updatedAt, ...expected } = await catalog.find('a');
  await catalog.reset();
  await catalog.ingest(files, options);
  expect(await catalog.find('a')).toMatchObject(expected);
}

describe('CSV files give the same catalog as JSON', () => {
  test.each([
    ['commas', csv],
    ['semicolons', (rows) => `sep=;\n${csv(rows, ';')}`],
    ['tabs', (rows) => csv(rows, '\t')],
    ['a byte order mark and CRLF', (rows) => `\ufeff${csv(rows).replaceAll('\n', '\r\n')}`],
    ['no last line break', (rows) => csv(rows).trimEnd()],
    ['decomposed Hangul', (rows) => csv(rows).normalize('NFD')],
    [
      'a title',
      (rows) => csv([['<상품 목록>'], ['보험사', '가람', '기준일', '오늘'], [], ...rows]),
    ],
    ['blank rows', (rows) => csv(rows.flatMap((row) => [row, [], ['', '']]))],
    ['a repeated header', (rows) => csv([...rows, rows[0]])],
    ['a total and a footnote', (rows) => csv([...rows, ['합계', '', '9'], ['※ 예시입니다']])],
    ['columns in another order', (rows) => csv(rows.map((row) => row.reverse()))],
  ])('with %s', (_, save) => expectTheCleanCatalog(csvFiles(save)));

  test('in the encoding that is named', () =>
    expectTheCleanCatalog(csvFiles(cp949), { encoding: 'euc-kr' }));

  test('whatever they are called, and with a unit in the header', () => {
    const { products, premiums } = typed();
    const coverages = 'id,담보명,보장금액(만원)\na,암진단비,3000\na,뇌졸중진단비,"15,000"\n';
    return expectTheCleanCatalog({
      '1.csv': coverages,
      '2.txt': csv(premiums),
      '3.CSV': csv(products),
    });
  });
});

describe('a workbook gives the same catalog as JSON', () => {
  test('with text cells and a sheet of notes', () =>
    expectTheCleanCatalog({ 'c.xlsx': sheets({ 안내: [['작성 방법']], ...typed() }) }));

  test('with dates, formatted numbers and merged cells', () => {
    const { products, premiums, coverages } = typed();
    products[1][3] = { t: 'n', v: 123, z: '00000' };
    products[1][9] = { t: 'n', v: 46_082, z: 'm/d/yy' };
    premiums[1][4] = { t: 'n', v: 12_300, z: '#,##0"원"' };
    premiums[2] = [null, '여', 40, 20, 9800];
    coverages[1][2] = { t: 'n', v: 30_000_000, z: '#,##0,"천원"' };
    coverages[2][2] = { t: 'n', v: 1.5, z: '0"억원"' };
    const book = sheets(
      { Sheet1: coverages, Sheet2: premiums, Sheet3: products },
      { Sheet2: ['A2:A3'] },
    );
    return expectTheCleanCatalog({ 'c.xlsx': book });
  });
});

test('a premium paid to an age keeps that in its basis, and prose stays prose', async () => {
  await catalog.ingest({
    'products.csv': `보험사,상품명,보장유형,공시URL,가입금액\n가람생명,든든,암,${URL},1억원\n`,
    'premiums.csv': '상품명,성별,나이,납입기간,보험료\n든든,남,40,80세납,5000\n',
    'coverages.csv': '상품명,보장명,보장금액,특약여부\n든든,생활자금,매월 30만원,특약\n',
  });
  expect(await catalog.find('든든')).toMatchObject({
    premiums: [
      {
        paymentPeriodYears: null,
        basis: { sumInsuredKrw: 1e8, payment: { kind: 'toAge', value: 80 } },
      },
    ],
    coverages: [{ amountKrw: null, amountText: '매월 30만원', optional: true }],
  });
});

describe('what is unclear is refused with its cause', () => {
  const HEADER = '상품ID,성별,나이,월보험료\n';
  test.each([
    [`${HEADER}a,남,40,12,300원\n`, 'row 2: has 5 cells but the header has 4'],
    [`${HEADER}\na,남,40,12.000\n`, 'row 3: 월보험료 "12.000" is unclear'],
    [`${HEADER}a,남,40,#N/A\n`, 'row 2: 월보험료 holds a formula error'],
    [`${HEADER}a,남,40,100\na,여,4`, 'row 3: the file is cut off'],
    [`${HEADER}a,남,40,"12,3`, 'row 2: a quotation mark is never closed'],
    [
      `(단위: 천원)\n${HEADER}a,남,40,12\n`,
      'row 1: "(단위: 천원)" leaves the unit of 월보험료 unclear',
    ],
    [`${HEADER},,(세),(만원)\na,남,40,12\n`, 'row 2: "(만원)" leaves the unit of 월보험료 unclear'],
    [
      '상품ID,성별,나이,보험료(연납)\n',
      'row 1: the premiums table lacks the column monthlyPremiumKrw',
    ],
    ['상품ID,성별,나이,연령,월보험료\n', 'row 1: two columns stand for age'],
  ])('%j', async (text, problem) => {
    const message = await catalog.refusal({ ...csvFiles(), 'premiums.csv': text });
    expect(message).toContain(`premiums.csv, ${problem}`);
  });

  test('text in another encoding, however late it starts', async () => {
    expect(await catalog.refusal(csvFiles(cp949))).toMatch(/^products\.csv: .*--encoding cp949/);

    const late = iconv.encode(`productId,name,note\n${'a,b,c\n'.repeat(20_000)}a,암,c\n`, 'cp949');
    const message = await catalog.refusal({ ...csvFiles(), 'coverages.csv': late });
    expect(message).toMatch(/^coverages\.csv, row 20002: .*--encoding/);
  });

  test('an encoding that is not the file’s, or is none', async () => {
    expect(await catalog.refusal(csvFiles(), { encoding: 'cp949' })).toContain('is UTF-8 text');
    expect(await catalog.refusal(csvFiles(), { encoding: 'hangul' })).toContain(
      'hangul is unknown',
    );
  });
});

test('the template in the docs imports without a remark', async () => {
  const { did, notes, leftOut } = await catalog.ingest([join(ROOT, 'docs/template')]);
  expect(did).toEqual({ added: ['예시 암보험(무배당)', '예시 치아보험'] });
  expect([...notes, ...leftOut]).toEqual([]);
  expect((await catalog.find('example-cancer')).premiums).toHaveLength(3);
});
