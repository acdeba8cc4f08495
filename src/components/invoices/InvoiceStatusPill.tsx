import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { StatusPill } from '../ui/StatusPill';

type Props = { status: Schemas['InvoiceStatus'] };

const TONES = {
  draft: 'neutral',
  issued: 'brand',
  overdue: 'danger',
  paid: 'success',
  cancelled: 'neutral',
} as const;

export function InvoiceStatusPill({ status }: Props) {
  const { t } = useTranslation();
  return <StatusPill label={t(`invoices.status.${status}`)} tone={TONES[status]} />;
}
