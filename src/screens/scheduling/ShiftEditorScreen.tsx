import { useTranslation } from 'react-i18next';

import { RecordLoader } from '../../components/layout/RecordLoader';
import { ShiftForm } from '../../components/scheduling/ShiftForm';
import { useOrder } from '../../hooks/orders/useOrders';
import { useShift } from '../../hooks/scheduling/useShifts';
import type { ScreenProps, ShiftPrefill } from '../../navigation/types';

type Props = ScreenProps<'ShiftEditor'>;

export function ShiftEditorScreen({ route }: Props) {
  const { id, ...prefill } = route.params ?? {};
  if (id) return <StoredShiftEditor id={id} />;
  if (prefill.order_id) return <OrderShiftEditor orderId={prefill.order_id} prefill={prefill} />;
  return <ShiftForm source={prefill} />;
}

function StoredShiftEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('calendar.edit')} query={useShift(id)}>
      {(shift) => <ShiftForm source={shift} />}
    </RecordLoader>
  );
}

/** Starts from the order's location and first technician. */
function OrderShiftEditor({ orderId, prefill }: { orderId: string; prefill: ShiftPrefill }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('calendar.create')} query={useOrder(orderId)}>
      {({ location, technicians }) => (
        <ShiftForm
          source={{
            ...prefill,
            location_id: prefill.location_id ?? location?.id,
            member_id: prefill.member_id ?? technicians[0]?.id,
          }}
        />
      )}
    </RecordLoader>
  );
}
