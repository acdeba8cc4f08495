import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useOrderOptions } from '../../hooks/orders/useOrderOptions';
import { joinDetails } from '../../utils/text';
import { Picker, type RecordPickerProps } from './Picker';

/** Lists the open orders. Pass `valueLabel` for a stored order that may have closed since. */
export const OrderPicker = memo(function OrderPicker({ label, ...pickerProps }: RecordPickerProps) {
  const { t } = useTranslation();
  const query = useOrderOptions();
  const options = (query.data ?? []).map((order) => ({
    id: order.id,
    title: joinDetails(t('common.orderNumber', { number: order.number }), order.customer),
    subtitle: joinDetails(order.location?.name, order.description),
  }));
  return (
    <Picker
      label={label ?? t('orders.order')}
      icon={ClipboardList}
      options={options}
      query={query}
      {...pickerProps}
    />
  );
});
