import type { QueryParams, Schemas } from '../../api/types';
import type { Period } from '../../utils/dates';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/useApiQuery';
import { useClientId } from '../api/useClientId';
import { usePagedQuery } from '../api/usePagedQuery';

const ENTITIES = ['stock_item'] as const;

export function useStockItems(query: QueryParams<'get', '/stock-items'>) {
  return usePagedQuery('/stock-items', { query, entities: ENTITIES, keepPrevious: true });
}

/** Every item that is not archived, for pickers. */
export function useStockItemOptions() {
  const query = { archived: false };
  return usePagedQuery('/stock-items', { query, entities: ENTITIES, loadAll: true });
}

export function useStockSummary() {
  return useApiQuery('/stock-items/summary', { entities: ['stock_item', 'stock_request'] });
}

export function useStockItem(id: string | null) {
  return useApiQuery('/stock-items/{id}', {
    id: id ?? undefined,
    enabled: id !== null,
    entities: ENTITIES,
    listPath: '/stock-items',
  });
}

/** Creates an item, or edits the one with `id`. */
export function useSaveStockItem(id: string | undefined) {
  const clientId = useClientId();
  return useApiMutation(ENTITIES, (api, body: Schemas['StockItemCreateRequest']) =>
    id
      ? api.patch('/stock-items/{id}', { id, body })
      : api.post('/stock-items', { body: { ...body, client_id: clientId } }),
  );
}

export function useArchiveStockItem(id: string) {
  return useApiMutation(ENTITIES, (api, verb: 'archive' | 'restore') =>
    api.post(`/stock-items/{id}/${verb}`, { id }),
  );
}

export function useStockMovements(itemId: string, period: Period | null) {
  const query = { item_id: itemId, ...period };
  return usePagedQuery('/stock-movements', { query, entities: ['stock_movement'] });
}

export function useCreateStockMovement() {
  const clientId = useClientId();
  return useApiMutation(
    ['stock_item', 'stock_movement'],
    (api, body: Schemas['StockMovementCreateRequest']) =>
      api.post('/stock-movements', { body: { ...body, client_id: clientId } }),
  );
}
