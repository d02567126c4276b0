import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationPermission, Notifications } from '../lib/ports/notifications';

const CHANNEL_ID = 'reminders';

function toPermission(answer: Expo.NotificationPermissionsStatus): NotificationPermission {
  const quiet = answer.ios?.status === Expo.IosAuthorizationStatus.PROVISIONAL;
  if (quiet || answer.status === 'granted') return 'granted';
  // Android's status is "denied" before it has ever asked, and its `granted` flag can stay
  // true when notifications are switched off in the system settings.
  return answer.canAskAgain && !answer.granted ? 'undetermined' : 'denied';
}

export function createNotifications(): Notifications {
  // Without a handler nothing shows while the app is open.
  Expo.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async prepare(name) {
      if (Platform.OS !== 'android') return;
      await Expo.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Expo.AndroidImportance.HIGH,
      });
    },
    permission: async () => toPermission(await Expo.getPermissionsAsync()),
    async requestPermission() {
      const request = { ios: { allowAlert: true, allowSound: true } };
      return toPermission(await Expo.requestPermissionsAsync(request));
    },
    async pendingIds() {
      const pending = await Expo.getAllScheduledNotificationsAsync();
      return pending.map(({ identifier }) => identifier);
    },
    async schedule({ id, fireAt, title, body, productId }) {
      await Expo.scheduleNotificationAsync({
        identifier: id,
        // iOS stores `data` as a property list, which has no null.
        content: { title, body, sound: true, data: productId === null ? {} : { productId } },
        trigger: {
          type: Expo.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: (id) => Expo.cancelScheduledNotificationAsync(id),
    async clear() {
      await Expo.cancelAllScheduledNotificationsAsync();
      await Expo.dismissAllNotificationsAsync();
      Expo.clearLastNotificationResponse();
    },
    onTap(listener) {
      let lastId: string | undefined;
      function report({ notification }: Expo.NotificationResponse): void {
        // Uncleared, the tap would be replayed at each launch.
        Expo.clearLastNotificationResponse();
        const { identifier, content } = notification.request;
        if (identifier === lastId) return;
        lastId = identifier;
        const productId = content.data?.productId;
        listener(typeof productId === 'string' ? productId : null);
      }
      const subscription = Expo.addNotificationResponseReceivedListener(report);
      // The tap that launched the app came before any listener.
      const launch = Expo.getLastNotificationResponse();
      if (launch) report(launch);
      return () => subscription.remove();
    },
  };
}
