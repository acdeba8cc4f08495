import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { ContractRow } from '../../components/contracts/ContractRow';
import { SearchField } from '../../components/form/SearchField';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { Fab } from '../../components/ui/Fab';
import { useContracts } from '../../hooks/contracts/useContracts';
import { useRole } from '../../hooks/session/useMe';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'Contracts'>;

const STATUSES = ['open', 'closed'] as const;

export function ContractsScreen({ navigation }: Props) {
  const { t } = useTranslation();
  const { isAdmin } = useRole();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<Schemas['ContractStatus']>('open');
  const query = useContracts({ status, search: useDebouncedValue(search) });
  const createAction = {
    label: t('contracts.create'),
    onPress: () => navigation.navigate('ContractEditor'),
  };

  function clearFilters(): void {
    setSearch('');
    setStatus('open');
  }

  const toolbar = (
    <>
      <SearchField label={t('contracts.searchLabel')} value={search} onChange={setSearch} />
      <ChipRow>
        {STATUSES.map((value) => (
          <Chip
            key={value}
            label={t(`contracts.filters.${value}`)}
            selected={value === status}
            onPress={() => setStatus(value)}
          />
        ))}
      </ChipRow>
    </>
  );
  return (
    <Screen title={t('contracts.title')} toolbar={toolbar}>
      <PagedList
        query={query}
        renderRow={(contract) => <ContractRow contract={contract} />}
        empty={{
          icon: FileText,
          title: t('contracts.empty.title'),
          message: t('contracts.empty.message'),
          action: isAdmin ? { ...createAction, icon: Plus } : undefined,
        }}
        onClearFilters={search || status === 'closed' ? clearFilters : undefined}
      />
      {isAdmin && Boolean(query.data?.length) && <Fab {...createAction} />}
    </Screen>
  );
}
