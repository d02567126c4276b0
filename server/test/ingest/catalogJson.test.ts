import { UNKNOWN_BASIS } from '@naranhi/core/lib/catalog';
import { describe, expect, test } from 'vitest';
import { pdf, premium, product, useCatalog } from './harness';

const catalog = useCatalog();
const json = (products, rest = {}) => ({ 'catalog.json': { products, ...rest } });

test('four fields make a product, with a stable id and the rest unknown', async () => {
  await catalog.ingest(
    json([product(undefined, { name: '든든보험', insurerName: '삼성생명(주)' })]),
  );
  const stored = await catalog.find('든든보험');
  expect(stored).toMatchObject({
    insurerId: 'samsung-life',
    saleStatus: 'onSale',
    genders: ['M', 'F'],
    renewalType: null,
    minAge: null,
    disclosedAt: null,
    basis: UNKNOWN_BASIS,
    policy: { status: 'none' },
    source: 'operator',
  });

  await catalog.reset();
  await catalog.ingest(json([product(null, { name: '든든보험', insurerName: '삼성생명' })]));
  expect((await catalog.find('든든보험')).id).toBe(stored.id);
});

test('keeps given ids, exact links, age 0 and sums above 2^31, and cleans text', async () => {
  const disclosureUrl = 'HTTPS://Example.com:443/공시/../a?b=%7e&c#d';
  const fields = { insurerId: 'own', disclosureUrl, minAge: 0, disclosedAt: '2026-03-01' };
  const name = ' 암\u0000보험\n'.normalize('NFD');
  await catalog.ingest({
    'catalog.json': {
      coverages: [{ productId: 'a', name: '사망', category: 'death', amountKrw: 3e10, note: '' }],
      premiums: [premium('a', { age: 0, monthlyPremiumKrw: 3e9 })],
      products: [product('a', { ...fields, name, updatedAt: '2026-03-01T00:00:00Z' })],
    },
  });
  expect(await catalog.find('a')).toMatchObject({
    ...fields,
    name: '암 보험',
    premiums: [{ age: 0, monthlyPremiumKrw: 3e9 }],
    coverages: [{ amountKrw: 3e10, note: null }],
  });
});

test.each([
  [{ name: '\u001b[32m든든\u001b[0m보험' }, { name: '든든보험' }],
  [{ renewalType: 'nonRenewable', renewalCycleYears: 0 }, { renewalCycleYears: null }],
  [{ paymentPeriods: '5 7' }, { paymentPeriods: [5, 7] }],
  [{ paymentPeriods: '{10,20}' }, { paymentPeriods: [10, 20] }],
  [{ source: '자체 조사' }, { source: 'operator' }],
  [
    { coverageTypes: ['hospitalization', 'critical_illness', 'Driver'] },
    { coverageTypes: ['hospital', 'death.ci', 'accident.driver'] },
  ],
])('reads %j as %j', async (fields, expected) => {
  await catalog.ingest(json([product('a', fields)]));
  expect(await catalog.find('a')).toMatchObject(expected);
});

test('a list may be named after its row type', async () => {
  await catalog.ingest(json([product('a')], { premiumRows: [premium('a')] }));
  expect((await catalog.find('a')).premiums).toEqual([premium('a')]);
});

test("a coverage's category is an id, a label, or else told from its name", async () => {
  const coverages = [
    ['가', 'cancer.minor'],
    ['나', '뇌졸중 진단비'],
    ['다', 'heart attack'],
    ['골절진단비', 'diagnosis'],
    ['축하금', 'other'],
  ].map(([name, category]) => ({ productId: 'a', name, category }));
  await catalog.ingest(json([product('a')], { coverages }));
  expect((await catalog.find('a')).coverages.map(({ category }) => category)).toEqual([
    'cancer.minor',
    'brainHeart.stroke',
    'brainHeart.heartAttack',
    'accident.fracture',
    null,
  ]);
});

test('reports figures that are no monthly premium and unknown fields, and merges repeats', async () => {
  const premiums = [
    premium('a'),
    premium('a'),
    premium('a', { age: 41, monthlyPremiumKrw: 0 }),
    premium('a', { paymentPeriodYears: '일시납' }),
    premium('a', { cycle: '연납' }),
    premium('a', { currency: 'USD' }),
  ];
  const { leftOut, notes } = await catalog.ingest(
    json([product('a', { maxAeg: 60 })], { premiums }),
  );
  expect(leftOut.map(({ row, reason }) => `${row} ${reason}`)).toEqual([
    '3 zero',
    '4 single',
    '5 yearly',
    '6 notWon',
  ]);
  expect(notes).toEqual(['catalog.json (products): ignored the unknown "maxAeg".']);
  expect((await catalog.find('a')).premiums).toEqual([premium('a')]);
});

