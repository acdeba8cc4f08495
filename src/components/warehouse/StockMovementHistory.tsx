import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useTranslation } from 'react-i18next';

import { useTimeZone, useToday } from '../../hooks/session/useMe';
import { useStockMovements } from '../../hooks/warehouse/useStockItems';
import { formatDayHeading } from '../../utils/dateFormats';
import { convertToZone } from '../../utils/dates';
import type { StockItem } from '../../utils/stock';
import { PagedList } from '../layout/PagedList';
import { StockItemOverview } from './StockItemOverview';
import { StockMovementRow } from './StockMovementRow';

/** The item's overview, above its movements by day. */
export function StockMovementHistory({ item }: { item: StockItem }) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const today = useToday();
  return (
    <PagedList
      query={useStockMovements(item.id)}
      header={<StockItemOverview item={item} />}
      renderRow={(movement) => <StockMovementRow movement={movement} />}
      grouping={{
        getKey: (movement) => convertToZone(movement.at, timeZone).date,
        describe: (date) => ({ title: formatDayHeading(date, today) }),
      }}
      empty={{
        icon: ArrowDownUp,
        title: t('warehouse.movement.empty.title'),
        message: t('warehouse.movement.empty.message'),
      }}
    />
  );
}
