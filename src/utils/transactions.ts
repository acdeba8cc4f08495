import Big from 'big.js';
import { t } from 'i18next';

import type { Schemas } from '../api/types';
import type { TransactionFilters } from '../navigation/types';
import { addDays, type Period } from './dates';
import { formatCurrency } from './numbers';
import { joinDetails } from './text';

type Transaction = Schemas['Transaction'];

export const TRANSACTION_TYPES = ['in', 'out'] as const;

export function describeTransaction(transaction: Transaction): { title: string; subtitle: string } {
  const { invoice_number, payee_name, description, category, customer } = transaction;
  if (invoice_number) {
    return { title: t('invoices.name', { number: invoice_number }), subtitle: customer ?? '' };
  }
  if (payee_name) {
    return { title: payee_name, subtitle: joinDetails(t('finance.payout'), category) };
  }
  return {
    title: description || category,
    subtitle: joinDetails(description && category, customer),
  };
}

export function formatSignedAmount({ type, amount }: Transaction): string {
  return type === 'in' ? `+\u00A0${formatCurrency(amount)}` : formatCurrency(Big(amount).neg());
}

/** Undefined when `amount` is zero. */
export function describeUnpaidAmount(
  type: Transaction['type'],
  amount: string,
): string | undefined {
  if (Big(amount).eq(0)) return undefined;
  return t(`finance.totals.unpaid.${type}`, { amount: formatCurrency(amount) });
}

/** A payout has no due date, so its transaction is never late. */
export function describePaymentStatus({ type, paid, date, payout_id }: Transaction, today: string) {
  if (paid) return { label: t(`finance.status.paid.${type}`), tone: 'success' } as const;
  if (date < today && !payout_id)
    return { label: t('finance.status.late'), tone: 'danger' } as const;
  return { label: t(`finance.status.unpaid.${type}`), tone: 'warning' } as const;
}

export function hasTransactions(totals: Schemas['TransactionTotals']): boolean {
  return Object.values(totals).some((amount) => !Big(amount).eq(0));
}

export function hasFilters(filters: TransactionFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}

type LedgerQuery = { filters: TransactionFilters; upcomingPeriod?: Period };

/**
 * The ledger's rows for `month`. Unpaid ones include earlier months, as the forecast does.
 * Without a filter, the days after `today` are split off into `upcomingPeriod`.
 */
export function buildLedgerQuery(
  filters: TransactionFilters,
  month: Period,
  today: string,
): LedgerQuery {
  const { date_from, date_to } = month;
  if (filters.paid === false) return { filters: { ...filters, date_to } };
  const isInProgress = date_from <= today && today < date_to;
  if (hasFilters(filters) || !isInProgress) return { filters: { ...filters, ...month } };
  return {
    filters: { date_from, date_to: today },
    upcomingPeriod: { date_from: addDays(today, 1), date_to },
  };
}
