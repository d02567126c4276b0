import { readFileSync } from 'node:fs';
import { read, utils, write } from '@e965/xlsx';
import { GENDERS, REFUND_TYPES, SALES_CHANNELS, SOURCES } from '@naranhi/core/lib/catalog';
import { COVERAGE_TYPES } from '@naranhi/core/lib/taxonomy';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { damoa, klia, pdf, premium, product, useCatalog } from './harness';

const catalog = useCatalog();
const open = (name) => read(readFileSync(catalog.path(name)));

describe('corrections to a downloaded product', () => {
  let downloaded;
  const correct = (header, cells) => ({ 'fix.csv': `id,${header}\n${downloaded.id},${cells}\n` });

  beforeEach(async () => {
    await catalog.ingest({ '암_20260301.xls': klia('가', '나', '다') });
    downloaded = await catalog.find('가');
    catalog.write({ 'a.pdf': pdf(1) });
  });

  test('survive a later download, and touch no other product', async () => {
    const fix = correct(
      '상품코드,판매상태,공시URL,약관파일',
      'C-1,판매중지,https://example.com/a,a.pdf',
    );
    expect((await catalog.ingest(fix)).did).toEqual({ discontinued: ['가'] });
    await catalog.ingest({ '암_20260401.xls': klia('가', '나', '다') });
    expect(await catalog.find('가')).toMatchObject({
      productCode: 'C-1',
      saleStatus: 'discontinued',
      disclosureUrl: 'https://example.com/a',
      policy: { status: 'ready' },
      source: 'klia',
      disclosedAt: '2026-04-01',
      premiums: downloaded.premiums,
    });
  });

  test('are cleared by an empty cell, and kept where the column is absent', async () => {
    await catalog.ingest(correct('상품코드,공시URL,약관파일', 'C-1,https://example.com/a,a.pdf'));
    await catalog.ingest(correct('공시URL,약관파일', ','));
    expect(await catalog.find('가')).toMatchObject({
      productCode: 'C-1',
      disclosureUrl: downloaded.disclosureUrl,
      policy: { status: 'none' },
    });
  });

  test('are only the cells that differ from the download', async () => {
    await catalog.ingest(correct('상품코드,판매상태', 'C-1,판매중'));
    await catalog.ingest({ '암_20260401.xls': klia('나', '다') });
    expect(await catalog.find('가')).toMatchObject({
      productCode: 'C-1',
      saleStatus: 'discontinued',
    });
  });

  test('may come with their download, but not without one', async () => {
    await catalog.reset();
    const fix = correct('상품코드', 'C-1');
    expect(await catalog.refusal(fix)).toContain(
      'fix.csv, row 2: no downloaded product has the id',
    );
    await catalog.ingest({ ...fix, '암.xls': klia('가') });
    expect((await catalog.find('가')).productCode).toBe('C-1');
  });

  test('leave the figures as downloaded, and say so', async () => {
    const { premiums, coverages, ...fields } = downloaded;
    const { did, notes } = await catalog.ingest({
      'c.json': { products: [fields], premiums: [premium(fields.id)], coverages },
    });
    expect(did).toEqual({});
    expect(notes.join()).toContain('c.json (products) row 1 (premiums).');
  });

  test('made in an old export do not bring back what has since changed', async () => {
    await catalog.export('old.xlsx');
    await catalog.ingest({ '암_20260401.xls': klia('가', '나') });
    const book = open('old.xlsx');
    utils.sheet_add_aoa(book.Sheets['상품'], [['C-1']], { origin: 'D2' });
    const { did, notes } = await catalog.ingest({ 'old.xlsx': write(book, { type: 'buffer' }) });
    expect({ did, notes }).toEqual({ did: { changed: ['가'] }, notes: [] });
    expect(await catalog.find('가')).toMatchObject({
      productCode: 'C-1',
      disclosedAt: '2026-04-01',
    });
  });

  test('pass through an export unchanged, wherever it is saved', async () => {
    await catalog.ingest({
      'm.xls': damoa('남', 40, { 라: 9000 }),
      ...correct('코드,약관파일', 'C-1,a.pdf'),
    });
    catalog.write({ 'elsewhere/.keep': '' });
    await catalog.export('elsewhere/c.xlsx');
    const { did, notes, policyFailures } = await catalog.ingest(['elsewhere']);
    expect([did, notes, policyFailures]).toEqual([{}, [], []]);
  });

  test('outlive a move to a new database by export', async () => {
    await catalog.ingest(correct('코드', 'C-1'));
    await catalog.export('c.xlsx');
    const exported = readFileSync(catalog.path('c.xlsx'));
    await catalog.reset();
    await catalog.ingest({ 'c.xlsx': exported });
    await catalog.ingest({ '암_20260401.xls': klia('가', '나', '다') });
    expect(await catalog.find('가')).toMatchObject({
      productCode: 'C-1',
      disclosedAt: '2026-04-01',
    });
  });
});

