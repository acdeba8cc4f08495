import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBalanceHistory } from '../../hooks/finance/useLedger';
import type { TransactionFilters } from '../../navigation/types';
import type { Period } from '../../utils/dates';
import { hasFilters } from '../../utils/transactions';
import { CardFallback } from '../feedback/CardFallback';
import { BalanceCard } from './BalanceCard';
import { TransactionFilterChips } from './TransactionFilterChips';
import { TransactionList } from './TransactionList';

type Props = { period: Period };

export function LedgerSection({ period }: Props) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<TransactionFilters>({});
  const balanceQuery = useBalanceHistory(period);
  return (
    <TransactionList
      filters={{ ...filters, ...period }}
      onClearFilters={hasFilters(filters) ? () => setFilters({}) : undefined}
      header={
        <>
          {balanceQuery.data ? (
            <BalanceCard key={period.date_from} history={balanceQuery.data} />
          ) : (
            <CardFallback title={t('finance.balance.title')} query={balanceQuery} />
          )}
          <TransactionFilterChips filters={filters} onChange={setFilters} />
        </>
      }
    />
  );
}
