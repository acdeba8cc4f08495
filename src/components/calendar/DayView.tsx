import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  useCalendarResources,
  type CalendarFilters,
  type CalendarGrouping,
} from '../../hooks/calendar/useCalendarResources';
import { useShifts } from '../../hooks/scheduling/useShifts';
import { layoutBlocks, type GridColumn } from '../../utils/calendarLayout';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Row } from '../ui/Stack';
import { CalendarFallback } from './CalendarFallback';
import { CreateShiftButton } from './CreateShiftButton';
import { NoResources } from './NoResources';
import { TimeGrid } from './TimeGrid';
import { WeekStrip } from './WeekStrip';

type Props = {
  date: string;
  grouping: CalendarGrouping;
  filters: CalendarFilters;
  /** The technician or location to scroll to. */
  focusedId: string | undefined;
  onSelectDate: (date: string) => void;
};

const MIN_COLUMN_WIDTH = 104;

/** One column per technician or location. */
export function DayView({ date, grouping, filters, focusedId, onSelectDate }: Props) {
  const [dropDate, setDropDate] = useState<string | null>(null);
  const shiftsQuery = useShifts({ date_from: date, date_to: date, ...filters });
  const shifts = shiftsQuery.data;
  const ownerKey = `${grouping}_id` as const;
  const bookedIds = useMemo(
    () => new Set(shifts?.map((shift) => shift[ownerKey])),
    [shifts, ownerKey],
  );
  const { resources, query } = useCalendarResources(grouping, filters, bookedIds);
  const columns = useMemo(
    () =>
      resources?.map(({ id, name }): GridColumn => ({
        key: id,
        title: name,
        date,
        owner: { ...filters, [ownerKey]: id },
        blocks: layoutBlocks(shifts?.filter((shift) => shift[ownerKey] === id) ?? [], date),
      })),
    [resources, shifts, date, filters, ownerKey],
  );

  function renderHeader({ title }: GridColumn) {
    return (
      <Row gap="xs" style={styles.header}>
        {grouping === 'member' && <Avatar name={title} size={26} />}
        <AppText variant="chip" numberOfLines={2} maxFontSizeMultiplier={1.2} style={styles.title}>
          {title}
        </AppText>
      </Row>
    );
  }

  function renderGrid() {
    if (!columns) return <CalendarFallback query={query} />;
    if (!shifts && (!shiftsQuery.isFetching || focusedId))
      return <CalendarFallback query={shiftsQuery} />;
    if (columns.length === 0) return <NoResources date={date} />;
    const focusedIndex = columns.findIndex(({ key }) => key === focusedId);
    return (
      <TimeGrid
        key={`${grouping}:${filters.member_id}:${filters.location_id}`}
        columns={columns}
        grouping={grouping}
        minColumnWidth={MIN_COLUMN_WIDTH}
        isLoading={!shifts}
        initialColumnIndex={Math.max(focusedIndex, 0)}
        renderHeader={renderHeader}
        onStripHover={setDropDate}
        createButton={<CreateShiftButton date={date} {...filters} />}
      />
    );
  }

  return (
    <>
      <WeekStrip
        date={date}
        filters={filters}
        marksDate
        dropDate={dropDate}
        onSelect={onSelectDate}
      />
      {renderGrid()}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingRight: 4 },
  title: { flex: 1, marginLeft: 2 },
});
