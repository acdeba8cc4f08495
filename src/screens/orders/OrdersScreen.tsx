import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Headset from 'lucide-react-native/icons/headset';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '../../components/form/SearchField';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { OrderFilterChips } from '../../components/orders/OrderFilterChips';
import { OrderRow } from '../../components/orders/OrderRow';
import { Fab } from '../../components/ui/Fab';
import { IconButton } from '../../components/ui/IconButton';
import { useOrders } from '../../hooks/orders/useOrders';
import { useCustomerRequestSummary } from '../../hooks/requests/useCustomerRequests';
import { useRole } from '../../hooks/session/useMe';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/types';
import { ORDER_FILTERS, type OrderFilter } from '../../utils/orders';

type Props = ScreenProps<'Orders'>;

export function OrdersScreen({ route }: Props) {
  return <OrderList initialFilter={route.params?.filter} memberId={route.params?.member_id} />;
}

export function OrdersTabScreen() {
  return <OrderList />;
}

type ListProps = { initialFilter?: OrderFilter; memberId?: string };

function OrderList({ initialFilter = 'open', memberId }: ListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useRole();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState(initialFilter);
  const query = useOrders({
    ...ORDER_FILTERS[filter],
    member_id: memberId,
    search: useDebouncedValue(search) || undefined,
  });
  const createAction = {
    label: t('orders.create'),
    onPress: () => navigation.navigate('OrderEditor'),
  };

  function clearFilters(): void {
    setSearch('');
    setFilter('open');
  }

  const toolbar = (
    <>
      <SearchField label={t('orders.searchLabel')} value={search} onChange={setSearch} />
      <OrderFilterChips value={filter} showsCounts={!search && !memberId} onChange={setFilter} />
    </>
  );
  const isFiltered = search !== '' || (filter !== 'open' && filter !== 'all');
  return (
    <Screen title={t('orders.title')} toolbar={toolbar} actions={isManager && <RequestsButton />}>
      <PagedList
        query={query}
        renderRow={(order) => <OrderRow order={order} />}
        empty={{
          icon: ClipboardList,
          title: t('orders.empty.title'),
          message: isManager ? t('orders.empty.manager') : t('orders.empty.provider'),
          action: isManager ? { ...createAction, icon: Plus } : undefined,
        }}
        onClearFilters={isFiltered ? clearFilters : undefined}
      />
      {isManager && Boolean(query.data?.length) && <Fab {...createAction} />}
    </Screen>
  );
}

function RequestsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Headset}
      label={t('requests.title')}
      filled
      badgeCount={useCustomerRequestSummary().data?.new_count}
      onPress={() => navigation.navigate('CustomerRequests')}
    />
  );
}
