import Ban from 'lucide-react-native/icons/ban';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/layout/PagedList';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { Screen } from '../../components/layout/Screen';
import { PayoutMenu } from '../../components/payouts/PayoutMenu';
import { PayoutOverview } from '../../components/payouts/PayoutOverview';
import { PayPayoutButton } from '../../components/payouts/PayPayoutButton';
import { StatementEntryRow } from '../../components/payouts/StatementEntryRow';
import { IconButton } from '../../components/ui/IconButton';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { useShareDownload } from '../../hooks/api/useShareDownload';
import { usePayout, useStatementEntries } from '../../hooks/payouts/usePayouts';
import { useRole } from '../../hooks/session/useMe';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { buildStatementFileName } from '../../utils/payouts';

type Props = ScreenProps<'PayoutDetail'>;

export function PayoutDetailScreen({ route }: Props) {
  const { id } = route.params;
  const { t } = useTranslation();
  const { isAdmin } = useRole();
  const isOnline = useIsOnline();
  const entriesQuery = useStatementEntries(id);
  const sharePdf = useShareDownload('/payouts/{id}/pdf');
  return (
    <RecordLoader title={t('payouts.detail')} query={usePayout(id)}>
      {(payout) => (
        <Screen
          title={t('payouts.detail')}
          actions={
            <>
              <IconButton
                icon={Share}
                label={t('payouts.sharePdf')}
                disabled={!isOnline || sharePdf.isPending}
                onPress={() => sharePdf.mutate({ id, fileName: buildStatementFileName(payout) })}
              />
              {isAdmin && <PayoutMenu payout={payout} />}
            </>
          }
          footer={isAdmin && payout.status === 'unpaid' && <PayPayoutButton payout={payout} />}
        >
          <PagedList
            query={entriesQuery}
            header={
              <>
                <PayoutOverview payout={payout} />
                {payout.status !== 'cancelled' && <SectionHeading title={t('payouts.entries')} />}
              </>
            }
            renderRow={(entry) => <StatementEntryRow entry={entry} />}
            empty={{
              icon: Ban,
              tone: 'neutral',
              title: t('payouts.revert.cancel.done'),
              message: t('payouts.empty.cancelledEntries'),
            }}
          />
        </Screen>
      )}
    </RecordLoader>
  );
}
