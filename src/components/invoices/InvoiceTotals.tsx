import { useTranslation } from 'react-i18next';

import { useInvoiceTotals } from '../../hooks/finance/useInvoices';
import { formatCurrency } from '../../utils/numbers';
import { AmountHeadline } from '../ui/AmountHeadline';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';
import { Column, Row } from '../ui/Stack';

export function InvoiceTotals() {
  const { t } = useTranslation();
  const totals = useInvoiceTotals().data;
  if (!totals) return null;
  return (
    <HeroCard>
      <Column gap="none">
        <AppText variant="secondary">
          {t('invoices.totals.receivable', { total: totals.receivable_count })}
        </AppText>
        <AmountHeadline text={formatCurrency(totals.receivable_amount)} />
      </Column>
      <Row justify="space-between" wrap>
        <AppText variant="secondary">
          {t('invoices.totals.overdue', { total: totals.overdue_count })}
        </AppText>
        <AppText variant="strong" color={totals.overdue_count > 0 ? 'danger' : undefined}>
          {formatCurrency(totals.overdue_amount)}
        </AppText>
      </Row>
    </HeroCard>
  );
}
