import Headset from 'lucide-react-native/icons/headset';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { ListToolbar } from '../../components/layout/ListToolbar';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { CustomerRequestRow } from '../../components/requests/CustomerRequestRow';
import { Fab } from '../../components/ui/Fab';
import {
  useCustomerRequests,
  useCustomerRequestSummary,
} from '../../hooks/requests/useCustomerRequests';
import { useListFilters } from '../../hooks/useListFilters';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'CustomerRequests'>;

const FILTERS = ['all', 'new', 'converted', 'closed'] as const;

export function CustomerRequestsScreen({ navigation }: Props) {
  const { t } = useTranslation();
  const filters = useListFilters<(typeof FILTERS)[number]>({
    defaultFilter: 'new',
    searchFilter: 'all',
  });
  const { filter, search } = filters;
  const query = useCustomerRequests({ status: filter === 'all' ? undefined : filter, search });
  const newCount = useCustomerRequestSummary().data?.new_count;
  const createAction = {
    label: t('requests.create'),
    onPress: () => navigation.navigate('CustomerRequestEditor'),
  };
  const toolbar = (
    <ListToolbar
      searchLabel={t('requests.searchLabel')}
      options={FILTERS.map((value) => ({
        value,
        label: t(`requests.filters.${value}`),
        count: value === 'new' ? newCount : undefined,
      }))}
      filters={filters}
    />
  );
  return (
    <Screen title={t('requests.title')} toolbar={toolbar}>
      <PagedList
        query={query}
        renderRow={(request) => <CustomerRequestRow request={request} />}
        empty={{
          icon: Headset,
          title: t('requests.empty.title'),
          message: t('requests.empty.message'),
          action: { ...createAction, icon: Plus },
        }}
        onClearFilters={filters.onClearFilters}
      />
      {Boolean(query.data?.length) && <Fab {...createAction} />}
    </Screen>
  );
}
