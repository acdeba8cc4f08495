import { useTranslation } from 'react-i18next';

import { useInvoice } from '../../hooks/invoices/useInvoices';
import { Chip } from '../ui/Chip';

type Props = { invoiceId: string; onClear: () => void };

export function InvoiceFilterChip({ invoiceId, onClear }: Props) {
  const { t } = useTranslation();
  const number = useInvoice(invoiceId).data?.number;
  const label = number ? t('invoices.name', { number }) : t('invoices.invoice');
  return <Chip label={label} selected onPress={onClear} />;
}