describe('a bad row is refused by file and row, and changes nothing', () => {
  const second = (fields) => json([product('a', { name: '새 이름' }), product('b', fields)]);
  const priced = (fields) =>
    json([product('a')], { premiums: [premium('a'), premium('a', fields)] });

  test.each([
    ['name (상품명) is missing', second({ name: undefined })],
    ['coverageTypes (보장유형) is missing', second({ coverageTypes: [] })],
    ['unknown coverage "pets"', second({ coverageTypes: ['pets'] })],
    ['duplicate id "a"', second({ id: 'a' })],
    ['id ".." cannot be part of a URL path', second({ id: '..' })],
    ['minAge 61 is above maxAge 60', second({ minAge: 61, maxAge: 60 })],
    ['must be a date', second({ disclosedAt: '2026-02-30' })],
    ['starts with http', second({ disclosureUrl: 'javascript:alert(1)' })],
    ['parameter "utm_source"', second({ policyDocUrl: 'https://example.com/a.pdf?utm_source=x' })],
    ['shortened link', second({ disclosureUrl: 'https://bit.ly/abc' })],
    ["in the catalog's folder", second({ policyFile: '../other.pdf' })],
    ['must be a single value', second({ name: { ko: '보험' } })],
    ['"premiums" must be a top-level list', second({ premiums: [premium('b')] })],
    ['must be an object', json([product('a'), 'b'])],
    ['conflicts with an earlier premium', priced({ monthlyPremiumKrw: 1 })],
    ['"b" names no product', priced({ productId: 'b' })],
    ['must be a sum in won', priced({ monthlyPremiumKrw: -5 })],
    ['must be a sum in won', priced({ monthlyPremiumKrw: 154.84 })],
    ['monthlyPremiumKrw (월보험료) is missing', priced({ monthlyPremiumKrw: undefined })],
    ['age 101 must be a whole number from 0 to 100', priced({ age: 101 })],
    ['must be one of M (남), F (여)', priced({ gender: 'X' })],
  ])('%s', async (problem, files) => {
    await catalog.ingest(json([product('a')]));
    const before = await catalog.read();
    const message = await catalog.refusal(files);
    expect(message).toMatch(/^catalog\.json \((products|premiums)\), row 2: /);
    expect(message).toContain(problem);
    expect(await catalog.read()).toEqual(before);
  });

  test('several are told at once', async () => {
    const message = await catalog.refusal(json([1, 2, 3].map((id) => product(id, { minAge: -1 }))));
    expect(message.match(/row \d/g)).toEqual(['row 1', 'row 2', 'row 3']);
  });
});

describe('policies', () => {
  const files = { 'in/catalog.json': { products: [product('a', { policyFile: '약관\\가.pdf' })] } };
  const documents = async () => (await catalog.sequelize().query('TABLE policy_documents'))[0];

  test('a changed PDF changes its product, and a broken one leaves the last good copy', async () => {
    const path = 'in/약관/가.pdf'.normalize('NFD');
    catalog.write({ [path]: pdf(1) });
    await catalog.ingest(files);
    expect((await catalog.ingest(['in'])).did).toEqual({});

    catalog.write({ [path]: pdf(2) });
    expect((await catalog.ingest(['in'])).did).toEqual({ changed: ['보험 a'] });

    catalog.write({ [path]: '<html>Not found</html>' });
    const { did, policyFailures } = await catalog.ingest(['in']);
    expect(did).toEqual({});
    expect(policyFailures).toMatchObject([{ productName: '보험 a', keptPrevious: true }]);
    expect((await catalog.find('a')).policy.status).toBe('ready');
  });

  test('a dry run reports what would change and stores nothing', async () => {
    catalog.write({ 'in/약관/가.pdf': pdf(1) });
    const before = await catalog.read();
    expect((await catalog.ingest(files, { dryRun: true })).did).toEqual({ added: ['보험 a'] });
    expect(await catalog.read()).toEqual(before);
    expect(await documents()).toEqual([]);
  });
});
