import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBalanceHistory } from '../../hooks/finance/useLedger';
import { useToday } from '../../hooks/session/useMe';
import type { TransactionFilters } from '../../navigation/types';
import type { Period } from '../../utils/dates';
import { buildLedgerQuery, hasFilters } from '../../utils/transactions';
import { CardFallback } from '../feedback/CardFallback';
import { BalanceCard } from './BalanceCard';
import { TransactionFilterChips } from './TransactionFilterChips';
import { TransactionList } from './TransactionList';
import { TransactionTotalsCard } from './TransactionTotalsCard';
import { UpcomingCard } from './UpcomingCard';

type Props = { period: Period };

export function LedgerSection({ period }: Props) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<TransactionFilters>({});
  const balanceQuery = useBalanceHistory(period);
  const today = useToday();
  const isFiltered = hasFilters(filters);
  const { filters: listFilters, upcomingPeriod } = buildLedgerQuery(filters, period, today);
  return (
    <TransactionList
      filters={listFilters}
      onClearFilters={isFiltered ? () => setFilters({}) : undefined}
      header={
        <>
          {balanceQuery.data ? (
            <BalanceCard key={period.date_from} history={balanceQuery.data} />
          ) : (
            <CardFallback title={t('finance.balance.title')} query={balanceQuery} />
          )}
          <TransactionFilterChips filters={filters} onChange={setFilters} />
          {isFiltered && <TransactionTotalsCard filters={listFilters} />}
          {upcomingPeriod && (
            <UpcomingCard
              period={upcomingPeriod}
              openInvoiceAmount={balanceQuery.data?.open_invoice_amount}
            />
          )}
        </>
      }
    />
  );
}
