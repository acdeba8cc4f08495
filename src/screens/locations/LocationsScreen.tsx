import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { ListToolbar } from '../../components/layout/ListToolbar';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Fab } from '../../components/ui/Fab';
import { IconBadge } from '../../components/ui/IconBadge';
import { ListRow } from '../../components/ui/ListRow';
import { useLocations } from '../../hooks/locations/useLocations';
import { useListFilters } from '../../hooks/useListFilters';
import type { ScreenProps } from '../../navigation/types';
import { joinDetails } from '../../utils/text';

type Props = ScreenProps<'Locations'>;

const STATUSES = ['active', 'archived'] as const;

export function LocationsScreen({ navigation }: Props) {
  const { t } = useTranslation();
  const filters = useListFilters<(typeof STATUSES)[number]>({ defaultFilter: 'active' });
  const query = useLocations({ archived: filters.filter === 'archived', search: filters.search });
  const createAction = {
    label: t('locations.create'),
    onPress: () => navigation.navigate('LocationEditor'),
  };
  const toolbar = (
    <ListToolbar
      searchLabel={t('locations.searchLabel')}
      options={STATUSES.map((value) => ({ value, label: t(`locations.filters.${value}`) }))}
      filters={filters}
    />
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
        onClearFilters={filters.onClearFilters}
      />
      {Boolean(query.data?.length) && <Fab {...createAction} />}
    </Screen>
  );
}
