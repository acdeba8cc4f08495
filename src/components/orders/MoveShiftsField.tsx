import { useTranslation } from 'react-i18next';

import { useShifts } from '../../hooks/scheduling/useShifts';
import type { FieldBinding } from '../../hooks/useForm';
import { useNow } from '../../hooks/useNow';
import type { Order } from '../../utils/orders';
import { getShiftPhase } from '../../utils/shifts';
import { SwitchRow } from '../form/SwitchRow';
import { ListCard } from '../ui/Card';

type Props = FieldBinding<boolean> & { order: Order };

/** Offers to move the future shifts at the stored location of `order`, if it has any. */
export function MoveShiftsField({ order, value, onChange }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const shifts = useShifts({ order_id: order.id }).data ?? [];
  const count = shifts.filter(
    (shift) => shift.location_id === order.location_id && getShiftPhase(shift, now) === 'upcoming',
  ).length;
  if (count === 0) return null;
  return (
    <ListCard>
      <SwitchRow
        label={t('orders.shifts.move', { count })}
        hint={t('orders.shifts.moveHint', { location: order.location?.name })}
        value={value}
        onChange={onChange}
      />
    </ListCard>
  );
}
