import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelOrder, useReopenOrder } from '../../hooks/orders/useOrders';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatOrderTitle, isOpenStatus, type Order } from '../../utils/orders';
import { useFeedback } from '../feedback/FeedbackContext';
import { Notice } from '../feedback/Notice';
import { OfflineHint } from '../feedback/OfflineHint';
import { SwitchRow } from '../form/SwitchRow';
import { MenuButton } from '../layout/MenuButton';
import { Sheet } from '../layout/Sheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';

type Props = { order: Order; futureShiftCount: number | undefined };

export function OrderMenu({ order, futureShiftCount }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction } = useFeedback();
  const reopenOrder = useReopenOrder(order.id);
  const [isCancelling, setIsCancelling] = useState(false);
  const isOpen = isOpenStatus(order.status);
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
          isOpen && {
            label: t('orders.cancel.action'),
            icon: Ban,
            destructive: true,
            onPress: () => setIsCancelling(true),
          },
          !isOpen && {
            label: t('orders.reopen.action'),
            icon: RotateCcw,
            onPress: () => runAction(() => reopenOrder.mutateAsync(), t('orders.reopen.done')),
          },
        ]}
      />
      <Sheet
        title={t('orders.cancel.title')}
        isVisible={isCancelling}
        onClose={() => setIsCancelling(false)}
      >
        <CancelOptions
          order={order}
          futureShiftCount={futureShiftCount}
          onDone={() => setIsCancelling(false)}
        />
      </Sheet>
    </>
  );
}

function CancelOptions({ order, futureShiftCount = 0, onDone }: Props & { onDone: () => void }) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const isOnline = useIsOnline();
  const cancelOrder = useCancelOrder(order.id);
  const [removesShifts, setRemovesShifts] = useState(true);

  function handleSuccess(): void {
    onDone();
    showToast(t('orders.cancel.done'));
  }

  return (
    <>
      <AppText color="textSecondary">{t('orders.cancel.message')}</AppText>
      {futureShiftCount > 0 && (
        <ListCard>
          <SwitchRow
            label={t('orders.cancel.removeShifts', { count: futureShiftCount })}
            hint={t('orders.cancel.removeShiftsHint')}
            value={removesShifts}
            onChange={setRemovesShifts}
          />
        </ListCard>
      )}
      {cancelOrder.error && <Notice tone="danger" message={cancelOrder.error.message} />}
      <Button
        label={t('orders.cancel.action')}
        variant="danger"
        loading={cancelOrder.isPending}
        disabled={!isOnline}
        onPress={() =>
          cancelOrder.mutate(futureShiftCount > 0 && removesShifts, { onSuccess: handleSuccess })
        }
      />
      <OfflineHint />
    </>
  );
}
