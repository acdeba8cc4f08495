import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Schemas } from '../../api/types';
import { useRole, useToday } from '../../hooks/session/useMe';
import { SPACING } from '../../theme/tokens';
import { formatDay } from '../../utils/dateFormats';
import { formatCurrency } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { formatEntryAmount, formatEntryTimeRange } from '../../utils/timeEntryLabels';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { EntryStatusPill, STATUS_STYLES } from './EntryStatus';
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
type ContentProps = Props & {
  dateLabel: string | undefined;
  contractName: string | null;
  onPress: () => void;
};

const AVATAR_MIN_WINDOW_WIDTH = 360;

/** Leads with the person for approvers, and with the status for a provider's own entries. */
export const TimeEntryRow = memo(function TimeEntryRow(props: Props) {
  const navigation = useNavigation();
  const today = useToday();
  const Content = useRole().isManager ? TeamEntryContent : OwnEntryContent;
  return (
    <Content
      {...props}
      dateLabel={props.showsDate ? formatDay(props.entry.date, today) : undefined}
      contractName={props.showsContract === false ? null : props.entry.contract_name}
      onPress={() => navigation.navigate('TimeEntryDetail', { id: props.entry.id })}
    />
  );
});

function OwnEntryContent({ entry, dateLabel, contractName, onPress }: ContentProps) {
  return (
    <ListRow
      leading={<IconBadge {...STATUS_STYLES[entry.status]} />}
      title={joinDetails(dateLabel, formatEntryTimeRange(entry))}
      subtitle={joinDetails(formatEntryAmount(entry), formatCurrency(entry.value))}
      trailing={<EntryStatusPill status={entry.status} />}
      onPress={onPress}
    >
      {contractName ? (
        <AppText variant="secondary" numberOfLines={1}>
          {contractName}
        </AppText>
      ) : null}
      {entry.reject_reason ? (
        <AppText variant="secondary" color="danger" numberOfLines={2}>
          {entry.reject_reason}
        </AppText>
      ) : null}
    </ListRow>
  );
}

function TeamEntryContent({
  entry,
  dateLabel,
  contractName,
  showsStatus = true,
  onPress,
}: ContentProps) {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {width / fontScale >= AVATAR_MIN_WINDOW_WIDTH && <Avatar name={entry.member_name} />}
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
            {joinDetails(dateLabel, formatEntryTimeRange(entry), contractName)}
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
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingVertical: SPACING.md },
  text: { flex: 1 },
  pills: { marginTop: 6 },
});
