import Big from 'big.js';
import { t } from 'i18next';

import type { Schemas } from '../api/types';
import type { TransactionFilters } from '../navigation/types';
import { formatCurrency } from './numbers';
import { joinDetails } from './text';

type Transaction = Schemas['Transaction'];

export function describeTransaction(transaction: Transaction): { title: string; subtitle: string } {
  const { invoice_number, payee_name, description, category, customer } = transaction;
  if (invoice_number) {
    return { title: t('invoices.name', { number: invoice_number }), subtitle: customer ?? '' };
  }
  if (payee_name) {
    return { title: t('finance.payoutTo', { name: payee_name }), subtitle: t('finance.labor') };
  }
  return {
    title: description || category,
    subtitle: joinDetails(description && category, customer),
  };
}

export function formatSignedAmount({ type, amount }: Transaction): string {
  return type === 'in' ? `+\u00A0${formatCurrency(amount)}` : formatCurrency(Big(amount).neg());
}

export function describePaymentStatus({ type, paid, date }: Transaction, today: string) {
  if (paid) return { label: t(`finance.status.paid.${type}`), tone: 'success' } as const;
  if (date < today) return { label: t('finance.status.late'), tone: 'danger' } as const;
  return { label: t(`finance.status.unpaid.${type}`), tone: 'warning' } as const;
}

export function hasFilters(filters: TransactionFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}
