import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useRole } from '../../hooks/session/useMe';
import { formatCurrency, sumDecimals } from '../../utils/numbers';
import { AmountHeadline } from '../ui/AmountHeadline';
import { AppText } from '../ui/AppText';
import { FigureRow } from '../ui/FigureRow';
import { HeroCard } from '../ui/HeroCard';
import { Column } from '../ui/Stack';

type Props = { summary: Schemas['OwedSummary']; children?: ReactNode };

export function OwedSummaryCard({ summary, children }: Props) {
  const { t } = useTranslation();
  const { isAdmin } = useRole();
  const parts = [
    { label: t('payouts.summary.withoutPayout'), amount: summary.amount },
    { label: t('payouts.summary.inPayouts'), amount: summary.unpaid_payout_amount },
  ];
  return (
    <HeroCard>
      <Column gap="none">
        <AppText variant="secondary">
          {isAdmin ? t('payouts.summary.payable') : t('payouts.summary.receivable')}
        </AppText>
        <AmountHeadline text={formatCurrency(sumDecimals(parts.map((part) => part.amount)))} />
      </Column>
      <FigureRow>
        {parts.map(({ label, amount }) => (
          <Column key={label} gap="none">
            <AppText variant="secondary">{label}</AppText>
            <AppText variant="strong">{formatCurrency(amount)}</AppText>
          </Column>
        ))}
      </FigureRow>
      {children}
    </HeroCard>
  );
}
