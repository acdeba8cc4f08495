import type { QueryParams, Schemas } from '../../api/types';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/useApiQuery';
import { useClientId } from '../api/useClientId';
import { usePagedQuery } from '../api/usePagedQuery';

// Approving an entry changes its contract's totals.
const ENTITIES = ['contract', 'time_entry'] as const;

export function useContracts(query: QueryParams<'get', '/contracts'>) {
  return usePagedQuery('/contracts', { query, entities: ENTITIES, keepPrevious: true });
}

export function useOpenContracts() {
  return usePagedQuery('/contracts', {
    query: { status: 'open' },
    entities: ENTITIES,
    loadAll: true,
  });
}

/** Every contract that the caller may see, for pickers and filters. */
export function useContractOptions() {
  return usePagedQuery('/contracts', { entities: ['contract'], loadAll: true });
}

export function useContract(id: string) {
  return useApiQuery('/contracts/{id}', { id, entities: ENTITIES, listPath: '/contracts' });
}

/** Creates a contract, or edits the one with `id`. */
export function useSaveContract(id: string | undefined) {
  const clientId = useClientId();
  // A new piece rate re-prices pending entries.
  return useApiMutation(ENTITIES, (api, body: Schemas['ContractCreateRequest']) =>
    id
      ? api.patch('/contracts/{id}', { id, body })
      : api.post('/contracts', { body: { ...body, client_id: clientId } }),
  );
}

export function useChangeContractStatus(id: string) {
  return useApiMutation(['contract'], (api, verb: 'close' | 'reopen') =>
    api.post(`/contracts/{id}/${verb}`, { id }),
  );
}
