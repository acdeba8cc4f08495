import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOrders, useOrderSummary } from '../../hooks/orders/useOrders';
import { joinDetails } from '../../utils/text';
import { ORDER_PREVIEW_COUNT, OrderPreviewCard } from './OrderPreviewCard';

export function UnassignedOrdersCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOrders({ unassigned: true, limit: ORDER_PREVIEW_COUNT });
  const count = useOrderSummary().data?.unassigned_count ?? 0;
  return (
    <OrderPreviewCard
      title={joinDetails(t('orders.home.unassigned'), count > 0 && String(count))}
      query={query}
      emptyMessage={t('orders.home.noneUnassigned')}
      onSeeAll={() => navigation.navigate('Orders', { filter: 'unassigned' })}
    />
  );
}
