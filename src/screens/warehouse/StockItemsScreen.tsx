import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '../../components/form/SearchField';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { Fab } from '../../components/ui/Fab';
import { StockItemRow } from '../../components/warehouse/StockItemRow';
import { StockRequestsLink } from '../../components/warehouse/StockRequestsLink';
import { useRole } from '../../hooks/session/useMe';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useStockItems, useStockSummary } from '../../hooks/warehouse/useStockItems';
import type { ScreenProps } from '../../navigation/types';
import { appendCount } from '../../utils/appendCount';

type Props = ScreenProps<'StockItems'>;
type Filter = keyof typeof FILTERS;

const FILTERS = { active: { archived: false }, low: { low: true }, archived: { archived: true } };

export function StockItemsScreen({ navigation, route }: Props) {
  const { t } = useTranslation();
  const { isAdmin, isManager } = useRole();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<Filter>(route.params?.low ? 'low' : 'active');
  const query = useStockItems({ ...FILTERS[filter], search: useDebouncedValue(search) });
  const summary = useStockSummary().data;
  const counts = { active: summary?.item_count, low: summary?.low_count, archived: undefined };
  const filters: Filter[] = isManager ? ['active', 'low', 'archived'] : ['active', 'low'];
  const hasItems = Boolean(query.data?.length);
  const createAction = {
    label: t('warehouse.create'),
    onPress: () => navigation.navigate('StockItemEditor'),
  };

  function clearFilters(): void {
    setSearch('');
    setFilter('active');
  }

  const toolbar = (
    <>
      <SearchField label={t('warehouse.searchLabel')} value={search} onChange={setSearch} />
      <ChipRow>
        {filters.map((value) => (
          <Chip
            key={value}
            label={appendCount(t(`warehouse.filters.${value}`), counts[value])}
            selected={value === filter}
            onPress={() => setFilter(value)}
          />
        ))}
      </ChipRow>
    </>
  );
  return (
    <Screen title={t('warehouse.title')} toolbar={toolbar}>
      <PagedList
        query={query}
        header={hasItems && !search ? <StockRequestsLink /> : null}
        renderRow={(item) => <StockItemRow item={item} />}
        empty={{
          icon: Package,
          title: t('warehouse.empty.title'),
          message: isAdmin ? t('warehouse.empty.admin') : t('warehouse.empty.member'),
          action: isAdmin ? { ...createAction, icon: Plus } : undefined,
        }}
        onClearFilters={search || filter !== 'active' ? clearFilters : undefined}
      />
      {isAdmin && hasItems && <Fab {...createAction} />}
    </Screen>
  );
}
