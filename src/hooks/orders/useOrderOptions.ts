import { usePagedQuery } from '../api/usePagedQuery';

/** Every open order that the caller may see, for pickers and for use offline. */
export function useOrderOptions(enabled = true) {
  return usePagedQuery('/service-orders', {
    query: { open: true },
    entities: ['service_order', 'location'],
    loadAll: true,
    enabled,
  });
}
