const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

/** As much of expo-notifications as the app uses. The library cannot load without its native part. */
export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(async () => GRANTED),
  requestPermissionsAsync: jest.fn(async () => GRANTED),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
  cancelScheduledNotificationAsync: jest.fn(async () => undefined),
  cancelAllScheduledNotificationsAsync: jest.fn(async () => undefined),
  dismissAllNotificationsAsync: jest.fn(async () => undefined),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(() => {
    expoNotifications.getLastNotificationResponse.mockReturnValue(null);
  }),
};

export function tapOn(identifier, data) {
  return { notification: { request: { identifier, content: { data } } } };
}
