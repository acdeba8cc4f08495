import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOrderOptions } from '../../hooks/orders/useOrderOptions';
import { useOrder, useOrderActivity } from '../../hooks/orders/useOrders';
import { OrderPreviewCard } from './OrderPreviewCard';

const MAX_PRELOADED_COUNT = 20;

export function ProviderOrdersCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOrderOptions();
  return (
    <>
      <OrderPreviewCard
        title={t('orders.home.own')}
        query={query}
        emptyMessage={t('orders.empty.title')}
        onSeeAll={() => navigation.navigate('Tabs', { screen: 'OrdersTab' })}
      />
      {query.data?.slice(0, MAX_PRELOADED_COUNT).map(({ id }) => (
        <OrderPreloader key={id} id={id} />
      ))}
    </>
  );
}

/** Keeps an order's timeline, comments and materials cached, so that they open offline. */
function OrderPreloader({ id }: { id: string }) {
  useOrder(id);
  useOrderActivity(id);
  return null;
}
