import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useRole } from '../../hooks/session/useMe';
import { formatCurrency, sumDecimals } from '../../utils/numbers';
import { SummaryCard } from '../finance/SummaryCard';

type Props = { summary: Schemas['OwedSummary']; children?: ReactNode };

export function OwedSummaryCard({ summary, children }: Props) {
  const { t } = useTranslation();
  const { isAdmin } = useRole();
  const { amount, unpaid_payout_amount } = summary;
  return (
    <SummaryCard
      headline={{
        label: isAdmin ? t('payouts.summary.payable') : t('payouts.summary.receivable'),
        value: formatCurrency(sumDecimals([amount, unpaid_payout_amount])),
      }}
      figures={[
        { label: t('payouts.summary.withoutPayout'), value: formatCurrency(amount) },
        { label: t('payouts.summary.inPayouts'), value: formatCurrency(unpaid_payout_amount) },
      ]}
    >
      {children}
    </SummaryCard>
  );
}
