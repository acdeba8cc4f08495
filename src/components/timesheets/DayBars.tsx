import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { useToday } from '../../hooks/session/useMe';
import { useTheme } from '../../theme/ThemeProvider';
import { describeDayCell } from '../../utils/timeEntryLabels';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Stack';
import { STATUS_STYLES } from './EntryStatus';

type Props = { days: Schemas['WeekSheetCell'][] };

const BAR_MAX_HEIGHT = 62;
const BAR_MIN_HEIGHT = 5;
const FULL_DAY_MINUTES = 9 * 60;

/** A week's worked time, as one bar a day in the color of its status. */
export function DayBars({ days }: Props) {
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
  bars: { flexDirection: 'row', alignItems: 'flex-end', flex: 1, minWidth: 98, maxWidth: 170 },
  bar: { width: '62%', borderRadius: 5 },
  weekday: { lineHeight: 16 },
});
