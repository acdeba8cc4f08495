export type OperationRoutes = {
  Orders: undefined;
  OrderDetail: { id: string };
  OrderEditor: { id: string } | undefined;
  CustomerRequests: undefined;
  CustomerRequestDetail: { id: string };
  StockItems: undefined;
  StockItemDetail: { id: string };
  StockRequests: undefined;
};
