import type { Schemas } from '../../api/types';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/useApiQuery';

export function useSettlement() {
  return useApiQuery('/settlement', { entities: ['finance_settings'] });
}

export function useSaveSettlement() {
  return useApiMutation(
    ['finance_settings', 'time_entry'],
    (api, body: Schemas['SettlementUpdateRequest']) => api.put('/settlement', { body }),
  );
}
