import type { QueryParams, Schemas } from '../../api/types';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/useApiQuery';
import { useClientId } from '../api/useClientId';
import { usePagedQuery } from '../api/usePagedQuery';

// A payout takes time entries and owns a ledger transaction.
const WRITTEN_ENTITIES = ['payout', 'time_entry', 'transaction'] as const;

export function usePayouts(query: QueryParams<'get', '/payouts'>) {
  return usePagedQuery('/payouts', { query, entities: ['payout'] });
}

export function usePayout(id: string) {
  return useApiQuery('/payouts/{id}', { id, entities: ['payout'], listPath: '/payouts' });
}

export function useStatementEntries(id: string) {
  return usePagedQuery('/payouts/{id}/entries', { id, entities: ['payout'] });
}

export function useOwedWork(query?: QueryParams<'get', '/payouts/owed'>) {
  return useApiQuery('/payouts/owed', {
    query,
    entities: ['payout', 'time_entry', 'member'],
    keepPrevious: true,
  });
}

export function useCreatePayout() {
  const clientId = useClientId();
  return useApiMutation(WRITTEN_ENTITIES, (api, body: Schemas['PayoutCreateRequest']) =>
    api.post('/payouts', { body: { ...body, client_id: clientId } }),
  );
}

export function useCreatePayoutBatch() {
  const clientId = useClientId();
  return useApiMutation(WRITTEN_ENTITIES, (api, body: Schemas['PayoutBatchCreateRequest']) =>
    api.post('/payouts/batch', { body: { ...body, client_id: clientId } }),
  );
}

export function useAdjustPayout(id: string) {
  return useApiMutation(WRITTEN_ENTITIES, (api, body: Schemas['PayoutAdjustRequest']) =>
    api.post('/payouts/{id}/adjust', { id, body }),
  );
}

export function usePayPayout(id: string) {
  return useApiMutation(WRITTEN_ENTITIES, (api, body: Schemas['PayoutPayRequest']) =>
    api.post('/payouts/{id}/pay', { id, body }),
  );
}

export function useRevertPayout(id: string) {
  return useApiMutation(WRITTEN_ENTITIES, (api, verb: 'undo-payment' | 'cancel') =>
    api.post(`/payouts/{id}/${verb}`, { id }),
  );
}
