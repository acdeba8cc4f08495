import type { QueryParams } from '../../api/types';
import type { TimeEntryFilters } from '../../navigation/types';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useRole } from '../session/useMe';

// Payouts and invoices settle entries, and a contract's budget decides a review flag.
const ENTITIES = ['time_entry', 'payout', 'invoice', 'contract'] as const;

export function useTimeEntries(query: TimeEntryFilters, enabled = true) {
  return usePagedQuery('/time-entries', { query, entities: ENTITIES, enabled });
}

export function useTimeEntrySummary(query: QueryParams<'get', '/time-entries/summary'>) {
  return useApiQuery('/time-entries/summary', { query, entities: ENTITIES });
}

export function useTimeEntry(id: string) {
  return useApiQuery('/time-entries/{id}', { id, entities: ENTITIES, listPath: '/time-entries' });
}

export function useTimeEntryHistory(id: string) {
  return usePagedQuery('/time-entries/{id}/history', {
    id,
    entities: ['time_entry'],
    loadAll: true,
  });
}

export function useWeekSheet(date: string) {
  return useApiQuery('/time-entries/week-sheet', {
    query: { date },
    entities: ['time_entry', 'shift', 'member'],
  });
}

export function useChangeEntryStatus(id: string) {
  return useApiMutation(['time_entry'], (api, verb: 'resubmit' | 'reopen') =>
    api.post(`/time-entries/{id}/${verb}`, { id }),
  );
}

export function useDeleteTimeEntry(id: string) {
  return useApiMutation(['time_entry'], (api) => api.delete('/time-entries/{id}', { id }));
}

/** Keeps a provider's latest entries cached, so that the Hours tab opens offline. */
export function useOwnEntriesPrefetch(): void {
  useTimeEntries({}, !useRole().isManager);
}
