import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useShifts } from '../../hooks/scheduling/useShifts';
import { useRole, useToday } from '../../hooks/session/useMe';
import { useNow } from '../../hooks/useNow';
import { SPACING } from '../../theme/tokens';
import { formatDayHeading } from '../../utils/dateFormats';
import { formatOrderTitle, formatTechnicians, type Order } from '../../utils/orders';
import { formatTimeRange, getShiftPhase } from '../../utils/shifts';
import { joinDetails } from '../../utils/text';
import { Sheet } from '../layout/Sheet';
import { LocationCard } from '../locations/LocationCard';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Stack';
import { ContactRow } from './ContactRow';

const MAX_AVATAR_COUNT = 3;

export function OrderFactsCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useRole();
  const [isMapOpen, setIsMapOpen] = useState(false);
  const { location, contract_id: contractId } = order;
  const openEditor = isManager
    ? () => navigation.navigate('OrderEditor', { id: order.id })
    : undefined;
  return (
    <>
      <ListCard>
        <ListRow
          title={location?.name ?? t('orders.noLocation')}
          subtitle={location?.address}
          leading={<IconBadge icon={MapPin} tone={location ? 'brand' : 'neutral'} />}
          onPress={location ? () => setIsMapOpen(true) : openEditor}
        />
        <TechniciansRow order={order} onPress={openEditor} />
        {order.contact ? <ContactRow contact={order.contact} /> : null}
        {contractId && (
          <ListRow
            title={order.contract_name ?? ''}
            subtitle={t('common.contract')}
            leading={<IconBadge icon={FileText} tone="neutral" />}
            onPress={
              isManager
                ? () => navigation.navigate('ContractDetail', { id: contractId })
                : undefined
            }
          />
        )}
      </ListCard>
      {location && (
        <Sheet
          title={formatOrderTitle(order)}
          isVisible={isMapOpen}
          onClose={() => setIsMapOpen(false)}
        >
          <LocationCard location={location} />
        </Sheet>
      )}
    </>
  );
}

function TechniciansRow({ order, onPress }: { order: Order; onPress?: () => void }) {
  const today = useToday();
  const now = useNow();
  const { technicians } = order;
  const shifts = useShifts({ order_id: order.id }).data ?? [];
  const nextShift = shifts.find((shift) => getShiftPhase(shift, now) !== 'past');
  return (
    <ListRow
      title={formatTechnicians(technicians)}
      subtitle={
        nextShift &&
        joinDetails(formatDayHeading(nextShift.date, today), formatTimeRange(nextShift))
      }
      leading={<TechnicianAvatars technicians={technicians} />}
      onPress={onPress}
    >
      {technicians.length > 2 && (
        <AppText variant="secondary">{technicians.map(({ name }) => name).join(', ')}</AppText>
      )}
    </ListRow>
  );
}

function TechnicianAvatars({ technicians }: Pick<Order, 'technicians'>) {
  if (technicians.length === 0) return <IconBadge icon={UserX} tone="warning" />;
  return (
    <Row gap="none">
      {technicians.slice(0, MAX_AVATAR_COUNT).map(({ id, name }, index) => (
        <View key={id} style={index > 0 && styles.overlap}>
          <Avatar name={name} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ overlap: { marginLeft: -SPACING.sm } });
