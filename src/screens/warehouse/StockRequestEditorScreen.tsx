import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFeedback } from '../../components/feedback/FeedbackContext';
import { Notice } from '../../components/feedback/Notice';
import { FormScreen } from '../../components/form/FormScreen';
import { DecimalField, TextField } from '../../components/form/TextField';
import { OrderPicker } from '../../components/pickers/OrderPicker';
import { StockItemPicker } from '../../components/warehouse/StockItemPicker';
import { useForm } from '../../hooks/useForm';
import { useStockItem } from '../../hooks/warehouse/useStockItems';
import { useCreateStockRequest } from '../../hooks/warehouse/useStockRequests';
import type { ScreenProps } from '../../navigation/types';
import { calculateOnHand, formatQuantity } from '../../utils/stock';
import {
  optionalChoice,
  optionalText,
  positiveAmount,
  requiredChoice,
} from '../../utils/validation';

type Props = ScreenProps<'StockRequestEditor'>;

const schema = z.object({
  item_id: requiredChoice,
  qty: positiveAmount,
  order_id: optionalChoice,
  notes: optionalText,
});

export function StockRequestEditorScreen({ navigation, route }: Props) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const createRequest = useCreateStockRequest();
  const form = useForm({
    schema,
    initialValues: {
      item_id: route.params?.item_id ?? null,
      qty: '',
      order_id: route.params?.order_id ?? null,
      notes: '',
    },
    onSubmit: async (body) => {
      await createRequest.mutateAsync(body);
      showToast(t('warehouse.requests.sent'));
      navigation.goBack();
    },
  });
  const item = useStockItem(form.values.item_id).data;
  const available = item && formatQuantity(item.on_hand, item.unit);
  const isShort = item && calculateOnHand(item.on_hand, 'out', form.values.qty).lt(0);
  return (
    <FormScreen
      title={t('warehouse.requests.create')}
      submitLabel={t('warehouse.requests.send')}
      form={form}
    >
      <StockItemPicker valueLabel={item?.name} {...form.bind('item_id')} />
      <DecimalField
        label={t('warehouse.fields.quantity')}
        hint={available && t('warehouse.requests.available', { quantity: available })}
        suffix={item?.unit}
        {...form.bind('qty')}
      />
      {isShort && <Notice tone="warning" message={t('warehouse.requests.needsRestock')} />}
      <OrderPicker optional {...form.bind('order_id')} />
      <TextField label={t('warehouse.fields.notes')} optional multiline {...form.bind('notes')} />
    </FormScreen>
  );
}
