import { Platform } from 'react-native';
import { createNotifications } from '../../src/plugins/notifications';
import { expoNotifications as expo, tapOn } from '../support/expoNotifications';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('../support/expoNotifications').expoNotifications,
);

let notifications;
beforeEach(() => {
  jest.clearAllMocks();
  notifications = createNotifications();
});

it('shows a notification that arrives while the app is open', async () => {
  const [{ handleNotification }] = expo.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

it('makes a channel on Android alone', async () => {
  await notifications.prepare('점검 알림');
  const channel = ['reminders', { name: '점검 알림', importance: expo.AndroidImportance.HIGH }];
  expect(expo.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ android: [channel], ios: [] }),
  );
});

it('schedules by date, never by a repeating trigger', async () => {
  const fireAt = new Date('2027-01-31T00:00:00Z');
  await notifications.schedule({ id: 'r@1', fireAt, title: 'T', body: 'B', productId: 'p' });
  expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'r@1',
    content: { title: 'T', body: 'B', sound: true, data: { productId: 'p' } },
    trigger: { type: 'date', date: fireAt, channelId: 'reminders' },
  });
});

// What each platform's native module answers: status, granted, canAskAgain, and iOS's own status.
it.each(
  Platform.select({
    ios: [
      ['never asked', 'undetermined', ['undetermined', false, true, { status: 0 }]],
      ['refused', 'denied', ['denied', false, false, { status: 1 }]],
      ['allowed', 'granted', ['granted', true, true, { status: 2 }]],
      ['delivered quietly', 'granted', ['undetermined', false, true, { status: 3 }]],
    ],
    android: [
      ['never asked', 'undetermined', ['denied', false, true]],
      ['refused for good', 'denied', ['denied', false, false]],
      ['switched off in the settings', 'denied', ['denied', true, true]],
      ['allowed', 'granted', ['granted', true, true]],
    ],
  }),
)('reads "%s" as %s', async (_name, permission, [status, granted, canAskAgain, ios]) => {
  expo.getPermissionsAsync.mockResolvedValueOnce({ status, granted, canAskAgain, ios });
  expect(await notifications.permission()).toBe(permission);
});

it('asks for alerts and sound, and no badge', async () => {
  expect(await notifications.requestPermission()).toBe('granted');
  expect(expo.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});

it('lists, cancels and clears', async () => {
  expo.getAllScheduledNotificationsAsync.mockResolvedValueOnce([{ identifier: 'r@1' }]);
  expect(await notifications.pendingIds()).toEqual(['r@1']);
  await notifications.cancel('r@1');
  expect(expo.cancelScheduledNotificationAsync).toHaveBeenCalledWith('r@1');
  await notifications.clear();
  expect(expo.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(expo.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('reports the tap that launched the app once, and later taps as they come', () => {
  const launchTap = tapOn('r@1', { productId: 'p' });
  expo.getLastNotificationResponse.mockReturnValue(launchTap);
  const listener = jest.fn();
  const stop = notifications.onTap(listener);
  const [emit] = expo.addNotificationResponseReceivedListener.mock.lastCall;
  emit(launchTap);
  emit(tapOn('s@2', {}));
  expect(listener.mock.calls).toEqual([['p'], [null]]);

  stop();
  const [subscription] = expo.addNotificationResponseReceivedListener.mock.results;
  expect(subscription.value.remove).toHaveBeenCalled();
  createNotifications().onTap(listener);
  expect(listener).toHaveBeenCalledTimes(2);
});
