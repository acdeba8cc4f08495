import { Platform } from 'react-native';

import type { Entity, Schemas } from '../../src/api/types';
import { createStreamPushGateway } from '../../src/services/device/streamPushGateway';

function createGateway(values: Partial<Schemas['Notification']> = {}) {
  const connection = {
    saveDeviceToken: jest.fn(),
    fetchNotification: jest.fn().mockResolvedValue({ read: false, muted: false, ...values }),
    subscribeToEvents: jest.fn().mockReturnValue(() => {}),
  };
  const gateway = createStreamPushGateway(connection);
  const handler = jest.fn();
  const unsubscribe = gateway.onMessage(handler);

  async function emitEvent(type: Entity): Promise<void> {
    connection.subscribeToEvents.mock.calls[0][0]({ type, ids: ['id'] });
    await jest.runAllTimersAsync();
  }

  return { gateway, connection, handler, unsubscribe, emitEvent };
}

beforeEach(() => jest.useFakeTimers());

test('register stores the token with its platform', async () => {
  const { gateway, connection } = createGateway();

  await gateway.register('token');

  expect(connection.saveDeviceToken).toHaveBeenCalledWith({
    token: 'token',
    platform: Platform.OS,
  });
});

test('a notification event delivers its text', async () => {
  const { handler, emitEvent } = createGateway({ title: 'Horas aprovadas' });

  await emitEvent('notification');

  expect(handler.mock.calls).toMatchObject([[{ title: 'Horas aprovadas' }]]);
});

test.each([
  ['notification', { read: true }],
  ['notification', { muted: true }],
  ['time_entry', {}],
] as const)('a %s event with %j delivers nothing', async (type, values) => {
  const { handler, emitEvent } = createGateway(values);

  await emitEvent(type);

  expect(handler).not.toHaveBeenCalled();
});

test('a notification that arrives after unsubscribing is dropped', async () => {
  const { handler, emitEvent, unsubscribe } = createGateway();

  const delivery = emitEvent('notification');
  unsubscribe();
  await delivery;

  expect(handler).not.toHaveBeenCalled();
});
