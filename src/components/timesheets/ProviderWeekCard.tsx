import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { useToday } from '../../hooks/session/useMe';
import { useTimeEntrySummary, useWeekSheet } from '../../hooks/timesheets/useTimeEntries';
import { useQueueItems } from '../../offline/useQueue';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { addDays, getWeekPeriod } from '../../utils/dates';
import { formatDuration } from '../../utils/numbers';
import { describeDayCell } from '../../utils/timeEntryLabels';
import { SkeletonList } from '../feedback/SkeletonList';
import { AppText } from '../ui/AppText';
import { CardHeader, ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { Column, Row } from '../ui/Stack';
import { STATUS_STYLES } from './EntryStatus';
import { sumWorkedMinutes, ValueBreakdown } from './EntryTotals';

const BAR_MAX_HEIGHT = 62;
const BAR_MIN_HEIGHT = 5;
const FULL_DAY_MINUTES = 9 * 60;
// Work is often reviewed in a later week than its own.
const REJECTION_LOOKBACK_DAYS = 28;

export function ProviderWeekCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const week = getWeekPeriod(useToday());
  const { data: summary, isFetching } = useTimeEntrySummary(week);
  const days = useWeekSheet(week.date_from).data?.rows[0]?.days;
  const rejectionFilters = {
    status: 'rejected',
    date_from: addDays(week.date_from, -REJECTION_LOOKBACK_DAYS),
    date_to: week.date_to,
  } as const;
  const rejectedCount = useTimeEntrySummary(rejectionFilters).data?.rejected.count ?? 0;
  const failedCount = useQueueItems('time_entry').filter(({ state }) => state === 'failed').length;
  const openHours = () => navigation.navigate('Tabs', { screen: 'HoursTab', params: {} });

  if (!summary && isFetching) return <SkeletonList rowCount={2} />;
  return (
    <ListCard>
      <CardHeader
        title={t('common.period.thisWeek')}
        action={{ label: t('timesheets.home.seeHours'), onPress: openHours }}
      />
      {summary ? (
        <Row align="flex-end" justify="space-between" wrap style={styles.body}>
          <Column gap="xs">
            <AppText variant="figure">{formatDuration(sumWorkedMinutes(summary))}</AppText>
            <ValueBreakdown summary={summary} />
          </Column>
          {days && <DayBars days={days} />}
        </Row>
      ) : (
        <AppText variant="secondary" style={styles.body}>
          {t('common.states.failed.title')}
        </AppText>
      )}
      {failedCount > 0 && (
        <ListRow
          leading={<IconBadge icon={CircleAlert} tone="danger" />}
          title={t('timesheets.home.failed', { count: failedCount })}
          subtitle={t('timesheets.home.fixHint')}
          onPress={openHours}
        />
      )}
      {rejectedCount > 0 && (
        <ListRow
          leading={<IconBadge {...STATUS_STYLES.rejected} />}
          title={t('timesheets.home.rejected', { count: rejectedCount })}
          subtitle={t('timesheets.home.fixHint')}
          onPress={() => navigation.navigate('TimeEntries', rejectionFilters)}
        />
      )}
    </ListCard>
  );
}

function DayBars({ days }: { days: Schemas['WeekSheetCell'][] }) {
  const { colors } = useTheme();
  const today = useToday();
  const maxMinutes = Math.max(FULL_DAY_MINUTES, ...days.map((day) => day.minutes));
  return (
    <View
      accessible
      role="img"
      aria-label={days.map((day) => describeDayCell(day, today)).join('. ')}
      style={styles.bars}
    >
      {days.map(({ date, minutes, status }) => (
        <Column key={date} gap="xs" align="center" grow>
          <View
            style={[
              styles.bar,
              {
                height: Math.max(BAR_MIN_HEIGHT, (minutes / maxMinutes) * BAR_MAX_HEIGHT),
                backgroundColor: colors[status ? STATUS_STYLES[status].tone : 'border'],
              },
            ]}
          />
          <AppText
            variant={date === today ? 'chip' : 'caption'}
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {dayjs(date).format('ddd').charAt(0).toUpperCase()}
          </AppText>
        </Column>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { paddingVertical: SPACING.md },
  bars: { flexDirection: 'row', alignItems: 'flex-end', flex: 1, minWidth: 98, maxWidth: 170 },
  bar: { width: '62%', borderRadius: 5 },
  weekday: { lineHeight: 16 },
});
