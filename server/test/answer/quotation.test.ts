import { expect, test } from 'vitest';
import { indexPolicy } from '../../src/lib/answer/document/policyIndex';
import { quoteEntry } from '../../src/lib/answer/quoting/quotation';

/** Quotes the passage that holds `word`, from a clause with one text for each page. */
function quoteOn(word, ...pages) {
  const clause = { clause: 0, kind: 'article', part: '주계약', heading: '제1조(보상내용)' };
  const { entries } = indexPolicy(
    pages.map((text, at) => ({ ...clause, page: at + 1, text, continued: at > 0 })),
  );
  return quoteEntry(entries.findOnce(word)[0], [word]);
}

test('a sentence cut by a page is quoted whole, and cited where most of it stands', () => {
  const { statement, citation } = quoteOn(
    '우산',
    '앞 문장입니다. 회사는',
    '우산이 망가지면 새것으로 드립니다.',
  );
  expect(statement).toBe('회사는 우산이 망가지면 새것으로 드립니다.');
  expect(citation).toMatchObject({ page: 2, quote: '우산이 망가지면 새것으로 드립니다.' });
});

test('a proviso is never quoted without its rule', () => {
  expect(
    quoteOn(
      '우산',
      '먼저 신고합니다. 소지품(이하 “물건”이라 합니다.)을 보상합니다. 다만, 우산은 뺍니다.',
    ),
  ).toMatchObject({
    statement: '소지품(이하 “물건”이라 합니다.)을 보상합니다.',
    proviso: '다만, 우산은 뺍니다.',
  });
});

test('a nested item keeps each lead-in, also after a box of quoted law', () => {
  const text = [
    '① 다음은 보상하지 않습니다.',
    '1. 현금',
    '【가상법 제1조】',
    '현금은 돈을 말한다.',
    '2. 밖에 둔 물건',
    '가. 화분',
    '나. 우산',
  ].join('\n');
  expect(quoteOn('우산', text).statement).toBe('다음은 보상하지 않습니다.\n· 밖에 둔 물건\n· 우산');
});

test('circled numbers are items where a sentence introduces them', () => {
  expect(quoteOn('우산', '아래는 보상하지 않습니다.\n① 현금\n② 우산').statement).toBe(
    '아래는 보상하지 않습니다.\n· 우산',
  );
});

test("a table's row is labelled from its header", () => {
  expect(
    quoteOn('우산', '물건 | 한도 | 횟수\n가방 | 9만원 | 2회\n우산 | 1만원 | 3회').statement,
  ).toBe('우산 / 한도: 1만원 / 횟수: 3회');
});

test('a long list is cut, and says so', () => {
  const items = Array.from({ length: 40 }, (_, at) => `${at + 1}. 이러저러한 사정으로 생긴 손해`);
  const { statement } = quoteOn('다음', ['다음은 보상하지 않습니다.', ...items].join('\n'));
  expect(statement.length).toBeLessThan(400);
  expect(statement).toMatch(/\n· …$/);
});

test('an endless sentence keeps its start, what was asked and its verdict', () => {
  const filler = '이런 물건과 저런 물건, '.repeat(40);
  const { statement } = quoteOn(
    '우산',
    `회사는 ${filler}우산, ${filler}그 밖의 것을 보상하지 않습니다.`,
  );
  expect(statement.length).toBeLessThan(460);
  expect(statement).toMatch(/^회사는 .*….*우산.*….*보상하지 않습니다\.$/);
});

test('a proviso that introduces a list is quoted with the list', () => {
  const text = '① 우산을 보상합니다. 다만, 다음의 경우는 보상하지 않습니다.\n1. 분실\n2. 마모';
  expect(quoteOn('우산', text).proviso).toBe(
    '다만, 다음의 경우는 보상하지 않습니다.\n· 분실\n· 마모',
  );
});

test("a note between an item and its proviso does not end the item's list", () => {
  const text = [
    '다음의 손해는 보상하지 않습니다.',
    '1. 고의',
    '【고의】',
    '알면서 하는 것을 말합니다.',
    '다만, 다음 중 하나에 해당하면 보상합니다.',
    '가. 심신상실',
    '2. 전쟁',
  ].join('\n');
  expect(quoteOn('손해', text).statement).toBe(
    '다음의 손해는 보상하지 않습니다.\n· 고의 (다만, …)\n· 전쟁',
  );
});

test('letter-spaced table cells are closed up', () => {
  expect(quoteOn('9만원', '구 분 | 보 상 한 도\n가 방 | 9만원').statement).toBe(
    '가방 / 보상한도: 9만원',
  );
});
