import { useTranslation } from 'react-i18next';

import { RecordLoader } from '../../components/layout/RecordLoader';
import { OrderForm } from '../../components/orders/OrderForm';
import { useOrder } from '../../hooks/orders/useOrders';
import { useCustomerRequest } from '../../hooks/requests/useCustomerRequests';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'OrderEditor'>;

export function OrderEditorScreen({ route }: Props) {
  if (route.params?.id) return <StoredOrderEditor id={route.params.id} />;
  if (route.params?.request_id) return <RequestConverter requestId={route.params.request_id} />;
  return <OrderForm />;
}

function StoredOrderEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('orders.edit')} query={useOrder(id)}>
      {(order) => <OrderForm order={order} />}
    </RecordLoader>
  );
}

function RequestConverter({ requestId }: { requestId: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('orders.create')} query={useCustomerRequest(requestId)}>
      {(request) => <OrderForm request={request} />}
    </RecordLoader>
  );
}
