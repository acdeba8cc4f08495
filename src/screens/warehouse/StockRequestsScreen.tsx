import PackageOpen from 'lucide-react-native/icons/package-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Fab } from '../../components/ui/Fab';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { StockRequestRow } from '../../components/warehouse/StockRequestRow';
import { useRole } from '../../hooks/session/useMe';
import { useStockRequests } from '../../hooks/warehouse/useStockRequests';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'StockRequests'>;

const FILTERS = ['pending', 'all'] as const;

export function StockRequestsScreen({ navigation }: Props) {
  const { t } = useTranslation();
  const { isManager } = useRole();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>(isManager ? 'pending' : 'all');
  const query = useStockRequests({ status: filter === 'pending' ? 'pending' : undefined });
  const createAction = {
    label: t('warehouse.requests.create'),
    onPress: () => navigation.navigate('StockRequestEditor'),
  };
  const toolbar = (
    <SegmentedControl
      label={t('warehouse.requests.title')}
      options={FILTERS.map((value) => ({ value, label: t(`warehouse.requests.filters.${value}`) }))}
      value={filter}
      onChange={setFilter}
    />
  );
  return (
    <Screen
      title={isManager ? t('warehouse.requests.title') : t('warehouse.requests.own')}
      toolbar={toolbar}
    >
      <PagedList
        query={query}
        renderRow={(request) => <StockRequestRow request={request} />}
        empty={{
          icon: PackageOpen,
          title: t(
            filter === 'pending'
              ? 'warehouse.requests.nonePending'
              : 'warehouse.requests.empty.title',
          ),
          message: t(
            isManager ? 'warehouse.requests.empty.manager' : 'warehouse.requests.empty.provider',
          ),
          action: isManager ? undefined : { ...createAction, icon: Plus },
        }}
      />
      {!isManager && Boolean(query.data?.length) && <Fab {...createAction} />}
    </Screen>
  );
}
