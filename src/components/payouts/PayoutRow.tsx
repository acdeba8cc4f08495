import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { Schemas } from '../../api/types';
import { useRole, useToday } from '../../hooks/session/useMe';
import { formatPeriod } from '../../utils/dateFormats';
import { formatCurrency } from '../../utils/numbers';
import { describeWork } from '../../utils/payouts';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { PayoutStatusPill } from './PayoutStatusPill';

type Props = { payout: Schemas['Payout'] };

export const PayoutRow = memo(function PayoutRow({ payout }: Props) {
  const navigation = useNavigation();
  const { isAdmin } = useRole();
  const period = formatPeriod(payout, useToday());
  return (
    <ListRow
      title={isAdmin ? payout.member_name : period}
      subtitle={isAdmin ? period : describeWork(payout)}
      leading={isAdmin && <Avatar name={payout.member_name} />}
      trailing={
        <>
          <AppText variant="strong">{formatCurrency(payout.amount)}</AppText>
          <PayoutStatusPill status={payout.status} />
        </>
      }
      onPress={() => navigation.navigate('PayoutDetail', { id: payout.id })}
    />
  );
});
