import { OperationTiles } from '../../components/orders/OperationTiles';
import { ProviderOrdersCard } from '../../components/orders/ProviderOrdersCard';
import { UnassignedOrdersCard } from '../../components/orders/UnassignedOrdersCard';
import { NewRequestsCard } from '../../components/requests/NewRequestsCard';
import { PendingStockRequestsCard } from '../../components/warehouse/PendingStockRequestsCard';
import { OrderDetailScreen } from '../../screens/orders/OrderDetailScreen';
import { OrderEditorScreen } from '../../screens/orders/OrderEditorScreen';
import { OrdersScreen, OrdersTabScreen } from '../../screens/orders/OrdersScreen';
import { CustomerRequestDetailScreen } from '../../screens/requests/CustomerRequestDetailScreen';
import { CustomerRequestEditorScreen } from '../../screens/requests/CustomerRequestEditorScreen';
import { CustomerRequestsScreen } from '../../screens/requests/CustomerRequestsScreen';
import { StockItemDetailScreen } from '../../screens/warehouse/StockItemDetailScreen';
import { StockItemEditorScreen } from '../../screens/warehouse/StockItemEditorScreen';
import { StockItemsScreen } from '../../screens/warehouse/StockItemsScreen';
import { StockMovementEditorScreen } from '../../screens/warehouse/StockMovementEditorScreen';
import { StockRequestEditorScreen } from '../../screens/warehouse/StockRequestEditorScreen';
import { StockRequestsScreen } from '../../screens/warehouse/StockRequestsScreen';
import type { Domain } from '../domain';

export const operations: Domain = {
  screens: {
    Orders: OrdersScreen,
    OrderDetail: OrderDetailScreen,
    OrderEditor: OrderEditorScreen,
    CustomerRequests: CustomerRequestsScreen,
    CustomerRequestDetail: CustomerRequestDetailScreen,
    CustomerRequestEditor: CustomerRequestEditorScreen,
    StockItems: StockItemsScreen,
    StockItemDetail: StockItemDetailScreen,
    StockItemEditor: StockItemEditorScreen,
    StockMovementEditor: StockMovementEditorScreen,
    StockRequests: StockRequestsScreen,
    StockRequestEditor: StockRequestEditorScreen,
  },
  tabs: { OrdersTab: OrdersTabScreen },
  homeCards: {
    admin: [OperationTiles, PendingStockRequestsCard],
    staff: [NewRequestsCard, UnassignedOrdersCard, PendingStockRequestsCard],
    provider: [ProviderOrdersCard],
  },
};
