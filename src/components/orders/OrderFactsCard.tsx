import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useRole } from '../../hooks/session/useMe';
import { SPACING } from '../../theme/tokens';
import { formatTechnicians, type Order } from '../../utils/orders';
import { Sheet } from '../layout/Sheet';
import { LocationCard } from '../locations/LocationCard';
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
  const { location, technicians, contract_id: contractId } = order;
  const openEditor = isManager
    ? () => navigation.navigate('OrderEditor', { id: order.id })
    : undefined;
  const teamCaption = technicians.length > 0 ? t('orders.technicians.caption') : undefined;
  return (
    <>
      <ListCard>
        <ListRow
          title={location?.name ?? t('orders.noLocation')}
          subtitle={location?.address}
          leading={<IconBadge icon={MapPin} tone={location ? 'brand' : 'neutral'} />}
          onPress={location ? () => setIsMapOpen(true) : openEditor}
        />
        <ListRow
          title={formatTechnicians(technicians)}
          subtitle={
            technicians.length > 1 ? technicians.map(({ name }) => name).join(', ') : teamCaption
          }
          leading={<TechnicianAvatars technicians={technicians} />}
          onPress={openEditor}
        />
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
        <Sheet title={location.name} isVisible={isMapOpen} onClose={() => setIsMapOpen(false)}>
          <ScrollView>
            <LocationCard location={location} />
          </ScrollView>
        </Sheet>
      )}
    </>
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
