import { listRecordRoutes, listRoutes, type RoleScreens } from './specs';

export const operations: RoleScreens = {
  admin: listRoutes('CalendarTab', 'StockItemEditor'),
  staff: [
    ...listRoutes('OrdersTab', 'OrderEditor', 'ShiftEditor'),
    ...listRecordRoutes('/service-orders?status=in_progress', 'OrderDetail'),
    ...listRoutes('CustomerRequests', 'CustomerRequestEditor'),
    ...listRecordRoutes('/customer-requests', 'CustomerRequestDetail'),
    ...listRecordRoutes('/shifts', 'ShiftDetail'),
    ...listRoutes('Locations', 'LocationEditor', 'StockItems', 'StockRequests'),
    ...listRecordRoutes('/locations', 'LocationDetail'),
    ...listRecordRoutes('/stock-items', 'StockItemDetail'),
    { route: 'StockMovementEditor', params: { type: 'out' } },
  ],
  provider: [
    ...listRoutes('CalendarTab', 'OrdersTab', 'StockRequestEditor'),
    ...listRecordRoutes('/service-orders?status=in_progress', 'OrderDetail'),
  ],
};
