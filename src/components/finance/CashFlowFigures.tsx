import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { formatCurrency } from '../../utils/numbers';
import { AppText } from '../ui/AppText';
import { FigureRow } from '../ui/FigureRow';
import { Column } from '../ui/Stack';

type Props = { totals: Schemas['TransactionTotals']; showsUnpaid?: boolean };

const TYPES = ['in', 'out'] as const;

export function CashFlowFigures({ totals, showsUnpaid }: Props) {
  const { t } = useTranslation();
  return (
    <FigureRow>
      {TYPES.map((type) => (
        <Column key={type} gap="none">
          <AppText variant="secondary">{t(`finance.totals.paid.${type}`)}</AppText>
          <AppText variant="strong" color={type === 'in' ? 'success' : 'danger'}>
            {formatCurrency(totals[`paid_${type}`])}
          </AppText>
          {showsUnpaid && Big(totals[`unpaid_${type}`]).gt(0) && (
            <AppText variant="secondary">
              {t(`finance.totals.unpaid.${type}`, {
                amount: formatCurrency(totals[`unpaid_${type}`]),
              })}
            </AppText>
          )}
        </Column>
      ))}
    </FigureRow>
  );
}
