import { answerSchema, NOT_FOUND_ANSWER } from '@naranhi/core/lib/contract/qa';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { SUBJECTS, TOPICS } from '../../src/lib/answer/lexicon/lexicon';
import { createAnswerer } from '../../src/services/answerer';
import { POLICY, readerOf } from './policy';

function createAnswererFor(chunks) {
  return createAnswerer({ policies: readerOf(chunks), model: null });
}

const shared = createAnswererFor(POLICY);

function ask(text, { language = 'ko', answerer = shared, policyVersion = 'v1' } = {}) {
  return answerer.answer({ policyVersion, text, language }, new AbortController().signal);
}

describe('finding the clause', () => {
  test.each([
    ['엊그제 든 보험 물리고 싶은데요', 10],
    ['Can I back out?', 10],
    ['보험료가 두 달 밀렸어요', 11],
    ['끊긴 보험을 되살릴 수 있나요', 12],
    ['중간에 깨면 원금은요', 13],
    ['재작년 일인데 이제 청구해도 되나요', 14],
    ['보험금 청구 서류 알려주세요', 8],
    ['암은 누가 확진해야 하나요', 4],
    ['암에 걸려도 보험료를 계속 내나요', 6],
    ['How much is paid for thyroid cancer?', 5],
    ['이번 달은 건너뛰면 어떻게 되죠', 11],
    ['제12조가 무슨 내용이에요', 13],
    ['청약 철회'.normalize('NFD'), 10],
  ])('%s', async (question, page) => {
    expect((await ask(question)).citations[0]).toMatchObject({ page, part: '주계약' });
  });

  test('a sentence comes with its proviso and without its number or neighbours', async () => {
    const { answer, highlights, generated } = await ask('가입을 취소하고 싶어요');
    expect(answer).toBe(
      '계약자는 보험증권을 받은 날부터 15일 이내에 청약을 철회할 수 있습니다. 다만, 청약하고 30일이 넘으면 그렇지 않습니다.',
    );
    expect(highlights).toContain('15일 이내');
    expect(generated).toBe(false);
  });

  test('a lead-in comes with its list', async () => {
    expect((await ask('무슨 서류가 필요해요?')).answer).toMatch(
      /청구합니다\.\n· 청구서\n· 진단서\n· 신분증$/,
    );
  });
});

describe('a general question', () => {
  test.each(['보험금을 받지 못하는 경우는 언제인가요?', 'What is excluded?'])(
    'on exclusions gets the whole list: %s',
    async (question) => {
      expect((await ask(question)).answer).toBe(
        '회사는 다음의 경우에 보험금을 지급하지 않습니다.\n· 피보험자가 고의로 자신을 해친 경우\n· 전쟁이나 폭동으로 생긴 경우',
      );
    },
  );

  test('gets the consequence that only the summary states', async () => {
    const rule = '해약환급금은 산출방법서에 따라 계산합니다.';
    const warning = '해약환급금은 낸 보험료보다 적거나 없을 수 있습니다.';
    const answerer = createAnswererFor([
      { ...POLICY[0], heading: '해약환급금', text: warning },
      ...POLICY.slice(1).map((chunk) => (chunk.page === 13 ? { ...chunk, text: rule } : chunk)),
    ]);
    expect((await ask('해지하면 돌려받나요?', { answerer })).answer).toBe(`${rule}\n\n${warning}`);
  });
});

describe('a word that the lexicon lacks', () => {
  const text = '회사는 피보험자가 해파리 때문에 치료를 받으면 37만원을 지급합니다.';
  const answerer = createAnswererFor([
    ...POLICY,
    { ...POLICY[1], clause: 99, page: 30, heading: '제14조(바다 위로금)', text },
  ]);

  test.each(['해파리도 보상돼요?', '해파리에당하면얼마줘요'])(
    'finds the benefit that names it: %s',
    async (question) => {
      expect((await ask(question, { answerer })).citations[0].quote).toBe(text);
    },
  );

  test('is classified by its medical suffix', async () => {
    expect((await ask('침샘암도 되나요')).answer).toContain('일반암 진단비');
  });

  test('causes no refusal where it only says where something happened', async () => {
    expect((await ask('트램펄린에서 난 사고도 보상돼요?')).found).toBe(true);
  });
});

