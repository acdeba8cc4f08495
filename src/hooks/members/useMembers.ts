import type { QueryParams, Schemas } from '../../api/types';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/useApiQuery';
import { useClientId } from '../api/useClientId';
import { usePagedQuery } from '../api/usePagedQuery';

const ENTITIES = ['member', 'member_rate'] as const;

export function useMember(id: string) {
  return useApiQuery('/members/{id}', { id, entities: ENTITIES, listPath: '/members' });
}

export function useInviteMember() {
  const clientId = useClientId();
  return useApiMutation(ENTITIES, (api, body: Schemas['MemberCreateRequest']) =>
    api.post('/members', { body: { ...body, client_id: clientId } }),
  );
}

export function useUpdateMember() {
  // New rates re-price pending entries.
  return useApiMutation(
    [...ENTITIES, 'time_entry'],
    (api, { id, ...body }: { id: string } & Schemas['PatchedMemberUpdateRequest']) =>
      api.patch('/members/{id}', { id, body }),
  );
}

export function useChangeInvitation(id: string) {
  return useApiMutation(['member'], (api, verb: 'resend' | 'revoke') =>
    api.post(`/members/{id}/${verb}-invitation`, { id }),
  );
}

export function useMemberRates(id: string) {
  return usePagedQuery('/members/{id}/rates', { id, entities: ['member_rate'], loadAll: true });
}

export function useRatePreview(
  id: string,
  query: QueryParams<'get', '/members/{id}/rate-preview'> | undefined,
) {
  return useApiQuery('/members/{id}/rate-preview', {
    id,
    query,
    entities: ['member_rate', 'time_entry'],
    enabled: query !== undefined,
  });
}

export function useMemberHistory(id: string) {
  return useApiQuery('/members/{id}/history', { id, entities: ['time_entry'] });
}

export function useDeactivationPreview(id: string) {
  return useApiQuery('/members/{id}/deactivation-preview', {
    id,
    entities: ['shift', 'service_order', 'time_entry', 'payout'],
  });
}
