import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { damoa, klia, premium, product, useCatalog } from './harness';

const catalog = useCatalog();

test('the same files again change nothing, not even the version', async () => {
  const files = {
    '암보험_20260301.xls': klia('가', '나'),
    'term.xls': damoa('남', 40, { 다: 9000 }),
    'catalog.json': { products: [product('a')], premiums: [premium('a')] },
  };
  await catalog.ingest(files, { asOf: '2026-03-01' });
  const before = await catalog.read();
  expect(before.details).toHaveLength(4);
  expect((await catalog.ingest(files)).did).toEqual({});
  expect(await catalog.read()).toEqual(before);
});

describe('생명보험협회', () => {
  test('a file covers its category and the insurers in it', async () => {
    await catalog.ingest({
      '암_20260301.xls': klia('가', '나', '다', '나래생명/라'),
      '정기_20260301.xls': klia('마'),
    });
    const { did } = await catalog.ingest({ '암_20260401.xls': klia('가', '나', '바') });
    expect(did).toEqual({ added: ['바'], changed: ['가', '나'], discontinued: ['다'] });
    expect(await catalog.find('가')).toMatchObject({ disclosedAt: '2026-04-01' });
    expect(await catalog.find('다')).toMatchObject({
      disclosedAt: '2026-03-01',
      premiums: [{}, {}],
    });

    await catalog.ingest({ '암_20260501.xls': klia('가', '나', '다') });
    expect((await catalog.find('다')).saleStatus).toBe('onSale');
  });

  test.each([
    ['암_20260201.xls', klia('가', '나'), 'is dated 2026-02-01, older than', ['다']],
    ['암_20260401.xls', klia('가'), 'lacks 2 of 3 products', ['나', '다']],
  ])('%s needs --force', async (name, content, problem, discontinued) => {
    await catalog.ingest({ '암_20260301.xls': klia('가', '나', '다') });
    const before = await catalog.read();
    const files = { 'catalog.json': { products: [product('a')] }, [name]: content };
    expect(await catalog.refusal(files)).toMatch(new RegExp(`^${name}: .*${problem}.*--force`));
    expect(await catalog.read()).toEqual(before);
    expect((await catalog.ingest(files, { force: true })).did).toMatchObject({ discontinued });
  });

  test('of two in one import the later speaks, and undated rivals are refused', async () => {
    const dated = { '암_20260401.xls': klia('새'), '암_20260301.xls': klia('헌') };
    expect((await catalog.ingest(dated)).did).toEqual({ added: ['새'] });
    expect((await catalog.ingest(dated)).did).toEqual({});
    const undated = { '암.xls': klia('새'), '암 (1).xls': klia('새', '또') };
    expect(await catalog.refusal(undated)).toContain('neither is dated later');
  });

  test('the category comes from the option where the file does not tell it', async () => {
    expect(await catalog.refusal({ 'a.xls': klia('가') })).toMatch(/^a\.xls: .*--category/);
    await catalog.ingest(['a.xls'], { category: '치아' });
    expect((await catalog.find('가')).coverageTypes).toContain('dental');
  });
});

describe('보험다모아', () => {
  const QUERIES = {
    'm30.xls': damoa('남', 30, { 가: 3000, 나: 3500 }),
    'f30.xls': damoa('여', 30, { 가: 2000, 나: 2500, 여성: 1000 }),
    'm60.xls': damoa('남', 60, { 가: 9000, 나: 0 }, '5,000만원'),
    'f60.xls': damoa('여', 60, { 가: 7000 }),
  };
  const amounts = async (name) =>
    (await catalog.find(name)).premiums.map(({ monthlyPremiumKrw }) => monthlyPremiumKrw);

  test('queries merge into plans, each quote keeping what it buys', async () => {
    const { notes, leftOut } = await catalog.ingest(QUERIES);
    expect(await amounts('가')).toEqual([2000, 7000, 3000, 9000]);
    expect(await amounts('나')).toEqual([2500, 3500]);
    const plan = await catalog.find('가');
    expect(plan).toMatchObject({ disclosedAt: null, genders: ['F', 'M'] });
    expect(plan.premiums.map(({ basis = plan.basis }) => basis.sumInsuredKrw)).toEqual([
      1e8, 1e8, 1e8, 5e7,
    ]);
    expect(leftOut).toMatchObject([{ file: 'm60.xls', productName: '나', reason: 'zero' }]);
    expect(notes.join()).toContain('--as-of');
  });

  test('a plan is for one gender only once the other’s query lacks it', async () => {
    catalog.write(QUERIES);
    await catalog.ingest(['f30.xls']);
    expect((await catalog.find('여성')).genders).toEqual(['F', 'M']);
    await catalog.ingest(['m30.xls']);
    expect((await catalog.find('여성')).genders).toEqual(['F']);
  });

  test('neither the order of the files nor the number of imports matters', async () => {
    await catalog.ingest(QUERIES);
    const { products } = await catalog.read();
    const orders = fc.shuffledSubarray(Object.keys(QUERIES), { minLength: 4 });
    const property = fc.asyncProperty(
      orders,
      fc.integer({ min: 1, max: 4 }),
      async (order, size) => {
        await catalog.reset();
        catalog.write(QUERIES);
        for (let at = 0; at < order.length; at += size)
          await catalog.ingest(order.slice(at, at + size));
        expect((await catalog.read()).products).toEqual(products);
      },
    );
    await fc.assert(property, { numRuns: 20 });
  });

  test('a file replaces its own quotes, and a plan ends with its last one', async () => {
    await catalog.ingest(QUERIES);
    await catalog.ingest({ 'm30.xls': damoa('남', 30, { 가: 3100 }) });
    expect(await amounts('가')).toEqual([2000, 7000, 3100, 9000]);
    expect(await catalog.find('나')).toMatchObject({
      saleStatus: 'onSale',
      premiums: [{ gender: 'F' }],
    });

    await catalog.ingest({ 'f30.xls': damoa('여', 30, { 가: 2000, 여성: 1000 }) });
    expect(await catalog.find('나')).toMatchObject({ saleStatus: 'discontinued', premiums: [] });
    expect((await catalog.ingest(['.'])).did).toEqual({});
  });
});

