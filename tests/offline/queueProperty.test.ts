import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { ItemLockedError } from '../../src/offline/OfflineQueue';
import { endSession } from '../../src/state/sessionSlice';
import { buildDraft, QueueHarness, type Outcome } from './queueHarness';

const MEMBER_IDS = ['diego', 'ana'];
const OUTCOMES: Outcome[] = ['stored', 'lost_reply', 'timeout', 401, 403, 422, 429, 500];

type Step =
  | { type: 'create' | 'restart' | 'sign_out' }
  | { type: 'edit' | 'discard'; index: number }
  | { type: 'sign_in'; memberId: string }
  | { type: 'set_online'; isOnline: boolean }
  | { type: 'answer'; outcome: Outcome };

/** The last version that its author saved of each item that was not discarded, by client id. */
type Model = Map<string, { memberId: string; notes: string }>;

function createWeightedStep(weight: number, arbitrary: fc.Arbitrary<Step>) {
  return { weight, arbitrary };
}

const stepArbitrary = fc.oneof(
  createWeightedStep(5, fc.constant({ type: 'create' })),
  createWeightedStep(2, fc.constantFrom({ type: 'restart' }, { type: 'sign_out' })),
  createWeightedStep(3, fc.record({ type: fc.constantFrom('edit', 'discard'), index: fc.nat(5) })),
  createWeightedStep(
    3,
    fc.record({ type: fc.constant('sign_in'), memberId: fc.constantFrom(...MEMBER_IDS) }),
  ),
  createWeightedStep(2, fc.record({ type: fc.constant('set_online'), isOnline: fc.boolean() })),
  createWeightedStep(
    7,
    fc.record({ type: fc.constant('answer'), outcome: fc.constantFrom(...OUTCOMES) }),
  ),
);

async function changeItem(app: QueueHarness, model: Model, step: Step, notes: string) {
  const memberId = app.store.getState().session.me?.member_id;
  if (!memberId) return;
  const items = await app.queue.load(memberId);
  const clientId = 'index' in step ? items[step.index % items.length]?.clientId : notes;
  if (!clientId) return;
  try {
    if (step.type === 'discard') {
      await app.queue.discard(memberId, clientId);
      model.delete(clientId);
    } else {
      await app.queue.save(memberId, buildDraft(clientId, notes));
      model.set(clientId, { memberId, notes });
      void app.queue.sync();
    }
  } catch (error) {
    if (!(error instanceof ItemLockedError)) throw error;
  }
}

async function runStep(app: QueueHarness, model: Model, step: Step, stepIndex: number) {
  if (step.type === 'restart') app.restart();
  else if (step.type === 'sign_out') app.store.dispatch(endSession('signed_out'));
  else if (step.type === 'sign_in') app.signIn(step.memberId);
  else if (step.type === 'set_online') app.setOnline(step.isOnline);
  else if (step.type === 'answer') await app.answerRequest(step.outcome);
  else await changeItem(app, model, step, `step ${stepIndex}`);
  await jest.advanceTimersByTimeAsync(0);
}

/** Lets each member sync, and returns what the server stored and what stays refused. */
async function collectFinalItems(app: QueueHarness): Promise<string[]> {
  const refusedItems: string[] = [];
  for (const memberId of MEMBER_IDS) {
    app.signIn(memberId);
    await app.answerAllRequests('stored');
    const items = await app.queue.load(memberId);
    expect(items.filter(({ state }) => state !== 'failed')).toEqual([]);
    refusedItems.push(...items.map(({ summary }) => `${memberId}: ${summary}`));
  }
  return [...app.serverRecords.map(describeItem), ...refusedItems].sort();
}

function describeItem({ memberId, notes }: { memberId: string; notes: string }): string {
  return `${memberId}: ${notes}`;
}

test('no sequence of failures loses, duplicates or misattributes an item', async () => {
  jest.useFakeTimers();
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      await AsyncStorage.clear();
      const app = new QueueHarness();
      const model: Model = new Map();
      app.signIn('diego');

      for (const [index, step] of steps.entries()) await runStep(app, model, step, index);

      expect(await collectFinalItems(app)).toEqual([...model.values()].map(describeItem).sort());
    }),
    { seed: 5, numRuns: 150 },
  );
});
