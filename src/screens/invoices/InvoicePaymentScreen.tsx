import { useTranslation } from 'react-i18next';

import { InvoicePaymentForm } from '../../components/invoices/InvoicePaymentForm';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { useInvoice } from '../../hooks/invoices/useInvoices';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'InvoicePayment'>;

export function InvoicePaymentScreen({ route }: Props) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('invoices.payment.title')} query={useInvoice(route.params.id)}>
      {(invoice) => <InvoicePaymentForm invoice={invoice} />}
    </RecordLoader>
  );
}
