import { focusManager, QueryClient, QueryObserver } from '@tanstack/react-query';
import { fetch } from 'expo/fetch';

import { createApiClient } from '../../src/api/client';
import type { Entity, Me } from '../../src/api/types';
import { startLiveUpdates } from '../../src/offline/liveUpdates';
import type { Services } from '../../src/services/types';
import { endSession } from '../../src/state/sessionSlice';
import { createStore, type AppStore } from '../../src/state/store';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const HEARTBEAT = ': heartbeat\n\n';

type FakeStream = { signal: AbortSignal; send: (text: string) => void; close: () => void };

let streams: FakeStream[];
let store: AppStore;
let queryFn: jest.Mock;

const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);
const buildFrame = (type: Entity) => `data: ${JSON.stringify({ type, ids: [] })}\n\n`;

function acceptStream(_url: unknown, { signal }: { signal: AbortSignal }) {
  const body = new ReadableStream({
    start: (controller) => {
      signal.addEventListener('abort', () => controller.error(new Error('Aborted.')));
      const send = (text: string) => controller.enqueue(new TextEncoder().encode(text));
      streams.push({ signal, send, close: () => controller.close() });
    },
  });
  return Promise.resolve({ ok: true, body });
}

/** Mounts one query of time entries, and opens the stream. */
beforeEach(async () => {
  jest.useFakeTimers();
  focusManager.setFocused(true);
  streams = [];
  (fetch as jest.Mock).mockReset().mockImplementation(acceptStream);
  store = createStore({ session: { token: 'token', me: { tenant: {} } as Me, ended: null } });
  const queryClient = new QueryClient();
  const services = { apiUrl: 'https://api.example.com' } as Services;
  const api = createApiClient({ services, store, queryClient });
  queryFn = jest.fn(async () => 'entries');
  const meta = { entities: ['time_entry'] } as const;
  new QueryObserver(queryClient, { queryKey: ['entries'], queryFn, meta }).subscribe(() => {});
  startLiveUpdates({ store, api, queryClient, onStreamLost: () => {} });
  streams[0]!.send(HEARTBEAT);
  await advanceTime(1_000);
  queryFn.mockClear();
});

afterEach(() => store.dispatch(endSession('signed_out')));

async function blockStream(): Promise<void> {
  (fetch as jest.Mock).mockResolvedValue({ ok: false, status: 502 });
  streams[0]!.close();
  await advanceTime(1_000);
  queryFn.mockClear();
}

test('a burst of events refetches a query once', async () => {
  streams[0]!.send(buildFrame('time_entry').repeat(50));
  await advanceTime(1_000);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('heartbeats and events of other entities refetch nothing', async () => {
  streams[0]!.send(HEARTBEAT + buildFrame('invoice'));
  await advanceTime(30_000);

  expect(queryFn).not.toHaveBeenCalled();
});

test('an event during a fetch refetches after that fetch has finished', async () => {
  queryFn.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 5_000, 'slow')));
  streams[0]!.send(buildFrame('time_entry'));
  await advanceTime(1_000);

  streams[0]!.send(buildFrame('time_entry'));
  await advanceTime(3_000);
  expect(queryFn).toHaveBeenCalledTimes(1);
  await advanceTime(3_000);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('a blocked stream is replaced by polling', async () => {
  await blockStream();

  await advanceTime(30_000);

  expect(queryFn).toHaveBeenCalledTimes(3);
});

test('reconnection attempts back off', async () => {
  await blockStream();

  await advanceTime(120_000);

  expect(jest.mocked(fetch).mock.calls.length).toBeLessThanOrEqual(10);
});

test('a reconnect refetches once and stops the polling', async () => {
  streams[0]!.close();
  await advanceTime(2_000);
  queryFn.mockClear();

  streams[1]!.send(HEARTBEAT);
  await advanceTime(30_000);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('a silent stream is replaced', async () => {
  await advanceTime(46_000);

  expect(streams.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test('the background has neither a stream nor polling', async () => {
  focusManager.setFocused(false);
  await advanceTime(60_000);

  expect([streams.map(({ signal }) => signal.aborted), queryFn.mock.calls]).toEqual([[true], []]);
});

test('signing out closes the stream', () => {
  store.dispatch(endSession('signed_out'));

  expect(streams[0]!.signal.aborted).toBe(true);
});
