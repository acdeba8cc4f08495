import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsShiftLogged } from '../../hooks/scheduling/useIsShiftLogged';
import { useShiftsAroundToday } from '../../hooks/scheduling/useShifts';
import { useMe, useToday } from '../../hooks/session/useMe';
import { useTimer } from '../../hooks/timer/useTimer';
import { useNow } from '../../hooks/useNow';
import { formatDayHeading } from '../../utils/dateFormats';
import { addDays } from '../../utils/dates';
import { buildShiftPrefill, formatTimeRange } from '../../utils/shifts';
import { joinDetails } from '../../utils/text';
import { Button } from '../ui/Button';
import { CardHeader, ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

const LOOKBACK_DAYS = 7;
const MAX_ROW_COUNT = 3;

/** The latest past shifts that no entry overlaps. */
export function UnloggedShiftsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const now = useNow();
  const isShiftLogged = useIsShiftLogged({ member_id: useMe().member_id });
  // The timer will log the shifts that ended after it started.
  const latestEndAt = useTimer()?.startedAt ?? now;
  const firstDate = addDays(today, -LOOKBACK_DAYS);
  const shifts = (useShiftsAroundToday().data ?? [])
    .filter((shift) => shift.date >= firstDate && Date.parse(shift.ends_at) <= latestEndAt)
    .filter((shift) => isShiftLogged?.(shift) === false)
    .slice(-MAX_ROW_COUNT)
    .reverse();
  if (shifts.length === 0) return null;
  return (
    <ListCard>
      <CardHeader title={t('calendar.home.unloggedShifts')} />
      {shifts.map((shift) => (
        <ListRow
          key={shift.id}
          title={shift.location.name}
          subtitle={joinDetails(formatDayHeading(shift.date, today), formatTimeRange(shift))}
          trailing={
            <Button
              label={t('calendar.home.logShift')}
              variant="secondary"
              compact
              onPress={() =>
                navigation.navigate('TimeEntryEditor', { prefill: buildShiftPrefill(shift) })
              }
            />
          }
        />
      ))}
    </ListCard>
  );
}
