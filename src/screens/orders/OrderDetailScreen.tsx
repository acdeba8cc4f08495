import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../../components/feedback/QueryView';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { OrderComments } from '../../components/orders/OrderComments';
import { OrderFactsCard } from '../../components/orders/OrderFactsCard';
import { OrderFooter } from '../../components/orders/OrderFooter';
import { OrderHeading } from '../../components/orders/OrderHeading';
import { OrderMaterialsCard } from '../../components/orders/OrderMaterialsCard';
import { OrderMenu } from '../../components/orders/OrderMenu';
import { OrderShiftsCard } from '../../components/orders/OrderShiftsCard';
import { OrderStatusPill } from '../../components/orders/OrderStatusPill';
import { OrderTimeline } from '../../components/orders/OrderTimeline';
import { OrderWork } from '../../components/orders/OrderWork';
import { useOrder, useOrderActivity } from '../../hooks/orders/useOrders';
import { useRole } from '../../hooks/session/useMe';
import type { ScreenProps } from '../../navigation/types';
import { formatOrderNumber } from '../../utils/orders';

type Props = ScreenProps<'OrderDetail'>;

export function OrderDetailScreen({ route }: Props) {
  const { t } = useTranslation();
  const { isManager } = useRole();
  const query = useOrder(route.params.id);
  const activityQuery = useOrderActivity(route.params.id);
  const activity = activityQuery.data;
  return (
    <RecordLoader title={t('orders.order')} query={query}>
      {(order) => (
        <Screen
          title={formatOrderNumber(order.number)}
          actions={
            isManager && <OrderMenu order={order} futureShiftCount={activity?.future_shift_count} />
          }
          footer={<OrderFooter order={order} />}
        >
          <ScrollBody>
            <OrderHeading customer={order.customer} description={order.description}>
              <OrderStatusPill order={order} />
            </OrderHeading>
            <OrderFactsCard order={order} />
            <OrderWork order={order} activity={activity} />
            <OrderShiftsCard order={order} />
            <OrderMaterialsCard order={order} materials={activity?.materials} />
            <OrderTimeline order={order} changes={activity?.timeline} />
            <OrderComments order={order} comments={activity?.comments} />
            {activity === undefined && <QueryFallback query={activityQuery} />}
          </ScrollBody>
        </Screen>
      )}
    </RecordLoader>
  );
}
