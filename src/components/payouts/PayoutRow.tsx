import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { Schemas } from '../../api/types';
import { useRole, useToday } from '../../hooks/session/useMe';
import { formatPeriod } from '../../utils/dateFormats';
import { formatCurrency } from '../../utils/numbers';
import { describeWork } from '../../utils/payouts';
import { AmountRow } from '../finance/AmountRow';
import { Avatar } from '../ui/Avatar';
import { PayoutStatusPill } from './PayoutStatusPill';

type Props = { payout: Schemas['Payout'] };

export const PayoutRow = memo(function PayoutRow({ payout }: Props) {
  const navigation = useNavigation();
  const { isAdmin } = useRole();
  const period = formatPeriod(payout, useToday());
  return (
    <AmountRow
      title={isAdmin ? payout.member_name : period}
      subtitle={isAdmin ? period : describeWork(payout)}
      leading={isAdmin && <Avatar name={payout.member_name} />}
      amount={formatCurrency(payout.amount)}
      status={<PayoutStatusPill status={payout.status} />}
      onPress={() => navigation.navigate('PayoutDetail', { id: payout.id })}
    />
  );
});
