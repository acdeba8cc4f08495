import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '../../hooks/session/useMe';
import { useNow } from '../../hooks/useNow';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { formatDayHeading } from '../../utils/dateFormats';
import { formatOrderNumber } from '../../utils/orders';
import { getShiftPhase, type Shift } from '../../utils/shifts';
import { joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { StatusPill } from '../ui/StatusPill';

type Props = {
  shift: Shift;
  /** For a list that is not grouped by date. */
  showsDate?: boolean;
  /** Titles the row with the technician instead of the location. */
  showsMember?: boolean;
  /** For a list that belongs to one order. */
  hidesOrder?: boolean;
};

export const ShiftRow = memo(function ShiftRow({
  shift,
  showsDate,
  showsMember,
  hidesOrder,
}: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const phase = getShiftPhase(shift, useNow());
  const { location } = shift;
  const order = hidesOrder ? null : shift.order;
  const details = showsMember
    ? joinDetails(location.name, order && formatOrderNumber(order.number))
    : joinDetails(order && formatOrderNumber(order.number), order?.summary || location.address);
  return (
    <ListRow
      title={showsMember ? shift.member_name : location.name}
      subtitle={joinDetails(showsDate && formatDayHeading(shift.date, today), details)}
      leading={
        <View style={styles.leading}>
          <View>
            <AppText variant="strong" tabular>
              {shift.start}
            </AppText>
            <AppText variant="secondary" tabular>
              {shift.end}
            </AppText>
          </View>
          <View style={[styles.bar, phase === 'past' && styles.pastBar]} />
        </View>
      }
      trailing={
        phase === 'current' ? (
          <StatusPill label={t('calendar.phases.current')} tone="brand" />
        ) : undefined
      }
      onPress={() => navigation.navigate('ShiftDetail', { id: shift.id })}
    />
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  leading: { flexDirection: 'row', gap: SPACING.md },
  bar: { width: 3, borderRadius: RADIUS.pill, backgroundColor: colors.brand },
  pastBar: { backgroundColor: colors.border },
}));
