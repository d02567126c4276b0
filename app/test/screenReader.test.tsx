import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { createOnboardedPlugins, launchApp, pressControl } from './support/launchApp';

const ANSWER = '계약한 날부터 보장합니다.';

const announceSpy = jest.spyOn(
  AccessibilityInfo,
  Platform.OS === 'ios' ? 'announceForAccessibilityWithOptions' : 'announceForAccessibility',
);

function getAnnouncements() {
  return announceSpy.mock.calls.map(([message]) => message);
}

async function askQuestion() {
  const plugins = createOnboardedPlugins();
  plugins.api.ask.mockResolvedValue({
    answer: ANSWER,
    citations: [],
    found: true,
    generated: false,
    declined: false,
    highlights: [],
    remaining: 2,
    resetsAt: new Date(Date.now() + 3_600_000).toISOString(),
  });
  launchApp('products/p/questions', plugins);
  fireEvent.changeText(await screen.findByLabelText('질문'), '언제부터 보장하나요?');
  await pressControl('질문 보내기');
  await screen.findByText(ANSWER);
  return plugins;
}

beforeEach(() => {
  jest.useFakeTimers();
  announceSpy.mockClear();
});
afterEach(() => jest.useRealTimers());

it('announces an answer when it arrives', async () => {
  await askQuestion();
  expect(getAnnouncements()).toContain(ANSWER);
});

it('announces no answer from the history', async () => {
  const plugins = await askQuestion();
  screen.unmount();
  announceSpy.mockClear();
  launchApp('products/p/questions', plugins);
  await screen.findByText(ANSWER);
  expect(getAnnouncements()).toEqual([]);
});

it('announces a validation error', async () => {
  launchApp('');
  await pressControl('결과 보기');
  await screen.findByText('성별을 골라 주세요');
  expect(getAnnouncements()).toContain('성별을 골라 주세요');
});

it('announces going offline from the focused screen only', async () => {
  const plugins = launchApp('products/p/questions');
  await screen.findByLabelText('질문');
  await act(() => plugins.network.report(false));
  expect(getAnnouncements()).toEqual([expect.stringContaining('오프라인이에요')]);
});

it('adjusts the budget slider by one amount per swipe', async () => {
  launchApp('');
  await pressControl(/조건 더 보기/);
  const slider = screen.getByRole('adjustable', { name: '월 보험료 한도 조절' });
  await act(async () =>
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } }),
  );
  expect(slider).toHaveAccessibilityValue({ text: '50만원' });
});

it('labels a tab in the language of the app', async () => {
  launchApp('');
  expect(await screen.findByLabelText('설정')).toBeOnTheScreen();
});
