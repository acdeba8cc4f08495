import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { usePayouts } from '../../hooks/payouts/usePayouts';
import { useCancelFutureShifts, useShiftPages } from '../../hooks/scheduling/useShifts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatCurrency } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { useFeedback } from '../feedback/FeedbackContext';
import { StateView } from '../feedback/StateView';
import { PayoutRow } from '../payouts/PayoutRow';
import { ShiftRow } from '../scheduling/ShiftRow';
import { CardHeader, ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { LinkButton } from '../ui/LinkButton';
import { ListRow } from '../ui/ListRow';

type Props = { memberId: string; preview: Schemas['DeactivationPreview'] };

const LISTED_SHIFT_COUNT = 3;

/** What still depends on a person, each with the way to settle it. */
export function OutstandingWork({ memberId, preview }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const payRows = [
    {
      name: 'pending_entries' as const,
      icon: Clock,
      onPress: () => navigation.navigate('TimeEntries', { member_id: memberId, status: 'pending' }),
    },
    {
      name: 'unpaid_entries' as const,
      icon: Wallet,
      onPress: () => navigation.navigate('PayoutEditor', { member_id: memberId }),
    },
  ].filter(({ name }) => preview[name].count > 0);
  const {
    future_shift_count: shiftCount,
    open_orders: orders,
    unpaid_payout_count: payoutCount,
  } = preview;

  if (shiftCount + orders.length + payRows.length + payoutCount === 0) {
    return (
      <StateView
        icon={CircleCheck}
        tone="success"
        title={t('people.deactivation.clearTitle')}
        message={t('people.deactivation.clearMessage')}
      />
    );
  }
  return (
    <>
      {shiftCount > 0 && <FutureShifts memberId={memberId} count={shiftCount} />}
      {orders.length > 0 && (
        <ListCard>
          <CardHeader title={t('people.deactivation.orders')} />
          {orders.map(({ id, number, customer }) => (
            <ListRow
              key={id}
              leading={<IconBadge icon={ClipboardList} tone="warning" />}
              title={joinDetails(t('common.orderNumber', { number }), customer)}
              subtitle={t('people.deactivation.reassign')}
              onPress={() => navigation.navigate('OrderEditor', { id })}
            />
          ))}
        </ListCard>
      )}
      {payRows.length > 0 && (
        <ListCard>
          <CardHeader title={t('people.deactivation.pay')} />
          {payRows.map(({ name, icon, onPress }) => (
            <ListRow
              key={name}
              leading={<IconBadge icon={icon} tone="warning" />}
              title={formatCurrency(preview[name].value)}
              subtitle={t(`people.deactivation.${name}`, { count: preview[name].count })}
              onPress={onPress}
            />
          ))}
        </ListCard>
      )}
      {payoutCount > 0 && <UnpaidPayouts memberId={memberId} />}
    </>
  );
}

function UnpaidPayouts({ memberId }: { memberId: string }) {
  const { t } = useTranslation();
  const payouts = usePayouts({ member_id: memberId, status: 'unpaid' }).data;
  return (
    <ListCard>
      <CardHeader title={t('people.deactivation.payouts')} />
      {payouts?.map((payout) => (
        <PayoutRow key={payout.id} payout={payout} />
      ))}
    </ListCard>
  );
}

function FutureShifts({ memberId, count }: { memberId: string; count: number }) {
  const { t } = useTranslation();
  const { confirm, runAction } = useFeedback();
  const isOnline = useIsOnline();
  const shifts = useShiftPages({
    member_id: memberId,
    upcoming: true,
    limit: LISTED_SHIFT_COUNT,
  }).data;
  const cancelShifts = useCancelFutureShifts();
  const label = t('people.deactivation.cancelShifts', { count });

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('people.deactivation.cancelShiftsTitle'),
      message: t('people.deactivation.cancelShiftsMessage'),
      confirmLabel: label,
      destructive: true,
    });
    if (isConfirmed)
      await runAction(
        () => cancelShifts.mutateAsync({ member_id: memberId }),
        t('people.deactivation.shiftsCancelled'),
      );
  }

  return (
    <ListCard>
      <CardHeader title={t('people.deactivation.shifts')} />
      {shifts?.map((shift) => (
        <ShiftRow key={shift.id} shift={shift} showsDate />
      ))}
      <LinkButton
        label={label}
        disabled={!isOnline || cancelShifts.isPending}
        onPress={confirmCancellation}
      />
    </ListCard>
  );
}
