import { useState } from 'react';

import { useBalanceHistory } from '../../hooks/finance/useLedger';
import type { TransactionFilters } from '../../navigation/types';
import type { Period } from '../../utils/dates';
import { hasFilters } from '../../utils/transactions';
import { QueryView } from '../feedback/QueryView';
import { BalanceCard } from './BalanceCard';
import { TransactionFilterChips } from './TransactionFilterChips';
import { TransactionList } from './TransactionList';

type Props = { period: Period };

export function LedgerSection({ period }: Props) {
  const [filters, setFilters] = useState<TransactionFilters>({});
  const balanceQuery = useBalanceHistory(period);
  return (
    <TransactionList
      filters={{ ...filters, ...period }}
      onClearFilters={hasFilters(filters) ? () => setFilters({}) : undefined}
      header={
        <>
          {/* Offline with nothing cached, the list below already says so. */}
          {!(balanceQuery.isPending && balanceQuery.isPaused) && (
            <QueryView query={balanceQuery}>
              {(history) => <BalanceCard key={period.date_from} history={history} />}
            </QueryView>
          )}
          <TransactionFilterChips filters={filters} onChange={setFilters} />
        </>
      }
    />
  );
}
