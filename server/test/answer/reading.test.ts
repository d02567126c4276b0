import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { SUBJECTS, TOPICS } from '../../src/lib/answer/lexicon/lexicon';
import { compileCues, prepareCueInput } from '../../src/lib/answer/question/cues';
import { readQuestion } from '../../src/lib/answer/question/reading';
import { splitWords, squeeze } from '../../src/lib/answer/words';

describe('a cue', () => {
  test.each([
    ['바꾸-', '바꿀래요', true],
    ['바꾸-', '바꿨어요', true],
    ['오르-', '올랐네요', true],
    ['망하-', '망해도', true],
    ['데이-', '데이터', false],
    ['안 내-', '안내면', true],
    ['암', '암에', true],
    ['암', '암벽', false],
    ['해지', '올해 지급', false],
    ['주소 + 바꾸-/변경', '변경할 주소', true],
    ['주소 + 바꾸-/변경', '주소', false],
    ['입금 + 입금/언제', '입금', false],
    ['cancel', 'Cancelled', true],
    ['cat', 'cats', true],
    ['cat', 'cataract', false],
    ['injur', 'injuries', true],
    ['부러지-', '뿌러졋어요', true],
    ['스케일링', '스캐일링', true],
    ['딸', '달', false],
    ['mri', 'MRI도', true],
  ])('%s in "%s": %s', (cue, text, isFound) => {
    expect(
      compileCues([cue], (entry) => [entry])(prepareCueInput(splitWords(text))).length > 0,
    ).toBe(isFound);
  });
});

test.each([
  ['유산균', ['영양제']],
  ['뭘 보장해요', []],
  ['소비자', []],
  ['갑상선암', ['갑상선암']],
])('a subject is not read into a longer word: %s', (text, subjects) => {
  expect(readQuestion(text).subjects.map(({ terms }) => terms[0])).toEqual(subjects);
});

describe('the lexicon', () => {
  const entries = [...TOPICS, ...SUBJECTS];

  test('has no entry without a term, and no empty word', () => {
    for (const entry of entries) {
      const words = Object.values(entry)
        .filter(Array.isArray)
        .flat()
        .flatMap((item) => item.split(/[+/]/));
      expect(entry.terms, words.join()).not.toEqual([]);
      expect(words.map(squeeze), words.join()).not.toContain('');
    }
  });

  test('reads a question the same in any case, punctuation or normal form', () => {
    const term = fc.constantFrom(...entries.flatMap(({ terms }) => terms));
    fc.assert(
      fc.property(fc.array(term, { maxLength: 4 }), (terms) => {
        const noisy = ` ${terms.join(',  ')}?!`.toUpperCase().normalize('NFD');
        expect(readQuestion(noisy)).toEqual(readQuestion(terms.join(' ')));
      }),
    );
  });
});
