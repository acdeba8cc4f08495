import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useInvoiceForm, type InvoiceSource } from '../../hooks/invoices/useInvoiceForm';
import { useFeedback } from '../feedback/FeedbackContext';
import { DateTimeField } from '../form/DateTimeField';
import { FormScreen } from '../form/FormScreen';
import { CurrencyField, TextField } from '../form/TextField';
import { ContractPicker } from '../pickers/ContractPicker';
import { AppText } from '../ui/AppText';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Row } from '../ui/Stack';
import { BillableWorkCard } from './BillableWorkCard';

type Props = { invoice?: Schemas['Invoice']; contractId?: string };

const SOURCES: InvoiceSource[] = ['work', 'amount'];

export function InvoiceForm({ invoice, contractId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const { form, billableWork, amountText } = useInvoiceForm({
    invoice,
    contractId,
    onSaved: ({ id }) => {
      showToast(t('invoices.saved'));
      if (invoice) navigation.goBack();
      else navigation.dispatch(StackActions.replace('InvoiceDetail', { id }));
    },
  });
  const isFromWork = form.values.source === 'work';

  return (
    <FormScreen
      title={invoice ? t('invoices.edit') : t('invoices.create')}
      submitLabel={t('invoices.saveDraft')}
      form={form}
    >
      {invoice ? (
        <AppText variant="figure">{invoice.customer}</AppText>
      ) : (
        <>
          <SegmentedControl
            label={t('invoices.fields.source')}
            options={SOURCES.map((value) => ({ value, label: t(`invoices.sources.${value}`) }))}
            {...form.bind('source')}
          />
          <ContractPicker
            {...form.bind('contract_id')}
            onChange={(id) => form.setValues({ contract_id: id, period: null })}
          />
        </>
      )}
      {isFromWork && form.values.contract_id && (
        <BillableWorkCard {...billableWork} onChangePeriod={form.bind('period').onChange} />
      )}
      <CurrencyField
        label={t('invoices.fields.amount')}
        {...form.bind('amount')}
        value={amountText}
      />
      <Row align="flex-start">
        <DateTimeField
          mode="date"
          label={t('invoices.fields.issuedOn')}
          grow
          {...form.bind('issued_on')}
        />
        <DateTimeField
          mode="date"
          label={t('invoices.fields.dueOn')}
          grow
          {...form.bind('due_on')}
        />
      </Row>
      <TextField
        label={t('finance.fields.description')}
        hint={t('invoices.fields.descriptionHint')}
        optional
        multiline
        {...form.bind('description')}
      />
    </FormScreen>
  );
}
