import * as Notifications from 'expo-notifications';

import { createNotifier } from '../../src/services/device/notifier';
import type { PushMessage } from '../../src/services/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const MESSAGE: PushMessage = {
  id: 'notification',
  title: 'Horas aprovadas',
  body: '4h 00',
  ref_type: 'time_entry',
  ref_id: 'entry',
};

function launchFromTap(content: object): jest.Mock {
  jest.useFakeTimers();
  const response = { notification: { request: { content } } };
  (Notifications.getLastNotificationResponse as jest.Mock).mockReturnValue(response);
  const handler = jest.fn();
  createNotifier().onOpen(handler);
  jest.runAllTimers();
  return handler;
}

test.each([
  [{ granted: true, canAskAgain: false }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('the permission %j is %s', async (response, expectedPermission) => {
  (Notifications.getPermissionsAsync as jest.Mock).mockResolvedValue(response);

  expect(await createNotifier().getPermission()).toBe(expectedPermission);
});

test('a build without a push service has no device token', async () => {
  jest.mocked(Notifications.getDevicePushTokenAsync).mockRejectedValue(new Error('No Firebase.'));

  expect(await createNotifier().getDeviceToken()).toBeNull();
});

test('a shown message is returned when its tap launches the app', async () => {
  await createNotifier().show(MESSAGE);
  const { content } = jest.mocked(Notifications.scheduleNotificationAsync).mock.calls[0]![0];

  expect(launchFromTap(content)).toHaveBeenCalledWith(MESSAGE);
});

test('a tapped reminder opens no record', () => {
  expect(launchFromTap({ title: 'Cronômetro ligado' })).not.toHaveBeenCalled();
});