describe("an operator's catalog", () => {
  const listing = (ids, rest = {}) => ({
    'catalog.json': { products: [...ids].map((id) => product(id, { name: id })), ...rest },
  });

  test('a new edition discontinues what it drops, for its own insurers alone', async () => {
    const first = listing('abcd')['catalog.json'];
    first.products.push(product('z', { insurerName: '나래생명' }));
    await catalog.ingest({ 'march.json': first, '암.xls': klia('가') });
    expect((await catalog.ingest(listing('abce'))).did).toEqual({
      added: ['e'],
      discontinued: ['d'],
    });
    expect((await catalog.ingest(listing('abcd'))).did).toEqual({
      changed: ['d'],
      discontinued: ['e'],
    });
  });

  test('separate catalogs leave each other alone, even under one file name', async () => {
    await catalog.ingest(listing('abc'));
    expect((await catalog.ingest(listing('xy'))).did).toEqual({ added: ['x', 'y'] });
    expect((await catalog.ingest(listing('abc'))).did).toEqual({});
  });

  test('a partial update leaves the rest on sale and reports them', async () => {
    await catalog.ingest(listing('abcd'));
    const { did, notes } = await catalog.ingest(listing('ab'));
    expect(did).toEqual({});
    expect(notes.join()).toMatch(/Still on sale.*2 products.*--replace/);
  });

  test('--force, which is for downloads, does not make a partial update an edition', async () => {
    await catalog.ingest(listing('abcd'));
    expect((await catalog.ingest(listing('a'), { force: true })).did).toEqual({});
  });

  test.each([
    ['a smaller catalog', 'a', ['b', 'c']],
    ['an unrelated catalog', 'x', ['a', 'b', 'c']],
  ])('--replace with %s discontinues the rest, but no download', async (_kind, ids, expected) => {
    await catalog.ingest({ ...listing('abc'), '암.xls': klia('가') });
    const { did } = await catalog.ingest(listing(ids), { replace: true });
    expect(did.discontinued.sort()).toEqual(expected);
  });

  test('--replace is refused with downloads alone', async () => {
    const message = await catalog.refusal({ '암.xls': klia('가') }, { replace: true });
    expect(message).toContain('--replace needs a catalog');
  });

  test('a table replaces its rows, an absent one keeps them, and hashes follow', async () => {
    const coverages = [{ productId: 'a', name: '암진단비' }];
    const premiums = [premium('a'), premium('a', { age: 41 }), premium('b')];
    await catalog.ingest(listing('ab', { premiums, coverages }));
    const before = await catalog.read();
    expect((await catalog.ingest(listing('ab'))).did).toEqual({});
    expect((await catalog.ingest(listing('ba', { premiums: premiums.toReversed() }))).did).toEqual(
      {},
    );

    await catalog.ingest(listing('ab', { premiums: premiums.slice(1) }));
    const after = await catalog.read();
    expect(after.details[0]).toMatchObject({ premiums: [{ age: 41 }], coverages });
    expect(after.version).not.toBe(before.version);
    expect(after.products[0].contentHash).not.toBe(before.products[0].contentHash);
    expect([after.products[1], after.details[1]]).toEqual([before.products[1], before.details[1]]);

    const { notes } = await catalog.ingest(listing('ab', { premiums: [premium('a')] }));
    expect(notes).toEqual(['No premium is left for 1 product that had some: b.']);
  });
});
