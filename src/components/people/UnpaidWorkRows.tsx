import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { useDeactivationPreview } from '../../hooks/members/useMembers';
import { usePayouts } from '../../hooks/payouts/usePayouts';
import { formatCurrency } from '../../utils/numbers';
import { CardFallback } from '../feedback/CardFallback';
import { PayoutRow } from '../payouts/PayoutRow';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { Column } from '../ui/Stack';

type Props = { memberId: string };

/** A person's pending entries, approved work and open payouts. Each row opens its next step. */
export function UnpaidWorkRows({ memberId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useDeactivationPreview(memberId);
  const preview = query.data;
  if (!preview) return <CardFallback title={t('people.unpaidWork.title')} query={query} />;
  const { pending_entries: pending, unpaid_entries: approved } = preview;
  if (pending.count + approved.count + preview.unpaid_payout_count === 0) return null;
  return (
    <Column gap="none">
      {pending.count > 0 && (
        <ListRow
          leading={<IconBadge icon={Clock} tone="warning" />}
          title={formatCurrency(pending.value)}
          subtitle={t('people.unpaidWork.pending', { count: pending.count })}
          onPress={() =>
            navigation.navigate('TimeEntries', { member_id: memberId, status: 'pending' })
          }
        />
      )}
      {approved.count > 0 && (
        <ListRow
          leading={<IconBadge icon={Wallet} tone="warning" />}
          title={formatCurrency(approved.value)}
          subtitle={t('people.unpaidWork.approved', { count: approved.count })}
          onPress={() => navigation.navigate('PayoutEditor', { member_id: memberId })}
        />
      )}
      {preview.unpaid_payout_count > 0 && <UnpaidPayoutRows memberId={memberId} />}
    </Column>
  );
}

function UnpaidPayoutRows({ memberId }: Props) {
  const payouts = usePayouts({ member_id: memberId, status: 'unpaid' }).data;
  return payouts?.map((payout) => <PayoutRow key={payout.id} payout={payout} />);
}
