import { describe, expect, test } from 'vitest';
import { chunkPolicy } from '../../src/lib/policy/chunkPolicy';
import { createAnswerer } from '../../src/services/answerer';
import { page } from '../policy/pages';
import { readerOf } from './policy';

const DOCUMENTS = [
  {
    name: 'prose without headings',
    pages: [
      page('말벌 때문에 꿀벌이 폐사하면 벌통마다 15만원을 지급합니다.'),
      page('농약으로 인한 폐사는 보상하지 않습니다.'),
    ],
    expectedPages: [
      ['벌통 하나에 얼마 나와요', 1],
      ['농약 때문에 죽은 건요?', 2],
      ['What is excluded?', 2],
    ],
  },
  {
    name: 'titles without article numbers',
    pages: [
      page({ title: '보장 내용' }, '임플란트는 치아 1개마다 100만원을 지급합니다.'),
      page({ title: '해지' }, '계약자는 언제든지 해지할 수 있으며 환급금은 없습니다.'),
    ],
    expectedPages: [
      ['Are implants covered?', 1],
      ['중간에 해지하면 돌려받나요?', 2],
    ],
  },
  {
    name: 'articles in the plain style',
    pages: [
      page('제2조(암진단비)', '암으로 진단이 확정되면 3,000만원을 지급한다.'),
      page('제12조(면책사항)', '음주운전 중에 생긴 사고는 보상하지 아니한다.'),
    ],
    expectedPages: [
      ['암 진단비 얼마예요', 1],
      ['술 먹고 운전하다 다치면요?', 2],
    ],
  },
  {
    name: 'labelled values',
    pages: [page('경도치매 진단비: 300만원'), page('면책기간: 가입 후 1년')],
    expectedPages: [
      ['치매 초기면 얼마 받아요', 1],
      ['면책기간 있나요', 2],
    ],
  },
  {
    name: 'English articles',
    pages: [
      page('Article 1 (Benefits)', 'We pay $900 if an alpaca escapes.'),
      page('Article 2 (Exclusions)', 'We do not pay for losses caused by floods.'),
      page('Article 3 (Claims)', 'Send us the receipts within 30 days.'),
    ],
    expectedPages: [
      ['Are alpacas covered?', 1],
      ['What is excluded?', 2],
      ['홍수도 보상돼요?', 2],
      ['How do I claim?', 3],
    ],
  },
];

describe.each(DOCUMENTS)('a short policy of $name', ({ pages, expectedPages }) => {
  const answerer = createAnswerer({ policies: readerOf(chunkPolicy(pages)), model: null });

  function askQuestion(text) {
    return answerer.answer(
      { policyVersion: 'v1', text, language: 'ko' },
      new AbortController().signal,
    );
  }

  test.each(expectedPages)('answers "%s" from page %i', async (question, expectedPage) => {
    expect((await askQuestion(question)).citations[0]?.page).toBe(expectedPage);
  });

  test('does not answer on a subject that it lacks', async () => {
    expect((await askQuestion('여권을 잃어버리면 보상되나요?')).found).toBe(false);
  });
});
