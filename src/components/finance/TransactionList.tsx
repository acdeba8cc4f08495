import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useTransactions } from '../../hooks/finance/useLedger';
import { useToday } from '../../hooks/session/useMe';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { TransactionFilters } from '../../navigation/types';
import { formatDayHeading } from '../../utils/dateFormats';
import { OfflineHint } from '../feedback/OfflineHint';
import { PagedList } from '../layout/PagedList';
import { Fab } from '../ui/Fab';
import { TransactionRow } from './TransactionRow';

type Props = { filters: TransactionFilters; header: ReactNode; onClearFilters?: () => void };

function getDate(transaction: Schemas['Transaction']): string {
  return transaction.date;
}

/** The transactions that match `filters`, by day. */
export function TransactionList({ filters, header, onClearFilters }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isOnline = useIsOnline();
  const query = useTransactions(filters);
  const hasRows = Boolean(query.data?.length);
  const createAction = {
    label: t('finance.create'),
    onPress: () => navigation.navigate('TransactionEditor'),
  };
  return (
    <>
      <PagedList
        query={query}
        header={
          <>
            {header}
            {hasRows && <OfflineHint />}
          </>
        }
        grouping={{
          getKey: getDate,
          describe: (date) => ({ title: formatDayHeading(date, today) }),
        }}
        renderRow={(transaction) => <TransactionRow transaction={transaction} />}
        empty={{
          icon: Wallet,
          title: t(filters.date_to === today ? 'finance.empty.untilToday' : 'finance.empty.title'),
          message: t('finance.empty.message'),
          action: { ...createAction, icon: Plus },
        }}
        onClearFilters={onClearFilters}
      />
      {hasRows && <Fab {...createAction} disabled={!isOnline} />}
    </>
  );
}
