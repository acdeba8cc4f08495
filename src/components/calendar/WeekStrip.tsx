import dayjs from 'dayjs';
import { View } from 'react-native';

import type { CalendarFilters } from '../../hooks/calendar/useCalendarResources';
import { useDailyShiftCounts } from '../../hooks/calendar/useDailyShiftCounts';
import { useToday } from '../../hooks/session/useMe';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';
import { WEEK_STRIP_PADDING } from '../../utils/calendarLayout';
import { getWeekPeriod, listDates } from '../../utils/dates';
import { formatWeekday } from '../../utils/shifts';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

type Props = {
  date: string;
  filters: CalendarFilters;
  /** Marks `date` as the selected day. */
  marksDate?: boolean;
  /** The date under a dragged shift. */
  dropDate?: string | null;
  onSelect: (date: string) => void;
};

export function WeekStrip({ date, filters, marksDate, dropDate, onSelect }: Props) {
  const styles = useStyles();
  const week = getWeekPeriod(date);
  const { describeDate } = useDailyShiftCounts(week, filters);
  return (
    <View style={styles.strip}>
      {listDates(week).map((day) => {
        const isSelected = Boolean(marksDate) && day === date;
        const { count, label } = describeDate(day);
        return (
          <Touchable
            key={day}
            aria-label={label}
            onPress={() => onSelect(day)}
            style={[styles.day, isSelected && styles.selected, day === dropDate && styles.dropDay]}
          >
            <DayLabel date={day} isSelected={isSelected} />
            <View
              style={[styles.dot, count > 0 && (isSelected ? styles.onBrand : styles.booked)]}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

export function DayLabel({ date, isSelected }: { date: string; isSelected?: boolean }) {
  const todayColor = date === useToday() ? 'brandText' : undefined;
  const textProps = {
    color: isSelected ? 'onBrand' : todayColor,
    align: 'center',
    maxFontSizeMultiplier: 1.2,
  } as const;
  return (
    <>
      <AppText variant="caption" {...textProps}>
        {formatWeekday(date)}
      </AppText>
      <AppText variant="heading" {...textProps}>
        {dayjs(date).date()}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  strip: { flexDirection: 'row', paddingHorizontal: WEEK_STRIP_PADDING },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 5,
    borderRadius: RADIUS.input,
    borderWidth: 1.5,
    borderColor: colors.background,
  },
  selected: { backgroundColor: colors.brand, borderColor: colors.brand },
  dropDay: { borderColor: colors.brandText, transform: [{ scale: 1.1 }] },
  dot: { width: 4, height: 4, borderRadius: RADIUS.pill },
  booked: { backgroundColor: tones.brand.foreground },
  onBrand: { backgroundColor: colors.onBrand },
}));
