import type { LocalNotifier } from '../../../src/services/notifications';

const PERMISSION_KEY = 'preview.notificationPermission';

/** Prints notifications to the console. Store `blocked` under PERMISSION_KEY to deny them. */
export function createNotifier(): LocalNotifier {
  const getPermission: LocalNotifier['getPermission'] = async () => {
    const permission = localStorage.getItem(PERMISSION_KEY);
    return permission === 'granted' || permission === 'blocked' ? permission : 'undetermined';
  };
  return {
    getPermission,
    requestPermission: async () => {
      if ((await getPermission()) === 'blocked') return false;
      localStorage.setItem(PERMISSION_KEY, 'granted');
      return true;
    },
    openSettings: async () => localStorage.removeItem(PERMISSION_KEY),
    getDeviceToken: async () => 'preview-device',
    show: async ({ title, body }) => console.info(`Notification: ${title}: ${body}`),
    onOpen: () => () => {},
    dismissAll: async () => console.debug('Dismissed all notifications'),
    schedule: async (notification) => console.info('Scheduled notification', notification),
    cancel: async (id) => console.info('Canceled notification', id),
  };
}
