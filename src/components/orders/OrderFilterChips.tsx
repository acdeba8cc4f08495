import { useTranslation } from 'react-i18next';

import { useOrderSummary } from '../../hooks/orders/useOrders';
import { useRole } from '../../hooks/session/useMe';
import { appendCount } from '../../utils/appendCount';
import { ORDER_FILTERS, type OrderFilter } from '../../utils/orders';
import { Chip, ChipRow } from '../ui/Chip';

type Props = { value: OrderFilter; showsCounts: boolean; onChange: (filter: OrderFilter) => void };

const FILTERS = Object.keys(ORDER_FILTERS) as OrderFilter[];
const MANAGER_FILTERS: OrderFilter[] = ['unassigned', 'new'];

export function OrderFilterChips({ value, showsCounts, onChange }: Props) {
  const { t } = useTranslation();
  const { isManager } = useRole();
  const summary = useOrderSummary().data;
  const counts: Record<string, number> = showsCounts && summary ? summary : {};
  const filters = FILTERS.filter((filter) => isManager || !MANAGER_FILTERS.includes(filter));
  return (
    <ChipRow>
      {filters.map((filter) => (
        <Chip
          key={filter}
          label={appendCount(t(`orders.filters.${filter}`), counts[`${filter}_count`])}
          selected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}
