import type { Schemas } from '../../api/types';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';

export function useDeletionRequests() {
  return usePagedQuery('/deletion-requests', { entities: ['deletion_request'] });
}

export function useOwnDeletionState() {
  // Naming another admin changes `only_admin_of`.
  return useApiQuery('/me/deletion-request', { entities: ['deletion_request', 'member'] });
}

export function useRequestDeletion() {
  return useApiMutation(
    ['deletion_request'],
    (api, body: Schemas['DeletionRequestCreateRequest']) =>
      api.post('/me/deletion-request', { body }),
  );
}

export function useWithdrawDeletionRequest() {
  return useApiMutation(['deletion_request'], (api) => api.post('/me/deletion-request/withdraw'));
}

export function useAnonymizeMember(id: string) {
  return useApiMutation(
    ['deletion_request', 'member', 'shift', 'time_entry'],
    (api, body: Schemas['PasswordConfirmationRequest']) =>
      api.post('/members/{id}/anonymize', { id, body }),
  );
}
