import { usePagedQuery } from '../api/usePagedQuery';

/** Every member that the caller may see, for pickers and filters. */
export function useMemberOptions(enabled = true) {
  return usePagedQuery('/members', { entities: ['member', 'member_rate'], loadAll: true, enabled });
}
