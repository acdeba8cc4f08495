import type { QueryParams, Schemas } from '../../api/types';
import { useApiMutation } from '../api/useApiMutation';
import { useClientId } from '../api/useClientId';
import { usePagedQuery } from '../api/usePagedQuery';

export function useStockRequests(query: QueryParams<'get', '/stock-requests'>) {
  // Each request shows its item's quantity on hand.
  return usePagedQuery('/stock-requests', { query, entities: ['stock_request', 'stock_item'] });
}

export function useCreateStockRequest() {
  const clientId = useClientId();
  return useApiMutation(['stock_request'], (api, body: Schemas['StockRequestCreateRequest']) =>
    api.post('/stock-requests', { body: { ...body, client_id: clientId } }),
  );
}

export function useApproveStockRequest(id: string) {
  return useApiMutation(['stock_request', 'stock_item', 'stock_movement'], (api) =>
    api.post('/stock-requests/{id}/approve', { id }),
  );
}

export function useDeclineStockRequest(id: string) {
  return useApiMutation(['stock_request'], (api, reason: string) =>
    api.post('/stock-requests/{id}/decline', { id, body: { reason } }),
  );
}

export function useCancelStockRequest(id: string) {
  return useApiMutation(['stock_request'], (api) =>
    api.post('/stock-requests/{id}/cancel', { id }),
  );
}
