import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { chunkPolicy } from '../../src/lib/policy/chunkPolicy';
import type { PageText } from '../../src/lib/policy/pageText';
import { page, RIDER_SENTENCE, SENTENCE } from './pages';

const STATUTE =
  '산에 오르려는 사람은 관리청이 정하는 바에 따라 미리 입산 신고서를 작성하여 관리소에 내야 한다.';

function outline(...pages: PageText[]) {
  return chunkPolicy(pages).map(
    (chunk) => `${chunk.page} ${chunk.kind} ${chunk.part} / ${chunk.heading}`,
  );
}

function headings(...pages: PageText[]) {
  return chunkPolicy(pages).map(({ heading }) => heading);
}

const main = page('제1조(목적)', SENTENCE, '제2조(보상)', `${SENTENCE} 등급은 별표1을 따릅니다.`);
const rider = page({ title: '2. 등산장비 특약 약관' }, '제1조(보상)', RIDER_SENTENCE);

describe('articles', () => {
  test.each([
    ['제1조(목적)', '제2조(부활(효력회복))'],
    ['제 1 조 (목적)', '제 2 조 (부활(효력회복))'],
    ['제1조【목적】', '제2조【부활(효력회복)】'],
    ['제1조 [목적]', '제2조 [부활(효력회복)]'],
    ['제1조 목적', '제2조 부활(효력회복)'],
  ])('headings written as %s are normalised', (first, second) => {
    expect(headings(page(first, SENTENCE, second, SENTENCE))).toEqual([
      '제1조(목적)',
      '제2조(부활(효력회복))',
    ]);
  });

  test.each([
    [['제1조(가입)', '제1조의2(보상)', '제2조(해지)']],
    [['제1-1조(가입)', '제1-2조(보상)', '제1-3조(해지)']],
    [['1.(가입)', '2.(보상)', '3.(해지)']],
    [['제1조(가입)', '제3조(보상)', '제4조(해지)']],
    [['제3조(가입)', '제12조(보상)', '제27조(해지)']],
  ])('%j is one sequence', (titles) => {
    expect(outline(page(...titles.flatMap((title) => [title, SENTENCE])))).toEqual(
      titles.map((title) => `1 article 주계약 / ${title}`),
    );
  });

  test.each([
    [['Article 1 (Waiting period)', 'Cover starts after 90 days.']],
    [['Article 1: Waiting period', 'Cover starts after 90 days.']],
    [['Article 1. Waiting period. Cover starts after 90 days.']],
  ])('the English heading in %j is normalised', (paragraphs) => {
    expect(chunkPolicy([page(...paragraphs)])).toMatchObject([
      { heading: 'Article 1 (Waiting period)', text: 'Cover starts after 90 days.' },
    ]);
  });

  test("text on the heading's line is the clause's", () => {
    expect(chunkPolicy([page(`제1조(목적) ${SENTENCE}`)])).toMatchObject([
      { heading: '제1조(목적)', text: SENTENCE },
    ]);
  });

  test('references and quoted statutes are no headings, even with the number that is due', () => {
    const chunks = chunkPolicy([
      page(
        '제1조(목적)',
        SENTENCE,
        '제2조(보상)에서 정한 비용도 같습니다.',
        '제9조(해지)',
        SENTENCE,
        '제2조(신고)',
        STATUTE,
        '제2조(보상)',
        SENTENCE,
      ),
    ]);
    expect(chunks.map(({ heading }) => heading)).toEqual(['제1조(목적)', '제2조(보상)']);
    expect(chunks[0].text).toContain(STATUTE);
  });

  test('articles repeated for each cover name their cover', () => {
    const cover = (title: string) =>
      page({ title }, '제2조(보상)', SENTENCE, '제3조(면책)', SENTENCE);
    expect(
      headings(page('제1조(목적)', SENTENCE), cover('《암벽담보》'), cover('《빙벽담보》')),
    ).toEqual([
      '제1조(목적)',
      '제2조(보상) [암벽담보]',
      '제3조(면책) [암벽담보]',
      '제2조(보상) [빙벽담보]',
      '제3조(면책) [빙벽담보]',
    ]);
  });
});

