import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { ListToolbar } from '../../components/layout/ListToolbar';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Fab } from '../../components/ui/Fab';
import { StockItemRow } from '../../components/warehouse/StockItemRow';
import { StockRequestsLink } from '../../components/warehouse/StockRequestsLink';
import { useRole } from '../../hooks/session/useMe';
import { useListFilters } from '../../hooks/useListFilters';
import { useStockItems, useStockSummary } from '../../hooks/warehouse/useStockItems';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'StockItems'>;
type Filter = keyof typeof FILTERS;

const FILTERS = { active: { archived: false }, low: { low: true }, archived: { archived: true } };

export function StockItemsScreen({ navigation, route }: Props) {
  const { t } = useTranslation();
  const { isAdmin, isManager } = useRole();
  const filters = useListFilters<Filter>({
    defaultFilter: 'active',
    initialFilter: route.params?.low ? 'low' : undefined,
  });
  const query = useStockItems({ ...FILTERS[filters.filter], search: filters.search });
  const summary = useStockSummary().data;
  const counts = { active: summary?.item_count, low: summary?.low_count, archived: undefined };
  const options: Filter[] = isManager ? ['active', 'low', 'archived'] : ['active', 'low'];
  const hasItems = Boolean(query.data?.length);
  const createAction = {
    label: t('warehouse.create'),
    onPress: () => navigation.navigate('StockItemEditor'),
  };
  const toolbar = (
    <ListToolbar
      searchLabel={t('warehouse.searchLabel')}
      options={options.map((value) => ({
        value,
        label: t(`warehouse.filters.${value}`),
        count: counts[value],
      }))}
      filters={filters}
    />
  );
  return (
    <Screen title={t('warehouse.title')} toolbar={toolbar}>
      <PagedList
        query={query}
        header={hasItems && !filters.search ? <StockRequestsLink /> : null}
        renderRow={(item) => <StockItemRow item={item} />}
        empty={{
          icon: Package,
          title: t('warehouse.empty.title'),
          message: isAdmin ? t('warehouse.empty.admin') : t('warehouse.empty.member'),
          action: isAdmin ? { ...createAction, icon: Plus } : undefined,
        }}
        onClearFilters={filters.onClearFilters}
      />
      {isAdmin && hasItems && <Fab {...createAction} />}
    </Screen>
  );
}
