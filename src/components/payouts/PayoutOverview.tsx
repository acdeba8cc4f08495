import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useRole, useToday } from '../../hooks/session/useMe';
import { formatDay, formatPeriod } from '../../utils/dateFormats';
import { formatCurrency } from '../../utils/numbers';
import { AmountHeadline } from '../ui/AmountHeadline';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';
import { Column, Row } from '../ui/Stack';
import { PayeeHeading } from './PayeeHeading';
import { PayoutLines } from './PayoutLines';
import { PayoutStatusPill } from './PayoutStatusPill';
import { PixPaymentCard } from './PixPaymentCard';

type Props = { payout: Schemas['Payout'] };

export function PayoutOverview({ payout }: Props) {
  const { t } = useTranslation();
  const { isAdmin } = useRole();
  const today = useToday();
  return (
    <>
      <HeroCard>
        <PayeeHeading name={payout.member_name} detail={formatPeriod(payout, today)} />
        <Column gap="xs">
          <AmountHeadline text={formatCurrency(payout.amount)} />
          <Row gap="sm">
            <PayoutStatusPill status={payout.status} />
            {payout.paid_on && (
              <AppText variant="secondary">
                {t('payouts.paidOn', { date: formatDay(payout.paid_on, today) })}
              </AppText>
            )}
          </Row>
        </Column>
      </HeroCard>
      {isAdmin && payout.status === 'unpaid' && <PixPaymentCard payout={payout} />}
      <PayoutLines
        work={{ ...payout, amount: payout.work_amount }}
        adjustments={payout.adjustments}
      />
    </>
  );
}
