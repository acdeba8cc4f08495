import { useTranslation } from 'react-i18next';

import { InvoiceActions } from '../../components/invoices/InvoiceActions';
import { InvoiceMenu } from '../../components/invoices/InvoiceMenu';
import { InvoiceOverview } from '../../components/invoices/InvoiceOverview';
import { InvoicePixCard } from '../../components/invoices/InvoicePixCard';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useInvoice } from '../../hooks/invoices/useInvoices';
import type { ScreenProps } from '../../navigation/types';
import { isAwaitingPayment } from '../../utils/invoices';

type Props = ScreenProps<'InvoiceDetail'>;

export function InvoiceDetailScreen({ route }: Props) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('invoices.invoice')} query={useInvoice(route.params.id)}>
      {(invoice) => (
        <Screen
          title={t('invoices.name', { number: invoice.number })}
          actions={<InvoiceMenu invoice={invoice} />}
          footer={invoice.status !== 'cancelled' && <InvoiceActions invoice={invoice} />}
        >
          <ScrollBody>
            <InvoiceOverview invoice={invoice} />
            {isAwaitingPayment(invoice) && <InvoicePixCard invoiceId={invoice.id} />}
          </ScrollBody>
        </Screen>
      )}
    </RecordLoader>
  );
}
