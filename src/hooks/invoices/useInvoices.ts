import type { QueryParams, Schemas } from '../../api/types';
import type { Period } from '../../utils/dates';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/useApiQuery';
import { useClientId } from '../api/useClientId';
import { usePagedQuery } from '../api/usePagedQuery';

const READ_ENTITIES = ['invoice', 'contract'] as const;
// An invoice holds time entries, and its payment is a transaction.
const WRITTEN_ENTITIES = ['invoice', 'time_entry', 'transaction'] as const;

export function useInvoices(query: QueryParams<'get', '/invoices'>) {
  return usePagedQuery('/invoices', { query, entities: READ_ENTITIES });
}

export function useInvoiceTotals() {
  return useApiQuery('/invoices/totals', { entities: ['invoice'] });
}

export function useInvoice(id: string) {
  return useApiQuery('/invoices/{id}', { id, entities: READ_ENTITIES, listPath: '/invoices' });
}

export function useInvoicePix(id: string) {
  return useApiQuery('/invoices/{id}/pix', {
    id,
    entities: ['invoice', 'finance_settings', 'tenant'],
  });
}

export function useContractFinance(contractId: string | null) {
  return useApiQuery('/contracts/{id}/finance', {
    id: contractId ?? undefined,
    enabled: contractId !== null,
    entities: ['contract', ...WRITTEN_ENTITIES],
  });
}

/** Without `chosenPeriod`, the period spans all of the contract's unbilled work. */
export function useBillableWork(contractId: string | null, chosenPeriod: Period | null) {
  const financeQuery = useContractFinance(contractId);
  const { unbilled_from, unbilled_to } = financeQuery.data ?? {};
  const unbilledPeriod =
    unbilled_from && unbilled_to ? { date_from: unbilled_from, date_to: unbilled_to } : null;
  const period = chosenPeriod ?? unbilledPeriod;
  const workQuery = useApiQuery('/contracts/{id}/billable-work', {
    id: contractId ?? undefined,
    query: period ?? undefined,
    enabled: contractId !== null && period !== null,
    entities: ['contract', 'invoice', 'time_entry'],
  });
  return { period, work: workQuery.data, query: period ? workQuery : financeQuery };
}

/** Creates a draft, or edits the one with `id`. */
export function useSaveInvoice(id: string | undefined) {
  const clientId = useClientId();
  return useApiMutation(['invoice'], (api, body: Schemas['InvoiceCreateRequest']) =>
    id
      ? api.patch('/invoices/{id}', { id, body })
      : api.post('/invoices', { body: { ...body, client_id: clientId } }),
  );
}

export function useBillWork() {
  const clientId = useClientId();
  return useApiMutation(WRITTEN_ENTITIES, (api, body: Schemas['InvoiceFromWorkRequest']) =>
    api.post('/invoices/from-work', { body: { ...body, client_id: clientId } }),
  );
}

export function useChangeInvoiceStatus(id: string) {
  return useApiMutation(WRITTEN_ENTITIES, (api, verb: 'issue' | 'undo-payment' | 'cancel') =>
    api.post(`/invoices/{id}/${verb}`, { id }),
  );
}

export function usePayInvoice(id: string) {
  return useApiMutation(WRITTEN_ENTITIES, (api, body: Schemas['InvoicePaymentRequest']) =>
    api.post('/invoices/{id}/pay', { id, body }),
  );
}
