import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useEffectiveStatus } from '../../hooks/orders/useOrderQueue';
import { useMe, useRole } from '../../hooks/session/useMe';
import { formatDuration } from '../../utils/numbers';
import { isOpenStatus, type Order } from '../../utils/orders';
import { StartTimerButton } from '../timer/StartTimerButton';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';
import { StatTile } from '../ui/StatTile';

type Props = { order: Order; activity: Schemas['OrderActivity'] | undefined };

/** The order's totals, and the actions that log time on it. */
export function OrderWork({ order, activity }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useRole();
  const { member_id: memberId } = useMe();
  const status = useEffectiveStatus(order);
  const isTechnician = order.technicians.some(({ id }) => id === memberId);
  const prefill = {
    order_id: order.id,
    order_number: order.number,
    contract_id: order.contract_id,
    contract_name: order.contract_name,
  };
  return (
    <>
      <Row align="stretch">
        <StatTile
          value={activity ? formatDuration(activity.logged_minutes) : '–'}
          label={isManager ? t('orders.hours.logged') : t('orders.hours.own')}
          icon={Clock}
          onPress={() => navigation.navigate('TimeEntries', { order_id: order.id })}
        />
        <StatTile
          value={activity ? String(activity.materials.length) : '–'}
          label={t('orders.materials.used')}
          icon={Package}
        />
      </Row>
      {status !== 'cancelled' && (
        <Row gap="sm" wrap>
          <Button
            label={t('orders.hours.log')}
            icon={Clock}
            variant="secondary"
            grow
            onPress={() => navigation.navigate('TimeEntryEditor', { prefill })}
          />
          {isTechnician && isOpenStatus(status) && (
            <StartTimerButton order={order} label={t('orders.hours.timer')} grow />
          )}
        </Row>
      )}
    </>
  );
}
