import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Linking } from 'react-native';

import type { LocalNotifier, PushMessage } from '../notifications';

const CHANNEL_ID = 'default';

/** Android shows neither a notification nor the permission prompt without a channel. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('notifications.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function subscribeToTaps(handler: (message: PushMessage) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const message = response?.notification.request.content.data?.message;
    if (!message) return;
    Notifications.clearLastNotificationResponse();
    handler(message as PushMessage);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  // Deferred, so that the navigator has mounted when the tap launched the app.
  const timer = setTimeout(() => handleResponse(Notifications.getLastNotificationResponse()));
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

export function createNotifier(): LocalNotifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission: async () => {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'blocked';
    },
    requestPermission: async () => {
      // On Android even a request for a granted permission pauses the activity.
      if ((await Notifications.getPermissionsAsync()).granted) return true;
      await createChannel();
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    openSettings: () => Linking.openSettings(),
    // Android rejects in a build without Firebase files.
    getDeviceToken: () =>
      Notifications.getDevicePushTokenAsync().then(
        ({ data }) => String(data),
        () => null,
      ),
    show: async (message) => {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: message.id,
        content: { title: message.title, body: message.body, data: { message } },
        trigger: { channelId: CHANNEL_ID },
      });
    },
    onOpen: subscribeToTaps,
    dismissAll: Notifications.dismissAllNotificationsAsync,
    schedule: async ({ id, title, body, at }) => {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
  };
}
