import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { expoNotifications, tapOn } from './support/expoNotifications';
import { detailOf } from './support/productDetail';

jest.mock('react-native-blob-util', () => jest.requireActual('./support/blobUtil'));
jest.mock(
  'expo-notifications',
  () => jest.requireActual('./support/expoNotifications').expoNotifications,
);
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'ko' }] }));

configure({ asyncUtilTimeout: 30_000 });

let Root;

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.test';
  globalThis.fetch = jest.fn(async (url) => {
    const ok = url === 'https://api.test/products/p';
    return { ok, status: ok ? 200 : 503, text: async () => JSON.stringify(detailOf()) };
  });
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  Root = register.mock.calls.findLast(([name]) => name === 'main')[1]();
});

beforeEach(async () => {
  const data = { onboarded: true, language: null, qaConsent: false };
  await AsyncStorage.clear();
  await AsyncStorage.setItem('naranhi/preferences/value', JSON.stringify({ version: 1, data }));
});

it('runs on its real plugins, from the entry file to a scheduled notification', async () => {
  render(<Root />);
  fireEvent.press(await screen.findByText('알림'));
  fireEvent.press(await screen.findByRole('button', { name: '알림 만들기' }));
  fireEvent.press(await screen.findByRole('button', { name: '저장' }));

  expect(await screen.findByText('예약됨')).toBeOnTheScreen();
  expect(expoNotifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

it('opens the product whose notification launched it', async () => {
  expoNotifications.getLastNotificationResponse.mockReturnValue(tapOn('r@1', { productId: 'p' }));
  render(<Root />);
  expect(await screen.findByRole('heading', { name: '가온 암보험' })).toBeOnTheScreen();
});

it('offers Retry when storage cannot be read, and cancels no notification meanwhile', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  expoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'r@1' }]);
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('database is locked'));
  render(<Root />);

  const retry = await screen.findByRole('button', { name: '다시 시도' });
  expect(expoNotifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
  fireEvent.press(retry);
  expect(await screen.findByText('알림')).toBeOnTheScreen();
  logged.mockRestore();
});
