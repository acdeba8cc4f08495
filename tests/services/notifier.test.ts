import * as Notifications from 'expo-notifications';

import { createNotifier } from '../../src/services/device/notifier';
import type { PushMessage } from '../../src/services/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const MESSAGE: PushMessage = {
  id: 'notification',
  kind: 'approval_pending',
  title: 'Horas para aprovar',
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

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ granted: true, canAskAgain: false }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('the permission %j is %s', async (response, expectedPermission) => {
  (Notifications.getPermissionsAsync as jest.Mock).mockResolvedValue(response);

  expect(await createNotifier().getPermission()).toBe(expectedPermission);
});

test('a granted permission is not requested again', async () => {
  (Notifications.getPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });

  await createNotifier().requestPermission();

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a reminder is scheduled under its id, at its date', async () => {
  const date = new Date('2026-03-04T20:00:00Z');

  await createNotifier().schedule({
    id: 'reminder',
    title: 'Cronômetro ligado',
    body: '',
    at: date,
  });

  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls).toMatchObject([
    [{ identifier: 'reminder', trigger: { type: 'date', date } }],
  ]);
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
