import { getChoseong } from 'es-hangul';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aProduct } from '../../test/support/products';
import { toSearchEntry } from '../src/lib/search/entry';
import { search } from '../src/lib/search/search';
import { buildSearchIndex } from '../src/lib/search/searchIndex';
import { createInterner } from '../src/utils/interner';

function createIndex(products) {
  const intern = createInterner();
  return buildSearchIndex(products.map((fields) => toSearchEntry(aProduct(fields), intern)));
}

function searchIds(index, query) {
  return search(index, { limit: 100, ...query }).hits.map((hit) => hit.summary.id);
}

const index = createIndex([
  {
    id: 'cancer',
    insurerName: '삼성생명',
    name: '새봄 암 보험(비갱신형)',
    coverageTypes: ['cancer.general'],
    benefits: ['암진단비(유사암 제외)'],
  },
  {
    id: 'driver',
    insurerName: '삼성화재',
    name: '길동무 플랜',
    coverageTypes: ['accident.driver'],
    productCode: 'SF-D2601',
  },
  {
    id: 'fracture',
    insurerName: '교보생명',
    name: '튼튼 플랜',
    coverageTypes: ['accident.fracture', 'death.accident'],
  },
  {
    id: 'medical',
    insurerName: 'DB손해보험',
    name: '다솜 실손의료비(갱신형)',
    coverageTypes: ['hospital'],
  },
  { id: 'minor', insurerName: '가온생명', name: '100% e케어', coverageTypes: ['cancer.minor'] },
  {
    id: 'term',
    insurerName: '삼성생명',
    name: '울타리 플랜',
    coverageTypes: ['death.term'],
    benefits: ['화재사망보험금'],
  },
  { id: 'whole', insurerName: 'KDB생명', name: '한결 CI 플랜', coverageTypes: ['death.whole'] },
]);

test.each([
  ['삼성 암보험', ['cancer']],
  ['삼성암보험', ['cancer']],
  ['삼성생명암보험', ['cancer']],
  ['삼성 암보험'.normalize('NFD'), ['cancer']],
  ['가온e케어', ['minor']],
  ['삼성', ['cancer', 'driver', 'term']],
  ['삼성화재', ['driver']],
  ['samsung LIFE', ['cancer', 'term']],
  ['ㅅㅅㅅㅁ', ['cancer', 'term']],
  ['ㄱㅄㅁ', ['fracture']],
  ['울ㅌ', ['term']],
  ['동부화재', ['medical']],
  ['DB생명', []],
  ['디비', ['medical']],
  ['cancer insurance', ['cancer']],
  ['실비', ['medical']],
  ['실비보험', ['medical']],
  ['동부실비', ['medical']],
  ['갱신형', ['medical']],
  ['비갱신형', ['cancer']],
  ['실손의료비갱신형', ['medical']],
  ['비 갱신형', ['cancer']],
  ['비갱신형암보험', ['cancer']],
  ['삼성비갱신암보험', ['cancer']],
  ['새봄,암보험.', ['cancer']],
  ['"새봄"/암보험?', ['cancer']],
  ['?', []],
  ['삼성화재해상보험', ['driver']],
  ['삼성생명(주)', ['cancer', 'term']],
  ['sfd2601', ['driver']],
  ['운전', ['driver']],
  ['갑상선암', ['minor']],
  ['유사암', ['minor']],
  ['cancer', ['cancer', 'minor']],
  ['ci', ['whole']],
  ['%', ['minor']],
  ['.*', []],
  ['플랜 없는말', []],
])('%s finds %j', (query, ids) => {
  expect(searchIds(index, { query }).sort()).toEqual(ids);
});

test('any text filters the list and never reorders it', () => {
  const all = searchIds(index, {});
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^[삼성플랜ㅅㄳㅏ비갱신()[\]\\^* -]{0,5}$/),
  );
  fc.assert(
    fc.property(text, (query) => {
      const found = searchIds(index, { query });
      expect(found).toEqual(all.filter((id) => found.includes(id)));
    }),
    { numRuns: 500 },
  );
});

