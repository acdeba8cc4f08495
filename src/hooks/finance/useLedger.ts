import type { Schemas } from '../../api/types';
import type { TransactionFilters } from '../../navigation/types';
import type { Period } from '../../utils/dates';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/useApiQuery';
import { useClientId } from '../api/useClientId';
import { usePagedQuery } from '../api/usePagedQuery';

// Invoices and payouts write to the ledger, and a row shows its customer or its payee.
const ENTITIES = ['transaction', 'invoice', 'payout', 'contract', 'member'] as const;

export function useTransactions(query: TransactionFilters) {
  return usePagedQuery('/transactions', { query, entities: ENTITIES });
}

export function useTransactionTotals(query: TransactionFilters) {
  return useApiQuery('/transactions/totals', { query, entities: ENTITIES });
}

export function useTransaction(id: string) {
  return useApiQuery('/transactions/{id}', { id, entities: ENTITIES, listPath: '/transactions' });
}

/** The names already used for `type`, or for both types, the most used first. */
export function useCategoryNames(type: Schemas['TransactionType'] | undefined): string[] {
  const { data } = useApiQuery('/transactions/categories', { entities: ENTITIES });
  const categories = data?.categories.filter((category) => !type || category.type === type);
  return [...new Set(categories?.map(({ name }) => name))];
}

export function useBalanceHistory(period: Period) {
  return useApiQuery('/finance/balance', {
    query: period,
    entities: [...ENTITIES, 'finance_settings'],
  });
}

/** Creates a transaction, or edits the one with `id`. */
export function useSaveTransaction(id: string | undefined) {
  const clientId = useClientId();
  return useApiMutation(['transaction'], (api, body: Schemas['TransactionCreateRequest']) =>
    id
      ? api.patch('/transactions/{id}', { id, body })
      : api.post('/transactions', { body: { ...body, client_id: clientId } }),
  );
}

export function usePayTransaction(id: string) {
  return useApiMutation(['transaction'], (api) => api.post('/transactions/{id}/pay', { id }));
}

export function useDeleteTransaction(id: string) {
  return useApiMutation(['transaction'], (api) => api.delete('/transactions/{id}', { id }));
}

export function useFinanceSettings() {
  return useApiQuery('/finance/settings', { entities: ['finance_settings'] });
}

export function useSaveFinanceSettings() {
  return useApiMutation(
    ['finance_settings'],
    (api, body: Schemas['PatchedFinanceSettingsUpdateRequest']) =>
      api.patch('/finance/settings', { body }),
  );
}
