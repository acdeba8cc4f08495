import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import { useEffectiveStatus } from '../../hooks/orders/useOrderQueue';
import type { Tone } from '../../theme/theme';
import type { Order, OrderStatus } from '../../utils/orders';
import { StatusPill } from '../ui/StatusPill';

const APPEARANCES: Record<OrderStatus, { tone: Tone; icon: LucideIcon }> = {
  new: { tone: 'warning', icon: CircleDot },
  scheduled: { tone: 'neutral', icon: CalendarCheck },
  in_progress: { tone: 'brand', icon: Wrench },
  done: { tone: 'success', icon: Check },
  cancelled: { tone: 'danger', icon: Ban },
};

/** Shows the status that includes the member's queued changes. */
export function OrderStatusPill({ order }: { order: Order }) {
  const { t } = useTranslation();
  const status = useEffectiveStatus(order);
  return <StatusPill label={t(`orders.status.${status}`)} {...APPEARANCES[status]} />;
}
