import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReopenOrder, useUndoOrderStart } from '../../hooks/orders/useOrders';
import { useCancelFutureShifts } from '../../hooks/scheduling/useShifts';
import { formatOrderTitle, isOpenStatus, type Order } from '../../utils/orders';
import { useFeedback } from '../feedback/FeedbackContext';
import { MenuButton } from '../layout/MenuButton';
import { CancelOrderSheet } from './CancelOrderSheet';

type Props = { order: Order; futureShiftCount: number | undefined };

export function OrderMenu({ order, futureShiftCount = 0 }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, runAction } = useFeedback();
  const reopenOrder = useReopenOrder(order.id);
  const undoStart = useUndoOrderStart(order.id);
  const { mutateAsync: cancelFutureShifts } = useCancelFutureShifts();
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);
  const isOpen = isOpenStatus(order.status);
  const removeShiftsLabel = t('orders.cancel.removeShifts', { count: futureShiftCount });

  async function removeFutureShifts(): Promise<void> {
    const isConfirmed = await confirm({
      title: `${removeShiftsLabel}?`,
      message: t('orders.cancel.removeShiftsHint'),
      confirmLabel: t('calendar.remove.confirm'),
      destructive: true,
    });
    if (isConfirmed)
      await runAction(() => cancelFutureShifts({ order_id: order.id }), t('orders.shifts.removed'));
  }

  return (
    <>
      <MenuButton
        title={formatOrderTitle(order)}
        actions={[
          {
            label: t('orders.edit'),
            icon: Pencil,
            onPress: () => navigation.navigate('OrderEditor', { id: order.id }),
          },
          isOpen && {
            label: t('orders.shifts.schedule'),
            icon: CalendarPlus,
            onPress: () => navigation.navigate('ShiftEditor', { order_id: order.id }),
          },
          order.status === 'in_progress' && {
            label: t('orders.undoStart.action'),
            icon: Undo2,
            onPress: () => runAction(() => undoStart.mutateAsync(), t('orders.undoStart.done')),
          },
          isOpen && {
            label: t('orders.cancel.action'),
            icon: Ban,
            destructive: true,
            onPress: () => setIsCancelSheetOpen(true),
          },
          !isOpen && {
            label: t('orders.reopen.action'),
            icon: RotateCcw,
            onPress: () => runAction(() => reopenOrder.mutateAsync(), t('orders.reopen.done')),
          },
          !isOpen &&
            futureShiftCount > 0 && {
              label: removeShiftsLabel,
              icon: CalendarX,
              destructive: true,
              onPress: removeFutureShifts,
            },
        ]}
      />
      <CancelOrderSheet
        orderId={order.id}
        futureShiftCount={futureShiftCount}
        isVisible={isCancelSheetOpen}
        onClose={() => setIsCancelSheetOpen(false)}
      />
    </>
  );
}
