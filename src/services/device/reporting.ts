import * as Notifications from 'expo-notifications';

import type { Services } from '../types';

export function createReportingServices(): Pick<
  Services,
  'notifier' | 'pushGateway' | 'crashReporter'
> {
  return {
    notifier: {
      requestPermission: async () => (await Notifications.requestPermissionsAsync()).granted,
      schedule: async ({ id, title, body, at }) => {
        await Notifications.scheduleNotificationAsync({
          identifier: id,
          content: { title, body },
          trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at },
        });
      },
      cancel: Notifications.cancelScheduledNotificationAsync,
    },
    pushGateway: { register: async () => {}, onMessage: () => () => {} },
    crashReporter: { recordError: console.error },
  };
}
