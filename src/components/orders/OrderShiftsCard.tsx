import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShifts } from '../../hooks/scheduling/useShifts';
import { useRole, useToday } from '../../hooks/session/useMe';
import { useNow } from '../../hooks/useNow';
import { formatDayHeading } from '../../utils/dateFormats';
import { isOpenStatus, type Order } from '../../utils/orders';
import { getShiftPhase } from '../../utils/shifts';
import { joinDetails } from '../../utils/text';
import { ShiftRow } from '../scheduling/ShiftRow';
import { CardHeader, ListCard } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { LinkButton } from '../ui/LinkButton';
import { ListRow } from '../ui/ListRow';

const PREVIEW_COUNT = 3;

export function OrderShiftsCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useRole();
  const [isExpanded, setIsExpanded] = useState(false);
  const now = useNow();
  const today = useToday();
  const shifts = useShifts({ order_id: order.id }).data;
  // An order stays scheduled when its last shift is removed.
  const needsShift = isManager && order.status === 'scheduled';
  if (!shifts || (shifts.length === 0 && !needsShift)) return null;

  // The preview starts at the first shift that has not ended, or holds the last ones.
  const endedCount = shifts.filter((shift) => getShiftPhase(shift, now) === 'past').length;
  const startIndex = Math.max(0, Math.min(endedCount, shifts.length - PREVIEW_COUNT));
  const visibleShifts = isExpanded ? shifts : shifts.slice(startIndex, startIndex + PREVIEW_COUNT);
  const scheduleAction = {
    label: t('orders.shifts.add'),
    onPress: () => navigation.navigate('ShiftEditor', { order_id: order.id }),
  };
  return (
    <ListCard>
      <CardHeader
        title={isManager ? t('orders.shifts.title') : t('orders.shifts.own')}
        action={isManager && isOpenStatus(order.status) ? scheduleAction : undefined}
      />
      {visibleShifts.map((shift) => (
        <ShiftRow
          key={shift.id}
          shift={shift}
          title={formatDayHeading(shift.date, today)}
          subtitle={joinDetails(
            isManager && shift.member_name,
            shift.location_id !== order.location_id && shift.location.name,
          )}
        />
      ))}
      {shifts.length === 0 && (
        <ListRow
          title={t('orders.shifts.empty')}
          leading={<IconBadge icon={CalendarX} tone="warning" />}
        />
      )}
      {visibleShifts.length < shifts.length && (
        <LinkButton label={t('common.seeAll')} onPress={() => setIsExpanded(true)} />
      )}
    </ListCard>
  );
}
