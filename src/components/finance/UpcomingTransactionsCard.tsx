import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { useTransactionTotals } from '../../hooks/finance/useLedger';
import type { Period } from '../../utils/dates';
import { describeUnpaidAmount, hasTransactions, TRANSACTION_TYPES } from '../../utils/transactions';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';

type Props = { period: Period };

/** One row for the transactions after today, which would otherwise push today's off the screen. */
export function UpcomingTransactionsCard({ period }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const totals = useTransactionTotals(period).data;
  if (!totals || !hasTransactions(totals)) return null;
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon={CalendarClock} />}
        title={t('finance.upcoming')}
        onPress={() => navigation.navigate('Transactions', period)}
      >
        {TRANSACTION_TYPES.map((type) => {
          const text = describeUnpaidAmount(type, totals[`unpaid_${type}`]);
          return (
            text && (
              <AppText key={type} variant="secondary">
                {text}
              </AppText>
            )
          );
        })}
      </ListRow>
    </ListCard>
  );
}
