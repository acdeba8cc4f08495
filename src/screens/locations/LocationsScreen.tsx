import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '../../components/form/SearchField';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { Fab } from '../../components/ui/Fab';
import { IconBadge } from '../../components/ui/IconBadge';
import { ListRow } from '../../components/ui/ListRow';
import { useLocations } from '../../hooks/locations/useLocations';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/types';
import { joinDetails } from '../../utils/text';

type Props = ScreenProps<'Locations'>;

const STATUSES = ['active', 'archived'] as const;

export function LocationsScreen({ navigation }: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('active');
  const archived = status === 'archived';
  const query = useLocations({ archived, search: useDebouncedValue(search) });
  const createAction = {
    label: t('locations.create'),
    onPress: () => navigation.navigate('LocationEditor'),
  };

  function clearFilters(): void {
    setSearch('');
    setStatus('active');
  }

  const toolbar = (
    <>
      <SearchField label={t('locations.searchLabel')} value={search} onChange={setSearch} />
      <ChipRow>
        {STATUSES.map((value) => (
          <Chip
            key={value}
            label={t(`locations.filters.${value}`)}
            selected={value === status}
            onPress={() => setStatus(value)}
          />
        ))}
      </ChipRow>
    </>
  );
  return (
    <Screen title={t('locations.title')} toolbar={toolbar}>
      <PagedList
        query={query}
        renderRow={({ id, name, address, lat }) => (
          <ListRow
            title={name}
            subtitle={joinDetails(address, lat === null && t('locations.pin.missing'))}
            leading={
              lat === null ? (
                <IconBadge icon={MapPinOff} tone="neutral" />
              ) : (
                <IconBadge icon={MapPin} />
              )
            }
            onPress={() => navigation.navigate('LocationDetail', { id })}
          />
        )}
        empty={{
          icon: MapPin,
          title: t('locations.empty.title'),
          message: t('locations.empty.message'),
          action: { ...createAction, icon: Plus },
        }}
        onClearFilters={search || archived ? clearFilters : undefined}
      />
      {Boolean(query.data?.length) && <Fab {...createAction} />}
    </Screen>
  );
}
