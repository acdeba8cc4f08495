import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo } from 'react';

import type { Schemas } from '../../api/types';
import { useToday } from '../../hooks/session/useMe';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SIZES, SPACING } from '../../theme/tokens';
import { formatDuration } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { describeDayCell, formatCompactDuration } from '../../utils/timeEntryLabels';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { STATUS_STYLES } from './EntryStatus';

type Cell = Schemas['WeekSheetCell'];
type Props = { row: Schemas['WeekSheetRow'] };

export const WeekSheetRow = memo(function WeekSheetRow({ row }: Props) {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.row}>
      <Row gap="sm">
        <Avatar name={row.member_name} size={26} />
        <AppText variant="strong" numberOfLines={1} style={styles.name}>
          {row.member_name}
        </AppText>
        <AppText variant="strong" color={row.minutes ? 'textPrimary' : 'textSecondary'} tabular>
          {formatDuration(row.minutes)}
        </AppText>
      </Row>
      <Row gap="xs">
        {row.days.map((cell) => (
          <DayCell key={cell.date} row={row} cell={cell} />
        ))}
      </Row>
    </Column>
  );
});

function DayCell({ row, cell }: Props & { cell: Cell }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const navigation = useNavigation();
  const today = useToday();
  const statusStyle = cell.status && STATUS_STYLES[cell.status];
  const filters = { member_id: row.member_id, date_from: cell.date, date_to: cell.date };
  return (
    <Touchable
      aria-label={joinDetails(row.member_name, describeDayCell(cell, today))}
      hitSlop={2}
      onPress={() => navigation.navigate('TimeEntries', filters)}
      style={[
        styles.cell,
        statusStyle && { backgroundColor: tones[statusStyle.tone].background },
        cell.is_missing && styles.missingCell,
      ]}
    >
      {statusStyle && <Icon icon={statusStyle.icon} size={12} color={statusStyle.tone} />}
      {cell.minutes > 0 && (
        <AppText variant="chip" numberOfLines={1} adjustsFontSizeToFit style={styles.hours}>
          {formatCompactDuration(cell.minutes)}
        </AppText>
      )}
      {cell.is_missing && <Icon icon={CircleAlert} size={14} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingVertical: SPACING.md },
  name: { flex: 1 },
  cell: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surfaceRaised,
  },
  missingCell: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
    backgroundColor: colors.surface,
  },
  hours: { fontSize: 11, letterSpacing: -0.2 },
}));
