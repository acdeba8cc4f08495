import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { useToday } from '../../hooks/session/useMe';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { SPACING } from '../../theme/tokens';
import { formatDay } from '../../utils/dateFormats';
import { formatCurrency } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { formatEntryAmount, formatEntryTimeRange } from '../../utils/timeEntryLabels';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { EntryStatusPill } from './EntryStatus';
import { ReviewFlagPill } from './ReviewFlags';

type Props = {
  entry: Schemas['TimeEntry'];
  /** For a list that is not grouped by day. */
  showsDate?: boolean;
  /** False where the list itself says that its entries are pending. */
  showsStatus?: boolean;
  /** False in a list of one contract's entries. */
  showsContract?: boolean;
};

/** An entry as admins and staff see it: led by the person, with its review flags. */
export const TimeEntryRow = memo(function TimeEntryRow({
  entry,
  showsDate = false,
  showsStatus = true,
  showsContract = true,
}: Props) {
  const navigation = useNavigation();
  const today = useToday();
  const isNarrow = useIsNarrow();
  const details = joinDetails(
    showsDate && formatDay(entry.date, today),
    formatEntryTimeRange(entry),
    showsContract && entry.contract_name,
  );
  return (
    <Touchable
      onPress={() => navigation.navigate('TimeEntryDetail', { id: entry.id })}
      style={styles.row}
    >
      {!isNarrow && <Avatar name={entry.member_name} />}
      <Column gap="none" grow>
        <Row gap="sm" align="flex-start">
          <AppText variant="strong" numberOfLines={1} style={styles.text}>
            {entry.member_name}
          </AppText>
          <AppText variant="strong" tabular>
            {formatCurrency(entry.value)}
          </AppText>
        </Row>
        <Row gap="sm" align="flex-start">
          <AppText variant="secondary" numberOfLines={1} style={styles.text}>
            {details}
          </AppText>
          <AppText variant="secondary">{formatEntryAmount(entry)}</AppText>
        </Row>
        {(showsStatus || entry.flags.length > 0) && (
          <Row gap="xs" wrap style={styles.pills}>
            {showsStatus && <EntryStatusPill status={entry.status} />}
            {entry.flags.map((flag) => (
              <ReviewFlagPill key={flag.code} flag={flag} />
            ))}
          </Row>
        )}
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingVertical: SPACING.md },
  text: { flex: 1 },
  pills: { marginTop: 6 },
});
