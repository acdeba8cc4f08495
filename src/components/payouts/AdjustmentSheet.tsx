import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useForm } from '../../hooks/useForm';
import { applyDirection, type Adjustment } from '../../utils/payouts';
import { positiveAmount, requiredName } from '../../utils/validation';
import { CurrencyField, TextField } from '../form/TextField';
import { Sheet } from '../layout/Sheet';
import { Button } from '../ui/Button';
import { SegmentedControl } from '../ui/SegmentedControl';

type Props = { onAdd: (adjustment: Adjustment) => void; onClose: () => void };

const DIRECTIONS = ['deduction', 'addition'] as const;

// A decimal keypad has no minus key, so the sign is a choice.
const schema = z.object({
  direction: z.enum(DIRECTIONS),
  description: requiredName,
  amount: positiveAmount,
});

export function AdjustmentSheet({ onAdd, onClose }: Props) {
  const { t } = useTranslation();
  const form = useForm({
    schema,
    initialValues: { direction: 'deduction', description: '', amount: '' },
    onSubmit: async ({ direction, description, amount }) => {
      onAdd({ description, amount: applyDirection(amount, direction) });
      onClose();
    },
  });
  return (
    <Sheet
      title={t('payouts.adjustments.create')}
      isVisible
      onClose={onClose}
      footer={<Button label={t('payouts.adjustments.add')} onPress={form.submit} />}
    >
      <SegmentedControl
        label={t('payouts.adjustments.direction')}
        options={DIRECTIONS.map((value) => ({
          value,
          label: t(`payouts.adjustments.${value}.label`),
        }))}
        {...form.bind('direction')}
      />
      <TextField
        label={t('payouts.adjustments.description')}
        placeholder={t(`payouts.adjustments.${form.values.direction}.example`)}
        {...form.bind('description')}
      />
      <CurrencyField label={t('payouts.adjustments.amount')} {...form.bind('amount')} />
    </Sheet>
  );
}
