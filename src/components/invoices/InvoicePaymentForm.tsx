import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { usePayInvoice } from '../../hooks/invoices/useInvoices';
import { useToday } from '../../hooks/session/useMe';
import { useForm } from '../../hooks/useForm';
import { formatCurrency, formatDecimalInput, parseDecimalInput } from '../../utils/numbers';
import { positiveAmount } from '../../utils/validation';
import { useFeedback } from '../feedback/FeedbackContext';
import { Notice } from '../feedback/Notice';
import { SummaryCard } from '../finance/SummaryCard';
import { DateTimeField } from '../form/DateTimeField';
import { FormScreen } from '../form/FormScreen';
import { CurrencyField } from '../form/TextField';

type Props = { invoice: Schemas['Invoice'] };

const schema = z.object({ paid_on: z.string(), amount_received: positiveAmount });

export function InvoicePaymentForm({ invoice }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const payInvoice = usePayInvoice(invoice.id);
  const form = useForm({
    schema,
    initialValues: { paid_on: useToday(), amount_received: formatDecimalInput(invoice.amount, 2) },
    onSubmit: async (body) => {
      await payInvoice.mutateAsync(body);
      showToast(t('invoices.payment.done'));
      navigation.goBack();
    },
  });
  const withheldAmount = Big(invoice.amount).minus(
    parseDecimalInput(form.values.amount_received) ?? invoice.amount,
  );

  return (
    <FormScreen
      title={t('invoices.payment.title')}
      submitLabel={t('invoices.payment.confirm')}
      form={form}
    >
      <SummaryCard
        headline={{
          label: t('invoices.name', { number: invoice.number }),
          value: formatCurrency(invoice.amount),
          detail: invoice.customer,
        }}
      />
      <DateTimeField mode="date" label={t('invoices.payment.date')} {...form.bind('paid_on')} />
      <CurrencyField
        label={t('invoices.payment.amount')}
        hint={t('invoices.payment.amountHint')}
        {...form.bind('amount_received')}
      />
      {withheldAmount.gt(0) && (
        <Notice
          tone="warning"
          message={t('invoices.payment.withheldNotice', { amount: formatCurrency(withheldAmount) })}
        />
      )}
    </FormScreen>
  );
}
