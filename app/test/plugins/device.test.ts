import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { isAvailableAsync, requestReview } from 'expo-store-review';
import { openBrowserAsync } from 'expo-web-browser';
import { AppState, Share } from 'react-native';
import { asyncStorage } from '../../src/plugins/asyncStorage';
import { device } from '../../src/plugins/device';
import { createHouseAds } from '../../src/plugins/houseAds';
import { createNetwork } from '../../src/plugins/network';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'from-expo-crypto' }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-store-review', () => ({ isAvailableAsync: jest.fn(), requestReview: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

describe('device', () => {
  it('opens the in-app browser on the address exactly as given', async () => {
    const url = 'https://example.com/공시?code=A%2F1&x=#top';
    await device.openPage(url);
    expect(openBrowserAsync.mock.calls).toEqual([[url]]);
  });

  it('opens the system settings, shares plain text and makes ids', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await device.openSettings();
    await device.share('비교표');
    expect(openSettings).toHaveBeenCalledTimes(1);
    expect(share).toHaveBeenCalledWith({ message: '비교표' });
    expect(device.newId()).toBe('from-expo-crypto');
  });

  it('asks for a review only where the store can show one', async () => {
    isAvailableAsync.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
    await device.requestReview();
    expect(requestReview).not.toHaveBeenCalled();
    await device.requestReview();
    expect(requestReview).toHaveBeenCalledTimes(1);
  });

  it.each([
    [['ko', 'en'], 'ko'],
    [['en', 'ko'], 'en'],
    [['ja', 'ko'], 'ko'],
    [['vi', null], 'en'],
  ])('for the system languages %j picks %s', (codes, language) => {
    getLocales.mockReturnValue(codes.map((languageCode) => ({ languageCode })));
    expect(device.language()).toBe(language);
  });

  it('reports only a return to the foreground', () => {
    const listener = jest.fn();
    device.onForeground(listener);
    const [event, emit] = AppState.addEventListener.mock.lastCall;
    ['inactive', 'background', 'active'].forEach(emit);
    expect(event).toBe('change');
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('network', () => {
  it('switches off the library’s own calls to an outside address', () => {
    createNetwork();
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  it('refreshes its state on returning to the foreground', () => {
    createNetwork().watch(jest.fn());
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;
    ['background', 'active'].forEach(emitAppState);
    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });

  it('goes by the connection alone, and takes unknown for connected', () => {
    const listener = jest.fn();
    createNetwork().watch(listener);
    const [emit] = NetInfo.addEventListener.mock.lastCall;
    for (const isConnected of [true, false, null])
      emit({ isConnected, isInternetReachable: false });
    expect(listener.mock.calls.flat()).toEqual([true, false, true]);
  });
});

it('stores text by key, and reads many keys in one call', async () => {
  await asyncStorage.write('a', '가');
  await asyncStorage.write('b', '나');
  await asyncStorage.remove(['b']);
  expect(await asyncStorage.keys()).toEqual(['a']);
  expect(await asyncStorage.read(['a', 'b'])).toEqual(new Map([['a', '가']]));
  expect(AsyncStorage.multiGet.mock.calls).toEqual([[['a', 'b']]]);
});

it('advertises the app’s own screens in turn', async () => {
  const ads = createHouseAds();
  const banners = await Promise.all([ads.loadBanner(), ads.loadBanner()]);
  expect(banners.map(({ destination }) => destination)).toEqual(['ReminderForm', 'Wizard']);
});
