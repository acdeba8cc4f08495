import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimeZone, useToday } from '../../hooks/session/useMe';
import { useStockMovements } from '../../hooks/warehouse/useStockItems';
import { formatDayHeading } from '../../utils/dateFormats';
import { convertToZone, type Period } from '../../utils/dates';
import type { StockItem } from '../../utils/stock';
import { PagedList } from '../layout/PagedList';
import { PeriodPicker } from '../pickers/PeriodPicker';
import { ChipRow } from '../ui/Chip';
import { StockItemOverview } from './StockItemOverview';
import { StockMovementRow } from './StockMovementRow';

type Props = { item: StockItem; initialPeriod?: Period };

/** The item's overview, above its movements by day. */
export function StockMovementHistory({ item, initialPeriod }: Props) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const today = useToday();
  const [period, setPeriod] = useState(initialPeriod ?? null);
  const clearPeriod = () => setPeriod(null);
  return (
    <PagedList
      query={useStockMovements(item.id, period)}
      header={
        <>
          <StockItemOverview item={item} />
          <ChipRow>
            <PeriodPicker value={period} onChange={setPeriod} onClear={clearPeriod} />
          </ChipRow>
        </>
      }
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
      onClearFilters={period ? clearPeriod : undefined}
    />
  );
}
