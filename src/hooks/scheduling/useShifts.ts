import type { QueryParams, Schemas } from '../../api/types';
import { addDays, type Period } from '../../utils/dates';
import { isShiftInPeriod } from '../../utils/shifts';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/useApiQuery';
import { useClientId } from '../api/useClientId';
import { usePagedQuery } from '../api/usePagedQuery';
import { useToday } from '../session/useMe';

type ShiftQuery = QueryParams<'get', '/shifts'>;

const AROUND_TODAY_DAYS = 14;

// A shift embeds its location, order and technician, and is restated in the tenant's zone.
const SHIFT_ENTITIES = ['shift', 'location', 'service_order', 'member', 'tenant'] as const;

/** Every shift that matches `query`, which must bound the result. */
export function useShifts(query: ShiftQuery, enabled = true) {
  return usePagedQuery('/shifts', { query, entities: SHIFT_ENTITIES, loadAll: true, enabled });
}

/** The shifts within 14 days of today. Its key holds no date, so it opens offline on a later day. */
export function useShiftsAroundToday() {
  return useShifts({ around_today: true });
}

/** Shares the cache of `useShiftsAroundToday` when that covers `period`. */
export function useShiftsInPeriod(period: Period) {
  const today = useToday();
  const isAroundToday =
    period.date_from >= addDays(today, -AROUND_TODAY_DAYS) &&
    period.date_to <= addDays(today, AROUND_TODAY_DAYS);
  const query = useShifts(isAroundToday ? { around_today: true } : period);
  return { query, shifts: query.data?.filter((shift) => isShiftInPeriod(shift, period)) };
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

export function useShiftTotals(query: QueryParams<'get', '/shifts/totals'>) {
  return useApiQuery('/shifts/totals', { query, entities: ['shift', 'tenant'] });
}

export function useAvailability(query: QueryParams<'get', '/shifts/availability'>) {
  return useApiQuery('/shifts/availability', { query, entities: ['shift', 'member'] });
}

/** The dates of a series and their conflicts. Pass undefined until the series is complete. */
export function useOccurrences(query: QueryParams<'get', '/shifts/occurrences'> | undefined) {
  return useApiQuery('/shifts/occurrences', { query, entities: ['shift'], enabled: !!query });
}

// A shift can schedule its order, and add or remove one of the order's technicians.
const BOOKING_ENTITIES = ['shift', 'service_order'] as const;

export function useCreateShift() {
  const clientId = useClientId();
  return useApiMutation(BOOKING_ENTITIES, (api, body: Schemas['ShiftCreateRequest']) =>
    api.post('/shifts', { body: { ...body, client_id: clientId } }),
  );
}

export function useUpdateShift() {
  return useApiMutation(
    BOOKING_ENTITIES,
    (api, { id, ...body }: { id: string } & Schemas['PatchedShiftUpdateRequest']) =>
      api.patch('/shifts/{id}', { id, body }),
  );
}

export function useDeleteShift(id: string) {
  return useApiMutation(BOOKING_ENTITIES, (api, scope: Schemas['ShiftScope']) =>
    api.delete('/shifts/{id}', { id, query: { scope } }),
  );
}
