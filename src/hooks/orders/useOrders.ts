import type { QueryParams, Schemas } from '../../api/types';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/useApiQuery';
import { useClientId } from '../api/useClientId';
import { usePagedQuery } from '../api/usePagedQuery';
import { useRole } from '../session/useMe';

type OrderValues = Schemas['OrderCreateRequest'] & { move_future_shifts: boolean };

const ENTITIES = ['service_order', 'location'] as const;

export function useOrders(query: QueryParams<'get', '/service-orders'>) {
  // A provider's open orders then share the cache entry of useOrderOptions, which Home fills.
  const loadAll = !useRole().isManager && query?.open;
  return usePagedQuery('/service-orders', {
    query,
    entities: ENTITIES,
    keepPrevious: true,
    loadAll,
  });
}

export function useOrderSummary() {
  return useApiQuery('/service-orders/summary', { entities: ['service_order'] });
}

export function useOrder(id: string | undefined) {
  return useApiQuery('/service-orders/{id}', {
    id,
    enabled: id !== undefined,
    entities: ENTITIES,
    listPath: '/service-orders',
  });
}

export function useOrderActivity(id: string) {
  return useApiQuery('/service-orders/{id}/activity', {
    id,
    entities: [
      'service_order',
      'order_comment',
      'shift',
      'time_entry',
      'stock_movement',
      'stock_request',
    ],
  });
}

/** Edits the order `id`, converts the customer request `requestId`, or creates an order. */
export function useSaveOrder({ id, requestId }: { id?: string; requestId?: string }) {
  const clientId = useClientId();
  return useApiMutation(
    ['service_order', 'customer_request', 'shift'],
    (api, { move_future_shifts, ...values }: OrderValues) => {
      if (id)
        return api.patch('/service-orders/{id}', { id, body: { ...values, move_future_shifts } });
      const body = { ...values, client_id: clientId };
      return requestId
        ? api.post('/customer-requests/{id}/convert', { id: requestId, body })
        : api.post('/service-orders', { body });
    },
  );
}

export function useCancelOrder(id: string) {
  return useApiMutation(['service_order', 'shift'], (api, removeFutureShifts: boolean) =>
    api.post('/service-orders/{id}/cancel', {
      id,
      body: { remove_future_shifts: removeFutureShifts },
    }),
  );
}

export function useReopenOrder(id: string) {
  return useApiMutation(['service_order'], (api) =>
    api.post('/service-orders/{id}/reopen', { id }),
  );
}

export function useUndoOrderStart(id: string) {
  return useApiMutation(['service_order'], (api) =>
    api.post('/service-orders/{id}/undo-start', { id }),
  );
}

export function useUpdateComment(id: string) {
  return useApiMutation(['order_comment'], (api, text: string) =>
    api.patch('/order-comments/{id}', { id, body: { text } }),
  );
}

export function useRemoveComment(id: string) {
  return useApiMutation(['order_comment'], (api) => api.delete('/order-comments/{id}', { id }));
}
