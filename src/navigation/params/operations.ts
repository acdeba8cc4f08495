import type { Schemas } from '../../api/types';
import type { OrderFilter } from '../../utils/orders';

export type OperationRoutes = {
  Orders: { filter?: OrderFilter; member_id?: string } | undefined;
  OrderDetail: { id: string };
  /** Edits the order `id`, or converts the customer request `request_id`. */
  OrderEditor: { id?: string; request_id?: string } | undefined;
  CustomerRequests: undefined;
  CustomerRequestDetail: { id: string };
  CustomerRequestEditor: { id: string } | undefined;
  StockItems: { low: boolean } | undefined;
  StockItemDetail: { id: string };
  StockItemEditor: { id: string } | undefined;
  StockMovementEditor: { item_id?: string; order_id?: string; type: Schemas['MovementType'] };
  StockRequests: undefined;
  StockRequestEditor: { item_id?: string; order_id?: string } | undefined;
};
