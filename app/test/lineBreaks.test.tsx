import { render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Platform } from 'react-native';
import { Text } from '../src/components/Text';
import { insertWordJoiners } from '../src/utils/wordJoiner';

jest.unmock('../src/utils/wordJoiner');

function revealJoiners(text) {
  return text.replaceAll('\u2060', '+');
}

function renderText(props) {
  render(<Text testID="text" {...props} />);
  return screen.getByTestId('text').props;
}

it('joins the characters of a Korean word, and no two words', () => {
  expect(revealJoiners(insertWordJoiners('KB손보 1,000만원 (갱신형) plan'))).toBe(
    'KB+손+보 1,000+만+원 (갱+신+형) plan',
  );
});

it('adds nothing but joiners', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'암보험 a1%$&(\n😀') });
  fc.assert(
    fc.property(textArbitrary, (text) => insertWordJoiners(text).replaceAll('\u2060', '') === text),
  );
});

it('leaves selectable text unchanged for the clipboard', () => {
  expect(renderText({ children: '암보험', selectable: true }).children).toBe('암보험');
});

it('wraps at words by the means of its platform', () => {
  const expected = Platform.select({
    ios: { children: '암보험', lineBreakStrategyIOS: 'hangul-word' },
    android: { children: '암\u2060보\u2060험', accessibilityLabel: '암보험' },
  });
  expect(renderText({ children: '암보험' })).toMatchObject(expected);
});
