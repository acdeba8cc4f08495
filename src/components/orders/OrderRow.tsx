import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import { memo } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { formatOrderNumber, formatTechnicians, isOpenStatus, type Order } from '../../utils/orders';
import { joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { OrderStatusPill } from './OrderStatusPill';

type Props = { order: Order };

export const OrderRow = memo(function OrderRow({ order }: Props) {
  const navigation = useNavigation();
  const { location } = order;
  const needsTechnician = order.technicians.length === 0 && isOpenStatus(order.status);
  return (
    <Touchable
      onPress={() => navigation.navigate('OrderDetail', { id: order.id })}
      style={styles.row}
    >
      <Row gap="sm" align="flex-start">
        <AppText variant="strong" numberOfLines={2} style={styles.title}>
          {order.customer}
        </AppText>
        <OrderStatusPill order={order} />
      </Row>
      <AppText variant="secondary" numberOfLines={2}>
        {joinDetails(formatOrderNumber(order.number), order.description)}
      </AppText>
      <Row>
        <RowDetail
          icon={needsTechnician ? UserX : User}
          text={formatTechnicians(order.technicians)}
          color={needsTechnician ? 'warning' : 'textSecondary'}
          style={styles.technicians}
        />
        {location && (
          <RowDetail
            icon={MapPin}
            text={location.name === order.customer ? location.address : location.name}
            color="textSecondary"
            style={styles.location}
          />
        )}
      </Row>
    </Touchable>
  );
});

type DetailProps = { icon: LucideIcon; text: string; color: ColorName; style: ViewStyle };

function RowDetail({ icon, text, color, style }: DetailProps) {
  return (
    <Row gap="xs" style={style}>
      <Icon icon={icon} size={14} color={color} />
      <AppText variant="secondary" color={color} numberOfLines={1} style={styles.detailText}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.md },
  title: { flex: 1 },
  technicians: { maxWidth: '60%' },
  location: { flex: 1 },
  detailText: { flexShrink: 1 },
});
