import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useForm } from '../../hooks/useForm';
import { useSaveStockItem } from '../../hooks/warehouse/useStockItems';
import { formatDecimalInput } from '../../utils/numbers';
import type { StockItem } from '../../utils/stock';
import { optionalAmount, requiredName } from '../../utils/validation';
import { useFeedback } from '../feedback/FeedbackContext';
import { FormScreen } from '../form/FormScreen';
import { DecimalField, TextField } from '../form/TextField';
import { Chip, ChipRow } from '../ui/Chip';

type Props = { item?: StockItem };

const COMMON_UNITS = ['un', 'm', 'kg', 'L'];

const schema = z.object({
  name: requiredName,
  sku: requiredName,
  unit: requiredName,
  min_level: optionalAmount.transform((amount) => amount ?? '0'),
});

export function StockItemForm({ item }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const saveItem = useSaveStockItem(item?.id);
  const form = useForm({
    schema,
    initialValues: {
      name: item?.name ?? '',
      sku: item?.sku ?? '',
      unit: item?.unit ?? 'un',
      min_level: formatDecimalInput(item?.min_level),
    },
    onSubmit: async (body) => {
      const { id } = await saveItem.mutateAsync(body);
      showToast(t('warehouse.saved'));
      if (item) navigation.goBack();
      else navigation.dispatch(StackActions.replace('StockItemDetail', { id }));
    },
  });
  return (
    <FormScreen title={item ? t('warehouse.edit') : t('warehouse.create')} form={form}>
      <TextField label={t('warehouse.fields.name')} {...form.bind('name')} />
      <TextField
        label={t('warehouse.fields.sku')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.bind('sku')}
      />
      <TextField label={t('warehouse.fields.unit')} autoCapitalize="none" {...form.bind('unit')} />
      <ChipRow>
        {[...COMMON_UNITS, t('warehouse.boxUnit')].map((unit) => (
          <Chip
            key={unit}
            label={unit}
            selected={unit === form.values.unit}
            onPress={() => form.setValues({ unit })}
          />
        ))}
      </ChipRow>
      <DecimalField
        label={t('warehouse.fields.minLevel')}
        hint={t('warehouse.fields.minLevelHint')}
        suffix={form.values.unit}
        optional
        {...form.bind('min_level')}
      />
    </FormScreen>
  );
}
