import type { QueryParams, Schemas } from '../../api/types';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';

type ShiftQuery = QueryParams<'get', '/shifts'>;

// A shift embeds its location, order and technician, and is restated in the tenant's zone.
export const SHIFT_ENTITIES = ['shift', 'location', 'service_order', 'member', 'tenant'] as const;

/** Every shift that matches `query`, which must bound the result. */
export function useShifts(query: ShiftQuery, enabled = true) {
  return usePagedQuery('/shifts', { query, entities: SHIFT_ENTITIES, loadAll: true, enabled });
}

export function useShiftPages(query: ShiftQuery) {
  return usePagedQuery('/shifts', { query, entities: SHIFT_ENTITIES });
}

export function useShift(id: string) {
  return useApiQuery('/shifts/{id}', { id, entities: SHIFT_ENTITIES, listPath: '/shifts' });
}

export function useCancelFutureShifts() {
  return useApiMutation(['shift'], (api, body: Schemas['FutureShiftsRequest']) =>
    api.post('/shifts/cancel-future', { body }),
  );
}
