import { afterAll, expect, test } from 'vitest';
import { createPolicyExtractor } from '../../src/plugins/pdf/policyExtractor';
import { RIDER_SENTENCE, SENTENCE } from './pages';
import { makePdf, makePolicyPdf } from './pdfs';

const extractor = createPolicyExtractor();
afterAll(() => extractor.close());

test('a PDF becomes clauses with part, heading and page', async () => {
  expect(await extractor.extract(await makePolicyPdf())).toMatchObject({
    pageCount: 2,
    chunks: [
      { page: 1, part: '주계약', heading: '제1조(목적)', text: SENTENCE },
      { page: 1, part: '주계약', heading: '제2조(보험금의 청구)', text: '영수증을 내야 합니다.' },
      { page: 2, part: '등산장비 특약', heading: '제1조(보상하는 손해)', text: RIDER_SENTENCE },
    ],
  });
});

test('text set sideways is read, and text off the page is not', async () => {
  const pdf = await makePdf((document) => {
    document.text('여백 밖', -200, 100, { lineBreak: false });
    document.rotate(-90, { origin: [300, 400] }).text(`제1조(목적)\n${SENTENCE}`, 50, 300);
  });
  expect((await extractor.extract(pdf)).chunks).toMatchObject([
    { heading: '제1조(목적)', text: SENTENCE },
  ]);
});

test('extraction is stopped at the time limit', async () => {
  const hurried = createPolicyExtractor({ timeLimitSeconds: 0.001 });
  await expect(hurried.extract(await makePolicyPdf())).rejects.toMatchObject({
    problem: 'tooLarge',
  });
  await hurried.close();
});
