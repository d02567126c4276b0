import { act, screen } from '@testing-library/react-native';
import { createOnboardedPlugins, launchApp } from './support/launchApp';

const DAY_MS = 86_400_000;

function createQuota(remaining, resetDelayMs) {
  return { remaining, resetsAt: new Date(Date.now() + resetDelayMs).toISOString() };
}

async function openQuestions(quota) {
  const plugins = createOnboardedPlugins();
  plugins.api.getQuota.mockResolvedValue(quota);
  launchApp('products/p/questions', plugins);
  await screen.findByText(`오늘 ${quota.remaining}/3 남음`);
  return plugins;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('does not poll when the device clock is weeks behind', async () => {
  const { api } = await openQuestions(createQuota(3, 40 * DAY_MS));
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(api.getQuota).toHaveBeenCalledTimes(1);
});

it('shows a question that the server refunds after the quota reached zero', async () => {
  const { api } = await openQuestions(createQuota(0, DAY_MS));
  api.getQuota.mockResolvedValue(createQuota(1, DAY_MS));
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect(await screen.findByText('오늘 1/3 남음')).toBeOnTheScreen();
});
