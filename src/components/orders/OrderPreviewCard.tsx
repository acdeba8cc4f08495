import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';

import type { PagedQuery } from '../../hooks/api/usePagedQuery';
import type { Order } from '../../utils/orders';
import { CardFallback } from '../feedback/CardFallback';
import { CardHeader, ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { OrderRow } from './OrderRow';

export const ORDER_PREVIEW_COUNT = 3;

type Props = {
  title: string;
  query: PagedQuery<Order>;
  emptyMessage: string;
  onSeeAll: () => void;
};

/** A Home card with the first orders of `query`. */
export function OrderPreviewCard({ title, query, emptyMessage, onSeeAll }: Props) {
  const { t } = useTranslation();
  const orders = query.data;
  if (orders === undefined) return <CardFallback title={title} query={query} />;
  const action = { label: t('orders.home.seeAll'), onPress: onSeeAll };
  return (
    <ListCard>
      <CardHeader title={title} action={orders.length > 0 ? action : undefined} />
      {orders.slice(0, ORDER_PREVIEW_COUNT).map((order) => (
        <OrderRow key={order.id} order={order} />
      ))}
      {orders.length === 0 && (
        <ListRow
          title={emptyMessage}
          leading={<IconBadge icon={ClipboardCheck} tone="success" />}
        />
      )}
    </ListCard>
  );
}