test('any piece of a name finds it, without its spaces, decomposed or as 초성', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^([가-힣]{1,4} ){1,3}[가-힣]{2}$/), fc.nat(), (name, cut) => {
      const one = createIndex([{ id: 'it', name }]);
      const joined = name.replaceAll(' ', '');
      const piece = joined.slice(cut % joined.length);
      for (const query of [name, piece, piece.normalize('NFD'), getChoseong(piece)]) {
        expect(searchIds(one, { query })).toEqual(['it']);
      }
    }),
  );
});

test('names sort by Korean collation, with Hangul before Latin and case ignored', () => {
  const names = ['(무)하나', '가온', '하나', 'ABL', 'e보험', 'KB'];
  const mixed = createIndex(names.map((name) => ({ id: name, name })));
  expect(searchIds(mixed, { sort: 'nameAsc' })).toEqual(names);
});

test('a named policy hidden by age or sale status is counted, and found without them', () => {
  const owned = createIndex([
    { id: 'ended', name: '옛날보험', saleStatus: 'discontinued', maxAge: 50 },
    { id: 'other', name: '요즘보험', maxAge: 50 },
  ]);
  const result = search(owned, { age: 68, gender: 'F', query: '옛날' });
  expect(result).toMatchObject({ count: 0, hidden: { ownedLookup: 1 } });
  expect(searchIds(owned, { query: '옛날', includeDiscontinued: true })).toEqual(['ended']);
});

test.each(['간편심사', '간편고지', '간편가입', '간편보험'])(
  '%s matches 간편 in a name',
  (query) => {
    const simplifiedIndex = createIndex([{ id: 'simplified', name: '간편한 건강플랜' }]);
    expect(searchIds(simplifiedIndex, { query })).toEqual(['simplified']);
  },
);

test.each(['S01', 'samsung-life'])('insurerIds=%s selects every product of that insurer', (id) => {
  const mixedIdIndex = createIndex([
    { id: 'download', insurerName: '삼성생명' },
    { id: 'operator', insurerName: '삼성생명', insurerId: 'S01' },
    { id: 'other', insurerName: '교보생명' },
  ]);
  expect(searchIds(mixedIdIndex, { insurerIds: [id] })).toEqual(['download', 'operator']);
});

test.each([
  ['무배당 새봄', '(무)새봄플랜'],
  ['무배당새봄', '(무)새봄플랜'],
  ['무새봄', '(무)새봄플랜'],
  ['(무)새봄', '무배당 새봄플랜'],
  ['새봄플랜2', '새봄플랜Ⅱ'],
  ['새봄플랜II', '새봄플랜Ⅱ'],
  ['새봄플랜Ⅱ', '새봄플랜II'],
  ['비갱신형', '새봄플랜(비 갱신형)'],
])('%s matches the name %s', (query, name) => {
  expect(searchIds(createIndex([{ id: 'named', name }]), { query })).toEqual(['named']);
});

test('a full name always matches its own product', () => {
  const nameParts = [
    '(무)',
    '무배당',
    'Ⅱ',
    '비',
    '갱신형',
    '암보험',
    '3.5',
    ' ',
    ',',
    '/',
    '!',
    '(',
    ')',
  ];
  const anyName = fc
    .array(fc.constantFrom(...nameParts), { maxLength: 6 })
    .map((parts) => `새봄${parts.join('')}`);
  fc.assert(
    fc.property(anyName, (name) => {
      expect(searchIds(createIndex([{ id: 'named', name }]), { query: name })).toEqual(['named']);
    }),
    { numRuns: 500 },
  );
});

test('an empty catalog has no matches', () => {
  const result = search(createIndex([]), { age: 0, gender: 'M', sort: 'premiumAsc', query: '암' });
  expect(result).toMatchObject({ count: 0, hits: [], next: null });
});
