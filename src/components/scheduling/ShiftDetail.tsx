import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Moon from 'lucide-react-native/icons/moon';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import { useIsShiftLogged } from '../../hooks/scheduling/useIsShiftLogged';
import { useMe, useRole, useToday } from '../../hooks/session/useMe';
import { useNow } from '../../hooks/useNow';
import { formatDayHeading } from '../../utils/dateFormats';
import { addDays } from '../../utils/dates';
import { formatDuration } from '../../utils/numbers';
import { formatOrderTitle } from '../../utils/orders';
import {
  buildShiftPrefill,
  formatTimeRange,
  getDurationMinutes,
  getShiftPhase,
  isAwayFromOrder,
  isShiftStartable,
  type Shift,
} from '../../utils/shifts';
import { joinDetails } from '../../utils/text';
import { Notice } from '../feedback/Notice';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { LocationCard } from '../locations/LocationCard';
import { StartTimerButton } from '../timer/StartTimerButton';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { HeroCard } from '../ui/HeroCard';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { Column, Row } from '../ui/Stack';
import { StatusPill } from '../ui/StatusPill';
import { ShiftMenu } from './ShiftMenu';

type Props = { shift: Shift };

export function ShiftDetail({ shift }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useRole();
  const today = useToday();
  const now = useNow();
  const { member_id, order, date } = shift;
  const isLogged = useIsShiftLogged({
    member_id,
    date_from: addDays(date, -1),
    date_to: addDays(date, 1),
  })?.(shift);
  const canStart = member_id === useMe().member_id && isShiftStartable(shift, now, today);
  const canLog = getShiftPhase(shift, now) === 'past' && !isLogged;

  const footer = (
    <>
      {canStart && <StartTimerButton shift={shift} variant="primary" />}
      {canLog && (
        <Button
          label={t('calendar.logShift')}
          icon={Plus}
          onPress={() =>
            navigation.navigate('TimeEntryEditor', { prefill: buildShiftPrefill(shift) })
          }
        />
      )}
      {isManager && (
        <Button
          label={t('calendar.editOrMove')}
          icon={Pencil}
          variant={canStart || canLog ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('ShiftEditor', { id: shift.id })}
        />
      )}
    </>
  );
  return (
    <Screen
      title={t('calendar.shift')}
      actions={isManager && <ShiftMenu shift={shift} />}
      footer={(canStart || canLog || isManager) && footer}
    >
      <ScrollBody>
        <ShiftSummary shift={shift} isLogged={isLogged} />
        <ListCard>
          <ListRow
            title={shift.member_name}
            subtitle={t('calendar.technician')}
            leading={<Avatar name={shift.member_name} />}
          />
          {order && (
            <ListRow
              title={formatOrderTitle(order)}
              subtitle={order.summary}
              leading={<IconBadge icon={ClipboardList} />}
              onPress={() => navigation.navigate('OrderDetail', { id: order.id })}
            />
          )}
        </ListCard>
        {isAwayFromOrder(shift) && <Notice tone="warning" message={t('calendar.awayFromOrder')} />}
        <LocationCard location={shift.location} />
      </ScrollBody>
    </Screen>
  );
}

function ShiftSummary({ shift, isLogged }: Props & { isLogged: boolean | undefined }) {
  const { t } = useTranslation();
  const today = useToday();
  const phase = getShiftPhase(shift, useNow());
  const duration = formatDuration(getDurationMinutes(shift));
  return (
    <HeroCard>
      <Column gap="none">
        <AppText variant="secondary">
          {joinDetails(formatDayHeading(shift.date, today), duration)}
        </AppText>
        <AppText variant="headline">{formatTimeRange(shift)}</AppText>
        <AppText variant="heading">{shift.location.name}</AppText>
      </Column>
      <Row gap="sm" wrap>
        <StatusPill
          label={t(`calendar.phases.${phase}`)}
          tone={phase === 'past' ? 'neutral' : 'brand'}
        />
        {isLogged && <StatusPill label={t('calendar.logged')} tone="success" icon={Check} />}
        {shift.ends_next_day && (
          <StatusPill label={t('calendar.endsNextDay')} tone="neutral" icon={Moon} />
        )}
        {shift.series_id && (
          <StatusPill label={t('calendar.repeat.badge')} tone="neutral" icon={Repeat} />
        )}
      </Row>
    </HeroCard>
  );
}
