import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import Play from 'lucide-react-native/icons/play';
import TimerIcon from 'lucide-react-native/icons/timer';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useChangeTimer, useTimer } from '../../hooks/timer/useTimer';
import { useRuntime } from '../../runtime';
import { formatOrderNumber } from '../../utils/orders';
import { type Shift } from '../../utils/shifts';
import { joinDetails } from '../../utils/text';
import { createTimer } from '../../utils/timer';
import { Button } from '../ui/Button';

type Props = Partial<Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'grow'>> & {
  shift?: Shift;
  order?: { id: string; number: number; customer: string; contract_id: string | null } | null;
};

/** Starts the timer and shows it on Home. A member has one timer, so an existing one is kept. */
export function StartTimerButton({ shift, order = shift?.order, label, ...buttonProps }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useRuntime().services;
  const timer = useTimer();
  const changeTimer = useChangeTimer();
  const openHome = () => navigation.navigate('Tabs', { screen: 'HomeTab' }, { pop: true });

  async function startTimer(): Promise<void> {
    const context = {
      label: joinDetails(
        shift?.location.name ?? order?.customer,
        order && formatOrderNumber(order.number),
      ),
      orderId: order?.id ?? null,
      contractId: order?.contract_id ?? null,
      plannedEndAt: shift ? Date.parse(shift.ends_at) : null,
    };
    await changeTimer((current) => current ?? createTimer(randomUUID(), context, Date.now()));
    haptics.play('success');
    openHome();
  }

  return (
    <Button
      label={timer ? t('timer.view') : (label ?? t('timer.startTimer'))}
      icon={timer ? TimerIcon : Play}
      variant="secondary"
      onPress={timer ? openHome : startTimer}
      {...buttonProps}
    />
  );
}
