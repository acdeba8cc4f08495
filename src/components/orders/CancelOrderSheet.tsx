import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelOrder } from '../../hooks/orders/useOrders';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFeedback } from '../feedback/FeedbackContext';
import { Notice } from '../feedback/Notice';
import { OfflineHint } from '../feedback/OfflineHint';
import { SwitchRow } from '../form/SwitchRow';
import { Sheet } from '../layout/Sheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';

type Props = { orderId: string; futureShiftCount: number; isVisible: boolean; onClose: () => void };

export function CancelOrderSheet({ orderId, futureShiftCount, isVisible, onClose }: Props) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const isOnline = useIsOnline();
  const cancelOrder = useCancelOrder(orderId);
  const [removesShifts, setRemovesShifts] = useState(true);

  function handleSuccess(): void {
    onClose();
    showToast(t('orders.cancel.done'));
  }

  return (
    <Sheet title={t('orders.cancel.title')} isVisible={isVisible} onClose={onClose}>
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
    </Sheet>
  );
}