describe('a question about cover', () => {
  test('prefers the variant of a rider that does not exclude the subject', async () => {
    const rider = {
      kind: 'article',
      heading: '제1조(보상하는 손해)',
      text: '회사는 피보험자가 배상책임을 지면 보상합니다.',
    };
    const answerer = createAnswererFor([
      ...POLICY,
      { ...rider, clause: 98, page: 30, part: '일상생활배상책임(누수 제외) 특별약관' },
      { ...rider, clause: 99, page: 31, part: '일상생활배상책임 특별약관' },
    ]);
    expect((await ask('누수도 보상되나요', { answerer })).citations[0].page).toBe(31);
  });

  test('brings the waiting period of the benefit that takes the disease in', async () => {
    const { answer, citations } = await ask('폐암이면 얼마 나와요?');
    expect(answer).toMatch(/일반암 진단비 3,000만원\n\n암보장개시일은 계약일부터 90일/);
    expect(citations.slice(0, 2).map(({ page }) => page)).toEqual([5, 6]);
  });

  test("does not bring another benefit's waiting period", async () => {
    const { answer } = await ask('갑상선암이면 얼마 나와요?');
    expect(answer).toContain('300만원');
    expect(answer).not.toContain('90일');
  });

  test('names the plainest rider that covers it, and brings its exclusions', async () => {
    const { answer } = await ask('손목이 부러졌는데 돈 나오나요');
    expect(answer).toMatch(
      /^\[골절 진단비 특별약관\]\n.*20만원.*\n\n.*지급하지 않습니다\.\n· 무면허/,
    );
  });

  test('leads with an exclusion that names it, under its lead-in', async () => {
    expect((await ask('Is scuba diving covered?')).answer).toBe(
      '[골절 진단비 특별약관]\n회사는 아래의 사고에는 보험금을 지급하지 않습니다.\n· 동호회 활동으로 스쿠버다이빙을 하던 중의 사고',
    );
  });

  test('is answered from a policy whose headings follow no standard', async () => {
    const text = '입원한 날마다 2만원을 드려요.';
    const policies = readerOf([{ ...POLICY[1], heading: '제1조(드리는 돈)', text }]);
    const answerer = createAnswerer({ policies, model: null });
    expect((await ask('입원하면 얼마 줘요?', { answerer })).answer).toBe(text);
  });
});

describe('not found', () => {
  test.each([
    ['absent', '여권을 잃어버리면 보상되나요?'],
    ['only in a quoted statute', '강아지 치료비도 나와요?'],
    ["only in a statute's box", '치과 치료도 보장돼요?'],
    ['only in a stock table', '백내장도 보장되나요?'],
    ['only in passing', '핸드폰이 깨지면 보상돼요?'],
    ['unknown to the lexicon', '드론도 보장되나요?'],
    ['a feature that it lacks', '중도인출 할 수 있나요?'],
    ['no matter of insurance', '라면 끓이는 법'],
    ['an article that it lacks', '제99조'],
    ['without a word', '?!'],
  ])('%s: %s', async (_, question) => {
    expect(await ask(question)).toMatchObject({
      answer: NOT_FOUND_ANSWER,
      citations: [],
      found: false,
      declined: false,
    });
  });
});

