import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useToday } from '../../hooks/session/useMe';
import { formatDayHeading } from '../../utils/dateFormats';
import { formatCurrency, formatDuration } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { AmountRow } from '../finance/AmountRow';
import { AppText } from '../ui/AppText';

type Props = { entry: Schemas['StatementEntry'] };

export function StatementEntryRow({ entry }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <AmountRow
      title={formatDayHeading(entry.date, useToday())}
      subtitle={joinDetails(`${entry.start}–${entry.end}`, entry.contract_name)}
      amount={formatCurrency(entry.value)}
      status={
        <AppText variant="secondary">
          {entry.kind === 'hourly'
            ? formatDuration(entry.minutes)
            : t(`payouts.kinds.${entry.kind}`)}
        </AppText>
      }
      onPress={() => navigation.navigate('TimeEntryDetail', { id: entry.id })}
    />
  );
}
