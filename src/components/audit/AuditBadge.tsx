import type { Schemas } from '../../api/types';
import type { Tone } from '../../theme/theme';
import { ENTITY_ICONS } from '../../utils/entityIcons';
import { IconBadge } from '../ui/IconBadge';

type Props = { row: Schemas['AuditLog'] };

const ACTION_TONES: Record<string, Tone> = {
  approved: 'success',
  completed: 'success',
  paid: 'success',
  became_overdue: 'warning',
  payment_undone: 'warning',
  reopened: 'warning',
  undone: 'warning',
  cancelled: 'danger',
  deactivated: 'danger',
  declined: 'danger',
  deleted: 'danger',
  failed: 'danger',
  rejected: 'danger',
};

export function AuditBadge({ row }: Props) {
  return <IconBadge icon={ENTITY_ICONS[row.entity]} tone={ACTION_TONES[row.action]} />;
}
