import { t } from 'i18next';

import type { QueryParams, Schemas } from '../api/types';
import type { QueueItem } from '../offline/queueItem';
import { getFirstName, joinDetails } from './text';

export type Order = Schemas['ServiceOrder'];
export type OrderStatus = Schemas['OrderStatus'];
export type OrderVerb = keyof typeof STATUS_BY_VERB;
export type OrderFilter = keyof typeof ORDER_FILTERS;
export type StatusBody = { occurred_at: string };
export type CommentBody = StatusBody & { text: string };

const STATUS_BY_VERB = { start: 'in_progress', complete: 'done' } as const;

export const ORDER_FILTERS = {
  all: {},
  open: { open: true },
  unassigned: { unassigned: true },
  new: { status: 'new' },
  scheduled: { status: 'scheduled' },
  in_progress: { status: 'in_progress' },
  done: { status: 'done' },
  cancelled: { status: 'cancelled' },
} as const satisfies Record<string, QueryParams<'get', '/service-orders'>>;

export function isOpenStatus(status: OrderStatus): boolean {
  return status !== 'done' && status !== 'cancelled';
}

export function formatOrderNumber(number: number): string {
  return t('common.orderNumber', { number });
}

export function formatOrderTitle(order: Pick<Order, 'number' | 'customer'>): string {
  return joinDetails(formatOrderNumber(order.number), order.customer);
}

/** `Diego Souza`, `Diego e Ana` or `Diego e mais 2`. */
export function formatTechnicians(technicians: Order['technicians']): string {
  const [first, second] = technicians;
  if (!first) return t('orders.technicians.none');
  if (!second) return first.name;
  const name = getFirstName(first.name);
  return technicians.length === 2
    ? t('orders.technicians.pair', { name, otherName: getFirstName(second.name) })
    : t('orders.technicians.group', { name, otherCount: technicians.length - 1 });
}

export function formatStatusChange({
  previous_status,
  status,
}: Pick<Schemas['OrderStatusChange'], 'previous_status' | 'status'>): string {
  if (!isOpenStatus(previous_status)) return t('orders.timeline.reopened');
  if (previous_status === 'in_progress' && status === 'scheduled')
    return t('orders.undoStart.done');
  return t(`orders.status.${status}`);
}

export function buildOrderPath(orderId: string, action: OrderVerb | 'comments'): string {
  return `/service-orders/${orderId}/${action}`;
}

export function filterOrderItems<Item extends QueueItem>(items: Item[], orderId: string): Item[] {
  return items.filter((item) => item.path.startsWith(`/service-orders/${orderId}/`));
}

export function getRequestedStatus(item: QueueItem): OrderStatus {
  return STATUS_BY_VERB[item.path.split('/').at(-1) as OrderVerb];
}

/** The status that `order` has once its queued changes arrive. A closed order accepts none. */
export function getEffectiveStatus(
  order: Pick<Order, 'id' | 'status'>,
  statusItems: QueueItem[],
): OrderStatus {
  const lastItem = filterOrderItems(statusItems, order.id)
    .filter((item) => item.state !== 'failed')
    .at(-1);
  return lastItem && isOpenStatus(order.status) ? getRequestedStatus(lastItem) : order.status;
}
