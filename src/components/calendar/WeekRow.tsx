import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import {
  type CalendarFilters,
  type CalendarGrouping,
  type CalendarResource,
} from '../../hooks/calendar/useCalendarResources';
import { useToday } from '../../hooks/session/useMe';
import { getAccent } from '../../theme/theme';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SIZES, SPACING } from '../../theme/tokens';
import { formatDayHeading } from '../../utils/dateFormats';
import { getWeekPeriod, listDates } from '../../utils/dates';
import { formatDuration } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

type Props = {
  resource: CalendarResource;
  totals: Schemas['ShiftTotal'][];
  date: string;
  grouping: CalendarGrouping;
  filters: CalendarFilters;
  onOpenDay: (date: string, resourceId?: string) => void;
  onOpenResource: (resourceId: string) => void;
};

/** The hours booked for one technician or location on each day of the week of `date`. */
export function WeekRow(props: Props) {
  const { resource, totals, date, grouping, filters, onOpenDay, onOpenResource } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { background, foreground } = getAccent(useTheme(), resource.name);
  const owner = { ...filters, [`${grouping}_id`]: resource.id };

  function renderDay(day: string) {
    const total = totals.find((row) => row.date === day);
    const duration = total && formatDuration(total.minutes);
    return (
      <Touchable
        key={day}
        aria-label={joinDetails(
          resource.name,
          formatDayHeading(day, today),
          duration ?? t('calendar.create'),
        )}
        onPress={() =>
          total
            ? onOpenDay(day, resource.id)
            : navigation.navigate('ShiftEditor', { ...owner, date: day })
        }
        style={[styles.cell, total && { backgroundColor: background, borderColor: background }]}
      >
        {duration ? (
          <AppText variant="chip" maxFontSizeMultiplier={1.1} style={{ color: foreground }}>
            {duration.replace(/\s(00)?/, '')}
          </AppText>
        ) : (
          <View style={styles.emptyMark}>
            <Icon icon={Plus} size={14} />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View>
      <Touchable onPress={() => onOpenResource(resource.id)} style={styles.heading}>
        {grouping === 'member' ? <Avatar name={resource.name} size={26} /> : <Icon icon={MapPin} />}
        <AppText variant="strong" numberOfLines={1} style={styles.name}>
          {resource.name}
        </AppText>
        <AppText variant="secondary" tabular>
          {formatDuration(totals.reduce((sum, { minutes }) => sum + minutes, 0))}
        </AppText>
        <Icon icon={ChevronRight} size={16} />
      </Touchable>
      <View style={styles.cells}>{listDates(getWeekPeriod(date)).map(renderDay)}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  name: { flex: 1 },
  cells: { flexDirection: 'row', paddingBottom: SPACING.sm },
  cell: {
    flex: 1,
    height: SIZES.touchTarget,
    marginHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    borderWidth: 1,
    borderColor: colors.border,
  },
  emptyMark: { opacity: 0.5 },
}));
