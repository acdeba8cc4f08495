import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useRole } from '../../hooks/session/useMe';
import { StatusPill } from '../ui/StatusPill';

type Props = { status: Schemas['PayoutStatus'] };

const TONES = { unpaid: 'warning', paid: 'success', cancelled: 'neutral' } as const;

export function PayoutStatusPill({ status }: Props) {
  const { t } = useTranslation();
  const { isAdmin } = useRole();
  const labelKey = status === 'unpaid' && !isAdmin ? 'receivable' : status;
  return <StatusPill label={t(`payouts.status.${labelKey}`)} tone={TONES[status]} />;
}
