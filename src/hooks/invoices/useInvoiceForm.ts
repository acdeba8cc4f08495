import { t } from 'i18next';
import { z } from 'zod';

import { ApiError } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { addDays, type Period } from '../../utils/dates';
import { formatDecimalInput } from '../../utils/numbers';
import { optionalText, positiveAmount, requiredChoice } from '../../utils/validation';
import { useToday } from '../session/useMe';
import { useForm } from '../useForm';
import { useBillableWork, useBillWork, useSaveInvoice } from './useInvoices';

type Invoice = Schemas['Invoice'];
type Options = { invoice?: Invoice; contractId?: string; onSaved: (invoice: Invoice) => void };

export type InvoiceSource = 'work' | 'amount';

const DEFAULT_TERM_DAYS = 15;

const commonFields = {
  contract_id: requiredChoice,
  period: z.custom<Period | null>(),
  issued_on: z.string(),
  due_on: z.string(),
  description: optionalText,
};

// `amount` is null until the user types, and an invoice from work then takes the suggested one.
const schema = z.discriminatedUnion('source', [
  z.object({ ...commonFields, source: z.literal('work'), amount: positiveAmount.nullable() }),
  z.object({
    ...commonFields,
    source: z.literal('amount'),
    amount: z
      .string()
      .nullable()
      .transform((text) => text ?? '')
      .pipe(positiveAmount),
  }),
]);

export function useInvoiceForm({ invoice, contractId, onSaved }: Options) {
  const today = useToday();
  const saveInvoice = useSaveInvoice(invoice?.id);
  const billWork = useBillWork();
  const form = useForm({
    schema,
    initialValues: {
      source: contractId ? 'work' : 'amount',
      contract_id: invoice?.contract_id ?? contractId ?? null,
      period: null,
      amount: invoice ? formatDecimalInput(invoice.amount, 2) : null,
      issued_on: invoice?.issued_on ?? today,
      due_on: invoice?.due_on ?? addDays(today, DEFAULT_TERM_DAYS),
      description: invoice?.description ?? '',
    },
    onSubmit: async (output) => onSaved(await saveDraft(output)),
  });
  const { source, contract_id, period: chosenPeriod, amount } = form.values;
  const billableWork = useBillableWork(source === 'work' ? contract_id : null, chosenPeriod);

  function saveDraft(output: z.output<typeof schema>): Promise<Invoice> {
    const { contract_id, issued_on, due_on, description } = output;
    const body = { contract_id, issued_on, due_on, description };
    if (output.source === 'amount')
      return saveInvoice.mutateAsync({ ...body, amount: output.amount });
    const { period, work } = billableWork;
    if (!period || !work) {
      const message = t('invoices.work.required');
      throw new ApiError(422, { code: 'nothing_to_bill', message, fields: {} });
    }
    return billWork.mutateAsync({
      ...body,
      ...period,
      amount: output.amount ?? undefined,
      expected_value: work.value,
    });
  }

  const amountText = amount ?? formatDecimalInput(billableWork.work?.suggested_amount, 2);
  return { form, billableWork, amountText };
}
