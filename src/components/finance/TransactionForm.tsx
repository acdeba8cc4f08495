import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { useSaveTransaction } from '../../hooks/finance/useLedger';
import { useToday } from '../../hooks/session/useMe';
import { useForm } from '../../hooks/useForm';
import { formatDecimalInput } from '../../utils/numbers';
import { TRANSACTION_TYPES } from '../../utils/transactions';
import { optionalChoice, optionalText, positiveAmount, requiredName } from '../../utils/validation';
import { useFeedback } from '../feedback/FeedbackContext';
import { DateTimeField } from '../form/DateTimeField';
import { FormScreen } from '../form/FormScreen';
import { SwitchRow } from '../form/SwitchRow';
import { CurrencyField, TextField } from '../form/TextField';
import { ContractPicker } from '../pickers/ContractPicker';
import { ListCard } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';
import { CategoryField } from './CategoryField';

type Props = { transaction?: Schemas['Transaction'] };

const schema = z.object({
  type: z.enum(TRANSACTION_TYPES),
  amount: positiveAmount,
  category: requiredName,
  description: optionalText,
  date: z.string(),
  paid: z.boolean(),
  contract_id: optionalChoice,
});

export function TransactionForm({ transaction }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const today = useToday();
  const saveTransaction = useSaveTransaction(transaction?.id);
  const form = useForm({
    schema,
    initialValues: {
      type: transaction?.type ?? 'out',
      amount: formatDecimalInput(transaction?.amount, 2),
      category: transaction?.category ?? '',
      description: transaction?.description ?? '',
      date: transaction?.date ?? today,
      paid: transaction?.paid ?? true,
      contract_id: transaction?.contract_id ?? null,
    },
    onSubmit: async (body) => {
      await saveTransaction.mutateAsync(body);
      showToast(t('finance.saved'));
      navigation.goBack();
    },
  });
  const { type, paid } = form.values;

  return (
    <FormScreen title={transaction ? t('finance.edit') : t('finance.create')} form={form}>
      <SegmentedControl
        label={t('finance.fields.type')}
        options={TRANSACTION_TYPES.map((value) => ({ value, label: t(`finance.types.${value}`) }))}
        {...form.bind('type')}
      />
      <CurrencyField label={t('finance.fields.amount')} {...form.bind('amount')} />
      <CategoryField type={type} {...form.bind('category')} />
      <TextField label={t('finance.fields.description')} optional {...form.bind('description')} />
      <DateTimeField
        mode="date"
        label={paid ? t('finance.fields.date') : t('finance.fields.dueDate')}
        {...form.bind('date')}
        // A future date is a bill to pay, unless the user then says otherwise.
        onChange={(date: string) => form.setValues({ date, paid: paid && date <= today })}
      />
      <ListCard>
        <SwitchRow
          label={t(`finance.status.paid.${type}`)}
          hint={paid ? t('finance.fields.paidHint') : t('finance.fields.unpaidHint')}
          {...form.bind('paid')}
        />
      </ListCard>
      <ContractPicker
        optional
        hint={t('finance.fields.contractHint')}
        valueLabel={transaction?.customer}
        {...form.bind('contract_id')}
      />
    </FormScreen>
  );
}
