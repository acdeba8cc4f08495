import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { useRole } from '../../hooks/session/useMe';
import { useStockRequests } from '../../hooks/warehouse/useStockRequests';
import { SPACING } from '../../theme/tokens';
import { isOpenStatus, type Order } from '../../utils/orders';
import { formatQuantity } from '../../utils/stock';
import { AppText } from '../ui/AppText';
import { CardHeader, ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { StockRequestRow } from '../warehouse/StockRequestRow';

type Props = { order: Order; materials: Schemas['OrderMaterial'][] | undefined };

export function OrderMaterialsCard({ order, materials = [] }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useRole();
  const requests = useStockRequests({ order_id: order.id, status: 'pending' }).data ?? [];
  const isOpen = isOpenStatus(order.status);
  const isEmpty = materials.length === 0 && requests.length === 0;
  if (!isOpen && isEmpty) return null;

  const movementAction = {
    label: isOpen ? t('orders.materials.withdraw') : t('orders.materials.return'),
    onPress: () =>
      navigation.navigate('StockMovementEditor', {
        order_id: order.id,
        type: isOpen ? 'out' : 'in',
      }),
  };
  const requestAction = {
    label: t('warehouse.requests.create'),
    onPress: () => navigation.navigate('StockRequestEditor', { order_id: order.id }),
  };
  const providerAction = isOpen ? requestAction : undefined;
  return (
    <ListCard>
      <CardHeader
        title={t('orders.materials.title')}
        action={isManager ? movementAction : providerAction}
      />
      {requests.map((request) => (
        <StockRequestRow key={request.id} request={request} />
      ))}
      {materials.map((material) => (
        <ListRow
          key={material.item_id}
          title={material.name}
          subtitle={t('orders.materials.withdrawn')}
          trailing={<AppText tabular>{formatQuantity(material.qty, material.unit)}</AppText>}
          onPress={() => navigation.navigate('StockItemDetail', { id: material.item_id })}
        />
      ))}
      {isEmpty && (
        <AppText variant="secondary" style={styles.empty}>
          {t('orders.materials.empty')}
        </AppText>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ empty: { paddingVertical: SPACING.md } });
