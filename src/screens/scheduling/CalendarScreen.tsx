import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AgendaView } from '../../components/calendar/AgendaView';
import { CalendarToolbar } from '../../components/calendar/CalendarToolbar';
import { DayView } from '../../components/calendar/DayView';
import { MonthView } from '../../components/calendar/MonthView';
import { WeekGridView } from '../../components/calendar/WeekGridView';
import { WeekOverview } from '../../components/calendar/WeekOverview';
import { Screen } from '../../components/layout/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { CALENDAR_VIEWS, useCalendarState } from '../../hooks/calendar/useCalendarState';
import { useRole, useToday } from '../../hooks/session/useMe';
import { capitalize } from '../../utils/text';

const MIN_FULL_TITLE_WIDTH = 360;

export function CalendarScreen() {
  const { t } = useTranslation();
  const { isManager } = useRole();
  const today = useToday();
  const calendar = useCalendarState();
  const { view, date, grouping, filters, focusedId, update } = calendar;
  const selectDate = (day: string) => update({ date: day });
  const openDay = (day: string, id?: string) => update({ view: 'day', date: day, focusedId: id });
  const hasRoomForName = useWindowDimensions().width >= MIN_FULL_TITLE_WIDTH;
  const monthFormat = hasRoomForName ? 'MMMM' : 'MMM';
  const title = dayjs(date).format(dayjs(date).isSame(today, 'year') ? monthFormat : 'MMM YY');

  function renderView() {
    const viewProps = { date, grouping, filters };
    const filterKey = `${grouping}_id` as const;
    if (!isManager)
      return (
        <AgendaView date={date} view={view} onSelectDate={view === 'week' ? openDay : selectDate} />
      );
    if (view === 'month') return <MonthView {...viewProps} onSelectDate={selectDate} />;
    if (view === 'day')
      return <DayView {...viewProps} focusedId={focusedId} onSelectDate={selectDate} />;
    if (filters[filterKey]) return <WeekGridView {...viewProps} onOpenDay={openDay} />;
    return (
      <WeekOverview
        {...viewProps}
        onOpenDay={openDay}
        onOpenResource={(id) => update({ [filterKey]: id })}
      />
    );
  }

  return (
    <Screen
      title={capitalize(title)}
      actions={
        <View style={styles.views}>
          <SegmentedControl
            label={t('calendar.views.label')}
            options={CALENDAR_VIEWS.map((value) => ({
              value,
              label: t(`calendar.views.${value}`),
            }))}
            value={view}
            onChange={(value) => update({ view: value })}
          />
        </View>
      }
      toolbar={<CalendarToolbar calendar={calendar} />}
    >
      {renderView()}
    </Screen>
  );
}

const styles = StyleSheet.create({ views: { minWidth: 184 } });
