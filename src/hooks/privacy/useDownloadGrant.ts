import type { Schemas } from '../../api/types';
import { useApiMutation } from '../api/useApiMutation';

export function useCreateDownloadGrant() {
  return useApiMutation([], (api, body: Schemas['PasswordConfirmationRequest']) =>
    api.post('/me/data/grant', { body }),
  );
}