describe('parts', () => {
  test('a rider has its name, and a second main contract is not taken for one', () => {
    const second = page(
      { title: '무배당 겨울등산보험 약관' },
      '제1조(목적)',
      `이 계약에서 ${SENTENCE}`,
    );
    expect(outline(main, rider, second).slice(2)).toEqual([
      '2 article 등산장비 특약 / 제1조(보상)',
      '3 article 주계약 / 제1조(목적)',
    ]);
  });

  test('any number of riders of any length keep their names and articles', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 9 }), { maxLength: 12 }), (lengths) => {
        const riders = lengths.map((length, at) => ({
          name: `장비${at}형 특별약관`,
          titles: Array.from({ length }, (_, index) => `제${index + 1}조(조건${index})`),
        }));
        const pages = riders.map(({ name, titles }) =>
          page({ title: name }, ...titles.flatMap((title) => [title, RIDER_SENTENCE])),
        );
        expect(outline(main, ...pages).slice(2)).toEqual(
          riders.flatMap(({ name, titles }, at) =>
            titles.map((title) => `${at + 2} article ${name} / ${title}`),
          ),
        );
      }),
      { numRuns: 30 },
    );
  });
});

describe('other sections', () => {
  test('a table belongs to the part before it, unless the main contract cites it', () => {
    const table = (label: string) => page(`[${label}]`, { title: '부상 등급표' }, SENTENCE);
    expect(outline(main, table('별표 1')).at(-1)).toBe('2 appendix 주계약 / 별표1(부상 등급표)');
    expect(outline(main, rider, table('별표 7')).at(-1)).toBe(
      '3 appendix 등산장비 특약 / 별표7(부상 등급표)',
    );
    expect(outline(main, rider, table('별표 1')).at(-1)).toBe(
      '3 appendix 공통 별표 / 별표1(부상 등급표)',
    );
  });

  test("tables that close the booklet are not the last rider's", () => {
    const pages = [page('제1조(목적)', SENTENCE), rider, page('[별표1] 지급기준표', SENTENCE)];
    expect(outline(...pages).at(-1)).toBe('3 appendix 공통 별표 / 별표1(지급기준표)');
  });

  test('a summary is divided by its titles and topics', () => {
    expect(
      outline(page({ title: '요약서' }, SENTENCE, '1. 청약철회', SENTENCE), main).slice(0, 2),
    ).toEqual(['1 summary 약관 안내 / 요약서', '1 summary 약관 안내 / 청약철회']);
  });

  test('statutes are marked, with their law, also before the policy', () => {
    const statutes = page(
      { title: '약관에서 인용한 법령' },
      '■ 입산관리법',
      '제1조(목적)',
      STATUTE,
      '제2조(신고)',
      STATUTE,
    );
    expect(outline(statutes, main).slice(0, 3)).toEqual([
      '1 statute 입산관리법 / 제1조(목적)',
      '1 statute 입산관리법 / 제2조(신고)',
      '2 article 주계약 / 제1조(목적)',
    ]);
  });

  test.each([' ........ 3', ' 3', ''])('contents whose entries end in "%s" are left out', (end) => {
    const entries = ['제1관 총칙', '제1조(보상)', '제2조(면책)', '제3조(해지)', '별표1 등급표'];
    const contents = page({ title: '목 차' }, ...entries.map((entry) => entry + end));
    expect(outline(main, contents, rider).slice(2)).toEqual([
      '3 article 등산장비 특약 / 제1조(보상)',
    ]);
  });

  test('a list of riders within a clause is kept', () => {
    const names = ['텐트', '배낭', '로프', '침낭', '버너', '지팡이'].map(
      (name) => `- ${name}보장 특약`,
    );
    const [chunk] = chunkPolicy([page('제1조(대상)', SENTENCE, ...names, '제2조(보상)', SENTENCE)]);
    expect(chunk.text.split('\n')).toEqual([SENTENCE, ...names]);
  });

  test('text with no structure is kept', () => {
    expect(chunkPolicy([page(SENTENCE), page(RIDER_SENTENCE)])).toMatchObject([
      { page: 1, kind: 'summary', text: SENTENCE },
      { page: 2, kind: 'summary', text: RIDER_SENTENCE },
    ]);
  });
});
