import { Platform } from 'react-native';

import type { PushConnection, PushGateway } from '../notifications';

/** Delivers from the event stream, and therefore only while the app is in the foreground. */
export function createStreamPushGateway(connection: PushConnection): PushGateway {
  return {
    register: (token) =>
      connection.saveDeviceToken({ token, platform: Platform.OS === 'ios' ? 'ios' : 'android' }),
    onMessage: (handler) => {
      let isSubscribed = true;

      async function deliverNotification(id: string): Promise<void> {
        const notification = await connection.fetchNotification(id);
        if (isSubscribed && !notification.read && !notification.muted) handler(notification);
      }

      const unsubscribe = connection.subscribeToEvents(({ type, ids }) => {
        // A notification that cannot be fetched now still reaches the in-app list.
        if (type === 'notification') void Promise.allSettled(ids.map(deliverNotification));
      });
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },
  };
}
