import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { INVOICE_TONES } from '../../utils/invoices';
import { StatusPill } from '../ui/StatusPill';

type Props = { status: Schemas['InvoiceStatus'] };

export function InvoiceStatusPill({ status }: Props) {
  const { t } = useTranslation();
  return <StatusPill label={t(`invoices.status.${status}`)} tone={INVOICE_TONES[status]} />;
}
