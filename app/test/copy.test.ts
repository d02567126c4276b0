import { COVERAGE_TYPES, coverageLabel, shortCoverageLabel } from '@naranhi/core/lib/taxonomy';
import { phrasebook } from '../src/lib/copy/phrasebook';
import { createHouseAds } from '../src/plugins/houseAds';

function flatten(phrases, prefix = '') {
  return Object.entries(phrases).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const korean = flatten(phrasebook('ko'));
const english = flatten(phrasebook('en'));

const FORBIDDEN = [
  /추천|맞춤|최적|베스트|인기|순위|\d위|최저가|가성비|독립|가입하기|상담\s*신청|가입\s*가능한|점수|별점|평점/,
  /\b(best|recommend\w*|top|scores?|rank\w*|cheapest|popular)\b/i,
];
const breaksRules = (text) => FORBIDDEN.some((words) => words.test(text));

describe('wording', () => {
  test('nothing ranks, recommends or sells, apart from the notice that we do not', () => {
    const offending = [...korean, ...english].filter(([, text]) => breaksRules(text));
    expect(offending.map(([key]) => key)).toEqual(Array(2).fill('onboarding.noRanking.title'));
  });

  test('nor do coverage names or house ads', async () => {
    const ads = createHouseAds();
    const banners = await Promise.all(Array.from({ length: 20 }, () => ads.loadBanner()));
    const texts = ['ko', 'en'].flatMap((language) => [
      ...banners.map(({ text }) => text[language]),
      ...COVERAGE_TYPES.map((type) => coverageLabel(type, language)),
      ...COVERAGE_TYPES.map((type) => shortCoverageLabel(type, language)),
    ]);
    expect(texts.filter(breaksRules)).toEqual([]);
  });

  test('no phrase is empty or holds an emoji', () => {
    const faulty = [...korean, ...english].filter(
      ([, text]) => !text.trim() || /\p{Emoji_Presentation}/u.test(text),
    );
    expect(faulty).toEqual([]);
  });

  test('English uses no value that the Korean is not given', () => {
    const valuesIn = (text) => [...text.matchAll(/{{(\w+)/g)].map(([, name]) => name);
    const source = Object.fromEntries(korean);
    const strays = english.filter(([key, text]) => {
      const given = valuesIn(source[key.replace(/_one$/, '')]);
      return valuesIn(text).some((name) => !given.includes(name));
    });
    expect(strays).toEqual([]);
  });

  test.each([
    'Guided wizard',
    'Show results',
    'No products match',
    'Loosen criteria',
    'Premium not disclosed',
    'Show discontinued',
    'Ad',
    'Official disclosure page',
    'Policy document',
    'Ask about this product',
    'Set reminder',
    'Resets at midnight (KST)',
    'Delete all local data',
    'Retry',
  ])('English says "%s" to the letter', (phrase) => {
    expect(english.some(([, text]) => text === phrase)).toBe(true);
  });
});

describe.each([
  ['with all of Intl', []],
  [
    'without the parts of Intl that Hermes lacks',
    ['PluralRules', 'RelativeTimeFormat', 'ListFormat'],
  ],
])('counts, %s', (_, missing) => {
  const originals = Object.fromEntries(missing.map((name) => [name, Intl[name]]));
  let translator;

  beforeAll(() => {
    for (const name of missing) delete Intl[name];
    jest.isolateModules(() => ({ translator } = jest.requireActual('../src/lib/i18n')));
  });
  afterAll(() => Object.assign(Intl, originals));

  test.each([
    [0, '0개 상품', '0 products match'],
    [1, '1개 상품', '1 product matches'],
    [1032, '1,032개 상품', '1,032 products match'],
  ])('%d', (count, ko, en) => {
    expect(translator('ko')('results.count', { count })).toBe(ko);
    expect(translator('en')('results.count', { count })).toBe(en);
  });
});
