import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useCancelFutureShifts } from '../../hooks/scheduling/useShifts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatOrderNumber } from '../../utils/orders';
import { joinDetails } from '../../utils/text';
import { useFeedback } from '../feedback/FeedbackContext';
import { StateView } from '../feedback/StateView';
import { CardHeader, ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { LinkButton } from '../ui/LinkButton';
import { ListRow } from '../ui/ListRow';
import { UnpaidWorkRows } from './UnpaidWorkRows';
import { UpcomingShifts } from './UpcomingShifts';

type Props = { memberId: string; preview: Schemas['DeactivationPreview'] };

/** What still depends on a person, each with the way to settle it. */
export function OutstandingWork({ memberId, preview }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { future_shift_count: shiftCount, open_orders: orders } = preview;
  const unpaidCount =
    preview.pending_entries.count + preview.unpaid_entries.count + preview.unpaid_payout_count;

  if (shiftCount + orders.length + unpaidCount === 0) {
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
              title={joinDetails(formatOrderNumber(number), customer)}
              subtitle={t('people.deactivation.reassign')}
              onPress={() => navigation.navigate('OrderEditor', { id })}
            />
          ))}
        </ListCard>
      )}
      {unpaidCount > 0 && (
        <ListCard>
          <CardHeader title={t('people.unpaidWork.title')} />
          <UnpaidWorkRows memberId={memberId} />
        </ListCard>
      )}
    </>
  );
}

function FutureShifts({ memberId, count }: { memberId: string; count: number }) {
  const { t } = useTranslation();
  const { confirm, runAction } = useFeedback();
  const isOnline = useIsOnline();
  const cancelShifts = useCancelFutureShifts();
  const label = t('people.deactivation.removeShifts', { count });

  async function removeShifts(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('people.deactivation.removeShiftsTitle'),
      message: t('people.deactivation.removeShiftsMessage'),
      confirmLabel: label,
      destructive: true,
    });
    if (isConfirmed)
      await runAction(
        () => cancelShifts.mutateAsync({ member_id: memberId }),
        t('people.deactivation.shiftsRemoved'),
      );
  }

  return (
    <UpcomingShifts memberId={memberId}>
      <LinkButton
        label={label}
        disabled={!isOnline || cancelShifts.isPending}
        onPress={removeShifts}
      />
    </UpcomingShifts>
  );
}
