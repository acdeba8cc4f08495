import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';

import { useShiftsAroundToday } from '../../hooks/scheduling/useShifts';
import { useToday } from '../../hooks/session/useMe';
import { isShiftInPeriod } from '../../utils/shifts';
import { CardFallback } from '../feedback/CardFallback';
import { CardHeader, ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { ShiftRow } from './ShiftRow';

export function TodayShiftsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const query = useShiftsAroundToday();
  const shifts = query.data?.filter((shift) =>
    isShiftInPeriod(shift, { date_from: today, date_to: today }),
  );
  if (!shifts) return <CardFallback title={t('calendar.home.todayShifts')} query={query} />;
  return (
    <ListCard>
      <CardHeader
        title={t('calendar.home.todayShifts')}
        action={{
          label: t('calendar.title'),
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'CalendarTab', params: { date: today } }),
        }}
      />
      {shifts.map((shift) => (
        <ShiftRow key={shift.id} shift={shift} />
      ))}
      {shifts.length === 0 && (
        <ListRow
          title={t('calendar.home.noShiftToday')}
          leading={<IconBadge icon={CalendarDays} tone="neutral" />}
        />
      )}
    </ListCard>
  );
}
