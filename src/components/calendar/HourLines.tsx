import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { GUTTER_WIDTH, HOUR_HEIGHT } from '../../utils/calendarLayout';
import { convertMinutesToTime } from '../../utils/dates';
import { AppText } from '../ui/AppText';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export const HourLines = memo(function HourLines() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.layer}>
      {HOURS.map((hour) => (
        <View key={hour} style={styles.hour}>
          <AppText
            variant="caption"
            align="right"
            tabular
            allowFontScaling={false}
            style={styles.label}
          >
            {hour > 0 && convertMinutesToTime(hour * 60)}
          </AppText>
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  hour: { height: HOUR_HEIGHT, flexDirection: 'row', alignItems: 'flex-start' },
  label: { width: GUTTER_WIDTH, marginTop: -7, paddingRight: SPACING.sm },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
