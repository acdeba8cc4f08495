import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { MeContext } from '../../src/hooks/session/useMe';
import { useQueueActions } from '../../src/offline/useQueue';
import { RuntimeContext, type Runtime } from '../../src/runtime';
import { setLanguage } from '../support/language';
import { buildDraft, QueueHarness } from './queueHarness';

let app: QueueHarness;

beforeAll(() => setLanguage('en'));

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  app = new QueueHarness();
  app.signIn('diego');
});

function Providers({ children }: { children: ReactNode }) {
  return (
    <RuntimeContext value={{ queue: app.queue } as Runtime}>
      <MeContext value={app.store.getState().session.me}>{children}</MeContext>
    </RuntimeContext>
  );
}

function submitForm() {
  const { result, unmount } = renderHook(useQueueActions, { wrapper: Providers });
  return {
    closeForm: unmount,
    result: result.current.submitItem(buildDraft('entry')).catch((error) => error),
  };
}

test('a quick refusal returns a new item to its form', async () => {
  const { result } = submitForm();

  await app.answerRequest(422);

  expect([(await result).code, app.queue.getItems('diego')]).toEqual(['time_entry_overlap', []]);
});

test('a refusal after the form closed keeps the item', async () => {
  submitForm().closeForm();

  await app.answerRequest(422);

  expect(app.queue.getItems('diego')).toMatchObject([{ state: 'failed' }]);
});

test('a slow server lets the form finish with the item queued', async () => {
  const { result } = submitForm();

  await jest.advanceTimersByTimeAsync(5_000);

  expect(await result).toBe('queued');
});
