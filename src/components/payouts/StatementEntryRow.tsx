import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '../../api/types';
import { useToday } from '../../hooks/session/useMe';
import { formatDayHeading } from '../../utils/dateFormats';
import { formatCurrency } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { formatEntryAmount, formatEntryTimeRange } from '../../utils/timeEntryLabels';
import { AmountRow } from '../finance/AmountRow';
import { AppText } from '../ui/AppText';

type Props = { entry: Schemas['StatementEntry'] };

export function StatementEntryRow({ entry }: Props) {
  const navigation = useNavigation();
  return (
    <AmountRow
      title={formatDayHeading(entry.date, useToday())}
      subtitle={joinDetails(formatEntryTimeRange(entry), entry.contract_name)}
      amount={formatCurrency(entry.value)}
      status={<AppText variant="secondary">{formatEntryAmount(entry)}</AppText>}
      onPress={() => navigation.navigate('TimeEntryDetail', { id: entry.id })}
    />
  );
}
