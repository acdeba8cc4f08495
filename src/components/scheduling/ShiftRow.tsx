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
  /** Defaults to the location's name. */
  title?: string;
  /** Defaults to the order, or else the address. */
  subtitle?: string;
  /** For a list that is not grouped by date. */
  showsDate?: boolean;
};

function describeWork({ order, location }: Shift): string {
  return joinDetails(order && formatOrderNumber(order.number), order?.summary || location.address);
}

export const ShiftRow = memo(function ShiftRow(props: Props) {
  const { shift, title = shift.location.name, subtitle = describeWork(shift), showsDate } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const phase = getShiftPhase(shift, useNow());
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(showsDate && formatDayHeading(shift.date, today), subtitle)}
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