describe('advice', () => {
  test.each([
    '이 보험 가입하는 게 좋을까요?',
    '이거 들어야 하나요',
    '다른 보험보다 나은가요?',
    '암보험 하나 추천해 주세요',
    '해지할까요 말까요',
    '이 상품 어때요?',
    '가입해야 하나요?',
    '추천해줘',
    'Should I buy this?',
    'Would you buy this?',
    'Is it better than my current plan?',
    'Is this policy worth it?',
  ])('is declined: %s', async (question) => {
    expect(await ask(question)).toMatchObject({ declined: true, found: false, citations: [] });
  });

  test("is declined in the user's language", async () => {
    expect((await ask('Should I buy this?', { language: 'en' })).answer).not.toMatch(/[가-힣]/);
    expect((await ask('Should I buy this?', { language: 'ko' })).answer).not.toMatch(/[a-z]/);
  });

  test.each([
    '보험료를 늦게 내도 괜찮나요?',
    '해지하면 낸 돈보다 적게 받나요?',
    '의사가 추천한 검사로 암 진단을 받으면 보험금이 나오나요?',
    'What documents should I submit?',
    'My doctor recommended a biopsy. How is cancer confirmed?',
  ])('is not seen in a question of fact: %s', async (question) => {
    expect(await ask(question)).toMatchObject({ declined: false, found: true });
  });
});

describe('indexes', () => {
  test('simultaneous questions build one, and policies stay apart', async () => {
    const readChunks = vi.fn(async (version) => (version === 'v1' ? POLICY : []));
    const answerer = createAnswerer({ policies: { ...readerOf(), readChunks }, model: null });
    const answers = await Promise.all(
      ['v1', 'v1', 'v2'].map((policyVersion) => ask('청약 철회', { answerer, policyVersion })),
    );
    expect(answers.map(({ found }) => found)).toEqual([true, true, false]);
    expect(readChunks).toHaveBeenCalledTimes(2);
  });

  test('a failed read fails the call and is not remembered', async () => {
    const readChunks = vi.fn().mockRejectedValueOnce(new Error('down')).mockResolvedValue(POLICY);
    const answerer = createAnswerer({ policies: { ...readerOf(), readChunks }, model: null });
    await expect(ask('청약 철회', { answerer })).rejects.toThrow('down');
    expect((await ask('청약 철회', { answerer })).found).toBe(true);
  });
});

describe('whatever is asked', () => {
  const cueWords = [...TOPICS, ...SUBJECTS].flatMap(({ cues }) =>
    cues.flatMap((cue) => cue.split(/[+/-]/)),
  );
  const policyWords = POLICY.flatMap(({ text }) => text.split(/\s/));
  const wordsOf = (words, maxLength) =>
    fc
      .array(
        fc.oneof(
          fc.string({ unit: 'binary', maxLength: 3 }),
          ...words.map((list) => fc.constantFrom(...list)),
        ),
        { maxLength, size: 'max' },
      )
      .map((list) => list.join(' '));
  const question = wordsOf([cueWords, policyWords], 6);

  function expectSound(answer) {
    answerSchema.parse(answer);
    expect(answer.answer).not.toBe('');
    expect(answer.citations.length).toBeLessThanOrEqual(3);
    expect(answer.found).toBe(answer.citations.length > 0);
    for (const phrase of answer.highlights) expect(answer.answer).toContain(phrase);
  }

  test('every quote stands on the page that is cited', async () => {
    await fc.assert(
      fc.asyncProperty(question, async (text) => {
        const answer = await ask(text);
        expectSound(answer);
        for (const { page, heading, quote } of answer.citations) {
          expect(
            POLICY.find((chunk) => chunk.page === page && chunk.heading === heading).text,
          ).toContain(quote);
        }
      }),
      { numRuns: 500 },
    );
  });

  test('a garbled policy gives a sound reply', async () => {
    const debris = ['\n', '\n①', '\n1.', '\n가.', '|', '(', ')', '\n【상자】\n', '\n다만,'];
    const texts = fc.array(wordsOf([policyWords, policyWords, debris], 80), {
      minLength: POLICY.length,
      maxLength: POLICY.length,
    });
    await fc.assert(
      fc.asyncProperty(texts, question, async (garbled, text) => {
        const chunks = POLICY.map((chunk, at) => ({ ...chunk, text: garbled[at] }));
        expectSound(
          await ask(text, {
            answerer: createAnswerer({ policies: readerOf(chunks), model: null }),
          }),
        );
      }),
    );
  });
});
