import { View } from 'react-native';

import { useTimeZone } from '../../hooks/session/useMe';
import { useNow } from '../../hooks/useNow';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';
import { convertMinutesToOffset, GUTTER_WIDTH } from '../../utils/calendarLayout';
import { convertTimeToMinutes, convertToZone } from '../../utils/dates';

/** The `line` crosses a column; the `dot` sits in the hour gutter. */
type Props = { dates: string[]; shape: 'line' | 'dot' };

const DOT_SIZE = 8;

/** Marks the current time while today is among `dates`. */
export function NowMarker({ dates, shape }: Props) {
  const styles = useStyles();
  const now = convertToZone(useNow(), useTimeZone());
  if (!dates.includes(now.date)) return null;
  const top = convertMinutesToOffset(convertTimeToMinutes(now.time));
  return <View style={[styles.marker, styles[shape], { top }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: { position: 'absolute', backgroundColor: colors.danger, pointerEvents: 'none' },
  line: { left: 0, right: 0, height: 2, marginTop: -1 },
  dot: {
    left: GUTTER_WIDTH - DOT_SIZE,
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: -DOT_SIZE / 2,
    borderRadius: RADIUS.pill,
  },
}));
