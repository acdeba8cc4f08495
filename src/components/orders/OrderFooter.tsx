import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEffectiveStatus, useOrderQueue } from '../../hooks/orders/useOrderQueue';
import { useRole } from '../../hooks/session/useMe';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Order, OrderVerb } from '../../utils/orders';
import { useFeedback } from '../feedback/FeedbackContext';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';
import { OrderCommentButton } from './OrderCommentButton';

/** The comment button, and the action that advances the order. */
export function OrderFooter({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useRole();
  const status = useEffectiveStatus(order);
  const canSchedule = status === 'new' && isManager;
  const canAdvance = status === 'scheduled' || status === 'in_progress';
  return (
    <>
      <Row gap="sm" align="stretch">
        <OrderCommentButton order={order} showsLabel={!canSchedule && !canAdvance} />
        {canSchedule && (
          <Button
            label={t('orders.shifts.schedule')}
            icon={CalendarPlus}
            grow
            onPress={() => navigation.navigate('ShiftEditor', { order_id: order.id })}
          />
        )}
        {canAdvance && (
          <AdvanceButton order={order} verb={status === 'scheduled' ? 'start' : 'complete'} />
        )}
      </Row>
      {status === 'new' && !isManager && (
        <AppText variant="secondary" align="center">
          {t('orders.awaitingSchedule')}
        </AppText>
      )}
    </>
  );
}

function AdvanceButton({ order, verb }: { order: Order; verb: OrderVerb }) {
  const { t } = useTranslation();
  const { confirm, runAction } = useFeedback();
  const { submitStatus } = useOrderQueue(order);
  const isOnline = useIsOnline();
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function advanceOrder(): Promise<void> {
    const isConfirmed =
      verb === 'start' ||
      (await confirm({
        title: t('orders.complete.title'),
        message: t('orders.complete.message'),
        confirmLabel: t('orders.complete.confirm'),
      }));
    if (!isConfirmed) return;
    setIsSubmitting(true);
    const successMessage = isOnline ? t(`orders.${verb}.done`) : t('orders.unsent.stored');
    await runAction(() => submitStatus(verb), successMessage);
    setIsSubmitting(false);
  }

  return (
    <Button
      label={t(`orders.${verb}.action`)}
      icon={verb === 'start' ? Play : Check}
      loading={isSubmitting}
      grow
      onPress={advanceOrder}
    />
  );
}
