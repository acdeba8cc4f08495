import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useShiftGrouping } from '../../hooks/scheduling/useShiftGrouping';
import { useShiftsInPeriod } from '../../hooks/scheduling/useShifts';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { SPACING } from '../../theme/tokens';
import { getWeekPeriod } from '../../utils/dates';
import { QueryFallback } from '../feedback/QueryView';
import { StateView } from '../feedback/StateView';
import { GroupedList } from '../layout/GroupedList';
import { ShiftRow } from '../scheduling/ShiftRow';
import { WeekStrip } from './WeekStrip';

type Props = { date: string; span: 'day' | 'week'; onOpenDay: (date: string) => void };

/** A provider's own shifts of one day or week, as a read-only list. */
export function AgendaView({ date, span, onOpenDay }: Props) {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh();
  const { shifts, query } = useShiftsInPeriod(
    span === 'week' ? getWeekPeriod(date) : { date_from: date, date_to: date },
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
      <View style={styles.strip}>
        <WeekStrip date={date} filters={{}} marksDate={span === 'day'} onSelect={onOpenDay} />
      </View>
      <GroupedList
        items={shifts ?? []}
        getItemKey={(shift) => shift.id}
        grouping={useShiftGrouping()}
        renderRow={(shift) => <ShiftRow shift={shift} />}
        ListEmptyComponent={shifts ? emptyState : <QueryFallback query={query} />}
        {...refreshProps}
      />
    </>
  );
}

const styles = StyleSheet.create({ strip: { paddingBottom: SPACING.md } });
