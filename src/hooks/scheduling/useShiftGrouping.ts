import type { Grouping } from '../../components/layout/GroupedList';
import { formatDayHeading } from '../../utils/dateFormats';
import { formatDuration } from '../../utils/numbers';
import { getDurationMinutes, type Shift } from '../../utils/shifts';
import { useToday } from '../session/useMe';

const getShiftDate = (shift: Shift) => shift.date;

/** Groups a list of shifts by start date, with each date's hours. */
export function useShiftGrouping(): Grouping<Shift> {
  const today = useToday();
  return {
    getKey: getShiftDate,
    describe: (date, shifts) => ({
      title: formatDayHeading(date, today),
      detail: formatDuration(shifts.reduce((sum, shift) => sum + getDurationMinutes(shift), 0)),
    }),
  };
}
