import { useNavigation } from '@react-navigation/native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Scale from 'lucide-react-native/icons/scale';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useTimeZone } from '../../hooks/session/useMe';
import { convertToZone } from '../../utils/dates';
import { formatDecimal } from '../../utils/numbers';
import { formatOrderNumber } from '../../utils/orders';
import { formatDifference } from '../../utils/stock';
import { joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';

type Props = { movement: Schemas['StockMovement'] };

const APPEARANCES = {
  in: { icon: ArrowDownLeft, tone: 'success' },
  out: { icon: ArrowUpRight, tone: 'danger' },
  adjust: { icon: Scale, tone: 'neutral' },
} as const;

export const StockMovementRow = memo(function StockMovementRow({ movement }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { time } = convertToZone(movement.at, useTimeZone());
  const { order_id: orderId, order_number: orderNumber, unit } = movement;
  return (
    <ListRow
      title={joinDetails(
        t(`warehouse.movement.types.${movement.type}`),
        orderNumber !== null && formatOrderNumber(orderNumber),
      )}
      subtitle={joinDetails(time, movement.member_name)}
      leading={<IconBadge {...APPEARANCES[movement.type]} />}
      trailing={
        <>
          <AppText variant="strong" tabular color={movement.type === 'in' ? 'success' : undefined}>
            {formatDifference(movement.difference, unit)}
          </AppText>
          <AppText variant="secondary" tabular>
            {t('warehouse.movement.balance', { quantity: formatDecimal(movement.on_hand_after) })}
          </AppText>
        </>
      }
      onPress={orderId ? () => navigation.navigate('OrderDetail', { id: orderId }) : undefined}
    >
      {movement.notes ? <AppText variant="secondary">{movement.notes}</AppText> : null}
    </ListRow>
  );
});
