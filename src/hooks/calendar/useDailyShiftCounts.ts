import { useTranslation } from 'react-i18next';

import { formatDayHeading } from '../../utils/dateFormats';
import type { Period } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { useShifts, useShiftTotals } from '../scheduling/useShifts';
import { useRole, useToday } from '../session/useMe';
import type { CalendarFilters } from './useCalendarResources';

/** The totals of `period`, and each date's shift count and screen-reader label. */
export function useDailyShiftCounts(period: Period, filters: CalendarFilters) {
  const { t } = useTranslation();
  const today = useToday();
  const { isManager } = useRole();
  const totals = useShiftTotals({ ...period, ...filters }).data?.totals;
  // A provider's shifts near today are cached, so they are counted offline too.
  const ownShifts = useShifts({ around_today: true }, !isManager).data ?? [];

  function describeDate(date: string): { count: number; label: string } {
    const count = totals
      ? (totals.find((total) => total.date === date)?.shift_count ?? 0)
      : ownShifts.filter((shift) => shift.date === date).length;
    const countLabel = count > 0 && t('calendar.shiftCount', { count });
    return { count, label: joinDetails(formatDayHeading(date, today), countLabel) };
  }

  return { totals, describeDate };
}
