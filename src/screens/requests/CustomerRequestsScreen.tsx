import Headset from 'lucide-react-native/icons/headset';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { SearchField } from '../../components/form/SearchField';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { CustomerRequestRow } from '../../components/requests/CustomerRequestRow';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { Fab } from '../../components/ui/Fab';
import {
  useCustomerRequests,
  useCustomerRequestSummary,
} from '../../hooks/requests/useCustomerRequests';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/types';
import { appendCount } from '../../utils/appendCount';

type Props = ScreenProps<'CustomerRequests'>;

const STATUSES = ['new', 'converted', 'closed'] as const;

export function CustomerRequestsScreen({ navigation }: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<Schemas['RequestStatus']>('new');
  const query = useCustomerRequests({ status, search: useDebouncedValue(search) });
  const newCount = useCustomerRequestSummary().data?.new_count;
  const createAction = {
    label: t('requests.create'),
    onPress: () => navigation.navigate('CustomerRequestEditor'),
  };

  function clearFilters(): void {
    setSearch('');
    setStatus('new');
  }

  const toolbar = (
    <>
      <SearchField label={t('requests.searchLabel')} value={search} onChange={setSearch} />
      <ChipRow>
        {STATUSES.map((value) => (
          <Chip
            key={value}
            label={appendCount(t(`requests.filters.${value}`), value === 'new' ? newCount : 0)}
            selected={value === status}
            onPress={() => setStatus(value)}
          />
        ))}
      </ChipRow>
    </>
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
        onClearFilters={search || status !== 'new' ? clearFilters : undefined}
      />
      {Boolean(query.data?.length) && <Fab {...createAction} />}
    </Screen>
  );
}
