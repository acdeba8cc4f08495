import Archive from 'lucide-react-native/icons/archive';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/feedback/Notice';
import { PagedList } from '../../components/layout/PagedList';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { Screen } from '../../components/layout/Screen';
import { LocationCard } from '../../components/locations/LocationCard';
import { LocationMenu } from '../../components/locations/LocationMenu';
import { ShiftRow } from '../../components/scheduling/ShiftRow';
import { Button } from '../../components/ui/Button';
import { useLocation } from '../../hooks/locations/useLocations';
import { useShiftGrouping } from '../../hooks/scheduling/useShiftGrouping';
import { useShiftPages } from '../../hooks/scheduling/useShifts';
import { useRole, useToday } from '../../hooks/session/useMe';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'LocationDetail'>;

export function LocationDetailScreen({ route, navigation }: Props) {
  const { id } = route.params;
  const { t } = useTranslation();
  const { isAdmin, isManager } = useRole();
  const shiftsQuery = useShiftPages({ location_id: id, date_from: useToday() });
  const grouping = useShiftGrouping();
  const scheduleButton = (
    <Button
      label={t('locations.schedule')}
      icon={CalendarPlus}
      onPress={() => navigation.navigate('ShiftEditor', { location_id: id })}
    />
  );
  return (
    <RecordLoader title={t('locations.singular')} query={useLocation(id)}>
      {(location) => (
        <Screen
          title={t('locations.singular')}
          actions={isAdmin && <LocationMenu location={location} />}
          footer={isManager && !location.archived && scheduleButton}
        >
          <PagedList
            query={shiftsQuery}
            header={
              <>
                {location.archived && (
                  <Notice icon={Archive} message={t('locations.archive.notice')} />
                )}
                <LocationCard location={location} />
              </>
            }
            grouping={grouping}
            renderRow={(shift) => <ShiftRow shift={shift} title={shift.member_name} />}
            empty={{
              icon: CalendarPlus,
              title: t('locations.noShifts.title'),
              message: t('locations.noShifts.message'),
            }}
          />
        </Screen>
      )}
    </RecordLoader>
  );
}
