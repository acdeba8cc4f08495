import { useTranslation } from 'react-i18next';

import { useTransactionTotals } from '../../hooks/finance/useLedger';
import type { TransactionFilters } from '../../navigation/types';
import { formatCurrency } from '../../utils/numbers';
import { hasTransactions, TRANSACTION_TYPES } from '../../utils/transactions';
import { Card } from '../ui/Card';
import { CashFlowFigures } from './CashFlowFigures';
import { FigureGrid } from './FigureGrid';

type Props = { filters: TransactionFilters };

export function TransactionTotalsCard({ filters }: Props) {
  const { t } = useTranslation();
  const totals = useTransactionTotals(filters).data;
  if (!totals || !hasTransactions(totals)) return null;
  return (
    <Card>
      {filters.paid === false ? (
        <FigureGrid
          figures={TRANSACTION_TYPES.map((type) => ({
            label: t(`finance.status.unpaid.${type}`),
            value: formatCurrency(totals[`unpaid_${type}`]),
          }))}
        />
      ) : (
        <CashFlowFigures totals={totals} showsUnpaid />
      )}
    </Card>
  );
}
