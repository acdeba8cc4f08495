import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../hooks/session/useMe';
import { useTimeEntries, useTimeEntrySummary } from '../../hooks/timesheets/useTimeEntries';
import { canReviewEntry } from '../../utils/entrySelection';
import { formatCurrency, formatDuration } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { CardFallback } from '../feedback/CardFallback';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';

export function PendingApprovalsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const summaryQuery = useTimeEntrySummary({ reviewable: true });
  // The Hours tab opens on this list, so it appears at once.
  const listQuery = useTimeEntries({ status: 'pending' });
  const openHours = () =>
    navigation.navigate('Tabs', { screen: 'HoursTab', params: { status: 'pending' } });

  const totals = summaryQuery.data?.pending;
  if (!totals) return <CardFallback title={t('timesheets.title')} query={summaryQuery} />;
  if (totals.count === 0) {
    return (
      <ListCard>
        <ListRow
          leading={<IconBadge icon={CheckCheck} tone="success" />}
          title={t('timesheets.list.upToDate.title')}
          subtitle={t('timesheets.home.nothingPending')}
          onPress={openHours}
        />
      </ListCard>
    );
  }

  // Flags are known only for the loaded pages, so a partial count is not shown.
  const flaggedCount = listQuery.hasNextPage
    ? 0
    : listQuery.data?.filter((entry) => canReviewEntry(me, entry) && entry.flags.length).length;
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon={Clock} tone="warning" />}
        title={t('timesheets.home.toApprove', { count: totals.count })}
        subtitle={
          flaggedCount
            ? t('timesheets.home.flagged', { count: flaggedCount })
            : joinDetails(formatDuration(totals.minutes), formatCurrency(totals.value))
        }
        trailing={<Button compact label={t('timesheets.home.review')} onPress={openHours} />}
      />
    </ListCard>
  );
}
