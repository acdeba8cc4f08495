import type { Schemas } from '../../api/types';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/useApiQuery';

export function usePixKey() {
  return useApiQuery('/me/pix-key', { entities: ['pix_key'] });
}

export function useSavePixKey() {
  return useApiMutation(['pix_key'], (api, body: Schemas['PixKeyUpdateRequest']) =>
    api.put('/me/pix-key', { body }),
  );
}

export function usePixPayment(payoutId: string) {
  return useApiQuery('/payouts/{id}/pix', { id: payoutId, entities: ['payout', 'pix_key'] });
}
