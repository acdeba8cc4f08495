import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useQueueActions, useQueueItems } from '../../offline/useQueue';
import type { QueueItem } from '../../offline/queueItem';
import {
  buildOrderPath,
  filterOrderItems,
  formatOrderNumber,
  getEffectiveStatus,
  type CommentBody,
  type Order,
  type OrderStatus,
  type OrderVerb,
  type StatusBody,
} from '../../utils/orders';
import { joinDetails } from '../../utils/text';

export function useEffectiveStatus(order: Order): OrderStatus {
  return getEffectiveStatus(order, useQueueItems('order_status'));
}

export function useUnsentStatuses(orderId: string): QueueItem<StatusBody>[] {
  return filterOrderItems(useQueueItems<StatusBody>('order_status'), orderId);
}

export function useUnsentComments(orderId: string): QueueItem<CommentBody>[] {
  return filterOrderItems(useQueueItems<CommentBody>('order_comment'), orderId);
}

/** The writes to `order` that work offline. */
export function useOrderQueue(order: Order) {
  const { t } = useTranslation();
  const { submitItem } = useQueueActions();
  const orderLabel = formatOrderNumber(order.number);
  return {
    submitStatus: (verb: OrderVerb) =>
      submitItem({
        clientId: randomUUID(),
        kind: 'order_status',
        path: buildOrderPath(order.id, verb),
        body: { occurred_at: new Date().toISOString() },
        entities: ['service_order'],
        summary: joinDetails(orderLabel, t(`orders.${verb}.action`)),
      }),
    /** With `unsentItem`, replaces that item's text. */
    submitComment: (text: string, unsentItem?: QueueItem<CommentBody>) =>
      submitItem({
        clientId: unsentItem?.clientId ?? randomUUID(),
        kind: 'order_comment',
        path: buildOrderPath(order.id, 'comments'),
        body: { text, occurred_at: unsentItem?.body.occurred_at ?? new Date().toISOString() },
        entities: ['order_comment'],
        summary: joinDetails(orderLabel, text),
      }),
  };
}
