import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { StatusPill } from '../ui/StatusPill';

type Status = Schemas['EntryStatus'];

export const STATUS_STYLES = {
  pending: { tone: 'warning', icon: Clock },
  approved: { tone: 'success', icon: Check },
  rejected: { tone: 'danger', icon: X },
} as const satisfies Record<Status, { tone: string; icon: LucideIcon }>;

export function EntryStatusPill({ status }: { status: Status }) {
  const { t } = useTranslation();
  return (
    <StatusPill
      label={t(`timesheets.status.${status}`)}
      tone={STATUS_STYLES[status].tone}
      icon={status === 'approved' ? Lock : undefined}
    />
  );
}
