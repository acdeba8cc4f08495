import type { QueryParams, Schemas } from '../../api/types';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/useApiQuery';
import { useClientId } from '../api/useClientId';
import { usePagedQuery } from '../api/usePagedQuery';

const ENTITIES = ['location'] as const;

export function useLocations(query: QueryParams<'get', '/locations'>) {
  return usePagedQuery('/locations', { query, entities: ENTITIES, keepPrevious: true });
}

/** Every location that the caller may see, for pickers and filters. */
export function useLocationOptions() {
  return usePagedQuery('/locations', { entities: ENTITIES, loadAll: true });
}

export function useLocation(id: string) {
  return useApiQuery('/locations/{id}', { id, entities: ENTITIES, listPath: '/locations' });
}

/** Creates a location, or edits the one with `id`. */
export function useSaveLocation(id: string | undefined) {
  const clientId = useClientId();
  return useApiMutation(ENTITIES, (api, body: Schemas['LocationCreateRequest']) =>
    id
      ? api.patch('/locations/{id}', { id, body })
      : api.post('/locations', { body: { ...body, client_id: clientId } }),
  );
}

export function useArchiveLocation(id: string) {
  return useApiMutation(ENTITIES, (api, verb: 'archive' | 'restore') =>
    api.post(`/locations/{id}/${verb}`, { id }),
  );
}
