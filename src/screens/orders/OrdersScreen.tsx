import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Headset from 'lucide-react-native/icons/headset';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { ListToolbar } from '../../components/layout/ListToolbar';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { OrderRow } from '../../components/orders/OrderRow';
import { Fab } from '../../components/ui/Fab';
import { IconButton } from '../../components/ui/IconButton';
import { useOrders, useOrderSummary } from '../../hooks/orders/useOrders';
import { useCustomerRequestSummary } from '../../hooks/requests/useCustomerRequests';
import { useRole } from '../../hooks/session/useMe';
import { useListFilters } from '../../hooks/useListFilters';
import type { ScreenProps } from '../../navigation/types';
import { ORDER_FILTERS, type OrderFilter } from '../../utils/orders';

type Props = ScreenProps<'Orders'>;

const MANAGER_FILTERS = Object.keys(ORDER_FILTERS) as OrderFilter[];
const PROVIDER_FILTERS = MANAGER_FILTERS.filter((name) => name !== 'unassigned' && name !== 'new');

export function OrdersScreen({ route }: Props) {
  return <OrderList initialFilter={route.params?.filter} />;
}

export function OrdersTabScreen() {
  return <OrderList />;
}

function OrderList({ initialFilter }: { initialFilter?: OrderFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useRole();
  const filters = useListFilters<OrderFilter>({
    defaultFilter: 'open',
    searchFilter: 'all',
    initialFilter,
  });
  const query = useOrders({
    ...ORDER_FILTERS[filters.filter],
    search: filters.search || undefined,
  });
  const counts: Record<string, number> = useOrderSummary().data ?? {};
  const createAction = {
    label: t('orders.create'),
    onPress: () => navigation.navigate('OrderEditor'),
  };
  const toolbar = (
    <ListToolbar
      searchLabel={t('orders.searchLabel')}
      options={(isManager ? MANAGER_FILTERS : PROVIDER_FILTERS).map((value) => ({
        value,
        label: t(`orders.filters.${value}`),
        count: counts[`${value}_count`],
      }))}
      filters={filters}
    />
  );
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
        onClearFilters={filters.onClearFilters}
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
