import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFeedback } from '../../components/feedback/FeedbackContext';
import { FormScreen } from '../../components/form/FormScreen';
import { DecimalField, TextField } from '../../components/form/TextField';
import { OrderPicker } from '../../components/pickers/OrderPicker';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { StockItemPicker } from '../../components/warehouse/StockItemPicker';
import { StockOutcomeCard } from '../../components/warehouse/StockOutcomeCard';
import { useForm } from '../../hooks/useForm';
import { useCreateStockMovement, useStockItem } from '../../hooks/warehouse/useStockItems';
import type { ScreenProps } from '../../navigation/types';
import { formatQuantity } from '../../utils/stock';
import {
  optionalChoice,
  optionalText,
  requiredAmount,
  requiredChoice,
} from '../../utils/validation';

type Props = ScreenProps<'StockMovementEditor'>;

const TYPES = ['in', 'out', 'adjust'] as const;

const schema = z.object({
  type: z.enum(TYPES),
  item_id: requiredChoice,
  qty: requiredAmount,
  order_id: optionalChoice,
  notes: optionalText,
});

export function StockMovementEditorScreen({ navigation, route }: Props) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const createMovement = useCreateStockMovement();
  const form = useForm({
    schema,
    initialValues: {
      type: route.params.type,
      item_id: route.params.item_id ?? null,
      qty: '',
      order_id: route.params.order_id ?? null,
      notes: '',
    },
    onSubmit: async (body) => {
      const order_id = body.type === 'adjust' ? null : body.order_id;
      const movement = await createMovement.mutateAsync({ ...body, order_id });
      const quantity = formatQuantity(movement.on_hand_after, movement.unit);
      showToast(t('warehouse.movement.saved', { quantity }));
      navigation.goBack();
    },
  });
  const { type, qty, item_id: itemId } = form.values;
  const item = useStockItem(itemId).data;
  return (
    <FormScreen
      title={t('warehouse.movement.title')}
      submitLabel={t(`warehouse.movement.submit.${type}`)}
      form={form}
    >
      <SegmentedControl
        label={t('warehouse.movement.type')}
        options={TYPES.map((value) => ({ value, label: t(`warehouse.movement.types.${value}`) }))}
        {...form.bind('type')}
      />
      <StockItemPicker valueLabel={item?.name} {...form.bind('item_id')} />
      <DecimalField
        label={type === 'adjust' ? t('warehouse.fields.counted') : t('warehouse.fields.quantity')}
        suffix={item?.unit}
        autoFocus={Boolean(route.params.item_id)}
        {...form.bind('qty')}
      />
      {item && <StockOutcomeCard item={item} type={type} quantityText={qty} />}
      {type !== 'adjust' && <OrderPicker optional {...form.bind('order_id')} />}
      <TextField label={t('warehouse.fields.notes')} optional {...form.bind('notes')} />
    </FormScreen>
  );
}