describe('an export', () => {
  const AWKWARD = ['=1+1', '+82', '@a', '007', '1e5', '3-1', '_x0041_', '<b>&amp;', '#N/A', "'a"];

  test('writes text as text', async () => {
    const products = AWKWARD.map((text) => product(text, { name: text, productCode: text }));
    await catalog.ingest({ 'c.json': { products } });
    await catalog.export('c.xlsx');
    const sheet = open('c.xlsx').Sheets['상품'];
    for (const column of 'ACD') {
      const cells = AWKWARD.map((_, index) => sheet[`${column}${index + 2}`]);
      expect(cells.map(({ v }) => v).sort()).toEqual(AWKWARD.toSorted());
      expect(cells.filter(({ t, f }) => t !== 's' || f)).toEqual([]);
    }
  });

  test('does not replace a file', async () => {
    catalog.write({ 'c.xlsx': 'edits' });
    await expect(catalog.export('c.xlsx')).rejects.toThrow('--force');
    expect(readFileSync(catalog.path('c.xlsx'), 'utf8')).toBe('edits');
  });

  test('of any catalog changes nothing when it is imported', async () => {
    const { array, constantFrom, integer, oneof, option, record, shuffledSubarray } = fc;
    const text = oneof(
      constantFrom(...AWKWARD, '3천만원', '첫 줄\r\n\n둘째 줄', '\u0000-', '합계'),
      fc.string({ unit: 'binary' }),
      fc.string(),
    );
    const name = text.map((rest) => `가${rest}`);
    const sum = integer({ min: 1, max: 4e9 });
    const years = integer({ min: 1, max: 120 });
    const period = oneof(
      record({ kind: constantFrom('years', 'toAge'), value: years }),
      record({ kind: constantFrom('life', 'wholeTerm') }),
    );
    const some = (fields, ...requiredKeys) => record(fields, { requiredKeys });
    const basis = some({ sumInsuredKrw: sum, sumInsuredText: text, term: period, payment: period });
    const person = { gender: constantFrom(...GENDERS), age: integer({ min: 0, max: 100 }) };
    const figure = { ...person, paymentPeriodYears: option(years), basis: option(basis) };
    const decimal = sum.map((cents) => cents / 100);
    const detail = record({
      fields: some({
        name,
        insurerName: oneof(name, constantFrom('삼성화재해상보험')),
        insurerId: constantFrom('own'),
        productCode: text,
        saleStatus: constantFrom('onSale', 'discontinued'),
        coverageTypes: shuffledSubarray(COVERAGE_TYPES, { minLength: 1 }),
        optionalCoverageTypes: shuffledSubarray(COVERAGE_TYPES, { maxLength: 2 }),
        paymentPeriods: array(years),
        genders: shuffledSubarray([...GENDERS]),
        refundType: constantFrom(...REFUND_TYPES),
        salesChannels: shuffledSubarray([...SALES_CHANNELS]),
        source: constantFrom(...SOURCES),
        basis,
        priceIndex: some({ F: decimal, M: decimal }),
        referencePremiums: array(
          record({ ...figure, amount: decimal, currency: constantFrom('USD') }),
        ),
        sourceNote: text,
      }),
      premiums: fc.uniqueArray(record({ ...figure, monthlyPremiumKrw: sum }), {
        selector: ({ age }) => age,
      }),
      coverages: array(
        some(
          {
            name,
            category: text,
            amountKrw: sum,
            amountText: text,
            note: text,
            optional: fc.boolean(),
          },
          'name',
        ),
      ),
    });

    const property = fc.asyncProperty(array(detail, { minLength: 1 }), async (details) => {
      const rows = (table) =>
        details.flatMap((one, index) => one[table].map((row) => ({ ...row, productId: index })));
      const products = details.map(({ fields }, index) => product(index, fields));
      await catalog.reset();
      await catalog.ingest({
        'c.json': { products, premiums: rows('premiums'), coverages: rows('coverages') },
      });
      const before = await catalog.read();
      await catalog.export('c.xlsx');
      await catalog.ingest(['c.xlsx']);
      expect(await catalog.read()).toEqual(before);
    });
    await fc.assert(property, { numRuns: 25 });
  });
});
