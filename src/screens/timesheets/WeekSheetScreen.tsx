import dayjs from 'dayjs';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { QueryView } from '../../components/feedback/QueryView';
import { StateView } from '../../components/feedback/StateView';
import { GroupedList } from '../../components/layout/GroupedList';
import { Screen } from '../../components/layout/Screen';
import { WeekSheetLegend } from '../../components/timesheets/WeekSheetLegend';
import { WeekSheetRow } from '../../components/timesheets/WeekSheetRow';
import { AppText } from '../../components/ui/AppText';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { PeriodStepper } from '../../components/ui/PeriodStepper';
import { Column, Row } from '../../components/ui/Stack';
import { useToday } from '../../hooks/session/useMe';
import { useWeekSheet } from '../../hooks/timesheets/useTimeEntries';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { appendCount } from '../../utils/appendCount';
import { formatPeriod } from '../../utils/dateFormats';
import { addDays, getWeekPeriod, listDates } from '../../utils/dates';
import { formatDuration } from '../../utils/numbers';

type SheetRow = Schemas['WeekSheetRow'];

const ROW_FILTERS = {
  all: () => true,
  pending: (row: SheetRow) => row.days.some((day) => day.status === 'pending'),
  missing: (row: SheetRow) => row.days.some((day) => day.is_missing),
};
const FILTER_NAMES = ['all', 'pending', 'missing'] as const;

export function WeekSheetScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const refreshProps = usePullToRefresh();
  const [week, setWeek] = useState(getWeekPeriod(today));
  const [filterName, setFilterName] = useState<keyof typeof ROW_FILTERS>('all');
  const query = useWeekSheet(week.date_from);
  const rows = query.data?.rows ?? [];
  const totalMinutes = rows.reduce((total, row) => total + row.minutes, 0);

  const toolbar = (
    <>
      <Row gap="sm" justify="space-between" wrap>
        <Column gap="none">
          <AppText variant="secondary">{t('timesheets.weekSheet.total')}</AppText>
          <AppText variant="figure">{query.data ? formatDuration(totalMinutes) : '—'}</AppText>
        </Column>
        <PeriodStepper
          label={formatPeriod(week, today)}
          onStep={(direction) => setWeek(getWeekPeriod(addDays(week.date_from, direction * 7)))}
        />
      </Row>
      <ChipRow>
        {FILTER_NAMES.map((name) => (
          <Chip
            key={name}
            label={appendCount(
              t(`timesheets.weekSheet.filters.${name}`),
              rows.filter(ROW_FILTERS[name]).length,
            )}
            selected={name === filterName}
            onPress={() => setFilterName(name)}
          />
        ))}
      </ChipRow>
      <Row gap="xs" aria-hidden style={styles.days}>
        {listDates(week).map((date) => (
          <Column key={date} gap="none" align="center" grow>
            <AppText variant="caption">{dayjs(date).format('ddd')}</AppText>
            <AppText variant="label" color={date === today ? 'brandText' : 'textPrimary'}>
              {dayjs(date).format('D')}
            </AppText>
          </Column>
        ))}
      </Row>
    </>
  );
  const emptyName = rows.length > 0 ? 'noMatch' : 'empty';
  const clearAction = { label: t('common.clearFilters'), onPress: () => setFilterName('all') };
  return (
    <Screen title={t('timesheets.weekSheet.title')} toolbar={toolbar}>
      <GroupedList
        items={rows.filter(ROW_FILTERS[filterName])}
        getItemKey={(row) => row.member_id}
        renderRow={(row) => <WeekSheetRow row={row} />}
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <StateView
                icon={Users}
                title={t(`timesheets.weekSheet.${emptyName}.title`)}
                message={t(`timesheets.weekSheet.${emptyName}.message`)}
                action={rows.length > 0 ? clearAction : undefined}
              />
            )}
          </QueryView>
        }
        ListFooterComponent={rows.length > 0 ? <WeekSheetLegend /> : null}
        {...refreshProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Lines the days up with the cells, which sit inside a card's border and padding.
  days: { paddingHorizontal: 15, marginBottom: -4 },
});
