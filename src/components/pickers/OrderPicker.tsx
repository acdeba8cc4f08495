import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useOrderOptions } from '../../hooks/orders/useOrderOptions';
import { useOrder } from '../../hooks/orders/useOrders';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { formatOrderTitle } from '../../utils/orders';
import { joinDetails } from '../../utils/text';
import { Picker, type RecordPickerProps } from './Picker';

/** Lists the open orders. A selected order that is closed is fetched for its label. */
export const OrderPicker = memo(function OrderPicker({ label, ...pickerProps }: RecordPickerProps) {
  const { t } = useTranslation();
  // A row's label and value share one line.
  const needsShortLabel = useIsNarrow() && pickerProps.variant === 'row';
  const query = useOrderOptions();
  const options = (query.data ?? []).map((order) => ({
    id: order.id,
    title: formatOrderTitle(order),
    subtitle: joinDetails(
      order.location?.name !== order.customer && order.location?.name,
      order.description,
    ),
  }));
  const isUnlisted = query.data?.every(({ id }) => id !== pickerProps.value);
  const closedOrder = useOrder(
    isUnlisted && pickerProps.value ? pickerProps.value : undefined,
  ).data;
  return (
    <Picker
      label={label ?? t(needsShortLabel ? 'orders.orderShort' : 'orders.order')}
      icon={ClipboardList}
      options={options}
      noneLabel={t('orders.none')}
      query={query}
      {...pickerProps}
      valueLabel={closedOrder ? formatOrderTitle(closedOrder) : pickerProps.valueLabel}
    />
  );
});
