import { useMemo } from 'react';

import type { CalendarFilters, CalendarGrouping } from '../../hooks/calendar/useCalendarResources';
import { useShifts } from '../../hooks/scheduling/useShifts';
import { layoutBlocks, type GridColumn } from '../../utils/calendarLayout';
import { getWeekPeriod, listDates } from '../../utils/dates';
import { Touchable } from '../ui/Touchable';
import { CalendarFallback } from './CalendarFallback';
import { CreateShiftButton } from './CreateShiftButton';
import { TimeGrid } from './TimeGrid';
import { DayLabel } from './WeekStrip';

type Props = {
  date: string;
  grouping: CalendarGrouping;
  filters: CalendarFilters;
  onOpenDay: (date: string) => void;
};

const MIN_COLUMN_WIDTH = 36;

/** The week of one technician or location, with a column per day. */
export function WeekGridView({ date, grouping, filters, onOpenDay }: Props) {
  const query = useShifts({ ...getWeekPeriod(date), ...filters });
  const shifts = query.data;
  const columns = useMemo(
    () =>
      listDates(getWeekPeriod(date)).map((day): GridColumn => ({
        key: day,
        title: day,
        date: day,
        owner: filters,
        blocks: layoutBlocks(shifts ?? [], day),
      })),
    [date, filters, shifts],
  );
  if (!shifts && !query.isFetching) return <CalendarFallback query={query} />;
  return (
    <TimeGrid
      columns={columns}
      grouping={grouping}
      minColumnWidth={MIN_COLUMN_WIDTH}
      isLoading={!shifts}
      renderHeader={(column) => (
        <Touchable hitSlop={4} onPress={() => onOpenDay(column.date)}>
          <DayLabel date={column.date} />
        </Touchable>
      )}
      createButton={<CreateShiftButton date={date} {...filters} />}
    />
  );
}
