import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { useInvoiceTotals } from '../../hooks/invoices/useInvoices';
import { formatCurrency } from '../../utils/numbers';
import { CardFallback } from '../feedback/CardFallback';
import { SummaryCard } from '../finance/SummaryCard';

export function InvoiceTotals() {
  const { t } = useTranslation();
  const query = useInvoiceTotals();
  const totals = query.data;
  if (!totals) return <CardFallback title={t('invoices.totals.receivable')} query={query} />;
  return (
    <SummaryCard
      headline={{
        label: t('invoices.totals.receivable'),
        value: formatCurrency(totals.receivable_amount),
      }}
      figures={[
        {
          label: t('invoices.totals.notDue', {
            total: totals.receivable_count - totals.overdue_count,
          }),
          value: formatCurrency(Big(totals.receivable_amount).minus(totals.overdue_amount)),
        },
        {
          label: t('invoices.totals.overdue', { total: totals.overdue_count }),
          value: formatCurrency(totals.overdue_amount),
          color: totals.overdue_count > 0 ? 'danger' : undefined,
        },
      ]}
    />
  );
}
