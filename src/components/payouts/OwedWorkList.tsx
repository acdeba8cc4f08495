import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { QueryView } from '../feedback/QueryView';
import { StateView } from '../feedback/StateView';
import { GroupedList } from '../layout/GroupedList';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { OwedWorkRow } from './OwedWorkRow';

type Props = { query: UseQueryResult<Schemas['OwedSummary']>; header: ReactElement };

const NO_WORK: never[] = [];

export function OwedWorkList({ query, header }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshProps = usePullToRefresh();
  const emptyState = (
    <StateView
      icon={HandCoins}
      title={t('payouts.empty.owed.title')}
      message={t('payouts.empty.owed.message')}
      action={{
        label: t('payouts.reviewPending'),
        onPress: () => navigation.navigate('TimeEntries', { status: 'pending' }),
      }}
    />
  );
  return (
    <GroupedList
      items={query.data?.members ?? NO_WORK}
      getItemKey={(work) => work.member_id}
      header={header}
      renderRow={(work) => (
        <OwedWorkRow
          work={work}
          onPress={() => navigation.navigate('PayoutEditor', { member_id: work.member_id })}
        />
      )}
      ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      ListFooterComponent={
        query.data && (
          <ListCard>
            <ListRow
              title={t('payouts.settlement.title')}
              subtitle={t('payouts.settlement.subtitle')}
              leading={<IconBadge icon={History} tone="neutral" />}
              onPress={() => navigation.navigate('Settlement')}
            />
          </ListCard>
        )
      }
      {...refreshProps}
    />
  );
}
