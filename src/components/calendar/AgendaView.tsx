import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Calendar } from '../../hooks/calendar/useCalendarState';
import { useShiftGrouping } from '../../hooks/scheduling/useShiftGrouping';
import { useShiftsInPeriod } from '../../hooks/scheduling/useShifts';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { SPACING } from '../../theme/tokens';
import { getWeekPeriod } from '../../utils/dates';
import { QueryFallback } from '../feedback/QueryView';
import { StateView } from '../feedback/StateView';
import { GroupedList } from '../layout/GroupedList';
import { ShiftRow } from '../scheduling/ShiftRow';
import { MonthGrid } from './MonthGrid';
import { WeekStrip } from './WeekStrip';

type Props = { date: string; view: Calendar['view']; onSelectDate: (date: string) => void };

/** A provider's own shifts as a read-only list, which opens offline near today. */
export function AgendaView({ date, view, onSelectDate }: Props) {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh();
  const { shifts, query } = useShiftsInPeriod(
    view === 'week' ? getWeekPeriod(date) : { date_from: date, date_to: date },
  );
  const emptyState = (
    <StateView
      icon={CalendarDays}
      title={t('calendar.empty.title')}
      message={t('calendar.empty.provider')}
    />
  );
  return (
    <>
      {view !== 'month' && (
        <View style={styles.strip}>
          <WeekStrip date={date} filters={{}} marksDate={view === 'day'} onSelect={onSelectDate} />
        </View>
      )}
      <GroupedList
        items={shifts ?? []}
        getItemKey={(shift) => shift.id}
        header={
          view === 'month' ? (
            <MonthGrid date={date} filters={{}} onSelectDate={onSelectDate} />
          ) : null
        }
        grouping={useShiftGrouping()}
        renderRow={(shift) => <ShiftRow shift={shift} />}
        ListEmptyComponent={shifts ? emptyState : <QueryFallback query={query} />}
        {...refreshProps}
      />
    </>
  );
}

const styles = StyleSheet.create({ strip: { paddingBottom: SPACING.md } });
