import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useOwedWork, usePayouts } from '../../hooks/payouts/usePayouts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { appendCount } from '../../utils/appendCount';
import { filterPayableWork } from '../../utils/payouts';
import { OfflineHint } from '../feedback/OfflineHint';
import { PagedList } from '../layout/PagedList';
import { Button } from '../ui/Button';
import { Chip, ChipRow } from '../ui/Chip';
import { OwedSummaryCard } from './OwedSummaryCard';
import { OwedWorkList } from './OwedWorkList';
import { PayoutRow } from './PayoutRow';

const FILTERS = ['owed', 'unpaid', 'paid', 'cancelled'] as const;

/** The Finance tab's payouts: who is owed what, and the payouts by status. */
export function PayoutsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const owedQuery = useOwedWork();
  const [chosenFilter, setChosenFilter] = useState<(typeof FILTERS)[number]>();
  const summary = owedQuery.data;
  const payableCount = filterPayableWork(summary?.members ?? []).length;
  const unpaidCount = summary?.unpaid_payout_count ?? 0;
  const filter = chosenFilter ?? (payableCount === 0 && unpaidCount > 0 ? 'unpaid' : 'owed');
  const counts = { owed: payableCount, unpaid: unpaidCount, paid: 0, cancelled: 0 };

  const header = (
    <>
      {summary && (
        <OwedSummaryCard summary={summary}>
          {payableCount > 0 && (
            <>
              <Button
                label={t('payouts.batch.open')}
                icon={Users}
                compact
                disabled={!isOnline}
                onPress={() => navigation.navigate('PayoutEditor')}
              />
              <OfflineHint />
            </>
          )}
        </OwedSummaryCard>
      )}
      <ChipRow>
        {FILTERS.map((value) => (
          <Chip
            key={value}
            label={appendCount(t(`payouts.filters.${value}`), counts[value])}
            selected={value === filter}
            onPress={() => setChosenFilter(value)}
          />
        ))}
      </ChipRow>
    </>
  );
  if (filter === 'owed') return <OwedWorkList query={owedQuery} header={header} />;
  return <PayoutList status={filter} header={header} onShowOwed={() => setChosenFilter('owed')} />;
}

type PayoutListProps = {
  status: Schemas['PayoutStatus'];
  header: ReactElement;
  onShowOwed: () => void;
};

function PayoutList({ status, header, onShowOwed }: PayoutListProps) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={usePayouts({ status })}
      header={header}
      renderRow={(payout) => <PayoutRow payout={payout} />}
      empty={{
        icon: HandCoins,
        title: t(`payouts.empty.byStatus.${status}`),
        message: t('payouts.empty.byStatus.message'),
        action: { label: t('payouts.empty.byStatus.action'), onPress: onShowOwed },
      }}
    />
  );
}
