import { notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from '../../src/services/device/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test.each(['success', 'error'] as const)('%s plays its notification effect', (feedback) => {
  haptics.play(feedback);

  expect(notificationAsync).toHaveBeenLastCalledWith(feedback);
});

test('selection plays the selection effect', () => {
  haptics.play('selection');

  expect(selectionAsync).toHaveBeenCalled();
});
