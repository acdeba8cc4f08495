import { focusManager, type QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '../api/client';
import { readEventStream } from '../api/eventStream';
import { readsAnyEntity } from '../api/queryClient';
import type { LiveEvent } from '../api/types';
import { selectIsOnline } from '../state/connectionSlice';
import type { AppStore } from '../state/store';
import { getBackoffDelay } from './backoff';
import { createQueryRefresher } from './queryRefresher';

const POLL_INTERVAL_MS = 10_000;

type Listener = (event: LiveEvent) => void;
type Dependencies = {
  store: AppStore;
  api: ApiClient;
  queryClient: QueryClient;
  /** Called each time the stream ends or fails to open. */
  onStreamLost: () => void;
};

/** Reads the event stream until `signal` aborts. It reconnects, and polls while disconnected. */
function maintainStream(
  { api, onStreamLost }: Dependencies,
  signal: AbortSignal,
  { onEvent, refreshAll }: { onEvent: Listener; refreshAll: () => void },
): void {
  let failureCount = 0;
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function stopPolling(): void {
    clearInterval(pollTimer);
    pollTimer = undefined;
  }

  function handleOpen(): void {
    failureCount = 0;
    stopPolling();
    refreshAll();
  }

  async function connectStream(): Promise<void> {
    const request = api.describeRequest('/events');
    await Promise.allSettled([
      readEventStream({ ...request, signal, onOpen: handleOpen, onEvent }),
    ]);
    if (signal.aborted) return;
    onStreamLost();
    // The refetch also discovers a revoked session or a changed role.
    if (pollTimer === undefined) refreshAll();
    pollTimer ??= setInterval(refreshAll, POLL_INTERVAL_MS);
    reconnectTimer = setTimeout(() => void connectStream(), getBackoffDelay(failureCount));
    failureCount += 1;
  }

  signal.addEventListener('abort', () => {
    stopPolling();
    clearTimeout(reconnectTimer);
  });
  void connectStream();
}

/**
 * Keeps the queries current while a member is signed in, online and in the foreground.
 * Returns the function that subscribes to the events.
 */
export function startLiveUpdates(dependencies: Dependencies): (listener: Listener) => () => void {
  const { store, queryClient } = dependencies;
  const refreshQueries = createQueryRefresher(queryClient);
  const listeners = new Set<Listener>();
  let activeToken: string | null = null;
  let controller: AbortController | undefined;

  function handleEvent(event: LiveEvent): void {
    refreshQueries((query) => readsAnyEntity(query, [event.type]));
    listeners.forEach((listener) => listener(event));
  }

  function updateConnection(): void {
    const state = store.getState();
    const token = focusManager.isFocused() && selectIsOnline(state) ? state.session.token : null;
    if (token === activeToken) return;
    activeToken = token;
    controller?.abort();
    if (token === null) return;
    controller = new AbortController();
    maintainStream(dependencies, controller.signal, {
      onEvent: handleEvent,
      refreshAll: () => refreshQueries(),
    });
  }

  store.subscribe(updateConnection);
  focusManager.subscribe(updateConnection);
  updateConnection();
  return (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
}
