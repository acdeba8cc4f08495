import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { Schemas } from '../../api/types';
import { joinDetails } from '../../utils/text';
import { formatEntryAmount, formatEntryTimeRange } from '../../utils/timeEntryLabels';
import { AppText } from '../ui/AppText';
import { DatedEntryRow } from './DatedEntryRow';
import { EntryStatusPill, STATUS_STYLES } from './EntryStatus';

type Props = { entry: Schemas['TimeEntry'] };

/** An entry as its provider sees it. */
export const OwnEntryRow = memo(function OwnEntryRow({ entry }: Props) {
  const navigation = useNavigation();
  return (
    <DatedEntryRow
      date={entry.date}
      details={joinDetails(formatEntryTimeRange(entry), formatEntryAmount(entry))}
      value={entry.value}
      badge={STATUS_STYLES[entry.status]}
      statusPill={<EntryStatusPill status={entry.status} />}
      onPress={() => navigation.navigate('TimeEntryDetail', { id: entry.id })}
    >
      {entry.contract_name ? (
        <AppText variant="secondary" numberOfLines={1}>
          {entry.contract_name}
        </AppText>
      ) : null}
      {entry.reject_reason ? (
        <AppText variant="secondary" color="danger" numberOfLines={2}>
          {entry.reject_reason}
        </AppText>
      ) : null}
    </DatedEntryRow>
  );
});
