import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notice, Notifications } from '@/adapters/messages';
import { i18n } from '@/i18n';

const channelId = 'alerts';

Expo.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android asks for permission only once a channel exists. Its name follows the language. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Expo.setNotificationChannelAsync(channelId, {
    name: i18n.t('device.notificationChannel'),
    importance: Expo.AndroidImportance.HIGH,
  });
}

async function post({ id, title, body, target }: Notice, trigger: Expo.NotificationTriggerInput) {
  if (!(await notifications.isAllowed())) return;
  await ensureChannel();
  await Expo.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: target, sound: true },
    trigger,
  });
}

export const notifications: Notifications = {
  isAllowed: async () => (await Expo.getPermissionsAsync()).granted,

  async askPermission() {
    await ensureChannel();
    return (await Expo.requestPermissionsAsync()).granted;
  },

  show: (notice) => post(notice, { channelId }),

  schedule: (notice, at) =>
    post(notice, { type: Expo.SchedulableTriggerInputTypes.DATE, date: at, channelId }),

  async scheduledIds() {
    return (await Expo.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
  },

  cancel: (id) => Expo.cancelScheduledNotificationAsync(id),

  onTap(listener) {
    function tell(response: Expo.NotificationResponse | null) {
      if (!response) return;
      Expo.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }
    tell(Expo.getLastNotificationResponse());
    const subscription = Expo.addNotificationResponseReceivedListener(tell);
    return () => subscription.remove();
  },
};
