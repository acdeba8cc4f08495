import { useStockSummary } from '../../hooks/warehouse/useStockItems';
import { StockRequestsLink } from './StockRequestsLink';

export function PendingStockRequestsCard() {
  return useStockSummary().data?.pending_request_count ? <StockRequestsLink /> : null;
}
