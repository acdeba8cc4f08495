import AsyncStorage from '@react-native-async-storage/async-storage';

import { ItemLockedError } from '../../src/offline/OfflineQueue';
import { endSession } from '../../src/state/sessionSlice';
import { buildDraft, QueueHarness } from './queueHarness';

let app: QueueHarness;

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  app = new QueueHarness();
  app.signIn('diego');
  app.setOnline(false);
});

async function saveItems(...clientIds: string[]): Promise<void> {
  for (const clientId of clientIds) await app.queue.save('diego', buildDraft(clientId));
}

const listServerNotes = () => app.serverRecords.map(({ notes }) => notes);

test('an entry whose reply was lost is stored once and leaves the queue', async () => {
  await saveItems('entry');

  await app.answerAllRequests('lost_reply');
  await app.answerAllRequests('stored');

  expect([listServerNotes(), app.queue.getItems('diego')]).toEqual([['entry'], []]);
});

test('a refused item keeps its error', async () => {
  await saveItems('entry');

  await app.answerAllRequests(422);

  expect(app.queue.getItems('diego')).toMatchObject([
    { state: 'failed', error: { code: 'time_entry_overlap' } },
  ]);
});

test('the items around a refused one are sent in order', async () => {
  await saveItems('first', 'overlapping', 'third');

  for (let syncCount = 0; syncCount < 3; syncCount += 1)
    await app.answerAllRequests(({ notes }) => (notes === 'overlapping' ? 422 : 'stored'));

  expect(listServerNotes()).toEqual(['first', 'third']);
});

test('an item survives a restart and an expired session, and is then sent once', async () => {
  await saveItems('entry');
  app.restart();
  await app.answerAllRequests(401);

  app.signIn('diego');
  await app.answerAllRequests('stored');

  expect(listServerNotes()).toEqual(['entry']);
});

test('a 401 answer ends the session as expired', async () => {
  await saveItems('entry');

  await app.answerAllRequests(401);

  expect(app.store.getState().session.ended?.reason).toBe('expired');
});

test('an item is not sent under the next member', async () => {
  await saveItems('entry');
  app.store.dispatch(endSession('signed_out'));

  app.signIn('ana');
  await app.answerAllRequests('stored');

  expect(app.requestCount).toBe(0);
});

test('a member who lost access keeps the item without an error', async () => {
  await saveItems('entry');

  await app.answerAllRequests(403);

  expect(app.queue.getItems('diego')).toMatchObject([{ clientId: 'entry', error: null }]);
});

test.each(['timeout', 429, 500] as const)('%s is retried without limit', async (outcome) => {
  await saveItems('entry');
  app.setOnline(true);

  for (let attemptCount = 0; attemptCount < 30; attemptCount += 1) await app.answerRequest(outcome);
  await app.answerRequest('stored');

  expect(listServerNotes()).toEqual(['entry']);
});

test('a corrected item replaces the refused one', async () => {
  await saveItems('entry');
  await app.answerAllRequests(422);

  await app.queue.save('diego', buildDraft('entry', 'corrected'));
  await app.answerAllRequests('stored');

  expect(listServerNotes()).toEqual(['corrected']);
});

test('an item cannot be edited between being sent and a definite answer', async () => {
  await saveItems('entry');
  await app.answerAllRequests('lost_reply');
  app.restart();

  await expect(saveItems('entry')).rejects.toThrow(ItemLockedError);
});

test('an editor that stayed open cannot overwrite a confirmed item', async () => {
  await saveItems('entry');
  await app.answerAllRequests('stored');

  await expect(saveItems('entry')).rejects.toMatchObject({ reason: 'confirmed' });
});

test('a full storage drops the cache to store the item', async () => {
  await AsyncStorage.setItem('@prumo/cache:v1', '{}');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await saveItems('entry');

  expect(await AsyncStorage.getAllKeys()).toEqual(['@prumo/queue:v1:diego']);
});

test('an item that storage refuses is reported and not shown as queued', async () => {
  const error = new Error('SQLITE_FULL');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(error).mockRejectedValueOnce(error);

  await expect(saveItems('entry')).rejects.toBe(error);

  expect(app.queue.getItems('diego')).toEqual([]);
});
