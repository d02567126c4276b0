import { fold } from '@naranhi/core/utils/text';
import fc from 'fast-check';
import { splitHighlights } from '../src/utils/highlights';

const marked = (text, phrases) =>
  splitHighlights(text, phrases)
    .filter((run) => run.highlighted)
    .map((run) => run.text);

it('marks a phrase whatever its spacing or case', () => {
  expect(marked('청약 철회와 청약철회, mri', ['청약철회', 'MRI'])).toEqual([
    '청약 철회',
    '청약철회',
    'mri',
  ]);
});

it('prefers the longer of two phrases that start together', () => {
  expect(marked('90일이 지난 날부터', ['90일', '90일이 지난 날'])).toEqual(['90일이 지난 날']);
});

it('takes phrases as plain text, and skips blank ones', () => {
  expect(marked('제3조(목적) 50%', ['(목적)', '.*', ' ', ''])).toEqual(['(목적)']);
});

it('never changes the text, and marks only the phrases', () => {
  const anyText = (maxLength) =>
    fc.string({ unit: fc.constantFrom(...'암보aA (.*\\|'), maxLength });
  const property = fc.property(anyText(40), fc.array(anyText(3)), (text, phrases) => {
    const runs = splitHighlights(text, phrases);
    expect(runs.map((run) => run.text).join('')).toBe(text);
    for (const piece of marked(text, phrases)) expect(phrases.map(fold)).toContain(fold(piece));
  });
  fc.assert(property);
});
