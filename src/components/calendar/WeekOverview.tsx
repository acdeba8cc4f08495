import { FlashList } from '@shopify/flash-list';
import { useMemo, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { useCalendarResources } from '../../hooks/calendar/useCalendarResources';
import { useShiftTotals } from '../../hooks/scheduling/useShifts';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { WEEK_STRIP_PADDING } from '../../utils/calendarLayout';
import { getWeekPeriod } from '../../utils/dates';
import { CalendarFallback } from './CalendarFallback';
import { CreateShiftButton } from './CreateShiftButton';
import { NoResources } from './NoResources';
import { WeekRow } from './WeekRow';
import { WeekStrip } from './WeekStrip';

type Props = Omit<ComponentProps<typeof WeekRow>, 'resource' | 'totals'>;

/** One row per technician or location, with the hours booked on each day. */
export function WeekOverview(props: Props) {
  const { date, grouping, filters, onOpenDay } = props;
  const refreshProps = usePullToRefresh();
  const totalsQuery = useShiftTotals({ ...getWeekPeriod(date), ...filters, group_by: grouping });
  const totals = totalsQuery.data?.totals;
  const bookedIds = useMemo(() => new Set(totals?.map(({ group_id }) => group_id)), [totals]);
  const { resources, query } = useCalendarResources(grouping, filters, bookedIds);

  function renderRows() {
    if (!resources) return <CalendarFallback query={query} />;
    if (!totals) return <CalendarFallback query={totalsQuery} />;
    if (resources.length === 0) return <NoResources date={date} />;
    return (
      <>
        <FlashList
          data={resources}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <WeekRow
              {...props}
              resource={item}
              totals={totals.filter(({ group_id }) => group_id === item.id)}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          {...refreshProps}
        />
        <CreateShiftButton date={date} {...filters} />
      </>
    );
  }

  return (
    <>
      <WeekStrip date={date} filters={filters} onSelect={onOpenDay} />
      {renderRows()}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: WEEK_STRIP_PADDING, paddingBottom: 88 },
});
