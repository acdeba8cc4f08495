import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { useTimeEntrySummary } from '../../hooks/timesheets/useTimeEntries';
import { formatCurrency, formatDuration } from '../../utils/numbers';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';

type Props = { contractId: string };

export function ContractPendingCard({ contractId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filters = { contract_id: contractId, status: 'pending' } as const;
  const pending = useTimeEntrySummary(filters).data?.pending;
  if (!pending?.count) return null;
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon={Clock} tone="warning" />}
        title={t('contracts.pending.title', { value: formatCurrency(pending.value) })}
        subtitle={t('contracts.pending.detail', { hours: formatDuration(pending.minutes) })}
        onPress={() => navigation.navigate('TimeEntries', filters)}
      />
    </ListCard>
  );
}
