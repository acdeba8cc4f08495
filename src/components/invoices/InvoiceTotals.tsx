import { useTranslation } from 'react-i18next';

import { useInvoiceTotals } from '../../hooks/finance/useInvoices';
import { formatCurrency } from '../../utils/numbers';
import { Row } from '../ui/Stack';
import { StatTile } from '../ui/StatTile';

export function InvoiceTotals() {
  const { t } = useTranslation();
  const totals = useInvoiceTotals().data;
  if (!totals) return null;
  return (
    <Row align="stretch">
      <StatTile
        value={formatCurrency(totals.receivable_amount)}
        label={t('invoices.totals.receivable', { total: totals.receivable_count })}
      />
      <StatTile
        value={formatCurrency(totals.overdue_amount)}
        valueColor={totals.overdue_count > 0 ? 'danger' : undefined}
        label={t('invoices.totals.overdue', { total: totals.overdue_count })}
      />
    </Row>
  );
}
