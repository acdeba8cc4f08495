import { useTranslation } from 'react-i18next';

import { InvoiceForm } from '../../components/invoices/InvoiceForm';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { useInvoice } from '../../hooks/invoices/useInvoices';
import type { ScreenProps } from '../../navigation/types';

type Props = ScreenProps<'InvoiceEditor'>;

export function InvoiceEditorScreen({ route }: Props) {
  const { id, contract_id } = route.params ?? {};
  return id ? <StoredInvoiceEditor id={id} /> : <InvoiceForm contractId={contract_id} />;
}

function StoredInvoiceEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('invoices.edit')} query={useInvoice(id)}>
      {(invoice) => <InvoiceForm invoice={invoice} />}
    </RecordLoader>
  );
}
