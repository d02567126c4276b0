import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chunkPolicy } from '../../src/lib/policy/chunkPolicy';
import { assembleLines, type PageText } from '../../src/lib/policy/pageText';
import { column, line, RIDER_SENTENCE, SENTENCE, sheet } from './pages';

const texts = (...pages: PageText[]) => chunkPolicy(pages).map(({ text }) => text);

function glyphs(text: string, left = 0, step = 10) {
  return text.split('').map((character, at) => ({
    code: character.charCodeAt(0),
    left: left + at * step,
    right: left + at * step + 10,
    baseline: 100,
    size: 10,
  }));
}

test('digits drawn after the Hangul take their places in the line', () => {
  const drawn = [
    ...glyphs('제조', 0, 20),
    ...glyphs('목적', 40),
    ...glyphs('7(', 10, 20),
    ...glyphs(')', 60),
  ];
  expect(assembleLines(drawn, [])).toMatchObject([{ text: '제7조(목적)' }]);
});

test('private-use, NUL and overprinted characters leave no trace', () => {
  const drawn = [...glyphs('\uf000산악\0구조\ufffe비용\udb80\udeb1'), ...glyphs('산악', 10.3)];
  expect(assembleLines(drawn, [])).toMatchObject([{ text: '산악 구조 비용', bulleted: true }]);
});

test('words spread by justification are not cells', () => {
  const drawn = [...glyphs('비용은'), ...glyphs('드리지', 100), ...glyphs('않습니다.', 200)];
  expect(assembleLines(drawn, [])).toMatchObject([{ text: '비용은 드리지 않습니다.' }]);
});

test('wrapped lines are rejoined with the spacing that the document uses elsewhere', () => {
  fc.assert(
    fc.property(fc.integer({ min: 20, max: 45 }), (measure) => {
      const paragraphs = ['① ', '② 또한 ', '③ 그리고 나서도 ', '④ 겨울철 눈이 내린 날에도 '].map(
        (start) => start + SENTENCE,
      );
      expect(texts(sheet(column(paragraphs, { measure, drawsSpaces: false })))).toEqual([
        paragraphs.join('\n'),
      ]);
    }),
    { numRuns: 25 },
  );
});

test('a clause over two pages is two chunks, and no word is cut', () => {
  const [heading, first, second] = column(['제1조(목적)', SENTENCE], { measure: 41 });
  const chunks = chunkPolicy([
    sheet(heading, first),
    sheet(second, column([`② ${SENTENCE}`], { top: 180, measure: 41 })),
  ]);
  expect(chunks).toMatchObject([
    { clause: 1, page: 1 },
    { clause: 1, page: 2, continued: true },
  ]);
  expect(`${chunks[0].text} ${chunks[1].text}`).toBe(`${SENTENCE}\n② ${SENTENCE}`);
});

test('running heads and feet are left out', () => {
  const pages = [1, 2, 3].map((number) =>
    sheet(
      line(`- ${number} -`, 280, 810),
      line('가상손해보험 등산보험', 50, 40),
      column([`제${number}조(보상)`, SENTENCE]),
    ),
  );
  expect(texts(...pages).map((text) => text.replaceAll(' ', ''))).toEqual(
    Array(3).fill(SENTENCE.replaceAll(' ', '')),
  );
});

test('two columns are read one after the other, whichever is drawn first', () => {
  const half = (number: number, left: number) =>
    column([`제${number}조(보상)`, `① ${SENTENCE}`, `② ${RIDER_SENTENCE}`], { left, measure: 24 });
  const chunks = chunkPolicy([sheet(half(2, 315), half(1, 40))]);
  expect(chunks.map(({ heading }) => heading)).toEqual(['제1조(보상)', '제2조(보상)']);
  expect(chunks[0].text).toBe(chunks[1].text);
});

test('a box drawn last is read where it stands', () => {
  const drawn = [
    line('① 첫째 항입니다.', 50, 130),
    line('② 둘째 항입니다.', 50, 230),
    line('※ 풀이입니다.', 60, 180),
  ];
  expect(texts(sheet(drawn))).toEqual(['① 첫째 항입니다.\n※ 풀이입니다.\n② 둘째 항입니다.']);
});

test('a table row stays one line, with its wrapped cells whole', () => {
  const row = (top: number, name: string, amount: string) => [
    line(name, 50, top + 8),
    { ...line('산행 중에 다쳐', 150, top), endsWithSpace: true },
    line('구조된 때', 150, top + 16),
    line(amount, 400, top + 8),
  ];
  expect(texts(sheet(row(200, '헬기구조', '300만원'), row(250, '도보구조', '50만원')))).toEqual([
    '헬기구조 | 산행 중에 다쳐 구조된 때 | 300만원\n도보구조 | 산행 중에 다쳐 구조된 때 | 50만원',
  ]);
});

test('figures drawn as one cell go to the rows they stand beside', () => {
  const names = ['1) 발목을 삔 때', '2) 무릎을 다친 때', '3) 동상에 걸린 때'];
  const drawn = [column(names), column(['5', '40', '15'], { left: 450 })];
  expect(texts(sheet(...drawn))).toEqual([`${names[0]} | 5\n${names[1]} | 40\n${names[2]} | 15`]);
});

test('row numbers drawn as one cell go to their rows', () => {
  const drawn = [column(['1', '2', '3']), column(['발목', '무릎', '어깨'], { left: 200 })];
  expect(texts(sheet(...drawn))).toEqual(['1 | 발목\n2 | 무릎\n3 | 어깨']);
});

test('two figures on two lines never become one', () => {
  const drawn = [line('지급률', 50, 138), column(['80', '45'], { left: 450 })];
  expect(texts(sheet(...drawn))).toEqual(['지급률 | 80 45']);
});

test('no sentence is lost or moved to another page, however the pages are laid out', () => {
  const other = fc.constantFrom(
    '제1조(목적)',
    '제2조 보상',
    '[별표1]',
    '목차',
    '장비 특약',
    '제1관 총칙',
    '상법',
    '12',
    '①',
    '신고한다.',
  );
  const placed = fc.record({
    text: fc.option(other, { freq: 3 }),
    left: fc.integer({ min: 80, max: 400 }),
    baseline: fc.integer({ min: 130, max: 700 }),
    size: fc.constantFrom(10, 10, 14),
  });
  fc.assert(
    fc.property(
      fc.array(fc.array(placed, { maxLength: 25, size: 'max' }), { maxLength: 5 }),
      (layouts) => {
        const pages = layouts.map((layout) =>
          sheet(
            layout.map(({ text, left, baseline, size }, at) =>
              line(text ?? `그 비용${at}번을 드립니다.`, left, baseline, size),
            ),
          ),
        );
        const chunks = chunkPolicy(pages);
        pages.forEach(({ lines }, index) => {
          const kept = chunks
            .filter((chunk) => chunk.page === index + 1)
            .map(({ text }) => text)
            .join();
          for (const { text } of lines)
            if (text.endsWith('드립니다.')) expect(kept).toContain(text);
        });
      },
    ),
  );
});

test('English lines are rejoined with a space', () => {
  const lines = [
    line('We pay the repair cost of a tent for', 50, 130),
    line('each trip.', 50, 146),
  ];
  expect(texts(sheet(lines))).toEqual(['We pay the repair cost of a tent for each trip.']);
});

test('consecutive labelled values stay on separate lines', () => {
  const values = ['구조비용: 사고마다 300만원', '면책기간: 30일'];
  expect(texts(sheet(column(values)))).toEqual([values.join('\n')]);
});
