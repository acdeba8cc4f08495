import { QueryClient } from '@tanstack/react-query';
import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { createApiClient } from '../../src/api/client';
import type { Me } from '../../src/api/types';
import type { OfflineQueue } from '../../src/offline/OfflineQueue';
import type { QueueDraft } from '../../src/offline/queueItem';
import { startQueue } from '../../src/offline/startQueue';
import type { Services } from '../../src/services/types';
import { setNetworkConnected, setServerReachable } from '../../src/state/connectionSlice';
import { startSession } from '../../src/state/sessionSlice';
import { createStore, type AppStore } from '../../src/state/store';

const MAX_RETRY_DELAY_MS = 60_000;
const ERROR_CODES = {
  401: 'not_authenticated',
  403: 'no_membership',
  422: 'time_entry_overlap',
  429: 'throttled',
  500: 'server_error',
};

/** `lost_reply` stores the record and drops the connection; `timeout` stores nothing. */
export type Outcome = 'stored' | 'lost_reply' | 'timeout' | keyof typeof ERROR_CODES;
type Body = { client_id: string; notes: string };
type PendingRequest = {
  config: InternalAxiosRequestConfig;
  resolve: (response: AxiosResponse) => void;
  reject: (error: AxiosError) => void;
};

export function buildDraft(clientId: string, notes = clientId): QueueDraft<{ notes: string }> {
  return {
    clientId,
    kind: 'time_entry',
    path: '/time-entries',
    body: { notes },
    entities: ['time_entry'],
    summary: notes,
  };
}

/** The real store, API client, queue and storage, against a server that the test answers for. */
export class QueueHarness {
  readonly serverRecords: (Body & { memberId: string })[] = [];
  requestCount = 0;
  store!: AppStore;
  queue!: OfflineQueue;
  private pendingRequests: PendingRequest[] = [];

  constructor() {
    axios.defaults.adapter = (config) =>
      new Promise((resolve, reject) => {
        this.requestCount += 1;
        this.pendingRequests.push({ config, resolve, reject });
      });
    this.restart();
  }

  /** Drops everything but storage and the session, as a killed process does. */
  restart(): void {
    jest.clearAllTimers();
    this.pendingRequests = [];
    const { session, connection } = this.store?.getState() ?? {};
    const store = createStore({ session, connection });
    const queryClient = new QueryClient();
    const services = { apiUrl: 'https://api.example.com' } as Services;
    const api = createApiClient({ services, store, queryClient });
    this.store = store;
    this.queue = startQueue({ store, api, queryClient });
  }

  /** The token equals the member's id, from which the server attributes each record. */
  signIn(memberId: string): void {
    const me = { member_id: memberId, tenant: {} } as Me;
    this.store.dispatch(startSession({ token: memberId, me }));
  }

  setOnline(isOnline: boolean): void {
    this.store.dispatch(setNetworkConnected(isOnline));
    this.store.dispatch(setServerReachable(true));
  }

  /** Answers the oldest pending request. With none, it first waits for the queue's retry. */
  async answerRequest(chooseOutcome: Outcome | ((body: Body) => Outcome)): Promise<void> {
    await jest.advanceTimersByTimeAsync(0);
    if (this.pendingRequests.length === 0) await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
    const request = this.pendingRequests.shift();
    if (!request) return;
    const body: Body = JSON.parse(request.config.data);
    const memberId = String(request.config.headers.Authorization).replace('Bearer ', '');
    const isKnown = this.serverRecords.some(
      (record) => record.memberId === memberId && record.client_id === body.client_id,
    );
    const outcome = typeof chooseOutcome === 'function' ? chooseOutcome(body) : chooseOutcome;
    if (!isKnown && (outcome === 'stored' || outcome === 'lost_reply'))
      this.serverRecords.push({ ...body, memberId });
    // The API returns the stored record for a known client_id before it validates the body.
    settleRequest(request, isKnown && outcome === 422 ? 'stored' : outcome);
    await jest.advanceTimersByTimeAsync(0);
  }

  /** Goes online, and answers until the queue sends nothing more. */
  async answerAllRequests(chooseOutcome: Outcome | ((body: Body) => Outcome)): Promise<void> {
    this.setOnline(true);
    void this.queue.sync();
    do await this.answerRequest(chooseOutcome);
    while (this.pendingRequests.length > 0);
  }
}

function settleRequest({ config, resolve, reject }: PendingRequest, outcome: Outcome): void {
  const response = { config, headers: {}, statusText: '', status: 201, data: {} };
  if (outcome === 'stored') resolve(response);
  else if (outcome === 'timeout') reject(new AxiosError('Timeout', 'ETIMEDOUT'));
  else if (outcome === 'lost_reply') reject(new AxiosError('Network error', 'ERR_NETWORK'));
  else {
    const data = { code: ERROR_CODES[outcome], message: 'Refused.', fields: {} };
    reject(new AxiosError('', '', config, null, { ...response, status: outcome, data }));
  }
}
