import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/session/useMe';
import { useTimeEntrySummary } from '../../hooks/timesheets/useTimeEntries';
import { useQueueItems } from '../../offline/useQueue';
import { addDays, getWeekPeriod } from '../../utils/dates';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { STATUS_STYLES } from './EntryStatus';

// Work is often reviewed in a later week than its own.
const REJECTION_LOOKBACK_DAYS = 28;

/** The provider's entries that the server refused or an approver rejected, if there are any. */
export function EntriesToFixCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const week = getWeekPeriod(useToday());
  const rejectionFilters = {
    status: 'rejected',
    date_from: addDays(week.date_from, -REJECTION_LOOKBACK_DAYS),
    date_to: week.date_to,
  } as const;
  const rejectedCount = useTimeEntrySummary(rejectionFilters).data?.rejected.count ?? 0;
  const failedCount = useQueueItems('time_entry').filter(({ state }) => state === 'failed').length;
  if (failedCount === 0 && rejectedCount === 0) return null;
  return (
    <ListCard>
      {failedCount > 0 && (
        <ListRow
          leading={<IconBadge icon={CircleAlert} tone="danger" />}
          title={t('timesheets.home.failed', { count: failedCount })}
          subtitle={t('timesheets.home.fixHint')}
          onPress={() => navigation.navigate('Tabs', { screen: 'HoursTab', params: {} })}
        />
      )}
      {rejectedCount > 0 && (
        <ListRow
          leading={<IconBadge {...STATUS_STYLES.rejected} />}
          title={t('timesheets.home.rejected', { count: rejectedCount })}
          subtitle={t('timesheets.home.fixHint')}
          onPress={() => navigation.navigate('TimeEntries', rejectionFilters)}
        />
      )}
    </ListCard>
  );
}
