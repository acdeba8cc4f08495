import Package from 'lucide-react-native/icons/package';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useStockItemOptions } from '../../hooks/warehouse/useStockItems';
import { formatQuantity } from '../../utils/stock';
import { joinDetails } from '../../utils/text';
import { Picker, type RecordPickerProps } from '../pickers/Picker';

export const StockItemPicker = memo(function StockItemPicker(props: RecordPickerProps) {
  const { t } = useTranslation();
  const query = useStockItemOptions();
  const options = (query.data ?? []).map((item) => ({
    id: item.id,
    title: item.name,
    subtitle: joinDetails(item.sku, formatQuantity(item.on_hand, item.unit)),
  }));
  return (
    <Picker {...props} label={t('warehouse.item')} icon={Package} options={options} query={query} />
  );
});
