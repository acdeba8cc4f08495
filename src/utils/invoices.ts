import dayjs from 'dayjs';
import { t } from 'i18next';

import type { Schemas } from '../api/types';
import { formatDay } from './dateFormats';

type Invoice = Schemas['Invoice'];

export function isAwaitingPayment({ status }: Invoice): boolean {
  return status === 'issued' || status === 'overdue';
}

/** The date that matters in the invoice's status. */
export function describeInvoiceTiming(invoice: Invoice, today: string): string | undefined {
  if (invoice.status === 'cancelled') return undefined;
  if (invoice.paid_on)
    return t('invoices.timing.paid', { date: formatDay(invoice.paid_on, today) });
  if (invoice.status === 'overdue') {
    return t('invoices.timing.overdue', { count: dayjs(today).diff(invoice.due_on, 'day') });
  }
  if (invoice.due_on === today) return t('invoices.timing.dueToday');
  return t('invoices.timing.due', { date: formatDay(invoice.due_on, today) });
}
