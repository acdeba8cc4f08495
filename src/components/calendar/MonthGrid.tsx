import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CalendarFilters } from '../../hooks/calendar/useCalendarResources';
import { useDailyShiftCounts } from '../../hooks/calendar/useDailyShiftCounts';
import { useToday } from '../../hooks/session/useMe';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { listMonthWeeks } from '../../utils/calendarLayout';
import { getMonthPeriod, getWeekPeriod, listDates } from '../../utils/dates';
import { formatDuration } from '../../utils/numbers';
import { formatWeekday } from '../../utils/shifts';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

type Props = { date: string; filters: CalendarFilters; onSelectDate: (date: string) => void };

export function MonthGrid({ date, filters, onSelectDate }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const today = useToday();
  const month = getMonthPeriod(date);
  const { totals, describeDate } = useDailyShiftCounts(month, filters);
  const shiftCount = totals?.reduce((sum, total) => sum + total.shift_count, 0) ?? 0;
  const minutes = totals?.reduce((sum, total) => sum + total.minutes, 0) ?? 0;

  function renderDay(day: string | null, index: number) {
    if (!day) return <View key={index} style={styles.day} />;
    const { count, label } = describeDate(day);
    const isSelected = day === date;
    const selectedColor = isSelected ? 'onBrand' : undefined;
    return (
      <Touchable
        key={day}
        aria-label={label}
        onPress={() => onSelectDate(day)}
        style={[styles.day, day === today && styles.today, isSelected && styles.selectedDay]}
      >
        <AppText variant="strong" color={selectedColor} maxFontSizeMultiplier={1.2}>
          {dayjs(day).date()}
        </AppText>
        {count > 0 && (
          <View style={[styles.count, !isSelected && styles.countPill]}>
            <AppText
              variant="caption"
              color={selectedColor ?? 'brandText'}
              allowFontScaling={false}
            >
              {count}
            </AppText>
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <Row gap="none" aria-hidden>
        {listDates(getWeekPeriod(date)).map((day) => (
          <AppText key={day} variant="caption" align="center" style={styles.weekday}>
            {formatWeekday(day)}
          </AppText>
        ))}
      </Row>
      {listMonthWeeks(month).map((week, index) => (
        <Row key={index} gap="none">
          {week.map(renderDay)}
        </Row>
      ))}
      <AppText variant="secondary" align="center">
        {totals &&
          t('calendar.monthSummary', { count: shiftCount, duration: formatDuration(minutes) })}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  card: { paddingHorizontal: SPACING.xs, gap: SPACING.xs },
  weekday: { flex: 1 },
  day: { flex: 1, height: 50, alignItems: 'center', paddingTop: 5, borderRadius: RADIUS.input },
  today: { backgroundColor: colors.surfaceRaised },
  selectedDay: { backgroundColor: colors.brand },
  count: { minWidth: 22, alignItems: 'center', paddingHorizontal: 5, paddingVertical: 1 },
  countPill: { borderRadius: RADIUS.pill, backgroundColor: tones.brand.background },
}));
