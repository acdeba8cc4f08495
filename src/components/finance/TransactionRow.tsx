import { useNavigation } from '@react-navigation/native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';

import type { Schemas } from '../../api/types';
import { useToday } from '../../hooks/session/useMe';
import {
  describePaymentStatus,
  describeTransaction,
  formatSignedAmount,
} from '../../utils/transactions';
import { IconBadge } from '../ui/IconBadge';
import { StatusPill } from '../ui/StatusPill';
import { AmountRow } from './AmountRow';

type Props = { transaction: Schemas['Transaction'] };

export function TransactionRow({ transaction }: Props) {
  const navigation = useNavigation();
  const today = useToday();
  const isIncome = transaction.type === 'in';
  return (
    <AmountRow
      {...describeTransaction(transaction)}
      leading={
        <IconBadge
          icon={isIncome ? ArrowDownLeft : ArrowUpRight}
          tone={isIncome ? 'success' : 'danger'}
        />
      }
      amount={formatSignedAmount(transaction)}
      amountColor={isIncome ? 'success' : 'textPrimary'}
      status={!transaction.paid && <StatusPill {...describePaymentStatus(transaction, today)} />}
      onPress={() => navigation.navigate('TransactionDetail', { id: transaction.id })}
    />
  );
}
