import AsyncStorage from '@react-native-async-storage/async-storage';

import { getTimer, updateTimer } from '../../src/state/timerStorage';
import { createTimer } from '../../src/utils/timer';

const CONTEXT = { label: '', orderId: null, contractId: null, plannedEndAt: null };
const TIMER = createTimer('timer-id', CONTEXT, 0);

test("a member never receives another member's timer", async () => {
  await updateTimer('first-member', () => TIMER);

  await updateTimer('second-member', (timer) => timer);

  expect(getTimer('second-member')).toBeNull();
});

test('a change that storage refuses is not published', async () => {
  await updateTimer('third-member', () => TIMER);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full.'));

  await expect(updateTimer('third-member', () => null)).rejects.toThrow();

  expect(getTimer('third-member')).toEqual(TIMER);
});
