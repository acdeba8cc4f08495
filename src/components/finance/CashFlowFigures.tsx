import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { formatCurrency } from '../../utils/numbers';
import { describeUnpaidAmount, TRANSACTION_TYPES } from '../../utils/transactions';
import { FigureGrid, type Figure } from './FigureGrid';

type Props = { totals: Schemas['TransactionTotals']; showsUnpaid?: boolean };

export function CashFlowFigures({ totals, showsUnpaid }: Props) {
  const { t } = useTranslation();
  const figures = TRANSACTION_TYPES.map((type): Figure => ({
    label: t(`finance.totals.paid.${type}`),
    value: formatCurrency(totals[`paid_${type}`]),
    color: type === 'in' ? 'success' : 'danger',
    detail: showsUnpaid ? describeUnpaidAmount(type, totals[`unpaid_${type}`]) : undefined,
  }));
  return <FigureGrid figures={figures} />;
}
