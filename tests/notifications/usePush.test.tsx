import { screen } from '@testing-library/react-native';

import { createScriptedPushGateway } from '../../dev/push/scriptedPushGateway';
import { usePush } from '../../src/hooks/notifications/usePush';
import { openNotificationTarget } from '../../src/navigation/openRecord';
import type { LocalNotifier, NotificationPermission } from '../../src/services/notifications';
import { advanceTime, renderSignedIn } from '../support/renderSignedIn';

jest.mock('../../src/navigation/openRecord');

const SCRIPT_DURATION_MS = 30_000;

function PushTask() {
  usePush();
  return null;
}

async function startPush(permission: NotificationPermission) {
  const notifier = {
    getPermission: async () => permission,
    getDeviceToken: async () => 'device-token',
    show: jest.fn().mockResolvedValue(undefined),
    onOpen: jest.fn(),
    dismissAll: jest.fn(),
  };
  const pushGateway = { ...createScriptedPushGateway(), register: jest.fn() };
  const services = {
    notifier: notifier as unknown as LocalNotifier,
    crashReporter: { recordError: jest.fn() },
  };
  await renderSignedIn(PushTask, { services, pushGateway });
  await advanceTime(SCRIPT_DURATION_MS);
  return { notifier, pushGateway };
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('with permission, the device token is registered', async () => {
  const { pushGateway } = await startPush('granted');

  expect(pushGateway.register).toHaveBeenCalledWith('device-token');
});

test.each([
  ['granted', 3],
  ['undetermined', 0],
  ['blocked', 0],
] as const)('permission %s displays %i scripted messages', async (permission, expectedCount) => {
  const { notifier } = await startPush(permission);

  expect(notifier.show).toHaveBeenCalledTimes(expectedCount);
});

test('tapping a message opens its target', async () => {
  const { notifier } = await startPush('granted');
  const [message] = notifier.show.mock.calls[0];

  notifier.onOpen.mock.calls[0][0](message);
  await advanceTime();

  expect(openNotificationTarget).toHaveBeenCalledWith(message, 'provider');
});

test('signing out dismisses the displayed messages', async () => {
  const { notifier } = await startPush('granted');

  screen.unmount();

  expect(notifier.dismissAll).toHaveBeenCalled();
});
