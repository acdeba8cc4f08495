import type { QueryParams, Schemas } from '../../api/types';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/useApiQuery';
import { useClientId } from '../api/useClientId';
import { usePagedQuery } from '../api/usePagedQuery';

const ENTITIES = ['customer_request'] as const;

export function useCustomerRequests(query: QueryParams<'get', '/customer-requests'>) {
  return usePagedQuery('/customer-requests', { query, entities: ENTITIES, keepPrevious: true });
}

export function useCustomerRequestSummary() {
  return useApiQuery('/customer-requests/summary', { entities: ENTITIES });
}

export function useCustomerRequest(id: string) {
  return useApiQuery('/customer-requests/{id}', {
    id,
    entities: ENTITIES,
    listPath: '/customer-requests',
  });
}

/** Creates a request, or edits the one with `id`. */
export function useSaveCustomerRequest(id: string | undefined) {
  const clientId = useClientId();
  return useApiMutation(ENTITIES, (api, body: Schemas['CustomerRequestCreateRequest']) =>
    id
      ? api.patch('/customer-requests/{id}', { id, body })
      : api.post('/customer-requests', { body: { ...body, client_id: clientId } }),
  );
}

export function useCloseCustomerRequest(id: string) {
  return useApiMutation(ENTITIES, (api, reason: string) =>
    api.post('/customer-requests/{id}/close', { id, body: { reason } }),
  );
}

export function useReopenCustomerRequest(id: string) {
  return useApiMutation(ENTITIES, (api) => api.post('/customer-requests/{id}/reopen', { id }));
}
